import { test } from '@playwright/test';

import { callDevControl, openApp } from '../support/app';
import { captureState } from '../support/capture';
import { downloadReport, openReport } from '../support/report';
import { BLITZ_GAME, openGame } from '../support/reviewGames';

const DESKTOP = { viewport: { width: 1000, height: 1650 }, isMobile: false, hasTouch: false };
const PHONE = { viewport: { width: 390, height: 2200 } };
/** The printable width of an A4 page, and the height of two. */
const PAPER_SIZE = { width: 688, height: 2032 };

test('game report', async ({ page, browser }) => {
  await openApp(page);
  await openGame(page, { ...BLITZ_GAME, id: 'clock-only', sanMoves: [] });
  const clockOnlyReport = await openReport(
    browser,
    await downloadReport(page, 'Share report'),
    PHONE,
  );
  await captureState(clockOnlyReport.page, 'game-report-without-moves');
  await clockOnlyReport.page.close();

  await callDevControl(page, 'setPro', true);
  await openGame(page, BLITZ_GAME);
  await page.getByRole('button', { name: 'Replay' }).waitFor();
  const { page: reportPage } = await openReport(
    browser,
    await downloadReport(page, 'Share report'),
    DESKTOP,
  );
  await reportPage.getByRole('slider').fill('27');
  await captureState(reportPage, 'game-report-desktop');
  await reportPage.setViewportSize(PHONE.viewport);
  await captureState(reportPage, 'game-report-phone');
  await reportPage.setViewportSize(PAPER_SIZE);
  await reportPage.emulateMedia({ media: 'print' });
  await captureState(reportPage, 'game-report-print');
  await reportPage.close();
});
