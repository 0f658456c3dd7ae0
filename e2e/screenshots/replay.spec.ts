import { test } from '@playwright/test';

import { buildGame } from '../../test/builders/buildGame';
import { callDevControl, emulateDevice, openApp, tapButton } from '../support/app';
import { captureScreen, captureState } from '../support/capture';
import { enterMoves } from '../support/play';
import { BLITZ_GAME, openGame } from '../support/reviewGames';

test('Replay', async ({ page }) => {
  await openApp(page);
  await openGame(page, BLITZ_GAME, '/replay?ply=27');
  await captureScreen(page, 'replay-paused');
  await emulateDevice(page, 'phoneLandscape');
  await captureState(page, 'replay-landscape');
  await emulateDevice(page, 'phone');
  await tapButton(page, 'Flip board');
  await captureState(page, 'replay-flipped');
  await tapButton(page, 'Flip board');
  await tapButton(page, 'Play');
  await captureState(page, 'replay-playing');
  await tapButton(page, 'Go to the end');
  await captureState(page, 'replay-end');
});

test('Add moves', async ({ page }) => {
  await openApp(page);
  await openGame(page, { ...BLITZ_GAME, sanMoves: [] }, '/add-moves');
  await captureState(page, 'add-moves-start');
  await callDevControl(page, 'setDatabaseReadOnly', true);
  await enterMoves(page, ['e4']);
  await captureState(page, 'add-moves-save-failed');
  await callDevControl(page, 'setDatabaseReadOnly', false);
  await tapButton(page, 'Retry');

  const sanMoves = BLITZ_GAME.sanMoves.slice(0, 26);
  await openGame(page, { ...BLITZ_GAME, id: 'partial', sanMoves }, '/add-moves');
  await captureScreen(page, 'add-moves-entering');

  await openGame(page, buildGame({ thinkTimesMs: [0, 2_000, 3_000] }), '/add-moves');
  await page.getByText('Move 1 of 2').waitFor();
  await enterMoves(page, ['f3', 'e5', 'g4']);
  await captureState(page, 'add-moves-complete');
  await enterMoves(page, ['Qh4#'], ['f3', 'e5', 'g4']);
  await captureState(page, 'add-moves-result-differs');
});
