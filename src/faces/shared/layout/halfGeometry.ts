import { type Box, clampNumber, type Insets, trimBox } from './box';

/** `compact` is beside the board, in either orientation. */
export type HalfLayout = 'portrait' | 'landscape' | 'compact';

/** `row` puts the labels beside the digits. `column` is too narrow for two labels on one line. */
export type HalfShape = 'full' | 'row' | 'column';

/** Boxes are in design units. One unit is `scale` points. */
export interface HalfGeometry {
  layout: HalfLayout;
  shape: HalfShape;
  scale: number;
  /** The whole half, including the area under the safe-area insets. */
  bounds: Box;
  /** `bounds` without the margin and the safe-area insets. */
  frame: Box;
  /** `frame`, extended under the bottom inset. */
  panel: Box;
}

export interface HalfDimensions {
  width: number;
  height: number;
  layout: HalfLayout;
  /** The safe-area insets as seen by the half's player, in points. */
  insets?: Partial<Insets>;
  /** Points per design unit. A preview sets it; by default it follows the size. */
  scale?: number;
}

const MARGIN = 8;
const MIN_ROW_ASPECT_RATIO = 1.5;
/** Keeps labels legible on the smallest phone. */
const MIN_SCALE = 0.8;
const MAX_SCALE = 1.7;

/** The size in points at which each shape has a scale of 1. */
const REFERENCE_SIZES = {
  full: { width: 390, height: 370 },
  row: { width: 390, height: 150 },
  column: { width: 240, height: 370 },
};

function getShape({ width, height, layout }: HalfDimensions): HalfShape {
  if (layout !== 'compact') {
    return 'full';
  }
  return width / height >= MIN_ROW_ASPECT_RATIO ? 'row' : 'column';
}

export function getHalfGeometry(dimensions: HalfDimensions): HalfGeometry {
  const { width, height, layout, insets = {} } = dimensions;
  const shape = getShape(dimensions);
  const reference = REFERENCE_SIZES[shape];
  const fittedScale = Math.min(width / reference.width, height / reference.height);
  const scale = dimensions.scale ?? clampNumber(fittedScale, MIN_SCALE, MAX_SCALE);
  const getMargin = (inset = 0) => Math.max(MARGIN, inset / scale);
  const margins = {
    top: getMargin(insets.top),
    bottom: getMargin(insets.bottom),
    left: getMargin(insets.left),
    right: getMargin(insets.right),
  };
  const bounds = { x: 0, y: 0, width: width / scale, height: height / scale };
  return {
    layout,
    shape,
    scale,
    bounds,
    frame: trimBox(bounds, margins),
    panel: trimBox(bounds, { ...margins, bottom: MARGIN }),
  };
}
