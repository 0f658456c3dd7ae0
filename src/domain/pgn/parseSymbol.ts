import { GAME_RESULTS, type GameResult } from '../game/game';

const DASH = /[\u2010-\u2015\u2212]/g;
const FIGURINE = /[♔-♟]/g;
/** In the order of the figurines in Unicode, which has one run per color. */
const PIECE_LETTERS = ['K', 'Q', 'R', 'B', 'N', ''];
/** Also matches long algebraic notation. What follows the match, such as `!?`, is annotation. */
const PIECE_MOVE = /^[NBRQK]?[a-h]?[1-8]?[-x]?[a-h][1-8](?:=?[NBRQnbrq])?[+#]?/;
const CASTLING = /^[O0o]-[O0o](?:-[O0o])?[+#]?/;
const NULL_OR_MALFORMED_MOVE = /^--$|[A-Za-z]\d/;
const MAX_MALFORMED_MOVE_LENGTH = 12;

function getPieceLetter(figurine: string): string {
  return PIECE_LETTERS[(figurine.charCodeAt(0) - '♔'.charCodeAt(0)) % PIECE_LETTERS.length] ?? '';
}

/**
 * Returns the move in `symbol` without annotation, or null if `symbol` is no move. A malformed move
 * is returned too: ignoring it would give every later move to the wrong side.
 */
export function parseMoveSymbol(symbol: string): string | null {
  const text = symbol.replace(DASH, '-').replace(FIGURINE, getPieceLetter);
  const san = PIECE_MOVE.exec(text)?.[0] ?? CASTLING.exec(text)?.[0].replace(/[0o]/g, 'O');
  return (
    san ?? (NULL_OR_MALFORMED_MOVE.test(text) ? text.slice(0, MAX_MALFORMED_MOVE_LENGTH) : null)
  );
}

export function parseResultSymbol(symbol: string): GameResult | null {
  const text = symbol.replace(DASH, '-').replaceAll('½', '1/2').replaceAll(' ', '');
  return GAME_RESULTS.find((result) => result === text) ?? null;
}
