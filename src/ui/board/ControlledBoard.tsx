import { DEFAULT_POSITION } from 'chess.js';
import { useStore } from 'zustand';

import { SQUARES_PER_SIDE } from '../../graphics/boardGeometry';
import { Board, type BoardProps } from './Board';
import { isColorRotated } from './boardOrientation';
import { PromotionPicker } from './PromotionPicker';
import { SquareTargets } from './SquareTargets';
import type { BoardInput } from './useBoardInput';

/** A `Board` that shows the state of `input`. Its parent has the board's size and passes it touches. */
export function ControlledBoard({ input, ...boardProps }: BoardProps & { input: BoardInput }) {
  const { lastMove, size, borderRadius, isFlipped = false } = boardProps;
  const { selectionStore, dragPoint, handlers } = input;
  const selection = useStore(selectionStore);
  const squareSize = size / SQUARES_PER_SIDE;
  return (
    <>
      <Board {...boardProps} selection={selection} dragPoint={dragPoint} />
      {selection?.promotionSquare ? (
        <PromotionPicker
          color={selection.piece.color}
          squareSize={squareSize}
          borderRadius={borderRadius}
          isRotated={isColorRotated(selection.piece.color, boardProps)}
          onPick={(piece) => handlers?.pickPromotion(piece, null)}
        />
      ) : (
        <SquareTargets
          fen={lastMove?.fenAfter ?? DEFAULT_POSITION}
          selection={selection}
          squareSize={squareSize}
          isFlipped={isFlipped}
          isDisabled={handlers === null}
          onActivate={(square) => handlers?.activateSquare(square)}
        />
      )}
    </>
  );
}
