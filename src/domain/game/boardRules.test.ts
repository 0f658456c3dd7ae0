import { DEFAULT_POSITION } from 'chess.js';

import { FOOLS_MATE, KNIGHT_CYCLE, parseUci } from '../../../test/clock/gameActions';
import { getBoardOutcome, getDrawClaim, getLegalTargets, playMove } from './boardRules';
import { replayMoves } from './buildMoves';

const PROMOTION_FEN = '8/P7/8/7k/8/8/8/K7 w - - 0 60';

/** Builds a history of two plies that ends in `fen`, in which White is to move. */
function buildMovesTo(fen) {
  return [...replayMoves(['e4']), { san: '', uci: '', fenAfter: fen }];
}

function buildRookEnding(halfmoveClock) {
  return buildMovesTo(`7k/8/6K1/8/8/8/8/R7 w - - ${halfmoveClock} 90`);
}

function repeatKnightCycle(cycleCount) {
  return replayMoves(Array(cycleCount).fill(KNIGHT_CYCLE).flat());
}

describe('playMove', () => {
  it('appends a legal move with its SAN and position', () => {
    expect(playMove([], parseUci('g1f3')).moves).toEqual([
      {
        san: 'Nf3',
        uci: 'g1f3',
        fenAfter: 'rnbqkbnr/pppppppp/8/8/8/5N2/PPPPPPPP/RNBQKB1R b KQkq - 1 1',
      },
    ]);
  });

  it.each(['g1g3', 'e7e5', 'e4e5', 'e1g1'])('rejects %s in the initial position', (uci) => {
    expect(playMove([], parseUci(uci))).toBeNull();
  });

  it('rejects a promotion without a piece', () => {
    expect(playMove(buildMovesTo(PROMOTION_FEN), parseUci('a7a8'))).toBeNull();
  });

  it.each([
    ['a8=R', 'a7a8r', buildMovesTo(PROMOTION_FEN)],
    ['O-O', 'e1g1', replayMoves(['e4', 'e5', 'Nf3', 'Nf6', 'Be2', 'Be7'])],
    ['exd6', 'e5d6', replayMoves(['e4', 'a6', 'e5', 'd5'])],
  ])('plays %s for %s', (expectedSan, uci, moves) => {
    expect(playMove(moves, parseUci(uci)).moves.at(-1).san).toBe(expectedSan);
  });

  it.each([
    ['stalemate', 'f1f7', buildMovesTo('7k/8/6K1/8/8/8/8/5Q2 w - - 0 60')],
    ['insufficientMaterial', 'a7a8n', buildMovesTo(PROMOTION_FEN)],
    ['seventyFiveMoves', 'a1a2', buildRookEnding(149)],
  ])('draws by %s', (termination, uci, moves) => {
    expect(playMove(moves, parseUci(uci)).outcome).toEqual({ result: '1/2-1/2', termination });
  });

  it('gives checkmate precedence over the 75-move rule', () => {
    expect(playMove(buildRookEnding(149), parseUci('a1a8')).outcome).toEqual({
      result: '1-0',
      termination: 'checkmate',
    });
  });
});

describe('getBoardOutcome', () => {
  it('gives the win to the side that mates', () => {
    expect(getBoardOutcome(replayMoves(FOOLS_MATE)).result).toBe('0-1');
  });

  it('draws at the fifth occurrence of a position', () => {
    expect(getBoardOutcome(repeatKnightCycle(4)).termination).toBe('fivefoldRepetition');
  });

  it('continues at the fourth occurrence of a position', () => {
    expect(getBoardOutcome(repeatKnightCycle(3))).toBeNull();
  });

  it('continues one ply before the 75-move rule', () => {
    expect(getBoardOutcome(buildRookEnding(149))).toBeNull();
  });
});

describe('getDrawClaim', () => {
  it.each([
    ['the second occurrence of the initial position', null, repeatKnightCycle(1)],
    ['the third occurrence of the initial position', 'threefoldRepetition', repeatKnightCycle(2)],
    ['99 plies without a capture or a pawn move', null, buildRookEnding(99)],
    ['100 plies without a capture or a pawn move', 'fiftyMoves', buildRookEnding(100)],
  ])('after %s returns %s', (_description, expectedClaim, moves) => {
    expect(getDrawClaim(moves)).toBe(expectedClaim);
  });

  it('does not count a position in which en passant was possible', () => {
    const moves = replayMoves(['e4', 'a6', 'e5', 'd5', ...KNIGHT_CYCLE, ...KNIGHT_CYCLE]);

    expect(getDrawClaim(moves)).toBeNull();
  });

  it('counts a position in which the en passant pawn was pinned', () => {
    const pinnedLine = ['e4', 'e5', 'f4', 'exf4', 'e5', 'Qe7', 'a3', 'd5'];

    const moves = replayMoves([...pinnedLine, ...KNIGHT_CYCLE, ...KNIGHT_CYCLE]);

    expect(getDrawClaim(moves)).toBe('threefoldRepetition');
  });
});

describe('getLegalTargets', () => {
  it('lists the squares that a piece can reach', () => {
    expect(getLegalTargets(DEFAULT_POSITION, 'g1').map(({ square }) => square)).toEqual([
      'f3',
      'h3',
    ]);
  });

  it('lists a promotion square once', () => {
    expect(getLegalTargets(PROMOTION_FEN, 'a7')).toEqual([
      { square: 'a8', isCapture: false, isPromotion: true },
    ]);
  });

  it('marks en passant as a capture', () => {
    const { fenAfter } = replayMoves(['e4', 'e6', 'e5', 'd5']).at(-1);

    expect(getLegalTargets(fenAfter, 'e5')).toMatchObject([{ square: 'd6', isCapture: true }]);
  });
});
