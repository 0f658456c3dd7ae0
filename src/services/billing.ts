import type { ProductId, Purchase } from '../domain/entitlement/purchase';
import type { Unsubscribe } from './deviceStatus';

export interface Offer {
  productId: ProductId;
  /** Formatted by the store, in the currency of the user's store account. */
  displayPrice: string;
}

/** Store billing. Every method rejects when the store fails or does not reply in time. */
export interface BillingService {
  /** Resolves to at least one offer, in the order of `PRODUCT_IDS`. */
  fetchOffers: () => Promise<Offer[]>;
  /** Runs the store's purchase flow. Resolves to null when the user cancels. */
  requestPurchase: (productId: ProductId) => Promise<Purchase | null>;
  /** Lists the account's purchases without user interaction. */
  queryPurchases: () => Promise<Purchase[]>;
  /** Reloads the account's purchases. iOS reports a cancelled sign-in as a failure. */
  syncPurchases: () => Promise<void>;
  /** Finishes each paid transaction reported so far. Call it after persisting the entitlement. */
  acknowledgePurchases: () => Promise<void>;
  /** Reports each change of the purchases, such as a renewal or an approved payment. */
  subscribe: (listener: () => void) => Unsubscribe;
  openSubscriptionPage: (productId: ProductId) => Promise<void>;
}
