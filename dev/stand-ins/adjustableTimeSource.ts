import { createTimeSource } from '../../src/device/timeSource';

/** Replaces the continuous-clock module with `performance.now()`, which stops in device sleep. */
export function createAdjustableTimeSource() {
  let offsetMs = 0;
  let frozenAtMs: number | null = null;
  const getUptimeMs = () => frozenAtMs ?? performance.now();
  const timeSource = createTimeSource({
    continuousClock: { getElapsedMs: () => getUptimeMs() + offsetMs },
    performance: { now: getUptimeMs },
  });
  return {
    ...timeSource,
    freezeTime: () => {
      frozenAtMs = getUptimeMs();
    },
    advanceTime: (durationMs: number) => {
      offsetMs += durationMs;
    },
  };
}
