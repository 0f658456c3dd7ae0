import type { Box } from '../layout/box';

/** Divides `box` into `segmentCount` columns. One stays filled until `fraction` is 0. */
export function getGaugeSegments(
  box: Box,
  segmentCount: number,
  fraction: number,
): { filledSegments: Box[]; emptySegments: Box[] } {
  const width = box.width / segmentCount;
  const segments = Array.from({ length: segmentCount }, (_, index) => ({
    ...box,
    x: box.x + index * width,
    width,
  }));
  const filledCount = Math.ceil(fraction * segmentCount);
  return {
    filledSegments: segments.slice(0, filledCount),
    emptySegments: segments.slice(filledCount),
  };
}
