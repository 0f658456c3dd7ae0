import { useRouter } from 'expo-router';

import { suggestBudget } from '../../../domain/coaching/suggestBudget';
import type { TimeCoach } from '../../../domain/coaching/timeCoach';
import { describeSuggestion } from '../../../reports/insights/figureDescriptions';
import { useBudgetsQuery, useSaveBudgetMutation } from '../../../state/coaching/budgetQueries';
import { useServices } from '../../../state/useAppRuntime';
import { useTextContext } from '../../../ui/charts/useGameText';
import { useShowToast } from '../../../ui/screen/toastContext';

/** Returns null without a suggestion. A press saves it, or opens the budget that its move has. */
export function useBudgetSuggestion(coach: TimeCoach) {
  const context = useTextContext();
  const router = useRouter();
  const { createId } = useServices();
  const showToast = useShowToast();
  const { data: budgets } = useBudgetsQuery();
  const saveMutation = useSaveBudgetMutation();
  const suggestion = budgets === undefined ? null : suggestBudget(coach, budgets);
  if (suggestion === null) {
    return null;
  }
  const { t } = context;
  const { limit, isSaved } = suggestion;

  function openBudgets() {
    router.navigate('/budgets');
  }

  function saveSuggestion() {
    saveMutation.mutate(
      { id: createId(), ...limit },
      {
        onSuccess: () =>
          showToast({
            message: t('budgets.added'),
            action: { label: t('budgets.view'), onPress: openBudgets },
          }),
        onError: () => showToast({ message: t('common.saveFailed') }),
      },
    );
  }

  return {
    headline: describeSuggestion(context, suggestion),
    isSaved,
    isSaving: saveMutation.isPending,
    onPress: isSaved ? openBudgets : saveSuggestion,
  };
}
