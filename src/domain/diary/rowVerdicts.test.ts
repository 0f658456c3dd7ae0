import { getRowVerdicts } from './rowVerdicts';

it('shows only the verdict of the player whom the list is about', () => {
  const verdicts = getRowVerdicts({ white: 'flagged', black: 'clean' }, 'black');

  expect(verdicts).toEqual({ row: 'clean', white: null, black: null });
});

it('attributes time trouble to its side in a list of all players', () => {
  const verdicts = getRowVerdicts({ white: 'clean', black: 'scrambled' }, null);

  expect(verdicts).toEqual({ row: null, white: null, black: 'scrambled' });
});

it('shows one badge when both sides are clean', () => {
  const verdicts = getRowVerdicts({ white: 'clean', black: 'clean' }, null);

  expect(verdicts).toEqual({ row: 'clean', white: null, black: null });
});
