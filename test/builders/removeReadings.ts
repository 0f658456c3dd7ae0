import { getPressEvents } from '../../src/domain/clock/clockEvent';
import type { Game } from '../../src/domain/game/game';

/** Returns `game` as an import without a reading for each one-based ply that `isMissing` accepts. */
export function removeReadings(game: Game, isMissing: (ply: number) => boolean = () => true): Game {
  return {
    ...game,
    importedTags: { event: 'Club Championship', site: 'Graz', round: '4' },
    events: getPressEvents(game.events).map((press, plyIndex) =>
      isMissing(plyIndex + 1) ? { ...press, t: null, clockMs: null, thinkMs: null } : press,
    ),
  };
}
