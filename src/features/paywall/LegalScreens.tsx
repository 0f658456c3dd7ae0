import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../ui/primitives/AppText';
import { Card } from '../../ui/primitives/Card';
import { Screen } from '../../ui/screen/Screen';
import { StackHeader } from '../../ui/screen/StackHeader';
import { SPACING } from '../../ui/theme/tokens';

const SECTIONS = {
  terms: ['use', 'payment', 'expiry'],
  privacy: ['storage', 'sharing', 'providers'],
} as const;

function LegalScreen({ page }: { page: keyof typeof SECTIONS }) {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t(`legal.${page}`)} leaveAction="close" />}>
      {SECTIONS[page].map((section) => (
        <Card key={section} style={styles.section}>
          <AppText role="heading" variant="title">
            {t(`legal.${section}.title`)}
          </AppText>
          <AppText color="textMuted">{t(`legal.${section}.text`)}</AppText>
        </Card>
      ))}
    </Screen>
  );
}

export function TermsScreen() {
  return <LegalScreen page="terms" />;
}

export function PrivacyScreen() {
  return <LegalScreen page="privacy" />;
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
