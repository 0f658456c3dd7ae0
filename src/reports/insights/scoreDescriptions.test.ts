import { buildLocalization } from '../../../test/builders/buildLocalization';
import { describeOpening, describeOpponent, describeOpponents } from './scoreDescriptions';

const context = buildLocalization();

function buildRecord(name, winCount, drawCount, lossCount) {
  return { name, opponentKey: name.toLowerCase(), winCount, drawCount, lossCount };
}

it('names the opponent with the lowest score among those with five games', () => {
  const records = [
    buildRecord('Ben', 6, 0, 0),
    buildRecord('Mateo', 1, 1, 3),
    buildRecord('Omar', 0, 0, 4),
  ];

  expect(describeOpponents(context, records)).toEqual({
    title: 'Toughest opponent: Mateo',
    detail: '30% in 5 games · 60% in 10 other games',
  });
});

it('says how many games a comparison lacks', () => {
  const records = [buildRecord('Ben', 2, 0, 4), buildRecord('Omar', 4, 0, 0)];

  expect(describeOpponents(context, records)).toEqual({
    title: 'Score so far: 60%',
    detail: '10 games · A comparison needs at least 1 more game',
  });
});

it('names nobody when the scores are equal', () => {
  const records = [buildRecord('Ben', 5, 0, 0), buildRecord('Omar', 7, 0, 0)];

  expect(describeOpponents(context, records)).toEqual({
    title: 'Score so far: 100%',
    detail: '12 games',
  });
});

it('writes the match score with half points', () => {
  expect(describeOpponent(context, buildRecord('Ben', 2, 1, 4), 'ana').score).toBe('2½ – 4½');
});

it.each([
  { timedGameCount: 8, openingThinkMs: 48_000, expected: '8 games · 0:48 spent by move 10' },
  {
    timedGameCount: 3,
    openingThinkMs: 48_000,
    expected: '8 games · 0:48 spent by move 10 · Average of 3 games',
  },
  { timedGameCount: 0, openingThinkMs: null, expected: '8 games' },
])('counts all 8 games of an opening when $timedGameCount have times', ({ expected, ...times }) => {
  const results = { winCount: 5, drawCount: 1, lossCount: 2 };
  const record = { family: 'French Defense', variation: null, ...results, ...times };

  expect(describeOpening(context, record, {}).detail).toBe(expected);
});
