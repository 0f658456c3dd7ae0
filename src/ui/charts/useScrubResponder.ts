import { useRef } from 'react';
import type { GestureResponderHandlers } from 'react-native';

import type { Point } from '../../graphics/charts/chartDrawing';

/**
 * Returns the props of a view that reports the position of a touch from its top-left corner.
 * `onRelease` is not called when a scroll view takes over the touch. The view needs
 * `pointerEvents: 'box-only'`, because `locationX` is relative to the touched child.
 */
export function useScrubResponder(
  onScrub: (point: Point) => void,
  onRelease?: (point: Point) => void,
): GestureResponderHandlers {
  // On Android, `locationX` changes its reference when the touch leaves the view; `pageX` does not.
  const origin = useRef<Point>({ x: 0, y: 0 });
  function getPoint({ pageX, pageY }: { pageX: number; pageY: number }): Point {
    return { x: pageX - origin.current.x, y: pageY - origin.current.y };
  }
  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent: touch }) => {
      origin.current = { x: touch.pageX - touch.locationX, y: touch.pageY - touch.locationY };
      onScrub(getPoint(touch));
    },
    onResponderMove: ({ nativeEvent: touch }) => onScrub(getPoint(touch)),
    onResponderRelease: ({ nativeEvent: touch }) => onRelease?.(getPoint(touch)),
  };
}
