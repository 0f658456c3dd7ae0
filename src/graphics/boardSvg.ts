import { type Piece, type Square, SQUARES } from 'chess.js';

import { getMoveSquares, listPieces } from '../domain/game/fen';
import { DEFAULT_BOARD_COLORS } from './boardColors';
import { getSquareCell, isLightSquare, SQUARES_PER_SIDE } from './boardGeometry';
import {
  PIECE_ARTWORK,
  PIECE_COLORS,
  PIECE_DETAIL_WIDTH,
  PIECE_OUTLINE,
  PIECE_VIEW_SIZE,
} from './pieceArtwork';

export interface BoardDiagram {
  fen: string;
  lastMoveUci?: string;
  /** Draws Black at the bottom. */
  isFlipped?: boolean;
}

/** Returns the outline of `square` in a view box of one unit per square. */
function getSquarePath(square: Square, isFlipped: boolean): string {
  const { column, row } = getSquareCell(square, isFlipped);
  return `M${column} ${row}h1v1h-1z`;
}

/** The 32 dark squares in a view box of one unit per square. */
export const DARK_SQUARES_PATH = SQUARES.filter((square) => !isLightSquare(square))
  .map((square) => getSquarePath(square, false))
  .join('');

/** Returns the markup of a piece, one unit wide. */
export function buildPieceMarkup({ type, color }: Piece): string {
  const { bodyPaths, detailPath } = PIECE_ARTWORK[type];
  const body = bodyPaths.map((path) => `<path d="${path}"/>`).join('');
  const detail =
    detailPath[color] === null
      ? ''
      : `<path d="${detailPath[color]}" fill="none" stroke="${PIECE_COLORS[color].detail}" stroke-width="${PIECE_DETAIL_WIDTH}"/>`;
  return `<g transform="scale(${1 / PIECE_VIEW_SIZE})" fill="${PIECE_COLORS[color].fill}" stroke="${PIECE_OUTLINE.color}" stroke-width="${PIECE_OUTLINE.width}" stroke-linejoin="round" stroke-linecap="round">${body}${detail}</g>`;
}

/** Builds a standalone SVG document of a position. It has no intrinsic size. */
export function buildBoardSvg({ fen, lastMoveUci, isFlipped = false }: BoardDiagram): string {
  const colors = DEFAULT_BOARD_COLORS;
  const lastMoveSquares =
    lastMoveUci === undefined ? [] : Object.values(getMoveSquares(lastMoveUci));
  const highlights = lastMoveSquares.map((square) => {
    const fill = isLightSquare(square) ? colors.lightLastMove : colors.darkLastMove;
    return `<path d="${getSquarePath(square, isFlipped)}" fill="${fill}"/>`;
  });
  const pieces = listPieces(fen).map((piece) => {
    const { column, row } = getSquareCell(piece.square, isFlipped);
    return `<g transform="translate(${column} ${row})">${buildPieceMarkup(piece)}</g>`;
  });
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SQUARES_PER_SIDE} ${SQUARES_PER_SIDE}">`,
    `<rect width="${SQUARES_PER_SIDE}" height="${SQUARES_PER_SIDE}" fill="${colors.lightSquare}"/>`,
    `<path d="${DARK_SQUARES_PATH}" fill="${colors.darkSquare}"/>`,
    ...highlights,
    ...pieces,
    '</svg>',
  ].join('');
}
