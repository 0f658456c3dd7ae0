import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BackupComparison } from '../../domain/backup/backup';
import { useFormatters } from '../../i18n/useFormatters';
import { AppText } from '../../ui/primitives/AppText';
import { DividedList } from '../../ui/primitives/Card';
import { ConfirmSheet } from '../../ui/sheets/ConfirmSheet';
import { SPACING } from '../../ui/theme/tokens';

const COUNT_NAMES = [
  'removedGameCount',
  'overwrittenGameCount',
  'removedControlCount',
  'removedBudgetCount',
] as const;

interface ReplaceConfirmSheetProps {
  comparison: BackupComparison;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ReplaceConfirmSheet({ comparison, ...sheetProps }: ReplaceConfirmSheetProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <ConfirmSheet
      title={t('backup.replaceTitle')}
      message={t('backup.replaceMessage')}
      confirmLabel={t('backup.confirmReplace')}
      isDestructive
      {...sheetProps}
    >
      <DividedList>
        {COUNT_NAMES.map((countName) => (
          <View key={countName} accessible role="listitem" style={styles.row}>
            <AppText style={styles.label}>{t(`backup.${countName}`)}</AppText>
            <AppText
              variant="numeralSmall"
              color={comparison[countName] > 0 ? 'error' : 'textMuted'}
            >
              {formatNumber(comparison[countName])}
            </AppText>
          </View>
        ))}
      </DividedList>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  label: { flex: 1 },
});
