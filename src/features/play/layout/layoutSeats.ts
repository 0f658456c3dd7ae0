import {
  type Box,
  getCenteredBox,
  sliceBottom,
  sliceTop,
  trimBox,
} from '../../../faces/shared/layout/box';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme/tokens';
import type { PlayLayoutOptions, Seat, SeatLayout } from './playLayout';

// Notices take their space from the halves, so the board and the controls never move for one.
const NOTICE_HEIGHT = MIN_TOUCH_SIZE;
const MAX_NOTICE_WIDTH = 260;

/** Puts the notices side by side along the edge that faces the center of the screen. */
export function layoutPortraitSeat(
  seat: Seat,
  touchBox: Box,
  { insets, noticeCount }: PlayLayoutOptions,
): SeatLayout {
  const isRotated = seat === 'far';
  const rowHeight = noticeCount > 0 ? NOTICE_HEIGHT : 0;
  const edge = isRotated ? sliceBottom(touchBox, rowHeight) : sliceTop(touchBox, rowHeight);
  const rowWidth = Math.min(edge.width - SPACING.sm, noticeCount * MAX_NOTICE_WIDTH);
  const row = getCenteredBox(edge, rowWidth, rowHeight);
  return {
    touchBox,
    isRotated,
    faceBox: trimBox(touchBox, isRotated ? { bottom: rowHeight } : { top: rowHeight }),
    noticeBoxes: Array.from({ length: noticeCount }, (_, index) => ({
      ...row,
      x: row.x + (index * rowWidth) / noticeCount + SPACING.xs,
      width: rowWidth / noticeCount - 2 * SPACING.xs,
    })),
    insets: isRotated
      ? { bottom: insets.top, left: insets.right, right: insets.left }
      : { bottom: insets.bottom, left: insets.left, right: insets.right },
  };
}

/** Stacks the notices above the face. */
export function layoutLandscapeSeat(
  seat: Seat,
  touchBox: Box,
  { insets, noticeCount }: PlayLayoutOptions,
): SeatLayout {
  const seatInsets = seat === 'near' ? { ...insets, right: 0 } : { ...insets, left: 0 };
  const safeBox = trimBox(touchBox, {
    top: insets.top,
    left: Math.max(seatInsets.left, SPACING.sm),
    right: Math.max(seatInsets.right, SPACING.sm),
  });
  const column = getCenteredBox(safeBox, Math.min(safeBox.width, MAX_NOTICE_WIDTH), safeBox.height);
  const faceTop = noticeCount > 0 ? insets.top + noticeCount * NOTICE_HEIGHT : 0;
  return {
    touchBox,
    isRotated: false,
    faceBox: trimBox(touchBox, { top: faceTop }),
    noticeBoxes: Array.from({ length: noticeCount }, (_, index) => ({
      ...column,
      y: column.y + index * NOTICE_HEIGHT,
      height: NOTICE_HEIGHT,
    })),
    insets: { ...seatInsets, top: Math.max(0, insets.top - faceTop) },
  };
}
