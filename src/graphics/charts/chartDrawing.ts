import type { BySide } from '../../domain/game/side';
import type { Palette } from '../palette';

export const SIDE_COLOR_NAMES: BySide<keyof Palette> = {
  white: 'chartWhite',
  black: 'chartBlack',
};

export interface Point {
  x: number;
  y: number;
}

export interface ChartShape {
  /** SVG path data. */
  path: string;
  fill?: keyof Palette;
  stroke?: keyof Palette;
  strokeWidth?: number;
  dashArray?: string;
  /** Covered with stripes in color-blind mode. */
  isNegative?: boolean;
}

/** One line of text, centered vertically on `y`. */
export interface ChartLabel extends Point {
  text: string;
  anchor: 'start' | 'middle' | 'end';
  isStrong?: boolean;
}

/** The position of a selectable ply, and the shapes that mark it while it is selected. */
interface ChartTarget extends Point {
  ply: number;
  highlight: ChartShape[];
}

/** A chart in points from its top-left corner. The app and the HTML report both render it. */
export interface ChartDrawing {
  width: number;
  height: number;
  /** In paint order. */
  shapes: ChartShape[];
  labels: ChartLabel[];
  targets: ChartTarget[];
}

/** Rounds to a tenth of a point, which keeps path data short. */
export function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

export function buildCirclePath({ x, y }: Point, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x} ${y}m${-radius} 0${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

/** Returns the ply whose move number is nearest to `x` and, within that move, nearest to `y`. */
export function findNearestPly({ targets }: ChartDrawing, { x, y }: Point): number | null {
  const [nearestTarget] = [...targets].sort(
    (left, right) =>
      Math.abs(left.x - x) - Math.abs(right.x - x) || Math.abs(left.y - y) - Math.abs(right.y - y),
  );
  return nearestTarget?.ply ?? null;
}
