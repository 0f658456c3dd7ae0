import { type Box, insetBox, sliceTop, trimBox } from '../shared/layout/box';
import type { HalfGeometry } from '../shared/layout/halfGeometry';
import { type HalfRegions, splitContent } from '../shared/layout/halfRegions';

const LEVER_HEIGHT = 34;
const LEVER_GAP = 12;
const MODE_ROW_HEIGHT = 16;

interface ArbiterParts {
  /** A row has no room for the lever. */
  lever?: Box;
  bezel: Box;
  display: Box;
}

export function getArbiterParts({ frame, shape }: HalfGeometry): ArbiterParts {
  if (shape === 'row') {
    return { bezel: frame, display: insetBox(frame, 7) };
  }
  const bezel = trimBox(insetBox(frame, 4, 0), { top: LEVER_HEIGHT + LEVER_GAP, bottom: 4 });
  return {
    lever: insetBox(sliceTop(frame, LEVER_HEIGHT), frame.width * 0.12, 0),
    bezel,
    display: trimBox(insetBox(bezel, 11), { bottom: 13 }),
  };
}

export function getArbiterRegions(geometry: HalfGeometry): HalfRegions {
  const { shape } = geometry;
  const { display } = getArbiterParts(geometry);
  return shape === 'full'
    ? splitContent(trimBox(insetBox(display, 16, 0), { top: 8 }), shape, MODE_ROW_HEIGHT)
    : splitContent(insetBox(display, 12, 6), shape);
}
