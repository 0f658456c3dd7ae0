import { parseWholeNumber } from '../input/parseWholeNumber';
import { type Budget, type BudgetLimit, budgetSchema } from './budget';

/** The text of the editor's fields, as typed. */
export type BudgetInput = Record<keyof BudgetLimit, string>;

type BudgetInputError = 'invalidPercent' | 'invalidMove' | 'duplicateMove';

interface ParsedBudgetInput {
  /** Null when there is an error. */
  limit: BudgetLimit | null;
  errors: Partial<Record<keyof BudgetLimit, BudgetInputError>>;
}

export function createBudgetInput({ byMove, maxPctOfBase }: BudgetLimit): BudgetInput {
  return { byMove: String(byMove), maxPctOfBase: String(maxPctOfBase) };
}

/** Validates `input`. Its move must differ from the moves of `otherBudgets`. */
export function parseBudgetInput(
  input: BudgetInput,
  otherBudgets: readonly Budget[],
): ParsedBudgetInput {
  const { shape } = budgetSchema;
  const maxPctOfBase = shape.maxPctOfBase.safeParse(parseWholeNumber(input.maxPctOfBase)).data;
  const byMove = shape.byMove.safeParse(parseWholeNumber(input.byMove)).data;
  const isDuplicate = otherBudgets.some((budget) => budget.byMove === byMove);
  if (maxPctOfBase !== undefined && byMove !== undefined && !isDuplicate) {
    return { limit: { byMove, maxPctOfBase }, errors: {} };
  }
  const errors: ParsedBudgetInput['errors'] = {};
  if (maxPctOfBase === undefined) errors.maxPctOfBase = 'invalidPercent';
  if (byMove === undefined) errors.byMove = 'invalidMove';
  if (isDuplicate) errors.byMove = 'duplicateMove';
  return { limit: null, errors };
}
