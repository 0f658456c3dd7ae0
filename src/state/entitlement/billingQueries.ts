import { useMutation, useQuery } from '@tanstack/react-query';

import type { ProductId } from '../../domain/entitlement/purchase';
import { useAppRuntime } from '../useAppRuntime';
import { useIsOnline } from '../useIsOnline';

type BillingRequest = { type: 'purchase'; productId: ProductId } | { type: 'restore' };

/** Prices depend on the store account, so they are not kept after the paywall closes. */
export function useOffersQuery() {
  const { services } = useAppRuntime();
  return useQuery({
    queryKey: ['offers'],
    queryFn: () => services.billing.fetchOffers(),
    enabled: useIsOnline(),
    gcTime: 0,
  });
}

export function useBillingMutation() {
  const { entitlementStore } = useAppRuntime();
  return useMutation({
    mutationFn(request: BillingRequest) {
      const { purchaseProduct, restorePurchases } = entitlementStore.getState();
      return request.type === 'purchase' ? purchaseProduct(request.productId) : restorePurchases();
    },
  });
}
