import { existsSync, readdirSync } from 'node:fs';

import { expect, type Page, test } from '@playwright/test';

import { MAX_CLOCK_MS } from '../../src/domain/time-control/timeControl';
import { buildTimeControl } from '../../test/builders/buildTimeControl';
import { buildMoveActions, PLAYER_NAMES } from '../../test/clock/gameActions';
import { callDevControl, emulateDevice, openApp } from '../support/app';
import { captureScreen, captureState } from '../support/capture';

// The registry imports React Native, which does not load in Node.
const FACE_IDS = readdirSync('src/faces').filter((name) =>
  existsSync(`src/faces/${name}/${name}Face.ts`),
);
const OPENING_MOVES = buildMoveActions(
  'e4 e5 Nf3 Nc6 Bc4 Bc5 c3 Nf6 d3 d6 O-O O-O a4 a6'.split(' '),
);
const BLITZ_CONTROL = buildTimeControl({ baseMs: 300_000, mode: 'fischer', incMs: 3_000 });

/** Plays the opening until White is to move with 3:42 against 2:58. */
async function playOpening(page: Page) {
  await callDevControl(page, 'freezeTime');
  await callDevControl(page, 'startGame', { control: BLITZ_CONTROL, names: PLAYER_NAMES });
  await callDevControl(page, 'openRoute', '/play');
  await page.evaluate((commands) => {
    commands.forEach((command, plyIndex) => {
      globalThis.devControls.advanceTime(plyIndex % 2 === 0 ? 16_050 : 20_500);
      globalThis.devControls.dispatchCommand(command);
    });
  }, OPENING_MOVES);
  await expect(page.getByTestId('clock-digits-3:42')).toBeVisible();
}

async function setBothClocks(page: Page, remainingMs: number) {
  await callDevControl(page, 'dispatchCommand', { type: 'pause' });
  await callDevControl(page, 'dispatchCommand', { type: 'adjust', side: 'white', remainingMs });
  await callDevControl(page, 'dispatchCommand', { type: 'adjust', side: 'black', remainingMs });
  await callDevControl(page, 'dispatchCommand', { type: 'resume' });
}

for (const faceId of FACE_IDS) {
  test(`${faceId} face`, async ({ page }) => {
    await openApp(page);
    await callDevControl(page, 'setPro', true);
    await callDevControl(page, 'updateSettings', { faceId, sound: false, vibration: false });
    await playOpening(page);
    await captureState(page, `faces-${faceId}-portrait`);

    await emulateDevice(page, 'phoneLandscape');
    await captureState(page, `faces-${faceId}-landscape`);
    await emulateDevice(page, 'phone');

    await callDevControl(page, 'updateSettings', { isBoardOpen: true });
    await captureState(page, `faces-${faceId}-board`);
    await callDevControl(page, 'updateSettings', { isBoardOpen: false });

    await callDevControl(page, 'advanceTime', 213_350);
    await expect(page.getByTestId('clock-digits-0:08.4')).toBeVisible();
    await captureState(page, `faces-${faceId}-low-time`);

    await setBothClocks(page, MAX_CLOCK_MS);
    await expect(page.getByTestId('clock-digits-9:59:59')).toHaveCount(2);
    await captureScreen(page, `faces-${faceId}-longest-time`);
  });
}

test('face picker', async ({ page }) => {
  await openApp(page, '/faces');
  await expect(page.getByRole('radio', { name: 'Walnut, Pro' })).toBeVisible();
  await captureScreen(page, 'settings-face-picker');

  await callDevControl(page, 'setPro', true);
  await page.getByRole('radio', { name: 'Hero', exact: true }).tap();
  await captureState(page, 'settings-face-picker-pro');
});
