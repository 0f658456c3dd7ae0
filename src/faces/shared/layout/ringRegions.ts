import { getCenteredBox, getInscribedSquare, insetBox } from './box';
import type { HalfGeometry } from './halfGeometry';
import {
  FOOTER_HEIGHT,
  getPanelRegions,
  type HalfRegions,
  HEADER_HEIGHT,
  TWO_LINE_HEADER_HEIGHT,
} from './halfRegions';

/** The diameter inside the ring, as a fraction of the `gauge` square. */
const INNER_DIAMETER_FRACTION = 0.83;
const ROW_GAUGE_HEIGHT_FRACTION = 0.38;
const LABEL_GAP = 10;

/**
 * Returns the regions of a face that surrounds its digits with a ring. `gauge` is the square around
 * the ring or, in a row, a strip under the digits.
 */
export function getRingRegions(geometry: HalfGeometry): HalfRegions {
  const { frame, shape } = geometry;
  if (shape === 'row') {
    return getPanelRegions(geometry, frame.height * ROW_GAUGE_HEIGHT_FRACTION);
  }

  const ringArea = shape === 'full' ? frame : insetBox(frame, 0, HEADER_HEIGHT + FOOTER_HEIGHT);
  const gauge = getInscribedSquare(insetBox(ringArea, 2));
  const innerDiameter = gauge.width * INNER_DIAMETER_FRACTION;
  const digits = getCenteredBox(gauge, innerDiameter * 0.88, innerDiameter * 0.33);
  if (shape === 'column') {
    return { ...getPanelRegions(geometry), gauge, digits };
  }

  const labelBox = getCenteredBox(gauge, innerDiameter * 0.68, TWO_LINE_HEADER_HEIGHT);
  return {
    gauge,
    digits,
    header: { ...labelBox, y: digits.y - LABEL_GAP - labelBox.height },
    footer: { ...labelBox, y: digits.y + digits.height + LABEL_GAP, height: FOOTER_HEIGHT },
  };
}
