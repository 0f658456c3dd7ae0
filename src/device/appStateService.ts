import type { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { AppStateService } from '../services/deviceStatus';

/** iOS's `inactive` counts as the foreground: under Control Center the app is still running. */
export function createAppStateService(
  appState: Pick<typeof AppState, 'currentState' | 'addEventListener'>,
): AppStateService {
  const foregroundStore = createStore(() => appState.currentState !== 'background');
  appState.addEventListener('change', (state) => foregroundStore.setState(state !== 'background'));
  return { isForeground: foregroundStore.getState, subscribe: foregroundStore.subscribe };
}
