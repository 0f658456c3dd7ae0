import { getCenteredBox, getInscribedSquare, insetBox, trimBox } from './box';
import type { HalfGeometry } from './halfGeometry';
import {
  FOOTER_HEIGHT,
  getPaddedBox,
  type HalfRegions,
  HEADER_HEIGHT,
  splitContent,
} from './halfRegions';

/** The width of the band between the edge of `gauge` and the content inside the ring. */
const RING_BAND_FRACTION = 0.085;
const ROW_GAUGE_FRACTION = 0.46;
const LABEL_GAP = 10;

/**
 * Returns the regions of a face that surrounds its digits with a ring. `gauge` is the square around
 * the ring or, in a row, a strip under the digits.
 */
export function getRingRegions({ frame, shape }: HalfGeometry): HalfRegions {
  const content = getPaddedBox(frame, shape);
  if (shape === 'row') {
    return splitContent(content, shape, content.height * ROW_GAUGE_FRACTION);
  }

  const ringArea = shape === 'full' ? frame : insetBox(frame, 0, HEADER_HEIGHT + FOOTER_HEIGHT);
  const gauge = getInscribedSquare(insetBox(ringArea, 2));
  const innerDiameter = gauge.width * (1 - 2 * RING_BAND_FRACTION);
  const digits = getCenteredBox(gauge, innerDiameter * 0.88, innerDiameter * 0.34);
  if (shape === 'column') {
    return { ...splitContent(content, shape), gauge, digits };
  }

  const labelColumn = insetBox(digits, innerDiameter * 0.09, 0);
  return {
    gauge,
    digits,
    header: { ...labelColumn, y: digits.y - LABEL_GAP - HEADER_HEIGHT, height: HEADER_HEIGHT },
    footer: { ...trimBox(labelColumn, { top: digits.height + LABEL_GAP }), height: FOOTER_HEIGHT },
  };
}
