import type * as Network from 'expo-network';
import { createStore } from 'zustand/vanilla';

import type { NetworkService } from '../services/deviceStatus';
import type { Services } from '../services/services';

type NetworkLibrary = Pick<typeof Network, 'addNetworkStateListener' | 'getNetworkStateAsync'>;

export function createNetworkService(
  network: NetworkLibrary,
  platform: string,
  logError: Services['logError'],
): NetworkService {
  const onlineStore = createStore(() => true);
  let hasReceivedState = false;

  function applyState({ isInternetReachable = true }: Network.NetworkState): void {
    hasReceivedState = true;
    onlineStore.setState(isInternetReachable);
  }

  async function queryInitialState(): Promise<void> {
    const state = await network.getNetworkStateAsync();
    if (!hasReceivedState) applyState(state);
  }

  network.addNetworkStateListener(applyState);
  // iOS sends the initial state as an event, and its query can take 5 s. Android sends only changes.
  if (platform !== 'ios') {
    queryInitialState().catch(logError);
  }
  return { isOnline: onlineStore.getState, subscribe: onlineStore.subscribe };
}
