import { containsPoint, insetBox, type Point } from '../layout/box';
import type { HalfRegions } from '../layout/halfRegions';

const LABEL_MARGIN = 5;

/** Returns a repeatable pseudo-random number in 0..1. Each `channel` is an independent sequence. */
export function getNoise(index: number, channel: number): number {
  const value = Math.sin((index + 1) * 12.9898 + channel * 78.233) * 43758.5453;
  return value - Math.floor(value);
}

/** A star or a spark among the labels would look like punctuation. */
export function isClearOfLabels(point: Point, { header, footer = header }: HalfRegions): boolean {
  return ![header, footer].some((box) => containsPoint(insetBox(box, -LABEL_MARGIN), point));
}
