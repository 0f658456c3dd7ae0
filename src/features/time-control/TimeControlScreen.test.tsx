import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { buildGame } from '../../../test/builders/buildGame';
import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import { isWriteStatement } from '../../../test/fakes/sqlJsDatabase';
import { enterText, pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { getGame } from '../../storage/games/gameRepository';
import { listTimeControls } from '../../storage/timeControlRepository';

async function openNewControl() {
  const app = await renderApp();
  await pressButton('New time control');
  await enterText('Name', 'Club rapid');
  return app;
}

async function openExistingControl() {
  const control = buildTimeControl({ name: 'Club blitz', baseMs: 300_000 });
  const app = await renderApp({
    controls: [control],
    games: [buildGame({ controlSnapshot: control })],
  });
  await pressButton('Options for Club blitz');
  await pressButton('Edit');
  return app;
}

async function saveAndListControls({ database }) {
  await pressButton('Save');
  return listTimeControls(database);
}

it('lists a saved control on Home', async () => {
  await openNewControl();

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Club rapid' })).toBeOnTheScreen();
});

it('applies the fields to both sides by default', async () => {
  const app = await openNewControl();
  await enterText('Starting time, minutes', '15');
  await pressControl('radio', 'US delay');
  await pressButton('Decrease: Seconds per move');

  const [control] = await saveAndListControls(app);

  const expectedSide = { baseMs: 900_000, mode: 'usdelay', incMs: 9_000, additionalPeriods: [] };
  expect(control).toMatchObject({ white: expectedSide, black: expectedSide });
});

it('saves time odds', async () => {
  const app = await openNewControl();
  await pressControl('switch', 'Same for both players');
  await enterText('Black: Starting time, minutes', '2');

  const [control] = await saveAndListControls(app);

  expect([control.white.baseMs, control.black.baseMs]).toEqual([1_500_000, 120_000]);
});

it('saves a period', async () => {
  const app = await openNewControl();
  await pressButton('Add a period');
  await enterText('Period 2: Starts after move', '36');

  const [control] = await saveAndListControls(app);

  expect(control.black.additionalPeriods).toEqual([
    { afterMoveNumber: 36, addedMs: 1_800_000, incMs: 10_000 },
  ]);
});

it('removes a period', async () => {
  const app = await openNewControl();
  await pressButton('Add a period');
  await pressButton('Period 2: Remove this period');

  const [control] = await saveAndListControls(app);

  expect(control.white.additionalPeriods).toEqual([]);
});

it('offers no fourth period', async () => {
  await openNewControl();

  await pressButton('Add a period');
  await pressButton('Add a period');

  expect(screen.queryByRole('button', { name: 'Add a period' })).toBeNull();
});

it('saves the tournament start', async () => {
  const app = await openNewControl();
  await pressControl('switch', 'Tournament start');

  const [control] = await saveAndListControls(app);

  expect(control.isTournamentStart).toBe(true);
});

it('states the category and the longest duration', async () => {
  await openNewControl();

  // 2 × (25 min + 40 × 10 s) = 63 min 20 s.
  expect(screen.getByText('Rapid · A 40-move game lasts up to 1 h 3 min')).toBeOnTheScreen();
});

it.each([
  ['Name', ' ', 'Enter a name of 1 to 40 characters.'],
  ['Starting time, hours', '10', 'Enter a time from 0:01 to 9:59:59.'],
  ['Seconds per move', '301', 'Enter a whole number from 0 to 300.'],
])('states the allowed values of an invalid %s field', async (label, text, expectedMessage) => {
  await openNewControl();
  await enterText(label, text);

  await pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('keeps invalid input after Save', async () => {
  await openNewControl();
  await enterText('Seconds per move', '301');

  await pressButton('Save');

  expect(screen.getByLabelText('Seconds per move')).toHaveDisplayValue('301');
});

it('reports a failed save in the editor', async () => {
  const { database } = await openNewControl();
  database.injectFailure(isWriteStatement);

  await pressButton('Save');

  expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();
});

it('asks before it discards changes', async () => {
  await openNewControl();

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('closes the keyboard that would cover the discard confirmation', async () => {
  await openNewControl();
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton('Close');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it('returns to Home after Discard', async () => {
  const app = await openNewControl();
  await pressButton('Close');

  await pressButton('Discard');

  expect(app.getPathname()).toBe('/');
});

it('updates an existing control without adding one', async () => {
  const app = await openExistingControl();
  await enterText('Starting time, minutes', '7');

  const controls = await saveAndListControls(app);

  expect(controls).toMatchObject([{ id: 'control-1', white: { baseMs: 420_000 } }]);
});

it('leaves the snapshot of a saved game unchanged', async () => {
  const { database } = await openExistingControl();
  await enterText('Starting time, minutes', '7');

  await pressButton('Save');

  const { game } = await getGame(database, 'game-1');
  expect(game.controlSnapshot.white.baseMs).toBe(300_000);
});
