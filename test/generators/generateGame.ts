import type { Game } from '../../src/domain/game/game';
import { buildGame } from '../builders/buildGame';
import { buildTimeControl } from '../builders/buildTimeControl';
import { generateMoves } from './generateMoves';
import type { Random } from './random';

/** Generates one think time per ply, of which the first is the untimed move. */
export function generateThinkTimesMs(
  random: Random,
  plyCount: number,
  minMs: number,
  maxMs: number,
) {
  return [0, ...Array.from({ length: plyCount - 1 }, () => random.getInteger(minMs, maxMs))];
}

/** Generates a fully recorded 90+30 game of `plyCount` plies. No flag falls within 300 plies. */
export function generateGame(random: Random, plyCount: number): Game {
  return buildGame({
    id: `game-${plyCount}`,
    controlSnapshot: buildTimeControl({ baseMs: 5_400_000, mode: 'fischer', incMs: 30_000 }),
    sanMoves: generateMoves(random, plyCount).map((move) => move.san),
    thinkTimesMs: generateThinkTimesMs(random, plyCount, 1_000, 60_000),
  });
}
