import { formatRemainingTime } from '../domain/clock/clockDisplay';
import { formatDuration } from '../domain/clock/duration';
import { buildClockCurve } from '../domain/game/clockCurve';
import { getPlayerStats, type PlayerStats, sortByThinkTime } from '../domain/game/playerStats';
import { type BySide, mapSides, SIDES } from '../domain/game/side';
import type { TimedGame, TimelineEntry } from '../domain/game/timeline';
import type { TextContext } from './reportContext';

// The wording that the game report shares with the app's screens.

/** Stands for a time that the game does not record. */
export const MISSING_VALUE_TEXT = '–';

/** Returns `14. Be3`, `14… Nf4`, or `Move 14` for a press without a recorded move. */
export function describeMove({ t }: TextContext, { side, moveNumber, san }: TimelineEntry): string {
  if (san === null) {
    return t('chess.moveNumber', { moveNumber });
  }
  return `${moveNumber}${side === 'white' ? '.' : '…'} ${san}`;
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
