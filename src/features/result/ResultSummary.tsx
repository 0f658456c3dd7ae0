import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Game } from '../../domain/game/game';
import { formatResult } from '../../domain/game/scoreNotation';
import { buildTimeline } from '../../domain/game/timeline';
import { getControlLabel } from '../../i18n/gameLabels';
import { useFormatters } from '../../i18n/useFormatters';
import { usePlayerLabels } from '../../ui/charts/useGameText';
import { AppText } from '../../ui/primitives/AppText';
import { LeftToRight } from '../../ui/primitives/LeftToRight';
import { SPACING } from '../../ui/theme/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { describeReason, describeResult } from './describeOutcome';

export function ResultSummary({ game }: { game: Game }) {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const names = usePlayerLabels(game);
  const headline = describeResult(t, game.result, names);
  const moveCount = buildTimeline(game).at(-1)?.moveNumber ?? 0;
  useAnnouncement(headline);
  return (
    <View style={styles.summary}>
      {game.result !== '*' && (
        <LeftToRight style={styles.score}>
          <AppText variant="numeralDisplay" align="center">
            {formatResult(game.result)}
          </AppText>
        </LeftToRight>
      )}
      <AppText role="heading" variant="headline" align="center">
        {headline}
      </AppText>
      <View accessible style={styles.details}>
        <AppText variant="labelMedium" align="center">
          {describeReason(t, game, names)}
        </AppText>
        <AppText variant="label" color="textMuted" align="center">
          {joinDetails([
            t('chess.moveCount', { count: moveCount }),
            getControlLabel(t, game.controlSnapshot),
          ])}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: SPACING.xs },
  // Removes the leading above the digits.
  score: { marginTop: -SPACING.md },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
    paddingTop: SPACING.xs,
  },
});
