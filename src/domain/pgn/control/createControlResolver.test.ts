import { buildPgnGame } from '../../../../test/builders/buildPgn';
import { formatControlNotation } from '../../time-control/notation';
import { createControlResolver } from './createControlResolver';

/** Returns the readings of a player who thinks 1 s on odd moves and `longThink` s on even ones. */
function simulateReadings({
  start,
  increment = 0,
  moveCount = 20,
  longThink = 20,
  addedByMove = {},
}) {
  let seconds = start;
  return Array.from({ length: moveCount }, (_, moveIndex) => {
    seconds +=
      increment + (addedByMove[moveIndex + 1] ?? 0) - (moveIndex % 2 === 0 ? 1 : longThink);
    return seconds * 1_000;
  });
}

function buildClockedGame(tagValue, whiteReadings, blackReadings = whiteReadings) {
  return buildPgnGame({
    tags: { TimeControl: tagValue },
    clocksMs: whiteReadings.flatMap((reading, moveIndex) => [reading, blackReadings[moveIndex]]),
  });
}

function resolveNotation(pgnGame) {
  const control = createControlResolver().resolveFromGame(pgnGame, '');
  return control && formatControlNotation(control);
}

const CLASSICAL = { start: 5_430, increment: 30, longThink: 200 };
const SHORT_CLASSICAL_READINGS = simulateReadings(CLASSICAL);
const TWO_PERIOD_READINGS = simulateReadings({
  ...CLASSICAL,
  moveCount: 50,
  addedByMove: { 41: 1_800 },
});

describe('a game without clocks', () => {
  it.each([
    ['an unambiguous tag', { TimeControl: '600+5' }, '10+5'],
    ['a tag in seconds or minutes', { TimeControl: '60+0' }, null],
    [
      'that tag from a playing server',
      { TimeControl: '60+0', Site: 'https://lichess.org/abcd1234' },
      '1+0',
    ],
    ['one tag per side', { WhiteTimeControl: '300', BlackTimeControl: '240' }, '5+0 | 4+0'],
    ['a base time above the limit', { TimeControl: '86400' }, null],
    ['four periods', { TimeControl: '40/7200:20/3600:20/3600:900' }, null],
  ])('resolves %s', (_, tags, expectedNotation) => {
    expect(resolveNotation(buildPgnGame({ tags }))).toBe(expectedNotation);
  });
});

describe('a tag checked against the readings', () => {
  it('reads 90+30 as minutes when the clocks start at 90 minutes', () => {
    expect(resolveNotation(buildClockedGame('90+30', SHORT_CLASSICAL_READINGS))).toBe('90+30');
  });

  it('reads 90+30 as seconds when the clocks start at 90 seconds', () => {
    expect(
      resolveNotation(buildClockedGame('90+30', simulateReadings({ start: 90, increment: 30 }))),
    ).toBe('1:30+30');
  });

  it('reads 90+30 as minutes when the elapsed times exceed 90 seconds', () => {
    const pgnGame = buildPgnGame({
      tags: { TimeControl: '90+30' },
      clocksMs: [null, null],
      elapsedTimesMs: [5_000, 600_000],
    });

    expect(resolveNotation(pgnGame)).toBe('90+30');
  });

  it('accepts a player who arrives late to a classical game', () => {
    const lateReadings = simulateReadings({ ...CLASSICAL, start: 4_500 });

    expect(
      resolveNotation(buildClockedGame('5400+30', lateReadings, SHORT_CLASSICAL_READINGS)),
    ).toBe('90+30');
  });

  it('rejects equal times for an Armageddon game', () => {
    const pgnGame = buildClockedGame(
      '600+0',
      simulateReadings({ start: 600 }),
      simulateReadings({ start: 420 }),
    );

    expect(resolveNotation(pgnGame)).toBeNull();
  });

  it.each([
    ['too short a base time', '3600+30'],
    ['too long a base time', '6000+30'],
    ['too small an increment', '5400+10'],
    ['too large an increment', '5400+60'],
  ])('rejects %s', (_, tagValue) => {
    expect(resolveNotation(buildClockedGame(tagValue, SHORT_CLASSICAL_READINGS))).toBeNull();
  });

  it('rejects an increment where the readings show a delay', () => {
    const readings = Array.from(
      { length: 20 },
      (_, moveIndex) => 1_800_000 - Math.floor(moveIndex / 2) * 20_000,
    );

    expect(resolveNotation(buildClockedGame('1800+5', readings))).toBeNull();
  });
});

describe('a control recognized from the readings', () => {
  it('finds the rapid control of a tiebreak under a classical tag', () => {
    const pgnGame = buildClockedGame(
      '40/5400+30:1800+30',
      simulateReadings({ start: 1_510, increment: 10 }),
    );

    expect(resolveNotation(pgnGame)).toBe('25+10');
  });

  it('finds the second period that the tag omits', () => {
    expect(resolveNotation(buildClockedGame('5400+30', TWO_PERIOD_READINGS))).toBe(
      '40/90+30, 30+30',
    );
  });

  it('finds none in a classical game that ended before a period could be added', () => {
    expect(resolveNotation(buildClockedGame('?', SHORT_CLASSICAL_READINGS))).toBeNull();
  });

  it('finds none without an increment, because a delay would look the same', () => {
    expect(resolveNotation(buildClockedGame('?', simulateReadings({ start: 600 })))).toBeNull();
  });
});

describe('a control proved by another game', () => {
  const shortGame = buildClockedGame('?', SHORT_CLASSICAL_READINGS);

  function createInformedResolver() {
    const resolver = createControlResolver();
    resolver.resolveFromGame(buildClockedGame('?', TWO_PERIOD_READINGS), 'Open');
    return resolver;
  }

  it('applies to a short game of the same event', () => {
    expect(
      formatControlNotation(createInformedResolver().resolveFromEvent(shortGame, 'Open')),
    ).toBe('40/90+30, 30+30');
  });

  it('does not apply to another event', () => {
    expect(createInformedResolver().resolveFromEvent(shortGame, 'League')).toBeNull();
  });

  it('does not apply to a game without readings', () => {
    expect(createInformedResolver().resolveFromEvent(buildPgnGame(), 'Open')).toBeNull();
  });
});
