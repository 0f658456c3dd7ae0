import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { normalizePlayerName } from '../../domain/game/playerName';
import { type BySide, mapSides, type Side, SIDES } from '../../domain/game/side';
import { FormSheet } from '../sheets/FormSheet';
import { PlayerNameFields } from './PlayerNameFields';

interface PlayerNamesSheetProps {
  names: BySide<string>;
  suggestions: readonly string[];
  initialSide?: Side;
  isSaving?: boolean;
  hasSaveFailed?: boolean;
  /** Receives the normalized names. The caller closes the sheet. */
  onSave: (names: BySide<string>) => void;
  onClose: () => void;
}

export function PlayerNamesSheet({
  names,
  suggestions,
  initialSide,
  onSave,
  ...sheetProps
}: PlayerNamesSheetProps) {
  const { t } = useTranslation();
  const [editedNames, setEditedNames] = useState(names);
  const saveNames = () => onSave(mapSides((side) => normalizePlayerName(editedNames[side])));
  return (
    <FormSheet
      title={t('common.players')}
      hasChanges={SIDES.some((side) => editedNames[side] !== names[side])}
      onSave={saveNames}
      {...sheetProps}
    >
      <PlayerNameFields
        names={editedNames}
        onChange={setEditedNames}
        onSubmit={saveNames}
        suggestions={suggestions}
        initialSide={initialSide}
      />
    </FormSheet>
  );
}
