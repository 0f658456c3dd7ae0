import { expect, test } from '@playwright/test';

import { callDevControl, openApp, tapButton } from '../support/app';
import { captureScreen, captureState } from '../support/capture';

test('empty, list and editor', async ({ page }) => {
  await openApp(page, '/budgets');
  await callDevControl(page, 'setPro', true);
  await expect(page.getByText('Give your clock a plan')).toBeVisible();
  await captureState(page, 'budgets-empty');

  await callDevControl(page, 'loadSampleData');
  await expect(page.getByText('Pace hint on the clock')).toBeVisible();
  await captureScreen(page, 'budgets-list');
  await callDevControl(page, 'updateSettings', { colorBlind: true });
  await captureState(page, 'budgets-color-blind');
  await callDevControl(page, 'updateSettings', { colorBlind: false });

  await tapButton(page, 'Add a budget');
  await captureScreen(page, 'budgets-editor');
  await page.getByLabel('% of starting time').fill('120');
  await page.getByLabel('By move', { exact: true }).fill('');
  await tapButton(page, 'Save');
  await captureState(page, 'budgets-editor-errors');
});
