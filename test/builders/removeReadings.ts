import type { Game } from '../../src/domain/game/game';

/** Returns `game` as an import that lacks the readings of the one-based plies that `isMissing` accepts. */
export function removeReadings(game: Game, isMissing: (ply: number) => boolean = () => true): Game {
  return {
    ...game,
    importedTags: { event: 'Club Championship', site: 'Graz', round: '4' },
    events: game.events.map((event, index) =>
      isMissing(index + 1) ? { ...event, t: null, clockMs: null, thinkMs: null } : event,
    ),
  };
}
