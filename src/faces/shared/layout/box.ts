export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

export interface Insets {
  top: number;
  bottom: number;
  left: number;
  right: number;
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Moves each given edge of `box` inward. A negative inset moves it outward. */
export function trimBox(
  box: Box,
  { top = 0, bottom = 0, left = 0, right = 0 }: Partial<Insets>,
): Box {
  return {
    x: box.x + left,
    y: box.y + top,
    width: Math.max(0, box.width - left - right),
    height: Math.max(0, box.height - top - bottom),
  };
}

export function insetBox(box: Box, horizontal: number, vertical = horizontal): Box {
  return trimBox(box, { top: vertical, bottom: vertical, left: horizontal, right: horizontal });
}

export function getCenter({ x, y, width, height }: Box): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function getCenteredBox(box: Box, width: number, height = width): Box {
  const center = getCenter(box);
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

/** Returns the largest square centered in `box`. */
export function getInscribedSquare(box: Box): Box {
  return getCenteredBox(box, Math.min(box.width, box.height));
}

export function sliceTop(box: Box, height: number): Box {
  return { ...box, height };
}

export function sliceBottom(box: Box, height: number): Box {
  return { ...box, y: box.y + box.height - height, height };
}

/** Returns the point of the ellipse inscribed in `box` at `degrees` clockwise from the top. */
export function getEllipsePoint(box: Box, degrees: number): Point {
  const center = getCenter(box);
  const radians = (degrees * Math.PI) / 180;
  return {
    x: center.x + (Math.sin(radians) * box.width) / 2,
    y: center.y - (Math.cos(radians) * box.height) / 2,
  };
}

export function containsPoint(box: Box, { x, y }: Point): boolean {
  return x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;
}
