import { useMutation, useQuery } from '@tanstack/react-query';

import type { Budget } from '../../domain/coaching/budget';
import { getBudgetOverview } from '../../storage/coaching/budgetHistoryRepository';
import { deleteBudget, listBudgets, saveBudget } from '../../storage/coaching/budgetRepository';
import { useIsPro } from '../entitlement/useEntitlement';
import { ARCHIVE_QUERY_KEY } from '../queryClient';
import { useAppRuntime } from '../useAppRuntime';

const queryKey = [ARCHIVE_QUERY_KEY, 'budgets'];
const NO_BUDGETS: readonly Budget[] = [];

export function useBudgetsQuery() {
  const { database } = useAppRuntime();
  return useQuery({ queryKey, queryFn: () => listBudgets(database) });
}

/** Returns the budgets that games are checked against: none for a free user and while loading. */
export function useActiveBudgets(): readonly Budget[] {
  const isPro = useIsPro();
  const { data: budgets = NO_BUDGETS } = useBudgetsQuery();
  return isPro ? budgets : NO_BUDGETS;
}

export function useBudgetOverviewQuery(playerKey: string | null) {
  const { database } = useAppRuntime();
  return useQuery({
    queryKey: [...queryKey, 'overview', playerKey],
    queryFn: () => getBudgetOverview(database, playerKey),
  });
}

export function useSaveBudgetMutation() {
  const { database, queryClient } = useAppRuntime();
  return useMutation({
    mutationFn: (budget: Budget) => saveBudget(database, budget),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
}

export function useDeleteBudgetMutation() {
  const { database, queryClient } = useAppRuntime();
  return useMutation({
    mutationFn: (budgetId: string) => deleteBudget(database, budgetId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
}
