import { useMemo } from 'react';

import { getBudgetMarkers } from '../../domain/coaching/budgetResults';
import type { Game } from '../../domain/game/game';
import { useActiveBudgets } from '../../state/coaching/budgetQueries';
import { TimeLeftCard } from '../../ui/charts/TimeLeftCard';
import { BudgetResultsCard } from '../../ui/coaching/BudgetResultsCard';

export function TimeCards({ game }: { game: Game }) {
  const budgets = useActiveBudgets();
  const markers = useMemo(() => getBudgetMarkers(game, budgets), [game, budgets]);
  return (
    <>
      <TimeLeftCard game={game} markers={markers} />
      <BudgetResultsCard game={game} budgets={budgets} />
    </>
  );
}
