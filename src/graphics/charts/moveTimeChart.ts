import { scaleLinear, scalePow } from 'd3-scale';

import { SECOND_MS } from '../../domain/clock/duration';
import { sortByThinkTime } from '../../domain/game/playerStats';
import { type BySide, mapSides, type Side, SIDES } from '../../domain/game/side';
import { hasThinkTime, type TimelineEntry } from '../../domain/game/timeline';
import {
  buildGridLines,
  buildMoveLabels,
  buildNameLabels,
  buildTimeLabels,
  createMoveScale,
  getPlotArea,
  type PlotArea,
  ROUND_DURATIONS_MS,
  type TimeTick,
} from './chartAxes';
import { type ChartDrawing, roundCoordinate, SIDE_COLOR_NAMES } from './chartDrawing';

export const MOVE_TIME_CHART_HEIGHT = 170;
/** Above this ratio of the longest think to the median, a linear axis would flatten most bars. */
const MAX_LINEAR_RATIO = 20;
const MIN_TICK_SPACING = 20;
const BAR = { maxWidth: 14, widthRatio: 0.7, minLength: 1.5, maxRadius: 3, baselineGap: 1 };
/** White's bars point up from the baseline and Black's point down. */
const Y_DIRECTIONS = { white: -1, black: 1 };

interface ThinkScale {
  baselineY: number;
  maxMs: BySide<number>;
  getLength: (thinkMs: number) => number;
}

/** Both sides share one scale. The baseline divides the height by their longest thinks. */
function createThinkScale(timeline: readonly TimelineEntry[], plot: PlotArea): ThinkScale {
  const entries = sortByThinkTime(timeline);
  const longestMs = Math.max(SECOND_MS, entries[0]?.thinkMs ?? 0);
  const medianMs = entries[Math.floor(entries.length / 2)]?.thinkMs ?? longestMs;
  const exponent = longestMs > MAX_LINEAR_RATIO * medianMs ? 0.5 : 1;
  const getShare = scalePow([0, longestMs], [0, 1]).exponent(exponent);
  const maxMs = mapSides((side) =>
    Math.max(getShare.invert(0.25), entries.find((entry) => entry.side === side)?.thinkMs ?? 0),
  );
  const availableLength = plot.bottom - plot.top - 2 * BAR.baselineGap;
  const fullLength = availableLength / (getShare(maxMs.white) + getShare(maxMs.black));
  const getLength = (thinkMs: number) => fullLength * getShare(thinkMs);
  const baselineY = Math.round(plot.top + BAR.baselineGap + getLength(maxMs.white));
  return { baselineY, maxMs, getLength };
}

function getBarEndY({ baselineY }: ThinkScale, side: Side, length: number): number {
  return roundCoordinate(baselineY + Y_DIRECTIONS[side] * (BAR.baselineGap + length));
}

/** Returns a bar from `startY` to `endY` whose far corners are rounded. */
function buildBarPath(centerX: number, width: number, startY: number, endY: number): string {
  const left = roundCoordinate(centerX - width / 2);
  const radius = roundCoordinate(Math.min(BAR.maxRadius, width / 2, Math.abs(endY - startY)));
  const cornerY = Math.sign(endY - startY) * radius;
  return [
    `M${left} ${startY}V${roundCoordinate(endY - cornerY)}q0 ${cornerY} ${radius} ${cornerY}`,
    `h${roundCoordinate(width - 2 * radius)}q${radius} 0 ${radius} ${-cornerY}V${startY}z`,
  ].join('');
}

function buildBars(
  timeline: readonly TimelineEntry[],
  getX: (moveNumber: number) => number,
  scale: ThinkScale,
): Pick<ChartDrawing, 'shapes' | 'targets'> {
  const width = Math.min(BAR.maxWidth, BAR.widthRatio * (getX(1) - getX(0)));
  const bars = timeline.filter(hasThinkTime).map(({ ply, side, moveNumber, thinkMs }) => {
    const x = getX(moveNumber);
    const y = getBarEndY(scale, side, 0);
    const endY = getBarEndY(scale, side, Math.max(BAR.minLength, scale.getLength(thinkMs)));
    return { ply, side, x, y, path: buildBarPath(x, width, y, endY) };
  });
  return {
    shapes: SIDES.map((side) => ({
      path: bars.map((bar) => (bar.side === side ? bar.path : '')).join(''),
      fill: SIDE_COLOR_NAMES[side],
    })),
    targets: bars.map(({ ply, x, y, path }) => ({
      ply,
      x,
      y,
      highlight: [{ path, fill: 'accent' }],
    })),
  };
}

/** Lists round durations from the longest down, leaving out those too near the previous one. */
function listTicks(scale: ThinkScale, side: Side, formatTime: (ms: number) => string): TimeTick[] {
  const ticks: TimeTick[] = [];
  let maxLength = scale.getLength(scale.maxMs[side]);
  for (const durationMs of [...ROUND_DURATIONS_MS].reverse()) {
    const length = scale.getLength(durationMs);
    const minLength = ticks.length === 0 ? MIN_TICK_SPACING / 2 : MIN_TICK_SPACING;
    if (length <= maxLength && length >= minLength) {
      ticks.push({ text: formatTime(durationMs), y: getBarEndY(scale, side, length) });
      maxLength = length - MIN_TICK_SPACING;
    }
  }
  return ticks;
}

interface MoveTimeChartOptions {
  timeline: readonly TimelineEntry[];
  names: BySide<string>;
  formatThinkTime: (durationMs: number) => string;
  width: number;
}

/** Draws one bar for each timed move, with axes and names. */
export function buildMoveTimeChart(options: MoveTimeChartOptions): ChartDrawing {
  const { timeline, names, formatThinkTime, width } = options;
  const size = { width, height: MOVE_TIME_CHART_HEIGHT };
  // The ticks depend only on the plot's height, and its left margin depends on the ticks.
  const scale = createThinkScale(timeline, getPlotArea(size, [], names));
  const ticks = SIDES.flatMap((side) => listTicks(scale, side, formatThinkTime));
  const tickTexts = ticks.map((tick) => tick.text);
  const plot = getPlotArea(size, tickTexts, names);
  const moveCount = timeline.at(-1)?.moveNumber ?? 0;
  const bars = buildBars(timeline, createMoveScale(plot, moveCount), scale);
  const nameY = mapSides((side) => getBarEndY(scale, side, 8));
  return {
    ...size,
    shapes: [buildGridLines(plot, [...ticks, { y: scale.baselineY }]), ...bars.shapes],
    labels: [
      ...buildTimeLabels(plot, ticks),
      ...buildMoveLabels(plot, moveCount),
      ...buildNameLabels(plot, names, plot.right, nameY),
    ],
    targets: bars.targets,
  };
}

/** Draws the bars alone, filling `width` and `height`. */
export function buildMoveTimeSparkline(
  timeline: readonly TimelineEntry[],
  width: number,
  height: number,
): ChartDrawing {
  const plot = { left: 0, right: width, top: 0, bottom: height };
  const moveCount = timeline.at(-1)?.moveNumber ?? 0;
  const getX = scaleLinear([0.5, moveCount + 0.5], [0, width]);
  const bars = buildBars(timeline, getX, createThinkScale(timeline, plot));
  return { width, height, labels: [], ...bars };
}
