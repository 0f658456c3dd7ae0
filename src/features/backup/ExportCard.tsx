import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import type { useBackupExport } from '../../state/backup/useBackupExport';
import { useGameCountQuery } from '../../state/games/gameQueries';
import { useSetting } from '../../state/settings/useSettings';
import { AppText } from '../../ui/primitives/AppText';
import { Button } from '../../ui/primitives/Button';
import { Card } from '../../ui/primitives/Card';
import { Notice } from '../../ui/primitives/Notice';
import { TaskProgress } from '../../ui/primitives/TaskProgress';
import { SPACING } from '../../ui/theme/tokens';

export function ExportCard({
  progress,
  hasFailed,
  startExport,
  cancelExport,
}: ReturnType<typeof useBackupExport>) {
  const { t } = useTranslation();
  const { formatDay, joinDetails } = useFormatters();
  const { data: gameCount } = useGameCountQuery();
  const lastBackupAt = useSetting('lastBackupAt');
  return (
    <Card>
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          {t('backup.localOnlyTitle')}
        </AppText>
        <AppText variant="label" color="textMuted">
          {joinDetails([
            gameCount === undefined ? null : t('chess.gameCount', { count: gameCount }),
            lastBackupAt === null
              ? t('backup.neverExported')
              : t('backup.lastExport', { day: formatDay(Date.parse(lastBackupAt)) }),
          ])}
        </AppText>
      </View>
      {hasFailed && <Notice tone="error" title={t('backup.exportFailed')} />}
      {progress === null ? (
        <Button label={t('backup.export')} icon={Share} onPress={startExport} />
      ) : (
        <TaskProgress label={t('backup.exporting')} progress={progress} onCancel={cancelExport} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
});
