import { expect, type Page, test } from '@playwright/test';

import { buildPgnText } from '../../test/builders/buildPgn';
import { openApp, reloadHome, tapButton } from '../support/app';
import { enterMoves } from '../support/play';

const IMPORT_URL = 'https://lichess.org/api/import';
const ANALYSIS_URL = 'https://lichess.org/abcd1234';

/** Records every request and socket, except downloads of the app itself from `baseURL`. */
function recordRequests(page: Page, baseURL: string) {
  const requests: string[] = [];
  page.context().on('request', (request) => {
    if (request.method() !== 'GET' || new URL(request.url()).origin !== baseURL) {
      requests.push(`${request.method()} ${request.url()}`);
    }
  });
  page.on('websocket', (socket) => {
    if (new URL(socket.url()).host !== new URL(baseURL).host) {
      requests.push(`WebSocket ${socket.url()}`);
    }
  });
  return requests;
}

function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).tap();
}

async function shareFile(page: Page, buttonName: string) {
  await Promise.all([page.waitForEvent('download'), tapButton(page, buttonName)]);
}

async function pickFile(page: Page, buttonName: string, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, buttonName),
  ]);
  await chooser.setFiles(file);
}

async function playGame(page: Page) {
  await tapButton(page, 'Blitz 3+2');
  await tapButton(page, 'Board');
  await enterMoves(page, ['f3', 'e5', 'g4', 'Qh4#']);
  await page.getByText('Saved to your diary').waitFor();
  await tapButton(page, 'Close');
}

async function createControl(page: Page) {
  await tapButton(page, 'Create your own');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Club rapid');
  await tapButton(page, 'Save');
  await page.getByRole('button', { name: 'Club rapid', exact: true }).waitFor();
}

async function buyPro(page: Page) {
  await page.getByLabel('Advertisement: upgrade to Pro').tap();
  for (const name of ['Terms', 'Privacy']) {
    await page.getByRole('link', { name }).tap();
    await tapButton(page, 'Close');
  }
  await tapButton(page, /^(Unlock Pro|Subscribe) for/);
  await tapButton(page, 'Done');
}

async function importPgn(page: Page) {
  await openTab(page, 'Diary');
  await tapButton(page, 'Import games');
  const buffer = Buffer.from(buildPgnText());
  await pickFile(page, 'Choose a PGN file', { name: 'club.pgn', mimeType: 'text/plain', buffer });
  await tapButton(page, 'Import 1 game');
  await tapButton(page, 'Open the diary');
}

async function readInsights(page: Page) {
  for (const name of ['Insights', 'Head-to-head', 'Openings', 'Calendar']) {
    await openTab(page, name);
  }
  await shareFile(page, 'Export insights');
}

async function browseSettings(page: Page) {
  await openTab(page, 'Settings');
  for (const name of ['Clock face', 'Time budgets', 'About']) {
    await tapButton(page, name);
    await tapButton(page, 'Back');
  }
  await tapButton(page, 'Backup');
  await shareFile(page, 'Export archive');
  await pickFile(page, 'Import a backup', 'test/fixtures/backup-version-1.json');
  await tapButton(page, /^Merge/);
  await page.getByText(/Backup merged/).waitFor();
  await tapButton(page, 'Back');
}

async function reviewGame(page: Page) {
  await openTab(page, 'Diary');
  await tapButton(page, /^White 0–1 Black.*Blitz 3\+2/);
  await shareFile(page, 'Share report');
  await tapButton(page, 'More options');
  await shareFile(page, 'Export PGN');
  await tapButton(page, 'Replay');
  await tapButton(page, 'Flip board');
  await tapButton(page, 'Back');
}

test('only the confirmed analysis reaches the network', async ({ page, context, baseURL }) => {
  const requests = recordRequests(page, baseURL);
  await openApp(page);
  await context.route(IMPORT_URL, (route) => route.fulfill({ json: { url: ANALYSIS_URL } }));
  await context.route(ANALYSIS_URL, (route) => route.fulfill({ contentType: 'text/html' }));

  await createControl(page);
  await playGame(page);
  await buyPro(page);
  await reloadHome(page);
  await importPgn(page);
  await readInsights(page);
  await browseSettings(page);
  await reviewGame(page);
  await tapButton(page, 'Open for analysis');
  await page.getByText(/sends the game to Lichess/).waitFor();
  expect(requests).toEqual([]);

  await tapButton(page, 'Open Lichess');

  await expect.poll(() => requests).toEqual([`POST ${IMPORT_URL}`, `GET ${ANALYSIS_URL}`]);
});
