import { type Box, insetBox, sliceBottom, sliceTop, trimBox } from '../shared/layout/box';
import type { HalfGeometry } from '../shared/layout/halfGeometry';
import {
  FOOTER_HEIGHT,
  getPaddedBox,
  type HalfRegions,
  HEADER_HEIGHT,
  splitContent,
} from '../shared/layout/halfRegions';

const CROWN_HEIGHT_FRACTION = 0.16;

export function getBorderBox({ frame, shape }: HalfGeometry): Box {
  return shape === 'full' ? trimBox(insetBox(frame, 10, 2), { bottom: 6 }) : insetBox(frame, 2);
}

/** The full layout has the crown in `gauge`, above the digits, and every label below them. */
export function getRoyalRegions(geometry: HalfGeometry): HalfRegions {
  const content = getPaddedBox(getBorderBox(geometry), geometry.shape);
  if (geometry.shape !== 'full') {
    return splitContent(content, geometry.shape);
  }
  const crown = sliceTop(trimBox(content, { top: 4 }), content.height * CROWN_HEIGHT_FRACTION);
  const aboveFooter = trimBox(content, { bottom: FOOTER_HEIGHT });
  return {
    gauge: crown,
    digits: insetBox(trimBox(aboveFooter, { top: crown.height, bottom: HEADER_HEIGHT }), 10, 14),
    header: sliceBottom(aboveFooter, HEADER_HEIGHT),
    footer: sliceBottom(content, FOOTER_HEIGHT),
  };
}
