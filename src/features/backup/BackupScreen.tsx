import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';

import { useBackupExport } from '../../state/backup/useBackupExport';
import { useBackupImport } from '../../state/backup/useBackupImport';
import { useGameCountQuery } from '../../state/games/gameQueries';
import { Button } from '../../ui/primitives/Button';
import { ListCard } from '../../ui/primitives/Card';
import { ListRow } from '../../ui/primitives/ListRow';
import { Screen } from '../../ui/screen/Screen';
import { StackHeader } from '../../ui/screen/StackHeader';
import { Footnote } from '../../ui/transfer/Footnote';
import { ProgressSheet } from '../../ui/transfer/ProgressSheet';
import { ArchiveCard } from './ArchiveCard';
import { ExportAction } from './ExportAction';
import { ImportNotice } from './ImportNotice';
import { PreviewSheet } from './PreviewSheet';

export function BackupScreen() {
  const { t } = useTranslation();
  const backupExport = useBackupExport();
  const { state, progress, pickBackup, restorePreview, cancelTask, resetImport } =
    useBackupImport();
  const { data: gameCount } = useGameCountQuery();
  // An empty archive usually means a new phone.
  const isImportPrimary = gameCount === 0;
  // A restore would change the archive between two batches of the export.
  const isImportDisabled = backupExport.progress !== null;
  const startImport = () => void pickBackup();

  return (
    <Screen header={<StackHeader title={t('backup.title')} />}>
      <ArchiveCard gameCount={gameCount}>
        {isImportPrimary && (
          <Button
            label={t('backup.import')}
            icon={Download}
            isDisabled={isImportDisabled}
            onPress={startImport}
          />
        )}
        <ExportAction
          backupExport={backupExport}
          variant={isImportPrimary ? 'secondary' : 'primary'}
        />
      </ArchiveCard>
      {!isImportPrimary && (
        <ListCard>
          <ListRow
            title={t('backup.import')}
            icon={Download}
            disabled={isImportDisabled}
            onPress={startImport}
          />
        </ListCard>
      )}
      <ImportNotice state={state} />
      <Footnote icon={CloudOff} text={t('backup.cloudNote')} />
      {progress !== null && (
        <ProgressSheet
          title={t('backup.import')}
          label={state.status === 'preview' ? t('backup.restoring') : t('backup.checking')}
          progress={progress}
          onCancel={cancelTask}
        />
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
