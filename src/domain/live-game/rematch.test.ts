import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import { endAt, GAME_ORIGIN, runGame } from '../../../test/clock/gameActions';
import { buildFinishedGame } from './finishedGame';
import { createRematch, getMatchPoints, setPlayerNames } from './rematch';

/** Ana had White and 5:00 in the near seat, and lost to Ben, who had 2:00. */
function buildRematch(diaryEdits = {}) {
  const game = runGame([endAt(0)], buildTimeControl({ black: { baseMs: 120_000 } }));
  return createRematch(game, { ...buildFinishedGame(game), ...diaryEdits }, GAME_ORIGIN);
}

it('swaps the colors', () => {
  expect(buildRematch().names).toEqual({ white: 'Ben', black: 'Ana' });
});

it('keeps each player in the same seat', () => {
  const { names, nearSide } = buildRematch();

  expect(names[nearSide]).toBe('Ana');
});

it('keeps the time odds with the players', () => {
  expect(buildRematch().clock.turnStartRemainingMs).toEqual({ white: 120_000, black: 300_000 });
});

it('uses a name that was edited after the game', () => {
  expect(buildRematch({ whiteName: 'Priya' }).names.black).toBe('Priya');
});

it('uses a result that was edited after the game', () => {
  expect(buildRematch({ result: '1/2-1/2' }).priorPoints).toEqual({ white: 0.5, black: 0.5 });
});

it.each([
  ['1-0', { white: 2, black: 0 }],
  ['1/2-1/2', { white: 1.5, black: 0.5 }],
  ['*', { white: 1, black: 0 }],
])('adds the result %s to the match score', (result, expectedPoints) => {
  expect(getMatchPoints(buildRematch(), result)).toEqual(expectedPoints);
});

it('resets the match score when a player is replaced', () => {
  const game = setPlayerNames(buildRematch(), { white: 'Ben', black: 'Carl' });

  expect(game.priorPoints).toEqual({ white: 0, black: 0 });
});

it('exchanges the points when the players exchange colors', () => {
  const game = setPlayerNames(buildRematch(), { white: 'Ana', black: 'Ben' });

  expect(game.priorPoints).toEqual({ white: 0, black: 1 });
});

it('keeps the match score when an unnamed player gets a name', () => {
  const game = setPlayerNames(buildRematch({ blackName: '' }), { white: 'Ben', black: 'Ana' });

  expect(game.priorPoints).toEqual({ white: 1, black: 0 });
});
