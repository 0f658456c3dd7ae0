import { expect, type Page, test } from '@playwright/test';

import { buildGame } from '../../test/builders/buildGame';
import { buildTimeControl } from '../../test/builders/buildTimeControl';
import { removeReadings } from '../../test/builders/removeReadings';
import { generateThinkTimesMs } from '../../test/generators/generateGame';
import { createRandom } from '../../test/generators/random';
import { callDevControl, DEVICES, emulateDevice, openApp, tapButton } from '../support/app';
import { captureScreen, captureState } from '../support/capture';
import { BLITZ_GAME, openGame } from '../support/reviewGames';

const BUDGET = { id: 'budget-1', byMove: 20, maxPctOfBase: 45 };

/** Captures the screen in a viewport of `height`, which shows more of it than a phone does. */
async function captureTallState(page: Page, name: string, height: number) {
  await page.setViewportSize({ width: DEVICES.phone.width, height });
  await captureState(page, name);
  await emulateDevice(page, 'phone');
}

test('kinds of game', async ({ page }) => {
  await openApp(page);
  await openGame(page, BLITZ_GAME);
  await captureState(page, 'game-detail-free');

  await callDevControl(page, 'setPro', true);
  await callDevControl(page, 'seedData', {
    budgets: [BUDGET],
    games: [
      { ...BLITZ_GAME, note: 'Too long on move 14. Trust the first idea in quiet positions.' },
    ],
  });
  await captureScreen(page, 'game-detail-with-moves');
  await captureTallState(page, 'game-detail-whole', 2050);

  await openGame(page, { ...BLITZ_GAME, id: 'clock-only', sanMoves: [] });
  await captureState(page, 'game-detail-without-moves');
  await callDevControl(page, 'updateSettings', { colorBlind: true });
  await captureTallState(page, 'game-detail-color-blind', 2050);
  await callDevControl(page, 'updateSettings', { colorBlind: false });

  await openGame(page, {
    ...BLITZ_GAME,
    id: 'partial',
    sanMoves: BLITZ_GAME.sanMoves.slice(0, 23),
  });
  await captureState(page, 'game-detail-partly-recorded');

  const importedGame = {
    ...BLITZ_GAME,
    whiteName: 'Lindqvist-Abernathy, Maximilian',
    blackName: 'Venkataraghavan, Priyadarshini',
    startedAt: '2023-04-09',
    controlSnapshot: null,
  };
  await openGame(page, { ...removeReadings(importedGame), id: 'no-clocks' });
  await captureState(page, 'game-detail-imported-without-clocks');
  await openGame(page, { ...removeReadings(importedGame, () => false), id: 'no-control' });
  await captureScreen(page, 'game-detail-unknown-control');

  await callDevControl(page, 'openRoute', '/games/unknown');
  await captureState(page, 'game-detail-not-found');
});

test('sheets', async ({ page }) => {
  await page.route('https://lichess.org/**', (route) => route.fulfill({ status: 429 }));
  await openApp(page);
  await openGame(page, BLITZ_GAME);
  await tapButton(page, 'More options');
  await captureState(page, 'game-detail-menu');
  await tapButton(page, 'Edit names and result');
  await captureScreen(page, 'game-detail-edit');
  await tapButton(page, 'Cancel');

  await tapButton(page, 'More options');
  await tapButton(page, 'Add a note');
  await captureState(page, 'game-detail-note');
  await tapButton(page, 'Cancel');

  await tapButton(page, 'Open for analysis');
  await captureScreen(page, 'game-detail-analysis-confirmation');
  await tapButton(page, 'Open Lichess');
  await expect(page.getByText('Analysis site unavailable, try later')).toBeVisible();
  await captureState(page, 'game-detail-analysis-error');
  await tapButton(page, 'Cancel');

  await callDevControl(page, 'setOnline', false);
  await tapButton(page, 'Open for analysis');
  await captureState(page, 'game-detail-offline');
});

test('chart extremes', async ({ page }) => {
  const classicalControl = buildTimeControl({
    baseMs: 5_400_000,
    mode: 'fischer',
    incMs: 30_000,
    additionalPeriods: [{ afterMoveNumber: 40, addedMs: 1_800_000, incMs: 30_000 }],
  });
  const games = {
    '1-ply': buildGame({ thinkTimesMs: [0] }),
    '2-plies': buildGame({ thinkTimesMs: [0, 4_200] }),
    '80-plies': buildGame({ thinkTimesMs: generateThinkTimesMs(createRandom(1), 80, 500, 11_000) }),
    '300-plies': buildGame({
      whiteName: 'Maximilian',
      controlSnapshot: classicalControl,
      thinkTimesMs: generateThinkTimesMs(createRandom(1), 300, 2_000, 140_000),
    }),
    outlier: buildGame({
      thinkTimesMs: generateThinkTimesMs(createRandom(1), 60, 500, 2_500).with(28, 150_000),
    }),
    flag: buildGame({
      termination: 'flag',
      thinkTimesMs: [...generateThinkTimesMs(createRandom(1), 41, 500, 15_000), 180_000],
    }),
    'missing-readings': removeReadings(BLITZ_GAME, (ply) => (ply > 30 && ply < 49) || ply === 9),
  };
  await openApp(page);
  for (const [id, game] of Object.entries(games)) {
    await openGame(page, { ...game, id });
    await captureTallState(page, `game-detail-charts-${id}`, 1100);
  }
});
