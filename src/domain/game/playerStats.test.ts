import { buildGame } from '../../../test/builders/buildGame';
import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import { playClockActions } from '../../../test/builders/playClockActions';
import { removeReadings } from '../../../test/builders/removeReadings';
import { getPlayerStats } from './playerStats';

const ONE_MINUTE = buildTimeControl({ baseMs: 60_000 });
const FIRST_PRESS = { type: 'press', side: 'white', timestampMs: 0 };

it('computes every figure of a game with an increment', () => {
  const game = buildGame({ thinkTimesMs: [0, 2_000, 3_000, 10_000, 1_000, 6_000] });

  expect(getPlayerStats(game, 'black')).toEqual({
    moves: 3,
    avgMoveMs: 6_000,
    longestMs: 10_000,
    usedMs: 18_000,
    remainingMs: 180_000 - 18_000 + 3 * 2_000,
  });
});

it('counts the untimed first move but leaves it out of the average', () => {
  const game = buildGame({ thinkTimesMs: [0, 1_000, 4_000, 1_000, 6_000] });

  expect(getPlayerStats(game, 'white')).toMatchObject({ moves: 3, avgMoveMs: 5_000 });
});

it('includes a timed first move in the average', () => {
  const game = buildGame({ thinkTimesMs: [2_000, 1_000, 4_000, 1_000, 6_000] });

  expect(getPlayerStats(game, 'white').avgMoveMs).toBe(4_000);
});

it('leaves a pause out of the think time', () => {
  const game = playClockActions(ONE_MINUTE, [
    FIRST_PRESS,
    { type: 'pause', timestampMs: 3_000 },
    { type: 'resume', timestampMs: 103_000 },
    { type: 'press', side: 'black', timestampMs: 107_000 },
  ]);

  expect(getPlayerStats(game, 'black')).toMatchObject({ longestMs: 7_000, usedMs: 7_000 });
});

it('adds an adjustment to the time left and not to the time used', () => {
  const game = playClockActions(ONE_MINUTE, [
    FIRST_PRESS,
    { type: 'adjust', side: 'black', remainingMs: 120_000, timestampMs: 5_000 },
    { type: 'press', side: 'black', timestampMs: 8_000 },
  ]);

  expect(getPlayerStats(game, 'black')).toMatchObject({ usedMs: 8_000, remainingMs: 117_000 });
});

it('reports an adjustment after the last press as the time left', () => {
  const game = playClockActions(ONE_MINUTE, [
    FIRST_PRESS,
    { type: 'pause', timestampMs: 1_000 },
    { type: 'adjust', side: 'white', remainingMs: 30_000, timestampMs: 2_000 },
  ]);

  expect(getPlayerStats(game, 'white').remainingMs).toBe(30_000);
});

it('joins the thinks before and after an undo into one move', () => {
  const game = playClockActions(ONE_MINUTE, [
    FIRST_PRESS,
    { type: 'press', side: 'black', timestampMs: 4_000 },
    { type: 'undo', timestampMs: 10_000 },
    { type: 'press', side: 'black', timestampMs: 13_000 },
  ]);

  expect(getPlayerStats(game, 'black')).toMatchObject({
    moves: 1,
    usedMs: 4_000 + 3_000,
    remainingMs: 53_000,
  });
});

it.each(['usdelay', 'bronstein'])('counts a %s delay as time used', (mode) => {
  const game = buildGame({
    controlSnapshot: buildTimeControl({ baseMs: 60_000, mode, incMs: 5_000 }),
    thinkTimesMs: [0, 8_000, 1_000, 2_000],
  });

  expect(getPlayerStats(game, 'black')).toMatchObject({ usedMs: 10_000, remainingMs: 57_000 });
});

it('adds the time of a period to the time left and not to the time used', () => {
  const additionalPeriods = [{ afterMoveNumber: 2, addedMs: 30_000, incMs: 0 }];
  const game = buildGame({
    controlSnapshot: buildTimeControl({ baseMs: 60_000, additionalPeriods }),
    thinkTimesMs: [0, 10_000, 1_000, 20_000, 1_000, 6_000],
  });

  expect(getPlayerStats(game, 'black')).toMatchObject({ usedMs: 36_000, remainingMs: 54_000 });
});

it('adds the unfinished last think to the time used and not to the moves', () => {
  const game = playClockActions(ONE_MINUTE, [
    { type: 'start', timestampMs: 0 },
    { type: 'press', side: 'white', timestampMs: 2_000 },
    { type: 'press', side: 'black', timestampMs: 3_000 },
    { type: 'pause', timestampMs: 7_000 },
    { type: 'resume', timestampMs: 50_000 },
    { type: 'pause', timestampMs: 55_000 },
  ]);

  expect(getPlayerStats(game, 'white')).toEqual({
    moves: 1,
    avgMoveMs: 2_000,
    longestMs: 2_000,
    usedMs: 2_000 + 4_000 + 5_000,
    remainingMs: 49_000,
  });
});

it('reports the whole base time as used after a flag', () => {
  const game = playClockActions(ONE_MINUTE, [
    FIRST_PRESS,
    { type: 'checkFlag', timestampMs: 90_000 },
  ]);

  expect(getPlayerStats(game, 'black')).toMatchObject({ usedMs: 60_000, remainingMs: 0 });
});

it('reports the base time of a side that never moved', () => {
  const game = playClockActions(ONE_MINUTE, [FIRST_PRESS]);

  expect(getPlayerStats(game, 'black')).toMatchObject({
    avgMoveMs: null,
    usedMs: 0,
    remainingMs: 60_000,
  });
});

it('counts a mating move without a press', () => {
  const game = buildGame({ sanMoves: ['f3', 'e5', 'g4', 'Qh4#'], thinkTimesMs: [0, 2_000, 3_000] });

  expect(getPlayerStats(game, 'black')).toMatchObject({ moves: 2, avgMoveMs: 2_000 });
});

it('leaves a move without a reading out of the average', () => {
  const game = buildGame({ thinkTimesMs: [0, 2_000, 1_000, 50_000, 1_000, 4_000] });

  expect(
    getPlayerStats(
      removeReadings(game, (ply) => ply === 4),
      'black',
    ).avgMoveMs,
  ).toBe(3_000);
});

it('reports no time left when the last reading is missing', () => {
  const game = removeReadings(buildGame(), (ply) => ply === 4);

  expect(getPlayerStats(game, 'black').remainingMs).toBeNull();
});

it('reports only the moves of a game imported without clocks', () => {
  const game = removeReadings(buildGame({ controlSnapshot: null }));

  expect(getPlayerStats(game, 'white')).toEqual({
    moves: 2,
    avgMoveMs: null,
    longestMs: null,
    usedMs: null,
    remainingMs: null,
  });
});
