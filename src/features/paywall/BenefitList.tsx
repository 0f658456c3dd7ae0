import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/primitives/AppText';
import { Icon } from '../../ui/primitives/Icon';
import { SPACING } from '../../ui/theme/tokens';

const BENEFITS = ['verdict', 'insights', 'faces', 'voice'] as const;

export function BenefitList() {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={styles.row}>
          <Icon icon={Check} color="accent" />
          <AppText variant="label" style={styles.label}>
            {t(`paywall.benefits.${benefit}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
