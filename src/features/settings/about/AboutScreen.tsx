import { useRouter } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../state/useAppRuntime';
import { PieceImage } from '../../../ui/board/PieceImage';
import { AppText } from '../../../ui/primitives/AppText';
import { Card, ListCard } from '../../../ui/primitives/Card';
import { ListRow } from '../../../ui/primitives/ListRow';
import { Screen } from '../../../ui/screen/Screen';
import { StackHeader } from '../../../ui/screen/StackHeader';
import { BRAND_COLORS, RADIUS, SPACING } from '../../../ui/theme/tokens';
import { LicenseList } from './LicenseList';

export function AboutScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { appVersion } = useServices();
  return (
    <Screen header={<StackHeader title={t('settings.about')} />}>
      <View style={styles.identity}>
        <View aria-hidden style={styles.appIcon}>
          <PieceImage type="n" color="w" size={64} />
        </View>
        <AppText variant="title" align="center">
          {t('common.appName')}
        </AppText>
        <AppText variant="label" color="textMuted" align="center">
          {t('about.version', { version: appVersion })}
        </AppText>
        <AppText variant="label" color="textMuted" align="center">
          {t('about.tagline')}
        </AppText>
      </View>
      <ListCard>
        <ListRow
          title={t('legal.terms')}
          icon={FileText}
          onPress={() => router.navigate('/terms')}
        />
        <ListRow
          title={t('legal.privacy')}
          icon={ShieldCheck}
          onPress={() => router.navigate('/privacy')}
        />
      </ListCard>
      <AppText role="heading" variant="title">
        {t('about.data')}
      </AppText>
      <Card>
        <AppText variant="label">{t('about.openingsCredit')}</AppText>
      </Card>
      <LicenseList group="fonts" />
      <LicenseList group="libraries" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.md },
  appIcon: {
    marginBottom: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: BRAND_COLORS.green,
  },
});
