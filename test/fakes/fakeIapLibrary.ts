import { buildIapError, buildStoreProducts, type StorePlatform } from '../builders/buildIapReplies';
import { createEmitter } from './createEmitter';

/** Creates the part of expo-iap that the billing adapter uses, for an account with no purchase. */
export function createFakeIapLibrary(platform: StorePlatform) {
  const updates = createEmitter();
  const errors = createEmitter();
  const requestPurchase = jest.fn();
  return {
    purchaseUpdatedListener: jest.fn((listener) => ({ remove: updates.subscribe(listener) })),
    purchaseErrorListener: jest.fn((listener) => ({ remove: errors.subscribe(listener) })),
    initConnection: jest.fn(async () => true),
    fetchProducts: jest.fn(async ({ skus }) =>
      buildStoreProducts(platform).filter(({ id }) => skus.includes(id)),
    ),
    getAvailablePurchases: jest.fn(async () => []),
    getActiveSubscriptions: jest.fn(async () => []),
    restorePurchases: jest.fn(async () => {}),
    finishTransaction: jest.fn(async () => {}),
    deepLinkToSubscriptions: jest.fn(async () => {}),
    requestPurchase,
    emitTransaction: updates.emitValue,

    /** Makes the next request report `transaction` as an event, not as its return value. */
    approveNextPurchase(transaction) {
      requestPurchase.mockImplementationOnce(async () => {
        updates.emitValue(transaction);
        return platform === 'ios' ? null : [];
      });
    },

    /** Makes the next request fail: iOS rejects, and Android sends only an error event. */
    failNextPurchase(code: string) {
      requestPurchase.mockImplementationOnce(async () => {
        if (platform === 'ios') throw buildIapError(code);
        errors.emitValue({ code, message: code, platform });
        return [];
      });
    },
  };
}
