import { DEFAULT_POSITION } from 'chess.js';

import { OPERA_GAME_SAN_MOVES } from '../../../test/builders/buildGame';
import { getCurrentFen } from '../../domain/game/boardRules';
import { replayMoves } from '../../domain/game/buildMoves';
import { trackPieces } from './trackPieces';

/** Lists each identity that changes its square, as in `e2-e4`. */
function listSlides(fromFen: string, toFen: string) {
  const previousPieces = trackPieces([], fromFen);
  return trackPieces(previousPieces, toFen)
    .flatMap(({ id, square }) => {
      const previous = previousPieces.find((piece) => piece.id === id);
      return previous && previous.square !== square ? [`${previous.square}-${square}`] : [];
    })
    .sort();
}

describe.each([
  ['a pawn move', 'e4', ['e2-e4'], ['e4-e2']],
  ['a capture', 'e4 d5 exd5', ['e4-d5'], ['d5-e4']],
  ['a knight move next to the other knight', 'd4 d5 Nf3 e6 Nfd2', ['f3-d2'], ['d2-f3']],
  ['castling', 'e4 e5 Nf3 Nc6 Bc4 Bc5 O-O', ['e1-g1', 'h1-f1'], ['f1-h1', 'g1-e1']],
  ['en passant', 'e4 a6 e5 d5 exd6', ['e5-d6'], ['d6-e5']],
  ['a promotion', 'a4 h5 a5 h4 a6 h3 axb7 hxg2 bxa8=Q', ['b7-a8'], ['a8-b7']],
])('%s', (_, sanMoves, expectedForward, expectedBackward) => {
  const moves = replayMoves(sanMoves.split(' '));
  const fenBefore = getCurrentFen(moves.slice(0, -1));
  const fenAfter = getCurrentFen(moves);

  it('slides only the pieces of the move', () => {
    expect(listSlides(fenBefore, fenAfter)).toEqual(expectedForward);
  });

  it('slides them back when stepping backward', () => {
    expect(listSlides(fenAfter, fenBefore)).toEqual(expectedBackward);
  });
});

it('gives 32 distinct identities after a jump from the end to the start', () => {
  const finalPieces = trackPieces([], getCurrentFen(replayMoves(OPERA_GAME_SAN_MOVES)));

  const pieces = trackPieces(finalPieces, DEFAULT_POSITION);

  expect(new Set(pieces.map(({ id }) => id)).size).toBe(32);
});
