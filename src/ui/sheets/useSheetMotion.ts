import { useEffect, useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '../theme/tokens';

const ENTRY_OFFSET = 320;
const DISMISS_DISTANCE = 64;

/** Raises a sheet on mount, and calls `onDismiss` when its header is dragged down. */
export function useSheetMotion(onDismiss: (() => void) | undefined) {
  const offset = useSharedValue(ENTRY_OFFSET);
  const dragStartY = useRef(0);
  useEffect(() => offset.set(withTiming(0, { duration: MOTION_DURATION_MS })), [offset]);
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - offset.get() / ENTRY_OFFSET),
  }));
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  function getDragDistance(event: GestureResponderEvent): number {
    return Math.max(0, event.nativeEvent.pageY - dragStartY.current);
  }

  function resetOffset() {
    offset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
  }

  const dragHandlers: ViewProps = {
    onStartShouldSetResponder: () => onDismiss !== undefined,
    onResponderGrant(event) {
      dragStartY.current = event.nativeEvent.pageY;
    },
    onResponderMove: (event) => offset.set(getDragDistance(event)),
    onResponderRelease(event) {
      resetOffset();
      if (getDragDistance(event) >= DISMISS_DISTANCE) {
        onDismiss?.();
      }
    },
    onResponderTerminate: resetOffset,
  };
  return { scrimStyle, panelStyle, dragHandlers };
}
