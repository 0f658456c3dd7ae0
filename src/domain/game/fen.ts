import { type Piece, type PieceSymbol, type Square, SQUARES } from 'chess.js';

export interface PlacedPiece extends Piece {
  square: Square;
}

/** Returns the first four FEN fields, which identify a position for repetitions and openings. */
export function getPositionKey(fen: string): string {
  return fen.split(' ', 4).join(' ');
}

/** Lists the pieces of `fen` from a8 to h1. Only the first FEN field is read. */
export function listPieces(fen: string): PlacedPiece[] {
  const symbols = fen
    .replace(/ .*|\//g, '')
    .replace(/\d/g, (emptyCount) => '.'.repeat(Number(emptyCount)));
  return SQUARES.flatMap((square, squareIndex): PlacedPiece[] => {
    const symbol = symbols.charAt(squareIndex);
    const type = symbol.toLowerCase() as PieceSymbol;
    return symbol === '.' ? [] : [{ square, type, color: symbol === type ? 'b' : 'w' }];
  });
}

/** Returns the origin and destination of a move in UCI notation. */
export function getMoveSquares(uci: string): { from: Square; to: Square } {
  return { from: uci.slice(0, 2) as Square, to: uci.slice(2, 4) as Square };
}
