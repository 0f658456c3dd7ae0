import { suggestPlayerNames } from './suggestPlayerNames';

const KNOWN_NAMES = ['Ana', 'Ben', 'Benedikt', 'Priya'];

it('matches the typed text in any case', () => {
  expect(suggestPlayerNames(KNOWN_NAMES, { white: 'BE', black: '' }, 'white')).toEqual([
    'Ben',
    'Benedikt',
  ]);
});

it('leaves out the opponent', () => {
  expect(suggestPlayerNames(KNOWN_NAMES, { white: 'ana', black: '' }, 'black')).not.toContain(
    'Ana',
  );
});

it('offers the other players for a complete name', () => {
  expect(suggestPlayerNames(KNOWN_NAMES, { white: 'Ana', black: 'Ben' }, 'white')).toEqual([
    'Benedikt',
    'Priya',
  ]);
});
