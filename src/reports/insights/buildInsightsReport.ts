import type { InsightsSnapshot } from '../../domain/coaching/insightsSnapshot';
import { type Html, html } from '../html';
import type { ReportContext } from '../reportContext';
import { buildReportDocument } from '../reportDocument';
import { buildBudgetCards } from './budgetMarkup';
import { buildMonthCards } from './calendarMarkup';
import { INSIGHTS_STYLES } from './insightsStyles';
import { buildOpeningCards, buildOpponentCards } from './scoreMarkup';
import { buildTimeCoachCards } from './timeCoachMarkup';

/** Builds the four tabs and the budgets as one document. It has no script. */
export function buildInsightsReport(
  context: ReportContext,
  playerName: string,
  snapshot: InsightsSnapshot,
): string {
  const { t, formatters } = context;
  const title = t('insights.reportTitle', { player: playerName });
  const subtitle = formatters.joinDetails([
    t('chess.gameCount', { count: snapshot.gameCount }),
    formatters.formatDate(snapshot.nowMs, 'fullDate'),
  ]);

  function buildSection(heading: string, cards: readonly Html[]): Html {
    const emptyCard = html`<p class="card muted">${t('insights.emptySection')}</p>`;
    return html`<section>
      <h2 class="serif">${heading}</h2>
      <div class="columns">${cards.length > 0 ? cards : emptyCard}</div>
    </section>`;
  }

  const budgets = snapshot.budgets.histories.map(({ budget }) => budget);
  const timeCoachSections = snapshot.coaches.map((coach) =>
    buildSection(
      formatters.joinDetails([t('insights.tabs.timeCoach'), t(`chess.category.${coach.category}`)]),
      buildTimeCoachCards(context, coach, budgets),
    ),
  );
  const sections = [
    timeCoachSections.length > 0
      ? timeCoachSections
      : buildSection(t('insights.tabs.timeCoach'), []),
    buildSection(t('budgets.title'), buildBudgetCards(context, snapshot)),
    // Scores belong to one player, so a report about Everyone has none.
    snapshot.playerKey !== null && [
      buildSection(t('insights.tabs.headToHead'), buildOpponentCards(context, snapshot)),
      buildSection(t('insights.tabs.openings'), buildOpeningCards(context, snapshot)),
    ],
    buildSection(t('insights.tabs.calendar'), buildMonthCards(context, snapshot)),
  ];
  const body = html`<header>
      <h1>${title}</h1>
      <p class="muted">${subtitle}</p>
      <p class="muted">${t('insights.verdictHelp')}</p>
    </header>
    ${sections}`;
  return buildReportDocument(context, { title, body, styles: INSIGHTS_STYLES });
}
