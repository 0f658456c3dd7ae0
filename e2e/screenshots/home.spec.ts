import { test } from '@playwright/test';

import { SAMPLE_CONTROLS } from '../../dev/sample-data/sampleControls';
import { buildGame } from '../../test/builders/buildGame';
import { callDevControl, openApp, tapButton, waitForStartup } from '../support/app';
import { captureScreen, captureState } from '../support/capture';
import { openFrozenClock, pressClock } from '../support/play';

test('Home', async ({ page }) => {
  await openApp(page);
  await captureState(page, 'home-first-launch');

  await callDevControl(page, 'seedData', {
    controls: SAMPLE_CONTROLS,
    games: [buildGame(), buildGame({ id: 'game-2', whiteName: 'Priya', blackName: 'Mateo' })],
  });
  await callDevControl(page, 'updateSettings', {
    lastControlId: 'blitz',
    playerNames: { white: 'Ana', black: 'Ben' },
  });
  await captureScreen(page, 'home-free-with-banner');

  await callDevControl(page, 'setPro', true);
  await captureState(page, 'home-returning');

  await tapButton(page, 'Name of the White player');
  await captureScreen(page, 'home-player-names');
  await tapButton(page, 'Cancel');

  await callDevControl(page, 'updateSettings', { lastControlId: 'tournament-three-periods' });
  await tapButton(page, 'Options for League night');
  await captureState(page, 'home-control-menu');
  await page.keyboard.press('Escape');

  await tapButton(page, 'Tournament presets');
  await captureScreen(page, 'home-tournament-presets');
});

test('Home with a draft', async ({ page }) => {
  await openApp(page);
  await openFrozenClock(page, 'Rapid 10+5');
  await pressClock(page, 'white');
  await pressClock(page, 'black', 42_000);
  await pressClock(page, 'white', 75_000);
  await page.waitForTimeout(1_000);
  await page.goto('/');
  await waitForStartup(page);
  await page.getByText('Unfinished game').waitFor();
  await captureScreen(page, 'home-draft-offer');

  await tapButton(page, 'Open clock');
  await captureState(page, 'home-draft-conflict');
});
