import type { Budget } from '../../domain/coaching/budget';
import { suggestBudget } from '../../domain/coaching/suggestBudget';
import type { TimeCoach } from '../../domain/coaching/timeCoach';
import { VERDICTS } from '../../domain/coaching/verdict';
import { VERDICT_COLORS } from '../../graphics/coachingColors';
import { type Html, html } from '../html';
import type { TextContext } from '../reportContext';
import { describeBarCharts } from './barChartDescriptions';
import { describeFigures, describeSuggestion } from './figureDescriptions';
import { buildHeadline } from './headlineMarkup';
import { buildIcon } from './iconMarkup';
import type { BarChart, Figure, VerdictColumn } from './insightContent';
import { describeTimeTrouble, describeVerdictColumns } from './trendDescriptions';

function buildVerdictColumn({ formatters }: TextContext, column: VerdictColumn): Html {
  const blocks = column.parts.map(
    ({ verdict, share }) =>
      html`<div class="${verdict}" style="flex-grow: ${share}">${buildIcon(verdict)}</div>`,
  );
  return html`<div role="img" aria-label="${column.summary}">
    <span>${column.gameCount > 0 && formatters.formatNumber(column.gameCount)}</span>
    <div class="stack">${blocks}</div>
    <bdi>${column.axisLabel}</bdi>
  </div>`;
}

function buildTrendCard(context: TextContext, coach: TimeCoach): Html {
  const columns = describeVerdictColumns(context, coach);
  const badges = VERDICTS.map(
    (verdict) =>
      html`<p class="badge ${VERDICT_COLORS[verdict].tone}">
        ${buildIcon(verdict)} ${context.t(`verdict.name.${verdict}`)}
      </p>`,
  );
  return html`<div class="card">
    ${buildHeadline(describeTimeTrouble(context, coach))}
    <div class="trend">${columns.map((column) => buildVerdictColumn(context, column))}</div>
    <div class="legend">${badges}</div>
  </div>`;
}

function buildFigure({ label, value, notes }: Figure): Html {
  return html`<div class="card figure">
    <p class="muted">${label}</p>
    <p class="numeral">${value}</p>
    ${notes.map((note) => html`<p class="muted">${note}</p>`)}
  </div>`;
}

function buildBarChart({ headline, bars }: BarChart): Html {
  const rows = bars.map(
    ({ label, gameCountLabel, value, ratio, isEmphasized }) =>
      html`<div class="${isEmphasized && 'emphasized'}">
        <div class="line">
          <p>${label} <bdi class="muted">${gameCountLabel}</bdi></p>
          <p class="numeral">${value}</p>
        </div>
        <div class="track"><div style="width: ${ratio * 100}%"></div></div>
      </div>`,
  );
  return html`<div class="card">${buildHeadline(headline)}${rows}</div>`;
}

export function buildTimeCoachCards(
  context: TextContext,
  coach: TimeCoach,
  budgets: readonly Budget[],
): Html[] {
  const suggestion = suggestBudget(coach, budgets);
  const advice = suggestion && buildHeadline(describeSuggestion(context, suggestion));
  const figures = html`<div class="figures">
    ${describeFigures(context, coach).map(buildFigure)}
    ${advice && html`<div class="card suggestion">${advice}</div>`}
  </div>`;
  return [
    buildTrendCard(context, coach),
    figures,
    ...describeBarCharts(context, coach).map(buildBarChart),
  ];
}
