import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Game } from '../../domain/game/game';
import { formatPoints } from '../../domain/game/scoreNotation';
import type { LiveGame } from '../../domain/live-game/liveGame';
import { getMatchPoints } from '../../domain/live-game/rematch';
import { usePlayerLabels } from '../../ui/charts/useGameText';
import { AppText } from '../../ui/primitives/AppText';
import { LeftToRight } from '../../ui/primitives/LeftToRight';
import { useTheme } from '../../ui/theme/theme';
import { RADIUS, SPACING } from '../../ui/theme/tokens';

/** Renders nothing until an earlier game of the match has a result. */
export function MatchScore({ finishedGame, game }: { finishedGame: LiveGame; game: Game }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const names = usePlayerLabels(game);
  const { priorPoints } = finishedGame;
  if (priorPoints.white + priorPoints.black === 0) {
    return null;
  }
  const points = getMatchPoints(finishedGame, game.result);
  return (
    <LeftToRight accessible style={[styles.match, { backgroundColor: colors.accentContainer }]}>
      <AppText variant="bodyStrong" align="end" numberOfLines={1} style={styles.name}>
        {names.white}
      </AppText>
      <View>
        <AppText variant="badge" color="accent" align="center">
          {t('result.match')}
        </AppText>
        <AppText variant="numeral" align="center">
          {[points.white, points.black].map(formatPoints).join(' – ')}
        </AppText>
      </View>
      <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
        {names.black}
      </AppText>
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  match: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  name: { flex: 1 },
});
