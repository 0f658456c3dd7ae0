import { type Budget, type BudgetLimit, MAX_BUDGET_PCT } from './budget';
import { MIN_COMPARED_GAME_COUNT } from './comparison';
import { getSegmentMoves, type SegmentAverage } from './moveSegments';
import type { TimeCoach } from './timeCoach';

const PCT_STEP = 5;
/** A player with time trouble is asked to spend this ratio of the current average. */
const TARGET_RATIO = 0.9;

export interface BudgetSuggestion {
  segmentIndex: number;
  limit: BudgetLimit;
  /** True when `limit` is the budget that the user already has for that move. */
  isSaved: boolean;
}

function getTargetPct(spentPct: number, hasTimeTrouble: boolean): number {
  const stepCount = hasTimeTrouble
    ? Math.floor((spentPct * TARGET_RATIO) / PCT_STEP)
    : Math.ceil(spentPct / PCT_STEP);
  return Math.max(1, stepCount) * PCT_STEP;
}

/**
 * Suggests a budget that ends with the segment of the longest think time. Without time trouble, it
 * keeps the current pace. Returns null unless two segments have enough games to be compared.
 */
export function suggestBudget(
  { segments, overall }: TimeCoach,
  budgets: readonly Budget[],
): BudgetSuggestion | null {
  const hasTimeTrouble = (overall.timeTroubleShare?.value ?? 0) > 0;
  const [costliest, runnerUp] = segments
    .filter(({ gameCount }) => gameCount >= MIN_COMPARED_GAME_COUNT)
    // A later period allows spending more than the base time, which no budget can express.
    .flatMap(({ spentPct, ...segment }) =>
      spentPct !== null && spentPct <= MAX_BUDGET_PCT ? [{ ...segment, spentPct }] : [],
    )
    .sort((left, right) => right.thinkMs - left.thinkMs);
  if (costliest === undefined || runnerUp === undefined) {
    return null;
  }
  const { segmentIndex, spentPct } = costliest;
  const byMove = getSegmentMoves(segmentIndex).lastMove;
  const savedBudget = budgets.find((budget) => budget.byMove === byMove);
  return {
    segmentIndex,
    limit: savedBudget ?? { byMove, maxPctOfBase: getTargetPct(spentPct, hasTimeTrouble) },
    isSaved: savedBudget !== undefined,
  };
}

/** Returns how many more games must complete the second segment before there is a suggestion. */
export function countGamesUntilSuggestion(segments: readonly SegmentAverage[]): number {
  return Math.max(0, MIN_COMPARED_GAME_COUNT - (segments[1]?.gameCount ?? 0));
}
