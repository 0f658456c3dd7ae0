import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import type { TFunction } from 'i18next';

import { formatDuration, MINUTE_MS, SECOND_MS, splitDuration } from '../domain/clock/duration';
import { getStartEpochMs, hasTimeOfDay } from '../domain/game/game';
import { isolateText } from './bidi';
import type { TextDirection } from './languages';

const DATE_STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  shortDay: { day: 'numeric', month: 'short' },
  weekdayAndDay: { weekday: 'long', day: 'numeric', month: 'long' },
  fullDate: { day: 'numeric', month: 'long', year: 'numeric' },
  shortMonth: { month: 'short' },
  monthAndYear: { month: 'long', year: 'numeric' },
  narrowWeekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

export interface Formatters {
  /** At most one fraction digit. */
  formatNumber: (value: number) => string;
  /** `0.31` becomes `31%`. */
  formatPercent: (ratio: number) => string;
  formatDate: (epochMs: number, style: DateStyle) => string;
  /** `Today`, `Yesterday`, `Thursday, January 7`, or a date with its year. */
  formatDay: (epochMs: number) => string;
  /** `Today, 20:41` for `Game.startedAt`, which may lack a time or be null. */
  formatGameStart: (startedAt: string | null) => string;
  /** `6.2 s`, `38 s` or `4:19`. */
  formatThinkTime: (durationMs: number) => string;
  /** The two largest units: `18 s`, `2 min 30 s` or `1 h 3 min`. */
  formatTimeSpan: (durationMs: number) => string;
  /** Joins independent phrases with a middle dot, leaving out empty ones. */
  joinDetails: (details: readonly (string | null | undefined)[]) => string;
}

interface FormatterOptions {
  t: TFunction;
  locale: string;
  direction: TextDirection;
  uses24HourClock: boolean | null;
  getEpochMs: () => number;
}

export function createFormatters({
  t,
  locale,
  direction,
  uses24HourClock,
  getEpochMs,
}: FormatterOptions): Formatters {
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });
  const hourCycle = uses24HourClock ? 'h23' : 'h12';
  // Constructing a date format is slow on Hermes, so each is created on first use.
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  function formatNumber(value: number): string {
    return numberFormat.format(value);
  }

  function formatDate(epochMs: number, style: DateStyle): string {
    dateFormats[style] ??= new Intl.DateTimeFormat(locale, {
      ...DATE_STYLES[style],
      // Games are grouped by Gregorian months in every language.
      calendar: 'gregory',
      hourCycle: uses24HourClock === null ? undefined : hourCycle,
    });
    return dateFormats[style].format(epochMs);
  }

  function formatDay(epochMs: number): string {
    const ageInDays = differenceInCalendarDays(getEpochMs(), epochMs);
    if (ageInDays === 0) return t('format.today');
    if (ageInDays === 1) return t('format.yesterday');
    return formatDate(epochMs, isSameYear(getEpochMs(), epochMs) ? 'weekdayAndDay' : 'fullDate');
  }

  function formatGameStart(startedAt: string | null): string {
    if (startedAt === null) return t('format.unknownDate');
    const epochMs = getStartEpochMs(startedAt);
    const day = formatDay(epochMs);
    return hasTimeOfDay(startedAt)
      ? t('format.dayAndTime', { day, time: formatDate(epochMs, 'time') })
      : day;
  }

  function formatThinkTime(durationMs: number): string {
    if (durationMs >= MINUTE_MS) return formatDuration(durationMs);
    const seconds = durationMs / SECOND_MS;
    return t('format.seconds', {
      seconds: formatNumber(seconds < 10 ? seconds : Math.round(seconds)),
    });
  }

  function formatTimeSpan(durationMs: number): string {
    if (durationMs < MINUTE_MS) {
      return t('format.seconds', { seconds: formatNumber(durationMs / SECOND_MS) });
    }
    const parts = splitDuration(durationMs);
    const hours = formatNumber(parts.hours);
    const minutes = formatNumber(parts.minutes);
    if (parts.hours > 0) {
      return parts.minutes > 0
        ? t('format.hoursMinutes', { hours, minutes })
        : t('format.hours', { hours });
    }
    return parts.seconds > 0
      ? t('format.minutesSeconds', { minutes, seconds: formatNumber(parts.seconds) })
      : t('format.minutes', { minutes });
  }

  return {
    formatNumber,
    formatPercent: (ratio) => percentFormat.format(ratio),
    formatDate,
    formatDay,
    formatGameStart,
    formatThinkTime,
    formatTimeSpan,
    joinDetails: (details) =>
      details.flatMap((detail) => (detail ? [isolateText(detail, direction)] : [])).join(' · '),
  };
}
