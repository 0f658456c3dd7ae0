import type { Game } from '../../src/domain/game/game';
import { buildGame } from './buildGame';
import { buildTimeControl } from './buildTimeControl';

const DEFAULT_THINK_MS = 1_000;

interface PacedGameOptions extends Partial<Game> {
  /** One think time per move. The shorter list is continued at one second per move. */
  whiteTimesMs?: readonly number[];
  blackTimesMs?: readonly number[];
}

export function repeatValue<Value>(count: number, value: Value): Value[] {
  return Array.from({ length: count }, () => value);
}

/** Builds a Blitz 5+0 game that Ana won as White against Ben, with a unique id. */
export function buildPacedGame({
  whiteTimesMs = [DEFAULT_THINK_MS],
  blackTimesMs = [],
  ...overrides
}: PacedGameOptions = {}): Game {
  const moveCount = Math.max(whiteTimesMs.length, blackTimesMs.length);
  const thinkTimesMs = Array.from({ length: moveCount }, (_, moveIndex) => [
    whiteTimesMs[moveIndex] ?? DEFAULT_THINK_MS,
    blackTimesMs[moveIndex] ?? DEFAULT_THINK_MS,
  ]).flat();
  return buildGame({
    id: crypto.randomUUID(),
    controlSnapshot: buildTimeControl(),
    thinkTimesMs,
    ...overrides,
  });
}

export function buildPacedGames(gameCount: number, options?: PacedGameOptions): Game[] {
  return Array.from({ length: gameCount }, () => buildPacedGame(options));
}

/** Think times that give a side this verdict in Blitz 5+0. */
export const SCRAMBLED_TIMES_MS = [296_000];
export const FLAGGED_TIMES_MS = [300_000];
