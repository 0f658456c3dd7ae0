import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildGame } from '../../../test/builders/buildGame';
import { LIFETIME_PURCHASE } from '../../../test/fakes/fakeBilling';
import { pressButton, pressControl } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { countGames } from '../../storage/games/gameRepository';

const BANNER_LABEL = 'Advertisement: upgrade to Pro';
const BUY_LIFETIME_LABEL = /Unlock Pro for .?\$24\.99/;
const DAY_MS = 86_400_000;

async function navigateTo(href) {
  await act(() => router.navigate(href));
  await advanceTime(0);
}

async function openPaywall(storeMode = 'approving', href = '/paywall') {
  const app = await renderApp({ configureServices: ({ billing }) => billing.setMode(storeMode) });
  await navigateTo(href);
  return app;
}

async function renderOfflineApp(href) {
  const app = await renderApp({ configureServices: ({ network }) => network.setOnline(false) });
  await navigateTo(href);
  return app;
}

function getStoredFaceId(app) {
  return JSON.parse(app.storedItems.get('settings')).faceId;
}

/** Opens Settings with a monthly subscription that expires in 30 days. */
function openSubscriberSettings() {
  return renderApp({
    initialUrl: '/settings',
    games: [buildGame()],
    settings: { faceId: 'ember' },
    configureServices: ({ billing, timeSource }) =>
      billing.setPurchases([
        {
          productId: 'pro_monthly',
          purchaseState: 'purchased',
          expiryTime: timeSource.getEpochMs() + 30 * DAY_MS,
        },
      ]),
  });
}

async function expireSubscription({ timeSource, appState }) {
  timeSource.simulateSleep(30 * DAY_MS);
  await act(() => appState.setForeground(true));
  await advanceTime(0);
}

describe('offers', () => {
  it('shows each plan with its renewal and the store price', async () => {
    await openPaywall();

    expect(screen.getAllByRole('radio')).toEqual([
      screen.getByRole('radio', { name: /Monthly.*Renews every month.*\$1\.99/ }),
      screen.getByRole('radio', { name: /Yearly.*Renews every year.*\$11\.99/ }),
      screen.getByRole('radio', { name: /Lifetime.*Pay once.*\$24\.99/ }),
    ]);
  });

  it('states the renewal terms of a selected subscription', async () => {
    await openPaywall();

    await pressControl('radio', /Yearly/);

    expect(screen.getByText(/Renews automatically until you cancel/)).toBeOnTheScreen();
  });

  it('disables the purchase while the prices load', async () => {
    await openPaywall('unresponsive');

    expect(screen.getByRole('button', { name: 'Loading' })).toBeDisabled();
  });

  it('reports an unavailable store', async () => {
    await openPaywall('failing');

    expect(screen.getByText('Store unavailable')).toBeOnTheScreen();
  });

  it('loads the prices on Retry', async () => {
    const { services } = await openPaywall('failing');
    services.billing.setMode('approving');

    await pressButton('Retry');

    expect(screen.getByText('$11.99')).toBeOnTheScreen();
  });

  it('reports a missing connection', async () => {
    await renderOfflineApp('/paywall');

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it('loads the prices when the connection returns', async () => {
    const { services } = await renderOfflineApp('/paywall');

    await act(() => services.network.setOnline(true));
    await advanceTime(0);

    expect(screen.getByText('$11.99')).toBeOnTheScreen();
  });

  it.each([
    ['Terms', 'Payment and renewal'],
    ['Privacy', 'Your games stay on this device'],
  ])('opens %s offline', async (linkName, expectedHeading) => {
    await renderOfflineApp('/paywall');

    await pressControl('link', linkName);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  it('caches the selected plan for a launch without the store', async () => {
    const app = await openPaywall();
    await pressControl('radio', /Yearly/);
    await pressButton(/Subscribe for .?\$11\.99.? a year/);

    await app.relaunchApp({
      initialUrl: '/settings',
      configureServices: ({ billing }) => billing.setMode('unresponsive'),
    });

    expect(screen.getByText('Pro Yearly')).toBeOnTheScreen();
  });

  it.each([
    ['approving', 'You have Pro'],
    ['deferring', 'Waiting for approval'],
    ['failing', 'Store unavailable'],
  ])('in store mode %s shows "%s"', async (storeMode, expectedText) => {
    const { services } = await openPaywall();
    services.billing.setMode(storeMode);

    await pressButton(BUY_LIFETIME_LABEL);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows no message after a cancellation', async () => {
    await openPaywall('cancelling');

    await pressButton(BUY_LIFETIME_LABEL);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('disables the button during a purchase', async () => {
    const { services } = await openPaywall();
    services.billing.setMode('unresponsive');

    await pressButton(BUY_LIFETIME_LABEL);

    expect(screen.getByRole('button', { name: BUY_LIFETIME_LABEL })).toBeDisabled();
  });

  it('does not select the requested face while the payment is pending', async () => {
    const app = await openPaywall('deferring', '/paywall?faceId=zen');

    await pressButton(BUY_LIFETIME_LABEL);

    expect(getStoredFaceId(app)).toBeUndefined();
  });
});

describe('restore', () => {
  it('reports an account without purchases', async () => {
    await openPaywall();

    await pressButton('Restore purchases');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  it('reports an unavailable store', async () => {
    const { services } = await openPaywall();
    services.billing.setMode('failing');

    await pressButton('Restore purchases');

    expect(screen.getByRole('alert')).toHaveTextContent(/Store unavailable/);
  });

  it('keeps the benefits on screen with its notice', async () => {
    await openPaywall();

    await pressButton('Restore purchases');

    expect(screen.getByText('Nine more clock faces')).toBeOnTheScreen();
  });

  it('selects the requested face', async () => {
    const app = await openPaywall('approving', '/paywall?faceId=zen');
    jest.spyOn(app.services.billing, 'queryPurchases').mockResolvedValue([LIFETIME_PURCHASE]);

    await pressButton('Restore purchases');

    expect(getStoredFaceId(app)).toBe('zen');
  });
});

describe('subscription', () => {
  it('links from Settings to the subscription page of the store', async () => {
    const { services } = await openSubscriberSettings();
    const openSubscriptionPage = jest.spyOn(services.billing, 'openSubscriptionPage');

    await pressControl('link', 'Manage subscription');

    expect(openSubscriptionPage).toHaveBeenCalledWith('pro_monthly');
  });

  it('falls back to a free face on expiry', async () => {
    const { services } = await openSubscriberSettings();

    await expireSubscription(services);

    expect(screen.getByRole('radio', { name: 'Digital' })).toBeChecked();
  });

  it('keeps the games on expiry', async () => {
    const { services, database } = await openSubscriberSettings();

    await expireSubscription(services);

    expect(await countGames(database)).toBe(1);
  });
});

describe('banner', () => {
  it('opens the paywall from Home', async () => {
    const app = await renderApp();

    await pressButton(BANNER_LABEL);

    expect(app.getPathname()).toBe('/paywall');
  });

  it('is hidden offline', async () => {
    await renderOfflineApp('/');

    expect(screen.queryByLabelText(BANNER_LABEL)).toBeNull();
  });

  it('is hidden for a Pro user', async () => {
    await renderApp({ isPro: true });

    expect(screen.queryByLabelText(BANNER_LABEL)).toBeNull();
  });
});
