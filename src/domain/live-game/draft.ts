import { type ClockState, createClockState } from '../clock/clockState';
import { replayMoves } from '../game/buildMoves';
import type { Game } from '../game/game';
import { applyGameAction } from './applyGameAction';
import { buildFinishedGame } from './finishedGame';
import { isInProgress, type LiveGame } from './liveGame';

/** A paused game. It holds no monotonic timestamp, because monotonic time resets on reboot. */
export interface GameSnapshot
  extends
    Pick<LiveGame, 'id' | 'names' | 'note' | 'undoStack' | 'nearSide' | 'priorPoints'>,
    Pick<
      ClockState,
      'control' | 'pressCount' | 'turnStartRemainingMs' | 'priorThinkMs' | 'events'
    > {
  startEpochMs: number;
  sanMoves: readonly string[];
}

/** Everything that the process would lose if it died now. */
export interface Draft {
  snapshot: GameSnapshot | null;
  /** Finished games that are not in the diary yet. */
  unsavedGames: readonly Game[];
}

function createSnapshot(pausedGame: LiveGame): GameSnapshot {
  const { id, names, note, undoStack, nearSide, priorPoints, clock } = pausedGame;
  return {
    id,
    names,
    note,
    undoStack,
    nearSide,
    priorPoints,
    control: clock.control,
    pressCount: clock.pressCount,
    turnStartRemainingMs: clock.turnStartRemainingMs,
    priorThinkMs: clock.priorThinkMs,
    events: clock.events,
    startEpochMs: clock.originMs + pausedGame.epochOffsetMs,
    sanMoves: pausedGame.moves.map((move) => move.san),
  };
}

/**
 * Captures `game` as if it were paused at `nowMs`. A game whose flag has fallen by then is captured
 * as finished. Returns null when there is nothing to recover.
 */
export function createDraft(
  game: LiveGame | null,
  unsavedGames: readonly Game[],
  nowMs: number,
): Draft | null {
  if (game === null || !isInProgress(game)) {
    return unsavedGames.length === 0 ? null : { snapshot: null, unsavedGames };
  }
  const stoppedGame = applyGameAction(game, { type: 'pause', timestampMs: nowMs });
  const flaggedGame = buildFinishedGame(
    applyGameAction(stoppedGame, { type: 'confirmFlag', timestampMs: nowMs }),
  );
  return flaggedGame === null
    ? { snapshot: createSnapshot(stoppedGame), unsavedGames }
    : { snapshot: null, unsavedGames: [...unsavedGames, flaggedGame] };
}

/** Returns the game of `snapshot`, paused at the monotonic `nowMs`. Throws on an illegal move. */
export function restoreGame(snapshot: GameSnapshot, nowMs: number, nowEpochMs: number): LiveGame {
  const { id, names, note, undoStack, nearSide, priorPoints, startEpochMs, events } = snapshot;
  // `ClockEvent.t` must not decrease, even when the wall clock was set back.
  const elapsedMs = Math.max(nowEpochMs - startEpochMs, events.at(-1)?.t ?? 0);
  const lastEventAtMs = Math.round(nowMs);
  const originMs = lastEventAtMs - elapsedMs;
  return {
    id,
    names,
    note,
    undoStack,
    nearSide,
    priorPoints,
    clock: {
      ...createClockState(snapshot.control),
      status: 'paused',
      pressCount: snapshot.pressCount,
      turnStartRemainingMs: snapshot.turnStartRemainingMs,
      priorThinkMs: snapshot.priorThinkMs,
      events,
      originMs,
      lastEventAtMs,
    },
    moves: replayMoves(snapshot.sanMoves),
    epochOffsetMs: startEpochMs - originMs,
    isPausedByCall: false,
    outcome: null,
  };
}
