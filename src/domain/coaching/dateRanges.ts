import type { Day } from 'date-fns';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

export const TREND_INTERVALS = ['week', 'month'] as const;
export type TrendInterval = (typeof TREND_INTERVALS)[number];

/** A trend compares this many weeks or months with as many before them. */
const COMPARED_BUCKET_COUNT = 4;

/** Epoch milliseconds from the start of a local day, inclusive, to the start of one, exclusive. */
export interface DateRange {
  startMs: number;
  endMs: number;
}

interface TrendRanges {
  /** Oldest first. */
  buckets: DateRange[];
  previous: DateRange;
  recent: DateRange;
}

/** Returns the eight weeks or months that end with the one containing `anchorMs`. */
export function getTrendRanges(
  anchorMs: number,
  interval: TrendInterval,
  firstWeekday: Day,
): TrendRanges {
  const bucketCount = 2 * COMPARED_BUCKET_COUNT;

  function getBucketStartMs(bucketIndex: number): number {
    const offset = bucketIndex - (bucketCount - 1);
    return interval === 'week'
      ? startOfWeek(addWeeks(anchorMs, offset), { weekStartsOn: firstWeekday }).getTime()
      : startOfMonth(addMonths(anchorMs, offset)).getTime();
  }

  function getRange(startIndex: number, endIndex: number): DateRange {
    return { startMs: getBucketStartMs(startIndex), endMs: getBucketStartMs(endIndex) };
  }

  return {
    buckets: Array.from({ length: bucketCount }, (_, index) => getRange(index, index + 1)),
    previous: getRange(0, COMPARED_BUCKET_COUNT),
    recent: getRange(COMPARED_BUCKET_COUNT, bucketCount),
  };
}

export function getDayRange(epochMs: number): DateRange {
  return {
    startMs: startOfDay(epochMs).getTime(),
    endMs: startOfDay(addDays(epochMs, 1)).getTime(),
  };
}

export function getMonthRange(epochMs: number): DateRange {
  return {
    startMs: startOfMonth(epochMs).getTime(),
    endMs: startOfMonth(addMonths(epochMs, 1)).getTime(),
  };
}

export function listDayRanges(month: DateRange): DateRange[] {
  return Array.from({ length: getDaysInMonth(month.startMs) }, (_, dayIndex) =>
    getDayRange(addDays(month.startMs, dayIndex).getTime()),
  );
}
