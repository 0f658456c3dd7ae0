import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet } from 'react-native';

import type { DiaryFilter } from '../../domain/diary/diaryFilter';
import { useListGameIds } from '../../state/games/diaryQueries';
import { useExportPgn } from '../../state/pgn/useExportPgn';
import { IconButton } from '../../ui/primitives/IconButton';
import { type MenuItem, MenuSheet } from '../../ui/sheets/MenuSheet';
import { useTheme } from '../../ui/theme/theme';
import { MIN_TOUCH_SIZE } from '../../ui/theme/tokens';

interface DiaryMenuProps {
  filter: DiaryFilter;
  onOpenPlayers: () => void;
  onStartEditing: () => void;
}

export function DiaryMenu({ filter, onOpenPlayers, onStartEditing }: DiaryMenuProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const listGameIds = useListGameIds();
  const { exportGames, isExporting } = useExportPgn();
  const items: MenuItem[] = [
    {
      label: t('players.title'),
      description: t('players.description'),
      icon: Users,
      onSelect: onOpenPlayers,
    },
    {
      label: t('pgn.export.action'),
      description: t('diary.exportPgnDescription'),
      icon: Share,
      onSelect: () => exportGames(() => listGameIds(filter)),
    },
    { label: t('diary.deleteGames'), icon: Trash2, isDestructive: true, onSelect: onStartEditing },
  ];

  function openMenu() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  if (isExporting) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.accent}
        style={styles.spinner}
      />
    );
  }
  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.more')} onPress={openMenu} />
      {isOpen && (
        <MenuSheet title={t('app.tabs.diary')} items={items} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { width: MIN_TOUCH_SIZE },
});
