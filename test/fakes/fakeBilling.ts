import { addMonths } from 'date-fns/addMonths';

import type { ProductId, Purchase } from '../../src/domain/entitlement/purchase';
import type { BillingService, Offer } from '../../src/services/billing';
import type { KeyValueStore } from '../../src/services/keyValueStore';
import type { TimeSource } from '../../src/services/timeSource';
import { createEmitter } from './createEmitter';

const STORAGE_KEY = 'fakeStorePurchases';

const OFFERS: Offer[] = [
  { productId: 'pro_monthly', displayPrice: '$1.99' },
  { productId: 'pro_yearly', displayPrice: '$11.99' },
  { productId: 'pro_lifetime', displayPrice: '$24.99' },
];

export const LIFETIME_PURCHASE: Purchase = {
  productId: 'pro_lifetime',
  purchaseState: 'purchased',
  expiryTime: null,
};

/** `failing` and `unresponsive` apply to every call. The others select the result of a purchase. */
type StoreMode = 'approving' | 'deferring' | 'cancelling' | 'failing' | 'unresponsive';

/** Creates a store that keeps the account's purchases in `storage`, so they survive a relaunch. */
export function createFakeBilling(
  storage: KeyValueStore,
  timeSource: Pick<TimeSource, 'getEpochMs'>,
) {
  const changes = createEmitter<undefined>();
  let mode: StoreMode = 'approving';

  async function connectToStore(): Promise<void> {
    if (mode === 'failing') {
      throw new Error('The fake store is in mode "failing"');
    }
    if (mode === 'unresponsive') {
      await new Promise<never>(() => undefined);
    }
  }

  async function queryPurchases(): Promise<Purchase[]> {
    await connectToStore();
    return JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]') as Purchase[];
  }

  function buildPurchase(productId: ProductId): Purchase {
    const expiryDate = addMonths(timeSource.getEpochMs(), productId === 'pro_yearly' ? 12 : 1);
    return {
      productId,
      purchaseState: mode === 'deferring' ? 'pending' : 'purchased',
      expiryTime: productId === 'pro_lifetime' ? null : expiryDate.getTime(),
    };
  }

  const billing: BillingService = {
    fetchOffers: () => connectToStore().then(() => OFFERS),
    async requestPurchase(productId) {
      const purchases = await queryPurchases();
      if (mode === 'cancelling') {
        return null;
      }
      const purchase = buildPurchase(productId);
      await storage.setItem(STORAGE_KEY, JSON.stringify([...purchases, purchase]));
      return purchase;
    },
    queryPurchases,
    syncPurchases: connectToStore,
    acknowledgePurchases: connectToStore,
    subscribe: changes.subscribe,
    openSubscriptionPage: connectToStore,
  };

  return {
    ...billing,
    getMode: () => mode,
    setMode: (value: StoreMode) => {
      mode = value;
    },
    /** Replaces the account's purchases, as a renewal, an approval or a refund does. */
    setPurchases: async (purchases: readonly Purchase[]) => {
      await storage.setItem(STORAGE_KEY, JSON.stringify(purchases));
      changes.emitValue(undefined);
    },
  };
}
