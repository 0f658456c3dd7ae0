import type * as Iap from 'expo-iap';

import { PRODUCT_IDS, type ProductId, type Purchase } from '../../domain/entitlement/purchase';
import type { BillingService, Offer } from '../../services/billing';
import type { Services } from '../../services/services';
import { type PurchaseLibrary, runPurchaseFlow } from './runPurchaseFlow';
import { createStoreConnection } from './storeConnection';
import {
  convertSubscription,
  convertTransaction,
  findBasePlanOffer,
  getErrorCode,
  type StoreProduct,
  type Transaction,
} from './storeReplies';

type BillingLibrary = PurchaseLibrary &
  Pick<
    typeof Iap,
    | 'deepLinkToSubscriptions'
    | 'fetchProducts'
    | 'finishTransaction'
    | 'getActiveSubscriptions'
    | 'getAvailablePurchases'
    | 'initConnection'
    | 'restorePurchases'
  >;

export function createBillingService(
  iap: BillingLibrary,
  androidPackageName: string | undefined,
  logError: Services['logError'],
): BillingService {
  const callStore = createStoreConnection(iap);
  const unfinishedTransactions = new Map<string, Transaction>();

  function recordTransaction(transaction: Transaction): void {
    if (transaction.purchaseState === 'purchased' && !transaction.isAcknowledgedAndroid) {
      unfinishedTransactions.set(transaction.id, transaction);
    }
  }

  // Connecting replays unfinished transactions, so the listeners are registered first.
  iap.purchaseUpdatedListener(recordTransaction);
  iap.purchaseErrorListener((error) => {
    if (getErrorCode(error) !== 'user-cancelled') logError(error);
  });

  /** Resolves to the products that are on sale, in the order of `productIds`. */
  async function fetchProducts(productIds: readonly ProductId[]) {
    const products: StoreProduct[] =
      (await callStore(() => iap.fetchProducts({ skus: [...productIds], type: 'all' }))) ?? [];
    return productIds.flatMap((productId) => {
      // Google Play lists a product that it cannot sell with an empty price.
      const product = products.find(({ id, displayPrice }) => id === productId && displayPrice);
      return product ? [{ productId, product }] : [];
    });
  }

  async function fetchOffers(): Promise<Offer[]> {
    const entries = await fetchProducts(PRODUCT_IDS);
    if (entries.length === 0) {
      throw new Error(`fetchProducts returned none of ${PRODUCT_IDS.join(', ')}`);
    }
    return entries.map(({ productId, product }) => ({
      productId,
      displayPrice: (findBasePlanOffer(product) ?? product).displayPrice,
    }));
  }

  async function queryPurchases(): Promise<Purchase[]> {
    const [transactions, subscriptions] = await callStore(() =>
      Promise.all([iap.getAvailablePurchases(), iap.getActiveSubscriptions()]),
    );
    transactions.forEach(recordTransaction);
    return [
      ...transactions.map(convertTransaction),
      ...subscriptions.map(convertSubscription),
    ].filter((purchase) => purchase !== null);
  }

  /** Converts the errors that are normal results of a purchase, and rethrows the others. */
  async function convertPurchaseError(error: unknown, productId: ProductId) {
    const code = getErrorCode(error);
    if (code === 'user-cancelled') {
      return null;
    }
    if (code === 'deferred-payment') {
      return { productId, purchaseState: 'pending', expiryTime: null } satisfies Purchase;
    }
    if (code === 'already-owned') {
      const purchases = await queryPurchases();
      const ownedPurchase = purchases.find((purchase) => purchase.productId === productId);
      if (ownedPurchase) return ownedPurchase;
    }
    throw error;
  }

  async function requestPurchase(productId: ProductId): Promise<Purchase> {
    const [entry] = await fetchProducts([productId]);
    if (entry === undefined) {
      throw new Error(`fetchProducts did not return productId ${productId}`);
    }
    const transaction = await runPurchaseFlow(iap, entry.product);
    recordTransaction(transaction);
    const purchase = convertTransaction(transaction);
    if (purchase === null) {
      throw new Error(`Transaction ${transaction.id} is revoked or has purchaseState unknown`);
    }
    return purchase;
  }

  async function syncPurchases(): Promise<void> {
    // Only the connection has a timeout: restoring waits for the user's App Store password.
    await callStore(() => Promise.resolve());
    await iap.restorePurchases();
  }

  async function acknowledgePurchases(): Promise<void> {
    // After a failure, the next query records the transaction again.
    const transactions = [...unfinishedTransactions.values()];
    unfinishedTransactions.clear();
    await Promise.all(
      transactions.map((purchase) =>
        callStore(() => iap.finishTransaction({ purchase, isConsumable: false })),
      ),
    );
  }

  return {
    fetchOffers,
    queryPurchases,
    syncPurchases,
    acknowledgePurchases,
    requestPurchase: (productId) =>
      requestPurchase(productId).catch((error: unknown) => convertPurchaseError(error, productId)),
    subscribe(listener) {
      const subscription = iap.purchaseUpdatedListener(listener);
      return () => subscription.remove();
    },
    openSubscriptionPage: (productId) =>
      iap.deepLinkToSubscriptions({
        skuAndroid: productId,
        packageNameAndroid: androidPackageName,
      }),
  };
}
