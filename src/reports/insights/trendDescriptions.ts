import { countMissingGames, MIN_COMPARED_GAME_COUNT } from '../../domain/coaching/comparison';
import type { DateRange } from '../../domain/coaching/dateRanges';
import type { SideFilter } from '../../domain/coaching/sideFilter';
import { getTimeTroubleTrend, type TimeCoach } from '../../domain/coaching/timeCoach';
import { VERDICTS } from '../../domain/coaching/verdict';
import type { TextContext } from '../reportContext';
import { formatMonthTitle } from './calendarDescriptions';
import type { GameSelection, Headline, VerdictColumn } from './insightContent';

/** Returns `7 Dec` for a week and `Dec` for a month. */
export function describeBucket(
  { formatters }: TextContext,
  { interval }: TimeCoach,
  { startMs }: DateRange,
): string {
  return formatters.formatDate(startMs, interval === 'week' ? 'shortDay' : 'shortMonth');
}

export function selectBucketGames(
  context: TextContext,
  { playerKey, category, interval }: TimeCoach,
  { startMs, endMs }: DateRange,
  requirement: SideFilter['requirement'],
): GameSelection {
  const { t, formatters } = context;
  const title =
    interval === 'week'
      ? t('insights.weekOf', { date: formatters.formatDate(startMs, 'fullDate') })
      : formatMonthTitle(context, startMs);
  return { title, filter: { playerKey, category, startMs, endMs, requirement } };
}

function listScopeNotes({ t, formatters }: TextContext, { playerKey, pastEndMs }: TimeCoach) {
  return [
    pastEndMs === null
      ? null
      : t('insights.upTo', { date: formatters.formatDate(pastEndMs, 'fullDate') }),
    playerKey === null ? t('insights.bothPlayers') : null,
  ];
}

/**
 * New games cannot fill the earlier half of the chart. So the title asks for more games only until
 * there are enough to state the overall share.
 */
function describeMissingTrend(context: TextContext, coach: TimeCoach): Headline {
  const { t, formatters } = context;
  const { overall, previous, recent } = coach;
  const share = overall.timeTroubleShare;
  return {
    title:
      share !== null && share.gameCount >= MIN_COMPARED_GAME_COUNT
        ? t('insights.timeTrouble.overall', { percent: formatters.formatPercent(share.value) })
        : t('insights.trendNeedsGames', {
            count: countMissingGames(previous.gameCount, recent.gameCount),
          }),
    detail: formatters.joinDetails([
      t('chess.gameCount', { count: overall.gameCount }),
      ...listScopeNotes(context, coach),
      t('insights.trendProgress', {
        previousCount: previous.gameCount,
        recentCount: recent.gameCount,
      }),
    ]),
  };
}

/** States the time-trouble trend, or which games it lacks. */
export function describeTimeTrouble(context: TextContext, coach: TimeCoach): Headline {
  const { t, formatters } = context;
  const { previous, recent } = coach;
  const trend = getTimeTroubleTrend(coach);
  if (trend === null) {
    return describeMissingTrend(context, coach);
  }
  const detail = formatters.joinDetails([
    t(`insights.comparison.${coach.interval}`),
    t('chess.gameCount', { count: previous.gameCount + recent.gameCount }),
    ...listScopeNotes(context, coach),
  ]);
  if (trend.direction === 'steady' && trend.recentValue === 0) {
    return { title: t('insights.timeTrouble.none'), detail };
  }
  const counts = { count: trend.recentValue, previousCount: trend.previousValue };
  return { title: t(`insights.timeTrouble.${trend.direction}`, counts), detail };
}

export function describeVerdictColumns(context: TextContext, coach: TimeCoach): VerdictColumn[] {
  const { t, formatters } = context;
  return coach.buckets.map((bucket) => {
    const { gameCount, verdictShares } = bucket.summary;
    const selection = selectBucketGames(context, coach, bucket, 'verdict');
    const parts = VERDICTS.map((verdict) => ({ verdict, share: verdictShares[verdict] })).filter(
      ({ share }) => share > 0,
    );
    const shareLabels = parts.map(({ verdict, share }) =>
      t('insights.labeledValue', {
        field: t(`verdict.name.${verdict}`),
        value: formatters.formatPercent(share),
      }),
    );
    const gameCountLabel = t('chess.gameCount', { count: gameCount });
    return {
      axisLabel: describeBucket(context, coach, bucket),
      gameCount,
      parts: parts.reverse(),
      summary: formatters.joinDetails([selection.title, gameCountLabel, ...shareLabels]),
      selection,
    };
  });
}
