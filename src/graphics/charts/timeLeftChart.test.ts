import { buildGame } from '../../../test/builders/buildGame';
import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import { removeReadings } from '../../../test/builders/removeReadings';
import { findNearestPly } from './chartDrawing';
import { buildTimeLeftChart } from './timeLeftChart';

// After move 2, White has 1:00 and Black has 2:00.
const GAME = buildGame({
  controlSnapshot: buildTimeControl({ baseMs: 180_000 }),
  thinkTimesMs: [0, 30_000, 120_000, 30_000, 1_000, 1_000],
});

function buildChart(game, markers = []) {
  return buildTimeLeftChart({ game, names: { white: 'Ana', black: 'Ben' }, markers, width: 300 });
}

function findLabel(chart, text) {
  return chart.labels.find((label) => label.text === text);
}

it.each([
  [10_000, ['0:00', '0:05', '0:10']],
  [180_000, ['0:00', '1:00', '2:00', '3:00']],
  [5_400_000, ['0:00', '20:00', '40:00', '1:00:00', '1:20:00']],
])('labels a base time of %i ms with round times', (baseMs, expectedTexts) => {
  const { labels } = buildChart(buildGame({ controlSnapshot: buildTimeControl({ baseMs }) }));

  const timeLabels = labels.filter((label) => label.anchor === 'end');
  expect(timeLabels.map((label) => label.text)).toEqual(expectedTexts);
});

it('draws a reading at its move number and time', () => {
  const chart = buildChart(GAME);

  expect(chart.targets.find((target) => target.ply === 3)).toMatchObject({
    x: findLabel(chart, '2').x,
    y: findLabel(chart, '1:00').y,
  });
});

it('selects the ply of the nearer line', () => {
  const chart = buildChart(GAME);
  const point = { x: findLabel(chart, '2').x, y: findLabel(chart, '2:00').y + 5 };

  expect(findNearestPly(chart, point)).toBe(4);
});

it('starts the low-time band at a tenth of the base time', () => {
  const chart = buildChart(GAME);
  const band = chart.shapes.find((shape) => shape.isNegative);
  const [, , bandTopY] = band.path.split(/[M H]/);

  const expectedY = 0.9 * findLabel(chart, '0:00').y + 0.1 * findLabel(chart, '3:00').y;
  expect(Number(bandTopY)).toBeCloseTo(expectedY);
});

it('has no low-time band when the control is unknown', () => {
  const { shapes } = buildChart({ ...GAME, controlSnapshot: null });

  expect(shapes.filter((shape) => shape.isNegative)).toEqual([]);
});

it('spans a missing reading with a dashed line', () => {
  const { shapes } = buildChart(removeReadings(GAME, (ply) => ply === 3));

  expect(shapes.filter((shape) => shape.dashArray)).toMatchObject([{ stroke: 'chartWhite' }]);
});

it('separates the names of lines that end at the same time', () => {
  const chart = buildChart(buildGame({ thinkTimesMs: [30_000, 30_000] }));

  expect(findLabel(chart, 'Ben').y - findLabel(chart, 'Ana').y).toBeCloseTo(14);
});

it('gives a met and a missed budget different symbols', () => {
  const marker = { side: 'white', moveNumber: 2, remainingMs: 60_000 };

  const metSymbol = buildChart(GAME, [{ ...marker, isMet: true }]).shapes.at(-1);
  const missedSymbol = buildChart(GAME, [{ ...marker, isMet: false }]).shapes.at(-1);

  expect(metSymbol.path).not.toBe(missedSymbol.path);
});
