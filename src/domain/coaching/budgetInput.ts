import { parseWholeNumber } from '../input/parseWholeNumber';
import { type Budget, type BudgetLimit, budgetSchema } from './budget';

/** The text of the editor's fields, as typed. */
export type BudgetInput = Record<keyof BudgetLimit, string>;

export type BudgetInputError = 'outOfRange' | 'duplicateMove';

interface ParsedBudgetInput {
  /** Null when there is an error. */
  limit: BudgetLimit | null;
  errors: Partial<Record<keyof BudgetLimit, BudgetInputError>>;
}

const DEFAULT_LIMITS: readonly BudgetLimit[] = [
  { byMove: 20, maxPctOfBase: 45 },
  { byMove: 10, maxPctOfBase: 20 },
  { byMove: 30, maxPctOfBase: 70 },
  { byMove: 40, maxPctOfBase: 85 },
];

function isMoveUsed(byMove: number, budgets: readonly Budget[]): boolean {
  return budgets.some((budget) => budget.byMove === byMove);
}

/** Returns the text of `budget`. A new budget starts from a default whose move is unused. */
export function createBudgetInput(
  budget: Budget | null,
  otherBudgets: readonly Budget[],
): BudgetInput {
  const limit = budget ?? DEFAULT_LIMITS.find(({ byMove }) => !isMoveUsed(byMove, otherBudgets));
  return { byMove: String(limit?.byMove ?? ''), maxPctOfBase: String(limit?.maxPctOfBase ?? '') };
}

/** Validates `input`. Its move must differ from the moves of `otherBudgets`. */
export function parseBudgetInput(
  input: BudgetInput,
  otherBudgets: readonly Budget[],
): ParsedBudgetInput {
  const { shape } = budgetSchema;
  const maxPctOfBase = shape.maxPctOfBase.safeParse(parseWholeNumber(input.maxPctOfBase)).data;
  const byMove = shape.byMove.safeParse(parseWholeNumber(input.byMove)).data;
  const isDuplicate = byMove !== undefined && isMoveUsed(byMove, otherBudgets);
  if (maxPctOfBase !== undefined && byMove !== undefined && !isDuplicate) {
    return { limit: { byMove, maxPctOfBase }, errors: {} };
  }
  const errors: ParsedBudgetInput['errors'] = {};
  if (maxPctOfBase === undefined) errors.maxPctOfBase = 'outOfRange';
  if (byMove === undefined) errors.byMove = 'outOfRange';
  if (isDuplicate) errors.byMove = 'duplicateMove';
  return { limit: null, errors };
}
