import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Side } from '../../domain/game/side';
import { getPlayerLabel } from '../../i18n/gameLabels';
import { usePlayerSuggestions } from '../../state/games/playerQueries';
import { useSetting, useUpdateSettings } from '../../state/settings/useSettings';
import { PlayerNamesSheet } from '../../ui/players/PlayerNamesSheet';
import { AppText } from '../../ui/primitives/AppText';
import { SideDot } from '../../ui/primitives/SideDot';
import { Touchable } from '../../ui/primitives/Touchable';
import { BRAND_COLORS, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme/tokens';

function PlayerButton({ side, name, onPress }: { side: Side; name: string; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t(`home.playerName.${side}`)}
      aria-valuetext={name}
      onPress={onPress}
      style={styles.player}
    >
      <SideDot side={side} />
      <AppText
        variant={name === '' ? 'labelMedium' : 'bodyMedium'}
        adjustsFontSizeToFit={name === ''}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.name}
      >
        {getPlayerLabel(t, name, side)}
      </AppText>
    </Touchable>
  );
}

/** The optional names for the next game. */
export function PlayerButtons() {
  const { t } = useTranslation();
  const names = useSetting('playerNames');
  const updateSettings = useUpdateSettings();
  const suggestions = usePlayerSuggestions();
  const [editedSide, setEditedSide] = useState<Side | null>(null);
  return (
    <View style={styles.row}>
      <PlayerButton side="white" name={names.white} onPress={() => setEditedSide('white')} />
      {names.white === '' && names.black === '' ? (
        <Touchable
          aria-label={t('common.players')}
          onPress={() => setEditedSide('white')}
          style={styles.middleButton}
        >
          <Pencil size={18} color={BRAND_COLORS.mint} />
        </Touchable>
      ) : (
        <Touchable
          aria-label={t('home.swapColors')}
          onPress={() =>
            updateSettings({ playerNames: { white: names.black, black: names.white } })
          }
          style={styles.middleButton}
        >
          <ArrowLeftRight size={20} color={BRAND_COLORS.mint} />
        </Touchable>
      )}
      <PlayerButton side="black" name={names.black} onPress={() => setEditedSide('black')} />
      {editedSide && (
        <PlayerNamesSheet
          names={names}
          suggestions={suggestions}
          initialSide={editedSide}
          onSave={(playerNames) => {
            updateSettings({ playerNames });
            setEditedSide(null);
          }}
          onClose={() => setEditedSide(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  player: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: BRAND_COLORS.raisedGreen,
  },
  name: { flexShrink: 1, color: BRAND_COLORS.paper },
  middleButton: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
