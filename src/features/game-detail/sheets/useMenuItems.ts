import FileUp from 'lucide-react-native/icons/file-up';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Timer from 'lucide-react-native/icons/timer';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import type { Game } from '../../../domain/game/game';
import { useDeleteGame } from '../../../state/games/useDeleteGame';
import { useExportPgn } from '../../../state/pgn/useExportPgn';
import { useGoBack } from '../../../ui/screen/useGoBack';
import type { MenuItem } from '../../../ui/sheets/MenuSheet';
import type { SheetName } from './sheetName';

export function useMenuItems(
  game: Game,
  openSheet: (sheetName: SheetName) => void,
  openMoveEditor: () => void,
): MenuItem[] {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const deleteGame = useDeleteGame();
  const { exportGames } = useExportPgn();
  const hasMoves = game.sanMoves.length > 0;

  // Leaving first keeps the not-found state out of the closing transition.
  function leaveAndDeleteGame() {
    goBack();
    void deleteGame(game.id);
  }

  return [
    { label: t('gameDetail.edit'), icon: Pencil, onSelect: () => openSheet('edit') },
    {
      label: t(game.note === '' ? 'gameDetail.addNote' : 'gameDetail.editNote'),
      icon: NotebookPen,
      onSelect: () => openSheet('note'),
    },
    hasMoves &&
      game.importedTags === null && {
        label: t('gameDetail.editMoves'),
        icon: ListOrdered,
        onSelect: openMoveEditor,
      },
    game.controlSnapshot === null && {
      label: t('pgn.control.title'),
      icon: Timer,
      onSelect: () => openSheet('control'),
    },
    hasMoves && {
      label: t('pgn.export.action'),
      icon: FileUp,
      onSelect: () => exportGames([game.id]),
    },
    { label: t('common.delete'), icon: Trash2, isDestructive: true, onSelect: leaveAndDeleteGame },
  ].filter((item) => item !== false);
}
