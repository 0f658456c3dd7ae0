import { DEFAULT_POSITION } from 'chess.js';

import type { MoveInput } from '../../domain/game/boardRules';
import { SQUARES_PER_SIDE } from '../../graphics/boardGeometry';
import { TouchSurface } from '../touch/TouchSurface';
import type { SurfaceTouch, TouchGesture } from '../touch/touchTracker';
import type { BoardProps } from './Board';
import { ControlledBoard } from './ControlledBoard';
import { useBoardInput } from './useBoardInput';

interface InteractiveBoardProps extends Omit<BoardProps, 'isFaceToFace'> {
  isDisabled?: boolean;
  /** Receives only legal moves. */
  onMove: (move: MoveInput) => void;
  onIllegalMove: () => void;
}

/** A board with its own responder that accepts moves by drag, tap-tap and screen reader. */
export function InteractiveBoard({
  isDisabled = false,
  onMove,
  onIllegalMove,
  ...boardProps
}: InteractiveBoardProps) {
  const { lastMove, size, isFlipped } = boardProps;
  const input = useBoardInput({
    fen: lastMove?.fenAfter ?? DEFAULT_POSITION,
    isFlipped,
    isDisabled,
    onMove: (move) => onMove(move),
    onIllegalMove,
  });

  function startTouch(touch: SurfaceTouch): TouchGesture | null {
    // On Android, `locationX` of a later event is relative to the view under the finger.
    const originX = touch.pageX - touch.locationX;
    const originY = touch.pageY - touch.locationY;
    const squareSize = size / SQUARES_PER_SIDE;
    const getBoardPoint = ({ pageX, pageY }: SurfaceTouch) => ({
      x: (pageX - originX) / squareSize,
      y: (pageY - originY) / squareSize,
    });
    return input.handlers?.startTouch(touch, getBoardPoint) ?? null;
  }

  return (
    <TouchSurface onTouchStart={startTouch} style={{ width: size, height: size }}>
      <ControlledBoard {...boardProps} input={input} />
    </TouchSurface>
  );
}
