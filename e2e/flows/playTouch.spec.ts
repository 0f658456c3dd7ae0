import { expect, type Page, test } from '@playwright/test';

import { openApp, tapButton } from '../support/app';
import { getCenter, getSquare, startDrag } from '../support/play';

// Jest replaces Reanimated and has no responder negotiation, so these run in the browser.

/** Returns how far the piece with `testId` is drawn from the center of `square`. */
async function getDistance(page: Page, testId: string, square: string) {
  const pieceCenter = await getCenter(page.getByTestId(testId));
  const squareCenter = await getCenter(getSquare(page, square));
  return Math.hypot(pieceCenter.x - squareCenter.x, pieceCenter.y - squareCenter.y);
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Blitz 3+2');
  await tapButton(page, 'Board');
  await tapButton(page, 'Start');
});

test('a knight follows the finger and returns from an illegal square', async ({ page }) => {
  const releasePiece = await startDrag(page, 'g1', 'g4');
  await expect.poll(() => getDistance(page, 'piece-wn-g1', 'g4')).toBeLessThan(1);

  await releasePiece();

  await expect.poll(() => getDistance(page, 'piece-wn-g1', 'g1')).toBeLessThan(1);
});

test('a press counts while a finger rests on the other half', async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  const restingFinger = { id: 0, ...(await getCenter(page.getByTestId('clock-black'))) };
  const pressingFinger = { id: 1, ...(await getCenter(page.getByTestId('clock-white'))) };

  for (const touchPoints of [[restingFinger], [restingFinger, pressingFinger]]) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  }

  await expect(page.getByRole('alert', { name: '1 move missing' })).toBeVisible();
});
