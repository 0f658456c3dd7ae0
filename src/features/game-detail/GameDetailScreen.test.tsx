import { screen } from '@testing-library/react-native';

import { buildGame } from '../../../test/builders/buildGame';
import { removeReadings } from '../../../test/builders/removeReadings';
import { enterText, pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { getPositionLabel, renderGame, tapChart } from '../../../test/reviewInteractions';

// White presses with 4 s left on move 2, which is a scramble.
const GAME = buildGame({
  sanMoves: ['e4', 'c5', 'Nf3', 'd6'],
  thinkTimesMs: [0, 2_000, 176_000, 4_000],
});
const CLOCK_ONLY_GAME = { ...GAME, sanMoves: [] };
const BUDGETS = [{ id: 'budget-1', byMove: 2, maxPctOfBase: 50 }];

async function selectMenuItem(name) {
  await pressButton('More options');
  await pressButton(name);
}

describe('content', () => {
  it("reads both players' values in each row of statistics", async () => {
    await renderGame(GAME);

    expect(screen.getByLabelText('Time used. Ana: 2:56. Ben: 0:06.')).toBeVisible();
  });

  it('shows each score beside its player when the names are long', async () => {
    await renderGame({
      ...GAME,
      whiteName: 'Lindqvist, Maximilian',
      blackName: 'Okafor, Benjamin',
    });

    expect(screen.getByRole('heading', { name: /1–0/ })).toHaveTextContent(
      /Lindqvist, Maximilian\s*1\s*Okafor, Benjamin\s*0/,
    );
  });

  it('summarizes each chart in text', async () => {
    await renderGame(GAME);

    expect(screen.getAllByRole('img').map((chart) => chart.props['aria-label'])).toEqual([
      'Chart: Time per move. Ana: longest think 2:56, on move 2. Ben: longest think 4 s, on move 2.',
      'Chart: Time left. Ana: 0:06 at the lowest, 0:06 at the last reading. Ben: 2:58 at the lowest, 2:58 at the last reading.',
    ]);
  });

  it('offers neither Replay nor analysis for a clock-only game', async () => {
    await renderGame(CLOCK_ONLY_GAME);

    expect(screen.queryByRole('button', { name: /Replay|analysis/ })).toBeNull();
  });

  it('explains why an imported game has no times', async () => {
    await renderGame(removeReadings({ ...GAME, controlSnapshot: null, startedAt: null }));

    expect(screen.getByText('This game was imported without clock times.')).toBeVisible();
  });

  it('leads from an unknown game to the diary', async () => {
    const app = await renderApp({ initialUrl: '/games/unknown' });

    await pressButton('Open the diary');

    expect(app.getPathname()).toBe('/diary');
  });
});

describe('Pro content', () => {
  it('shows the evidence of a verdict to a Pro user', async () => {
    await renderGame(GAME, { isPro: true });

    expect(screen.getByText('1 move with under 5 s left')).toBeVisible();
  });

  it('shows a missed budget to a Pro user', async () => {
    await renderGame(GAME, { isPro: true, budgets: BUDGETS });

    expect(screen.getByText('Missed')).toBeVisible();
  });

  it('renders no verdict or budget for a free user', async () => {
    await renderGame(GAME, { budgets: BUDGETS });

    expect(
      screen.queryByText(/Scrambled|Clean|Missed/, { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('opens the Paywall from the teaser', async () => {
    const app = await renderGame(GAME);

    await pressButton('See the time verdict with Pro');

    expect(app.getPathname()).toBe('/paywall');
  });
});

describe('selecting a move', () => {
  it.each([
    ['Time per move', '2. Nf3'],
    ['Time left', '2… d6'],
  ])('opens Replay from the top right corner of "%s" at %s', async (title, move) => {
    await renderGame(GAME);

    await tapChart(screen.getByRole('img', { name: new RegExp(title) }), 1, 0);

    expect(getPositionLabel()).toBe(`Position after ${move}`);
  });

  it('shows the time of the touched move of a clock-only game', async () => {
    await renderGame(CLOCK_ONLY_GAME);

    await tapChart(screen.getByRole('img', { name: /Time per move/ }), 0, 1);

    expect(screen.getByText('Move 1 · 2 s')).toBeVisible();
  });

  it('opens Replay from the diagram of a long think', async () => {
    await renderGame(GAME);

    await pressButton('2. Nf3 · 2:56');

    expect(getPositionLabel()).toBe('Position after 2. Nf3');
  });
});

describe('editing', () => {
  it('shows an edited name and result', async () => {
    await renderGame(GAME);
    await selectMenuItem('Edit names and result');

    await enterText('Black', ' Priya ');
    await pressControl('radio', 'Draw');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Ana ½–½ Priya' })).toBeVisible();
  });

  it('saves the chosen termination and changes nothing else', async () => {
    const app = await renderGame(GAME);
    await selectMenuItem('Edit names and result');

    await pressControl('radio', 'Draw');
    await pressButton('Threefold repetition');
    await pressButton('Save');

    expect(await app.readSavedGame()).toEqual({
      ...GAME,
      result: '1/2-1/2',
      termination: 'threefoldRepetition',
    });
  });

  it('shows a saved note', async () => {
    await renderGame(GAME);
    await pressButton('Add a note');

    await enterText('Note', 'Too slow on move 2');
    await pressButton('Save');

    expect(screen.getByText('Too slow on move 2')).toBeVisible();
  });

  it('refuses a note over the length limit', async () => {
    const app = await renderGame(GAME);
    await pressButton('Add a note');

    await enterText('Note', 'x'.repeat(5_001));
    await pressButton('Save');

    expect(screen.getByText('Use at most 5,000 characters.')).toBeVisible();
    expect(await app.readSavedGame()).toEqual(GAME);
  });

  it('reports a failed save and keeps the typed note', async () => {
    const app = await renderGame(GAME);
    await pressButton('Add a note');
    await enterText('Note', 'Too slow on move 2');
    app.database.injectFailure(() => true);

    await pressButton('Save');

    expect(screen.getByText(/couldn't be saved/)).toBeVisible();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Too slow on move 2');
  });

  it('deletes the game', async () => {
    const app = await renderGame(GAME);

    await selectMenuItem('Delete');

    expect(await app.readSavedGame()).toBeUndefined();
  });

  it('restores a deleted game on Undo', async () => {
    const app = await renderGame(GAME);
    await selectMenuItem('Delete');

    await pressButton('Undo');

    expect(await app.readSavedGame()).toEqual(GAME);
  });
});

describe('an imported game without a control', () => {
  const importedGame = {
    ...GAME,
    controlSnapshot: null,
    importedTags: { event: '', site: '', round: '' },
  };

  async function chooseBlitzControl() {
    await pressButton('Choose a time control');
    await pressButton('Blitz 3+2');
  }

  it('shows the chosen control', async () => {
    await renderGame(importedGame);

    await chooseBlitzControl();

    expect(screen.getByText('Resignation · Blitz 3+2')).toBeVisible();
  });

  it('withdraws Undo when another edit begins', async () => {
    await renderGame(importedGame);
    await chooseBlitzControl();

    await pressButton('Add a note');
    await pressButton('Cancel');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('is restored on Undo', async () => {
    const app = await renderGame(importedGame);
    await chooseBlitzControl();

    await pressButton('Undo');

    expect(await app.readSavedGame()).toEqual(importedGame);
  });
});
