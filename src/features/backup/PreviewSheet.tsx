import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupPreview, RestoreMode } from '../../domain/backup/backup';
import { useFormatters } from '../../i18n/useFormatters';
import { AppText } from '../../ui/primitives/AppText';
import { Button } from '../../ui/primitives/Button';
import { CountTiles } from '../../ui/primitives/CountTiles';
import { Notice } from '../../ui/primitives/Notice';
import { Sheet } from '../../ui/sheets/Sheet';
import { ReplaceConfirmSheet } from './ReplaceConfirmSheet';

interface PreviewSheetProps {
  preview: BackupPreview;
  hasRestoreFailed: boolean;
  onRestore: (mode: RestoreMode) => void;
  onClose: () => void;
}

export function PreviewSheet({ preview, hasRestoreFailed, onRestore, onClose }: PreviewSheetProps) {
  const { t } = useTranslation();
  const { formatDate, joinDetails } = useFormatters();
  const [isConfirmingReplace, setIsConfirmingReplace] = useState(false);
  const { records, controls, budgets, exportedAt } = preview.backup;
  const { newGameCount, removedGameCount } = preview.comparison;
  if (isConfirmingReplace) {
    return (
      <ReplaceConfirmSheet
        comparison={preview.comparison}
        onConfirm={() => onRestore('replace')}
        onCancel={() => setIsConfirmingReplace(false)}
      />
    );
  }
  return (
    <Sheet
      title={t('backup.previewTitle', { count: records.length })}
      message={joinDetails([
        formatDate(Date.parse(exportedAt), 'fullDate'),
        budgets.length > 0 ? t('backup.budgetCount', { count: budgets.length }) : null,
      ])}
      onClose={onClose}
    >
      <CountTiles
        tiles={[
          { count: newGameCount, label: t('backup.newGames') },
          { count: records.length - newGameCount, label: t('backup.existingGames') },
          { count: controls.length, label: t('backup.controls') },
        ]}
      />
      {hasRestoreFailed && <Notice tone="error" title={t('backup.restoreFailed')} />}
      <Button
        label={
          newGameCount > 0 ? t('backup.mergeGames', { count: newGameCount }) : t('backup.merge')
        }
        onPress={() => onRestore('merge')}
      />
      <Button
        label={t('backup.replace')}
        variant="destructive"
        onPress={() => setIsConfirmingReplace(true)}
      />
      {removedGameCount > 0 && (
        <AppText variant="caption" color="textMuted" align="center">
          {t('backup.replaceWarning', { count: removedGameCount })}
        </AppText>
      )}
      {/* Also keeps Replace clear of its confirmation button, which a double tap would press. */}
      <Button label={t('common.cancel')} variant="mutedLink" onPress={onClose} />
    </Sheet>
  );
}
