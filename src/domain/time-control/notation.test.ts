import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import { formatControlNotation } from './notation';
import { STANDARD_PRESETS, TOURNAMENT_PRESETS } from './presets';

it('formats the standard presets', () => {
  expect(STANDARD_PRESETS.map(formatControlNotation)).toEqual(['1+0', '3+2', '10+5', '90+30']);
});

it('formats the tournament presets', () => {
  expect(TOURNAMENT_PRESETS.map(formatControlNotation)).toEqual([
    '3+2',
    '15+10',
    '40/90+30, 30+30',
    '40/120, 20/60, 15+30',
    'G/30 d5',
    'G/60 d5',
    '40/120 d10, 30 d10',
  ]);
});

it.each([
  [{ baseMs: 90_000 }, '1:30+0'],
  [{ mode: 'bronstein', incMs: 3_000 }, '5 b3'],
  [{ black: { baseMs: 120_000 } }, '5+0 | 2+0'],
])('formats %j as %s', (options, expectedNotation) => {
  expect(formatControlNotation(buildTimeControl(options))).toBe(expectedNotation);
});
