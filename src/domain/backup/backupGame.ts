import * as z from 'zod';

import { type BoardSummary, type GameRecord, summarizeBoard } from '../game/gameRecord';
import { gameSchema } from '../game/gameSchema';
import { playLegalMoves } from '../game/playLegalMoves';
import { BackupError } from './backup';
import { validateValue } from './validateValue';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

const positionSchema = z.string().regex(/^([1-8pnbrqkPNBRQK]{1,8}[/ ]){8}[wb] [\w -]+$/);
const boardSummarySchema = z.object({
  finalFen: positionSchema,
  lastMoveUci: z.string().regex(/^([a-h][1-8]){2}[nbrq]?$/),
  opening: z
    .object({
      eco: z.string(),
      family: z.string(),
      variation: z.string(),
      positionKey: positionSchema,
    })
    .nullable(),
});

/**
 * `board` and `checksum` are only a cache: without them, the moves are replayed.
 * Without a JIT, the compiled schema validates about ten times faster.
 */
const backupGameSchema = z.compile(
  gameSchema.extend({
    board: boardSummarySchema.nullable().catch(null),
    checksum: z.string().catch(''),
  }),
);

/** Returns a 32-bit FNV-1a hash, which detects corruption and edits. It is not a signature. */
function computeChecksum(sanMoves: readonly string[], board: BoardSummary | null): string {
  const opening = board?.opening;
  const text = JSON.stringify([
    sanMoves,
    [board?.finalFen, board?.lastMoveUci],
    [opening?.eco, opening?.family, opening?.variation, opening?.positionKey],
  ]);
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return (hash >>> 0).toString(16);
}

export function serializeBackupGame({ game, board }: GameRecord): string {
  return JSON.stringify({ ...game, board, checksum: computeChecksum(game.sanMoves, board) });
}

/**
 * Validates the game at `path`. A replay costs about 1 ms per ply on a phone, so it is skipped when
 * the checksum shows that the moves and their summary are as the app exported them.
 */
export function parseBackupGame(value: unknown, path: string): GameRecord {
  const { board, checksum, ...game } = validateValue(backupGameSchema, value, path);
  if (checksum === computeChecksum(game.sanMoves, board)) {
    return { game, board };
  }
  const moves = playLegalMoves(game.sanMoves);
  if (moves.length < game.sanMoves.length) {
    throw new BackupError('invalid', { path: `${path}.sanMoves` });
  }
  return {
    game: { ...game, sanMoves: moves.map((move) => move.san) },
    board: summarizeBoard(moves),
  };
}
