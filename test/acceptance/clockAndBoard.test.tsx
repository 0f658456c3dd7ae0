import { screen } from '@testing-library/react-native';

import { buildMoves } from '../../src/domain/game/buildMoves';
import { readGameBatches } from '../../src/storage/games/gameRepository';
import { dragPiece, getSquare } from '../boardInteractions';
import { buildGame } from '../builders/buildGame';
import { pressButton, pressControl } from '../interactions';
import {
  endGame,
  getClockTime,
  getRunningSide,
  openCustomClock,
  pressClock,
  pressPlayControl,
} from '../playInteractions';
import { advanceTime, renderApp } from '../renderApp';

async function startByFirstTap() {
  await pressClock('white');
  await advanceTime(1_000);
  await pressClock('black');
}

function startByPlayButton() {
  return pressPlayControl('Start');
}

it('check 2: a Blitz 3+2 game that White resigns is first in the Diary with 0-1', async () => {
  await renderApp({ games: [buildGame()] });
  await pressButton('Blitz 3+2');
  await startByFirstTap();

  await endGame('Black wins', 'Resignation');
  await pressButton('Close');
  await pressControl('tab', 'Diary');
  await advanceTime(1_000);

  const rows = screen.getAllByRole('button', { name: /[01]–[01]/ });
  expect(rows).toHaveLength(2);
  expect(rows[0]).toHaveAccessibleName(/^White 0–1 Black.*Blitz 3\+2/);
});

describe.each([
  ['the first tap', startByFirstTap],
  ['the play button', startByPlayButton],
])('started by %s', (_, startWhiteClock) => {
  it('check 3: Fischer 0:10+5 shows 0:12 after a press at 3 s', async () => {
    await openCustomClock({ baseMs: 10_000, mode: 'fischer', incMs: 5_000 });
    await startWhiteClock();

    await advanceTime(3_000);
    await pressClock('white');

    expect(getClockTime('white')).toBe('0:12.0');
  });

  it.each([
    ['0:57', 8_000],
    ['1:00', 2_000],
  ])('check 4: Bronstein 1:00 with 5 s shows %s after %d ms', async (expectedTime, thinkMs) => {
    await openCustomClock({ baseMs: 60_000, mode: 'bronstein', incMs: 5_000 });
    await startWhiteClock();

    await advanceTime(thinkMs);
    await pressClock('white');

    expect(getClockTime('white')).toBe(expectedTime);
  });

  it('check 5: US delay 1:00 with 5 s stays at 1:00 for the first 5 s', async () => {
    await openCustomClock({ baseMs: 60_000, mode: 'usdelay', incMs: 5_000 });
    await startWhiteClock();

    const timesBySecond = [];
    for (let second = 1; second <= 6; second += 1) {
      await advanceTime(1_000);
      timesBySecond.push(getClockTime('white'));
    }

    expect(timesBySecond).toEqual(['1:00', '1:00', '1:00', '1:00', '1:00', '0:59']);
  });
});

it('check 6: a control of 5:00 against 2:00 opens with those times', async () => {
  await openCustomClock({ baseMs: 300_000, black: { baseMs: 120_000 } });

  expect([getClockTime('white'), getClockTime('black')]).toEqual(['5:00', '2:00']);
});

it('check 7: an illegal knight move snaps back and does not switch the clock', async () => {
  const { services } = await openCustomClock();
  await pressPlayControl('Board');
  await pressPlayControl('Start');

  await dragPiece('g1', 'g3');

  expect(getSquare('g1')).toHaveAccessibleName('g1, White knight');
  expect(services.haptics.playVibration).toHaveBeenLastCalledWith('illegalMove');
  expect(getRunningSide()).toBe('white');
});

it('check 8: 1.e4 switches the clock to Black and is stored with its thinkMs', async () => {
  const { database } = await openCustomClock();
  await pressPlayControl('Board');
  await pressPlayControl('Start');
  await advanceTime(4_200);

  await dragPiece('e2', 'e4');
  const runningSide = getRunningSide();
  await endGame('White wins', 'Resignation');

  const { value: records } = await readGameBatches(database).next();
  expect(runningSide).toBe('black');
  expect(buildMoves(records[0].game)).toMatchObject([{ san: 'e4', thinkMs: 4_200 }]);
});
