import { expect, test } from '@playwright/test';

import { callDevControl, openApp, tapButton } from '../support/app';
import { captureScreen, captureState } from '../support/capture';

async function openPaywall(page, storeMode) {
  await callDevControl(page, 'setStoreMode', storeMode);
  await callDevControl(page, 'openRoute', '/paywall');
  await expect(page.getByRole('button', { name: 'Restore purchases' })).toBeVisible();
}

async function closePaywall(page) {
  await tapButton(page, 'Close');
  await expect(page.getByRole('button', { name: 'Restore purchases' })).toBeHidden();
}

test('paywall states', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'paywall-banner');

  await openPaywall(page, 'failing');
  await expect(page.getByText('Store unavailable')).toBeVisible();
  await captureState(page, 'paywall-store-unavailable');

  await callDevControl(page, 'setStoreMode', 'approving');
  await tapButton(page, 'Retry');
  await expect(page.getByText('$11.99')).toBeVisible();
  await captureScreen(page, 'paywall-offers');

  await callDevControl(page, 'setOnline', false);
  await captureState(page, 'paywall-offline');
  for (const name of ['Terms', 'Privacy']) {
    await page.getByRole('link', { name }).tap();
    await captureScreen(page, `paywall-${name.toLowerCase()}`);
    await tapButton(page, 'Close');
  }
  await callDevControl(page, 'setOnline', true);

  await tapButton(page, 'Restore purchases');
  await expect(page.getByText('Nothing to restore')).toBeVisible();
  await captureScreen(page, 'paywall-nothing-to-restore');

  await callDevControl(page, 'setStoreMode', 'deferring');
  await tapButton(page, 'Unlock Pro for $24.99');
  await expect(page.getByText('Waiting for approval')).toBeVisible();
  await captureState(page, 'paywall-pending');

  await callDevControl(page, 'setStoreMode', 'unresponsive');
  await page.getByRole('radio', { name: /Yearly/ }).tap();
  await tapButton(page, 'Subscribe for $11.99 a year');
  await captureState(page, 'paywall-purchasing');
  await closePaywall(page);

  await openPaywall(page, 'unresponsive');
  await captureState(page, 'paywall-loading');

  await callDevControl(page, 'setStoreMode', 'approving');
  await callDevControl(page, 'setStorePurchases', [
    { productId: 'pro_yearly', purchaseState: 'purchased', expiryTime: null },
  ]);
  await expect(page.getByText('You have Pro')).toBeVisible();
  await captureScreen(page, 'paywall-success');

  await tapButton(page, 'Done');
  await callDevControl(page, 'openRoute', '/settings');
  await page.getByRole('link', { name: 'Manage subscription' }).scrollIntoViewIfNeeded();
  await captureState(page, 'settings-subscriber');
});
