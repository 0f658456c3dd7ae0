import type { TimeSource } from '../services/timeSource';

interface Clocks {
  /** Continues during device sleep. */
  continuousClock: { getElapsedMs: () => number };
  /** Stops during device sleep, and has the same base as touch timestamps. */
  performance: { now: () => number };
}

export function createTimeSource({ continuousClock, performance }: Clocks): TimeSource {
  return {
    getMonotonicMs: () => continuousClock.getElapsedMs(),
    convertTouchTimestamp(touchTimestampMs) {
      const touchAgeMs = Math.max(0, performance.now() - touchTimestampMs);
      return continuousClock.getElapsedMs() - touchAgeMs;
    },
    getEpochMs: () => Date.now(),
  };
}
