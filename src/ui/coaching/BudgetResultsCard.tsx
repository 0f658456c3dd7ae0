import { StyleSheet, View } from 'react-native';

import type { Budget } from '../../domain/coaching/budget';
import { type BudgetResult, getBudgetResults } from '../../domain/coaching/budgetResults';
import { type Game, getPlayerNames } from '../../domain/game/game';
import { getPlayerLabel } from '../../i18n/gameLabels';
import { describeBudget } from '../../reports/coachingDescriptions';
import { useTextContext } from '../charts/useGameText';
import { AppText } from '../primitives/AppText';
import { Card } from '../primitives/Card';
import { SideDot } from '../primitives/SideDot';
import { SPACING } from '../theme/tokens';
import { getBudgetAppearance } from './budgetAppearance';
import { ToneBadge } from './ToneBadge';

function BudgetResultRow({ name, result }: { name: string; result: BudgetResult }) {
  const { t, formatters } = useTextContext();
  const { tone, icon, labelKey } = getBudgetAppearance(result.isMet);
  return (
    <View accessible style={styles.row}>
      <View style={styles.player}>
        <SideDot side={result.side} />
        <AppText variant="labelMedium" numberOfLines={1} style={styles.name}>
          {getPlayerLabel(t, name, result.side)}
        </AppText>
      </View>
      <AppText variant="caption" color="textMuted">
        {t('budgets.spent', { percent: formatters.formatPercent(result.spentPct / 100) })}
      </AppText>
      <ToneBadge tone={tone} icon={icon} label={t(labelKey)} />
    </View>
  );
}

/** Shows met or missed for each side. Renders nothing when `game` ended before every budget. */
export function BudgetResultsCard({ game, budgets }: { game: Game; budgets: readonly Budget[] }) {
  const context = useTextContext();
  const names = getPlayerNames(game);
  const checkedBudgets = budgets
    .map((budget) => ({ budget, results: getBudgetResults(game, budget) }))
    .filter(({ results }) => results.length > 0);
  if (checkedBudgets.length === 0) {
    return null;
  }
  return (
    <Card>
      <AppText role="heading" variant="bodyStrong">
        {context.t('budgets.title')}
      </AppText>
      {checkedBudgets.map(({ budget, results }) => (
        <View key={budget.id} style={styles.budget}>
          <AppText variant="captionMedium" color="textMuted">
            {describeBudget(context, budget)}
          </AppText>
          {results.map((result) => (
            <BudgetResultRow key={result.side} name={names[result.side]} result={result} />
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  budget: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  player: {
    flexGrow: 1,
    flexBasis: 72,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  name: { flexShrink: 1 },
});
