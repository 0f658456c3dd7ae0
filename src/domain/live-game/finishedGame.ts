import type { Game } from '../game/game';
import type { LiveGame } from './liveGame';

/** Returns the game to store, or null when it has not ended or was abandoned before any press. */
export function buildFinishedGame(game: LiveGame): Game | null {
  const { clock, outcome } = game;
  if (outcome === null || (outcome.termination === 'abandoned' && clock.pressCount === 0)) {
    return null;
  }
  const startEpochMs = clock.originMs + game.epochOffsetMs;
  const durationMs = clock.events.at(-1)?.t ?? 0;
  return {
    id: game.id,
    startedAt: new Date(startEpochMs).toISOString(),
    endedAt: new Date(startEpochMs + durationMs).toISOString(),
    whiteName: game.names.white,
    blackName: game.names.black,
    controlSnapshot: clock.control,
    result: outcome.result,
    termination: outcome.termination,
    sanMoves: game.moves.map((move) => move.san),
    events: clock.events,
    note: game.note,
    importedTags: null,
  };
}
