import { type Box, getEllipsePoint, type Point } from '../layout/box';
import type { HalfGeometry } from '../layout/halfGeometry';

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

/** Returns the outline of a full-bleed background. Only portrait halves span the whole screen. */
export function getBackdropPath({ layout, bounds, panel }: HalfGeometry): string {
  return layout === 'portrait' ? getRectanglePath(bounds) : getPanelPath(panel);
}

export function getCirclePath({ x, y }: Point, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 1`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

export function getHorizontalLinesPath({ x, y, width, height }: Box, spacing: number): string {
  return joinSubpaths(height / spacing, (index) => `M${x} ${y + index * spacing}h${width}`);
}

/** Returns an arc of the ellipse inscribed in `box`. Angles are clockwise from the top. */
export function getArcPath(box: Box, startDegrees: number, endDegrees: number): string {
  const start = getEllipsePoint(box, startDegrees);
  // Two segments, because one SVG arc cannot describe a full turn.
  const segments = [(startDegrees + endDegrees) / 2, endDegrees].map((degrees) => {
    const { x, y } = getEllipsePoint(box, degrees);
    return `A${box.width / 2} ${box.height / 2} 0 0 1 ${x} ${y}`;
  });
  return `M${start.x} ${start.y}${segments.join('')}`;
}
