import type { Page } from '@playwright/test';

import { callDevControl, emulateDevice } from './app';
import { emulateFontScale } from './largeText';

const OUTPUT_DIRECTORY = 'screenshots';
const LAYOUT_DELAY_MS = 300;
const LANGUAGE_TAGS = ['de', 'ru', 'ja', 'ar'];

async function writeScreenshot(page: Page, fileName: string) {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({
    path: `${OUTPUT_DIRECTORY}/${fileName}.png`,
    style: '[data-testid="dev-menu-button"] { display: none }',
  });
}

/** Writes `<name>-light.png` and `<name>-dark.png`, where `name` is `<screen>-<state>`. */
export async function captureState(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await writeScreenshot(page, `${name}-${colorScheme}`);
  }
}

/** Like `captureState`, and also with 200% text, on a tablet and at 320 pt in each of `LANGUAGE_TAGS`. */
export async function captureScreen(page: Page, name: string) {
  await captureState(page, name);
  const restoreFontScale = await emulateFontScale(page, 2);
  await writeScreenshot(page, `${name}-large-text`);
  await restoreFontScale();
  for (const deviceName of ['tablet', 'small'] as const) {
    await emulateDevice(page, deviceName);
    await writeScreenshot(page, `${name}-${deviceName}`);
  }
  for (const language of LANGUAGE_TAGS) {
    await callDevControl(page, 'updateSettings', { language });
    await writeScreenshot(page, `${name}-${language}`);
  }
  await callDevControl(page, 'updateSettings', { language: null });
  await emulateDevice(page, 'phone');
}
