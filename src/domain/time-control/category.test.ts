import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import { getCategory } from './category';

it.each([
  [179, 0, 'bullet'],
  [120, 1, 'blitz'],
  [600, 0, 'blitz'],
  [301, 5, 'rapid'],
  [3_599, 0, 'rapid'],
  [1_800, 30, 'classical'],
])('classifies %i s + %i s as %s', (baseSeconds, incSeconds, expectedCategory) => {
  const control = buildTimeControl({
    baseMs: baseSeconds * 1_000,
    mode: 'fischer',
    incMs: incSeconds * 1_000,
  });

  expect(getCategory(control)).toBe(expectedCategory);
});

it('classifies time odds by the longer side', () => {
  expect(getCategory(buildTimeControl({ baseMs: 60_000, black: { baseMs: 900_000 } }))).toBe(
    'rapid',
  );
});
