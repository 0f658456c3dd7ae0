import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  applyExpiry,
  buildEntitlement,
  buildOfflineEntitlement,
  type Entitlement,
  parseEntitlement,
} from '../../domain/entitlement/entitlement';
import type { ProductId } from '../../domain/entitlement/purchase';
import type { Services } from '../../services/services';
import { readStoredJson } from '../readStoredJson';

export const ENTITLEMENT_STORAGE_KEY = 'entitlement';

type BillingOutcome = 'unlocked' | 'pending' | 'cancelled' | 'nothingToRestore';

interface EntitlementState {
  entitlement: Entitlement;
  /** Rejects, and keeps the entitlement, when the store fails. */
  purchaseProduct: (productId: ProductId) => Promise<BillingOutcome>;
  /** Rejects, and keeps the entitlement, when the store fails. */
  restorePurchases: () => Promise<BillingOutcome>;
}

export type EntitlementStore = StoreApi<EntitlementState>;

/** Resolves with the cached entitlement, and queries the store in the background. */
export async function createEntitlementStore(services: Services): Promise<EntitlementStore> {
  const { appState, billing, keyValueStore, network, timeSource, logError } = services;
  const storedValue = await readStoredJson(services, ENTITLEMENT_STORAGE_KEY);
  const store = createStore<EntitlementState>(() => ({
    entitlement: parseEntitlement(storedValue),
    purchaseProduct,
    restorePurchases,
  }));
  let latestRequestId = 0;
  // The reply to an earlier request is stale: it may lack a purchase, or list a refunded one.
  let appliedRequestId = 0;

  function createRequestId(): number {
    latestRequestId += 1;
    return latestRequestId;
  }

  /** Never rejects: the query of the next launch repeats a failed write. */
  async function saveEntitlement(entitlement: Entitlement): Promise<void> {
    store.setState({ entitlement });
    await keyValueStore
      .setItem(ENTITLEMENT_STORAGE_KEY, JSON.stringify(entitlement))
      .catch(logError);
  }

  async function queryEntitlement(): Promise<BillingOutcome> {
    const requestId = createRequestId();
    const purchases = await billing.queryPurchases();
    const nowMs = timeSource.getEpochMs();
    const cachedEntitlement = store.getState().entitlement;
    const reportedEntitlement = buildEntitlement(purchases, nowMs);
    if (cachedEntitlement.pro && !reportedEntitlement.pro) {
      // The network state may still be unknown at launch. This rejects if the store is unreachable.
      await billing.fetchOffers();
    }
    const entitlement = network.isOnline()
      ? reportedEntitlement
      : buildOfflineEntitlement(cachedEntitlement, purchases, nowMs);
    if (requestId > appliedRequestId && (entitlement.pro || cachedEntitlement.pro)) {
      appliedRequestId = requestId;
      await saveEntitlement(entitlement);
    }
    billing.acknowledgePurchases().catch(logError);
    if (store.getState().entitlement.pro) {
      return 'unlocked';
    }
    const hasPendingPurchase = purchases.some(({ purchaseState }) => purchaseState === 'pending');
    return hasPendingPurchase ? 'pending' : 'nothingToRestore';
  }

  async function purchaseProduct(productId: ProductId): Promise<BillingOutcome> {
    const purchase = await billing.requestPurchase(productId);
    if (purchase === null) {
      return 'cancelled';
    }
    if (purchase.purchaseState === 'pending') {
      return 'pending';
    }
    const entitlement = buildEntitlement([purchase], timeSource.getEpochMs());
    if (!entitlement.pro) {
      // StoreKit returns an expired transaction again until that transaction is finished.
      await billing.acknowledgePurchases();
      throw new Error(`The store returned an expired transaction for productId ${productId}`);
    }
    appliedRequestId = createRequestId();
    await saveEntitlement(entitlement);
    billing.acknowledgePurchases().catch(logError);
    return 'unlocked';
  }

  async function restorePurchases(): Promise<BillingOutcome> {
    await billing.syncPurchases();
    return queryEntitlement();
  }

  function refreshEntitlement(): void {
    store.setState(({ entitlement }) => ({
      entitlement: applyExpiry(entitlement, timeSource.getEpochMs()),
    }));
    queryEntitlement().catch(logError);
  }

  billing.subscribe(refreshEntitlement);
  appState.subscribe((isForeground) => {
    if (isForeground) refreshEntitlement();
  });
  network.subscribe((isOnline) => {
    if (isOnline) refreshEntitlement();
  });
  refreshEntitlement();
  return store;
}
