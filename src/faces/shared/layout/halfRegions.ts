import { type Box, insetBox, sliceBottom, sliceTop, trimBox } from './box';
import type { HalfGeometry, HalfShape } from './halfGeometry';

export interface HalfRegions {
  /** Holds the name and the move number. Without a `footer`, it holds every label. */
  header: Box;
  digits: Box;
  footer?: Box;
  /** Holds the face's `Gauge`, or an ornament that its `Artwork` draws. */
  gauge?: Box;
}

export const HEADER_HEIGHT = 30;
export const TWO_LINE_HEADER_HEIGHT = 42;
export const FOOTER_HEIGHT = 46;
const REGION_GAP = 8;
const ROW_LABEL_FRACTION = 0.4;

const PANEL_PADDINGS = {
  full: { horizontal: 24, vertical: 20 },
  row: { horizontal: 22, vertical: 10 },
  column: { horizontal: 16, vertical: 20 },
};

function splitRow(content: Box, gaugeHeight: number): HalfRegions {
  const labelWidth = content.width * ROW_LABEL_FRACTION;
  const timeBox = insetBox(
    trimBox(content, { left: labelWidth + REGION_GAP }),
    0,
    content.height * 0.11,
  );
  const header = { ...content, width: labelWidth };
  if (gaugeHeight === 0) {
    return { header, digits: timeBox };
  }
  const gauge = sliceBottom(timeBox, gaugeHeight / 2);
  return { header, gauge, digits: trimBox(timeBox, { bottom: gauge.height + REGION_GAP }) };
}

function splitColumn(content: Box, headerHeight: number, gaugeHeight: number): HalfRegions {
  const header = sliceTop(content, headerHeight);
  const footer = sliceBottom(content, FOOTER_HEIGHT);
  const timeBox = trimBox(content, { top: headerHeight + REGION_GAP, bottom: FOOTER_HEIGHT });
  if (gaugeHeight === 0) {
    return { header, footer, digits: insetBox(timeBox, 4, REGION_GAP) };
  }
  const gauge = sliceBottom(trimBox(timeBox, { bottom: REGION_GAP / 2 }), gaugeHeight);
  const digits = insetBox(trimBox(timeBox, { bottom: gaugeHeight + REGION_GAP }), 0, REGION_GAP);
  return { header, footer, gauge, digits };
}

/** Divides `content` among the labels, the digits and a horizontal gauge of `gaugeHeight`. */
export function splitContent(content: Box, shape: HalfShape, gaugeHeight = 0): HalfRegions {
  if (shape === 'row') {
    return splitRow(content, gaugeHeight);
  }
  const headerHeight = shape === 'full' ? HEADER_HEIGHT : TWO_LINE_HEADER_HEIGHT;
  return splitColumn(content, headerHeight, gaugeHeight);
}

/** Returns the part of `box` that is clear of its rounded corners. */
export function getPaddedBox(box: Box, shape: HalfShape): Box {
  const { horizontal, vertical } = PANEL_PADDINGS[shape];
  return insetBox(box, horizontal, vertical);
}

/** Returns the regions of a face that fills `panel`. They stay inside the safe area. */
export function getPanelRegions(
  { panel, frame, shape }: HalfGeometry,
  gaugeHeight = 0,
): HalfRegions {
  const content = getPaddedBox(panel, shape);
  const height = Math.min(content.height, frame.y + frame.height - content.y);
  return splitContent({ ...content, height }, shape, gaugeHeight);
}
