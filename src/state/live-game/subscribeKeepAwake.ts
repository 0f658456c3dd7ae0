import type { LiveGameContext } from './liveGameContext';
import type { LiveGameState, LiveGameStore } from './liveGameStore';
import { runEffect } from './runEffect';

function shouldKeepAwake({ game }: LiveGameState): boolean {
  return (
    game?.outcome === null && (game.clock.status === 'running' || game.clock.status === 'flagged')
  );
}

/** Keeps the screen on while the clock runs or shows a fallen flag. */
export function subscribeKeepAwake(store: LiveGameStore, { services }: LiveGameContext): void {
  store.subscribe((state, previousState) => {
    const isEnabled = shouldKeepAwake(state);
    if (isEnabled !== shouldKeepAwake(previousState)) {
      runEffect(() => services.keepAwake.setKeepAwake(isEnabled), services.logError);
    }
  });
}
