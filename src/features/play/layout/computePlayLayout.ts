import { type Box, clampNumber, getCenteredBox, trimBox } from '../../../faces/shared/layout/box';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme/tokens';
import { layoutControlColumn, layoutControlRow } from './layoutControls';
import { layoutLandscapeSeat, layoutPortraitSeat } from './layoutSeats';
import type { PlayLayout, PlayLayoutOptions } from './playLayout';

const MAX_BUTTON_SIZE = 68;
/** A 390 pt phone gets 48 pt buttons. */
const BUTTON_SIZE_FRACTION = 48 / 390;
/** The space around the buttons. Each half adds its own margin. */
const CONTROL_BAR_PADDING = SPACING.xs;
const BOARD_GAP = SPACING.sm;
/** Fits a notice above the smallest face. */
const MIN_HALF_HEIGHT = 108;
const MIN_HALF_HEIGHT_FRACTION = 0.15;
const MAX_LANDSCAPE_BOARD_FRACTION = 0.52;

function getButtonSize({ width, height }: PlayLayoutOptions): number {
  const size = Math.round(Math.min(width, height) * BUTTON_SIZE_FRACTION);
  return clampNumber(size, MIN_TOUCH_SIZE, MAX_BUTTON_SIZE);
}

function getSafeBox({ width, height, insets }: PlayLayoutOptions): Box {
  return trimBox({ x: 0, y: 0, width, height }, insets);
}

/** From the top: the far half, the board, the controls and the near half. */
function computePortraitLayout(options: PlayLayoutOptions): PlayLayout {
  const { width, height, insets, isBoardOpen } = options;
  const safeBox = getSafeBox(options);
  const buttonSize = getButtonSize(options);
  const barHeight = buttonSize + CONTROL_BAR_PADDING;
  const minHalfHeight = Math.max(MIN_HALF_HEIGHT, height * MIN_HALF_HEIGHT_FRACTION);
  const maxBoardHeight = safeBox.height - 2 * minHalfHeight - barHeight - BOARD_GAP;
  const boardSize = Math.floor(Math.min(safeBox.width, Math.max(maxBoardHeight, height / 3)));
  const centerHeight = isBoardOpen ? boardSize + BOARD_GAP + barHeight : barHeight;
  const centerTop = Math.round(insets.top + (safeBox.height - centerHeight) / 2);
  const centerBottom = centerTop + centerHeight;
  const farBox = { x: 0, y: 0, width, height: centerTop };
  const nearBox = { x: 0, y: centerBottom, width, height: height - centerBottom };
  const bar = { ...safeBox, y: centerBottom - barHeight, height: barHeight };
  const boardRow = { ...safeBox, y: centerTop, height: boardSize };
  return {
    isLandscape: false,
    halfLayout: isBoardOpen ? 'compact' : 'portrait',
    seats: {
      far: layoutPortraitSeat('far', farBox, options),
      near: layoutPortraitSeat('near', nearBox, options),
    },
    controls: layoutControlRow(bar, buttonSize),
    board: isBoardOpen ? getCenteredBox(boardRow, boardSize) : null,
  };
}

/** From the left: the near half, the controls or the board above them, and the far half. */
function computeLandscapeLayout(options: PlayLayoutOptions): PlayLayout {
  const { width, height, isBoardOpen } = options;
  const safeBox = getSafeBox(options);
  const buttonSize = getButtonSize(options);
  const barThickness = buttonSize + CONTROL_BAR_PADDING;
  const boardSize = Math.floor(
    Math.min(
      safeBox.width * MAX_LANDSCAPE_BOARD_FRACTION,
      safeBox.height - CONTROL_BAR_PADDING - barThickness - 2 * BOARD_GAP,
    ),
  );
  const center = isBoardOpen
    ? getCenteredBox(safeBox, boardSize, boardSize + CONTROL_BAR_PADDING + barThickness)
    : getCenteredBox(safeBox, barThickness, safeBox.height);
  const centerRight = center.x + center.width;
  const nearBox = { x: 0, y: 0, width: center.x, height };
  const farBox = { x: centerRight, y: 0, width: width - centerRight, height };
  return {
    isLandscape: true,
    halfLayout: isBoardOpen ? 'compact' : 'landscape',
    seats: {
      far: layoutLandscapeSeat('far', farBox, options),
      near: layoutLandscapeSeat('near', nearBox, options),
    },
    controls: isBoardOpen
      ? layoutControlRow(trimBox(center, { top: center.height - barThickness }), buttonSize)
      : layoutControlColumn(center, buttonSize),
    board: isBoardOpen ? { ...center, height: boardSize } : null,
  };
}

/** The layout follows the shape of the window, which a tablet may keep despite the setting. */
export function computePlayLayout(options: PlayLayoutOptions): PlayLayout {
  return options.width > options.height
    ? computeLandscapeLayout(options)
    : computePortraitLayout(options);
}
