import { pathToFileURL } from 'node:url';

import { type Browser, type BrowserContextOptions, type Page, test } from '@playwright/test';

import { tapButton } from './app';

/** Taps the button that shares a report, saves the file and returns its `file:` URL. */
export async function downloadReport(page: Page, buttonName: string) {
  const downloadPromise = page.waitForEvent('download');
  await tapButton(page, buttonName);
  const download = await downloadPromise;
  const filePath = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(filePath);
  return pathToFileURL(filePath).href;
}

/** Opens a report in a new context, and records its other requests and its errors. */
export async function openReport(
  browser: Browser,
  url: string,
  options: BrowserContextOptions = {},
) {
  const page = await browser.newPage(options);
  const requestedUrls: string[] = [];
  const errors: string[] = [];
  page.on('request', (request) => request.url() !== url && requestedUrls.push(request.url()));
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  await page.goto(url);
  return { page, requestedUrls, errors };
}
