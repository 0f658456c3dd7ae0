import { adjustAt, checkFlagAt, resumeAt, startAt, undoAt } from '../../../test/clock/clockActions';
import {
  buildMoveActions,
  buildPressActions,
  confirmFlagAt,
  endAt,
  FOOLS_MATE,
  runGame,
} from '../../../test/clock/gameActions';
import { getRemainingMs } from '../clock/clockState';
import { applyGameAction } from './applyGameAction';
import { buildFinishedGame } from './finishedGame';
import { needsAdjustment } from './liveGame';
import { reopenGame } from './reopenGame';

const flagActions = [startAt(0), checkFlagAt(60_000), confirmFlagAt(61_500)];

function runAndReopenGame(actions, diaryEdits = {}) {
  const game = runGame(actions);
  return reopenGame(game, { ...buildFinishedGame(game), ...diaryEdits }, 100_000);
}

function countPlies(game) {
  return { moveCount: game.moves.length, pressCount: game.clock.pressCount };
}

it.each([
  ['a resignation', [...buildPressActions(2), endAt(5_000)]],
  ['a checkmate', buildMoveActions(FOOLS_MATE)],
  ['a flag', flagActions],
])('is paused after %s', (_description, actions) => {
  expect(runAndReopenGame(actions)).toMatchObject({ outcome: null, clock: { status: 'paused' } });
});

it('keeps every move after a resignation', () => {
  const game = runAndReopenGame([...buildMoveActions(['e4', 'e5']), endAt(5_000)]);

  expect(countPlies(game)).toEqual({ moveCount: 2, pressCount: 2 });
});

it('undoes the mating move with its press', () => {
  expect(countPlies(runAndReopenGame(buildMoveActions(FOOLS_MATE)))).toEqual({
    moveCount: 3,
    pressCount: 3,
  });
});

it('keeps the presses when the mating move was a catch-up move', () => {
  const game = runAndReopenGame([...buildPressActions(6), ...buildMoveActions(FOOLS_MATE, 10_000)]);

  expect(countPlies(game)).toEqual({ moveCount: 3, pressCount: 6 });
});

it('replaces the flag event with a pause', () => {
  expect(runAndReopenGame(flagActions).clock.events.map(({ type }) => type)).toEqual([
    'resume',
    'pause',
  ]);
});

it('needs an adjustment after a flag', () => {
  expect(needsAdjustment(runAndReopenGame(flagActions))).toBe(true);
});

it('needs no adjustment after a checkmate', () => {
  expect(needsAdjustment(runAndReopenGame(buildMoveActions(FOOLS_MATE)))).toBe(false);
});

it('continues from the adjusted time after a flag', () => {
  const actions = [adjustAt(100_000, 'white', 30_000), resumeAt(110_000)];

  const game = actions.reduce(applyGameAction, runAndReopenGame(flagActions));

  expect(getRemainingMs(game.clock, 'white', 112_000)).toBe(28_000);
});

describe('after edits in the diary', () => {
  const clockOnlyActions = [...buildPressActions(3), endAt(5_000)];

  it('keeps the names and the note', () => {
    const game = runAndReopenGame(clockOnlyActions, { whiteName: 'Priya', note: 'Board 2' });

    expect(game).toMatchObject({ names: { white: 'Priya', black: 'Ben' }, note: 'Board 2' });
  });

  it('keeps the added moves, except a mating move', () => {
    const game = runAndReopenGame(clockOnlyActions, { sanMoves: FOOLS_MATE });

    expect(countPlies(game)).toEqual({ moveCount: 3, pressCount: 3 });
  });

  it('undoes an added move with its press', () => {
    const game = runAndReopenGame(clockOnlyActions, { sanMoves: ['e4', 'e5', 'Nf3'] });

    expect(countPlies(applyGameAction(game, undoAt(101_000)))).toEqual({
      moveCount: 2,
      pressCount: 2,
    });
  });
});
