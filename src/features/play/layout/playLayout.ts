import type { Box, Insets } from '../../../faces/shared/layout/box';
import type { HalfLayout } from '../../../faces/shared/layout/halfGeometry';

/** `near` is the bottom half in portrait and the left half in landscape. */
export const SEATS = ['far', 'near'] as const;
export type Seat = (typeof SEATS)[number];

export interface PlayLayoutOptions {
  width: number;
  height: number;
  insets: Insets;
  isBoardOpen: boolean;
  noticeCount: number;
}

export interface SeatLayout {
  /** Everything in which a touch presses this seat's clock. */
  touchBox: Box;
  /** `touchBox` without the notices. */
  faceBox: Box;
  noticeBoxes: Box[];
  /** The safe-area insets of `faceBox` as this seat's player sees them. */
  insets: Partial<Insets>;
  isRotated: boolean;
}

export interface ControlLayout {
  touchBox: Box;
  buttonWidth: number;
  buttonHeight: number;
}

/** Boxes are in window coordinates. Drawing and hit-testing both use them. */
export interface PlayLayout {
  isLandscape: boolean;
  halfLayout: HalfLayout;
  seats: Record<Seat, SeatLayout>;
  controls: ControlLayout[];
  board: Box | null;
}

export function getBoxStyle({ x, y, width, height }: Box, rotationDegrees = 0) {
  return {
    position: 'absolute',
    left: x,
    top: y,
    width,
    height,
    transform: [{ rotate: `${rotationDegrees}deg` }],
  } as const;
}
