import type { TFunction } from 'i18next';

import { formatDuration, SECOND_MS } from '../../domain/clock/duration';
import type { BudgetLimit } from '../../domain/coaching/budget';
import type { PaceTarget } from '../../domain/coaching/paceTarget';
import type { Localization } from './localization';

/** Rounds up, so that keeping the displayed time always meets the budget. */
function formatReserve(reserveMs: number): string {
  return formatDuration(Math.ceil(reserveMs / SECOND_MS) * SECOND_MS);
}

/** Returns a label such as `At most 45% by move 20`. */
export function getBudgetLabel({ t, formatPercent }: Localization, limit: BudgetLimit): string {
  return t('budgets.limit', {
    percent: formatPercent(limit.maxPctOfBase / 100),
    moveNumber: limit.byMove,
  });
}

/** Returns a label such as `5:30 by move 20`. */
export function getPaceLabel(t: TFunction, { byMove, remainingMs }: PaceTarget): string {
  return t('budgets.paceTarget', { time: formatReserve(remainingMs), moveNumber: byMove });
}
