import type * as Iap from 'expo-iap';

import { isProductId, type Purchase } from '../../domain/entitlement/purchase';

export type StoreProduct = Iap.Product | Iap.ProductSubscription;

type AppleExpiry = Pick<Iap.PurchaseIOS, 'expirationDateIOS' | 'renewalInfoIOS'>;

/** Each store fills only its own fields. */
export type Transaction = Iap.Purchase &
  AppleExpiry &
  Pick<Iap.PurchaseIOS, 'revocationDateIOS'> &
  Pick<Iap.PurchaseAndroid, 'isAcknowledgedAndroid'>;

export function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}

/** Returns Google Play's offer without a trial or an introductory price, if `product` has one. */
export function findBasePlanOffer(product: StoreProduct): Iap.SubscriptionOffer | undefined {
  return product.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

/** In a billing grace period, `expirationDateIOS` has passed and the user still has access. */
function getExpiryTime({ expirationDateIOS, renewalInfoIOS }: AppleExpiry): number | null {
  return expirationDateIOS
    ? Math.max(expirationDateIOS, renewalInfoIOS?.gracePeriodExpirationDate ?? 0)
    : null;
}

/** Returns null for a refunded transaction, an unknown state or an unknown product. */
export function convertTransaction(transaction: Transaction): Purchase | null {
  const { productId, purchaseState, revocationDateIOS } = transaction;
  if (!isProductId(productId) || purchaseState === 'unknown' || revocationDateIOS) {
    return null;
  }
  return { productId, purchaseState, expiryTime: getExpiryTime(transaction) };
}

/** Returns null on Android, where the transaction has the same facts and the payment state too. */
export function convertSubscription(subscription: Iap.ActiveSubscription): Purchase | null {
  const { productId } = subscription;
  const expiryTime = getExpiryTime(subscription);
  if (!isProductId(productId) || expiryTime === null) {
    return null;
  }
  return { productId, purchaseState: 'purchased', expiryTime };
}
