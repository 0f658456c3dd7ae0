import { fireEvent, screen } from '@testing-library/react-native';

import { buildGame } from '../../../test/builders/buildGame';
import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import { enterText, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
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
