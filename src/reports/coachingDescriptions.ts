import type { TFunction } from 'i18next';

import { formatRemainingTime } from '../domain/clock/clockDisplay';
import { formatDuration, SECOND_MS } from '../domain/clock/duration';
import { type BudgetHistory, type BudgetLimit, getReserveMs } from '../domain/coaching/budget';
import type { PaceTarget } from '../domain/coaching/paceTarget';
import type { VerdictEvidence } from '../domain/coaching/verdict';
import { formatSideNotation } from '../domain/time-control/notation';
import type { SideControl } from '../domain/time-control/timeControl';
import type { TextContext } from './reportContext';

// The wording of verdicts and budgets, which the reports share with the app's screens.

/** Returns `13 moves with under 18 s left`. */
export function describeEvidence(
  { t, formatters }: TextContext,
  evidence: VerdictEvidence,
): string {
  switch (evidence.verdict) {
    case 'flagged':
      return t('verdict.flaggedEvidence', { moveNumber: evidence.moveNumber });
    case 'scrambled':
      return t('verdict.scrambledEvidence', {
        count: evidence.moveCount,
        time: formatters.formatTimeSpan(evidence.thresholdMs),
      });
    case 'clean': {
      // The sentence states a lower bound, so the time is rounded down.
      const lowerBoundMs = Math.floor(evidence.lowestRemainingMs / SECOND_MS) * SECOND_MS;
      return t('verdict.cleanEvidence', { time: formatDuration(lowerBoundMs) });
    }
  }
}

/** Returns `At most 45% by move 20`. */
export function describeBudget({ t, formatters }: TextContext, limit: BudgetLimit): string {
  return t('budgets.limit', {
    percent: formatters.formatPercent(limit.maxPctOfBase / 100),
    moveNumber: limit.byMove,
  });
}

/** Returns `In 10+5, keep 5:30 or more`. */
export function describeReserve(t: TFunction, limit: BudgetLimit, control: SideControl): string {
  return t('budgets.reserve', {
    control: formatSideNotation(control),
    time: formatRemainingTime(getReserveMs(limit, control)),
  });
}

/** Returns `5:30 by move 20`. */
export function describePaceTarget(t: TFunction, { byMove, remainingMs }: PaceTarget): string {
  return t('budgets.paceTarget', { time: formatRemainingTime(remainingMs), moveNumber: byMove });
}

/** Returns `Met in 8 of the last 10 games`. */
export function describeBudgetHistory(
  { t, formatters }: TextContext,
  { budget, games }: BudgetHistory,
  playerKey: string | null,
): string {
  if (games.length === 0) {
    return t('budgets.notReached', { moveNumber: budget.byMove });
  }
  const metCount = games.filter((game) => game.isMet).length;
  return formatters.joinDetails([
    t('budgets.history', { metCount, count: games.length }),
    playerKey === null ? t('insights.bothPlayers') : null,
  ]);
}
