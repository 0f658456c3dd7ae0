import { MINUTE_MS, SECOND_MS } from '../clock/duration';
import { type BySide, mapSides } from '../game/side';
import { createDurationInput, type DurationInput } from '../input/durationInput';
import { parseWholeNumber } from '../input/parseWholeNumber';
import { hasTimeOdds } from './notation';
import type { SideControl, TimeControl, TimingMode } from './timeControl';

export interface PeriodInput {
  afterMoveNumber: string;
  addedTime: DurationInput;
  incSeconds: string;
}

export interface SideInput {
  baseTime: DurationInput;
  mode: TimingMode;
  incSeconds: string;
  periods: PeriodInput[];
}

/** The editor's fields as typed, which may be invalid. */
export interface TimeControlForm {
  name: string;
  /** While true, both entries of `sides` are equal. */
  isSameForBoth: boolean;
  isTournamentStart: boolean;
  sides: BySide<SideInput>;
}

const DEFAULT_SIDE: SideControl = {
  baseMs: 25 * MINUTE_MS,
  mode: 'fischer',
  incMs: 10 * SECOND_MS,
  additionalPeriods: [],
};
const DEFAULT_FIRST_PERIOD_MOVE_COUNT = 40;
const DEFAULT_LATER_PERIOD_MOVE_COUNT = 20;
const DEFAULT_ADDED_MS = 30 * MINUTE_MS;

function createSideInput({ baseMs, mode, incMs, additionalPeriods }: SideControl): SideInput {
  return {
    baseTime: createDurationInput(baseMs),
    mode,
    incSeconds: String(incMs / SECOND_MS),
    periods: additionalPeriods.map((period) => ({
      afterMoveNumber: String(period.afterMoveNumber),
      addedTime: createDurationInput(period.addedMs),
      incSeconds: String(period.incMs / SECOND_MS),
    })),
  };
}

/** Returns the fields of `control`, or those of a new control. */
export function createTimeControlForm(control: TimeControl | undefined): TimeControlForm {
  return {
    name: control?.name ?? '',
    isSameForBoth: control === undefined || !hasTimeOdds(control),
    isTournamentStart: control?.isTournamentStart ?? false,
    sides: mapSides((side) => createSideInput(control?.[side] ?? DEFAULT_SIDE)),
  };
}

export function appendPeriod(input: SideInput): SideInput {
  const lastPeriod = input.periods.at(-1);
  const lastMoveNumber = parseWholeNumber(lastPeriod?.afterMoveNumber ?? '');
  const period = {
    afterMoveNumber: String(
      lastMoveNumber === null
        ? DEFAULT_FIRST_PERIOD_MOVE_COUNT
        : lastMoveNumber + DEFAULT_LATER_PERIOD_MOVE_COUNT,
    ),
    addedTime: createDurationInput(DEFAULT_ADDED_MS),
    incSeconds: (lastPeriod ?? input).incSeconds,
  };
  return { ...input, periods: [...input.periods, period] };
}
