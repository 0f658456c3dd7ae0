import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import * as SQLite from 'expo-sqlite';

import { openSqliteDatabase } from '../src/device/sqliteDatabase';
import type { Services } from '../src/services/services';
import { createEmitter } from '../test/fakes/createEmitter';
import { createFakeBilling, LIFETIME_PURCHASE } from '../test/fakes/fakeBilling';
import { browserFileService } from './stand-ins/browserFileService';
import { FakeAdSlot } from './stand-ins/FakeAdSlot';

export function createDevServices() {
  const calls = createEmitter<number>();
  const network = createEmitter<boolean>();
  const appState = createEmitter<boolean>();
  let isOnline = true;
  let offsetMs = 0;
  let frozenAtMs: number | null = null;
  const getMonotonicMs = () => (frozenAtMs ?? performance.now()) + offsetMs;
  const resolve = () => Promise.resolve();
  const billing = createFakeBilling(AsyncStorage, { getEpochMs: () => Date.now() });
  const services: Services = {
    AdSlot: FakeAdSlot,
    billing,
    analysis: { importGame: () => Promise.reject(new Error('analysis is not connected')) },
    appState: { isForeground: () => true, subscribe: appState.subscribe },
    audio: { prepareSounds: resolve, playSound: resolve },
    calls,
    files: browserFileService,
    haptics: { playVibration: resolve },
    keepAwake: { setKeepAwake: resolve },
    keyValueStore: AsyncStorage,
    locale: {
      getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
      getFirstWeekday: () => 1,
      uses24HourClock: () => null,
    },
    network: { isOnline: () => isOnline, subscribe: network.subscribe },
    speech: { speakText: () => Promise.resolve(false), stopSpeaking: resolve },
    timeSource: {
      getMonotonicMs,
      convertTouchTimestamp: getMonotonicMs,
      getEpochMs: () => Date.now(),
    },
    appVersion: '1.0.0',
    createId: randomUUID,
    openDatabase: () => openSqliteDatabase(SQLite),
    openUrl: resolve,
    hideSplashScreen: () => undefined,
    logError: console.error,
  };
  const serviceControls = {
    setPro: (isPro: boolean) => billing.setPurchases(isPro ? [LIFETIME_PURCHASE] : []),
    setStoreFailing: (isFailing: boolean) => billing.setMode(isFailing ? 'failing' : 'approving'),
    setStoreMode: billing.setMode,
    setStorePurchases: billing.setPurchases,
    setOnline: (value: boolean) => {
      isOnline = value;
      network.emitValue(value);
    },
    startCall: () => calls.emitValue(getMonotonicMs()),
    /** Stops monotonic time, so that only `advanceTime` moves the clocks. */
    freezeTime: () => {
      frozenAtMs = performance.now();
    },
    /** Moves monotonic time forward and reports a return to the foreground, as after device sleep. */
    advanceTime: (durationMs: number) => {
      offsetMs += durationMs;
      appState.emitValue(true);
    },
  };
  return { services, serviceControls };
}

export type ServiceControls = ReturnType<typeof createDevServices>['serviceControls'];
