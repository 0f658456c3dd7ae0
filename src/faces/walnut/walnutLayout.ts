import {
  type Box,
  getCenter,
  getCenteredBox,
  insetBox,
  sliceBottom,
  sliceTop,
  trimBox,
} from '../shared/layout/box';
import type { HalfGeometry } from '../shared/layout/halfGeometry';
import {
  FOOTER_HEIGHT,
  type HalfRegions,
  HEADER_HEIGHT,
  TWO_LINE_HEADER_HEIGHT,
} from '../shared/layout/halfRegions';

/** The dial is drawn around the origin with this outer radius, then scaled into its box. */
export const DIAL_RADIUS = 134;
const PLATE = { maxWidth: 196, height: 62 };
const DIAL_GAP = 7;
const SHORT_FOOTER_HEIGHT = 38;

interface WalnutParts {
  header: Box;
  dial: Box;
  plate: Box;
  footer?: Box;
}

function getRowParts(frame: Box): WalnutParts {
  const content = insetBox(frame, 14, 6);
  const header = { ...content, width: content.width * 0.3 };
  const diameter = Math.min(content.height, content.width * 0.25);
  const dialColumn = { ...trimBox(content, { left: header.width + DIAL_GAP }), width: diameter };
  const plateColumn = trimBox(content, { left: header.width + diameter + 2 * DIAL_GAP });
  return {
    header,
    dial: getCenteredBox(dialColumn, diameter),
    plate: getCenteredBox(
      plateColumn,
      plateColumn.width,
      Math.min(content.height, plateColumn.width / 2.2),
    ),
  };
}

/** Centers the dial, with the plate under it, in `area`. */
function stackDialOnPlate(area: Box, maxDiameter: number): Pick<WalnutParts, 'dial' | 'plate'> {
  const plateExtent = PLATE.height + DIAL_GAP;
  const diameter = Math.min(maxDiameter, area.height - plateExtent);
  const stack = getCenteredBox(area, diameter, diameter + plateExtent);
  const plateWidth = Math.min(PLATE.maxWidth, area.width);
  return {
    dial: sliceTop(stack, diameter),
    plate: getCenteredBox(sliceBottom(stack, PLATE.height), plateWidth, PLATE.height),
  };
}

export function getWalnutParts({ frame, shape, layout }: HalfGeometry): WalnutParts {
  if (shape === 'row') {
    return getRowParts(frame);
  }
  if (layout === 'portrait') {
    // The header's labels fit in the corners beside the dial.
    const content = insetBox(frame, 10, 0);
    return {
      header: sliceTop(content, HEADER_HEIGHT),
      footer: sliceBottom(content, SHORT_FOOTER_HEIGHT),
      ...stackDialOnPlate(
        trimBox(content, { top: 4, bottom: SHORT_FOOTER_HEIGHT }),
        content.width * 0.7,
      ),
    };
  }
  const content = trimBox(insetBox(frame, 16, 0), { top: 14, bottom: 4 });
  const headerHeight = shape === 'column' ? TWO_LINE_HEADER_HEIGHT : HEADER_HEIGHT;
  return {
    header: sliceTop(content, headerHeight),
    footer: sliceBottom(content, FOOTER_HEIGHT),
    ...stackDialOnPlate(
      trimBox(content, { top: headerHeight, bottom: FOOTER_HEIGHT }),
      content.width,
    ),
  };
}

export function getWalnutRegions(geometry: HalfGeometry): HalfRegions {
  const { header, footer, dial, plate } = getWalnutParts(geometry);
  return { header, footer, gauge: dial, digits: insetBox(plate, 12, 9) };
}

export function getDialTransform(dial: Box): string {
  const { x, y } = getCenter(dial);
  return `translate(${x} ${y}) scale(${dial.width / 2 / DIAL_RADIUS})`;
}
