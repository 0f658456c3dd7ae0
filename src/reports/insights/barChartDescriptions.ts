import { formatDuration } from '../../domain/clock/duration';
import type { Average } from '../../domain/coaching/comparison';
import { getSegmentMoves } from '../../domain/coaching/moveSegments';
import { countGamesUntilSuggestion, suggestBudget } from '../../domain/coaching/suggestBudget';
import { getMove40Trend, type TimeCoach } from '../../domain/coaching/timeCoach';
import type { TextContext } from '../reportContext';
import type { BarChart, Headline } from './insightContent';
import { describeBucket, selectBucketGames } from './trendDescriptions';

function describeDuration({ t }: TextContext, durationMs: Average, longestMs: number) {
  return {
    value: formatDuration(durationMs.value),
    gameCountLabel: t('chess.gameCount', { count: durationMs.gameCount }),
    ratio: longestMs === 0 ? 0 : durationMs.value / longestMs,
  };
}

/** Returns the think time per ten moves. It emphasizes the suggestion's bar, or else the longest. */
function describeSegmentChart(context: TextContext, coach: TimeCoach): BarChart {
  const { t } = context;
  const { playerKey, category, segments } = coach;
  const longestMs = Math.max(...segments.map(({ thinkMs }) => thinkMs));
  const count = countGamesUntilSuggestion(segments);
  const suggestion = suggestBudget(coach, []);
  return {
    headline: {
      title: t('insights.segments'),
      detail: count > 0 ? t('insights.suggestionNeedsGames', { count }) : '',
    },
    bars: segments.map(({ segmentIndex, thinkMs, gameCount }) => {
      const label = t('insights.segment', getSegmentMoves(segmentIndex));
      return {
        ...describeDuration(context, { value: thinkMs, gameCount }, longestMs),
        label,
        isEmphasized: suggestion ? segmentIndex === suggestion.segmentIndex : thinkMs === longestMs,
        selection: { title: label, filter: { playerKey, category, segmentIndex } },
      };
    }),
  };
}

function describeMove40Trend({ t, formatters }: TextContext, coach: TimeCoach): Headline {
  const previousCount = coach.previous.move40RemainingMs?.gameCount ?? 0;
  const recentCount = coach.recent.move40RemainingMs?.gameCount ?? 0;
  const trend = getMove40Trend(coach);
  if (trend === null) {
    const detail = t('insights.trendProgress', { previousCount, recentCount });
    return { title: t('insights.move40'), detail };
  }
  return {
    title: t(`insights.move40Trend.${trend.direction}`, {
      time: formatDuration(trend.recentValue),
      previousTime: formatDuration(trend.previousValue),
    }),
    detail: formatters.joinDetails([
      t(`insights.comparison.${coach.interval}`),
      t('chess.gameCount', { count: previousCount + recentCount }),
    ]),
  };
}

/** Returns the average time left at move 40 per week or month, with the later half emphasized. */
function describeMove40Chart(context: TextContext, coach: TimeCoach): BarChart {
  const { buckets } = coach;
  const longestMs = Math.max(
    ...buckets.map(({ summary }) => summary.move40RemainingMs?.value ?? 0),
  );
  return {
    headline: describeMove40Trend(context, coach),
    bars: buckets.flatMap((bucket, bucketIndex) => {
      const average = bucket.summary.move40RemainingMs;
      if (average === null) return [];
      return {
        ...describeDuration(context, average, longestMs),
        label: describeBucket(context, coach, bucket),
        isEmphasized: bucketIndex >= buckets.length / 2,
        selection: selectBucketGames(context, coach, bucket, 'move40'),
      };
    }),
  };
}

/** Returns the bar charts of Time Coach that have at least one bar. */
export function describeBarCharts(context: TextContext, coach: TimeCoach): BarChart[] {
  return [describeSegmentChart(context, coach), describeMove40Chart(context, coach)].filter(
    ({ bars }) => bars.length > 0,
  );
}
