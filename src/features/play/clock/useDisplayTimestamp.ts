import { useEffect, useState } from 'react';

import type { ClockState } from '../../../domain/clock/clockState';
import { getNextDisplayChangeAtMs } from '../../../domain/clock/displayChange';
import { useServices } from '../../../state/useAppRuntime';

/** Returns the monotonic time at which to draw `clock`. It changes only when the display does. */
export function useDisplayTimestamp(clock: ClockState): number {
  const { appState, timeSource } = useServices();
  const [timestampMs, setTimestampMs] = useState(timeSource.getMonotonicMs);

  useEffect(() => {
    let changeAtMs = getNextDisplayChangeAtMs(clock, clock.lastEventAtMs);
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    function scheduleUpdate() {
      clearTimeout(timeoutId);
      if (changeAtMs !== null) {
        const delayMs = Math.ceil(changeAtMs - timeSource.getMonotonicMs());
        timeoutId = setTimeout(updateTimestamp, Math.max(0, delayMs));
      }
    }

    function updateTimestamp() {
      // Rounded like the timestamps of `applyClockAction`, so both agree on the deadline.
      const nowMs = Math.round(timeSource.getMonotonicMs());
      // A timer can fire early; it is then rescheduled without a commit.
      if (changeAtMs !== null && nowMs >= changeAtMs) {
        changeAtMs = getNextDisplayChangeAtMs(clock, nowMs);
        setTimestampMs(nowMs);
      }
      scheduleUpdate();
    }

    scheduleUpdate();
    // Timers are suspended in the background and during device sleep.
    const unsubscribe = appState.subscribe(updateTimestamp);
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [appState, clock, timeSource]);

  return Math.max(timestampMs, clock.lastEventAtMs);
}
