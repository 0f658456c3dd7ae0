import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';

import { formatDuration, SECOND_MS } from '../../domain/clock/duration';
import { getTimeTroubleThresholdMs } from '../../domain/coaching/verdict';
import { buildClockCurve } from '../../domain/game/clockCurve';
import { type BySide, mapSides, type Side, SIDES } from '../../domain/game/side';
import { buildTimeline, type TimedGame } from '../../domain/game/timeline';
import type { TimeControl } from '../../domain/time-control/timeControl';
import {
  buildGridLines,
  buildMoveLabels,
  buildNameLabels,
  buildTimeLabels,
  createMoveScale,
  getPlotArea,
  type PlotArea,
  ROUND_DURATIONS_MS,
} from './chartAxes';
import {
  buildCirclePath,
  type ChartDrawing,
  type ChartShape,
  type Point,
  roundCoordinate,
  SIDE_COLOR_NAMES,
} from './chartDrawing';

export const TIME_LEFT_CHART_HEIGHT = 150;
const MAX_TIME_STEP_COUNT = 4.5;

/** The target of a time budget. */
export interface ChartMarker {
  side: Side;
  moveNumber: number;
  remainingMs: number;
  isMet: boolean;
}

interface TimeLeftChartOptions {
  game: TimedGame;
  names: BySide<string>;
  markers: readonly ChartMarker[];
  width: number;
}

function listTickValuesMs(maxMs: number): number[] {
  const stepMs = ROUND_DURATIONS_MS.find((step) => maxMs / step <= MAX_TIME_STEP_COUNT) ?? maxMs;
  return Array.from({ length: Math.floor(maxMs / stepMs) + 1 }, (_, index) => index * stepMs);
}

/** With time odds the band follows the smaller base time, so it is time trouble for both sides. */
function buildLowTimeBand(
  plot: PlotArea,
  control: TimeControl,
  getY: (clockMs: number) => number,
): ChartShape {
  const y = getY(getTimeTroubleThresholdMs(Math.min(control.white.baseMs, control.black.baseMs)));
  const path = `M${plot.left} ${y}H${plot.right}V${plot.bottom}H${plot.left}z`;
  return { path, fill: 'negativeContainer', isNegative: true };
}

/** A solid line joins consecutive readings, and a dashed line spans missing ones. */
function buildCurveShapes(side: Side, points: readonly (Point | null)[]): ChartShape[] {
  const knownPoints = points.filter((point) => point !== null);
  const endPoint = knownPoints.at(-1);
  if (endPoint === undefined) {
    return [];
  }
  const buildLine = line<Point | null>(
    (point) => point?.x ?? 0,
    (point) => point?.y ?? 0,
  ).defined((point) => point !== null);
  const stroke = SIDE_COLOR_NAMES[side];
  const gapLine = { path: buildLine(knownPoints) ?? '', stroke, strokeWidth: 1, dashArray: '2 4' };
  return [
    ...(knownPoints.length < points.length ? [gapLine] : []),
    { path: buildLine(points) ?? '', stroke, strokeWidth: 2 },
    { path: buildCirclePath(endPoint, 3.5), fill: stroke },
  ];
}

function buildMarkerShapes(point: Point, isMet: boolean): ChartShape[] {
  const stroke = isMet ? 'positive' : 'negative';
  const fill = isMet ? 'positiveContainer' : 'negativeContainer';
  const checkPath = 'm-3 0l2 2.5l4 -5';
  const crossPath = 'm-2.5 -2.5l5 5m0 -5l-5 5';
  return [
    { path: buildCirclePath(point, 6.5), fill, stroke, strokeWidth: 1 },
    { path: `M${point.x} ${point.y}${isMet ? checkPath : crossPath}`, stroke, strokeWidth: 1.5 },
  ];
}

function buildHighlightShapes(plot: PlotArea, point: Point): ChartShape[] {
  return [
    { path: `M${point.x} ${plot.top}V${plot.bottom}`, stroke: 'accent', strokeWidth: 1 },
    { path: buildCirclePath(point, 5), fill: 'accent', stroke: 'surface', strokeWidth: 2 },
  ];
}

/** Draws the remaining time of both sides after each move. */
export function buildTimeLeftChart(options: TimeLeftChartOptions): ChartDrawing {
  const { game, names, markers, width } = options;
  const size = { width, height: TIME_LEFT_CHART_HEIGHT };
  const curves = mapSides((side) => buildClockCurve(game, side));
  const moveCount = Math.max(curves.white.length, curves.black.length) - 1;
  const readingsMs = [...curves.white, ...curves.black].filter((clockMs) => clockMs !== null);
  const maxMs = Math.max(SECOND_MS, ...readingsMs);
  const tickValuesMs = listTickValuesMs(maxMs);

  const plot = getPlotArea(size, tickValuesMs.map(formatDuration), names);
  const getX = createMoveScale(plot, moveCount);
  const getY = scaleLinear().domain([0, maxMs]).range([plot.bottom, plot.top]).clamp(true);
  function getPoint(moveNumber: number, clockMs: number): Point {
    return { x: getX(moveNumber), y: roundCoordinate(getY(clockMs)) };
  }

  const ticks = tickValuesMs.map((ms) => ({ text: formatDuration(ms), y: getPoint(0, ms).y }));
  const points = mapSides((side) =>
    curves[side].map((ms, moveNumber) => (ms === null ? null : getPoint(moveNumber, ms))),
  );
  const endY = mapSides((side) => points[side].findLast((point) => point)?.y ?? plot.bottom);
  return {
    ...size,
    shapes: [
      ...(game.controlSnapshot ? [buildLowTimeBand(plot, game.controlSnapshot, getY)] : []),
      buildGridLines(plot, ticks),
      ...SIDES.flatMap((side) => buildCurveShapes(side, points[side])),
      ...markers.flatMap((marker) =>
        buildMarkerShapes(getPoint(marker.moveNumber, marker.remainingMs), marker.isMet),
      ),
    ],
    labels: [
      ...buildTimeLabels(plot, ticks),
      ...buildMoveLabels(plot, moveCount),
      ...buildNameLabels(plot, names, getX(moveCount) + 2, endY),
    ],
    targets: buildTimeline(game).flatMap(({ ply, side, moveNumber }) => {
      const point = points[side][moveNumber];
      return point ? [{ ...point, ply, highlight: buildHighlightShapes(plot, point) }] : [];
    }),
  };
}
