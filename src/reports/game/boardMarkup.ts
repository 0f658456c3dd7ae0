import { DEFAULT_POSITION } from 'chess.js';

import type { BoardMove } from '../../domain/game/buildMoves';
import { getMoveSquares, listPieces } from '../../domain/game/fen';
import { DEFAULT_BOARD_COLORS } from '../../graphics/boardColors';
import { getSquareCell, isLightSquare, SQUARES_PER_SIDE } from '../../graphics/boardGeometry';
import { buildPieceMarkup, DARK_SQUARES_PATH } from '../../graphics/boardSvg';
import { type Html, html, trustMarkup } from '../html';

const PIECE_COLORS = ['w', 'b'] as const;
const PIECE_TYPES = ['p', 'n', 'b', 'r', 'q', 'k'] as const;

/** A piece or a last-move highlight: the id of its definition, then its column and row. */
type Sprite = [id: string, column: number, row: number];

/** Defines each sprite once, so that a diagram only refers to them. */
export function buildBoardDefinitions(): Html {
  const colors = DEFAULT_BOARD_COLORS;
  const pieces = PIECE_COLORS.map((color) =>
    PIECE_TYPES.map(
      (type) => html`<g id="${color}${type}">${trustMarkup(buildPieceMarkup({ color, type }))}</g>`,
    ),
  );
  return html`<svg class="definitions" aria-hidden="true">
    <defs>
      <g id="squares">
        <rect
          width="${SQUARES_PER_SIDE}"
          height="${SQUARES_PER_SIDE}"
          fill="${colors.lightSquare}"
        />
        <path d="${DARK_SQUARES_PATH}" fill="${colors.darkSquare}" />
      </g>
      <rect id="light" width="1" height="1" fill="${colors.lightLastMove}" />
      <rect id="dark" width="1" height="1" fill="${colors.darkLastMove}" />
      ${pieces}
    </defs>
  </svg>`;
}

/** Lists the sprites of the position after `move`, or of the initial position, in paint order. */
export function listSprites(move: BoardMove | undefined, isFlipped = false): Sprite[] {
  const moveSquares = move ? Object.values(getMoveSquares(move.uci)) : [];
  const highlights = moveSquares.map((square) => ({
    id: isLightSquare(square) ? 'light' : 'dark',
    square,
  }));
  const pieces = listPieces(move?.fenAfter ?? DEFAULT_POSITION).map(({ color, type, square }) => ({
    id: color + type,
    square,
  }));
  return [...highlights, ...pieces].map(({ id, square }) => {
    const { column, row } = getSquareCell(square, isFlipped);
    return [id, column, row];
  });
}

export function buildBoardMarkup(sprites: readonly Sprite[], label: string): Html {
  const elements = sprites.map(([id, x, y]) => html`<use href="#${id}" x="${x}" y="${y}" />`);
  return html`<svg
    class="board"
    viewBox="0 0 ${SQUARES_PER_SIDE} ${SQUARES_PER_SIDE}"
    role="img"
    aria-label="${label}"
  >
    <use href="#squares" />
    <g class="sprites">${elements}</g>
  </svg>`;
}
