import { getDeadlineMs } from '../../domain/clock/clockState';
import type { LiveGameContext } from './liveGameContext';
import type { LiveGameStore } from './liveGameStore';

/** How long a fallen flag is on screen, and revocable, before the game ends. */
const FLAG_DISPLAY_MS = 1_500;

/** Records the flag at the deadline, and ends the game after the flag has been on screen. */
export function subscribeFlagTimer(store: LiveGameStore, { services }: LiveGameContext): void {
  const { appState, timeSource } = services;
  const { dispatchCommand } = store.getState().actions;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function scheduleTimeout() {
    clearTimeout(timeoutId);
    const { game } = store.getState();
    if (game?.outcome !== null) {
      return;
    }
    if (game.clock.status === 'running') {
      const delayMs = Math.ceil(getDeadlineMs(game.clock) - timeSource.getMonotonicMs());
      timeoutId = setTimeout(checkFlag, Math.max(0, delayMs));
    } else if (game.clock.status === 'flagged' && appState.isForeground()) {
      timeoutId = setTimeout(() => dispatchCommand({ type: 'confirmFlag' }), FLAG_DISPLAY_MS);
    }
  }

  function checkFlag() {
    dispatchCommand({ type: 'checkFlag' });
    // Timers stop during device sleep and may fire early, so the delay is always recomputed.
    scheduleTimeout();
  }

  store.subscribe((state, previousState) => {
    if (state.game !== previousState.game) {
      scheduleTimeout();
    }
  });
  appState.subscribe(checkFlag);
}
