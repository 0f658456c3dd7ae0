import { getPlayerKey, normalizePlayerName } from './playerName';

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

it.each([
  ['a line feed', 'Ana\nLee'],
  ['a line separator', 'Ana\u2028Lee'],
  ['NUL', 'Ana\0Lee'],
  ['a lone surrogate', 'Ana\ud83dLee'],
])('replaces %s in a name with a space', (_, name) => {
  expect(normalizePlayerName(name)).toBe('Ana Lee');
});

it('keeps an emoji sequence in a name', () => {
  expect(normalizePlayerName('Ana 👩\u200d🚀')).toBe('Ana 👩\u200d🚀');
});
