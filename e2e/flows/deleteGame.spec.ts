import { expect, test } from '@playwright/test';

import { buildGame } from '../../test/builders/buildGame';
import { callDevControl, openApp, tapButton } from '../support/app';

test('Undo brings a swiped row back into view', async ({ page }) => {
  const games = ['Ana', 'Priya', 'Omar'].map((whiteName) =>
    buildGame({ id: whiteName, whiteName }),
  );
  await openApp(page, '/diary');
  await callDevControl(page, 'seedData', { games });
  const row = page.getByRole('button', { name: /^Priya 1–0 Ben/ });
  await row.hover({ position: { x: 320, y: 20 } });
  const { y } = await row.boundingBox();

  await page.mouse.down();
  await page.mouse.move(100, y + 20, { steps: 10 });
  await page.mouse.up();
  await expect(row).toHaveCount(0);
  await tapButton(page, 'Undo');

  await expect(row).toBeInViewport({ ratio: 0.99 });
});
