export const PRODUCT_IDS = ['pro_monthly', 'pro_yearly', 'pro_lifetime'] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];

export const PLAN_BY_PRODUCT_ID = {
  pro_monthly: 'monthly',
  pro_yearly: 'yearly',
  pro_lifetime: 'lifetime',
} as const;

export interface Purchase {
  productId: ProductId;
  /** A pending purchase awaits a payment or a parent's approval, and grants nothing. */
  purchaseState: 'purchased' | 'pending';
  /** Epoch milliseconds. Null for the lifetime product, and on Android, which reports no expiry. */
  expiryTime: number | null;
}

export function isProductId(value: string): value is ProductId {
  return PRODUCT_IDS.some((productId) => productId === value);
}
