export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

export interface DurationParts {
  hours: number;
  minutes: number;
  seconds: number;
}

/** Splits `durationMs` into whole hours, minutes and seconds, discarding the fraction. */
export function splitDuration(durationMs: number): DurationParts {
  return {
    hours: Math.floor(durationMs / HOUR_MS),
    minutes: Math.floor((durationMs % HOUR_MS) / MINUTE_MS),
    seconds: Math.floor((durationMs % MINUTE_MS) / SECOND_MS),
  };
}

export function joinDuration({ hours, minutes, seconds }: DurationParts): number {
  return hours * HOUR_MS + minutes * MINUTE_MS + seconds * SECOND_MS;
}

/** Formats `durationMs`, rounded to the nearest second, as `m:ss` or `h:mm:ss`. */
export function formatDuration(durationMs: number): string {
  const { hours, minutes, seconds } = splitDuration(Math.round(durationMs / SECOND_MS) * SECOND_MS);
  const paddedSeconds = String(seconds).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${paddedSeconds}`
    : `${minutes}:${paddedSeconds}`;
}
