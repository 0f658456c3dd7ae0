import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import { pressAt, runClock, startAt } from '../../../test/clock/clockActions';
import { getActiveSide, getRemainingDelayMs, getRemainingMs } from './clockState';

describe('timing modes', () => {
  it.each([
    { mode: 'none', thinkMs: 8_000, expectedMs: 52_000 },
    { mode: 'fischer', thinkMs: 2_000, expectedMs: 63_000 },
    { mode: 'bronstein', thinkMs: 2_000, expectedMs: 60_000 },
    { mode: 'bronstein', thinkMs: 8_000, expectedMs: 57_000 },
    { mode: 'usdelay', thinkMs: 2_000, expectedMs: 60_000 },
    { mode: 'usdelay', thinkMs: 8_000, expectedMs: 57_000 },
  ])(
    'leaves $expectedMs ms of 1:00 in $mode mode with 5 s after a think of $thinkMs ms',
    ({ mode, thinkMs, expectedMs }) => {
      const control = buildTimeControl({ baseMs: 60_000, mode, incMs: 5_000 });

      const state = runClock(control, [startAt(0), pressAt(thinkMs, 'white')]);

      expect(getRemainingMs(state, 'white', 30_000)).toBe(expectedMs);
    },
  );

  it('keeps the remaining time constant during the US delay', () => {
    const control = buildTimeControl({ baseMs: 60_000, mode: 'usdelay', incMs: 5_000 });

    expect(getRemainingMs(runClock(control, [startAt(0)]), 'white', 5_000)).toBe(60_000);
  });

  it('counts the US delay down', () => {
    const control = buildTimeControl({ mode: 'usdelay', incMs: 5_000 });

    expect(getRemainingDelayMs(runClock(control, [startAt(0)]), 2_000)).toBe(3_000);
  });

  it('applies the base time and the mode of each side with time odds', () => {
    const control = buildTimeControl({ black: { baseMs: 120_000, mode: 'fischer', incMs: 3_000 } });

    const state = runClock(control, [startAt(0), pressAt(1_000, 'white'), pressAt(2_000, 'black')]);

    expect(state.turnStartRemainingMs).toEqual({ white: 299_000, black: 122_000 });
  });
});

describe('start', () => {
  const control = buildTimeControl({ baseMs: 60_000, mode: 'fischer', incMs: 5_000 });

  it.each(['white', 'black'])("starts Black's clock on a first tap by %s", (side) => {
    const state = runClock(control, [pressAt(1_000, side)]);

    expect(getRemainingMs(state, 'black', 4_000)).toBe(57_000);
  });

  it('records the untimed first move without think time or bonus', () => {
    const state = runClock(control, [pressAt(9_000, 'black')]);

    expect(state.events).toMatchObject([
      { type: 'press', t: 0, side: 'white', clockMs: 60_000, thinkMs: 0, bonusMs: 0 },
    ]);
  });

  it("starts White's clock on the start action", () => {
    expect(getRemainingMs(runClock(control, [startAt(1_000)]), 'white', 4_000)).toBe(57_000);
  });
});

describe('tournament start', () => {
  it.each([
    { mode: 'fischer', expectedMs: 182_000 },
    { mode: 'bronstein', expectedMs: 182_000 },
    { mode: 'usdelay', expectedMs: 180_000 },
    { mode: 'none', expectedMs: 180_000 },
  ])('starts 3:00 in $mode mode with 2 s at $expectedMs ms', ({ mode, expectedMs }) => {
    const control = buildTimeControl({
      baseMs: 180_000,
      mode,
      incMs: 2_000,
      isTournamentStart: true,
    });

    expect(getRemainingMs(runClock(control, []), 'black', 0)).toBe(expectedMs);
  });

  it("starts White's clock on Black's tap", () => {
    const state = runClock(buildTimeControl({ isTournamentStart: true }), [pressAt(0, 'black')]);

    expect([state.status, getActiveSide(state)]).toEqual(['running', 'white']);
  });

  it("ignores White's tap", () => {
    const state = runClock(buildTimeControl({ isTournamentStart: true }), [pressAt(0, 'white')]);

    expect(state.status).toBe('ready');
  });
});

describe('periods', () => {
  const additionalPeriods = [
    { afterMoveNumber: 1, addedMs: 30_000, incMs: 7_000 },
    { afterMoveNumber: 2, addedMs: 15_000, incMs: 0 },
  ];
  const control = buildTimeControl({
    baseMs: 60_000,
    mode: 'fischer',
    incMs: 2_000,
    additionalPeriods,
  });
  const firstMove = [startAt(0), pressAt(1_000, 'white'), pressAt(2_000, 'black')];

  it("adds a period's time only to the side that made its Nth press", () => {
    const state = runClock(control, [startAt(0), pressAt(1_000, 'white')]);

    expect(state.turnStartRemainingMs).toEqual({ white: 59_000 + 2_000 + 30_000, black: 60_000 });
  });

  it("uses a period's increment from its first move", () => {
    const state = runClock(control, [...firstMove, pressAt(3_000, 'white')]);

    expect(state.events.at(-1).bonusMs).toBe(7_000);
  });

  it('adds the time of a third period', () => {
    const state = runClock(control, [...firstMove, pressAt(3_000, 'white')]);

    expect(state.events.at(-1).periodAddedMs).toBe(15_000);
  });

  it("uses a period's US delay from its first move", () => {
    const delayControl = buildTimeControl({ mode: 'usdelay', incMs: 2_000, additionalPeriods });

    expect(getRemainingDelayMs(runClock(delayControl, firstMove), 2_000)).toBe(7_000);
  });
});
