import { StyleSheet, View } from 'react-native';

import { BUDGET_HISTORY_LENGTH, type BudgetHistory } from '../../domain/coaching/budget';
import { describeBudgetHistory } from '../../reports/coachingDescriptions';
import { useTextContext } from '../../ui/charts/useGameText';
import { getBudgetAppearance } from '../../ui/coaching/budgetAppearance';
import { GamesLink } from '../../ui/coaching/GamesLink';
import { ToneView } from '../../ui/coaching/ToneView';
import { AppText } from '../../ui/primitives/AppText';
import { Icon } from '../../ui/primitives/Icon';
import { LeftToRight } from '../../ui/primitives/LeftToRight';
import { useTheme } from '../../ui/theme/theme';
import { RADIUS, SPACING } from '../../ui/theme/tokens';

function ResultCell({ isMet }: { isMet: boolean | undefined }) {
  const { colors } = useTheme();
  if (isMet === undefined) {
    return <View style={[styles.cell, { backgroundColor: colors.background }]} />;
  }
  const { tone, icon } = getBudgetAppearance(isMet);
  return (
    <ToneView tone={tone} style={styles.cell}>
      <Icon icon={icon} size={16} color={tone} />
    </ToneView>
  );
}

interface BudgetHistoryStripProps {
  history: BudgetHistory;
  playerKey: string | null;
  /** The title of the list of games that a press opens. */
  title: string;
}

/** The last ten games of a budget, oldest first. */
export function BudgetHistoryStrip({ history, playerKey, title }: BudgetHistoryStripProps) {
  const context = useTextContext();
  const summary = describeBudgetHistory(context, history, playerKey);
  const gameIds = history.games.map(({ gameId }) => gameId);
  return (
    <GamesLink
      label={summary}
      selection={gameIds.length > 0 ? { title, filter: { playerKey, gameIds } } : null}
      style={styles.history}
    >
      <LeftToRight style={styles.strip}>
        {Array.from({ length: BUDGET_HISTORY_LENGTH }, (_, gameIndex) => (
          <ResultCell key={gameIndex} isMet={history.games[gameIndex]?.isMet} />
        ))}
      </LeftToRight>
      <AppText variant="labelStrong">{summary}</AppText>
    </GamesLink>
  );
}

const styles = StyleSheet.create({
  history: { gap: SPACING.sm },
  strip: { flexDirection: 'row', gap: SPACING.xs },
  cell: {
    flex: 1,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.badge,
  },
});
