import Store from 'lucide-react-native/icons/store';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PRODUCT_IDS } from '../../domain/entitlement/purchase';
import { SPACING } from '../../ui/theme/tokens';
import { OfferRow } from './OfferRow';
import { StoreErrorCard } from './StoreErrorCard';
import type { Paywall } from './usePaywall';

const LOADING_OFFERS = PRODUCT_IDS.map((productId) => ({ productId, displayPrice: null }));

export function OfferList({ paywall }: { paywall: Paywall }) {
  const { t } = useTranslation();
  const { offersStatus, offers, selectedOffer, activeRequestType, selectProduct } = paywall;
  if (offersStatus === 'offline') {
    return (
      <StoreErrorCard
        icon={WifiOff}
        title={t('common.offline')}
        message={t('paywall.offlineMessage')}
      />
    );
  }
  if (offersStatus === 'error') {
    return (
      <StoreErrorCard
        icon={Store}
        title={t('paywall.unavailableTitle')}
        message={t('paywall.unavailableMessage')}
      />
    );
  }
  return (
    <View role="radiogroup" style={styles.list}>
      {(offersStatus === 'pending' ? LOADING_OFFERS : offers).map(({ productId, displayPrice }) => (
        <OfferRow
          key={productId}
          productId={productId}
          displayPrice={displayPrice}
          isSelected={productId === selectedOffer?.productId}
          isDisabled={activeRequestType !== null}
          onSelect={selectProduct}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});
