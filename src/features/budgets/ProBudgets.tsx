import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Budget, BudgetOverview } from '../../domain/coaching/budget';
import { useBudgetOverviewQuery } from '../../state/coaching/budgetQueries';
import { useInsightsPlayer } from '../../state/coaching/useInsightsPlayer';
import { PlayerPicker } from '../../ui/coaching/PlayerPicker';
import { Button } from '../../ui/primitives/Button';
import { IconButton } from '../../ui/primitives/IconButton';
import { MessageView } from '../../ui/screen/MessageView';
import { QueryContent } from '../../ui/screen/QueryContent';
import { Screen } from '../../ui/screen/Screen';
import { StackHeader } from '../../ui/screen/StackHeader';
import { SPACING } from '../../ui/theme/tokens';
import { BudgetCard } from './BudgetCard';
import { BudgetEditorSheet } from './BudgetEditorSheet';
import { PaceHintCard } from './PaceHintCard';
import { useDeleteBudget } from './useDeleteBudget';

export function ProBudgets() {
  const { t } = useTranslation();
  const { playersQuery, playerKey, selectPlayer } = useInsightsPlayer({ allowsEveryone: false });
  const overviewQuery = useBudgetOverviewQuery(playerKey);
  const deleteBudget = useDeleteBudget();
  const [editor, setEditor] = useState<{ budget: Budget | null } | null>(null);

  function addBudget() {
    setEditor({ budget: null });
  }

  function renderBudgets({ histories, exampleControl }: BudgetOverview) {
    if (histories.length === 0) {
      return (
        <MessageView
          icon={Target}
          title={t('budgets.emptyTitle')}
          message={t('budgets.emptyMessage')}
        >
          <Button label={t('budgets.addFirst')} onPress={addBudget} />
        </MessageView>
      );
    }
    return (
      <>
        <View style={styles.playerRow}>
          <PlayerPicker
            players={playersQuery.data ?? []}
            playerKey={playerKey}
            allowsEveryone={false}
            onSelect={selectPlayer}
          />
        </View>
        {histories.map((history) => (
          <BudgetCard
            key={history.budget.id}
            history={history}
            playerKey={playerKey}
            exampleControl={exampleControl}
            onEdit={() => setEditor({ budget: history.budget })}
            onDelete={() => deleteBudget(history.budget)}
          />
        ))}
        <PaceHintCard />
      </>
    );
  }

  const header = (
    <StackHeader title={t('budgets.title')}>
      <IconButton icon={Plus} label={t('budgets.add')} onPress={addBudget} />
    </StackHeader>
  );

  return (
    <Screen header={header}>
      <QueryContent query={playersQuery}>
        {() => <QueryContent query={overviewQuery}>{renderBudgets}</QueryContent>}
      </QueryContent>
      {editor && overviewQuery.data && (
        <BudgetEditorSheet
          budget={editor.budget}
          overview={overviewQuery.data}
          onClose={() => setEditor(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  playerRow: { flexDirection: 'row', marginVertical: -SPACING.xs },
});
