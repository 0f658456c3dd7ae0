import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { RADIUS } from '../theme/tokens';
import type { BoardPoint } from './boardHitTest';

interface DropIndicatorProps {
  squareSize: number;
  dragPoint: SharedValue<BoardPoint | null>;
}

/** Marks the square under a dragged piece with a disc that is wider than a fingertip. */
export function DropIndicator({ squareSize, dragPoint }: DropIndicatorProps) {
  const positionStyle = useAnimatedStyle(() => {
    const point = dragPoint.get();
    return {
      opacity: point ? 1 : 0,
      transform: [
        { translateX: (Math.floor(point?.x ?? 0) - 0.5) * squareSize },
        { translateY: (Math.floor(point?.y ?? 0) - 0.5) * squareSize },
      ],
    };
  });
  const diameter = 2 * squareSize;
  return (
    <Animated.View style={[styles.disc, { width: diameter, height: diameter }, positionStyle]} />
  );
}

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderRadius: RADIUS.round,
    backgroundColor: '#14201633',
  },
});
