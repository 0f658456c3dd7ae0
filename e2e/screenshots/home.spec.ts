import { test } from '@playwright/test';

import { openApp } from '../support/app';
import { captureScreen } from '../support/capture';

test('first launch', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'home-first-launch');
});
