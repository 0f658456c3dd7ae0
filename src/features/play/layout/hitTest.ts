import { type Box, containsPoint, type Point } from '../../../faces/shared/layout/box';
import { SQUARES_PER_SIDE } from '../../../graphics/boardGeometry';
import type { BoardPoint } from '../../../ui/board/boardHitTest';
import { type PlayLayout, type Seat, SEATS } from './playLayout';

type PlayTarget =
  | { type: 'half'; seat: Seat }
  | { type: 'notice'; seat: Seat; index: number; box: Box }
  | { type: 'control'; index: number; box: Box }
  | { type: 'board'; box: Box };

/** Returns what lies at `point`, or null in the gaps around the board and the controls. */
export function findPlayTarget(layout: PlayLayout, point: Point): PlayTarget | null {
  if (layout.board && containsPoint(layout.board, point)) {
    return { type: 'board', box: layout.board };
  }
  for (const [index, { touchBox }] of layout.controls.entries()) {
    if (containsPoint(touchBox, point)) return { type: 'control', index, box: touchBox };
  }
  const seat = SEATS.find((candidate) => containsPoint(layout.seats[candidate].touchBox, point));
  if (seat === undefined) {
    return null;
  }
  for (const [index, box] of layout.seats[seat].noticeBoxes.entries()) {
    if (containsPoint(box, point)) return { type: 'notice', seat, index, box };
  }
  return { type: 'half', seat };
}

/** Converts a window position. In landscape the board is rotated clockwise by 90°. */
export function getBoardPoint(board: Box, isLandscape: boolean, point: Point): BoardPoint {
  const squareSize = board.width / SQUARES_PER_SIDE;
  const x = (point.x - board.x) / squareSize;
  const y = (point.y - board.y) / squareSize;
  return isLandscape ? { x: y, y: SQUARES_PER_SIDE - x } : { x, y };
}
