import { buildGame } from '../../../test/builders/buildGame';
import { addMove, canAddMoves, getRecordingStatus, replaceMoves } from './addMoves';
import { buildMoves, replayMoves } from './buildMoves';

const BEFORE_MATE = ['f3', 'e5', 'g4'];
const BLACK_MATES = { result: '0-1', termination: 'checkmate' };
const THREE_PRESS_GAME = buildGame({ thinkTimesMs: [0, 2_000, 3_000] });

describe('canAddMoves', () => {
  it.each([
    ['a clock-only game', true, {}],
    ['a partly recorded game', true, { sanMoves: ['f3'] }],
    ['a fully recorded game', false, { sanMoves: BEFORE_MATE }],
    ['a game that lacks only its mating move', true, { sanMoves: BEFORE_MATE, ...BLACK_MATES }],
  ])('for %s is %s', (_description, expected, overrides) => {
    expect(canAddMoves({ ...THREE_PRESS_GAME, ...overrides })).toBe(expected);
  });

  it('is false after a checkmate although presses remain', () => {
    const game = buildGame({
      sanMoves: [...BEFORE_MATE, 'Qh4#'],
      thinkTimesMs: [0, 500, 500, 500, 500, 500],
    });

    expect(canAddMoves(game)).toBe(false);
  });
});

describe('addMove', () => {
  it('appends a legal move that has a press', () => {
    expect(addMove(THREE_PRESS_GAME, [], { from: 'e2', to: 'e4' })).toMatchObject([{ san: 'e4' }]);
  });

  it('rejects an illegal move', () => {
    expect(addMove(THREE_PRESS_GAME, [], { from: 'e2', to: 'e5' })).toBeNull();
  });

  it('accepts a mating move without a press', () => {
    const moves = addMove(THREE_PRESS_GAME, replayMoves(BEFORE_MATE), { from: 'd8', to: 'h4' });

    expect(moves.at(-1).san).toBe('Qh4#');
  });

  it('rejects a move without a press that does not end the game', () => {
    expect(
      addMove(THREE_PRESS_GAME, replayMoves(BEFORE_MATE), { from: 'd7', to: 'd5' }),
    ).toBeNull();
  });
});

describe('replaceMoves', () => {
  it('gives each move the time of its press', () => {
    const { game } = replaceMoves(THREE_PRESS_GAME, replayMoves(BEFORE_MATE));

    expect(buildMoves(game).map((move) => move.thinkMs)).toEqual([0, 2_000, 3_000]);
  });

  it('names the opening', () => {
    const { board } = replaceMoves(THREE_PRESS_GAME, replayMoves(['e4', 'c5']));

    expect(board.opening.family).toBe('Sicilian Defense');
  });
});

describe('getRecordingStatus', () => {
  const matedGame = { ...THREE_PRESS_GAME, sanMoves: [...BEFORE_MATE, 'Qh4#'] };

  it('is complete when the board agrees with the saved outcome', () => {
    expect(getRecordingStatus({ ...matedGame, ...BLACK_MATES }, BLACK_MATES)).toBe('complete');
  });

  it('reports a board that contradicts the saved outcome', () => {
    expect(getRecordingStatus(matedGame, BLACK_MATES)).toBe('outcomeDiffers');
  });

  it('reports a missing mating move', () => {
    const game = { ...THREE_PRESS_GAME, ...BLACK_MATES, sanMoves: BEFORE_MATE };

    expect(getRecordingStatus(game, null)).toBe('mateMissing');
  });
});
