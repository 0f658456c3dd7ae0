import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PLAN_BY_PRODUCT_ID } from '../../domain/entitlement/purchase';
import { isolateText } from '../../i18n/bidi';
import { AppText } from '../../ui/primitives/AppText';
import { Button } from '../../ui/primitives/Button';
import { Touchable } from '../../ui/primitives/Touchable';
import { useTheme } from '../../ui/theme/theme';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/tokens';
import { PaywallNotice } from './PaywallNotice';
import type { Paywall } from './usePaywall';

function PrimaryButton({ paywall }: { paywall: Paywall }) {
  const { t } = useTranslation();
  const { direction } = useTheme();
  const { offersStatus, selectedOffer, activeRequestType } = paywall;
  if (offersStatus === 'offline') {
    return null;
  }
  if (selectedOffer === undefined) {
    const isLoading = offersStatus === 'pending';
    return (
      <Button
        label={t(isLoading ? 'common.loading' : 'common.retry')}
        isBusy={isLoading}
        onPress={paywall.reloadOffers}
      />
    );
  }
  const { productId, displayPrice } = selectedOffer;
  return (
    <Button
      label={t(`paywall.buy.${PLAN_BY_PRODUCT_ID[productId]}`, {
        price: isolateText(displayPrice, direction),
      })}
      isBusy={activeRequestType === 'purchase'}
      isDisabled={activeRequestType !== null}
      onPress={() => paywall.purchaseProduct(productId)}
    />
  );
}

function LegalLink({ page }: { page: 'terms' | 'privacy' }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Touchable role="link" onPress={() => router.navigate(`/${page}`)} style={styles.link}>
      <AppText variant="caption" color="textMuted" align="center" style={styles.linkLabel}>
        {t(`legal.${page}`)}
      </AppText>
    </Touchable>
  );
}

export function PaywallFooter({ paywall }: { paywall: Paywall }) {
  const { t } = useTranslation();
  const { notice, selectedOffer } = paywall;
  const isSubscription = selectedOffer !== undefined && selectedOffer.productId !== 'pro_lifetime';
  return (
    <>
      {notice?.requestType === 'purchase' && <PaywallNotice outcome={notice.outcome} />}
      <PrimaryButton paywall={paywall} />
      <View>
        <AppText variant="caption" color="textMuted" align="center">
          {t(isSubscription ? 'paywall.subscriptionTerms' : 'paywall.freeTier')}
        </AppText>
        <View style={styles.links}>
          <LegalLink page="terms" />
          <LegalLink page="privacy" />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
  },
  link: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingTop: SPACING.sm },
  linkLabel: { textDecorationLine: 'underline' },
});
