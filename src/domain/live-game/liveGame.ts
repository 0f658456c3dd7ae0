import {
  type ClockState,
  createClockState,
  getActiveSide,
  getRemainingMs,
} from '../clock/clockState';
import { type DrawClaim, getDrawClaim } from '../game/boardRules';
import type { BoardMove } from '../game/buildMoves';
import type { GameOutcome } from '../game/game';
import { normalizePlayerName } from '../game/playerName';
import { type BySide, mapSides, type Side } from '../game/side';
import type { TimeControl } from '../time-control/timeControl';

/** What one undo reverts: a press alone, a move with its press, or a move alone. */
export const UNDO_STEPS = ['press', 'move', 'catchUpMove'] as const;
export type UndoStep = (typeof UNDO_STEPS)[number];

/** The game on the clock. `moves.length` never exceeds `clock.pressCount`. */
export interface LiveGame {
  id: string;
  names: BySide<string>;
  note: string;
  clock: ClockState;
  moves: readonly BoardMove[];
  undoStack: readonly UndoStep[];
  /** The side in the near seat, which is the bottom half in portrait. */
  nearSide: Side;
  /** Each side's points from the earlier games of this match. */
  priorPoints: BySide<number>;
  /** Wall-clock time minus monotonic time. It turns the timestamps of `clock` into dates. */
  epochOffsetMs: number;
  isPausedByCall: boolean;
  /** Null until the game ends, and also while a fallen flag can still be revoked. */
  outcome: GameOutcome | null;
}

export interface GameSetup {
  control: TimeControl;
  names: BySide<string>;
}

/** The values of a new game that come from the device. */
export type GameOrigin = Pick<LiveGame, 'id' | 'epochOffsetMs'>;

export function normalizeNames(names: BySide<string>): BySide<string> {
  return mapSides((side) => normalizePlayerName(names[side]));
}

export function createLiveGame({ control, names }: GameSetup, origin: GameOrigin): LiveGame {
  return {
    ...origin,
    names: normalizeNames(names),
    note: '',
    clock: createClockState(control),
    moves: [],
    undoStack: [],
    nearSide: 'white',
    priorPoints: { white: 0, black: 0 },
    isPausedByCall: false,
    outcome: null,
  };
}

/** Returns whether the game has started and not ended. */
export function isInProgress(game: LiveGame): boolean {
  return game.outcome === null && game.clock.status !== 'ready';
}

/** Returns the number of presses whose move has not been entered. */
export function getMissingPlyCount(game: LiveGame): number {
  return game.clock.pressCount - game.moves.length;
}

/** A paused clock accepts no press, so the board then accepts only catch-up moves. */
export function canEnterMove(game: LiveGame): boolean {
  return game.outcome === null && (game.clock.status !== 'paused' || getMissingPlyCount(game) > 0);
}

export function canUndo(game: LiveGame): boolean {
  return game.outcome === null && game.clock.status !== 'flagged' && game.undoStack.length > 0;
}

/** Returns whether a flag was taken back and its side has not been given time yet. */
export function needsAdjustment({ clock }: LiveGame): boolean {
  return (
    clock.status === 'paused' &&
    getRemainingMs(clock, getActiveSide(clock), clock.lastEventAtMs) === 0
  );
}

/** With moves missing there is no claim, because the recorded position is not the current one. */
export function getAvailableDrawClaim(game: LiveGame): DrawClaim | null {
  return getMissingPlyCount(game) === 0 ? getDrawClaim(game.moves) : null;
}
