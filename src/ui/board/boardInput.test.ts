import { DEFAULT_POSITION } from 'chess.js';
import { createStore } from 'zustand/vanilla';

import { buildTouch } from '../../../test/builders/buildTouch';
import { createBoardInputHandlers } from './boardInput';

const WHITE_PROMOTION_FEN = '7k/P7/8/8/8/8/8/K7 w - - 0 1';
const BLACK_PROMOTION_FEN = '7k/8/8/8/8/8/7p/K7 b - - 0 1';
const LEFTMOST_OPTION = { x: 1.5, y: 4 };

/** Returns the center of `square` with White at the bottom. */
function getPoint(square: string) {
  return { x: 'abcdefgh'.indexOf(square[0]) + 0.5, y: 8.5 - Number(square[1]) };
}

function createBoard(options = {}) {
  const onMove = jest.fn();
  const onIllegalMove = jest.fn();
  const setDragPoint = jest.fn();
  const selectionStore = createStore(() => null);
  const handlers = createBoardInputHandlers(
    { fen: DEFAULT_POSITION, onMove, onIllegalMove, ...options },
    selectionStore,
    setDragPoint,
  );

  function startTouch(point, timestamp = 0) {
    return handlers.startTouch(buildTouch(point, { timestamp }), ({ pageX, pageY }) => ({
      x: pageX,
      y: pageY,
    }));
  }

  function tapSquares(...squares: string[]) {
    for (const point of squares.map(getPoint)) {
      startTouch(point)?.onEnd(buildTouch(point));
    }
  }

  function dragPiece(fromPoint, toPoint, timestamp = 0) {
    const gesture = startTouch(fromPoint);
    gesture.onMove(buildTouch(toPoint));
    gesture.onEnd(buildTouch(toPoint, { timestamp }));
  }

  return {
    onMove,
    onIllegalMove,
    setDragPoint,
    startTouch,
    tapSquares,
    dragPiece,
    activateSquare: handlers.activateSquare,
    getSelection: selectionStore.getState,
  };
}

describe('tap-tap', () => {
  it('lists the legal targets of the selected piece', () => {
    const board = createBoard();

    board.tapSquares('g1');

    expect(board.getSelection().targets.map(({ square }) => square)).toEqual(['f3', 'h3']);
  });

  it('moves at the touch-down on the destination, with its timestamp', () => {
    const board = createBoard();
    board.tapSquares('e2');

    board.startTouch(getPoint('e4'), 750);

    expect(board.onMove).toHaveBeenCalledWith({ from: 'e2', to: 'e4' }, 750);
  });

  it('does not select a piece of the side that is not to move', () => {
    const board = createBoard();

    board.tapSquares('e7');

    expect(board.getSelection()).toBeNull();
  });

  it('deselects a piece at its second tap', () => {
    const board = createBoard();

    board.tapSquares('e2', 'e2');

    expect(board.getSelection()).toBeNull();
  });

  it('changes the selection to another piece of the same side', () => {
    const board = createBoard();

    board.tapSquares('e2', 'd2');

    expect(board.getSelection().piece.square).toBe('d2');
  });

  it('reports an illegal destination', () => {
    const board = createBoard();

    board.tapSquares('e2', 'e5');

    expect(board.onIllegalMove).toHaveBeenCalledTimes(1);
  });

  it('treats a small slip across the edge of a square as a tap', () => {
    const board = createBoard();

    board.dragPiece({ x: 4.5, y: 6.05 }, { x: 4.5, y: 5.95 });

    expect(board.onMove).not.toHaveBeenCalled();
  });
});

describe('drag', () => {
  it('moves at the release, with its timestamp', () => {
    const board = createBoard();

    board.dragPiece(getPoint('g1'), getPoint('f3'), 900);

    expect(board.onMove).toHaveBeenCalledWith({ from: 'g1', to: 'f3' }, 900);
  });

  it('maps the points of a flipped board', () => {
    const board = createBoard({ isFlipped: true });

    board.dragPiece({ x: 3.5, y: 1.5 }, { x: 3.5, y: 3.5 });

    expect(board.onMove).toHaveBeenCalledWith({ from: 'e2', to: 'e4' }, 0);
  });

  it('snaps back from an illegal square', () => {
    const board = createBoard();

    board.dragPiece(getPoint('g1'), getPoint('g3'));

    expect(board.setDragPoint).toHaveBeenLastCalledWith(null);
  });

  it('does not report a release outside the board as illegal', () => {
    const board = createBoard();

    board.dragPiece(getPoint('g1'), { x: 6.5, y: 9 });

    expect(board.onIllegalMove).not.toHaveBeenCalled();
  });

  it('snaps back when the system cancels the touch', () => {
    const board = createBoard();
    const gesture = board.startTouch(getPoint('e2'));
    gesture.onMove(buildTouch(getPoint('e4')));

    gesture.onCancel();

    expect(board.setDragPoint).toHaveBeenLastCalledWith(null);
  });

  it('ignores a release after another finger has selected a piece', () => {
    const board = createBoard();
    const gesture = board.startTouch(getPoint('e2'));
    gesture.onMove(buildTouch(getPoint('e4')));
    board.tapSquares('d2');

    gesture.onEnd(buildTouch(getPoint('e4')));

    expect(board.onMove).not.toHaveBeenCalled();
  });
});

describe('promotion', () => {
  it('makes no move until a piece is picked', () => {
    const board = createBoard({ fen: WHITE_PROMOTION_FEN });

    board.tapSquares('a7', 'a8');

    expect(board.onMove).not.toHaveBeenCalled();
  });

  it.each([
    [1.5, 'q'],
    [3.2, 'r'],
    [4.8, 'b'],
    [6.5, 'n'],
  ])('picks the option at x = %d: %s', (x, promotion) => {
    const board = createBoard({ fen: WHITE_PROMOTION_FEN });
    board.tapSquares('a7', 'a8');

    board.startTouch({ x, y: 4 }, 400);

    expect(board.onMove).toHaveBeenCalledWith({ from: 'a7', to: 'a8', promotion }, 400);
  });

  it('reverses the options for the player at the top', () => {
    const board = createBoard({ fen: BLACK_PROMOTION_FEN, isFaceToFace: true });
    board.tapSquares('h2', 'h1');

    board.startTouch(LEFTMOST_OPTION);

    expect(board.onMove).toHaveBeenCalledWith({ from: 'h2', to: 'h1', promotion: 'n' }, 0);
  });

  it('is cancelled by a touch outside the options', () => {
    const board = createBoard({ fen: WHITE_PROMOTION_FEN });
    board.tapSquares('a7', 'a8', 'd1');

    board.startTouch(LEFTMOST_OPTION);

    expect(board.onMove).not.toHaveBeenCalled();
  });
});

it('accepts a move from a screen reader square by square', () => {
  const board = createBoard();

  board.activateSquare('e2');
  board.activateSquare('e4');

  expect(board.onMove).toHaveBeenCalledWith({ from: 'e2', to: 'e4' }, null);
});
