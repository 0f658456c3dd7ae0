import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MAX_BACKUP_SIZE_MB } from '../../domain/backup/backup';
import type { ImportState } from '../../state/backup/useBackupImport';
import { Button } from '../../ui/primitives/Button';
import { Notice } from '../../ui/primitives/Notice';

/** The outcome of the last import, if it has one. */
export function ImportNotice({ state }: { state: ImportState }) {
  const { t } = useTranslation();
  const router = useRouter();
  if (state.status === 'rejected') {
    const { code, path } = state;
    return (
      <Notice
        tone="error"
        title={t(`backup.error.${code}.title`)}
        message={t(`backup.error.${code}.message`, { path, maxSizeMb: MAX_BACKUP_SIZE_MB })}
      />
    );
  }
  if (state.status === 'done') {
    return (
      <Notice tone="success" title={t(`backup.done.${state.mode}`, { count: state.gameCount })}>
        <Button label={t('backup.openDiary')} onPress={() => router.dismissTo('/diary')} />
      </Notice>
    );
  }
  return null;
}
