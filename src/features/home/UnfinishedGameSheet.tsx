import { useRouter } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Play from 'lucide-react-native/icons/play';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { useLiveGameActions } from '../../state/live-game/useLiveGame';
import { MenuSheet } from '../../ui/sheets/MenuSheet';

interface UnfinishedGameSheetProps {
  /** Starts the new game, which saves a game that is still in progress. */
  onStart: () => void;
  onClose: () => void;
}

export function UnfinishedGameSheet({ onStart, onClose }: UnfinishedGameSheetProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { discardGame } = useLiveGameActions();

  function discardAndStartGame() {
    discardGame();
    onStart();
  }

  return (
    <MenuSheet
      title={t('home.draft.conflictTitle')}
      items={[
        { label: t('home.draft.resume'), icon: Play, onSelect: () => router.navigate('/play') },
        {
          label: t('home.draft.saveAndStart'),
          description: t('home.draft.saveHint'),
          icon: BookOpen,
          onSelect: onStart,
        },
        {
          label: t('home.draft.discardAndStart'),
          icon: Trash2,
          isDestructive: true,
          onSelect: discardAndStartGame,
        },
      ]}
      onClose={onClose}
    />
  );
}
