import { useRouter } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRemainingMs } from '../../domain/clock/clockState';
import { formatRemainingTime } from '../../domain/clock/clockDisplay';
import { getMoveNumber, SIDES } from '../../domain/game/side';
import { getControlLabel, getPlayerLabel } from '../../i18n/gameLabels';
import { useFormatters } from '../../i18n/useFormatters';
import { useGameInProgress, useLiveGameActions } from '../../state/live-game/useLiveGame';
import { AppText } from '../../ui/primitives/AppText';
import { Button } from '../../ui/primitives/Button';
import { Card } from '../../ui/primitives/Card';
import { IconButton } from '../../ui/primitives/IconButton';
import { SideDot } from '../../ui/primitives/SideDot';
import { MenuSheet } from '../../ui/sheets/MenuSheet';
import { SPACING } from '../../ui/theme/tokens';

/** Offers the paused game that the user left, or that was recovered at launch. */
export function DraftCard() {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const router = useRouter();
  const game = useGameInProgress();
  const { abandonGame, discardGame } = useLiveGameActions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (game === null) {
    return null;
  }
  const { clock, names } = game;
  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.main}>
          <AppText role="heading" variant="title">
            {t('home.draft.title')}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {joinDetails([
              t('chess.moveNumber', { moveNumber: getMoveNumber(clock.pressCount) }),
              getControlLabel(t, clock.control),
            ])}
          </AppText>
        </View>
        <IconButton
          icon={Ellipsis}
          variant="plain"
          label={t('common.more')}
          onPress={() => setIsMenuOpen(true)}
        />
      </View>
      <View style={styles.players}>
        {SIDES.map((side) => (
          <View key={side} accessible style={styles.row}>
            <SideDot side={side} />
            <AppText numberOfLines={1} style={styles.main}>
              {getPlayerLabel(t, names[side], side)}
            </AppText>
            <AppText variant="numeralSmall">
              {formatRemainingTime(getRemainingMs(clock, side, clock.lastEventAtMs))}
            </AppText>
          </View>
        ))}
      </View>
      <Button
        label={t('home.draft.resume')}
        icon={Play}
        isIconFilled
        onPress={() => router.navigate('/play')}
      />
      {isMenuOpen && (
        <MenuSheet
          title={t('home.draft.title')}
          items={[
            {
              label: t('home.draft.save'),
              description: t('home.draft.saveHint'),
              icon: BookOpen,
              onSelect: abandonGame,
            },
            {
              label: t('home.draft.discard'),
              icon: Trash2,
              isDestructive: true,
              onSelect: discardGame,
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  main: { flex: 1 },
  players: { gap: SPACING.xs },
});
