import { scalePow } from 'd3-scale';

import { SECOND_MS } from '../../domain/clock/duration';
import { sortByThinkTime } from '../../domain/game/playerStats';
import { type BySide, mapSides, type Side, SIDES } from '../../domain/game/side';
import { hasThinkTime, type TimelineEntry } from '../../domain/game/timeline';
import type { PlotArea } from './chartAxes';
import {
  buildCirclePath,
  type ChartDrawing,
  type ChartShape,
  type Point,
  roundCoordinate,
  SIDE_COLOR_NAMES,
} from './chartDrawing';

/** Above this ratio of the longest think to the median, a linear axis would flatten most bars. */
const MAX_LINEAR_RATIO = 20;
const BAR = { maxWidth: 14, widthRatio: 0.7, minLength: 1.5, maxRadius: 3, baselineGap: 1 };
/** Narrower bars touch each other, since their gaps would only cause moiré. */
const MIN_SEPARATE_BAR_WIDTH = 2;

/** White's bars point up from the baseline and Black's point down. */
const Y_DIRECTIONS = { white: -1, black: 1 };

export interface ThinkScale {
  baselineY: number;
  maxMs: BySide<number>;
  getLength: (thinkMs: number) => number;
}

/** Both sides share one scale. The baseline divides the height by their longest thinks. */
export function createThinkScale(timeline: readonly TimelineEntry[], plot: PlotArea): ThinkScale {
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

export function getBarEndY({ baselineY }: ThinkScale, side: Side, length: number): number {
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

/** A selected bar that touches its neighbors also gets a dot on its end. */
function buildHighlightShapes(path: string, end: Point, isDense: boolean): ChartShape[] {
  const bar: ChartShape = { path, fill: 'accent' };
  return isDense
    ? [bar, { path: buildCirclePath(end, 4), fill: 'accent', stroke: 'surface', strokeWidth: 1.5 }]
    : [bar];
}

export function buildBars(
  timeline: readonly TimelineEntry[],
  getX: (moveNumber: number) => number,
  scale: ThinkScale,
): Pick<ChartDrawing, 'shapes' | 'targets'> {
  const moveWidth = getX(1) - getX(0);
  const isDense = BAR.widthRatio * moveWidth < MIN_SEPARATE_BAR_WIDTH;
  const width = isDense ? moveWidth : Math.min(BAR.maxWidth, BAR.widthRatio * moveWidth);
  const bars = timeline.filter(hasThinkTime).map(({ ply, side, moveNumber, thinkMs }) => {
    const x = getX(moveNumber);
    const y = getBarEndY(scale, side, 0);
    const endY = getBarEndY(scale, side, Math.max(BAR.minLength, scale.getLength(thinkMs)));
    const path = buildBarPath(x, width, y, endY);
    const highlight = buildHighlightShapes(path, { x, y: endY }, isDense);
    return { side, path, target: { ply, x, y, highlight } };
  });
  return {
    shapes: SIDES.map((side) => ({
      path: bars.map((bar) => (bar.side === side ? bar.path : '')).join(''),
      fill: SIDE_COLOR_NAMES[side],
    })),
    targets: bars.map((bar) => bar.target),
  };
}
