import { useMemo } from 'react';

import { getBudgetMarkers } from '../../domain/coaching/budgetResults';
import { getVerdictEvidence } from '../../domain/coaching/verdict';
import type { Game } from '../../domain/game/game';
import { SIDES } from '../../domain/game/side';
import { useLocalization } from '../../i18n/coaching/localization';
import { getEvidenceLabel } from '../../i18n/coaching/verdictLabels';
import type { SideVerdict } from '../../reports/game/gameReportData';
import { useActiveBudgets } from '../../state/coaching/budgetQueries';
import { useIsPro } from '../../state/entitlement/useEntitlement';

/** Returns the Pro content of a game. Every list is empty for a free user. */
export function useGameCoaching(game: Game) {
  const localization = useLocalization();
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
            evidenceText: getEvidenceLabel(localization, evidence),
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
