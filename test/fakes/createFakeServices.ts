import { createElement } from 'react';

import type { AdSlotProps } from '../../src/services/adSlot';
import type { Database } from '../../src/services/database';
import type { FileFormat, FileService } from '../../src/services/files';
import type { Services } from '../../src/services/services';
import { createEmitter } from './createEmitter';
import { createFakeBilling } from './fakeBilling';

/** Monotonic time differs from touch time by this offset, as on a phone that has slept. */
const SLEEP_OFFSET_MS = 5_000_000;

function createFakeTimeSource() {
  let sleepMs = 0;
  return {
    getMonotonicMs: () => jest.now() + SLEEP_OFFSET_MS + sleepMs,
    convertTouchTimestamp: (touchTimestampMs: number) =>
      Math.min(touchTimestampMs, jest.now()) + SLEEP_OFFSET_MS + sleepMs,
    getEpochMs: () => jest.now() + sleepMs,
    /** Returns the `timestamp` of a touch that happens now. */
    getTouchTimestamp: () => jest.now(),
    /** Advances time without running any timer, as device sleep does. */
    simulateSleep(durationMs: number) {
      sleepMs += durationMs;
    },
  };
}

function createFakeAppState() {
  const { subscribe, emitValue } = createEmitter<boolean>();
  let isForeground = true;
  return {
    subscribe,
    isForeground: () => isForeground,
    setForeground(value: boolean) {
      isForeground = value;
      emitValue(value);
    },
  };
}

function createFakeNetwork() {
  const { subscribe, emitValue } = createEmitter<boolean>();
  let isOnline = true;
  return {
    subscribe,
    isOnline: () => isOnline,
    setOnline(value: boolean) {
      isOnline = value;
      emitValue(value);
    },
  };
}

function createFakeFiles() {
  const sharedFiles: { baseName: string; format: FileFormat; text: string }[] = [];
  const pickFile = jest.fn<FileService['pickFile']>(async () => null);
  return {
    sharedFiles,
    pickFile,
    shareFile: jest.fn<FileService['shareFile']>(async ({ baseName, format, chunks }) => {
      let text = '';
      for await (const chunk of chunks) {
        text += chunk;
      }
      sharedFiles.push({ baseName, format, text });
    }),
    /** Makes the next `pickFile` call return `content`. */
    setNextPickedFile(name: string, content: string | Uint8Array, sizeBytes?: number) {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      pickFile.mockResolvedValueOnce({
        name,
        sizeBytes: sizeBytes ?? bytes.length,
        readBytes: async () => bytes,
      });
    },
  };
}

/** Loads the real banner on first render, because Node tests cannot import React Native. */
function LazyProBanner(props: AdSlotProps) {
  return createElement(jest.requireActual('../../src/ui/ads/ProBanner').ProBanner, props);
}

/** What survives a relaunch. */
export interface FakeStorage {
  database: Database;
  storedItems: Map<string, string>;
}

/** Creates services whose time follows Jest's timers and whose effects are mock functions. */
export function createFakeServices({ database, storedItems }: FakeStorage) {
  const calls = createEmitter<number>();
  const timeSource = createFakeTimeSource();
  const getItem = async (key: string) => storedItems.get(key) ?? null;
  const setItem = async (key: string, value: string) => {
    storedItems.set(key, value);
  };
  return {
    AdSlot: LazyProBanner,
    analysis: { importGame: jest.fn(async () => 'https://lichess.org/abcd1234') },
    appState: createFakeAppState(),
    audio: { prepareSounds: jest.fn(async () => {}), playSound: jest.fn(async () => {}) },
    billing: createFakeBilling({ getItem, setItem }, timeSource),
    calls: { subscribe: calls.subscribe, startCall: calls.emitValue },
    files: createFakeFiles(),
    haptics: { playVibration: jest.fn(async () => {}) },
    keepAwake: { setKeepAwake: jest.fn(async () => {}) },
    keyValueStore: { getItem: jest.fn(getItem), setItem: jest.fn(setItem) },
    locale: {
      getLanguageTags: () => ['en-GB'],
      getFirstWeekday: () => 1,
      uses24HourClock: () => true,
    },
    network: createFakeNetwork(),
    speech: { speakText: jest.fn(async () => true), stopSpeaking: jest.fn(async () => {}) },
    timeSource,
    appVersion: '1.0.0',
    createId: () => crypto.randomUUID(),
    openDatabase: jest.fn(async () => database),
    openUrl: jest.fn(async () => {}),
    hideSplashScreen: jest.fn(),
    logError: jest.fn(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
