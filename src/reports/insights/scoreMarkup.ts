import type { InsightsSnapshot } from '../../domain/coaching/insightsSnapshot';
import type { OpeningFamilyRecord } from '../../domain/coaching/scoreRecord';
import { SIDES } from '../../domain/game/side';
import { type Html, html } from '../html';
import type { TextContext } from '../reportContext';
import { buildHeadline } from './headlineMarkup';
import type { ScoreLine } from './insightContent';
import {
  describeOpening,
  describeOpenings,
  describeOpponent,
  describeOpponents,
  describeScore,
} from './scoreDescriptions';

/** An imported archive can have thousands of opponents, which nobody reads in a report. */
const MAX_LINE_COUNT = 50;
const MAX_VARIATION_COUNT = 5;

function buildScoreLine({ title, score, detail, parts }: ScoreLine, variations?: Html): Html {
  const blocks = parts.map(
    ({ outcome, share, label }) =>
      html`<bdi class="${outcome}" style="flex-grow: ${share}">${label}</bdi>`,
  );
  return html`<div class="score">
    <div class="line">
      <b><bdi>${title}</bdi></b>
      <span class="numeral" dir="ltr">${score}</span>
    </div>
    <p class="muted">${detail}</p>
    <div class="results">${blocks}</div>
    ${variations}
  </div>`;
}

/** Builds the first `maxCount` of `items`, and says so when there are more. */
function buildLimitedList<Item>(
  { t }: TextContext,
  items: readonly Item[],
  maxCount: number,
  buildItem: (item: Item) => Html,
): Html {
  const note = t('insights.mostPlayed', { shownCount: maxCount, totalCount: items.length });
  return html`${items.slice(0, maxCount).map(buildItem)}
  ${items.length > maxCount && html`<p class="muted">${note}</p>`}`;
}

export function buildOpponentCards(
  context: TextContext,
  { opponents, playerKey }: InsightsSnapshot,
): Html[] {
  if (opponents.length === 0) {
    return [];
  }
  const lines = buildLimitedList(context, opponents, MAX_LINE_COUNT, (record) =>
    buildScoreLine(describeOpponent(context, record, playerKey)),
  );
  return [
    html`<div class="card scores">
      ${buildHeadline(describeOpponents(context, opponents))}
      <div class="columns">${lines}</div>
    </div>`,
  ];
}

function buildOpeningLine(context: TextContext, record: OpeningFamilyRecord): Html {
  const namedVariations = record.variations.filter(({ variation }) => variation !== '');
  const variations = buildLimitedList(
    context,
    namedVariations,
    MAX_VARIATION_COUNT,
    (item) =>
      html`<p class="line variation muted">
        <bdi>${item.variation}</bdi>
        <span>${describeScore(context, item)}</span>
      </p>`,
  );
  return buildScoreLine(describeOpening(context, record, {}), variations);
}

export function buildOpeningCards(context: TextContext, { openings }: InsightsSnapshot): Html[] {
  return SIDES.filter((side) => openings[side].length > 0).map((side) => {
    const lines = buildLimitedList(context, openings[side], MAX_LINE_COUNT, (record) =>
      buildOpeningLine(context, record),
    );
    return html`<div class="card scores">
      <b class="muted">${context.t(`insights.asSide.${side}`)}</b>
      ${buildHeadline(describeOpenings(context, openings[side]))} ${lines}
    </div>`;
  });
}
