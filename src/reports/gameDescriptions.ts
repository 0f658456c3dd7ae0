import { formatClockTime, formatRemainingTime } from '../domain/clock/clockDisplay';
import { formatDuration } from '../domain/clock/duration';
import { buildClockCurve, hasClockReadings, hasMissingReadings } from '../domain/game/clockCurve';
import type { GameOutcome, GameResult, ImportedTags } from '../domain/game/game';
import type { LongestThinks } from '../domain/game/longestThinks';
import { formatNumberedMove } from '../domain/game/moveNotation';
import { getPlayerStats, type PlayerStats, sortByThinkTime } from '../domain/game/playerStats';
import { formatResult } from '../domain/game/scoreNotation';
import { type BySide, getMoveNumber, mapSides, SIDES } from '../domain/game/side';
import {
  buildTimeline,
  hasThinkTime,
  type TimedGame,
  type TimelineEntry,
} from '../domain/game/timeline';
import type { Opening } from '../domain/openings/findOpening';
import type { TextContext } from './reportContext';

// The wording that the game report shares with the app's screens.

/** Stands for a value that the game does not record. */
export const MISSING_VALUE_TEXT = '–';

export function describeClock(clockMs: number | null): string {
  return clockMs === null ? MISSING_VALUE_TEXT : formatClockTime(clockMs);
}

export function describeOpening({ family, variation }: Opening): string {
  return variation === '' ? family : `${family}: ${variation}`;
}

/** Returns the text between the names in a title: the score, or a dash for an unfinished game. */
export function describeScore(result: GameResult): string {
  return result === '*' ? MISSING_VALUE_TEXT : formatResult(result);
}

export function describeEvent({ t, formatters }: TextContext, tags: ImportedTags): string {
  const round = tags.round === '' ? null : t('gameDetail.round', { round: tags.round });
  return formatters.joinDetails([tags.event, round]);
}

/** Returns null for an imported game that does not record how it ended. */
export function describeTermination(
  { t }: TextContext,
  { termination }: GameOutcome,
): string | null {
  return termination === 'unknown' ? null : t(`chess.termination.${termination}`);
}

/** Returns `0–1 · Resignation`. An unfinished game has no score. */
export function describeOutcome(context: TextContext, outcome: GameOutcome): string {
  const score = outcome.result === '*' ? null : formatResult(outcome.result);
  return context.formatters.joinDetails([score, describeTermination(context, outcome)]);
}

/** Returns `14. Be3`, `14… Nf4`, or `Move 14` for a press without a recorded move. */
export function describeMove({ t }: TextContext, { side, moveNumber, san }: TimelineEntry): string {
  return san === null
    ? t('chess.moveNumber', { moveNumber })
    : formatNumberedMove(side, moveNumber, san);
}

/** Returns `14. Be3 · 38 s`. */
export function describeTimedMove(context: TextContext, entry: TimelineEntry): string {
  const { formatThinkTime, joinDetails } = context.formatters;
  const thinkTime = entry.thinkMs === null ? null : formatThinkTime(entry.thinkMs);
  return joinDetails([describeMove(context, entry), thinkTime]);
}

export function describeMoveTimes(
  { t, formatters }: TextContext,
  timeline: readonly TimelineEntry[],
  names: BySide<string>,
): string {
  const entries = sortByThinkTime(timeline);
  return SIDES.flatMap((side) => entries.find((entry) => entry.side === side) ?? [])
    .map(({ side, moveNumber, thinkMs }) =>
      t('charts.moveTimeSummary', {
        name: names[side],
        time: formatters.formatThinkTime(thinkMs),
        moveNumber,
      }),
    )
    .join(' ');
}

export function describeTimeLeft(
  { t }: TextContext,
  game: TimedGame,
  names: BySide<string>,
): string {
  return SIDES.flatMap((side) => {
    const readingsMs = buildClockCurve(game, side).filter((clockMs) => clockMs !== null);
    const lastMs = readingsMs.at(-1);
    if (lastMs === undefined) return [];
    return t('charts.timeLeftSummary', {
      name: names[side],
      lowestTime: formatRemainingTime(Math.min(...readingsMs)),
      lastTime: formatRemainingTime(lastMs),
    });
  }).join(' ');
}

/** Returns the rows of the statistics table, without those that neither side has a value for. */
export function describeStats(
  { t, formatters }: TextContext,
  game: TimedGame,
): ({ label: string } & BySide<string>)[] {
  const stats = mapSides((side) => getPlayerStats(game, side));
  const rows: [key: keyof PlayerStats, formatValue: (value: number) => string][] = [
    ['moves', formatters.formatNumber],
    ['avgMoveMs', formatters.formatThinkTime],
    ['longestMs', formatters.formatThinkTime],
    ['usedMs', formatDuration],
    ['remainingMs', formatRemainingTime],
  ];
  return rows
    .filter(([key]) => SIDES.some((side) => stats[side][key] !== null))
    .map(([key, formatValue]) => ({
      label: t(`gameDetail.stats.${key}`),
      ...mapSides((side) => {
        const value = stats[side][key];
        return value === null ? MISSING_VALUE_TEXT : formatValue(value);
      }),
    }));
}

/** Says what the statistics leave out, or returns null when every press has its reading. */
export function describeMissingReadings({ t }: TextContext, game: TimedGame): string | null {
  if (!hasMissingReadings(game)) {
    return null;
  }
  const hasAnyTime = hasClockReadings(game) || buildTimeline(game).some(hasThinkTime);
  return t(hasAnyTime ? 'gameDetail.someReadingsMissing' : 'gameDetail.allReadingsMissing');
}

/** Describes a game that has at least one move and a later press without a move. */
export function describeRecordedMoves({ t }: TextContext, game: TimedGame): string {
  return t('gameDetail.partlyRecorded', {
    moveNumber: getMoveNumber(game.sanMoves.length - 1),
    lastMoveNumber: getMoveNumber(buildTimeline(game).length - 1),
  });
}

export function describeTimeShare({ t, formatters }: TextContext, thinks: LongestThinks): string {
  return t('gameDetail.timeShare', {
    count: thinks.entries.length,
    percent: formatters.formatPercent(thinks.timeShare),
  });
}
