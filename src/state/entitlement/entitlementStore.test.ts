import {
  buildActiveSubscription,
  buildIapError,
  buildTransaction,
} from '../../../test/builders/buildIapReplies';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createFakeIapLibrary } from '../../../test/fakes/fakeIapLibrary';
import { createBillingService } from '../../device/billing/billingService';
import { createEntitlementStore, ENTITLEMENT_STORAGE_KEY } from './entitlementStore';

const DAY_MS = 86_400_000;
const NOW_MS = Date.parse('2027-01-09T12:00:00Z');
const LIFETIME = {
  pro: true,
  kind: 'lifetime',
  expiresAt: null,
  lastCheckedAt: '2027-01-01T00:00:00.000Z',
};
const MONTHLY = { ...LIFETIME, kind: 'monthly' };

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** Connects the store to the real billing adapter, on a fake of expo-iap. */
function createFixture(platform, cachedEntitlement = null) {
  const iap = createFakeIapLibrary(platform);
  const storedItems = new Map([[ENTITLEMENT_STORAGE_KEY, JSON.stringify(cachedEntitlement)]]);
  const services = createFakeServices({ storedItems });
  const billing = createBillingService(iap, 'app.example', services.logError);

  async function launchStore() {
    const store = await createEntitlementStore({ ...services, billing });
    await flushPromises();
    return store;
  }

  return { iap, services, storedItems, launchStore };
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

describe.each(['ios', 'android'])('on %s', (platform) => {
  it('launches with the cached entitlement while the store is unresponsive', async () => {
    const { iap, launchStore } = createFixture(platform, LIFETIME);
    iap.initConnection.mockReturnValue(new Promise(() => {}));

    const store = await launchStore();

    expect(store.getState().entitlement).toEqual(LIFETIME);
  });

  it('keeps Pro when the query fails', async () => {
    const { iap, launchStore } = createFixture(platform, LIFETIME);
    iap.getAvailablePurchases.mockRejectedValue(buildIapError('service-error'));

    const store = await launchStore();

    expect(store.getState().entitlement).toEqual(LIFETIME);
  });

  it('keeps Pro after an empty reply while offline', async () => {
    const { services, launchStore } = createFixture(platform, LIFETIME);
    services.network.setOnline(false);

    const store = await launchStore();

    expect(store.getState().entitlement).toEqual(LIFETIME);
  });

  it('keeps Pro after an empty reply from a store that is unreachable', async () => {
    const { iap, launchStore } = createFixture(platform, LIFETIME);
    iap.fetchProducts.mockRejectedValue(buildIapError('network-error'));

    const store = await launchStore();

    expect(store.getState().entitlement).toEqual(LIFETIME);
  });

  it('removes Pro when a refunded purchase is no longer listed', async () => {
    const { launchStore } = createFixture(platform, LIFETIME);

    const store = await launchStore();

    expect(store.getState().entitlement.pro).toBe(false);
  });

  it('persists a purchase found at launch before acknowledging it', async () => {
    const { iap, storedItems, launchStore } = createFixture(platform);
    const storedKinds = [];
    iap.getAvailablePurchases.mockResolvedValue([buildTransaction(platform)]);
    iap.finishTransaction.mockImplementation(async () => {
      storedKinds.push(JSON.parse(storedItems.get(ENTITLEMENT_STORAGE_KEY))?.kind);
    });

    await launchStore();

    expect(storedKinds).toEqual(['lifetime']);
  });

  it('keeps a new purchase when an earlier query replies without it', async () => {
    const { iap, launchStore } = createFixture(platform);
    iap.getAvailablePurchases.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 5_000, [])),
    );
    iap.approveNextPurchase(buildTransaction(platform));
    const store = await launchStore();

    await store.getState().purchaseProduct('pro_lifetime');
    await jest.advanceTimersByTimeAsync(5_000);

    expect(store.getState().entitlement.kind).toBe('lifetime');
  });

  it('keeps an approved payment when an earlier query replies without it', async () => {
    const { iap, launchStore } = createFixture(platform);
    iap.getAvailablePurchases
      .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 5_000, [])))
      .mockResolvedValue([buildTransaction(platform)]);
    const store = await launchStore();

    iap.emitTransaction(buildTransaction(platform));
    await jest.advanceTimersByTimeAsync(5_000);

    expect(store.getState().entitlement.kind).toBe('lifetime');
  });

  it('stays free when an earlier query replies with a refunded purchase', async () => {
    const { iap, services, launchStore } = createFixture(platform, LIFETIME);
    iap.getAvailablePurchases.mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, 5_000, [buildTransaction(platform)])),
    );
    const store = await launchStore();

    services.appState.setForeground(true);
    await jest.advanceTimersByTimeAsync(5_000);

    expect(store.getState().entitlement.pro).toBe(false);
  });

  it('unlocks a purchase that cannot be persisted', async () => {
    const { iap, services, launchStore } = createFixture(platform);
    services.keyValueStore.setItem.mockRejectedValue(new Error('disk full'));
    iap.approveNextPurchase(buildTransaction(platform));
    const store = await launchStore();

    expect(await store.getState().purchaseProduct('pro_lifetime')).toBe('unlocked');
  });

  it('unlocks a payment that is approved later', async () => {
    const { iap, launchStore } = createFixture(platform);
    const store = await launchStore();
    iap.getAvailablePurchases.mockResolvedValue([buildTransaction(platform)]);

    iap.emitTransaction(buildTransaction(platform));
    await flushPromises();

    expect(store.getState().entitlement.pro).toBe(true);
  });
});

describe('App Store', () => {
  it('removes Pro for a revoked transaction', async () => {
    const { iap, launchStore } = createFixture('ios', LIFETIME);
    const transaction = buildTransaction('ios', { revocationDateIOS: NOW_MS - DAY_MS });
    iap.getAvailablePurchases.mockResolvedValue([transaction]);

    const store = await launchStore();

    expect(store.getState().entitlement.pro).toBe(false);
  });

  it('extends an expired subscription to the end of its grace period', async () => {
    const { iap, launchStore } = createFixture('ios');
    iap.getActiveSubscriptions.mockResolvedValue([
      buildActiveSubscription({
        isActive: false,
        expirationDateIOS: NOW_MS - DAY_MS,
        renewalInfoIOS: { willAutoRenew: true, gracePeriodExpirationDate: NOW_MS + 5 * DAY_MS },
      }),
    ]);

    const store = await launchStore();

    expect(store.getState().entitlement.expiresAt).toBe('2027-01-14T12:00:00.000Z');
  });

  it('rejects a purchase that returns an expired transaction', async () => {
    const { iap, launchStore } = createFixture('ios');
    iap.approveNextPurchase(
      buildTransaction('ios', { productId: 'pro_monthly', expirationDateIOS: NOW_MS - DAY_MS }),
    );
    const store = await launchStore();

    await expect(store.getState().purchaseProduct('pro_monthly')).rejects.toThrow('expired');
  });

  it('falls back to free on a return to the foreground after expiresAt', async () => {
    const entitlement = { ...MONTHLY, expiresAt: '2027-01-10T12:00:00.000Z' };
    const { services, launchStore } = createFixture('ios', entitlement);
    services.network.setOnline(false);
    const store = await launchStore();

    services.timeSource.simulateSleep(DAY_MS);
    services.appState.setForeground(true);

    expect(store.getState().entitlement.pro).toBe(false);
  });
});

describe('Google Play', () => {
  it('restores a pending subscription as pending', async () => {
    const { iap, launchStore } = createFixture('android');
    iap.getAvailablePurchases.mockResolvedValue([
      buildTransaction('android', { productId: 'pro_monthly', purchaseState: 'pending' }),
    ]);
    iap.getActiveSubscriptions.mockResolvedValue([
      buildActiveSubscription({ autoRenewingAndroid: true }),
    ]);
    const store = await launchStore();

    expect(await store.getState().restorePurchases()).toBe('pending');
  });

  it.each([
    { isOnline: true, expectedLastCheckedAt: '2027-01-09T12:00:00.000Z' },
    { isOnline: false, expectedLastCheckedAt: '2027-01-01T00:00:00.000Z' },
  ])(
    'sets lastCheckedAt to $expectedLastCheckedAt when isOnline is $isOnline',
    async ({ isOnline, expectedLastCheckedAt }) => {
      const { iap, services, launchStore } = createFixture('android', MONTHLY);
      const transaction = buildTransaction('android', { productId: 'pro_monthly' });
      iap.getAvailablePurchases.mockResolvedValue([transaction]);
      services.network.setOnline(isOnline);

      const store = await launchStore();

      expect(store.getState().entitlement.lastCheckedAt).toBe(expectedLastCheckedAt);
    },
  );
});
