import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimeControl } from '../../domain/time-control/timeControl';
import { getControlLabel } from '../../i18n/gameLabels';
import type { ImportPreview } from '../../state/pgn/previewImport';
import { useCustomControlsQuery } from '../../state/timeControlQueries';
import { Button } from '../../ui/primitives/Button';
import { CountTiles } from '../../ui/primitives/CountTiles';
import { ListRow } from '../../ui/primitives/ListRow';
import { Notice } from '../../ui/primitives/Notice';
import { Sheet } from '../../ui/sheets/Sheet';
import { ControlPickerSheet } from '../../ui/time-control/ControlPickerSheet';
import { ArchiveFullNotice } from './ArchiveFullNotice';

interface PreviewSheetProps {
  preview: ImportPreview;
  hasImportFailed: boolean;
  fallbackControl: TimeControl | null;
  onChooseControl: (control: TimeControl) => void;
  onImport: () => void;
  onClose: () => void;
}

export function PreviewSheet({
  preview: { candidates, skippedGames },
  hasImportFailed,
  fallbackControl,
  onChooseControl,
  onImport,
  onClose,
}: PreviewSheetProps) {
  const { t } = useTranslation();
  const { data: customControls = [] } = useCustomControlsQuery();
  const [isChoosingControl, setIsChoosingControl] = useState(false);
  if (isChoosingControl) {
    return (
      <ControlPickerSheet
        customControls={customControls}
        message={t('pgn.control.fitNote')}
        onSelect={onChooseControl}
        onClose={() => setIsChoosingControl(false)}
      />
    );
  }
  const duplicateCount = skippedGames.filter(({ reason }) => reason === 'duplicate').length;
  const unknownControlCount = candidates.filter(({ control }) => control === null).length;
  return (
    <Sheet
      title={t('pgn.previewTitle', { count: candidates.length + skippedGames.length })}
      onClose={onClose}
    >
      <CountTiles
        tiles={[
          { count: candidates.length, label: t('backup.newGames') },
          { count: duplicateCount, label: t('pgn.duplicates') },
          { count: skippedGames.length - duplicateCount, label: t('pgn.skipped') },
        ]}
      />
      {unknownControlCount > 0 && (
        <ListRow
          icon={Timer}
          title={fallbackControl ? getControlLabel(t, fallbackControl) : t('pgn.control.title')}
          subtitle={t('pgn.control.unknownCount', { count: unknownControlCount })}
          onPress={() => setIsChoosingControl(true)}
        />
      )}
      <ArchiveFullNotice skippedGames={skippedGames} />
      {hasImportFailed && <Notice tone="error" title={t('backup.restoreFailed')} />}
      <Button label={t('pgn.import', { count: candidates.length })} onPress={onImport} />
      <Button label={t('common.cancel')} variant="mutedLink" onPress={onClose} />
    </Sheet>
  );
}
