import { useTranslation } from 'react-i18next';

import { MAX_BACKUP_SIZE_MB } from '../../domain/backup/backup';
import type { ImportState } from '../../state/backup/useBackupImport';
import { OpenDiaryButton } from '../../ui/games/OpenDiaryButton';
import { Notice } from '../../ui/primitives/Notice';

/** The outcome of the last import, if it has one. */
export function ImportNotice({ state }: { state: ImportState }) {
  const { t } = useTranslation();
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
        <OpenDiaryButton />
      </Notice>
    );
  }
  return null;
}
