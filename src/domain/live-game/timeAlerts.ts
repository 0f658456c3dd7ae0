import { type ClockState, getActiveSide, getDeadlineMs, getRemainingMs } from '../clock/clockState';
import { MINUTE_MS, SECOND_MS } from '../clock/duration';
import { type BySide, mapSides, type Side } from '../game/side';

/** The longest delay after which an alert still plays. */
export const MAX_ALERT_DELAY_MS = SECOND_MS;

const ANNOUNCED_TIMES_MS = [4 * MINUTE_MS, 3 * MINUTE_MS, 2 * MINUTE_MS, MINUTE_MS, 10 * SECOND_MS];
const REARM_FACTOR = 1.5;

export interface TimeAlert {
  type: 'lowTime' | 'announcement';
  side: Side;
  thresholdMs: number;
}

/** Both clocks at one instant. Alerts are the thresholds crossed between two samples. */
export interface ClockSample {
  remainingMs: BySide<number>;
  runningSide: Side | null;
  isLowTimeArmed: BySide<boolean>;
}

/** A `lowTimeSec` of 0 turns the low-time state off. */
export function isLowTime(remainingMs: number, lowTimeSec: number): boolean {
  return lowTimeSec > 0 && remainingMs <= lowTimeSec * SECOND_MS;
}

/** `previousSample` is null for the first sample of a game. */
export function sampleClock(
  previousSample: ClockSample | null,
  clock: ClockState,
  nowMs: number,
  lowTimeSec: number,
): ClockSample {
  const remainingMs = mapSides((side) => getRemainingMs(clock, side, nowMs));
  return {
    remainingMs,
    runningSide: clock.status === 'running' ? getActiveSide(clock) : null,
    isLowTimeArmed: mapSides((side) => {
      const wasArmed = previousSample?.isLowTimeArmed[side] ?? true;
      return !isLowTime(remainingMs[side], wasArmed ? lowTimeSec : lowTimeSec * REARM_FACTOR);
    }),
  };
}

/** Lists the alerts that the running side of `sample` has not reached yet. */
function listPendingAlerts(sample: ClockSample, lowTimeSec: number): TimeAlert[] {
  const side = sample.runningSide;
  if (side === null) {
    return [];
  }
  const alerts = ANNOUNCED_TIMES_MS.map((thresholdMs): TimeAlert => ({
    type: 'announcement',
    side,
    thresholdMs,
  }));
  if (lowTimeSec > 0 && sample.isLowTimeArmed[side]) {
    alerts.push({ type: 'lowTime', side, thresholdMs: lowTimeSec * SECOND_MS });
  }
  return alerts.filter(({ thresholdMs }) => thresholdMs < sample.remainingMs[side]);
}

/** Lists the alerts reached between the two samples, leaving out stale ones. */
export function listDueAlerts(
  previousSample: ClockSample,
  sample: ClockSample,
  lowTimeSec: number,
): TimeAlert[] {
  return listPendingAlerts(previousSample, lowTimeSec).filter(({ side, thresholdMs }) => {
    const delayMs = thresholdMs - sample.remainingMs[side];
    return delayMs >= 0 && delayMs <= MAX_ALERT_DELAY_MS;
  });
}

/** Returns the timestamp of the next alert of `clock`, whose latest sample is `sample`. */
export function getNextAlertAtMs(
  clock: ClockState,
  sample: ClockSample,
  lowTimeSec: number,
): number | null {
  const thresholdsMs = listPendingAlerts(sample, lowTimeSec).map((alert) => alert.thresholdMs);
  return thresholdsMs.length === 0 ? null : getDeadlineMs(clock) - Math.max(...thresholdsMs);
}
