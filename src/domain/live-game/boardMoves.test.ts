import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import { checkFlagAt, pauseAt, pressAt, startAt, undoAt } from '../../../test/clock/clockActions';
import {
  buildMoveActions,
  buildPressActions,
  moveAt,
  runGame,
} from '../../../test/clock/gameActions';
import { applyGameAction } from './applyGameAction';
import { canEnterMove, getMissingPlyCount } from './liveGame';

function getProgress({ moves, clock }) {
  return {
    sanMoves: moves.map((move) => move.san),
    pressCount: clock.pressCount,
    status: clock.status,
  };
}

describe('a move on the board', () => {
  it('presses the clock', () => {
    const game = runGame([startAt(0), moveAt(3_000, 'e2e4')]);

    expect(game.clock.events.at(-1)).toMatchObject({
      type: 'press',
      side: 'white',
      thinkMs: 3_000,
    });
  });

  it.each([false, true])(
    'is the untimed first move with isTournamentStart %s',
    (isTournamentStart) => {
      const control = buildTimeControl({ mode: 'fischer', incMs: 2_000, isTournamentStart });

      const game = runGame([moveAt(3_000, 'e2e4')], control);

      expect(game.clock.events).toMatchObject([{ type: 'press', thinkMs: 0, bonusMs: 0 }]);
    },
  );

  it('is not debounced', () => {
    const game = runGame([moveAt(0, 'e2e4'), moveAt(50, 'e7e5'), moveAt(100, 'g1f3')]);

    expect(game.clock.pressCount).toBe(3);
  });

  it("is not pressed twice by the mover's tap", () => {
    expect(runGame([moveAt(0, 'e2e4'), pressAt(400, 'white')]).clock.pressCount).toBe(1);
  });

  it('is ignored when it is illegal', () => {
    const game = runGame([startAt(0)]);

    expect(applyGameAction(game, moveAt(1_000, 'g1g3'))).toBe(game);
  });

  it('is ignored during a pause', () => {
    const game = runGame([startAt(0), pauseAt(500)]);

    expect(applyGameAction(game, moveAt(1_000, 'e2e4'))).toBe(game);
  });

  it('is replaced by the flag when it arrives at the deadline', () => {
    const game = runGame([startAt(0), moveAt(60_000, 'e2e4')]);

    expect(getProgress(game)).toEqual({ sanMoves: [], pressCount: 0, status: 'flagged' });
  });

  it('revokes the flag when it is timestamped before the deadline', () => {
    const game = runGame([startAt(0), checkFlagAt(60_000), moveAt(59_990, 'e2e4')]);

    expect(getProgress(game)).toEqual({ sanMoves: ['e4'], pressCount: 1, status: 'running' });
  });
});

describe('a catch-up move', () => {
  it('reduces the number of missing moves', () => {
    expect(getMissingPlyCount(runGame([...buildPressActions(3), moveAt(5_000, 'e2e4')]))).toBe(2);
  });

  it('leaves the clock unchanged', () => {
    const game = runGame(buildPressActions(3));

    expect(applyGameAction(game, moveAt(5_000, 'e2e4')).clock).toBe(game.clock);
  });

  it('is followed by moves that press the clock again', () => {
    const game = runGame([...buildPressActions(1), ...buildMoveActions(['e4', 'e5'], 5_000)]);

    expect(game.clock.pressCount).toBe(2);
  });

  it('is accepted during a pause', () => {
    const game = runGame([...buildPressActions(1), pauseAt(500), moveAt(1_000, 'e2e4')]);

    expect(getProgress(game)).toEqual({ sanMoves: ['e4'], pressCount: 1, status: 'paused' });
  });

  it('does not revoke a flag', () => {
    const game = runGame([...buildPressActions(1), checkFlagAt(60_000)]);

    expect(applyGameAction(game, moveAt(59_000, 'e2e4'))).toBe(game);
  });
});

describe('canEnterMove during a pause', () => {
  it('is true while moves are missing', () => {
    expect(canEnterMove(runGame([pressAt(0, 'white'), pauseAt(500)]))).toBe(true);
  });

  it('is false when every move is recorded', () => {
    expect(canEnterMove(runGame([moveAt(0, 'e2e4'), pauseAt(500)]))).toBe(false);
  });
});

describe('undo', () => {
  it('removes a move with its press', () => {
    const game = runGame([...buildMoveActions(['e4', 'e5']), undoAt(5_000)]);

    expect(getProgress(game)).toMatchObject({ sanMoves: ['e4'], pressCount: 1 });
  });

  it('removes only the move after a catch-up move', () => {
    const game = runGame([...buildPressActions(1), moveAt(3_000, 'e2e4'), undoAt(5_000)]);

    expect(getProgress(game)).toMatchObject({ sanMoves: [], pressCount: 1 });
  });

  it('removes only the press when a tap followed the catch-up move', () => {
    const actions = [...buildPressActions(2), moveAt(3_000, 'e2e4'), pressAt(4_000, 'white')];

    const game = runGame([...actions, undoAt(5_000)]);

    expect(getProgress(game)).toMatchObject({ sanMoves: ['e4'], pressCount: 2 });
  });

  it('is replaced by the flag after the deadline', () => {
    const game = runGame([moveAt(0, 'e2e4'), undoAt(60_000)]);

    expect(getProgress(game)).toEqual({ sanMoves: ['e4'], pressCount: 1, status: 'flagged' });
  });
});
