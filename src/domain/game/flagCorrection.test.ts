import { checkFlagAt } from '../../../test/clock/clockActions';
import { buildPressActions, confirmFlagAt, runGame } from '../../../test/clock/gameActions';
import { buildFinishedGame } from '../live-game/finishedGame';
import { getFlagCorrection } from './flagCorrection';
import { createGameRecord } from './gameRecord';

/** Black's flag fell after one press. */
const flaggedGame = buildFinishedGame(
  runGame([...buildPressActions(1), checkFlagAt(60_000), confirmFlagAt(61_500)]),
);

it('offers a draw when moves are missing', () => {
  expect(getFlagCorrection(createGameRecord(flaggedGame))).toEqual({
    result: '1/2-1/2',
    opponent: 'white',
  });
});

it('offers the win again after the change to a draw', () => {
  const record = createGameRecord({ ...flaggedGame, result: '1/2-1/2' });

  expect(getFlagCorrection(record).result).toBe('1-0');
});

it('offers nothing when the recorded position confirms the result', () => {
  expect(getFlagCorrection(createGameRecord({ ...flaggedGame, sanMoves: ['e4'] }))).toBeNull();
});

it('offers a draw when the moves added later end in a drawn position', () => {
  const game = { ...flaggedGame, sanMoves: ['e4'] };
  const board = { finalFen: '4k3/3q4/8/8/8/8/8/4K3 b - - 0 60' };

  expect(getFlagCorrection({ game, board }).result).toBe('1/2-1/2');
});

it('offers nothing for another termination', () => {
  expect(getFlagCorrection(createGameRecord({ ...flaggedGame, termination: 'resign' }))).toBeNull();
});
