// Replies of expo-iap, with the fields that its types declare for each store.
import type { ActiveSubscription, PurchaseAndroid, PurchaseIOS } from 'expo-iap';

export type StorePlatform = 'ios' | 'android';

const TRANSACTION_DATE = Date.parse('2027-01-01T00:00:00Z');

const CATALOG = [
  { id: 'pro_lifetime', type: 'in-app', price: 27.99, displayPrice: '27,99 €' },
  { id: 'pro_yearly', type: 'subs', price: 12.99, displayPrice: '12,99 €', period: 'P1Y' },
  { id: 'pro_monthly', type: 'subs', price: 2.29, displayPrice: '2,29 €', period: 'P1M' },
];

/** Returns a free-trial offer followed by the base plan. */
function buildGoogleOffers({ id, price, displayPrice, period }) {
  const recurringPhase = {
    billingCycleCount: 0,
    billingPeriod: period,
    formattedPrice: displayPrice,
    priceAmountMicros: String(Math.round(price * 1_000_000)),
    priceCurrencyCode: 'EUR',
    recurrenceMode: 1,
  };
  const trialPhase = {
    ...recurringPhase,
    billingCycleCount: 1,
    formattedPrice: 'Free',
    priceAmountMicros: '0',
    recurrenceMode: 2,
  };
  return [
    {
      id: 'trial',
      type: 'introductory',
      price: 0,
      displayPrice: 'Free',
      basePlanIdAndroid: 'base',
      offerTokenAndroid: `${id}-trial-token`,
      pricingPhasesAndroid: { pricingPhaseList: [trialPhase, recurringPhase] },
    },
    {
      id: 'base',
      type: 'introductory',
      price,
      displayPrice,
      basePlanIdAndroid: 'base',
      offerTokenAndroid: `${id}-base-token`,
      pricingPhasesAndroid: { pricingPhaseList: [recurringPhase] },
    },
  ];
}

export function buildStoreProducts(platform: StorePlatform) {
  return CATALOG.map((entry) => {
    const { id, type, price, displayPrice } = entry;
    const product = { id, type, price, displayPrice, platform, currency: 'EUR', title: 'Pro' };
    if (platform === 'android') {
      const subscriptionOffers = type === 'subs' ? buildGoogleOffers(entry) : null;
      return { ...product, description: '', nameAndroid: 'Pro', subscriptionOffers };
    }
    return {
      ...product,
      description: '',
      displayNameIOS: 'Pro',
      isFamilyShareableIOS: false,
      jsonRepresentationIOS: '{}',
      typeIOS: type === 'subs' ? 'auto-renewable-subscription' : 'non-consumable',
    };
  });
}

export function buildTransaction(
  platform: StorePlatform,
  overrides: Partial<PurchaseIOS & PurchaseAndroid> = {},
): PurchaseIOS | PurchaseAndroid {
  const id = platform === 'ios' ? '2000000812345678' : 'GPA.3301-1234-5678-90123';
  const storeFields =
    platform === 'ios'
      ? { store: 'apple', environmentIOS: 'Production', ownershipTypeIOS: 'purchased' }
      : { store: 'google', isAcknowledgedAndroid: false, isSuspendedAndroid: false };
  return {
    id,
    transactionId: id,
    productId: 'pro_lifetime',
    purchaseState: 'purchased',
    purchaseToken: 'purchase-token',
    isAutoRenewing: false,
    quantity: 1,
    transactionDate: TRANSACTION_DATE,
    ...storeFields,
    ...overrides,
  };
}

export function buildActiveSubscription(
  overrides: Partial<ActiveSubscription>,
): ActiveSubscription {
  return {
    productId: 'pro_monthly',
    isActive: true,
    transactionId: 'transaction-id',
    transactionDate: TRANSACTION_DATE,
    ...overrides,
  };
}

/** A rejected promise carries an `Error`. An error event carries the same fields in an object. */
export function buildIapError(code: string) {
  return Object.assign(new Error(code), { name: '[expo-iap]: PurchaseError', code });
}
