import { expect, test } from '@playwright/test';

import { buildGame } from '../../test/builders/buildGame';
import { openApp, tapButton } from '../support/app';
import { downloadReport, openReport } from '../support/report';
import { openGame } from '../support/reviewGames';

const MARKUP_NAME = '</script><b>"x';
const WHITE_QUEEN_ON_F7 = '#replay use[href="#wq"][x="5"][y="1"]';
const WHITE_PAWN_ON_E4 = '#replay use[href="#wp"][x="4"][y="4"]';

// One worker exports the report once for all tests.
test.describe.configure({ mode: 'default' });

let reportUrl: string;

test.beforeAll(async ({ browser }) => {
  const page = await browser.newPage();
  await openApp(page);
  await openGame(
    page,
    buildGame({
      whiteName: MARKUP_NAME,
      termination: 'checkmate',
      sanMoves: ['e4', 'e5', 'Qh5', 'Nc6', 'Bc4', 'Nf6', 'Qxf7#'],
      thinkTimesMs: [0, 2_000, 3_000, 4_000, 5_000, 6_000, 1_000],
    }),
  );
  reportUrl = await downloadReport(page, 'Share report');
  await page.close();
});

for (const javaScriptEnabled of [true, false]) {
  test.describe(`with javaScriptEnabled ${javaScriptEnabled}`, () => {
    test('shows the final position, moves, charts and statistics', async ({ browser }) => {
      const { page } = await openReport(browser, reportUrl, { javaScriptEnabled });

      await expect(page.locator(WHITE_QUEEN_ON_F7)).toBeVisible();
      await expect(page.getByRole('listitem').nth(2)).toHaveText('3. Bc4 5 s Nf6 6 s');
      await expect(page.getByRole('img', { name: 'Ben: longest think 6 s' })).toBeVisible();
      await expect(page.getByRole('img', { name: 'Ben: 2:54 at the lowest' })).toBeVisible();
      await expect(page.getByRole('row', { name: '0:09 Time used 0:12' })).toBeVisible();
    });

    test('makes no request and logs no error', async ({ browser }) => {
      const report = await openReport(browser, reportUrl, { javaScriptEnabled });
      await report.page.waitForLoadState('networkidle');

      expect([...report.requestedUrls, ...report.errors]).toEqual([]);
    });

    test('shows markup in a name as text', async ({ browser }) => {
      const { page } = await openReport(browser, reportUrl, { javaScriptEnabled });

      await expect(page.getByRole('heading', { level: 1 })).toHaveText(`${MARKUP_NAME} 1–0 Ben`);
      await expect(page.locator('b')).toHaveCount(0);
    });

    test('shows the replay controls only where they work', async ({ browser }) => {
      const { page } = await openReport(browser, reportUrl, { javaScriptEnabled });

      await expect(page.getByLabel('Next move')).toBeVisible({ visible: javaScriptEnabled });
    });
  });
}

test('steps the board with the buttons', async ({ browser }) => {
  const { page } = await openReport(browser, reportUrl);

  await tapButton(page, 'Go to the start');
  await expect(page.locator(WHITE_PAWN_ON_E4)).toHaveCount(0);
  await tapButton(page, 'Next move');
  await expect(page.locator(WHITE_PAWN_ON_E4)).toBeVisible();
});

test('steps the move and the clocks with the arrow keys', async ({ browser }) => {
  const { page } = await openReport(browser, reportUrl);

  for (const key of ['ArrowLeft', 'ArrowLeft', 'ArrowLeft', 'ArrowRight']) {
    await page.keyboard.press(key);
  }

  await expect(page.getByRole('status')).toHaveText('3. Bc4 · 5 s');
  await expect(page.locator('.clock')).toHaveText(['2:58', '2:56']);
});

test('plays from the start', async ({ browser }) => {
  const { page } = await openReport(browser, reportUrl);

  await tapButton(page, 'Play');

  await expect(page.getByRole('status')).toHaveText('1… e5 · 2 s');
});

test('fits a screen that is 320 pt wide', async ({ browser }) => {
  const { page } = await openReport(browser, reportUrl, { viewport: { width: 320, height: 568 } });

  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
});
