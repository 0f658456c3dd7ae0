import Ban from 'lucide-react-native/icons/ban';
import Handshake from 'lucide-react-native/icons/handshake';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type GameOutcome, getWinResult } from '../../../domain/game/game';
import { type BySide, type Side, SIDES } from '../../../domain/game/side';
import { getPlayerLabel } from '../../../i18n/gameLabels';
import { useLiveGameActions } from '../../../state/live-game/useLiveGame';
import { Button } from '../../../ui/primitives/Button';
import { DividedList } from '../../../ui/primitives/Card';
import { ListRow } from '../../../ui/primitives/ListRow';
import { Sheet } from '../../../ui/sheets/Sheet';
import { SPACING } from '../../../ui/theme/tokens';
import { WinnerTile } from './WinnerTile';

const WIN_TERMINATIONS = ['resign', 'checkmate'] as const;
const DRAW_TERMINATIONS = [
  'draw',
  'stalemate',
  'threefoldRepetition',
  'insufficientMaterial',
  'fiftyMoves',
] as const;

interface EndSheetProps {
  names: BySide<string>;
  onLeave: () => void;
  onClose: () => void;
}

/** Asks for the result, then for its reason. */
export function EndSheet({ names, onLeave, onClose }: EndSheetProps) {
  const { t } = useTranslation();
  const { dispatchCommand, abandonGame } = useLiveGameActions();
  const [choice, setChoice] = useState<Side | 'draw' | null>(null);

  function getWinnerLabel(side: Side): string {
    return t('result.wins', { name: getPlayerLabel(t, names[side], side) });
  }

  if (choice !== null) {
    const outcomes: GameOutcome[] =
      choice === 'draw'
        ? DRAW_TERMINATIONS.map((termination) => ({ result: '1/2-1/2', termination }))
        : WIN_TERMINATIONS.map((termination) => ({ result: getWinResult(choice), termination }));
    return (
      <Sheet
        title={choice === 'draw' ? t('result.draw') : getWinnerLabel(choice)}
        message={t('play.end.reasonQuestion')}
        onClose={onClose}
      >
        <DividedList>
          {outcomes.map((outcome) => (
            <ListRow
              key={outcome.termination}
              title={t(`chess.termination.${outcome.termination}`)}
              onPress={() => dispatchCommand({ type: 'end', outcome })}
            />
          ))}
        </DividedList>
        <Button label={t('common.back')} variant="secondary" onPress={() => setChoice(null)} />
      </Sheet>
    );
  }

  return (
    <Sheet title={t('play.end.title')} onClose={onClose}>
      <View style={styles.results}>
        <View style={styles.winners}>
          {SIDES.map((side) => (
            <WinnerTile
              key={side}
              side={side}
              label={getWinnerLabel(side)}
              onPress={() => setChoice(side)}
            />
          ))}
        </View>
        <Button
          label={t('result.draw')}
          icon={Handshake}
          variant="secondary"
          onPress={() => setChoice('draw')}
        />
      </View>
      <DividedList>
        <ListRow
          title={t('play.leave.confirm')}
          subtitle={t('play.leave.message')}
          icon={Hourglass}
          accessory={null}
          onPress={onLeave}
        />
        <ListRow
          title={t('play.end.abandon')}
          subtitle={t('play.end.abandonHint')}
          icon={Ban}
          color="error"
          accessory={null}
          onPress={abandonGame}
        />
      </DividedList>
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  results: { gap: SPACING.sm },
  winners: { flexDirection: 'row', gap: SPACING.sm },
});
