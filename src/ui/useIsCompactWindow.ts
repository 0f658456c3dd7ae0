import { useWindowDimensions } from 'react-native';

const MAX_COMPACT_WINDOW_WIDTH = 360;

/** Returns true on a narrow phone, and on a wider one whose large text leaves as little room. */
export function useIsCompactWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(1, fontScale) <= MAX_COMPACT_WINDOW_WIDTH;
}
