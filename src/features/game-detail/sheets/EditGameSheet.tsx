import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type GameOutcome, getPlayerNames } from '../../../domain/game/game';
import type { GameRecord } from '../../../domain/game/gameRecord';
import { normalizePlayerName } from '../../../domain/game/playerName';
import { useSaveGameMutation } from '../../../state/games/gameQueries';
import { usePlayerSuggestions } from '../../../state/games/playerQueries';
import { PlayerNameFields } from '../../../ui/players/PlayerNameFields';
import { FormSheet } from '../../../ui/sheets/FormSheet';
import { OutcomeFields } from './OutcomeFields';

export function EditGameSheet({ record, onClose }: { record: GameRecord; onClose: () => void }) {
  const { whiteName, blackName, result, termination } = record.game;
  const { t } = useTranslation();
  const suggestions = usePlayerSuggestions();
  const saveMutation = useSaveGameMutation();
  const [names, setNames] = useState(getPlayerNames(record.game));
  const [outcome, setOutcome] = useState<GameOutcome>({ result, termination });
  const hasNameChanges = names.white !== whiteName || names.black !== blackName;
  const hasOutcomeChanges = outcome.result !== result || outcome.termination !== termination;

  function saveChanges() {
    const game = {
      ...record.game,
      ...outcome,
      whiteName: normalizePlayerName(names.white),
      blackName: normalizePlayerName(names.black),
    };
    saveMutation.mutate({ ...record, game }, { onSuccess: onClose });
  }

  return (
    <FormSheet
      title={t('gameDetail.edit')}
      hasChanges={hasNameChanges || hasOutcomeChanges}
      isSaving={saveMutation.isPending}
      hasSaveFailed={saveMutation.isError}
      onSave={saveChanges}
      onClose={onClose}
    >
      <PlayerNameFields names={names} onChange={setNames} suggestions={suggestions} />
      <OutcomeFields savedGame={record.game} outcome={outcome} onChange={setOutcome} />
    </FormSheet>
  );
}
