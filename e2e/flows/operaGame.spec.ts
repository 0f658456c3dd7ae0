import { expect, test } from '@playwright/test';

import { OPERA_GAME_SAN_MOVES } from '../../test/builders/buildGame';
import { openApp, reloadHome, tapButton } from '../support/app';
import { enterMoves } from '../support/play';

test('the Opera Game, entered by touch, is first in the Diary after a reload', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Blitz 3+2');
  await tapButton(page, 'Board');

  await enterMoves(page, OPERA_GAME_SAN_MOVES);

  await expect(page.getByRole('heading', { name: 'White wins' })).toBeVisible();
  await expect(page.getByText('Checkmate', { exact: true })).toBeVisible();
  await expect(page.getByText('17 moves · Blitz 3+2')).toBeVisible();
  await expect(page.getByText('Philidor Defense')).toBeVisible();
  await expect(page.getByText('Saved to your diary')).toBeVisible();

  await tapButton(page, 'Close');
  await reloadHome(page);
  await page.getByRole('tab', { name: 'Diary' }).tap();

  const firstRow = page.getByRole('button', { name: /[01½]–[01½]/ }).first();
  await expect(firstRow).toHaveAccessibleName(/^White 1–0 Black.*Blitz 3\+2/);
});
