import { getRemainingAtPressMs } from '../clock/clockEvent';
import { type Game, getFlaggedSide } from '../game/game';
import type { Side } from '../game/side';
import { listSidePresses } from './moveSegments';

export const VERDICTS = ['clean', 'scrambled', 'flagged'] as const;
export type Verdict = (typeof VERDICTS)[number];

/** A verdict with the figures that justify it. */
export type VerdictEvidence =
  | { verdict: 'flagged'; moveNumber: number }
  | { verdict: 'scrambled'; moveCount: number; thresholdMs: number }
  | { verdict: 'clean'; lowestRemainingMs: number };

const SCRAMBLE_MOVE_COUNT = 10;
const CRITICAL_TIME_MS = 5_000;

/** Returns the remaining time below which a move counts toward a scramble: 10% of `baseMs`. */
export function getTimeTroubleThresholdMs(baseMs: number): number {
  return baseMs / 10;
}

/** Returns null for an abandoned game and for a game without a control or clock data. */
export function getVerdictEvidence(game: Game, side: Side): VerdictEvidence | null {
  // A flag event always reads 0, also in an imported game without clock readings.
  const hasClockData = game.events.some((event) => event.type !== 'flag' && event.clockMs !== null);
  if (game.termination === 'abandoned' || game.controlSnapshot === null || !hasClockData) {
    return null;
  }
  const presses = listSidePresses(game, side);
  if (getFlaggedSide(game) === side) {
    return { verdict: 'flagged', moveNumber: presses.length + 1 };
  }
  const readingsMs = presses.map(getRemainingAtPressMs).filter((readingMs) => readingMs !== null);
  if (readingsMs.length === 0) {
    return null;
  }
  const scrambleRules = [
    {
      thresholdMs: getTimeTroubleThresholdMs(game.controlSnapshot[side].baseMs),
      minMoveCount: SCRAMBLE_MOVE_COUNT,
    },
    { thresholdMs: CRITICAL_TIME_MS, minMoveCount: 1 },
  ];
  for (const { thresholdMs, minMoveCount } of scrambleRules) {
    const moveCount = readingsMs.filter((readingMs) => readingMs < thresholdMs).length;
    if (moveCount >= minMoveCount) {
      return { verdict: 'scrambled', moveCount, thresholdMs };
    }
  }
  return { verdict: 'clean', lowestRemainingMs: Math.min(...readingsMs) };
}

export function getVerdict(game: Game, side: Side): Verdict | null {
  return getVerdictEvidence(game, side)?.verdict ?? null;
}
