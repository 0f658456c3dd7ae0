import ListPlus from 'lucide-react-native/icons/list-plus';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { canAddMoves } from '../../domain/game/addMoves';
import { getFlagCorrection } from '../../domain/game/flagCorrection';
import { type Game, getPlayerNames } from '../../domain/game/game';
import type { GameRecord } from '../../domain/game/gameRecord';
import { type BySide, type Side, SIDES } from '../../domain/game/side';
import { usePlayerSuggestions } from '../../state/games/playerQueries';
import { useUpdateSettings } from '../../state/settings/useSettings';
import { usePlayerLabels } from '../../ui/charts/useGameText';
import { PlayerNamesSheet } from '../../ui/players/PlayerNamesSheet';
import { ListCard } from '../../ui/primitives/Card';
import { ActionRow } from './ActionRow';
import { OpeningRow } from './OpeningRow';
import { PlayerRow } from './PlayerRow';

interface GameCardProps {
  record: GameRecord;
  hasSaveFailed: boolean;
  onEdit: (changes: Partial<Game>) => void;
  onAddMoves: () => void;
}

/** The players, the opening, and the corrections that the game allows. */
export function GameCard({ record, hasSaveFailed, onEdit, onAddMoves }: GameCardProps) {
  const { t } = useTranslation();
  const { game, board } = record;
  const names = usePlayerLabels(game);
  const suggestions = usePlayerSuggestions();
  const updateSettings = useUpdateSettings();
  const [editedSide, setEditedSide] = useState<Side | null>(null);
  const correction = getFlagCorrection(record);
  const correctionKey = correction?.result === '1/2-1/2' ? 'changeToDraw' : 'changeToWin';

  /** Also names the players of the next game that Home starts. */
  function saveNames(playerNames: BySide<string>) {
    onEdit({ whiteName: playerNames.white, blackName: playerNames.black });
    updateSettings({ playerNames });
    setEditedSide(null);
  }

  return (
    <>
      <ListCard>
        {SIDES.map((side) => (
          <PlayerRow key={side} game={game} side={side} onEditName={() => setEditedSide(side)} />
        ))}
        {board?.opening && <OpeningRow opening={board.opening} />}
        {correction && (
          <ActionRow
            icon={Scale}
            title={t(`result.${correctionKey}`)}
            hint={t(`result.${correctionKey}Hint`, { name: names[correction.opponent] })}
            onPress={() => onEdit({ result: correction.result })}
          />
        )}
        {canAddMoves(game) && (
          <ActionRow
            icon={ListPlus}
            title={t('addMoves.title')}
            hint={t('result.addMovesHint')}
            isDisabled={hasSaveFailed}
            onPress={onAddMoves}
          />
        )}
      </ListCard>
      {editedSide !== null && (
        <PlayerNamesSheet
          names={getPlayerNames(game)}
          suggestions={suggestions}
          initialSide={editedSide}
          onSave={saveNames}
          onClose={() => setEditedSide(null)}
        />
      )}
    </>
  );
}
