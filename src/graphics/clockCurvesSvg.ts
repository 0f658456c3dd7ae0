import { curveMonotoneX, line } from 'd3-shape';

import { buildClockCurve, hasClockReadings } from '../domain/game/clockCurve';
import { type BySide, mapSides, SIDES } from '../domain/game/side';
import type { TimedGame } from '../domain/game/timeline';
import { SIDE_COLOR_NAMES } from './charts/chartDrawing';
import type { Palette } from './palette';

/** Evenly spaced readings of each clock, in whole percent of the game's highest reading. */
export type ClockCurvesSample = BySide<number[]>;

const MAX_SAMPLE_COUNT = 16;
const VIEW_SIZE = 100;
const VIEW_MARGIN = 14;
const PLOT_SIZE = VIEW_SIZE - 2 * VIEW_MARGIN;

function pickEvenly(values: readonly number[]): number[] {
  const step = Math.max(1, (values.length - 1) / (MAX_SAMPLE_COUNT - 1));
  const indexes = Array.from({ length: MAX_SAMPLE_COUNT }, (_, index) => Math.round(index * step));
  return indexes.flatMap((index) => values[index] ?? []);
}

/** Both lists are empty for a game without clock readings. */
export function sampleClockCurves(game: TimedGame): ClockCurvesSample {
  if (!hasClockReadings(game)) {
    return { white: [], black: [] };
  }
  const samplesMs = mapSides((side) =>
    pickEvenly(buildClockCurve(game, side).filter((clockMs) => clockMs !== null)),
  );
  const maxMs = Math.max(1, ...samplesMs.white, ...samplesMs.black);
  return mapSides((side) => samplesMs[side].map((clockMs) => Math.round((100 * clockMs) / maxMs)));
}

function buildCurveMarkup(percents: readonly number[], color: string): string {
  const points = percents.map((percent, index): [number, number] => [
    VIEW_MARGIN + (PLOT_SIZE * index) / Math.max(1, percents.length - 1),
    Math.round(VIEW_MARGIN + PLOT_SIZE * (1 - percent / 100)),
  ]);
  const path = line().curve(curveMonotoneX).digits(1)(points);
  const endPoint = points.at(-1);
  if (path === null || endPoint === undefined) {
    return '';
  }
  return [
    `<path d="${path}" fill="none" stroke="${color}" stroke-width="3" stroke-linecap="round"/>`,
    `<circle cx="${endPoint[0]}" cy="${endPoint[1]}" r="4" fill="${color}"/>`,
  ].join('');
}

/** Builds the square thumbnail of a game without moves. */
export function buildClockCurvesSvg(sample: ClockCurvesSample, colors: Palette): string {
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${VIEW_SIZE} ${VIEW_SIZE}">`,
    `<rect width="${VIEW_SIZE}" height="${VIEW_SIZE}" fill="${colors.surfaceMuted}"/>`,
    ...SIDES.map((side) => buildCurveMarkup(sample[side], colors[SIDE_COLOR_NAMES[side]])),
    '</svg>',
  ].join('');
}
