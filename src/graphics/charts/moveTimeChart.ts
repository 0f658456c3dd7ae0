import { scaleLinear } from 'd3-scale';

import { type BySide, mapSides, type Side, SIDES } from '../../domain/game/side';
import type { TimelineEntry } from '../../domain/game/timeline';
import {
  buildGridLines,
  buildMoveLabels,
  buildNameLabels,
  buildTimeLabels,
  createMoveScale,
  getPlotArea,
  ROUND_DURATIONS_MS,
  type TimeTick,
} from './chartAxes';
import type { ChartDrawing } from './chartDrawing';
import { buildBars, createThinkScale, getBarEndY, type ThinkScale } from './moveTimeBars';

export const MOVE_TIME_CHART_HEIGHT = 170;
const MIN_TICK_SPACING = 20;
const NAME_OFFSET = 8;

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
  const nameY = mapSides((side) => getBarEndY(scale, side, NAME_OFFSET));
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
