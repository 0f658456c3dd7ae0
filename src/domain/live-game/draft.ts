import { createClockState } from '../clock/clockState';
import { replayMoves } from '../game/buildMoves';
import type { Game } from '../game/game';
import { applyGameAction } from './applyGameAction';
import type { Draft, GameSnapshot } from './draftSchema';
import { buildFinishedGame } from './finishedGame';
import { isInProgress, type LiveGame } from './liveGame';

function createSnapshot(pausedGame: LiveGame): GameSnapshot {
  const { id, names, note, undoStack, nearSide, priorPoints, clock } = pausedGame;
  const { control, pressCount, turnStartRemainingMs, priorThinkMs, events } = clock;
  return {
    id,
    names,
    note,
    undoStack,
    nearSide,
    priorPoints,
    startEpochMs: clock.originMs + pausedGame.epochOffsetMs,
    sanMoves: pausedGame.moves.map((move) => move.san),
    clock: { control, pressCount, turnStartRemainingMs, priorThinkMs, events },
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
  const { startEpochMs, sanMoves, clock, ...gameFields } = snapshot;
  // `ClockEvent.t` must not decrease, even when the wall clock was set back.
  const elapsedMs = Math.max(nowEpochMs - startEpochMs, clock.events.at(-1)?.t ?? 0);
  const lastEventAtMs = Math.round(nowMs);
  const originMs = lastEventAtMs - elapsedMs;
  return {
    ...gameFields,
    clock: {
      ...createClockState(clock.control),
      ...clock,
      status: 'paused',
      originMs,
      lastEventAtMs,
    },
    moves: replayMoves(sanMoves),
    epochOffsetMs: startEpochMs - originMs,
    isPausedByCall: false,
    outcome: null,
  };
}
