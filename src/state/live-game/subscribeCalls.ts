import type { Unsubscribe } from '../../services/deviceStatus';
import type { LiveGameContext } from './liveGameContext';
import { getGameInProgress, type LiveGameState, type LiveGameStore } from './liveGameStore';

/** Pauses for a call. It listens only during a game, because older Android versions must poll. */
export function subscribeCalls(store: LiveGameStore, { services }: LiveGameContext): void {
  let unsubscribe: Unsubscribe | null = null;

  function updateSubscription(state: LiveGameState) {
    if (getGameInProgress(state) === null) {
      unsubscribe?.();
      unsubscribe = null;
    } else {
      unsubscribe ??= services.calls.subscribe((startedAtMs) =>
        state.actions.dispatchCommand({ type: 'pauseForCall' }, startedAtMs),
      );
    }
  }

  updateSubscription(store.getState());
  store.subscribe(updateSubscription);
}
