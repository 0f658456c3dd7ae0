import { buildIapError, buildTransaction } from '../../../test/builders/buildIapReplies';
import { createFakeIapLibrary } from '../../../test/fakes/fakeIapLibrary';
import { createBillingService } from './billingService';

function createFixture(platform) {
  const iap = createFakeIapLibrary(platform);
  const logError = jest.fn();
  return { iap, logError, billing: createBillingService(iap, 'app.example', logError) };
}

beforeEach(() => jest.useFakeTimers());

describe.each(['ios', 'android'])('on %s', (platform) => {
  it('lists localized prices from monthly to lifetime', async () => {
    const { billing } = createFixture(platform);

    expect(await billing.fetchOffers()).toEqual([
      { productId: 'pro_monthly', displayPrice: '2,29 €' },
      { productId: 'pro_yearly', displayPrice: '12,99 €' },
      { productId: 'pro_lifetime', displayPrice: '27,99 €' },
    ]);
  });

  it('rejects an empty product list', async () => {
    const { billing, iap } = createFixture(platform);
    iap.fetchProducts.mockResolvedValue([]);

    await expect(billing.fetchOffers()).rejects.toThrow('fetchProducts returned none');
  });

  it('shares one connection between concurrent calls', async () => {
    const { billing, iap } = createFixture(platform);

    await Promise.all([billing.fetchOffers(), billing.queryPurchases()]);

    expect(iap.initConnection).toHaveBeenCalledTimes(1);
  });

  it('rejects when the device does not allow payments', async () => {
    const { billing, iap } = createFixture(platform);
    iap.initConnection.mockResolvedValue(false);

    await expect(billing.fetchOffers()).rejects.toThrow('initConnection returned false');
  });

  it('reconnects after a failed connection', async () => {
    const { billing, iap } = createFixture(platform);
    iap.initConnection.mockRejectedValueOnce(buildIapError('init-connection'));
    await Promise.allSettled([billing.fetchOffers()]);

    expect(await billing.fetchOffers()).toHaveLength(3);
  });

  it.each(['initConnection', 'getAvailablePurchases'])(
    'rejects when %s does not reply within 15 s',
    async (methodName) => {
      const { billing, iap } = createFixture(platform);
      iap[methodName].mockReturnValue(new Promise(() => {}));

      const result = billing.queryPurchases();
      jest.advanceTimersByTime(15_000);

      await expect(result).rejects.toThrow('timeoutMs 15000');
    },
  );

  it('resolves a purchase from the update event', async () => {
    const { billing, iap } = createFixture(platform);
    iap.approveNextPurchase(buildTransaction(platform));

    expect(await billing.requestPurchase('pro_lifetime')).toEqual({
      productId: 'pro_lifetime',
      purchaseState: 'purchased',
      expiryTime: null,
    });
  });

  it('applies no timeout while the payment sheet is open', async () => {
    const { billing, iap } = createFixture(platform);
    iap.requestPurchase.mockResolvedValue([]);

    const result = billing.requestPurchase('pro_lifetime');
    await jest.advanceTimersByTimeAsync(600_000);
    iap.emitTransaction(buildTransaction(platform));

    expect(await result).toMatchObject({ purchaseState: 'purchased' });
  });

  it('ignores a transaction of another product during a purchase', async () => {
    const { billing, iap } = createFixture(platform);
    iap.requestPurchase.mockImplementation(async () => {
      iap.emitTransaction(buildTransaction(platform, { productId: 'pro_monthly' }));
      return buildTransaction(platform);
    });

    const purchase = await billing.requestPurchase('pro_lifetime');

    expect(purchase.productId).toBe('pro_lifetime');
  });

  it('resolves to null when the user cancels', async () => {
    const { billing, iap } = createFixture(platform);
    iap.failNextPurchase('user-cancelled');

    expect(await billing.requestPurchase('pro_lifetime')).toBeNull();
  });

  it('logs nothing when the user cancels', async () => {
    const { billing, iap, logError } = createFixture(platform);
    iap.failNextPurchase('user-cancelled');

    await billing.requestPurchase('pro_lifetime');

    expect(logError).not.toHaveBeenCalled();
  });

  it('queries a product that is already owned', async () => {
    const { billing, iap } = createFixture(platform);
    iap.failNextPurchase('already-owned');
    iap.getAvailablePurchases.mockResolvedValue([buildTransaction(platform)]);

    const purchase = await billing.requestPurchase('pro_lifetime');

    expect(purchase.purchaseState).toBe('purchased');
  });

  it.each(['already-owned', 'billing-unavailable', 'network-error'])(
    'rejects %s for an account with no purchase',
    async (code) => {
      const { billing, iap } = createFixture(platform);
      iap.failNextPurchase(code);

      await expect(billing.requestPurchase('pro_lifetime')).rejects.toMatchObject({ code });
    },
  );

  it('finishes a transaction that is replayed while connecting', async () => {
    const { billing, iap } = createFixture(platform);
    const purchase = buildTransaction(platform);
    iap.initConnection.mockImplementation(async () => {
      iap.emitTransaction(purchase);
      return true;
    });
    await billing.queryPurchases();

    await billing.acknowledgePurchases();

    expect(iap.finishTransaction.mock.calls).toEqual([[{ purchase, isConsumable: false }]]);
  });

  it.each([{ productId: 'coins_100' }, { purchaseState: 'unknown' }])(
    'omits a transaction with %j',
    async (overrides) => {
      const { billing, iap } = createFixture(platform);
      iap.getAvailablePurchases.mockResolvedValue([buildTransaction(platform, overrides)]);

      expect(await billing.queryPurchases()).toEqual([]);
    },
  );
});

describe('App Store', () => {
  it('reports Ask to Buy as pending', async () => {
    const { billing, iap } = createFixture('ios');
    iap.failNextPurchase('deferred-payment');

    const purchase = await billing.requestPurchase('pro_yearly');

    expect(purchase.purchaseState).toBe('pending');
  });

  it('accepts a transaction that is returned without an event', async () => {
    const { billing, iap } = createFixture('ios');
    iap.requestPurchase.mockResolvedValue(buildTransaction('ios'));

    const purchase = await billing.requestPurchase('pro_lifetime');

    expect(purchase.purchaseState).toBe('purchased');
  });

  it('applies no timeout to the sign-in of a restore', async () => {
    const { billing, iap } = createFixture('ios');
    iap.restorePurchases.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 60_000)),
    );

    const result = billing.syncPurchases();
    await jest.advanceTimersByTimeAsync(60_000);

    await expect(result).resolves.toBeUndefined();
  });

  it('rejects a failed restore', async () => {
    const { billing, iap } = createFixture('ios');
    iap.restorePurchases.mockRejectedValue(buildIapError('sync-error'));

    await expect(billing.syncPurchases()).rejects.toMatchObject({ code: 'sync-error' });
  });
});

describe('Google Play', () => {
  it('requests a subscription with the offer token of its base plan', async () => {
    const { billing, iap } = createFixture('android');
    iap.approveNextPurchase(buildTransaction('android', { productId: 'pro_yearly' }));

    await billing.requestPurchase('pro_yearly');

    expect(iap.requestPurchase.mock.lastCall[0].request.google).toEqual({
      skus: ['pro_yearly'],
      subscriptionOffers: [{ sku: 'pro_yearly', offerToken: 'pro_yearly-base-token' }],
    });
  });

  it('reports an unpaid purchase as pending', async () => {
    const { billing, iap } = createFixture('android');
    iap.approveNextPurchase(buildTransaction('android', { purchaseState: 'pending' }));

    const purchase = await billing.requestPurchase('pro_lifetime');

    expect(purchase.purchaseState).toBe('pending');
  });

  it.each([{ purchaseState: 'pending' }, { isAcknowledgedAndroid: true }])(
    'does not acknowledge a transaction with %j',
    async (overrides) => {
      const { billing, iap } = createFixture('android');
      iap.getAvailablePurchases.mockResolvedValue([buildTransaction('android', overrides)]);
      await billing.queryPurchases();

      await billing.acknowledgePurchases();

      expect(iap.finishTransaction).not.toHaveBeenCalled();
    },
  );

  it('links to the page of the subscribed product', async () => {
    const { billing, iap } = createFixture('android');

    await billing.openSubscriptionPage('pro_monthly');

    expect(iap.deepLinkToSubscriptions).toHaveBeenCalledWith({
      skuAndroid: 'pro_monthly',
      packageNameAndroid: 'app.example',
    });
  });
});
