/** A coaching sentence needs this many games on each side of its comparison. */
export const MIN_COMPARED_GAME_COUNT = 5;

/** A mean with the number of games behind it. */
export interface Average {
  value: number;
  gameCount: number;
}

export interface Trend {
  direction: 'up' | 'down' | 'steady';
  previousValue: number;
  recentValue: number;
}

/** Returns how many games a comparison of groups of these sizes lacks. */
export function countMissingGames(firstGameCount: number, secondGameCount: number): number {
  return (
    Math.max(0, MIN_COMPARED_GAME_COUNT - firstGameCount) +
    Math.max(0, MIN_COMPARED_GAME_COUNT - secondGameCount)
  );
}

/**
 * Returns null with too few games. The values are compared after `roundValue`, so the direction
 * always agrees with the figures that the user reads.
 */
export function getTrend(
  previous: Average | null,
  recent: Average | null,
  roundValue: (value: number) => number,
): Trend | null {
  if (!previous || !recent || countMissingGames(previous.gameCount, recent.gameCount) > 0) {
    return null;
  }
  const previousValue = roundValue(previous.value);
  const recentValue = roundValue(recent.value);
  if (recentValue === previousValue) {
    return { direction: 'steady', previousValue, recentValue };
  }
  return { direction: recentValue > previousValue ? 'up' : 'down', previousValue, recentValue };
}
