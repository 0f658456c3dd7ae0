import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import appConfig from '../../app.json';
import { callDevControl, emulateDevice, openApp } from '../support/app';
import { captureScreen, captureState } from '../support/capture';

// The operating system draws the splash screen, so this composes it from the same settings.
test('splash', async ({ page }) => {
  const [, { image, imageWidth, backgroundColor }] = appConfig.expo.plugins.find(
    ([name]) => name === 'expo-splash-screen',
  );
  await page.setContent(`
    <meta name="viewport" content="width=device-width">
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${backgroundColor}">
      <img width="${imageWidth}" src="data:image/png;base64,${readFileSync(image, 'base64')}">
    </body>
  `);
  await captureState(page, 'app-splash');
});

test('database failed to open', async ({ page }) => {
  // In a browser, SQLite runs in a worker.
  await page.addInitScript(() => {
    globalThis.Worker = undefined;
  });
  await emulateDevice(page, 'phone');
  await page.goto('/');
  await expect(page.getByText("Your diary couldn't be opened")).toBeVisible();
  await captureState(page, 'app-database-failed');
});

test('unexpected error', async ({ page }) => {
  await openApp(page);
  // Home throws on this value, which `parseSettings` never returns.
  await callDevControl(page, 'updateSettings', { playerNames: null });
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'app-unexpected-error');
});
