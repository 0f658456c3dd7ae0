import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { ProgressBar } from './ProgressBar';

interface TaskProgressProps {
  label: string;
  progress: number;
  onCancel: () => void;
}

export function TaskProgress({ label, progress, onCancel }: TaskProgressProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.labels}>
        <AppText variant="label" color="textMuted" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="numeralSmall">{formatPercent(progress)}</AppText>
      </View>
      <ProgressBar label={label} progress={progress} />
      <Button
        label={t('common.cancel')}
        variant="secondary"
        onPress={onCancel}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  labels: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
  button: { marginTop: SPACING.sm },
});
