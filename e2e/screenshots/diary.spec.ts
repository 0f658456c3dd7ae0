import { expect, type Page, test } from '@playwright/test';

import { buildGame, OPERA_GAME_SAN_MOVES } from '../../test/builders/buildGame';
import { callDevControl, openApp, tapButton } from '../support/app';
import { captureScreen, captureState } from '../support/capture';

function getGameRows(page: Page) {
  return page.getByRole('button', { name: /–.* · / });
}

async function captureFilter(page: Page, chipName: string, optionName: string, state: string) {
  await tapButton(page, chipName);
  const option = page.getByRole('radio', { name: optionName, exact: true });
  await option.waitFor();
  await captureState(page, `diary-${state}-options`);
  await option.tap();
  await captureState(page, `diary-${state}-filter`);
}

test('empty, list, filters, search and loading', async ({ page }) => {
  await openApp(page, '/diary');
  await page.getByText(/No games yet/).waitFor();
  await captureScreen(page, 'diary-empty');

  await callDevControl(page, 'loadSampleData');
  await getGameRows(page).first().waitFor();
  await captureState(page, 'diary-list-free');
  await callDevControl(page, 'setPro', true);
  await captureScreen(page, 'diary-list');

  await captureFilter(page, 'Player', 'Ana', 'player');
  await captureFilter(page, 'Result', 'Wins', 'result');
  await captureFilter(page, 'Time control', 'Blitz 3+2', 'control');

  await tapButton(page, 'Search');
  await page.getByRole('searchbox').fill('ben');
  await captureState(page, 'diary-search');
  await page.getByRole('searchbox').fill('Capablanca');
  await page.getByText('No games match').waitFor();
  await captureState(page, 'diary-no-match');

  await openApp(page);
  await callDevControl(page, 'blockDatabase');
  await page.getByRole('tab', { name: 'Diary' }).tap();
  await captureState(page, 'diary-loading');
});

test('deletion and players', async ({ page }) => {
  const importedGame = buildGame({
    startedAt: new Date().toISOString().slice(0, 10),
    whiteName: 'Paul Morphy',
    blackName: 'Duke Karl of Brunswick and Count Isouard de Vauvenargues',
    controlSnapshot: null,
    sanMoves: OPERA_GAME_SAN_MOVES,
  });
  const flaggedGame = buildGame({
    id: 'flagged',
    startedAt: new Date().toISOString(),
    termination: 'flag',
    thinkTimesMs: [0, 30_000, 90_000, 70_000, 88_000],
  });
  await openApp(page, '/diary');
  await callDevControl(page, 'setPro', true);
  await callDevControl(page, 'loadSampleData');
  await callDevControl(page, 'seedData', { games: [importedGame, flaggedGame] });

  const { y } = await getGameRows(page).nth(2).boundingBox();
  const session = await page.context().newCDPSession(page);
  for (const [index, x] of [340, 320, 290, 240, 180].entries()) {
    const type = index === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y: y + 20 }] });
  }
  await captureState(page, 'diary-swipe');
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(page.getByText('Game deleted')).toBeVisible();
  await captureState(page, 'diary-undo');

  await tapButton(page, 'More options');
  await captureState(page, 'diary-menu');
  await tapButton(page, 'Choose games to delete');
  await expect(page.getByText('Game deleted')).toBeHidden();
  await captureState(page, 'diary-editing');
  await tapButton(page, 'Done');

  await tapButton(page, 'More options');
  await tapButton(page, 'Players');
  await captureScreen(page, 'diary-players');
  await tapButton(page, 'Ben');
  await page.getByLabel('Name', { exact: true }).fill('Ana');
  await captureState(page, 'diary-players-rename');
  await tapButton(page, 'Save');
  await captureState(page, 'diary-players-merge');
});
