import { MINUTE_MS } from '../clock/duration';
import type { BySide } from '../game/side';
import type { SideControl } from './timeControl';

export const CATEGORIES = ['bullet', 'blitz', 'rapid', 'classical'] as const;
export type Category = (typeof CATEGORIES)[number];

const REFERENCE_MOVE_COUNT = 60;

function getReferenceDurationMs({ baseMs, mode, incMs }: SideControl): number {
  return mode === 'none' ? baseMs : baseMs + REFERENCE_MOVE_COUNT * incMs;
}

/** Classifies by base time plus 60 increments. With time odds, the longer side decides. */
export function getCategory(control: BySide<SideControl>): Category {
  const durationMs = Math.max(
    getReferenceDurationMs(control.white),
    getReferenceDurationMs(control.black),
  );
  if (durationMs < 3 * MINUTE_MS) return 'bullet';
  if (durationMs <= 10 * MINUTE_MS) return 'blitz';
  if (durationMs < 60 * MINUTE_MS) return 'rapid';
  return 'classical';
}
