import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { LeftToRight } from '../primitives/LeftToRight';
import { createTouchTracker, type TouchStartHandler } from './touchTracker';

interface TouchSurfaceProps {
  onTouchStart: TouchStartHandler;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * One responder for every finger. React Native has a single responder, so a finger resting on one
 * `Pressable` would block all others. The caller hit-tests each touch-down instead.
 */
export function TouchSurface({ onTouchStart, style, children }: TouchSurfaceProps) {
  const [tracker] = useState(createTouchTracker);
  return (
    <LeftToRight
      testID="touch-surface"
      style={[styles.surface, style]}
      onStartShouldSetResponder={() => true}
      // Returning true stops an enclosing native scroll view from intercepting a drag.
      onResponderGrant={() => true}
      onResponderTerminationRequest={() => false}
      onResponderStart={(event) =>
        tracker.startTouches(event.nativeEvent.changedTouches, onTouchStart)
      }
      onResponderMove={(event) => tracker.moveTouches(event.nativeEvent.changedTouches)}
      onResponderEnd={(event) => tracker.endTouches(event.nativeEvent.changedTouches)}
      // Consuming the release keeps it from also pressing a sheet that it has just opened.
      onResponderRelease={(event) => event.preventDefault()}
      onResponderTerminate={tracker.cancelTouches}
    >
      {children}
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  surface: { userSelect: 'none' },
});
