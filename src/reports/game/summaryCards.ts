import { hasClockReadings } from '../../domain/game/clockCurve';
import type { Side } from '../../domain/game/side';
import { buildTimeline, hasThinkTime } from '../../domain/game/timeline';
import { buildMoveTimeChart } from '../../graphics/charts/moveTimeChart';
import { buildTimeLeftChart } from '../../graphics/charts/timeLeftChart';
import { VERDICT_COLORS } from '../../graphics/coachingColors';
import { buildChartMarkup } from '../chartMarkup';
import {
  describeMissingReadings,
  describeMoveTimes,
  describeStats,
  describeTimeLeft,
} from '../gameDescriptions';
import { type Html, html, type HtmlValue } from '../html';
import type { ReportContext } from '../reportContext';
import type { GameReportData } from './gameReportData';

// Each card is null when the game has nothing to show in it.

/** Charts scale with their card. At this width their labels stay legible on a phone. */
const CHART_WIDTH = 360;

export function buildPlayerMarkup(side: Side, name: string): Html {
  return html`<span class="player ${side}"><bdi>${name}</bdi></span>`;
}

export function buildCard(title: string, content: HtmlValue): Html {
  return html`<section class="card">
    <h2>${title}</h2>
    ${content}
  </section>`;
}

export function buildStatsCard(context: ReportContext, { game, names }: GameReportData): Html {
  const footnote = describeMissingReadings(context, game);
  const rows = describeStats(context, game).map(
    ({ label, white, black }) =>
      html`<tr>
        <td class="numeral">${white}</td>
        <th scope="row" class="muted">${label}</th>
        <td class="numeral">${black}</td>
      </tr>`,
  );
  return html`<section class="card">
    <table class="stats">
      <tr>
        <th scope="col">${buildPlayerMarkup('white', names.white)}</th>
        <td></td>
        <th scope="col">${buildPlayerMarkup('black', names.black)}</th>
      </tr>
      ${rows}
    </table>
    ${footnote !== null && html`<p class="muted">${footnote}</p>`}
  </section>`;
}

export function buildMoveTimeCard(
  context: ReportContext,
  { game, names }: GameReportData,
): Html | null {
  const timeline = buildTimeline(game);
  if (!timeline.some(hasThinkTime)) {
    return null;
  }
  const { formatThinkTime } = context.formatters;
  const drawing = buildMoveTimeChart({ timeline, names, formatThinkTime, width: CHART_WIDTH });
  const summary = describeMoveTimes(context, timeline, names);
  return buildCard(context.t('charts.moveTime'), buildChartMarkup(context, drawing, summary));
}

export function buildTimeLeftCard(
  context: ReportContext,
  { game, names, markers }: GameReportData,
): Html | null {
  if (!hasClockReadings(game)) {
    return null;
  }
  const drawing = buildTimeLeftChart({ game, names, markers, width: CHART_WIDTH });
  const summary = describeTimeLeft(context, game, names);
  return buildCard(context.t('charts.timeLeft'), buildChartMarkup(context, drawing, summary));
}

export function buildVerdictCard(
  { t }: ReportContext,
  { verdicts, names }: GameReportData,
): Html | null {
  const rows = verdicts.map(
    ({ side, verdict, evidenceText }) =>
      html`<div>
        <div class="row">
          ${buildPlayerMarkup(side, names[side])}
          <span class="badge ${VERDICT_COLORS[verdict].tone}">${t(`verdict.name.${verdict}`)}</span>
        </div>
        <p class="muted">${evidenceText}</p>
      </div>`,
  );
  return rows.length === 0 ? null : buildCard(t('gameDetail.verdict'), rows);
}
