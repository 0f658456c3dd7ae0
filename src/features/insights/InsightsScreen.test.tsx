import { screen, waitFor } from '@testing-library/react-native';

import {
  buildPacedGame,
  buildPacedGames,
  repeatValue,
  SCRAMBLED_TIMES_MS,
} from '../../../test/builders/buildPacedGame';
import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import { pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { listBudgets } from '../../storage/coaching/budgetRepository';

async function renderInsights(games, options) {
  const app = await renderApp({ initialUrl: '/insights', isPro: true, games, ...options });
  await screen.findByRole('button', { name: 'Time budgets' });
  return app;
}

async function selectTab(name) {
  await pressControl('tab', name);
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
}

async function pickOption(pickerName, optionName) {
  await pressButton(pickerName);
  await pressControl('radio', optionName);
}

async function findGameTitles() {
  const rows = await screen.findAllByRole('button', { name: /^Ana 1–0 / });
  return rows.map((row) => row.props.accessibilityLabel.split(' · ')[0]);
}

describe('a free user', () => {
  it.each(['/insights', '/budgets', '/insight-games?filter={}'])(
    'sees no saved data at %s',
    async (initialUrl) => {
      const budgets = [{ id: 'budget-1', byMove: 1, maxPctOfBase: 10 }];

      await renderApp({ initialUrl, games: [buildPacedGame()], budgets });

      expect(screen.getByText('Your own time coach')).toBeOnTheScreen();
      expect(screen.queryByText(/Ana|At most/)).toBeNull();
    },
  );

  it('opens the Paywall from the tab', async () => {
    const app = await renderApp({ initialUrl: '/insights' });

    await pressButton('Unlock with Pro');

    expect(app.getPathname()).toBe('/paywall');
  });
});

describe('Time Coach', () => {
  it('says what to do without games', async () => {
    await renderInsights([]);

    expect(
      screen.getByText('Finish a game on the clock to start your coaching.'),
    ).toBeOnTheScreen();
  });

  it('states the monthly trend', async () => {
    await renderInsights([
      ...buildPacedGames(5, { startedAt: '2026-07-01', whiteTimesMs: SCRAMBLED_TIMES_MS }),
      ...buildPacedGames(5),
    ]);

    await pickOption('Trend: Weekly', 'Monthly');

    expect(screen.getByText('Less time trouble: 0 games in 10, down from 10.')).toBeOnTheScreen();
  });

  it('opens the games of a bar in the chosen category', async () => {
    const controlSnapshot = buildTimeControl({ baseMs: 900_000 });
    await renderInsights([
      ...buildPacedGames(2),
      buildPacedGame({ controlSnapshot, blackName: 'Omar' }),
    ]);

    await pickOption('Time control: Blitz', 'Rapid');
    await pressButton(/^Week of 4 January 2027/);

    expect(await findGameTitles()).toEqual(['Ana 1–0 Omar']);
  });

  it('turns the suggestion into a budget with one tap', async () => {
    const whiteTimesMs = [...repeatValue(10, 3_000), ...repeatValue(10, 12_000)];
    const { database } = await renderInsights(buildPacedGames(5, { whiteTimesMs }));

    await screen.findByText('Moves 11–20 cost you most');
    await pressButton(/^Moves 11–20 cost you most/);

    expect(await listBudgets(database)).toMatchObject([{ byMove: 20, maxPctOfBase: 50 }]);
  });
});

it('keeps the chosen player across launches', async () => {
  const app = await renderInsights([buildPacedGame(), buildPacedGame({ blackName: 'Omar' })]);
  await pickOption('Player: Ana', 'Omar');

  await app.relaunchApp({ initialUrl: '/insights', isPro: true });

  expect(screen.getByRole('button', { name: 'Player: Omar' })).toBeOnTheScreen();
});

describe('Head-to-head', () => {
  it.each(['Omar', 'Omar 100%41 & "co"/?#+'])('opens the games against %s', async (blackName) => {
    await renderInsights([buildPacedGame(), buildPacedGame({ blackName })]);
    await selectTab('Head-to-head');

    await pressButton(/^Omar/);

    expect(await findGameTitles()).toEqual([`Ana 1–0 ${blackName}`]);
  });

  it('renders only the first rows of a long list', async () => {
    await renderInsights(
      Array.from({ length: 200 }, (_, index) => buildPacedGame({ blackName: `Pupil ${index}` })),
    );

    await selectTab('Head-to-head');

    expect(screen.getAllByText(/^Pupil/).length).toBeLessThan(40);
  });

  it('offers Retry after a failed query', async () => {
    const { database } = await renderInsights([buildPacedGame()]);
    database.injectFailure(() => true);
    await selectTab('Head-to-head');
    database.injectFailure(null);

    await pressButton('Retry');

    expect(screen.getByText('Score so far: 100%')).toBeOnTheScreen();
  });
});

describe('Openings', () => {
  const games = [
    buildPacedGame({ sanMoves: ['e4', 'c5'], startedAt: '2027-01-06' }),
    buildPacedGame({ sanMoves: ['e4', 'c5', 'c3'], startedAt: '2027-01-05', blackName: 'Omar' }),
    buildPacedGame({ sanMoves: ['e4', 'e6'], blackName: 'Yuki' }),
  ];

  it('opens the games of a family', async () => {
    await renderInsights(games);
    await selectTab('Openings');

    await pressButton(/^Sicilian Defense/);

    expect(await findGameTitles()).toEqual(['Ana 1–0 Ben', 'Ana 1–0 Omar']);
  });

  it('names the player and the color above the games', async () => {
    await renderInsights(games);
    await selectTab('Openings');

    await pressButton(/^Sicilian Defense/);

    expect(await screen.findByText('Ana · As White · 2 games')).toBeOnTheScreen();
  });

  it('clears a category that has no games', async () => {
    await renderInsights(games);
    await selectTab('Openings');
    await pickOption('Time control: All speeds', 'Bullet');

    await pressButton('Clear filters');

    expect(screen.getByText('Sicilian Defense')).toBeOnTheScreen();
  });

  it('opens the games of a variation', async () => {
    await renderInsights(games);
    await selectTab('Openings');

    await pressButton('2 variations · Sicilian Defense');
    await pressButton(/^Alapin Variation/);

    expect(await findGameTitles()).toEqual(['Ana 1–0 Omar']);
  });

  it('starts with Black for a player who has only played Black', async () => {
    await renderInsights(games, { settings: { insightsPlayerKey: 'yuki' } });

    await selectTab('Openings');

    expect(screen.getByRole('button', { name: 'As Black' })).toBeSelected();
  });
});

describe('Calendar', () => {
  const games = [
    buildPacedGame({ startedAt: '2027-01-07' }),
    buildPacedGame({ startedAt: '2027-01-02', blackName: 'Omar' }),
    buildPacedGame({ startedAt: '2019-05-16', blackName: 'Yuki' }),
  ];

  it('lists the games of the pressed day', async () => {
    await renderInsights(games);
    await selectTab('Calendar');

    await pressButton('2 January 2027 · 1 game');

    expect(await findGameTitles()).toEqual(['Ana 1–0 Omar']);
  });

  it('leads from an empty month to the nearest games', async () => {
    await renderInsights(games);
    await selectTab('Calendar');

    await pressButton('Previous month');
    await pressButton('Go to May 2019');

    expect(await findGameTitles()).toEqual(['Ana 1–0 Yuki']);
  });
});

it('shows no games for a malformed link', async () => {
  await renderApp({
    initialUrl: '/insight-games?filter=x',
    isPro: true,
    games: [buildPacedGame()],
  });

  expect(screen.getByText('No games match')).toBeOnTheScreen();
});

it('exports the report of the chosen player', async () => {
  const settings = { insightsPlayerKey: 'ben' };
  const { services } = await renderInsights([buildPacedGame()], { settings });

  await pressButton('Export insights');

  expect(services.files.sharedFiles).toEqual([
    { baseName: 'Insights Ben', format: 'html', text: expect.stringContaining('Score so far: 0%') },
  ]);
});

it('leaves the scores out of a report about Everyone', async () => {
  const settings = { insightsPlayerKey: '' };
  const { services } = await renderInsights([buildPacedGame()], { settings });

  await pressButton('Export insights');

  expect(services.files.sharedFiles[0].text).not.toMatch(/Head-to-head|Openings/);
});
