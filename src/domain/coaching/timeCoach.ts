import { SECOND_MS } from '../clock/duration';
import type { Category } from '../time-control/category';
import { type Average, getTrend, type Trend } from './comparison';
import type { DateRange, TrendInterval } from './dateRanges';
import type { SegmentAverage } from './moveSegments';
import type { Verdict } from './verdict';

/** The clock figures of a set of games. An average is null when no game has its value. */
export interface TimeSummary {
  /** The number of games that have a verdict. */
  gameCount: number;
  /** Ratios of all verdicts. For Everyone, a game has one verdict per side. */
  verdictShares: Record<Verdict, number>;
  timeTroubleShare: Average | null;
  move40RemainingMs: Average | null;
  timeTroubleScore: Average | null;
  cleanScore: Average | null;
}

export interface CategoryCount {
  category: Category;
  gameCount: number;
}

export interface TimeCoach {
  playerKey: string | null;
  category: Category;
  interval: TrendInterval;
  /** The start of the latest game, when the trend ends before the current week or month. */
  pastEndMs: number | null;
  /** All games of the category, those with an unknown date included. */
  overall: TimeSummary;
  segments: SegmentAverage[];
  buckets: (DateRange & { summary: TimeSummary })[];
  /** The earlier and the later half of `buckets`. */
  previous: TimeSummary;
  recent: TimeSummary;
}

/** Converts `share` to games in ten. Only a share of exactly 0 or 1 becomes 0 or 10. */
function convertToTenths(share: number): number {
  return Number.isInteger(share) ? share * 10 : Math.min(9, Math.max(1, Math.round(share * 10)));
}

/** Returns the trend of scrambled and flagged games, in games out of ten. */
export function getTimeTroubleTrend({ previous, recent }: TimeCoach): Trend | null {
  return getTrend(previous.timeTroubleShare, recent.timeTroubleShare, convertToTenths);
}

/** Returns the trend of the time left at move 40, in milliseconds. */
export function getMove40Trend({ previous, recent }: TimeCoach): Trend | null {
  return getTrend(
    previous.move40RemainingMs,
    recent.move40RemainingMs,
    (remainingMs) => Math.round(remainingMs / SECOND_MS) * SECOND_MS,
  );
}
