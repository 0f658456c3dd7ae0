import { joinDuration, SECOND_MS, splitDuration } from '../clock/duration';

/** DGT software also writes `0:15.16` for 15 min 16 s. */
const HOURS_MINUTES_SECONDS = /^(\d{1,3}):(\d{1,2})[:.](\d{1,2}(?:\.\d+)?)$/;
const DECIMAL_SECONDS = /^\d{1,6}(?:\.\d+)?$/;

/** Parses the operand of `[%clk]` or `[%emt]` to milliseconds. Returns null when it is malformed. */
export function parseCommandTime(operand: string): number | null {
  const text = operand.replace(',', '.');
  const match = HOURS_MINUTES_SECONDS.exec(text);
  if (match) {
    const parts = { hours: Number(match[1]), minutes: Number(match[2]), seconds: Number(match[3]) };
    return Math.round(joinDuration(parts));
  }
  return DECIMAL_SECONDS.test(text) ? Math.round(Number(text) * SECOND_MS) : null;
}

/** Formats `durationMs` as `h:mm:ss`, with up to three fraction digits where it has a fraction. */
export function formatCommandTime(durationMs: number): string {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  const fraction = String((durationMs % SECOND_MS) / SECOND_MS).slice(1);
  return `${hours}:${String(minutes).padStart(2, '0')}:${String(seconds).padStart(2, '0')}${fraction}`;
}
