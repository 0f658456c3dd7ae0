import type { InsightsSnapshot } from '../../domain/coaching/insightsSnapshot';
import { describeBudget, describeBudgetHistory, describeReserve } from '../coachingDescriptions';
import { type Html, html } from '../html';
import type { TextContext } from '../reportContext';
import { buildHeadline } from './headlineMarkup';
import { buildIcon } from './iconMarkup';

function buildResultCell({ t }: TextContext, isMet: boolean): Html {
  const result = isMet ? 'met' : 'missed';
  const tone = isMet ? 'positive' : 'negative';
  return html`<div class="badge ${tone}" role="img" aria-label="${t(`budgets.${result}`)}">
    ${buildIcon(result)}
  </div>`;
}

export function buildBudgetCards(
  context: TextContext,
  { budgets, playerKey }: InsightsSnapshot,
): Html[] {
  return budgets.histories.map((history) => {
    const title = describeBudget(context, history.budget);
    const detail = describeReserve(context.t, history.budget, budgets.exampleControl);
    const cells = history.games.map(({ isMet }) => buildResultCell(context, isMet));
    return html`<div class="card">
      ${buildHeadline({ title, detail })}
      <div class="history">${cells}</div>
      <b>${describeBudgetHistory(context, history, playerKey)}</b>
    </div>`;
  });
}
