import { type DurationParts, joinDuration, splitDuration } from '../clock/duration';
import { parseWholeNumber } from './parseWholeNumber';

/** The text of the hours, minutes and seconds fields, as typed. */
export type DurationInput = Record<keyof DurationParts, string>;

export function createDurationInput(durationMs: number): DurationInput {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  return {
    hours: String(hours),
    minutes: String(minutes).padStart(2, '0'),
    seconds: String(seconds).padStart(2, '0'),
  };
}

function parseDurationPart(text: string): number | null {
  return text.trim() === '' ? 0 : parseWholeNumber(text);
}

/**
 * Returns the duration in milliseconds, or null when a field is not a whole number. An empty field
 * is 0, and a value above 59 carries over, so 90 minutes is 1:30:00.
 */
export function parseDurationInput(input: DurationInput): number | null {
  const hours = parseDurationPart(input.hours);
  const minutes = parseDurationPart(input.minutes);
  const seconds = parseDurationPart(input.seconds);
  return hours === null || minutes === null || seconds === null
    ? null
    : joinDuration({ hours, minutes, seconds });
}
