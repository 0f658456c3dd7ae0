import { formatDuration } from '../../domain/clock/duration';
import {
  countGamesUntilComparison,
  countRecordGames,
  findWeakestRecord,
  getPoints,
  getScoreRatio,
  type OpeningRecord,
  type OpponentRecord,
  type ScoreRecord,
  sumRecords,
} from '../../domain/coaching/scoreRecord';
import type { SideFilter } from '../../domain/coaching/sideFilter';
import { formatPoints } from '../../domain/game/scoreNotation';
import type { TextContext } from '../reportContext';
import type { Headline, ScoreLine } from './insightContent';

/** A smaller part of a result bar has room only for its number. */
const MIN_WORDED_SHARE = 0.22;

function getScoreValues({ formatters }: TextContext, record: ScoreRecord) {
  return {
    percent: formatters.formatPercent(getScoreRatio(record)),
    count: countRecordGames(record),
  };
}

/** Returns `65% in 24 games`. */
export function describeScore(context: TextContext, record: ScoreRecord): string {
  return context.t('insights.score', getScoreValues(context, record));
}

function describeRecord(
  { t, formatters }: TextContext,
  record: ScoreRecord,
  line: Omit<ScoreLine, 'parts' | 'summary'>,
): ScoreLine {
  const outcomes = [
    { outcome: 'won', count: record.winCount },
    { outcome: 'drawn', count: record.drawCount },
    { outcome: 'lost', count: record.lossCount },
  ] as const;
  const parts = outcomes.map(({ outcome, count }) => {
    const share = count / countRecordGames(record);
    const wordedLabel = t(`insights.${outcome}`, { count });
    const label = share >= MIN_WORDED_SHARE ? wordedLabel : formatters.formatNumber(count);
    return { outcome, share, label, wordedLabel };
  });
  const wordedLabels = parts.map(({ wordedLabel }) => wordedLabel);
  return {
    ...line,
    parts: parts.filter(({ share }) => share > 0),
    summary: formatters.joinDetails([line.title, line.score, ...wordedLabels, line.detail]),
  };
}

export function describeOpponent(
  context: TextContext,
  record: OpponentRecord,
  playerKey: string | null,
): ScoreLine {
  const points = getPoints(record);
  return describeRecord(context, record, {
    title: record.name,
    score: `${formatPoints(points)} – ${formatPoints(countRecordGames(record) - points)}`,
    detail: describeScore(context, record),
    selection: {
      title: record.name,
      filter: { playerKey, opponentKey: record.opponentKey, requirement: 'score' },
    },
  });
}

/** Returns `24 games · 0:48 spent by move 10`, and the time's own game count where it is lower. */
function describeOpeningGames({ t, formatters }: TextContext, record: OpeningRecord): string {
  const { openingThinkMs, timedGameCount } = record;
  const gameCount = countRecordGames(record);
  const gameCountLabel = t('chess.gameCount', { count: gameCount });
  if (openingThinkMs === null) {
    return gameCountLabel;
  }
  return formatters.joinDetails([
    gameCountLabel,
    t('insights.openingTime', { time: formatDuration(openingThinkMs) }),
    timedGameCount < gameCount ? t('insights.average', { count: timedGameCount }) : null,
  ]);
}

/** Describes a family or a variation among the games of `filter`. */
export function describeOpening(
  context: TextContext,
  record: OpeningRecord,
  filter: SideFilter,
): ScoreLine {
  const { family, variation } = record;
  return describeRecord(context, record, {
    title: variation === '' ? context.t('insights.unnamedVariation') : (variation ?? family),
    score: context.formatters.formatPercent(getScoreRatio(record)),
    detail: describeOpeningGames(context, record),
    selection: {
      title: context.formatters.joinDetails([family, variation]),
      filter: {
        ...filter,
        openingFamily: family,
        openingVariation: variation ?? undefined,
        requirement: 'score',
      },
    },
  });
}

/** Names the weakest of `records`, or else states the total score. `records` must not be empty. */
function describeWeakestRecord<Group extends ScoreRecord>(
  context: TextContext,
  records: readonly Group[],
  getTitle: (record: Group) => string,
): Headline {
  const { t, formatters } = context;
  const weakest = findWeakestRecord(records);
  if (weakest !== null) {
    return {
      title: getTitle(weakest.record),
      detail: formatters.joinDetails([
        describeScore(context, weakest.record),
        t('insights.otherScore', getScoreValues(context, weakest.rest)),
      ]),
    };
  }
  const { percent, count } = getScoreValues(context, sumRecords(records));
  const missingCount = countGamesUntilComparison(records);
  return {
    title: t('insights.overallScore', { percent }),
    detail: formatters.joinDetails([
      t('chess.gameCount', { count }),
      missingCount > 0 ? t('insights.comparisonNeedsGames', { count: missingCount }) : null,
    ]),
  };
}

export function describeOpponents(
  context: TextContext,
  records: readonly OpponentRecord[],
): Headline {
  return describeWeakestRecord(context, records, ({ name }) =>
    context.t('insights.toughestOpponent', { name }),
  );
}

export function describeOpenings(
  context: TextContext,
  records: readonly OpeningRecord[],
): Headline {
  return describeWeakestRecord(context, records, ({ family }) =>
    context.t('insights.weakestOpening', { name: family }),
  );
}
