import { replayMoves } from '../../src/domain/game/buildMoves';
import { getMoveSquares } from '../../src/domain/game/fen';
import type { GameOutcome } from '../../src/domain/game/game';
import { getPlySide } from '../../src/domain/game/side';
import { applyGameAction, type GameAction } from '../../src/domain/live-game/applyGameAction';
import { createLiveGame } from '../../src/domain/live-game/liveGame';
import { buildTimeControl } from '../builders/buildTimeControl';
import { pressAt } from './clockActions';

export const FOOLS_MATE = ['f3', 'e5', 'g4', 'Qh4#'];
/** Four plies that return to the initial position. */
export const KNIGHT_CYCLE = ['Nf3', 'Nf6', 'Ng1', 'Ng8'];
export const WHITE_RESIGNS: GameOutcome = { result: '0-1', termination: 'resign' };
export const PLAYER_NAMES = { white: 'Ana', black: 'Ben' };
/** Monotonic time 0 is 2027-01-09T12:00:00Z. */
export const GAME_ORIGIN = { id: 'game-1', epochOffsetMs: Date.parse('2027-01-09T12:00:00Z') };

export function parseUci(uci: string) {
  return { ...getMoveSquares(uci), promotion: uci[4] };
}

export const moveAt = (timestampMs: number, uci: string) =>
  ({ type: 'move', move: parseUci(uci), timestampMs }) as const;
export const endAt = (timestampMs: number, outcome = WHITE_RESIGNS) =>
  ({ type: 'end', outcome, timestampMs }) as const;
export const confirmFlagAt = (timestampMs: number) =>
  ({ type: 'confirmFlag', timestampMs }) as const;

/** Returns one board move per second from `startMs`. */
export function buildMoveActions(sanMoves: readonly string[], startMs = 0) {
  return replayMoves(sanMoves).map(({ uci }, plyIndex) => moveAt(startMs + plyIndex * 1_000, uci));
}

/** Returns one press per second from 0. */
export function buildPressActions(pressCount: number) {
  return Array.from({ length: pressCount }, (_, plyIndex) =>
    pressAt(plyIndex * 1_000, getPlySide(plyIndex)),
  );
}

/** Applies `actions` to a new game of Ana against Ben, by default with one minute each. */
export function runGame(
  actions: readonly GameAction[],
  control = buildTimeControl({ baseMs: 60_000 }),
) {
  return actions.reduce(
    applyGameAction,
    createLiveGame({ control, names: PLAYER_NAMES }, GAME_ORIGIN),
  );
}
