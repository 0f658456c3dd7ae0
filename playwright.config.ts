import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const port = Number(process.env.PREVIEW_PORT ?? 8090);

/** Returns `CHROMIUM_PATH`, else `chromium` on `PATH`, else undefined for Playwright's own build. */
function findChromium() {
  const candidatePaths = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory) => path.join(directory, 'chromium'));
  return (
    process.env.CHROMIUM_PATH ?? candidatePaths.find((candidatePath) => existsSync(candidatePath))
  );
}

export default defineConfig({
  timeout: 300_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromium(),
      // Phones position glyphs without hinting, which changes where lines wrap.
      args: ['--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: {
        deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
        contextOptions: { reducedMotion: 'reduce' },
      },
    },
  ],
  webServer: {
    command: `npm run dev -- --port ${port} --no-dev`,
    url: `http://localhost:${port}`,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' },
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
  },
});
