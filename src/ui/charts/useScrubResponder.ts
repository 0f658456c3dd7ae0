import { useRef } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';

import type { Point } from '../../graphics/charts/chartDrawing';

const TOUCH_SLOP = 10;

function isVerticalDrag(start: Point, end: Point): boolean {
  return Math.abs(end.y - start.y) > Math.max(TOUCH_SLOP, Math.abs(end.x - start.x));
}

/**
 * Returns the props of a view that reports the position of a touch from its top-left corner.
 * `onRelease` is not called for a vertical drag, which is an attempt to scroll. The view needs
 * `pointerEvents: 'box-only'`, because `locationX` is relative to the touched child.
 */
export function useScrubResponder(
  onScrub: (point: Point) => void,
  onRelease?: (point: Point) => void,
): GestureResponderHandlers {
  const gesture = useRef({ origin: { x: 0, y: 0 }, start: { x: 0, y: 0 } });

  // On Android, `locationX` changes its reference when the touch leaves the view; `pageX` does not.
  function getPoint({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): Point {
    const { origin } = gesture.current;
    return { x: pageX - origin.x, y: pageY - origin.y };
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent: { pageX, pageY, locationX: x, locationY: y } }) => {
      gesture.current = { origin: { x: pageX - x, y: pageY - y }, start: { x, y } };
      onScrub({ x, y });
    },
    onResponderMove: (event) => onScrub(getPoint(event)),
    onResponderRelease: (event) => {
      const end = getPoint(event);
      if (!isVerticalDrag(gesture.current.start, end)) onRelease?.(end);
    },
  };
}
