import * as fc from 'fast-check';

import { OPERA_GAME_SAN_MOVES } from '../../../test/builders/buildGame';
import { pauseAt, resumeAt, startAt } from '../../../test/clock/clockActions';
import { buildMoveActions, confirmFlagAt, endAt, runGame } from '../../../test/clock/gameActions';
import { SIDES } from '../game/side';
import { applyGameAction } from './applyGameAction';

describe('setup', () => {
  const swapSides = { type: 'swapSides', timestampMs: 0 };

  it('swaps the seats before the start', () => {
    expect(runGame([swapSides]).nearSide).toBe('black');
  });

  it('keeps the seats after the start', () => {
    expect(runGame([startAt(0), swapSides]).nearSide).toBe('white');
  });

  it('normalizes new names', () => {
    const names = { white: ' Zoe\u0308 ', black: '  ' };

    expect(runGame([{ type: 'setNames', names, timestampMs: 0 }]).names).toEqual({
      white: 'Zo\u00eb',
      black: '',
    });
  });
});

describe('isPausedByCall', () => {
  const call = { type: 'pauseForCall', timestampMs: 2_000 };

  it('is set when a call stops the clock', () => {
    expect(runGame([startAt(0), call]).isPausedByCall).toBe(true);
  });

  it('is not set when the clock was already paused', () => {
    expect(runGame([startAt(0), pauseAt(1_000), call]).isPausedByCall).toBe(false);
  });

  it('is cleared on resume', () => {
    expect(runGame([startAt(0), call, resumeAt(3_000)]).isPausedByCall).toBe(false);
  });
});

describe('any sequence of actions', () => {
  const moveActions = buildMoveActions(OPERA_GAME_SAN_MOVES);
  const stepArbitrary = fc.record({
    type: fc.constantFrom('start', 'press', 'move', 'undo', 'pause', 'resume', 'adjust'),
    side: fc.constantFrom(...SIDES),
    remainingMs: fc.integer({ min: 1_000, max: 30_000 }),
  });

  /** Applies one step every 2 s, then ends the game. A move is the next one of the Opera Game. */
  function playSteps(steps) {
    let game = runGame([]);
    for (const [stepIndex, step] of steps.entries()) {
      const { move } = moveActions[game.moves.length];
      game = applyGameAction(game, { ...step, move, timestampMs: stepIndex * 2_000 });
    }
    const endMs = steps.length * 2_000;
    return [endAt(endMs), confirmFlagAt(endMs)].reduce(applyGameAction, game);
  }

  function assertForFinishedGames(predicate) {
    const gameArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: 'max' }).map(playSteps);
    fc.assert(fc.property(gameArbitrary, predicate), { seed: 1858, numRuns: 300 });
  }

  it('leaves a press for every move', () => {
    assertForFinishedGames(({ moves, clock }) => {
      expect(moves.length).toBeLessThanOrEqual(clock.pressCount);
    });
  });

  it('ends the log with a pause or a flag, apart from adjustments', () => {
    assertForFinishedGames(({ clock }) => {
      expect(['pause', 'flag']).toContain(
        clock.events.findLast(({ type }) => type !== 'adjust').type,
      );
    });
  });
});
