import { DEFAULT_POSITION } from 'chess.js';
import { Fragment, memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { BoardMove } from '../../domain/game/buildMoves';
import { type BoardColors, DEFAULT_BOARD_COLORS } from '../../graphics/boardColors';
import { SQUARES_PER_SIDE } from '../../graphics/boardGeometry';
import { LeftToRight } from '../primitives/LeftToRight';
import { BoardCoordinates } from './BoardCoordinates';
import type { BoardPoint } from './boardHitTest';
import type { BoardSelection } from './boardInput';
import { type BoardOrientation, isColorRotated } from './boardOrientation';
import { BoardPiece } from './BoardPiece';
import { BoardSquares } from './BoardSquares';
import { DropIndicator } from './DropIndicator';
import { type TrackedPiece, trackPieces } from './trackPieces';

export interface BoardProps extends BoardOrientation {
  /** The move that led to the position. Undefined for the initial position. */
  lastMove: BoardMove | undefined;
  size: number;
  colors?: BoardColors;
  borderRadius?: number;
}

interface SelectionProps {
  selection?: BoardSelection | null;
  dragPoint?: SharedValue<BoardPoint | null>;
}

function useTrackedPieces(fen: string): TrackedPiece[] {
  const [tracked, setTracked] = useState(() => ({ fen, pieces: trackPieces([], fen) }));
  if (tracked.fen !== fen) {
    setTracked({ fen, pieces: trackPieces(tracked.pieces, fen) });
  }
  return tracked.pieces;
}

/** Draws a position whose pieces slide when it changes. It is hidden from screen readers. */
export const Board = memo(function Board({
  lastMove,
  size,
  colors = DEFAULT_BOARD_COLORS,
  borderRadius = 0,
  isFlipped = false,
  isFaceToFace,
  selection = null,
  dragPoint,
}: BoardProps & SelectionProps) {
  const pieces = useTrackedPieces(lastMove?.fenAfter ?? DEFAULT_POSITION);
  const squareSize = size / SQUARES_PER_SIDE;
  return (
    <LeftToRight aria-hidden style={[styles.board, { width: size, height: size }]}>
      <View style={[styles.squares, { borderRadius }]}>
        <BoardSquares
          size={size}
          colors={colors}
          isFlipped={isFlipped}
          pieces={pieces}
          lastMove={lastMove}
          selection={selection}
        />
        {selection && dragPoint && <DropIndicator squareSize={squareSize} dragPoint={dragPoint} />}
      </View>
      <BoardCoordinates squareSize={squareSize} colors={colors} isFlipped={isFlipped} />
      {/* The key remounts the pieces, so they do not slide after a resize or a flip. */}
      <Fragment key={`${size}-${String(isFlipped)}`}>
        {pieces.map(({ id, ...piece }) => (
          <BoardPiece
            key={id}
            {...piece}
            squareSize={squareSize}
            isFlipped={isFlipped}
            isRotated={isColorRotated(piece.color, { isFlipped, isFaceToFace })}
            dragPoint={selection?.piece.square === piece.square ? dragPoint : undefined}
          />
        ))}
      </Fragment>
    </LeftToRight>
  );
});

const styles = StyleSheet.create({
  board: { pointerEvents: 'none' },
  squares: { overflow: 'hidden' },
});
