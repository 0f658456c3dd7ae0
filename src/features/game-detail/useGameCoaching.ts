import { useMemo } from 'react';

import { getBudgetMarkers } from '../../domain/coaching/budgetResults';
import { getVerdictEvidence } from '../../domain/coaching/verdict';
import type { Game } from '../../domain/game/game';
import { SIDES } from '../../domain/game/side';
import { describeEvidence } from '../../reports/coachingDescriptions';
import type { SideVerdict } from '../../reports/game/gameReportData';
import { useActiveBudgets } from '../../state/coaching/budgetQueries';
import { useIsPro } from '../../state/entitlement/useEntitlement';
import { useTextContext } from '../../ui/charts/useGameText';

/** Returns the Pro content of a game. Every list is empty for a free user. */
export function useGameCoaching(game: Game) {
  const context = useTextContext();
  const isPro = useIsPro();
  const budgets = useActiveBudgets();
  const markers = useMemo(() => getBudgetMarkers(game, budgets), [game, budgets]);
  const verdicts = SIDES.flatMap((side): SideVerdict[] => {
    const evidence = getVerdictEvidence(game, side);
    return evidence
      ? [
          {
            side,
            verdict: evidence.verdict,
            evidenceText: describeEvidence(context, evidence),
          },
        ]
      : [];
  });
  return {
    budgets,
    markers,
    verdicts: isPro ? verdicts : [],
    hasLockedVerdict: !isPro && verdicts.length > 0,
  };
}
