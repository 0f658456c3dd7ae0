import { Chess } from 'chess.js';

import { getPressEvents } from '../clock/clockEvent';
import type { Game } from './game';

export interface BoardMove {
  san: string;
  /** Origin, destination and promotion piece, such as `e7e8q`. */
  uci: string;
  fenAfter: string;
}

export interface Move extends BoardMove {
  /** One-based. */
  ply: number;
  /** Null for a move without a press or without a clock reading. */
  thinkMs: number | null;
  clockAfterMs: number | null;
}

/** Plays `sanMoves` from the initial position. Throws on an illegal move. */
export function replayMoves(sanMoves: readonly string[]): BoardMove[] {
  const chess = new Chess();
  return sanMoves.map((sanMove) => {
    const { san, lan, after } = chess.move(sanMove);
    return { san, uci: lan, fenAfter: after };
  });
}

/** Pairs each recorded move with the press of the same ply. */
export function buildMoves(game: Pick<Game, 'sanMoves' | 'events'>): Move[] {
  const presses = getPressEvents(game.events);
  return replayMoves(game.sanMoves).map((move, plyIndex) => ({
    ...move,
    ply: plyIndex + 1,
    thinkMs: presses[plyIndex]?.thinkMs ?? null,
    clockAfterMs: presses[plyIndex]?.clockMs ?? null,
  }));
}
