export interface TimeSource {
  /** Monotonic time that continues during device sleep. It resets on reboot: never persist it. */
  getMonotonicMs: () => number;
  /** Converts the `timestamp` of a touch event to monotonic time, never later than now. */
  convertTouchTimestamp: (touchTimestampMs: number) => number;
  /** Wall-clock time, for dates only. */
  getEpochMs: () => number;
}
