import type { Square } from 'chess.js';
import type { StoreApi } from 'zustand/vanilla';

import { getLegalTargets, type LegalTarget, type MoveInput } from '../../domain/game/boardRules';
import { listPieces, type PlacedPiece } from '../../domain/game/fen';
import type { SurfaceTouch, TouchGesture } from '../touch/touchTracker';
import {
  type BoardPoint,
  findPromotionPiece,
  findSquare,
  getSquareCenter,
  type PromotionPiece,
} from './boardHitTest';
import { type BoardOrientation, isColorRotated } from './boardOrientation';

/** A touch that moves less than this many squares is a tap. */
const DRAG_THRESHOLD = 0.2;

export interface BoardSelection {
  piece: PlacedPiece;
  targets: readonly LegalTarget[];
  /** The destination of a pawn while the promotion picker is open. */
  promotionSquare: Square | null;
}

export interface BoardInputOptions extends BoardOrientation {
  fen: string;
  /** Receives a legal move. `touchTimestampMs` is null when a screen reader entered it. */
  onMove: (move: MoveInput, touchTimestampMs: number | null) => void;
  onIllegalMove: () => void;
}

type BoardPointMapper = (touch: SurfaceTouch) => BoardPoint;

/** Creates the handlers that turn touches and screen-reader activations into legal moves. */
export function createBoardInputHandlers(
  options: BoardInputOptions,
  selectionStore: StoreApi<BoardSelection | null>,
  setDragPoint: (point: BoardPoint | null) => void,
) {
  const { fen, isFlipped = false, onMove, onIllegalMove } = options;
  const { getState: getSelection, setState: setSelection } = selectionStore;

  function clearSelection(): void {
    setSelection(null);
  }

  /** Selects the piece on `square` if it belongs to the side to move. */
  function selectPiece(square: Square): BoardSelection | null {
    const [, activeColor] = fen.split(' ');
    const piece = listPieces(fen).find((candidate) => candidate.square === square);
    if (!piece || piece.color !== activeColor) {
      return null;
    }
    const selection = { piece, targets: getLegalTargets(fen, square), promotionSquare: null };
    setDragPoint(null);
    setSelection(selection, true);
    return selection;
  }

  /** Plays the move to `to` or opens the promotion picker. Returns false for an illegal move. */
  function attemptMove(selection: BoardSelection, to: Square, timestampMs: number | null): boolean {
    const target = selection.targets.find((candidate) => candidate.square === to);
    if (!target) {
      onIllegalMove();
    } else if (target.isPromotion) {
      setSelection({ ...selection, promotionSquare: to });
    } else {
      clearSelection();
      onMove({ from: selection.piece.square, to }, timestampMs);
    }
    return target !== undefined;
  }

  /** Completes the pending promotion, or cancels it when `promotion` is null. */
  function pickPromotion(promotion: PromotionPiece | null, timestampMs: number | null): void {
    const selection = getSelection();
    clearSelection();
    if (selection?.promotionSquare && promotion) {
      const move = { from: selection.piece.square, to: selection.promotionSquare, promotion };
      onMove(move, timestampMs);
    }
  }

  function tapDestination(square: Square, timestampMs: number | null): void {
    const selection = getSelection();
    if (selection && !attemptMove(selection, square, timestampMs)) {
      clearSelection();
    }
  }

  function activateSquare(square: Square): void {
    if (getSelection()?.piece.square === square) {
      clearSelection();
    } else if (!selectPiece(square)) {
      tapDestination(square, null);
    }
  }

  function dropPiece(selection: BoardSelection, point: BoardPoint, timestampMs: number): void {
    const square = findSquare(point, isFlipped);
    const isAccepted =
      square !== null &&
      square !== selection.piece.square &&
      attemptMove(selection, square, timestampMs);
    // An accepted piece stays on its destination until the next position is rendered.
    setDragPoint(isAccepted ? getSquareCenter(square, isFlipped) : null);
  }

  function createDragGesture(
    selection: BoardSelection,
    wasSelected: boolean,
    startPoint: BoardPoint,
    getBoardPoint: BoardPointMapper,
  ): TouchGesture {
    let isDragging = false;
    // Another finger or a new position can replace the selection during the drag.
    const isCurrent = () => getSelection() === selection;
    return {
      onMove(touch) {
        const point = getBoardPoint(touch);
        isDragging ||= Math.hypot(point.x - startPoint.x, point.y - startPoint.y) > DRAG_THRESHOLD;
        if (isDragging && isCurrent()) setDragPoint(point);
      },
      onEnd(touch) {
        if (!isCurrent()) return;
        if (isDragging) dropPiece(selection, getBoardPoint(touch), touch.timestamp);
        else if (wasSelected) clearSelection();
      },
      onCancel() {
        if (isCurrent()) setDragPoint(null);
      },
    };
  }

  function startTouch(touch: SurfaceTouch, getBoardPoint: BoardPointMapper): TouchGesture | null {
    const point = getBoardPoint(touch);
    const previousSelection = getSelection();
    if (previousSelection?.promotionSquare) {
      const isRotated = isColorRotated(previousSelection.piece.color, options);
      pickPromotion(findPromotionPiece(point, isRotated), touch.timestamp);
      return null;
    }
    const square = findSquare(point, isFlipped);
    if (square === null) {
      return null;
    }
    const selection = selectPiece(square);
    if (!selection) {
      tapDestination(square, touch.timestamp);
      return null;
    }
    const wasSelected = previousSelection?.piece.square === square;
    return createDragGesture(selection, wasSelected, point, getBoardPoint);
  }

  return { startTouch, activateSquare, pickPromotion };
}
