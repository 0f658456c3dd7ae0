import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '../theme/tokens';
import { PLAYER_ROW_HEIGHT } from './PlayerClockRow';

const HEADER_HEIGHT = 64;
const MIN_STACKED_BOARD_SIZE = 200;
const MIN_PANEL_WIDTH = 300;

export interface BoardLayout {
  boardSize: number;
  /** True in a window too low for the panel to fit below the board. */
  isSideBySide: boolean;
  /** The height that the panel gets beyond `minPanelHeight`. */
  spareHeight: number;
}

/** Returns the largest board that leaves room for both clocks and a panel of `minPanelHeight`. */
export function useBoardLayout(minPanelHeight: number): BoardLayout {
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const safeWidth = windowSize.width - 2 * Math.max(insets.left, insets.right);
  const width = Math.min(safeWidth, MAX_CONTENT_WIDTH);
  const height = windowSize.height - insets.top - insets.bottom - HEADER_HEIGHT;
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
