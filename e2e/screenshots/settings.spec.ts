import { test } from '@playwright/test';

import { callDevControl, openApp, tapButton } from '../support/app';
import { captureScreen, captureState } from '../support/capture';

test('Settings', async ({ page }) => {
  await openApp(page, '/settings');
  await captureScreen(page, 'settings-free');

  await callDevControl(page, 'setPro', true);
  await page.getByRole('button', { name: 'About' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-pro');

  for (const [rowName, stateName] of [
    ['Low-time alert', 'low-time'],
    ['Clock layout', 'layout'],
    ['Language', 'language-list'],
  ]) {
    await tapButton(page, rowName);
    await captureScreen(page, `settings-${stateName}`);
    await page.keyboard.press('Escape');
  }

  await tapButton(page, 'About');
  await captureScreen(page, 'settings-about');
  await tapButton(page, 'Literata');
  await captureState(page, 'settings-license');
});
