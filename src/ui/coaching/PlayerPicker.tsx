import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Player } from '../../domain/diary/player';
import { PickerChip } from './PickerChip';

interface PlayerPickerProps {
  players: readonly Player[];
  /** Null is Everyone. */
  playerKey: string | null;
  allowsEveryone: boolean;
  onSelect: (playerKey: string | null) => void;
}

/** Renders nothing without a named player. */
export function PlayerPicker({ players, playerKey, allowsEveryone, onSelect }: PlayerPickerProps) {
  const { t } = useTranslation();
  const playerOptions = useMemo(() => {
    // Thousands of imported players share a few game counts, so each count is translated once.
    const gameCounts = [...new Set(players.map(({ gameCount }) => gameCount))];
    const countLabels = new Map(
      gameCounts.map((count) => [count, t('chess.gameCount', { count })]),
    );
    return players.map(({ key, name, gameCount }) => ({
      value: key,
      label: name,
      description: countLabels.get(gameCount),
    }));
  }, [players, t]);
  if (players.length === 0) {
    return null;
  }
  const everyoneOption = { value: null, label: t('insights.everyone') };
  return (
    <PickerChip
      title={t('diary.player')}
      options={allowsEveryone ? [everyoneOption, ...playerOptions] : playerOptions}
      selectedValue={playerKey}
      onSelect={onSelect}
    />
  );
}
