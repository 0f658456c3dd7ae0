import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { DiaryFilter } from '../../domain/diary/diaryFilter';
import { useListGameIds } from '../../state/games/diaryQueries';
import { useExportPgn } from '../../state/pgn/useExportPgn';
import { IconButton } from '../../ui/primitives/IconButton';
import { type MenuItem, MenuSheet } from '../../ui/sheets/MenuSheet';
import { ProgressSheet } from '../../ui/transfer/ProgressSheet';

interface DiaryMenuProps {
  filter: DiaryFilter;
  onOpenPlayers: () => void;
  onOpenImport: () => void;
  onStartEditing: () => void;
}

export function DiaryMenu({ filter, onOpenPlayers, onOpenImport, onStartEditing }: DiaryMenuProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const listGameIds = useListGameIds();
  const { exportGames, progress, cancelExport } = useExportPgn();
  const items: MenuItem[] = [
    {
      label: t('players.title'),
      description: t('players.description'),
      icon: Users,
      onSelect: onOpenPlayers,
    },
    { label: t('diary.importGames'), icon: FileDown, onSelect: onOpenImport },
    {
      label: t('pgn.export.action'),
      description: t('diary.exportPgnDescription'),
      icon: FileUp,
      onSelect: () => exportGames(() => listGameIds(filter)),
    },
    { label: t('diary.deleteGames'), icon: Trash2, isDestructive: true, onSelect: onStartEditing },
  ];

  function openMenu() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.more')} onPress={openMenu} />
      {isOpen && (
        <MenuSheet title={t('app.tabs.diary')} items={items} onClose={() => setIsOpen(false)} />
      )}
      {progress !== null && (
        <ProgressSheet
          title={t('pgn.export.action')}
          label={t('backup.exporting')}
          progress={progress}
          onCancel={cancelExport}
        />
      )}
    </>
  );
}
