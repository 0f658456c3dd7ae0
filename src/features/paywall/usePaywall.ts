import { useState } from 'react';

import type { ProductId } from '../../domain/entitlement/purchase';
import { useBillingMutation, useOffersQuery } from '../../state/entitlement/billingQueries';
import { useIsOnline } from '../../state/useIsOnline';

export function usePaywall() {
  const isOnline = useIsOnline();
  const offersQuery = useOffersQuery();
  const billingMutation = useBillingMutation();
  const [selectedProductId, selectProduct] = useState<ProductId>('pro_lifetime');
  const offers = offersQuery.data ?? [];
  const outcome = billingMutation.isError ? ('unavailable' as const) : billingMutation.data;
  const requestType = billingMutation.variables?.type ?? null;
  // A cancellation is silent, and an unlock replaces the offers with the success view.
  const hasNotice = outcome !== undefined && outcome !== 'cancelled' && outcome !== 'unlocked';

  return {
    offersStatus: isOnline ? offersQuery.status : ('offline' as const),
    offers,
    selectedOffer: offers.find(({ productId }) => productId === selectedProductId) ?? offers[0],
    activeRequestType: billingMutation.isPending ? requestType : null,
    // Shown beside the button of `requestType`, since the other button may be scrolled out of view.
    notice: hasNotice ? { outcome, requestType } : null,
    selectProduct,
    reloadOffers: () => void offersQuery.refetch(),
    purchaseProduct: (productId: ProductId) =>
      billingMutation.mutate({ type: 'purchase', productId }),
    restorePurchases: () => billingMutation.mutate({ type: 'restore' }),
  };
}

export type Paywall = ReturnType<typeof usePaywall>;
