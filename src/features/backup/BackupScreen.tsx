import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBackupExport } from '../../state/backup/useBackupExport';
import { useBackupImport } from '../../state/backup/useBackupImport';
import { AppText } from '../../ui/primitives/AppText';
import { ListCard } from '../../ui/primitives/Card';
import { Icon } from '../../ui/primitives/Icon';
import { ListRow } from '../../ui/primitives/ListRow';
import { TaskProgress } from '../../ui/primitives/TaskProgress';
import { Screen } from '../../ui/screen/Screen';
import { StackHeader } from '../../ui/screen/StackHeader';
import { Sheet } from '../../ui/sheets/Sheet';
import { SPACING } from '../../ui/theme/tokens';
import { ExportCard } from './ExportCard';
import { ImportNotice } from './ImportNotice';
import { PreviewSheet } from './PreviewSheet';

export function BackupScreen() {
  const { t } = useTranslation();
  const backupExport = useBackupExport();
  const { state, progress, pickBackup, restorePreview, cancelTask, resetImport } =
    useBackupImport();
  return (
    <Screen header={<StackHeader title={t('backup.title')} />}>
      <ExportCard {...backupExport} />
      <ListCard>
        <ListRow
          title={t('backup.import')}
          icon={Download}
          // A restore would change the archive between two batches of the export.
          disabled={backupExport.progress !== null}
          onPress={() => void pickBackup()}
        />
      </ListCard>
      <ImportNotice state={state} />
      <View style={styles.note}>
        <Icon icon={CloudOff} color="textMuted" />
        <AppText variant="caption" color="textMuted" style={styles.noteText}>
          {t('backup.cloudNote')}
        </AppText>
      </View>
      {progress !== null && (
        <Sheet title={t('backup.import')} onClose={cancelTask}>
          <TaskProgress
            label={state.status === 'preview' ? t('backup.restoring') : t('backup.checking')}
            progress={progress}
            onCancel={cancelTask}
          />
        </Sheet>
      )}
      {progress === null && state.status === 'preview' && (
        <PreviewSheet
          preview={state.preview}
          hasRestoreFailed={state.hasRestoreFailed}
          onRestore={(mode) => void restorePreview(state.preview, mode)}
          onClose={resetImport}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  noteText: { flex: 1 },
});
