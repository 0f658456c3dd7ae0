import { scaleLinear } from 'd3-scale';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/clock/duration';
import { getShortNames } from '../../domain/game/playerName';
import { type BySide, mapSides, SIDES } from '../../domain/game/side';
import { type ChartLabel, type ChartShape, roundCoordinate } from './chartDrawing';

/** The durations that an axis may use as a tick or as the step between ticks, ascending. */
export const ROUND_DURATIONS_MS = [
  ...[1, 2, 5, 10, 20, 30].map((seconds) => seconds * SECOND_MS),
  ...[1, 2, 5, 10, 20, 30].map((minutes) => minutes * MINUTE_MS),
  ...[1, 2, 5, 10].map((hours) => hours * HOUR_MS),
];

/** A short game keeps this many moves on its axis, so that one bar does not fill the chart. */
const MIN_AXIS_MOVE_COUNT = 5;
const MOVE_TICK_SPACING = 56;
const MAX_NAME_LENGTH = 8;
/** Estimates, since geometry cannot measure text. */
const CHARACTER_WIDTH = { narrow: 6.8, wide: 11 };
const WIDE_CHARACTER = /[\u2E80-\u{10FFFF}MW]/u;
const LABEL_HEIGHT = 14;
const LABEL_GAP = 7;

export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface TimeTick {
  text: string;
  y: number;
}

function estimateTextWidth(text: string): number {
  return Array.from(text).reduce(
    (width, character) =>
      width + (WIDE_CHARACTER.test(character) ? CHARACTER_WIDTH.wide : CHARACTER_WIDTH.narrow),
    0,
  );
}

function truncateName(name: string): string {
  const characters = Array.from(name);
  if (characters.length <= MAX_NAME_LENGTH) {
    return name;
  }
  const prefix = characters.slice(0, MAX_NAME_LENGTH - 1).join('');
  return `${prefix.trimEnd()}…`;
}

function shortenNames(names: BySide<string>): BySide<string> {
  const shortNames = getShortNames(names);
  return mapSides((side) => truncateName(shortNames[side]));
}

/** Leaves margins for `tickTexts` on the left, `names` on the right and move numbers below. */
export function getPlotArea(
  { width, height }: { width: number; height: number },
  tickTexts: readonly string[],
  names: BySide<string>,
): PlotArea {
  const tickWidth = Math.max(0, ...tickTexts.map(estimateTextWidth));
  const nameWidth = Math.max(...Object.values(shortenNames(names)).map(estimateTextWidth));
  return {
    left: Math.round(tickWidth + LABEL_GAP),
    right: Math.round(width - nameWidth - 2 * LABEL_GAP),
    top: LABEL_HEIGHT / 2,
    bottom: height - LABEL_HEIGHT - LABEL_GAP,
  };
}

/** Returns the function from a move number to its x coordinate. */
export function createMoveScale(plot: PlotArea, moveCount: number): (moveNumber: number) => number {
  // Half a move of padding keeps the last bar inside the plot.
  const domain = [0, Math.max(moveCount, MIN_AXIS_MOVE_COUNT) + 0.5];
  const scale = scaleLinear(domain, [plot.left, plot.right]);
  return (moveNumber) => roundCoordinate(scale(moveNumber));
}

export function buildMoveLabels(plot: PlotArea, moveCount: number): ChartLabel[] {
  const getX = createMoveScale(plot, moveCount);
  return scaleLinear()
    .domain([0, Math.max(moveCount, MIN_AXIS_MOVE_COUNT)])
    .ticks((plot.right - plot.left) / MOVE_TICK_SPACING)
    .filter((moveNumber) => moveNumber > 0 && Number.isInteger(moveNumber))
    .map((moveNumber) => ({
      text: String(moveNumber),
      x: getX(moveNumber),
      y: plot.bottom + LABEL_GAP + LABEL_HEIGHT / 2,
      anchor: 'middle',
    }));
}

export function buildTimeLabels(plot: PlotArea, ticks: readonly TimeTick[]): ChartLabel[] {
  return ticks.map((tick) => ({ ...tick, x: plot.left - LABEL_GAP, anchor: 'end' }));
}

export function buildGridLines(plot: PlotArea, ticks: readonly { y: number }[]): ChartShape {
  const path = ticks.map(({ y }) => `M${plot.left} ${y}H${plot.right}`).join('');
  return { path, stroke: 'border', strokeWidth: 1 };
}

/** Labels each side to the right of `x`, as near to its `preferredY` as the other label allows. */
export function buildNameLabels(
  plot: PlotArea,
  names: BySide<string>,
  x: number,
  preferredY: BySide<number>,
): ChartLabel[] {
  const middleY = Math.max((preferredY.white + preferredY.black) / 2, plot.top + LABEL_HEIGHT / 2);
  const upperSide = preferredY.white <= preferredY.black ? 'white' : 'black';
  const separatedY = mapSides(
    (side) => middleY + ((side === upperSide ? -1 : 1) * LABEL_HEIGHT) / 2,
  );
  const overlaps = Math.abs(preferredY.white - preferredY.black) < LABEL_HEIGHT;
  const shortNames = shortenNames(names);
  return SIDES.map((side) => ({
    text: shortNames[side],
    x: x + LABEL_GAP,
    y: roundCoordinate((overlaps ? separatedY : preferredY)[side]),
    anchor: 'start',
    isStrong: true,
  }));
}
