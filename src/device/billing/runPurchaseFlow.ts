import type * as Iap from 'expo-iap';

import { findBasePlanOffer, type StoreProduct, type Transaction } from './storeReplies';

export type PurchaseLibrary = Pick<
  typeof Iap,
  'purchaseErrorListener' | 'purchaseUpdatedListener' | 'requestPurchase'
>;

function buildPurchaseRequest(product: StoreProduct): Iap.RequestPurchaseProps {
  const sku = product.id;
  if (product.type === 'in-app') {
    return { type: 'in-app', request: { apple: { sku }, google: { skus: [sku] } } };
  }
  const offerToken = findBasePlanOffer(product)?.offerTokenAndroid;
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
  return { type: 'subs', request: { apple: { sku }, google: { skus: [sku], subscriptionOffers } } };
}

/** Shows the store's payment sheet. It has no timeout, because it waits for the user. */
export async function runPurchaseFlow(
  iap: PurchaseLibrary,
  product: StoreProduct,
): Promise<Transaction> {
  const subscriptions: { remove: () => void }[] = [];
  try {
    return await new Promise<Transaction>((resolve, reject) => {
      function acceptTransaction(transaction: Transaction | null) {
        if (transaction?.productId === product.id) resolve(transaction);
      }

      subscriptions.push(
        iap.purchaseUpdatedListener(acceptTransaction),
        iap.purchaseErrorListener(reject),
      );
      // iOS sends no event for a transaction that it has already reported; it only returns it.
      iap
        .requestPurchase(buildPurchaseRequest(product))
        .then((result) => [result].flat().forEach(acceptTransaction), reject);
    });
  } finally {
    subscriptions.forEach((subscription) => subscription.remove());
  }
}
