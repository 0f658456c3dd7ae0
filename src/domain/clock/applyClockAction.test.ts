import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import {
  adjustAt,
  checkFlagAt,
  pauseAt,
  pressAt,
  resumeAt,
  runClock,
  startAt,
  undoAt,
} from '../../../test/clock/clockActions';
import { applyClockAction } from './applyClockAction';
import { getRemainingDelayMs, getRemainingMs } from './clockState';

const control = buildTimeControl({ baseMs: 60_000, mode: 'fischer', incMs: 2_000 });

describe('press', () => {
  it('ignores a tap by the side that is not on move', () => {
    const state = runClock(control, [startAt(0)]);

    expect(applyClockAction(state, pressAt(1_000, 'black'))).toBe(state);
  });

  it('counts two taps of one side within 150 ms once', () => {
    expect(runClock(control, [pressAt(0, 'black'), pressAt(149, 'black')]).pressCount).toBe(1);
  });

  it('counts a second tap of one side after 150 ms', () => {
    expect(runClock(control, [pressAt(0, 'black'), pressAt(150, 'black')]).pressCount).toBe(2);
  });

  it("counts Black's tap 80 ms after White's", () => {
    expect(runClock(control, [pressAt(0, 'white'), pressAt(80, 'black')]).pressCount).toBe(2);
  });

  it('clamps a timestamp that precedes the last event', () => {
    const state = runClock(control, [startAt(0), pressAt(1_000, 'white'), pressAt(900, 'black')]);

    expect(state.events.at(-1)).toMatchObject({ t: 1_000, thinkMs: 0 });
  });

  it('rounds a timestamp to a whole millisecond', () => {
    const state = runClock(control, [startAt(0.2), pressAt(1_000.6, 'white')]);

    expect(state.events.at(-1).thinkMs).toBe(1_001);
  });
});

describe('pause', () => {
  it('stops the countdown', () => {
    const state = runClock(control, [startAt(0), pauseAt(3_000)]);

    expect(getRemainingMs(state, 'white', 500_000)).toBe(57_000);
  });

  it('is not think time', () => {
    const actions = [startAt(0), pauseAt(3_000), resumeAt(90_000), pressAt(91_000, 'white')];

    expect(runClock(control, actions).events.at(-1).thinkMs).toBe(4_000);
  });

  it('keeps the unused US delay', () => {
    const delayControl = buildTimeControl({ mode: 'usdelay', incMs: 5_000 });

    const state = runClock(delayControl, [startAt(0), pauseAt(2_000), resumeAt(90_000)]);

    expect(getRemainingDelayMs(state, 90_000)).toBe(3_000);
  });

  it('ignores taps', () => {
    const state = runClock(control, [startAt(0), pauseAt(3_000)]);

    expect(applyClockAction(state, pressAt(4_000, 'white'))).toBe(state);
  });
});

describe('adjust', () => {
  it('records the new time and the difference', () => {
    const state = runClock(control, [
      startAt(0),
      pauseAt(3_000),
      adjustAt(5_000, 'white', 117_000),
    ]);

    expect(state.events.at(-1)).toEqual({
      type: 'adjust',
      t: 5_000,
      side: 'white',
      clockMs: 117_000,
      deltaMs: 60_000,
    });
  });

  it.each([
    { requestedMs: 0, expectedMs: 1_000 },
    { requestedMs: 36_000_000, expectedMs: 35_999_000 },
  ])('clamps $requestedMs ms to $expectedMs ms', ({ requestedMs, expectedMs }) => {
    const state = runClock(control, [adjustAt(0, 'black', requestedMs)]);

    expect(getRemainingMs(state, 'black', 0)).toBe(expectedMs);
  });

  it('keeps the think time of the current turn', () => {
    const actions = [startAt(0), adjustAt(3_000, 'white', 10_000), pressAt(4_000, 'white')];

    expect(runClock(control, actions).events.at(-1).thinkMs).toBe(4_000);
  });

  it('records nothing when the time is unchanged', () => {
    expect(runClock(control, [adjustAt(0, 'white', 60_000)]).events).toEqual([]);
  });
});

describe('flag', () => {
  const flaggedState = runClock(control, [startAt(0), checkFlagAt(60_000)]);

  it('does not fall 1 ms before the deadline', () => {
    expect(runClock(control, [startAt(0), checkFlagAt(59_999)]).status).toBe('running');
  });

  it('is recorded at the deadline when it is noticed later', () => {
    const state = runClock(control, [startAt(0), checkFlagAt(500_000)]);

    expect(state.events.at(-1)).toEqual({
      type: 'flag',
      t: 60_000,
      side: 'white',
      clockMs: 0,
      thinkMs: 60_000,
    });
  });

  it('falls later by the US delay', () => {
    const delayControl = buildTimeControl({ baseMs: 60_000, mode: 'usdelay', incMs: 5_000 });

    expect(runClock(delayControl, [startAt(0), checkFlagAt(90_000)]).events.at(-1).t).toBe(65_000);
  });

  it('gives no bonus to a press at the deadline', () => {
    const state = runClock(control, [startAt(0), pressAt(60_000, 'white')]);

    expect([state.status, getRemainingMs(state, 'white', 60_000)]).toEqual(['flagged', 0]);
  });

  it('is revoked by a press timestamped before the deadline', () => {
    const state = applyClockAction(flaggedState, pressAt(59_990, 'white'));

    expect(state.events).toMatchObject([{ type: 'resume' }, { type: 'press', clockMs: 2_010 }]);
  });

  it('is revoked by a pause timestamped before the deadline', () => {
    const state = applyClockAction(flaggedState, pauseAt(45_000));

    expect(state.events).toMatchObject([{ type: 'resume' }, { type: 'pause', clockMs: 15_000 }]);
  });

  it.each([
    ['a press at the deadline', pressAt(60_000, 'white')],
    ["the opponent's earlier tap", pressAt(59_000, 'black')],
    ['a later pause', pauseAt(60_500)],
    ['an earlier adjustment', adjustAt(59_000, 'white', 30_000)],
    ['an earlier undo', undoAt(59_000)],
  ])('is not revoked by %s', (_description, action) => {
    expect(applyClockAction(flaggedState, action)).toBe(flaggedState);
  });
});
