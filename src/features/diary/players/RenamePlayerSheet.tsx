import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findMergeTarget, type Player } from '../../../domain/diary/player';
import { MAX_PLAYER_NAME_LENGTH, normalizePlayerName } from '../../../domain/game/playerName';
import { useRenamePlayerMutation } from '../../../state/games/playerQueries';
import { TextField } from '../../../ui/primitives/TextField';
import { ConfirmSheet } from '../../../ui/sheets/ConfirmSheet';
import { FormSheet } from '../../../ui/sheets/FormSheet';

interface RenamePlayerSheetProps {
  player: Player;
  players: readonly Player[];
  onClose: () => void;
}

export function RenamePlayerSheet({ player, players, onClose }: RenamePlayerSheetProps) {
  const { t } = useTranslation();
  const mutation = useRenamePlayerMutation();
  const [text, setText] = useState(player.name);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [mergeTarget, setMergeTarget] = useState<Player | null>(null);
  const typedName = normalizePlayerName(text);
  const cancelMerge = () => setMergeTarget(null);

  function saveName(newName: string) {
    mutation.mutate(
      { playerKey: player.key, newName },
      { onSuccess: onClose, onError: cancelMerge },
    );
  }

  function submitForm() {
    setHasSubmitted(true);
    const target = findMergeTarget(players, { playerKey: player.key, newName: typedName });
    if (target !== null) {
      setMergeTarget(target);
    } else if (typedName !== '') {
      saveName(typedName);
    }
  }

  if (mergeTarget !== null) {
    return (
      <ConfirmSheet
        title={t('players.mergeTitle', { source: player.name, target: mergeTarget.name })}
        message={t('players.mergeMessage', { count: player.gameCount, target: mergeTarget.name })}
        confirmLabel={t('players.merge')}
        isBusy={mutation.isPending}
        onConfirm={() => saveName(mergeTarget.name)}
        onCancel={cancelMerge}
      />
    );
  }
  return (
    <FormSheet
      title={t('players.renameTitle')}
      message={t('players.renameMessage')}
      hasChanges={text !== player.name}
      isSaving={mutation.isPending}
      hasSaveFailed={mutation.isError}
      onSave={submitForm}
      onClose={onClose}
    >
      <TextField
        label={t('players.name')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitForm}
        error={hasSubmitted && typedName === '' ? t('players.nameRequired') : undefined}
        maxLength={MAX_PLAYER_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        autoFocus
      />
    </FormSheet>
  );
}
