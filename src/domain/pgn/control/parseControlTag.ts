import { MINUTE_MS, SECOND_MS } from '../../clock/duration';
import type { SideControl, TimingMode } from '../../time-control/timeControl';
import { buildSideControl, type StatedPeriod } from './importedControl';

const MAX_TAG_LENGTH = 400;
/** A larger number in the standard syntax can only be seconds. */
const MAX_PERIOD_MINUTES = 150;

const STANDARD_SYNTAX = /^(?:\d+\/\d+(?:\+\d+)?:)*\d+(?:\+\d+)?$/;
const STANDARD_PERIOD = /(?:(\d+)\/)?(\d+)(?:\+(\d+))?/g;
const US_CHESS_SYNTAX = /^((?:\d+\/\d+[,;])*(?:g|sd)\/?\d+)[,;]?(?:(?:\+|inc|d)\/?(\d+))?$/;
const US_CHESS_PERIOD = /(?:(\d+)\/)?(\d+)/g;

function findNumbers(pattern: RegExp, text: string): number[] {
  return [...text.matchAll(pattern)].map((match) => Number(match[1]));
}

function findDelayMode(text: string): TimingMode | undefined {
  if (text.includes('bronstein')) return 'bronstein';
  return /delay|[\d,; ]d\/?\d+$/.test(text) ? 'usdelay' : undefined;
}

/** Parses `40/5400+30:1800+30` with durations in `unitMs`. Returns no period for other syntax. */
export function parseStandardPeriods(text: string, unitMs: number): StatedPeriod[] {
  if (text.length > MAX_TAG_LENGTH || !STANDARD_SYNTAX.test(text)) {
    return [];
  }
  return [...text.matchAll(STANDARD_PERIOD)].map(([, moveCount, duration, increment]) => ({
    moveCount: Number(moveCount ?? 0),
    durationMs: Number(duration) * unitMs,
    incMs: Number(increment ?? 0) * SECOND_MS,
  }));
}

function parseMinutePeriods(text: string): StatedPeriod[] {
  const periods = parseStandardPeriods(text, MINUTE_MS);
  return periods.every(({ durationMs }) => durationMs <= MAX_PERIOD_MINUTES * MINUTE_MS)
    ? periods
    : [];
}

/** Parses `g/30;d5` or `40/90;sd/30+30`, where the bonus applies to every period. */
function parseUsChessPeriods(text: string): StatedPeriod[] {
  const [, periodList = '', bonus] = US_CHESS_SYNTAX.exec(text) ?? [];
  return [...periodList.matchAll(US_CHESS_PERIOD)].map(([, moveCount, minutes]) => ({
    moveCount: Number(moveCount ?? 0),
    durationMs: Number(minutes) * MINUTE_MS,
    incMs: Number(bonus ?? 0) * SECOND_MS,
  }));
}

/** Parses `90 minutes for 40 moves, then 30 minutes, with 30 seconds from move 1` or `15'+10"`. */
function parseProsePeriods(text: string): StatedPeriod[] {
  const minutes = findNumbers(/(\d+)[ -]?(?:min|m\b|'(?!'))/g, text);
  const moveCounts = findNumbers(/(\d+) ?moves/g, text);
  const seconds = findNumbers(/(\d+)[ -]?(?:sec|s\b|"|'')/g, text);
  const firstBonusMoves = findNumbers(/move (\d+)/g, text);
  const parsedCount = minutes.length + moveCounts.length + seconds.length + firstBonusMoves.length;
  const isComplete = parsedCount === findNumbers(/(\d+)/g, text).length;
  if (!isComplete || moveCounts.length !== minutes.length - 1 || new Set(seconds).size > 1) {
    return [];
  }
  let firstMoveNumber = 1;
  return minutes.map((periodMinutes, periodIndex) => {
    const hasBonus = firstMoveNumber >= (firstBonusMoves[0] ?? 1);
    const moveCount = moveCounts[periodIndex] ?? 0;
    firstMoveNumber += moveCount;
    return {
      moveCount,
      durationMs: periodMinutes * MINUTE_MS,
      incMs: hasBonus ? (seconds[0] ?? 0) * SECOND_MS : 0,
    };
  });
}

/** Returns every control that a `TimeControl` value can mean. `90+30` can be seconds or minutes. */
export function parseControlTag(
  value: string,
  { canBeMinutes }: { canBeMinutes: boolean },
): SideControl[] {
  if (value.length > MAX_TAG_LENGTH) {
    return [];
  }
  const text = value.trim().toLowerCase();
  const compactText = text.replace(/(\d) +(?=\d|sd|g)/g, '$1,').replaceAll(' ', '');
  return [
    parseStandardPeriods(compactText, SECOND_MS),
    canBeMinutes ? parseMinutePeriods(compactText) : [],
    parseUsChessPeriods(compactText),
    parseProsePeriods(text),
  ]
    .filter((periods) => periods.length > 0)
    .map((periods) => buildSideControl(periods, findDelayMode(text)));
}
