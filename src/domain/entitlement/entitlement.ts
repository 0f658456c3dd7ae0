import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import * as z from 'zod';

import { PLAN_BY_PRODUCT_ID, type Purchase } from './purchase';

const BILLING_PERIOD_MONTHS = { monthly: 1, yearly: 12 };
const OFFLINE_GRACE_DAYS = 7;

const entitlementSchema = z.object({
  pro: z.boolean(),
  kind: z.enum(['none', 'monthly', 'yearly', 'lifetime']),
  expiresAt: z.iso.datetime().nullable(),
  lastCheckedAt: z.iso.datetime(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

const FREE_ENTITLEMENT: Entitlement = {
  pro: false,
  kind: 'none',
  expiresAt: null,
  lastCheckedAt: '1970-01-01T00:00:00.000Z',
};

export function parseEntitlement(storedValue: unknown): Entitlement {
  return entitlementSchema.catch(FREE_ENTITLEMENT).parse(storedValue);
}

/**
 * Returns the free entitlement when the subscription has expired at `nowMs`, else `entitlement`.
 * Without `expiresAt`, it expires one billing period plus the grace days after `lastCheckedAt`.
 */
export function applyExpiry(entitlement: Entitlement, nowMs: number): Entitlement {
  const { kind, expiresAt, lastCheckedAt } = entitlement;
  if (kind === 'none' || kind === 'lifetime') {
    return entitlement;
  }
  const expiryDate =
    expiresAt === null
      ? addDays(addMonths(lastCheckedAt, BILLING_PERIOD_MONTHS[kind]), OFFLINE_GRACE_DAYS)
      : new Date(expiresAt);
  return nowMs < expiryDate.getTime() ? entitlement : { ...FREE_ENTITLEMENT, lastCheckedAt };
}

/** Returns the entitlement of the longest plan among `purchases` that is active at `nowMs`. */
export function buildEntitlement(purchases: readonly Purchase[], nowMs: number): Entitlement {
  const lastCheckedAt = new Date(nowMs).toISOString();
  const activePurchases = purchases.filter(
    ({ purchaseState, expiryTime }) =>
      purchaseState === 'purchased' && (expiryTime === null || expiryTime > nowMs),
  );
  const purchase =
    activePurchases.find(({ productId }) => productId === 'pro_lifetime') ??
    activePurchases.find(({ productId }) => productId === 'pro_yearly') ??
    activePurchases[0];
  if (purchase === undefined) {
    return { ...FREE_ENTITLEMENT, lastCheckedAt };
  }
  return {
    pro: true,
    kind: PLAN_BY_PRODUCT_ID[purchase.productId],
    expiresAt: purchase.expiryTime === null ? null : new Date(purchase.expiryTime).toISOString(),
    lastCheckedAt,
  };
}

/**
 * Offline, `purchases` come from the store's own cache. They never remove Pro, and a subscription
 * without `expiryTime` does not extend the period for which `cachedEntitlement` is trusted.
 */
export function buildOfflineEntitlement(
  cachedEntitlement: Entitlement,
  purchases: readonly Purchase[],
  nowMs: number,
): Entitlement {
  const verifiablePurchases = purchases.filter(
    ({ productId, expiryTime }) => productId === 'pro_lifetime' || expiryTime !== null,
  );
  const entitlement = buildEntitlement(verifiablePurchases, nowMs);
  return entitlement.pro && cachedEntitlement.kind !== 'lifetime' ? entitlement : cachedEntitlement;
}
