import { createBudgetInput, parseBudgetInput } from './budgetInput';

const BUDGET = { id: 'budget-1', byMove: 20, maxPctOfBase: 45 };

it.each([
  { maxPctOfBase: '1', byMove: '1', expected: { maxPctOfBase: 1, byMove: 1 } },
  { maxPctOfBase: '100', byMove: '150', expected: { maxPctOfBase: 100, byMove: 150 } },
  { maxPctOfBase: '٤٥', byMove: ' २० ', expected: { maxPctOfBase: 45, byMove: 20 } },
])('accepts $maxPctOfBase percent by move $byMove', ({ expected, ...input }) => {
  expect(parseBudgetInput(input, [])).toEqual({ limit: expected, errors: {} });
});

it.each(['', '0', '101', '4.5', '-5', 'x'])('rejects the percentage "%s"', (maxPctOfBase) => {
  expect(parseBudgetInput({ maxPctOfBase, byMove: '20' }, [])).toEqual({
    limit: null,
    errors: { maxPctOfBase: 'outOfRange' },
  });
});

it.each(['', '0', '151'])('rejects the move "%s"', (byMove) => {
  expect(parseBudgetInput({ maxPctOfBase: '45', byMove }, [])).toEqual({
    limit: null,
    errors: { byMove: 'outOfRange' },
  });
});

it('rejects a move that another budget has', () => {
  expect(parseBudgetInput({ maxPctOfBase: '30', byMove: '20' }, [BUDGET])).toEqual({
    limit: null,
    errors: { byMove: 'duplicateMove' },
  });
});

it('starts a new budget at a move that no budget has', () => {
  expect(createBudgetInput(null, [BUDGET])).toEqual({ byMove: '10', maxPctOfBase: '20' });
});
