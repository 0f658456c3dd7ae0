import { buildGame } from '../../../test/builders/buildGame';
import { removeReadings } from '../../../test/builders/removeReadings';
import { buildTimeline } from '../../domain/game/timeline';
import { findNearestPly } from './chartDrawing';
import { createThinkScale } from './moveTimeBars';
import { buildMoveTimeChart } from './moveTimeChart';

const PLOT = { left: 0, right: 300, top: 0, bottom: 100 };

function buildChart(game, names = { white: 'Ana', black: 'Ben' }) {
  const formatThinkTime = (durationMs) => `${durationMs / 1_000} s`;
  return buildMoveTimeChart({ timeline: buildTimeline(game), names, formatThinkTime, width: 300 });
}

function createScale(thinkTimesMs) {
  return createThinkScale(buildTimeline(buildGame({ thinkTimesMs })), PLOT);
}

it('draws a think four times as long as a bar four times as long', () => {
  const { getLength } = createScale([2_000, 2_000, 8_000, 2_000]);

  expect(getLength(8_000) / getLength(2_000)).toBeCloseTo(4);
});

it('draws a think 100 times the others as a bar 10 times as long', () => {
  const { getLength } = createScale([1_000, 1_000, 100_000, 1_000]);

  expect(getLength(100_000) / getLength(1_000)).toBeCloseTo(10);
});

it('has no bar for the untimed first move or a missing reading', () => {
  const game = removeReadings(buildGame({ thinkTimesMs: [0, 500, 500, 500] }), (ply) => ply === 3);

  expect(buildChart(game).targets.map((target) => target.ply)).toEqual([2, 4]);
});

it.each([1, 2, 80, 300])('keeps each bar of %i plies inside the chart', (plyCount) => {
  const { targets } = buildChart(buildGame({ thinkTimesMs: Array(plyCount).fill(1_000) }));

  expect(targets.filter(({ x }) => x > 0 && x < 300)).toHaveLength(plyCount);
});

it.each([
  ["White's ply above the baseline", 0, 3],
  ["Black's ply below the baseline", 170, 4],
])('selects %s', (_description, y, expectedPly) => {
  const chart = buildChart(buildGame({ thinkTimesMs: Array(6).fill(1_000) }));
  const { x } = chart.labels.find((label) => label.text === '2');

  expect(findNearestPly(chart, { x, y })).toBe(expectedPly);
});

it('truncates a long name without splitting a surrogate pair', () => {
  const { labels } = buildChart(buildGame(), { white: 'Ana Be𝒶trice', black: 'Ben' });

  expect(labels.map((label) => label.text)).toContain('Ana Be𝒶…');
});
