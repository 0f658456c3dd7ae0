import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../ui/primitives/AppText';
import { Button } from '../../ui/primitives/Button';
import { Screen } from '../../ui/screen/Screen';
import { StackHeader } from '../../ui/screen/StackHeader';
import { SPACING } from '../../ui/theme/tokens';
import { BenefitList } from './BenefitList';
import { FacePreviewStack } from './FacePreviewStack';
import { OfferList } from './OfferList';
import { PaywallFooter } from './PaywallFooter';
import { PaywallNotice } from './PaywallNotice';
import { usePaywall } from './usePaywall';

/** Below this window height divided by the font scale, the previews would hide a price. */
const MIN_HEIGHT_FOR_PREVIEWS = 760;

/** Below this window height divided by the font scale, the footer scrolls with the content. */
const MIN_HEIGHT_FOR_FIXED_FOOTER = 600;

export function OffersView({ faceId }: { faceId?: string }) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const paywall = usePaywall();
  const { notice } = paywall;
  const isCompact = height / fontScale < MIN_HEIGHT_FOR_PREVIEWS;
  const isFooterFixed = height / fontScale >= MIN_HEIGHT_FOR_FIXED_FOOTER;
  return (
    <Screen
      header={
        <StackHeader leaveAction="close">
          <Button
            variant="mutedLink"
            label={t('paywall.restore')}
            isBusy={paywall.activeRequestType === 'restore'}
            isDisabled={paywall.offersStatus === 'offline' || paywall.activeRequestType !== null}
            onPress={paywall.restorePurchases}
          />
        </StackHeader>
      }
      footer={isFooterFixed && <PaywallFooter paywall={paywall} />}
    >
      {notice?.requestType === 'restore' && <PaywallNotice outcome={notice.outcome} />}
      <View style={styles.content}>
        {!isCompact && notice === null && <FacePreviewStack faceId={faceId} />}
        <AppText role="heading" variant={isCompact ? 'title' : 'headline'} align="center">
          {t('paywall.title')}
        </AppText>
        <BenefitList />
        <OfferList paywall={paywall} />
      </View>
      {!isFooterFixed && <PaywallFooter paywall={paywall} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
});
