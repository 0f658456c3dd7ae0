import { useState } from 'react';

import type { Budget } from '../../domain/coaching/budget';
import { createBudgetInput, parseBudgetInput } from '../../domain/coaching/budgetInput';
import { useSaveBudgetMutation } from '../../state/coaching/budgetQueries';
import { useServices } from '../../state/useAppRuntime';

/** Edits `budget`, or creates one when it is null. Errors appear after the first attempt to save. */
export function useBudgetForm(
  budget: Budget | null,
  budgets: readonly Budget[],
  onSaved: () => void,
) {
  const { createId } = useServices();
  const saveMutation = useSaveBudgetMutation();
  // A snapshot: once saved, the new budget is in `budgets` and would be its own duplicate.
  const [otherBudgets] = useState(() => budgets.filter(({ id }) => id !== budget?.id));
  const initialInput = createBudgetInput(budget, otherBudgets);
  const [input, setInput] = useState(initialInput);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { limit, errors } = parseBudgetInput(input, otherBudgets);

  function submitForm() {
    setHasSubmitted(true);
    if (limit !== null) {
      saveMutation.mutate({ id: budget?.id ?? createId(), ...limit }, { onSuccess: onSaved });
    }
  }

  return {
    input,
    setInput,
    limit,
    errors: hasSubmitted ? errors : {},
    hasChanges:
      input.byMove !== initialInput.byMove || input.maxPctOfBase !== initialInput.maxPctOfBase,
    isSaving: saveMutation.isPending,
    hasSaveFailed: saveMutation.isError,
    submitForm,
  };
}
