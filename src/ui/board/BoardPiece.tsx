import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { getSquareCell } from '../../graphics/boardGeometry';
import { MOTION_DURATION_MS } from '../theme/tokens';
import type { BoardPoint } from './boardHitTest';
import { PieceImage } from './PieceImage';
import type { TrackedPiece } from './trackPieces';

/** Keeps a dragged piece visible around the finger. */
const DRAG_SCALE = 1.7;
const SLIDE_TIMING = { duration: MOTION_DURATION_MS };
const SNAP_BACK_SPRING = { duration: MOTION_DURATION_MS, dampingRatio: 0.75 };

interface BoardPieceProps extends Omit<TrackedPiece, 'id'> {
  squareSize: number;
  isFlipped: boolean;
  isRotated: boolean;
  /** Set only for the selected piece. */
  dragPoint: SharedValue<BoardPoint | null> | undefined;
}

export const BoardPiece = memo(function BoardPiece({
  type,
  color,
  square,
  hasMoved,
  squareSize,
  isFlipped,
  isRotated,
  dragPoint,
}: BoardPieceProps) {
  const { column, row } = getSquareCell(square, isFlipped);
  const positionStyle = useAnimatedStyle(() => {
    const point = dragPoint?.get();
    const animateTo = (offset: number) =>
      dragPoint ? withSpring(offset, SNAP_BACK_SPRING) : withTiming(offset, SLIDE_TIMING);
    return {
      transform: [
        { translateX: point ? (point.x - 0.5) * squareSize : animateTo(column * squareSize) },
        { translateY: point ? (point.y - 0.5) * squareSize : animateTo(row * squareSize) },
        { scale: point ? DRAG_SCALE : 1 },
        { rotate: isRotated ? '180deg' : '0deg' },
      ],
    };
  });
  return (
    <Animated.View
      testID={`piece-${color}${type}-${square}`}
      style={[styles.piece, hasMoved && styles.moved, dragPoint && styles.selected, positionStyle]}
    >
      <PieceImage type={type} color={color} size={squareSize} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  piece: { position: 'absolute', top: 0, left: 0 },
  moved: { zIndex: 1 },
  selected: { zIndex: 2 },
});
