import { getPlayerKey } from './playerName';

it.each([
  ['outer whitespace', ' Ana\t', 'Ana'],
  ['case', 'ИВАН', 'Иван'],
  ['Unicode composition', 'Zoe\u0308', 'Zoë'],
  ['the sharp s', 'WEISS', 'Weiß'],
  ['the final sigma', 'νίκοσ', 'ΝΊΚΟΣ'],
])('ignores %s', (_difference, name, otherName) => {
  expect(getPlayerKey(name)).toBe(getPlayerKey(otherName));
});

it('distinguishes names that differ by an accent', () => {
  expect(getPlayerKey('Rene')).not.toBe(getPlayerKey('René'));
});
