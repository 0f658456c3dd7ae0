import { formatDuration, MINUTE_MS, SECOND_MS } from '../clock/duration';
import type { BySide } from '../game/side';
import type { SideControl, TimingMode } from './timeControl';

const BONUS_PREFIXES = { fischer: '+', bronstein: ' b', usdelay: ' d' };

function formatMinutes(durationMs: number): string {
  return durationMs % MINUTE_MS === 0 ? String(durationMs / MINUTE_MS) : formatDuration(durationMs);
}

function formatBonus(mode: TimingMode, incMs: number): string {
  return mode === 'none' || incMs === 0 ? '' : `${BONUS_PREFIXES[mode]}${incMs / SECOND_MS}`;
}

/** Formats one side as players write it: `3+2`, `G/30 d5` or `40/90+30, 30+30`. */
export function formatSideNotation({
  baseMs,
  mode,
  incMs,
  additionalPeriods,
}: SideControl): string {
  if (additionalPeriods.length === 0) {
    const bonus = formatBonus(mode, incMs);
    const prefix = mode === 'usdelay' && bonus !== '' ? 'G/' : '';
    return `${prefix}${formatMinutes(baseMs)}${bonus || '+0'}`;
  }
  const periods = [{ afterMoveNumber: 0, addedMs: baseMs, incMs }, ...additionalPeriods];
  return periods
    .map((period, index) => {
      const nextPeriod = periods[index + 1];
      const prefix = nextPeriod ? `${nextPeriod.afterMoveNumber - period.afterMoveNumber}/` : '';
      return `${prefix}${formatMinutes(period.addedMs)}${formatBonus(mode, period.incMs)}`;
    })
    .join(', ');
}

export function hasTimeOdds(control: BySide<SideControl>): boolean {
  return formatSideNotation(control.white) !== formatSideNotation(control.black);
}

/** Formats a control in language-neutral notation. Time odds list White first: `5+0 | 2+0`. */
export function formatControlNotation(control: BySide<SideControl>): string {
  const whiteNotation = formatSideNotation(control.white);
  return hasTimeOdds(control)
    ? `${whiteNotation} | ${formatSideNotation(control.black)}`
    : whiteNotation;
}
