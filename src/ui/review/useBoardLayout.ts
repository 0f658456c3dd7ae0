import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '../theme/tokens';
import { PLAYER_ROW_HEIGHT } from './PlayerClockRow';

const HEADER_HEIGHT = 64;
const MIN_STACKED_BOARD_SIZE = 200;
const MIN_PANEL_WIDTH = 300;
const MIN_PANEL_HEIGHT = 156;
/** The additional height of the panel at a `fontScale` of 2. */
const LARGE_TEXT_PANEL_HEIGHT = 48;

export interface BoardLayout {
  boardSize: number;
  /** True in a window too low for the panel to fit below the board. */
  isSideBySide: boolean;
  /** The height that the panel gets beyond its minimum. */
  spareHeight: number;
}

/** Returns the largest board that leaves room for both clocks and the panel. */
export function useBoardLayout(): BoardLayout {
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const safeWidth = windowSize.width - 2 * Math.max(insets.left, insets.right);
  const width = Math.min(safeWidth, MAX_CONTENT_WIDTH);
  const height = windowSize.height - insets.top - insets.bottom - HEADER_HEIGHT;
  const addedFontScale = Math.min(Math.max(windowSize.fontScale - 1, 0), 1);
  const minPanelHeight = MIN_PANEL_HEIGHT + addedFontScale * LARGE_TEXT_PANEL_HEIGHT;
  const maxStackedSize = height - 2 * PLAYER_ROW_HEIGHT - minPanelHeight;
  if (
    maxStackedSize < MIN_STACKED_BOARD_SIZE &&
    width >= MIN_STACKED_BOARD_SIZE + MIN_PANEL_WIDTH
  ) {
    const boardSize = Math.min(height - SPACING.sm, width - MIN_PANEL_WIDTH);
    return { boardSize, isSideBySide: true, spareHeight: maxStackedSize };
  }
  const boardSize = Math.min(width, Math.max(maxStackedSize, MIN_STACKED_BOARD_SIZE));
  return { boardSize, isSideBySide: false, spareHeight: maxStackedSize - boardSize };
}
