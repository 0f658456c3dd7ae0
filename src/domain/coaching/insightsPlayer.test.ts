import { EVERYONE_KEY, resolveInsightsPlayer } from './insightsPlayer';

const ANA = { key: 'ana', name: 'Ana', gameCount: 9 };
const BEN = { key: 'ben', name: 'Ben', gameCount: 4 };

it.each([
  { name: 'the most frequent player by default', storedKey: null, expected: ANA },
  { name: 'the stored player', storedKey: 'ben', expected: BEN },
  { name: 'the most frequent player for a deleted one', storedKey: 'omar', expected: ANA },
  { name: 'Everyone when it is stored', storedKey: EVERYONE_KEY, expected: null },
])('selects $name', ({ storedKey, expected }) => {
  expect(resolveInsightsPlayer([ANA, BEN], storedKey, true)).toBe(expected);
});

it('selects the most frequent player where Everyone is not allowed', () => {
  expect(resolveInsightsPlayer([ANA, BEN], EVERYONE_KEY, false)).toBe(ANA);
});

it('selects Everyone without a named player', () => {
  expect(resolveInsightsPlayer([], null, true)).toBeNull();
});
