import { screen, waitFor } from '@testing-library/react-native';

import { buildPacedGame, repeatValue } from '../../../test/builders/buildPacedGame';
import { isWriteStatement } from '../../../test/fakes/sqlJsDatabase';
import { enterText, pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { listBudgets } from '../../storage/coaching/budgetRepository';

const BUDGET = { id: 'budget-1', byMove: 20, maxPctOfBase: 45 };
const LAUNCH_OPTIONS = { initialUrl: '/budgets', isPro: true };

async function renderBudgets(options) {
  const app = await renderApp({ ...LAUNCH_OPTIONS, budgets: [BUDGET], ...options });
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  return app;
}

async function submitBudget(percent, move) {
  await enterText('% of starting time', percent);
  await enterText('By move', move);
  await pressButton('Save');
}

async function selectMenuItem(name) {
  await pressButton('Options for At most 45% by move 20');
  await pressButton(name);
}

it('creates the first budget', async () => {
  await renderBudgets({ budgets: [] });
  await pressButton('Set your first budget');

  await submitBudget('30', '15');

  expect(screen.getByRole('heading', { name: 'At most 30% by move 15' })).toBeOnTheScreen();
});

it('edits a budget and keeps its id', async () => {
  const { database } = await renderBudgets();
  await selectMenuItem('Edit');

  await submitBudget('50', '20');

  expect(await listBudgets(database)).toEqual([{ ...BUDGET, maxPctOfBase: 50 }]);
});

it.each([
  { percent: '101', move: '10', expected: 'Enter a whole number from 1 to 100.' },
  { percent: '20', move: '', expected: 'Enter a whole number from 1 to 150.' },
  { percent: '20', move: '20', expected: 'You already have a budget for that move.' },
])('shows "$expected"', async ({ percent, move, expected }) => {
  await renderBudgets();
  await pressButton('Add a budget');

  await submitBudget(percent, move);

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
});

it('keeps the input after a failed save', async () => {
  const { database } = await renderBudgets();
  await pressButton('Add a budget');
  database.injectFailure(isWriteStatement);

  await submitBudget('33', '12');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn't be saved/);
  expect(screen.getByLabelText('% of starting time')).toHaveDisplayValue('33');
});

it('deletes a budget', async () => {
  const { database } = await renderBudgets();

  await selectMenuItem('Delete');

  expect(await listBudgets(database)).toEqual([]);
});

it('restores a deleted budget with Undo', async () => {
  const { database } = await renderBudgets();
  await selectMenuItem('Delete');

  await pressButton('Undo');

  expect(await listBudgets(database)).toEqual([BUDGET]);
});

it('reports a failed delete', async () => {
  const { database } = await renderBudgets();
  database.injectFailure(isWriteStatement);

  await selectMenuItem('Delete');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn't be saved/);
});

it('shows the last games of the Insights player', async () => {
  const games = [6_000, 7_000, 8_000].map((thinkMs) =>
    buildPacedGame({ blackTimesMs: repeatValue(20, thinkMs) }),
  );

  await renderBudgets({ games, settings: { insightsPlayerKey: 'ben' } });

  expect(screen.getByText('Met in 1 of the last 3 games')).toBeOnTheScreen();
});

it('keeps the pace hint switched on across launches', async () => {
  const app = await renderBudgets();
  await pressControl('switch', 'Pace hint on the clock');

  await app.relaunchApp(LAUNCH_OPTIONS);

  expect(screen.getByRole('switch', { name: 'Pace hint on the clock' })).toBeChecked();
});
