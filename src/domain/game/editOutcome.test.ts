import { buildGame } from '../../../test/builders/buildGame';
import { removeReadings } from '../../../test/builders/removeReadings';
import { changeResult, listTerminations } from './editOutcome';

const BLACK_RESIGNED = buildGame();
const BLACK_FLAGGED = buildGame({ termination: 'flag', thinkTimesMs: [0, 200_000] });
const WHITE_MATED = buildGame({
  result: '0-1',
  termination: 'checkmate',
  sanMoves: ['f3', 'e5', 'g4', 'Qh4#'],
});

describe('changeResult', () => {
  it.each([
    ['a resignation', '0-1', 'resign', BLACK_RESIGNED],
    ['a resignation', '1/2-1/2', 'draw', BLACK_RESIGNED],
    ['a resignation', '*', 'abandoned', BLACK_RESIGNED],
    ["Black's flag", '1/2-1/2', 'flag', BLACK_FLAGGED],
    ["Black's flag", '0-1', 'resign', BLACK_FLAGGED],
    ["Black's checkmate", '1-0', 'resign', WHITE_MATED],
    ["Black's checkmate", '0-1', 'checkmate', WHITE_MATED],
  ])('after %s gives %s the termination %s', (_description, result, termination, game) => {
    expect(changeResult(game, result)).toEqual({ result, termination });
  });
});

describe('listTerminations', () => {
  it('offers checkmate but no flag for a win in a clock-only game', () => {
    expect(listTerminations(BLACK_RESIGNED, '1-0')).toEqual(['resign', 'checkmate', 'unknown']);
  });

  it("offers no checkmate when the winner's last recorded move is not one", () => {
    const game = buildGame({ sanMoves: ['e4', 'e5', 'Nf3', 'Nc6'] });

    expect(listTerminations(game, '0-1')).not.toContain('checkmate');
  });

  it('offers a flag for an imported win', () => {
    expect(listTerminations(removeReadings(BLACK_RESIGNED), '1-0')).toContain('flag');
  });

  it('keeps a saved termination that is not otherwise offered', () => {
    const game = buildGame({ result: '1/2-1/2', termination: 'fivefoldRepetition' });

    expect(listTerminations(game, '1/2-1/2')).toContain('fivefoldRepetition');
  });
});
