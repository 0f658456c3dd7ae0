import { useTranslation } from 'react-i18next';

import type { Budget } from '../../domain/coaching/budget';
import { useDeleteBudgetMutation, useSaveBudgetMutation } from '../../state/coaching/budgetQueries';
import { useShowToast } from '../../ui/screen/toastContext';

/** Returns a function that deletes a budget and offers Undo. */
export function useDeleteBudget(): (budget: Budget) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  // The toast outlives the screen, and only `mutateAsync` reports a result after an unmount.
  const { mutateAsync: deleteBudget } = useDeleteBudgetMutation();
  const { mutateAsync: saveBudget } = useSaveBudgetMutation();

  function showFailure() {
    showToast({ message: t('common.saveFailed') });
  }

  function offerUndo(budget: Budget) {
    showToast({
      message: t('budgets.deleted'),
      action: {
        label: t('common.undo'),
        onPress: () => void saveBudget(budget).catch(showFailure),
      },
    });
  }

  return (budget) => void deleteBudget(budget.id).then(() => offerUndo(budget), showFailure);
}
