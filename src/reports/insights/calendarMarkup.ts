import { getDate } from 'date-fns/getDate';

import { type CalendarDay, getHeatLevel, listCalendarWeeks } from '../../domain/coaching/calendar';
import type { InsightsSnapshot } from '../../domain/coaching/insightsSnapshot';
import { type Html, html } from '../html';
import type { TextContext } from '../reportContext';
import { describeMonth, describeWeekdays } from './calendarDescriptions';
import { buildHeadline } from './headlineMarkup';

function buildDayCell({ t, formatters }: TextContext, day: CalendarDay | null): Html {
  if (day === null) {
    return html`<td></td>`;
  }
  const { gameCount, startMs } = day;
  const title = t('chess.gameCount', { count: gameCount });
  const dayNumber = formatters.formatNumber(getDate(startMs));
  const countLabel = gameCount > 0 && html`<small>×${formatters.formatNumber(gameCount)}</small>`;
  return html`<td class="heat-${getHeatLevel(gameCount)}" title="${title}">
    ${dayNumber}${countLabel}
  </td>`;
}

export function buildMonthCards(
  context: TextContext,
  { months, firstWeekday }: InsightsSnapshot,
): Html[] {
  return months.map((month) => {
    const headings = describeWeekdays(context, month, firstWeekday).map(
      (weekday) => html`<th class="muted">${weekday}</th>`,
    );
    const weeks = listCalendarWeeks(month, firstWeekday).map((week) =>
      week.map((day) => buildDayCell(context, day)),
    );
    const rows = [headings, ...weeks].map(
      (cells) =>
        html`<tr>
          ${cells}
        </tr>`,
    );
    return html`<div class="card">
      ${buildHeadline(describeMonth(context, month))}
      <table class="month">
        ${rows}
      </table>
    </div>`;
  });
}
