import { formatDuration, SECOND_MS } from './duration';

const TENTH_MS = 100;
const TENTHS_THRESHOLD_MS = 20 * SECOND_MS;

/** Rounds `remainingMs` up to the displayed precision: tenths below 20 s, otherwise seconds. */
export function getDisplayedMs(remainingMs: number): number {
  const stepMs = remainingMs < TENTHS_THRESHOLD_MS ? TENTH_MS : SECOND_MS;
  return Math.ceil(remainingMs / stepMs) * stepMs;
}

/** Returns how long a counting clock at `remainingMs` keeps its displayed value. */
export function getMsUntilDisplayChange(remainingMs: number): number {
  const displayedMs = getDisplayedMs(remainingMs);
  const stepMs = displayedMs <= TENTHS_THRESHOLD_MS ? TENTH_MS : SECOND_MS;
  return remainingMs - (displayedMs - stepMs);
}

/** Formats `remainingMs` rounded up to whole seconds, such as `0:09`. */
export function formatRemainingTime(remainingMs: number): string {
  return formatDuration(Math.ceil(remainingMs / SECOND_MS) * SECOND_MS);
}

/** Formats `remainingMs` as a running clock shows it: `3:42`, or `0:08.4` below 20 s. */
export function formatClockTime(remainingMs: number): string {
  const displayedMs = getDisplayedMs(remainingMs);
  if (displayedMs >= TENTHS_THRESHOLD_MS) {
    return formatDuration(displayedMs);
  }
  const fractionMs = displayedMs % SECOND_MS;
  return `${formatDuration(displayedMs - fractionMs)}.${fractionMs / TENTH_MS}`;
}
