import { test } from '@playwright/test';

import { openApp, tapButton } from '../support/app';
import { captureScreen, captureState } from '../support/capture';

test('Time Control Editor', async ({ page }) => {
  const fillField = (label, text) => page.getByLabel(label, { exact: true }).fill(text);
  const toggleOdds = () => page.getByRole('switch', { name: 'Same for both players' }).tap();
  await openApp(page);
  await tapButton(page, 'New time control');
  await fillField('Name', 'Club rapid');
  await captureScreen(page, 'editor-same-for-both');

  await toggleOdds();
  await fillField('Black: Starting time, minutes', '10');
  await captureState(page, 'editor-odds');

  await toggleOdds();
  await tapButton(page, 'Add a period');
  await tapButton(page, 'Add a period');
  await page.getByLabel('Period 3: Seconds per move', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-three-periods');

  await fillField('Period 3: Starts after move', '30');
  await fillField('Period 3: Time added, hours', '12');
  await tapButton(page, 'Save');
  await captureState(page, 'editor-period-errors');

  await fillField('Seconds per move', '400');
  await fillField('Starting time, minutes', '0');
  await fillField('Name', '');
  await captureState(page, 'editor-name-time-bonus-errors');
});
