import { expect, test } from '@playwright/test';

import { buildPacedGames, repeatValue } from '../../test/builders/buildPacedGame';
import { callDevControl, openApp } from '../support/app';
import { downloadReport, openReport } from '../support/report';

const PLAYER_NAME = '</script><b>"x';
const OPPONENT_NAME = '"><img src=x>';

test.describe.configure({ mode: 'default' });

let reportUrl;

test.beforeAll(async ({ browser }) => {
  const page = await browser.newPage();
  await openApp(page, '/insights');
  await callDevControl(page, 'setPro', true);
  await callDevControl(page, 'updateSettings', { insightsPlayerKey: PLAYER_NAME });
  await callDevControl(page, 'seedData', {
    games: buildPacedGames(5, {
      whiteName: PLAYER_NAME,
      blackName: OPPONENT_NAME,
      sanMoves: ['e4', 'e6'],
      whiteTimesMs: repeatValue(40, 5_000),
    }),
    budgets: [{ id: 'budget-1', byMove: 20, maxPctOfBase: 45 }],
  });
  await expect(page.getByText('Score in time trouble')).toBeVisible();
  reportUrl = await downloadReport(page, 'Export insights');
  await page.close();
});

for (const javaScriptEnabled of [true, false]) {
  test.describe(javaScriptEnabled ? 'with JavaScript' : 'without JavaScript', () => {
    let report;

    test.beforeAll(async ({ browser }) => {
      report = await openReport(browser, reportUrl, { javaScriptEnabled });
    });

    test.afterAll(() => report.page.close());

    test('shows the four tabs and the budgets', async () => {
      await expect(report.page.locator('section')).toContainText([
        /Time Coach.*Left at move 40\s+1:40/s,
        /Time budgets.*Met in 5 of the last 5 games/s,
        /Head-to-head.*5 – 0/s,
        /Openings.*French Defense/s,
        /Calendar.*January 2027/s,
      ]);
    });

    test('makes no request', () => {
      expect(report.requestedUrls).toEqual([]);
    });

    test('logs no error', () => {
      expect(report.errors).toEqual([]);
    });

    test("shows the player's name as text", async () => {
      await expect(report.page.locator('h1')).toHaveText(`Insights: ${PLAYER_NAME}`);
    });

    test("shows the opponent's name as text", async () => {
      await expect(report.page.getByText(OPPONENT_NAME, { exact: true })).toBeVisible();
    });
  });
}
