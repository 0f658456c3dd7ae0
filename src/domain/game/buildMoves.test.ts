import { generateMoves } from '../../../test/generators/generateMoves';
import { createRandom } from '../../../test/generators/random';
import { replayMoves } from './buildMoves';

it.each([1, 2, 3])('agrees with the move method of chess.js for seed %i', (seed) => {
  const moves = generateMoves(createRandom(seed), 200);

  expect(replayMoves(moves.map((move) => move.san))).toEqual(moves);
});

it.each([
  ['kingside castling', 'e4 e5 Nf3 Nf6 Bc4 Bc5 O-O', 'e1g1'],
  ['queenside castling', 'd4 d5 Nc3 Nc6 Bf4 Bf5 Qd2 Qd7 a3 O-O-O', 'e8c8'],
  ['a capture by the king', 'e4 e5 Bc4 Nc6 Bxf7+ Kxf7', 'e8f7'],
  ['en passant toward the a-file', 'e4 a6 e5 d5 exd6', 'e5d6'],
  ['en passant toward the h-file', 'e4 a6 e5 f5 exf6', 'e5f6'],
  ['en passant by Black', 'a3 e5 a4 e4 d4 exd3', 'e4d3'],
  ['an underpromotion', 'a4 h6 a5 h5 a6 h4 axb7 h3 bxa8=R', 'b7a8r'],
])('derives the UCI notation of %s', (_, movetext, expectedUci) => {
  expect(replayMoves(movetext.split(' ')).at(-1).uci).toBe(expectedUci);
});

it('returns a move for each occurrence of a repeated position', () => {
  expect(replayMoves('Nf3 Nf6 Ng1 Ng8 Nf3 Nf6'.split(' '))).toHaveLength(6);
});

it('returns no move for an empty list', () => {
  expect(replayMoves([])).toEqual([]);
});

it('throws on an illegal move', () => {
  expect(() => replayMoves(['e4', 'Ke7'])).toThrow('Ke7');
});
