import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/primitives/AppText';
import { Button } from '../../ui/primitives/Button';
import { Card } from '../../ui/primitives/Card';
import { Screen } from '../../ui/screen/Screen';
import { useGoBack } from '../../ui/screen/useGoBack';
import { SPACING } from '../../ui/theme/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { BenefitList } from './BenefitList';
import { FacePreviewStack } from './FacePreviewStack';

export function SuccessView({ faceId }: { faceId?: string }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  useAnnouncement(t('paywall.successTitle'));
  return (
    <Screen footer={<Button label={t('common.done')} onPress={goBack} />}>
      <View style={styles.content}>
        <FacePreviewStack faceId={faceId} />
        <View style={styles.heading}>
          <AppText role="heading" variant="largeTitle" align="center">
            {t('paywall.successTitle')}
          </AppText>
          <AppText variant="label" color="textMuted" align="center">
            {t('paywall.successMessage')}
          </AppText>
        </View>
        <Card>
          <BenefitList />
        </Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl, paddingTop: SPACING.lg },
  heading: { gap: SPACING.xs },
});
