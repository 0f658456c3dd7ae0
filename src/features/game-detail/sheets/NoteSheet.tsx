import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { GameRecord } from '../../../domain/game/gameRecord';
import { useSaveGameMutation } from '../../../state/games/gameQueries';
import { TextField } from '../../../ui/primitives/TextField';
import { FormSheet } from '../../../ui/sheets/FormSheet';

const MAX_NOTE_LENGTH = 5_000;

export function NoteSheet({ record, onClose }: { record: GameRecord; onClose: () => void }) {
  const { t } = useTranslation();
  const saveMutation = useSaveGameMutation();
  const [note, setNote] = useState(record.game.note);
  // `maxLength` would cut pasted text without telling the user.
  const isTooLong = note.trim().length > MAX_NOTE_LENGTH;

  function saveNote() {
    if (!isTooLong) {
      const game = { ...record.game, note: note.trim() };
      saveMutation.mutate({ ...record, game }, { onSuccess: onClose });
    }
  }

  return (
    <FormSheet
      title={t(record.game.note === '' ? 'gameDetail.addNote' : 'gameDetail.editNote')}
      hasChanges={note !== record.game.note}
      isSaving={saveMutation.isPending}
      hasSaveFailed={saveMutation.isError}
      onSave={saveNote}
      onClose={onClose}
    >
      <TextField
        label={t('gameDetail.note')}
        placeholder={t('gameDetail.notePlaceholder')}
        value={note}
        onChangeText={setNote}
        error={isTooLong ? t('gameDetail.noteTooLong', { maxLength: MAX_NOTE_LENGTH }) : undefined}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
