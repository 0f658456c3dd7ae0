import { formatDuration } from '../../domain/clock/duration';
import { getSegmentMoves } from '../../domain/coaching/moveSegments';
import type { BudgetSuggestion } from '../../domain/coaching/suggestBudget';
import type { TimeCoach } from '../../domain/coaching/timeCoach';
import { MISSING_VALUE_TEXT } from '../gameDescriptions';
import type { TextContext } from '../reportContext';
import type { Figure, Headline } from './insightContent';

function describeMove40({ t }: TextContext, { playerKey, category, overall }: TimeCoach): Figure {
  const label = t('insights.move40');
  const average = overall.move40RemainingMs;
  if (average === null) {
    const notes = [t('budgets.notReached', { moveNumber: 40 })];
    return { label, value: MISSING_VALUE_TEXT, notes, selection: null };
  }
  return {
    label,
    value: formatDuration(average.value),
    notes: [t('insights.average', { count: average.gameCount })],
    selection: { title: label, filter: { playerKey, category, requirement: 'move40' } },
  };
}

function describeTimeTroubleScore(
  { t, formatters }: TextContext,
  { playerKey, category, overall }: TimeCoach,
): Figure {
  const label = t('insights.timeTroubleScore');
  const { timeTroubleScore, cleanScore } = overall;
  const notes: string[] = [t('chess.gameCount', { count: timeTroubleScore?.gameCount ?? 0 })];
  if (cleanScore !== null) {
    const percent = formatters.formatPercent(cleanScore.value);
    notes.push(t('insights.cleanScore', { percent, count: cleanScore.gameCount }));
  }
  if (timeTroubleScore === null) {
    return { label, value: MISSING_VALUE_TEXT, notes, selection: null };
  }
  return {
    label,
    value: formatters.formatPercent(timeTroubleScore.value),
    notes,
    selection: { title: label, filter: { playerKey, category, requirement: 'timeTroubleScore' } },
  };
}

export function describeFigures(context: TextContext, coach: TimeCoach): Figure[] {
  return [describeMove40(context, coach), describeTimeTroubleScore(context, coach)];
}

export function describeSuggestion(
  { t, formatters }: TextContext,
  { segmentIndex, limit, isSaved }: BudgetSuggestion,
): Headline {
  return {
    title: t('insights.costliestSegment', getSegmentMoves(segmentIndex)),
    detail: t(isSaved ? 'insights.savedSuggestion' : 'insights.suggestion', {
      percent: formatters.formatPercent(limit.maxPctOfBase / 100),
      moveNumber: limit.byMove,
    }),
  };
}
