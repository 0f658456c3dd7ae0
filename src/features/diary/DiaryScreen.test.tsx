import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { readArchive } from '../../../test/archiveOperations';
import { buildGame } from '../../../test/builders/buildGame';
import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import { isWriteStatement } from '../../../test/fakes/sqlJsDatabase';
import { enterText, pressButton, pressControl } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { SETTINGS_STORAGE_KEY } from '../../state/settings/settingsStore';

const GAMES = [
  buildGame({
    id: 'oldest',
    startedAt: '2027-01-07T19:00:00.000Z',
    whiteName: 'Priya',
    controlSnapshot: buildTimeControl({ baseMs: 900_000 }),
    sanMoves: ['e4', 'c5'],
  }),
  buildGame({ id: 'middle', startedAt: '2027-01-09T09:00:00.000Z', result: '1/2-1/2' }),
  buildGame({ id: 'newest', startedAt: '2027-01-09T10:00:00.000Z', sanMoves: ['d4'] }),
];

function renderDiary(options = {}) {
  return renderApp({ initialUrl: '/diary', games: GAMES, ...options });
}

/** The list recycles its cells, so their order in the tree is meaningful only on first render. */
function getRowTitles() {
  const rows = screen.queryAllByRole('button', { name: /–.* · / });
  return rows.map((row) => row.props.accessibilityLabel.split(' · ')[0]);
}

async function selectFilter(chipName, optionName) {
  await pressButton(chipName);
  await pressControl('radio', optionName);
}

async function swipeRow(gameId, translationX) {
  await act(() => fireGestureHandler(getByGestureTestId(`swipe-${gameId}`), [{ translationX }]));
  await advanceTime(500);
}

describe('list', () => {
  it('shows the newest game first', async () => {
    await renderDiary();

    expect(getRowTitles()).toEqual(['Ana 1–0 Ben', 'Ana ½–½ Ben', 'Priya 1–0 Ben']);
  });

  it('shows the points of the filtered player in a day header', async () => {
    await renderDiary();

    await selectFilter('Player', 'Ana');

    expect(screen.getByRole('heading', { name: 'Today 2 games · 1½ points' })).toBeOnTheScreen();
  });

  it('loads the next page before the end of the list', async () => {
    const games = Array.from({ length: 12 }, (_, index) =>
      buildGame({ id: `game-${index}`, whiteName: `Player ${index}` }),
    );
    await renderDiary({ games });

    await fireEvent.scroll(screen.getByTestId('game-list'), {
      nativeEvent: { contentOffset: { x: 0, y: 400 } },
    });
    await advanceTime(100);

    expect(getRowTitles()).toContain('Player 0 1–0 Ben');
  });

  it('opens Game Detail from a row', async () => {
    const app = await renderDiary();

    await pressButton(/^Priya 1–0 Ben/);

    expect(app.getPathname()).toBe('/games/oldest');
  });

  it('shows verdicts to a Pro user', async () => {
    await renderDiary({ isPro: true });

    expect(screen.getAllByRole('button', { name: /Clean/ })).toHaveLength(3);
  });

  it('shows a free user teasers in place of the verdicts', async () => {
    await renderDiary();

    expect(screen.getAllByRole('button', { name: /verdict with Pro/ })).toHaveLength(3);
    expect(screen.queryByRole('button', { name: /Clean/ })).toBeNull();
  });
});

describe('filters', () => {
  it('combines player, result and time control', async () => {
    await renderDiary();

    await selectFilter('Player', 'Ben');
    await selectFilter('Result', 'Losses');
    await selectFilter('Time control', 'Blitz 3+2');

    expect(getRowTitles()).toEqual(['Ana 1–0 Ben']);
  });

  it('searches openings', async () => {
    await renderDiary();

    await pressButton('Search');
    await enterText('Search', 'sicil');

    expect(getRowTitles()).toEqual(['Priya 1–0 Ben']);
  });

  it('offers to clear filters without a match', async () => {
    await renderDiary();
    await selectFilter('Result', 'Black won');

    await pressButton('Clear filters');

    expect(getRowTitles()).toHaveLength(3);
  });

  it('exports only the filtered games as PGN', async () => {
    const { services } = await renderDiary();
    await selectFilter('Player', 'Priya');

    await pressButton('More options');
    await pressButton('Export PGN');

    expect(services.files.sharedFiles[0].text.match(/\[White .*/g)).toEqual(['[White "Priya"]']);
  });
});

describe('deletion', () => {
  it('removes a row on a long swipe', async () => {
    await renderDiary();

    await swipeRow('oldest', -200);

    expect(getRowTitles().sort()).toEqual(['Ana 1–0 Ben', 'Ana ½–½ Ben']);
  });

  it.each([-60, 200])('keeps the row on a swipe of %i pt', async (translationX) => {
    await renderDiary();

    await swipeRow('oldest', translationX);

    expect(getRowTitles()).toHaveLength(3);
  });

  it('restores the whole game on Undo', async () => {
    const { database } = await renderDiary();
    await swipeRow('newest', -200);

    await pressButton('Undo');

    expect((await readArchive(database)).games).toEqual(GAMES);
  });

  it('restores two deleted games on two presses of Undo', async () => {
    await renderDiary();
    await swipeRow('newest', -200);
    await swipeRow('middle', -200);

    await pressButton('Undo');
    await pressButton('Undo');

    expect(getRowTitles()).toHaveLength(3);
  });

  it('has a visible button', async () => {
    await renderDiary();
    await pressButton('More options');
    await pressButton('Choose games to delete');

    await pressButton('Delete Priya 1–0 Ben');
    await advanceTime(500);

    expect(getRowTitles()).toHaveLength(2);
  });

  it('has an accessibility action', async () => {
    await renderDiary();

    await fireEvent(screen.getByRole('button', { name: /^Priya 1–0/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await advanceTime(500);

    expect(getRowTitles()).toHaveLength(2);
  });

  it('reports a failure', async () => {
    const { database } = await renderDiary();
    database.injectFailure(isWriteStatement);

    await swipeRow('oldest', -200);

    expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();
  });
});

describe('Players', () => {
  async function renamePlayer(name, newName) {
    await pressButton('More options');
    await pressButton('Players');
    await pressButton(name);
    await enterText('Name', newName);
    await pressButton('Save');
  }

  it('shows a new name in the Diary', async () => {
    await renderDiary();

    await renamePlayer('Priya', ' Priya N ');
    await pressButton('Back');

    expect(getRowTitles()).toContain('Priya N 1–0 Ben');
  });

  it('merges into an existing name after a confirmation', async () => {
    const { database } = await renderDiary();

    await renamePlayer('Priya', 'ANA');
    await pressButton('Merge');

    expect((await readArchive(database)).games[0].whiteName).toBe('Ana');
  });

  it('renames the player in the remembered settings', async () => {
    const settings = { playerNames: { white: 'priya', black: 'Ben' }, insightsPlayerKey: 'priya' };
    const { storedItems } = await renderDiary({ settings });

    await renamePlayer('Priya', 'Pia');

    expect(JSON.parse(storedItems.get(SETTINGS_STORAGE_KEY))).toMatchObject({
      playerNames: { white: 'Pia', black: 'Ben' },
      insightsPlayerKey: 'pia',
    });
  });

  it('rejects an empty name', async () => {
    await renderDiary();

    await renamePlayer('Priya', '  ');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  it('keeps the typed name after a failed save', async () => {
    const { database } = await renderDiary();
    database.injectFailure(isWriteStatement);

    await renamePlayer('Priya', 'Pia');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pia');
  });
});
