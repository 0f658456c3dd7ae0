import { findOpening, type Opening } from '../openings/findOpening';
import { type BoardMove, replayMoves } from './buildMoves';
import type { Game } from './game';

/** The values that require a replay of the moves. */
export interface BoardSummary {
  finalFen: string;
  lastMoveUci: string;
  opening: Opening | null;
}

/**
 * A game as storage reads and writes it. A replay is the most expensive step of a write, so an
 * edit that leaves `sanMoves` unchanged reuses `board`.
 */
export interface GameRecord {
  game: Game;
  /** Null for a game without moves. */
  board: BoardSummary | null;
}

export function summarizeBoard(moves: readonly BoardMove[]): BoardSummary | null {
  const lastMove = moves.at(-1);
  if (!lastMove) {
    return null;
  }
  return {
    finalFen: lastMove.fenAfter,
    lastMoveUci: lastMove.uci,
    opening: findOpening(moves.map((move) => move.fenAfter)),
  };
}

/** Replays `game`. A caller that already holds the moves uses `summarizeBoard` instead. */
export function createGameRecord(game: Game): GameRecord {
  return { game, board: summarizeBoard(replayMoves(game.sanMoves)) };
}
