import { buildGame } from '../../../test/builders/buildGame';
import { removeReadings } from '../../../test/builders/removeReadings';
import { listLongestThinks } from './longestThinks';

// White thinks for 5, 10, 20 and 5 s.
const GAME = buildGame({ thinkTimesMs: [5_000, 500, 10_000, 500, 20_000, 500, 5_000] });

it('lists three moves, longest first and the earlier of two equal ones', () => {
  const [whiteThinks] = listLongestThinks(GAME);

  expect(whiteThinks.entries.map((entry) => entry.moveNumber)).toEqual([3, 2, 1]);
});

it('computes their share of the time used', () => {
  const [whiteThinks] = listLongestThinks(GAME);

  expect(whiteThinks.timeShare).toBe(35 / 40);
});

it('leaves out a side whose only move is untimed', () => {
  const game = buildGame({ thinkTimesMs: [0, 1_000] });

  expect(listLongestThinks(game).map((thinks) => thinks.side)).toEqual(['black']);
});

it('is empty for a game imported without clocks', () => {
  expect(listLongestThinks(removeReadings(GAME))).toEqual([]);
});
