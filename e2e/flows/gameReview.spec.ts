import { expect, test } from '@playwright/test';

import { openApp } from '../support/app';
import { BLITZ_GAME, openGame } from '../support/reviewGames';

async function openMoveTimeChart(page) {
  await openApp(page);
  await openGame(page, BLITZ_GAME);
  const chart = page.getByRole('img', { name: 'Time per move' });
  const chartBox = await chart.boundingBox();
  const labelBox = await chart.getByText('20', { exact: true }).boundingBox();
  return { chart, pointAboveMove20: { x: labelBox.x + labelBox.width / 2, y: chartBox.y + 20 } };
}

test('a tap on a bar opens Replay at that move', async ({ page }) => {
  const { pointAboveMove20 } = await openMoveTimeChart(page);

  await page.touchscreen.tap(pointAboveMove20.x, pointAboveMove20.y);

  await expect(page.getByRole('img', { name: /^Position after 20\. / })).toBeVisible();
});

test('a vertical drag on a chart scrolls Game Detail', async ({ page }) => {
  const { chart, pointAboveMove20 } = await openMoveTimeChart(page);
  const session = await page.context().newCDPSession(page);
  const { x, y } = pointAboveMove20;
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await sendTouch('touchStart', [{ x, y }]);
  for (const distance of [20, 100, 200, 300]) {
    await sendTouch('touchMove', [{ x, y: y - distance }]);
  }
  await sendTouch('touchEnd', []);

  await expect.poll(async () => (await chart.boundingBox()).y).toBeLessThan(y - 200);
  await expect(page).toHaveURL('/games/blitz');
});
