import type { Box, Point } from '../layout/box';

const PANEL_RADIUS = 38;

/** Joins `count` subpaths into one path, which a phone draws as one native node. */
export function joinSubpaths(count: number, getSubpath: (index: number) => string): string {
  return Array.from({ length: Math.ceil(count) }, (_, index) => getSubpath(index)).join('');
}

export function getPolygonPath(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
}

export function getRectanglePath({ x, y, width, height }: Box): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

export function getRoundedPath({ x, y, width, height }: Box, radius: number): string {
  const arc = `A${radius} ${radius} 0 0 1`;
  const right = x + width;
  const bottom = y + height;
  return [
    `M${x + radius} ${y}`,
    `H${right - radius}${arc} ${right} ${y + radius}`,
    `V${bottom - radius}${arc} ${right - radius} ${bottom}`,
    `H${x + radius}${arc} ${x} ${bottom - radius}`,
    `V${y + radius}${arc} ${x + radius} ${y}Z`,
  ].join('');
}

/** Returns a rounded rectangle whose corners follow those of a phone's display. */
export function getPanelPath(box: Box): string {
  return getRoundedPath(box, Math.min(PANEL_RADIUS, box.height / 4));
}
