import { buildGame } from '../../test/builders/buildGame';
import { buildTimeControl } from '../../test/builders/buildTimeControl';
import { removeReadings } from '../../test/builders/removeReadings';
import { buildClockCurvesSvg, sampleClockCurves } from './clockCurvesSvg';
import { getPalette } from './palette';

const controlSnapshot = buildTimeControl({ baseMs: 100_000 });

it('samples each reading of a short game in percent', () => {
  const game = buildGame({ controlSnapshot, thinkTimesMs: [10_000, 50_000, 20_000] });

  expect(sampleClockCurves(game)).toEqual({ white: [100, 90, 70], black: [100, 50] });
});

it('ends the curve of a flagged side at zero', () => {
  const game = buildGame({ controlSnapshot, thinkTimesMs: [0, 100_000] });

  expect(sampleClockCurves(game).black).toEqual([100, 0]);
});

it('reduces 150 moves to 16 evenly spaced samples', () => {
  const game = buildGame({ controlSnapshot, thinkTimesMs: Array(300).fill(500) });

  const expectedPercents = Array.from({ length: 16 }, (_, index) => 100 - 5 * index);
  expect(sampleClockCurves(game).white).toEqual(expectedPercents);
});

it('draws no curve for a game without clock readings', () => {
  const sample = sampleClockCurves(removeReadings(buildGame()));

  expect(buildClockCurvesSvg(sample, getPalette('light', false))).not.toContain('<path');
});
