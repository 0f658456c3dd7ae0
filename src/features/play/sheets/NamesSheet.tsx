import type { BySide } from '../../../domain/game/side';
import { usePlayerSuggestions } from '../../../state/games/playerQueries';
import { useLiveGameActions } from '../../../state/live-game/useLiveGame';
import { useUpdateSettings } from '../../../state/settings/useSettings';
import { PlayerNamesSheet } from '../../../ui/players/PlayerNamesSheet';

export function NamesSheet({ names, onClose }: { names: BySide<string>; onClose: () => void }) {
  const { dispatchCommand } = useLiveGameActions();
  const updateSettings = useUpdateSettings();
  const suggestions = usePlayerSuggestions();

  function saveNames(playerNames: BySide<string>) {
    dispatchCommand({ type: 'setNames', names: playerNames });
    updateSettings({ playerNames });
    onClose();
  }

  return (
    <PlayerNamesSheet
      names={names}
      suggestions={suggestions}
      onSave={saveNames}
      onClose={onClose}
    />
  );
}
