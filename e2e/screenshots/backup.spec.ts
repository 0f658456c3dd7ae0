import { readFileSync, truncateSync, writeFileSync } from 'node:fs';

import { type Page, test } from '@playwright/test';

import { MAX_BACKUP_SIZE_BYTES } from '../../src/domain/backup/backup';
import { callDevControl, openApp, tapButton } from '../support/app';
import { captureScreen, captureState } from '../support/capture';

const FIXTURE_PATH = 'test/fixtures/backup-version-1.json';
const FIXTURE_TEXT = readFileSync(FIXTURE_PATH, 'utf8');
const REJECTED_TEXTS = {
  newer: FIXTURE_TEXT.replace('"schemaVersion": 1', '"schemaVersion": 2'),
  truncated: FIXTURE_TEXT.slice(0, 2_000),
  empty: '',
  foreign: '[Event "Club night"]',
  malformed: FIXTURE_TEXT.replace(',', ';'),
  invalid: FIXTURE_TEXT.replace('Qh4#', 'Qh5#'),
  oversized: FIXTURE_TEXT,
};

async function pickFile(page: Page, filePath: string) {
  const chooserPromise = page.waitForEvent('filechooser');
  await tapButton(page, 'Import a backup');
  await (await chooserPromise).setFiles(filePath);
}

test('export, import and rejected files', async ({ page }, testInfo) => {
  await openApp(page, '/backup');
  await page.getByText(/^0 games/).waitFor();
  await captureState(page, 'backup-new-phone');
  await callDevControl(page, 'loadSampleData');
  await captureScreen(page, 'backup-idle');
  await tapButton(page, 'Export archive');
  await page.getByText(/Last export/).waitFor();
  await captureState(page, 'backup-exported');

  for (const [code, text] of Object.entries(REJECTED_TEXTS)) {
    const filePath = testInfo.outputPath(`${code}.json`);
    writeFileSync(filePath, text);
    if (code === 'oversized') {
      truncateSync(filePath, MAX_BACKUP_SIZE_BYTES + 1);
    }
    await pickFile(page, filePath);
    await page.getByRole('alert').waitFor();
    await captureState(page, `backup-error-${code}`);
  }

  await pickFile(page, FIXTURE_PATH);
  await page.getByText('This backup has 4 games').waitFor();
  await captureScreen(page, 'backup-preview');
  await tapButton(page, 'Replace everything');
  await captureScreen(page, 'backup-replace-confirmation');
  await callDevControl(page, 'setDatabaseReadOnly', true);
  await tapButton(page, 'Replace');
  await page.getByRole('alert').waitFor();
  await captureState(page, 'backup-error-write');
  await callDevControl(page, 'setDatabaseReadOnly', false);
  await tapButton(page, 'Merge: add 4 games');
  await page.getByText(/Backup merged/).waitFor();
  await captureState(page, 'backup-done');

  await callDevControl(page, 'blockDatabase');
  await pickFile(page, FIXTURE_PATH);
  await page.getByRole('progressbar').waitFor();
  await captureState(page, 'backup-progress');
});

test('file system failures', async ({ page }) => {
  await openApp(page, '/backup');
  await page.evaluate(() => {
    URL.createObjectURL = Blob.prototype.arrayBuffer = () => {
      throw new Error('Injected file system failure');
    };
  });

  await pickFile(page, FIXTURE_PATH);
  await page.getByText("This file couldn't be opened").waitFor();
  await captureState(page, 'backup-error-unreadable');
  await tapButton(page, 'Export archive');
  await page.getByText(/couldn't be written/).waitFor();
  await captureState(page, 'backup-error-export');
});
