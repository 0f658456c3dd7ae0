import { MINUTE_MS, SECOND_MS } from '../../clock/duration';
import type { TimeControl } from '../../time-control/timeControl';
import { cleanTimes } from '../clocks/cleanTimes';
import type { GameTimes } from '../clocks/moveTimes';
import { findOnlyFit, type ImpliedThink, listImpliedThinks } from './controlFit';
import { buildSideControl, createSymmetricControl } from './importedControl';
import { parseStandardPeriods } from './parseControlTag';

const COMMON_BASE_MINUTES = [1, 2, 3, 4, 5, 10, 15, 20, 25, 30, 45];
const COMMON_INCREMENT_SECONDS = [0, 1, 2, 3, 4, 5, 10, 15, 20, 30];
/** Single-period classical controls are absent: readings never rule out a period not yet added. */
const CLASSICAL_NOTATIONS = [
  '40/90+30:30+30',
  '40/100+30:20/50+30:15+30',
  '40/120:20/60:15+30',
  '40/120:30+30',
];
const COMMON_CONTROLS = [
  ...COMMON_BASE_MINUTES.flatMap((minutes) =>
    COMMON_INCREMENT_SECONDS.map((seconds) => `${minutes}+${seconds}`),
  ),
  ...CLASSICAL_NOTATIONS,
].map((notation) =>
  createSymmetricControl(buildSideControl(parseStandardPeriods(notation, MINUTE_MS))),
);

const MIN_FIRST_READING_SHARE = 0.99;
const MIN_INSTANT_MOVE_COUNT = 3;
const MAX_PERIOD_JUMP_SHORTFALL_SHARE = 0.1;

function provesBaseTime(
  { white, black }: GameTimes,
  { baseMs, incMs }: TimeControl['white'],
): boolean {
  const firstReadingMs = Math.max(white[0]?.clockMs ?? 0, black[0]?.clockMs ?? 0);
  return firstReadingMs >= baseMs * MIN_FIRST_READING_SHARE && firstReadingMs <= baseMs + 2 * incMs;
}

/** An instant move gains nearly the whole increment. */
function provesIncrement(
  thinks: readonly ImpliedThink[],
  periodIndex: number,
  incMs: number,
): boolean {
  const maxThinkMs = Math.max(SECOND_MS, incMs / 6);
  const instantMoves = thinks.filter(
    (think) => think.periodIndex === periodIndex && think.thinkMs <= maxThinkMs,
  );
  return incMs === 0 || instantMoves.length >= MIN_INSTANT_MOVE_COUNT;
}

function provesAddedTime(thinks: readonly ImpliedThink[], addedMs: number): boolean {
  return thinks.some(
    ({ periodAddedMs, thinkMs }) =>
      periodAddedMs === addedMs && thinkMs <= addedMs * MAX_PERIOD_JUMP_SHORTFALL_SHARE,
  );
}

function provesControl(times: GameTimes, control: TimeControl): boolean {
  if (!provesBaseTime(times, control.white)) {
    return false;
  }
  const thinks = listImpliedThinks(cleanTimes(times, control), control);
  return (
    provesIncrement(thinks, 0, control.white.incMs) &&
    control.white.additionalPeriods.every(
      ({ addedMs, incMs }, index) =>
        provesAddedTime(thinks, addedMs) && provesIncrement(thinks, index + 1, incMs),
    )
  );
}

/**
 * Returns the one common control whose base time, increments and periods all show in `times`.
 * A control without an increment is never returned, because a delay gives the same readings.
 * Equal results are the same object.
 */
export function recognizeControl(times: GameTimes): TimeControl | null {
  const control = findOnlyFit(
    times,
    COMMON_CONTROLS.filter((candidate) => provesControl(times, candidate)),
  );
  return control?.white.mode === 'fischer' ? control : null;
}
