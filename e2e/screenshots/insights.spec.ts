import { expect, test } from '@playwright/test';

import { buildGame, OPERA_GAME_SAN_MOVES } from '../../test/builders/buildGame';
import { buildPacedGames, repeatValue } from '../../test/builders/buildPacedGame';
import { callDevControl, openApp, tapButton } from '../support/app';
import { captureScreen, captureState } from '../support/capture';
import { downloadReport, openReport } from '../support/report';

const TAB_NAMES = {
  'time-coach': 'Time Coach',
  'head-to-head': 'Head-to-head',
  openings: 'Openings',
  calendar: 'Calendar',
};

async function selectTab(page, name) {
  await page.getByRole('tab', { name }).tap();
  await expect(page.getByLabel('Loading')).toHaveCount(0);
}

async function captureTabs(page, state, capture = captureState) {
  for (const [fileName, name] of Object.entries(TAB_NAMES)) {
    await selectTab(page, name);
    await capture(page, `insights-${fileName}-${state}`);
  }
}

async function openSampleInsights(page) {
  await openApp(page, '/insights');
  await callDevControl(page, 'loadSampleData');
  await callDevControl(page, 'setPro', true);
  await expect(page.getByText('Score in time trouble')).toBeVisible();
}

test('free user, empty and one game', async ({ page }) => {
  await openApp(page, '/insights');
  await expect(page.getByText('Your own time coach')).toBeVisible();
  await captureScreen(page, 'insights-free');

  await callDevControl(page, 'setPro', true);
  await captureTabs(page, 'empty');

  const game = buildGame({
    startedAt: new Date().toISOString(),
    sanMoves: OPERA_GAME_SAN_MOVES,
    thinkTimesMs: OPERA_GAME_SAN_MOVES.map((_, plyIndex) => plyIndex * 400),
  });
  await callDevControl(page, 'seedData', { games: [game] });
  await captureTabs(page, 'one-game');

  await callDevControl(page, 'seedData', {
    games: buildPacedGames(5, { startedAt: game.startedAt, whiteTimesMs: repeatValue(40, 7_400) }),
  });
  await selectTab(page, 'Time Coach');
  await captureScreen(page, 'insights-time-coach-first-week');
});

test('a year of games', async ({ page }) => {
  await openSampleInsights(page);
  await captureTabs(page, 'year', captureScreen);

  await tapButton(page, 'Previous month');
  await captureState(page, 'insights-calendar-full-month');
});

test('pickers, details and color-blind mode', async ({ page }) => {
  await openSampleInsights(page);
  await tapButton(page, 'Trend: Weekly');
  await page.getByRole('radio', { name: 'Monthly' }).tap();
  await tapButton(page, 'Player: Ana');
  await captureState(page, 'insights-player-picker');
  await page.getByRole('radio', { name: 'Everyone' }).tap();
  await expect(page.getByText(/Both players counted/)).toBeVisible();
  await captureState(page, 'insights-time-coach-everyone-monthly');
  await page.getByText('Time per ten moves').evaluate((heading) => heading.scrollIntoView());
  await captureState(page, 'insights-time-coach-bar-charts');

  await selectTab(page, 'Openings');
  await page
    .getByRole('button', { name: /variations? ·/ })
    .first()
    .tap();
  await captureState(page, 'insights-openings-variations');

  await callDevControl(page, 'updateSettings', { colorBlind: true, insightsPlayerKey: null });
  await captureTabs(page, 'color-blind');
  await callDevControl(page, 'updateSettings', { colorBlind: false });

  await selectTab(page, 'Head-to-head');
  await tapButton(page, /^Ben ·/);
  await expect(page.getByTestId('game-list')).toBeVisible();
  await captureScreen(page, 'insight-games-opponent');
});

test('report', async ({ page, browser }) => {
  await openSampleInsights(page);
  const reportUrl = await downloadReport(page, 'Export insights');
  const variants = {
    'phone-light': { colorScheme: 'light' },
    'phone-dark': { colorScheme: 'dark' },
    desktop: { viewport: { width: 1024, height: 768 }, isMobile: false },
  };
  for (const [name, options] of Object.entries(variants)) {
    const report = await openReport(browser, reportUrl, options);
    await report.page.screenshot({
      path: `screenshots/insights-report-${name}.png`,
      fullPage: true,
    });
    await report.page.close();
  }
});
