import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { enterText, pressButton, pressControl } from '../../../test/interactions';
import {
  endGame,
  getClockTime,
  openCustomClock,
  pressClock,
  pressPlayControl,
  queryClockText,
} from '../../../test/playInteractions';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { readGameBatches } from '../../storage/games/gameRepository';

/** Opens a five-minute game in which Black has been thinking for ten seconds. */
async function openGameInProgress() {
  const app = await openCustomClock();
  await pressClock('white');
  await advanceTime(10_000);
  return app;
}

async function pressSystemBack() {
  await act(async () => router.back());
  await advanceTime(0);
}

async function readSavedGame(database) {
  const { value: records } = await readGameBatches(database).next();
  return records[0].game;
}

/** Returns the props that the router gives the native screen around the touch surface. */
function getNativeScreenProps() {
  let view = screen.getByTestId('touch-surface');
  while (view.props.screenOrientation === undefined) {
    view = view.parent;
  }
  return view.props;
}

describe('Adjust', () => {
  beforeEach(async () => {
    await openGameInProgress();
    await pressPlayControl('Adjust time');
  });

  it('pauses the clock and changes nothing on Cancel', async () => {
    await pressButton('+1:00');
    await advanceTime(5_000);

    await pressButton('Cancel');

    expect(getClockTime('black')).toBe('4:50');
  });

  it('applies steps to both sides at once', async () => {
    await pressButton('−10 s');
    await pressControl('radio', /^White/);
    await pressButton('+2:00');

    await pressButton('Set time');

    expect([getClockTime('white'), getClockTime('black')]).toEqual(['7:00', '4:40']);
  });

  it('sets a typed time', async () => {
    await pressButton('Time left');
    await enterText('Time left, hours', '1');
    await enterText('Time left, minutes', '2');
    await enterText('Time left, seconds', '3');

    await pressButton('Set time');

    expect(getClockTime('black')).toBe('1:02:03');
  });

  it.each(['10', 'x'])('stays open and states the range for %s hours', async (hours) => {
    await pressButton('Time left');
    await enterText('Time left, hours', hours);

    await pressButton('Set time');

    expect(screen.getByText('Enter a time from 0:01 to 9:59:59.')).toBeOnTheScreen();
  });
});

describe('End', () => {
  it.each([
    ['White wins', 'Checkmate', { result: '1-0', termination: 'checkmate' }],
    ['Draw', 'Draw by agreement', { result: '1/2-1/2', termination: 'draw' }],
  ])('saves %s by %s', async (resultLabel, reasonLabel, expectedOutcome) => {
    const { database } = await openGameInProgress();

    await endGame(resultLabel, reasonLabel);

    expect(await readSavedGame(database)).toMatchObject(expectedOutcome);
  });

  it('saves an abandoned game without a result', async () => {
    const { database } = await openGameInProgress();
    await pressPlayControl('End game');

    await pressButton('Abandon game');

    expect(await readSavedGame(database)).toMatchObject({ result: '*', termination: 'abandoned' });
  });

  it('returns Home when a game is abandoned before any press', async () => {
    const { getPathname } = await openCustomClock();
    await pressPlayControl('Start');
    await pressPlayControl('End game');

    await pressButton('Abandon game');

    expect(getPathname()).toBe('/');
  });

  it('keeps the clocks for Finish later', async () => {
    await openGameInProgress();
    await pressPlayControl('End game');
    await pressButton('Finish later');
    await advanceTime(60_000);

    await pressButton('Resume game');

    expect(getClockTime('black')).toBe('4:50');
  });
});

describe('flag', () => {
  async function openFlaggedClock() {
    const app = await openCustomClock({ baseMs: 3_000 });
    await pressClock('white');
    await advanceTime(3_000);
    return app;
  }

  async function takeBackFlag() {
    await openFlaggedClock();
    await advanceTime(1_500);
    await screen.findByRole('button', { name: 'Take back and play on' });
    await pressButton('Take back and play on');
  }

  it('stays on screen until 1.5 s have passed', async () => {
    await openFlaggedClock();

    await advanceTime(1_499);

    expect(queryClockText('black', 'Flag fall')).toBeOnTheScreen();
  });

  it('opens Result after 1.5 s', async () => {
    const { getPathname } = await openFlaggedClock();

    await advanceTime(1_500);

    expect(getPathname()).toBe('/result');
  });

  it('opens Adjust for the flagged side after Take back', async () => {
    await takeBackFlag();

    expect(screen.getByRole('radio', { name: 'Black · 0:00.0' })).toBeChecked();
  });

  it('opens Adjust again instead of resuming with no time', async () => {
    await takeBackFlag();
    await pressButton('Cancel');

    await pressPlayControl('Resume');

    expect(screen.getByRole('heading', { name: 'Adjust time' })).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  it('closes a ready clock without a question', async () => {
    const { getPathname } = await openCustomClock();

    await pressPlayControl('Close');

    expect(getPathname()).toBe('/');
  });

  it('stays, paused, when the leave confirmation is declined', async () => {
    await openGameInProgress();
    await pressSystemBack();

    await pressButton('Stay');

    expect(queryClockText('black', 'Paused')).toBeOnTheScreen();
  });

  it('opens Home when the leave confirmation is accepted', async () => {
    const { getPathname } = await openGameInProgress();
    await pressSystemBack();

    await pressButton('Finish later');

    expect(getPathname()).toBe('/');
  });

  it('opens Home for /play without a game', async () => {
    const { getPathname } = await renderApp({ initialUrl: '/play' });

    expect(getPathname()).toBe('/');
  });

  it('turns off the back swipe', async () => {
    await openGameInProgress();

    expect(getNativeScreenProps().gestureEnabled).toBe(false);
  });

  it('keeps the rotation locked during a pause', async () => {
    await openGameInProgress();

    await pressPlayControl('Pause');

    expect(getNativeScreenProps().screenOrientation).toBe('portrait_up');
  });
});

it('shows a name that is entered before the start', async () => {
  await openCustomClock();
  await pressPlayControl('Players');
  await enterText('White', 'Ana');

  await pressButton('Save');

  expect(queryClockText('white', 'Ana')).toBeOnTheScreen();
});
