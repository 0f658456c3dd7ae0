import {
  adjustAt,
  checkFlagAt,
  pauseAt,
  pressAt,
  startAt,
  undoAt,
} from '../../../test/clock/clockActions';
import {
  buildMoveActions,
  buildPressActions,
  confirmFlagAt,
  endAt,
  FOOLS_MATE,
  KNIGHT_CYCLE,
  moveAt,
  runGame,
  WHITE_RESIGNS,
} from '../../../test/clock/gameActions';
import { applyGameAction } from './applyGameAction';
import { buildFinishedGame } from './finishedGame';

const CHECKMATE_BY_BLACK = { result: '0-1', termination: 'checkmate' };
const ABANDONED = { result: '*', termination: 'abandoned' };

describe('an ending on the board', () => {
  it('ends the game', () => {
    expect(runGame(buildMoveActions(FOOLS_MATE)).outcome).toEqual(CHECKMATE_BY_BLACK);
  });

  it('ends the game while presses are ahead', () => {
    const game = runGame([...buildPressActions(6), ...buildMoveActions(FOOLS_MATE, 10_000)]);

    expect(game.outcome).toEqual(CHECKMATE_BY_BLACK);
  });

  it('prevails over a flag when the move is timestamped before the deadline', () => {
    const flaggedGame = runGame([...buildMoveActions(FOOLS_MATE.slice(0, 3)), checkFlagAt(61_000)]);

    expect(applyGameAction(flaggedGame, moveAt(60_999, 'd8h4')).outcome).toEqual(
      CHECKMATE_BY_BLACK,
    );
  });
});

describe('a draw claim', () => {
  const threefoldActions = buildMoveActions([...KNIGHT_CYCLE, ...KNIGHT_CYCLE]);
  const claim = { type: 'claimDraw', timestampMs: 20_000 };

  it('draws after a threefold repetition', () => {
    expect(runGame([...threefoldActions, claim]).outcome).toEqual({
      result: '1/2-1/2',
      termination: 'threefoldRepetition',
    });
  });

  it('is ignored without a repetition', () => {
    expect(runGame([...buildMoveActions(KNIGHT_CYCLE), claim]).outcome).toBeNull();
  });

  it('is ignored while moves are missing', () => {
    expect(runGame([...threefoldActions, pressAt(10_000, 'white'), claim]).outcome).toBeNull();
  });
});

describe('end', () => {
  it('sets the given outcome', () => {
    expect(runGame([startAt(0), endAt(4_000)]).outcome).toEqual(WHITE_RESIGNS);
  });

  it('logs the unfinished last think', () => {
    const game = runGame([pressAt(0, 'white'), endAt(4_000)]);

    expect(game.clock.events.at(-1)).toMatchObject({
      type: 'pause',
      side: 'black',
      thinkMs: 4_000,
    });
  });

  it('adds no think time to a paused game', () => {
    const game = runGame([
      startAt(0),
      pauseAt(4_000),
      adjustAt(5_000, 'white', 9_000),
      endAt(9_000),
    ]);

    expect(game.clock.events.findLast(({ type }) => type === 'pause').thinkMs).toBe(4_000);
  });

  it('is replaced by the flag after the deadline', () => {
    expect(runGame([startAt(0), endAt(60_000)])).toMatchObject({
      outcome: null,
      clock: { status: 'flagged' },
    });
  });

  it('makes the game ignore later actions', () => {
    const game = runGame([...buildPressActions(2), endAt(4_000)]);

    expect(applyGameAction(game, undoAt(5_000))).toBe(game);
  });
});

describe('a flag', () => {
  const bareWhiteKingMove = {
    san: 'Ke1',
    uci: 'e2e1',
    fenAfter: '4k3/3q4/8/8/8/8/8/4K3 b - - 0 60',
  };

  it('does not end the game before it is confirmed', () => {
    expect(runGame([startAt(0), checkFlagAt(60_000)]).outcome).toBeNull();
  });

  it('cannot be confirmed before it falls', () => {
    expect(runGame([startAt(0), confirmFlagAt(1_000)]).outcome).toBeNull();
  });

  it('is judged from the position when every move is recorded', () => {
    const game = {
      ...runGame([...buildPressActions(1), checkFlagAt(90_000)]),
      moves: [bareWhiteKingMove],
    };

    expect(applyGameAction(game, confirmFlagAt(90_000)).outcome).toEqual({
      result: '1/2-1/2',
      termination: 'flag',
    });
  });

  it('is a loss when moves are missing', () => {
    const game = {
      ...runGame([...buildPressActions(3), checkFlagAt(90_000)]),
      moves: [bareWhiteKingMove],
    };

    expect(applyGameAction(game, confirmFlagAt(90_000)).outcome).toEqual({
      result: '1-0',
      termination: 'flag',
    });
  });
});

describe('buildFinishedGame', () => {
  it('dates the game from its first event to the deadline of its flag', () => {
    const game = runGame([startAt(30_000), checkFlagAt(900_000), confirmFlagAt(901_500)]);

    expect(buildFinishedGame(game)).toMatchObject({
      startedAt: '2027-01-09T12:00:30.000Z',
      endedAt: '2027-01-09T12:01:30.000Z',
    });
  });

  it('dates a game that ends before the clock starts', () => {
    expect(buildFinishedGame(runGame([endAt(30_000)])).startedAt).toBe('2027-01-09T12:00:30.000Z');
  });

  it('discards a game that is abandoned with zero presses', () => {
    expect(buildFinishedGame(runGame([startAt(0), endAt(4_000, ABANDONED)]))).toBeNull();
  });

  it('keeps a game that is abandoned after one press', () => {
    const game = runGame([pressAt(0, 'white'), endAt(4_000, ABANDONED)]);

    expect(buildFinishedGame(game)).toMatchObject(ABANDONED);
  });
});
