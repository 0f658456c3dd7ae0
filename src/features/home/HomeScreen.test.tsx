import { fireEvent, screen } from '@testing-library/react-native';

import { buildGame } from '../../../test/builders/buildGame';
import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import { isWriteStatement } from '../../../test/fakes/sqlJsDatabase';
import { enterText, pressButton } from '../../../test/interactions';
import { endGame, getClockTime, pressClock } from '../../../test/playInteractions';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { countGames } from '../../storage/games/gameRepository';
import { listTimeControls } from '../../storage/timeControlRepository';

const control = buildTimeControl({ name: 'Club blitz' });
const WHITE_NAME_BUTTON = 'Name of the White player';

async function deleteControl() {
  const app = await renderApp({ controls: [control], settings: { lastControlId: control.id } });
  await pressButton('Options for Club blitz');
  await pressButton('Delete');
  return app;
}

describe('controls', () => {
  it.each(['Open clock', 'Bullet 1+0', 'Blitz 3+2', 'Rapid 10+5', 'Classical 90+30', 'Club blitz'])(
    'opens the clock from %s',
    async (name) => {
      const app = await renderApp({ controls: [control] });

      await pressButton(name);

      expect(app.getPathname()).toBe('/play');
    },
  );

  it('opens the clock from a tournament preset', async () => {
    const app = await renderApp();
    await pressButton('Tournament presets');

    await pressButton('Rapid G/30 d5');

    expect(app.getPathname()).toBe('/play');
  });

  it('shows the last used control on the next launch', async () => {
    const app = await renderApp();
    await pressButton('Rapid 10+5');

    await app.relaunchApp();

    expect(screen.getByText('Last played · Rapid')).toBeOnTheScreen();
  });

  it('tells a tournament preset from the standard one with the same notation', async () => {
    await renderApp({ settings: { lastControlId: 'tournament-blitz' } });

    expect(screen.getByText('Last played · Blitz · Tournament start')).toBeOnTheScreen();
  });

  it('opens one editor on a double tap', async () => {
    const app = await renderApp();
    const newButton = screen.getByRole('button', { name: 'New time control' });
    await fireEvent.press(newButton);
    await fireEvent.press(newButton);

    await pressButton('Close');

    expect(app.getPathname()).toBe('/');
  });

  it('opens the menu of a custom control on a long press', async () => {
    await renderApp({ controls: [control] });

    await fireEvent(screen.getByRole('button', { name: 'Club blitz' }), 'longPress');

    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  });

  it('deletes a custom control', async () => {
    await deleteControl();

    expect(screen.queryByRole('button', { name: 'Club blitz' })).toBeNull();
  });

  it('offers the default control after the last used one is deleted', async () => {
    await deleteControl();

    expect(screen.getByText('Quick start · Blitz')).toBeOnTheScreen();
  });

  it('restores a deleted control on Undo', async () => {
    const { database } = await deleteControl();

    await pressButton('Undo');

    expect(await listTimeControls(database)).toEqual([control]);
  });
});

describe('player names', () => {
  it('shows a typed name without its outer whitespace', async () => {
    await renderApp();
    await pressButton(WHITE_NAME_BUTTON);
    await enterText('White', ' Ana ');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: WHITE_NAME_BUTTON })).toHaveAccessibilityValue({
      text: /^Ana$/,
    });
  });

  it('fills in a suggested past player', async () => {
    await renderApp({ games: [buildGame({ blackName: 'Priya' })] });
    await pressButton(WHITE_NAME_BUTTON);

    await pressButton('Use Priya');

    expect(screen.getByLabelText('White')).toHaveDisplayValue('Priya');
  });

  it('gives the second suggested player to the side that has no name', async () => {
    await renderApp({ games: [buildGame({ whiteName: 'Mateo', blackName: 'Priya' })] });
    await pressButton(WHITE_NAME_BUTTON);
    await pressButton('Use Priya');

    await pressButton('Use Mateo');

    expect(screen.getByLabelText('Black')).toHaveDisplayValue('Mateo');
  });

  it('saves the names on the return key of the last field', async () => {
    await renderApp();
    await pressButton(WHITE_NAME_BUTTON);
    await enterText('White', 'Ana');

    await fireEvent(screen.getByLabelText('Black'), 'submitEditing');

    expect(screen.getByRole('button', { name: WHITE_NAME_BUTTON })).toHaveTextContent('Ana');
  });

  it('swaps the colors', async () => {
    await renderApp({ settings: { playerNames: { white: 'Ana', black: 'Ben' } } });

    await pressButton('Swap colors');

    expect(screen.getByRole('button', { name: WHITE_NAME_BUTTON })).toHaveTextContent('Ben');
  });

  it('keeps a typed name when a dismissal is not confirmed', async () => {
    await renderApp();
    await pressButton(WHITE_NAME_BUTTON);
    await enterText('White', 'Ana');

    await pressButton('Dismiss');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('White')).toHaveDisplayValue('Ana');
  });
});

describe('draft', () => {
  async function relaunchDuringGame() {
    const app = await renderApp();
    await pressButton('Blitz 3+2');
    await pressClock('white');
    await advanceTime(10_000);
    await pressClock('black');
    return app.relaunchApp();
  }

  it('resumes with the recovered clocks', async () => {
    await relaunchDuringGame();

    await pressButton('Resume game');

    expect(getClockTime('black')).toBe('2:52');
  });

  it('asks before another game replaces it', async () => {
    await relaunchDuringGame();

    await pressButton('Rapid 10+5');

    expect(screen.getByText('You have an unfinished game')).toBeOnTheScreen();
  });

  it.each([
    ['Save it and start a new game', 1],
    ['Discard it and start a new game', 0],
  ])('leaves the diary after "%s" with %i games', async (choice, expectedGameCount) => {
    const { database } = await relaunchDuringGame();
    await pressButton('Rapid 10+5');

    await pressButton(choice);

    expect(await countGames(database)).toBe(expectedGameCount);
  });

  it('is not offered again after Discard', async () => {
    const app = await relaunchDuringGame();
    await pressButton('More options');
    await pressButton('Discard game');

    await app.relaunchApp();

    expect(screen.queryByText('Unfinished game')).toBeNull();
  });
});

it('saves a finished game whose write failed on Retry', async () => {
  const { database } = await renderApp();
  await pressButton('Blitz 3+2');
  await pressClock('white');
  database.injectFailure(isWriteStatement);
  await endGame('Black wins', 'Resignation');
  await pressButton('Close');
  database.injectFailure(null);

  await pressButton('Retry');

  expect(await countGames(database)).toBe(1);
});
