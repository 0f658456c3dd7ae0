import type { Page } from '@playwright/test';

import type { DevControls } from '../../dev/devControls';

export const DEVICES = {
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34, left: 0, right: 0 } },
  phoneLandscape: { width: 844, height: 390, insets: { top: 0, bottom: 21, left: 47, right: 47 } },
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0, left: 0, right: 0 } },
  smallLandscape: { width: 568, height: 320, insets: { top: 0, bottom: 0, left: 0, right: 0 } },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20, left: 0, right: 0 } },
};

/** Sets the viewport and the safe-area insets. */
export async function emulateDevice(page: Page, deviceName: keyof typeof DEVICES) {
  const { width, height, insets } = DEVICES[deviceName];
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
}

export async function waitForStartup(page: Page) {
  await page.waitForFunction(() => globalThis.devControls !== undefined, undefined, {
    timeout: 120_000,
  });
}

/** Opens a fresh install of the dev entry on a phone. Requests to other hosts are blocked. */
export async function openApp(page: Page, path = '/') {
  page.on('pageerror', (error) => console.error(error));
  await page.context().route(
    (url) => url.hostname !== 'localhost',
    (route) => route.abort(),
  );
  await page.goto(path);
  await waitForStartup(page);
  await emulateDevice(page, 'phone');
}

/** Reloads once the app is back on Home. A reload during that navigation would be aborted. */
export async function reloadHome(page: Page) {
  await page.waitForURL('/');
  await page.reload();
  await waitForStartup(page);
}

/** Calls an operation of `dev/devControls.ts` in the page. */
export function callDevControl<Name extends keyof DevControls>(
  page: Page,
  name: Name,
  ...parameters: Parameters<DevControls[Name]>
) {
  return page.evaluate(
    ([controlName, values]) => globalThis.devControls[controlName](...values),
    [name, parameters],
  );
}

export function tapButton(page: Page, name: string | RegExp) {
  // The last match is in the topmost sheet or screen.
  return page.getByRole('button', { name, exact: true }).last().tap();
}
