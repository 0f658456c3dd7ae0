import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { dragPiece, enterMoves, getSquare, tapSquare } from '../../../test/boardInteractions';
import { pressButton } from '../../../test/interactions';
import {
  getClockTime,
  getRunningSide,
  openCustomClock,
  pressClock,
  pressPlayControl,
} from '../../../test/playInteractions';
import { advanceTime } from '../../../test/renderApp';
import { performAccessibilityAction } from '../../../test/touchInteractions';

const PORTRAIT_WINDOW = Dimensions.get('window');
const MOVES_BEFORE_PROMOTIONS = 'a4 h5 a5 h4 a6 h3 axb7 hxg2'.split(' ');

function openBoard(settings = {}) {
  return openCustomClock({}, { settings: { isBoardOpen: true, ...settings } });
}

function resizeWindow(window) {
  return act(async () => Dimensions.set({ window }));
}

afterEach(() => resizeWindow(PORTRAIT_WINDOW));

it('keeps the board open after a relaunch', async () => {
  const app = await openCustomClock();
  await pressPlayControl('Board');

  await app.relaunchApp();
  await pressButton('Open clock');

  expect(getSquare('e1')).toHaveAccessibleName('e1, White king');
});

it('accepts a move after Swap sides', async () => {
  await openBoard();
  await pressPlayControl('Swap sides');

  await dragPiece('g1', 'f3');

  expect(getSquare('f3')).toHaveAccessibleName('f3, White knight');
});

it('accepts a move in landscape', async () => {
  await openBoard();
  await resizeWindow({ ...PORTRAIT_WINDOW, width: 844, height: 390 });

  await dragPiece('g1', 'f3');

  expect(getSquare('f3')).toHaveAccessibleName('f3, White knight');
});

it.each([
  [true, [['illegalMove']]],
  [false, []],
])('with vibration %s, an illegal move plays %j', async (vibration, expectedCalls) => {
  const { services } = await openBoard({ vibration });

  await dragPiece('g1', 'g3');

  expect(services.haptics.playVibration.mock.calls).toEqual(expectedCalls);
});

it('accepts no move while paused', async () => {
  await openBoard();
  await pressPlayControl('Start');
  await pressPlayControl('Pause');

  await enterMoves(['e4']);

  expect(getSquare('e2')).toHaveAccessibleName('e2, White pawn');
});

it('clears the selection on Undo', async () => {
  await openBoard();
  await enterMoves(['e4']);
  await tapSquare('e7');

  await pressPlayControl('Undo');

  expect(getSquare('e7')).not.toBeSelected();
});

it('opens Result after checkmate', async () => {
  const { getPathname } = await openBoard();

  await enterMoves(['f3', 'e5', 'g4', 'Qh4#']);

  expect(getPathname()).toBe('/result');
});

it('ends the game through Claim draw after a threefold repetition', async () => {
  await openBoard();
  await enterMoves('Nf3 Nf6 Ng1 Ng8 Nf3 Nf6 Ng1 Ng8'.split(' '));

  await pressPlayControl('Claim draw');

  expect(await screen.findByRole('heading', { name: 'Draw' })).toBeOnTheScreen();
});

describe('promotion', () => {
  it("runs the mover's clock until a piece is picked", async () => {
    await openBoard();
    await enterMoves(MOVES_BEFORE_PROMOTIONS);
    await dragPiece('b7', 'a8');
    await advanceTime(7_000);

    await performAccessibilityAction('White rook');
    await advanceTime(2_000);

    expect([getClockTime('white'), getClockTime('black')]).toEqual(['4:53', '4:58']);
  });

  it('turns the picker toward Black', async () => {
    await openBoard();
    await enterMoves([...MOVES_BEFORE_PROMOTIONS, 'bxa8=Q']);

    await dragPiece('g2', 'h1');

    expect(screen.getByTestId('promotion-picker')).toHaveStyle({
      transform: [{ rotate: '180deg' }],
    });
  });
});

describe('presses without moves', () => {
  async function openBoardAfterTwoPresses() {
    await openBoard();
    await pressClock('white');
    await pressClock('black');
  }

  it('shows how many moves are missing', async () => {
    await openBoardAfterTwoPresses();

    expect(screen.getByRole('alert')).toHaveAccessibleName('2 moves missing');
  });

  it('counts a catch-up move', async () => {
    await openBoardAfterTwoPresses();

    await enterMoves(['e4']);

    expect(screen.getByRole('alert')).toHaveAccessibleName('1 move missing');
  });

  it('does not press the clock for a catch-up move', async () => {
    await openBoardAfterTwoPresses();

    await enterMoves(['e4']);

    expect(getRunningSide()).toBe('white');
  });
});

describe('screen readers', () => {
  it('marks the legal destinations of the selected piece', async () => {
    await openBoard();

    await performAccessibilityAction('e2, White pawn');

    expect(getSquare('e4')).toHaveAccessibilityValue({ text: 'Legal move' });
  });

  it('enters a move square by square', async () => {
    await openBoard();

    await performAccessibilityAction('e2, White pawn');
    await performAccessibilityAction('e4');

    expect(getSquare('e4')).toHaveAccessibleName('e4, White pawn');
  });
});
