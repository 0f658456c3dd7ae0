import * as SQLite from 'expo-sqlite';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { createExpoServices } from '../src/device/createExpoServices';
import { createDatabaseOpener } from '../src/device/sqliteDatabase';
import type { Services } from '../src/services/services';
import { createEmitter } from '../test/fakes/createEmitter';
import { createFakeBilling, LIFETIME_PURCHASE } from '../test/fakes/fakeBilling';
import { createAdjustableTimeSource } from './stand-ins/adjustableTimeSource';
import { browserFileService } from './stand-ins/browserFileService';
import { FakeAdSlot } from './stand-ins/FakeAdSlot';

/** Creates the real services, with a stand-in for each that Expo Go or a browser cannot run. */
export function createDevServices() {
  const expoServices = createExpoServices();
  const { appState, files, keyValueStore, network, logError } = expoServices;
  const timeSource = createAdjustableTimeSource();
  const billing = createFakeBilling(keyValueStore, timeSource);
  const calls = createEmitter<number>();

  // These two relay the device's own events, and those of the service controls.
  const appStateEvents = createEmitter<boolean>();
  appState.subscribe(appStateEvents.emitValue);
  const onlineStore = createStore(network.isOnline);
  const setOnline = (isOnline: boolean) => onlineStore.setState(isOnline);
  network.subscribe(setOnline);

  const services: Services = {
    ...expoServices,
    AdSlot: FakeAdSlot,
    appState: { ...appState, subscribe: appStateEvents.subscribe },
    billing,
    calls,
    files: Platform.OS === 'web' ? browserFileService : files,
    network: { isOnline: onlineStore.getState, subscribe: onlineStore.subscribe },
    openDatabase: createDatabaseOpener(SQLite, null, logError),
    timeSource,
  };
  const serviceControls = {
    setPro: (isPro: boolean) => billing.setPurchases(isPro ? [LIFETIME_PURCHASE] : []),
    setStoreFailing: (isFailing: boolean) => billing.setMode(isFailing ? 'failing' : 'approving'),
    getStoreMode: billing.getMode,
    setStoreMode: billing.setMode,
    setStorePurchases: billing.setPurchases,
    setOnline,
    startCall: () => calls.emitValue(timeSource.getMonotonicMs()),
    /** Stops monotonic time, so that only `advanceTime` moves the clocks. */
    freezeTime: timeSource.freezeTime,
    /** Moves monotonic time forward and reports a return to the foreground, as after device sleep. */
    advanceTime: (durationMs: number) => {
      timeSource.advanceTime(durationMs);
      appStateEvents.emitValue(true);
    },
  };
  return { services, serviceControls };
}

export type ServiceControls = ReturnType<typeof createDevServices>['serviceControls'];
