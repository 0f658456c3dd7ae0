import { buildPgnGame } from '../../../../test/builders/buildPgn';
import { readFlaggedSide, readOutcome } from './readOutcome';

const WHITE_MATES = { result: '1-0', termination: 'checkmate' };
const DRAWN_FLAG = { result: '1/2-1/2', termination: 'flag' };

it.each([
  ['1-0', 'Time forfeit', 'flag'],
  ['1-0', 'Normal', 'unknown'],
  ['1-0', 'Abandoned', 'unknown'],
  ['0-1', 'Ben won by resignation', 'resign'],
  ['0-1', 'never_resign won by checkmate', 'checkmate'],
  ['1/2-1/2', 'Game drawn by repetition', 'threefoldRepetition'],
  ['1/2-1/2', 'Game drawn by timeout vs insufficient material', 'flag'],
  ['1/2-1/2', 'Ben won by resignation', 'unknown'],
  ['*', 'Unterminated', 'abandoned'],
])('reads %s with Termination "%s" as %s', (result, tagValue, termination) => {
  const pgnGame = buildPgnGame({ tags: { Result: result, Termination: tagValue } });

  expect(readOutcome(pgnGame, null)).toEqual({ result, termination });
});

it.each([
  ['Black forfeits on time', 'flag'],
  [' [%clk 0:01:00] Black resigns. ', 'resign'],
  ['Black nearly lost on time here, and resigns', 'unknown'],
])('reads the final comment "%s" as %s', (finalComment, termination) => {
  const pgnGame = buildPgnGame({ tags: { Result: '1-0' }, finalComment });

  expect(readOutcome(pgnGame, null).termination).toBe(termination);
});

it('takes a missing result from a checkmate on the board', () => {
  expect(readOutcome(buildPgnGame(), WHITE_MATES)).toEqual(WHITE_MATES);
});

it('keeps a stated result that contradicts the board', () => {
  expect(readOutcome(buildPgnGame({ tags: { Result: '0-1' } }), WHITE_MATES)).toEqual({
    result: '0-1',
    termination: 'unknown',
  });
});

it('assigns the flag of a decisive game to the loser', () => {
  expect(readFlaggedSide(buildPgnGame(), { result: '1-0', termination: 'flag' })).toBe('black');
});

it('assigns the flag of a draw to the side to move', () => {
  expect(readFlaggedSide(buildPgnGame({ sanMoves: ['e4'] }), DRAWN_FLAG)).toBe('black');
});

it('assigns the flag of a draw to the side that the file names', () => {
  const pgnGame = buildPgnGame({
    sanMoves: ['e4'],
    tags: { TerminationDetails: 'White ran out of time' },
  });

  expect(readFlaggedSide(pgnGame, DRAWN_FLAG)).toBe('white');
});
