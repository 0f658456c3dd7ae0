import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import {
  adjustAt,
  pauseAt,
  pressAt,
  runClock,
  startAt,
  undoAt,
} from '../../../test/clock/clockActions';
import { applyClockAction } from './applyClockAction';
import { getRemainingDelayMs, getRemainingMs } from './clockState';

const control = buildTimeControl({ baseMs: 60_000, mode: 'fischer', incMs: 2_000 });
const whiteMove = [startAt(0), pressAt(5_000, 'white')];

it("restores the mover's time from before the bonus", () => {
  const state = runClock(control, [...whiteMove, undoAt(9_000)]);

  expect(getRemainingMs(state, 'white', 9_000)).toBe(55_000);
});

it('returns the time that the opponent has used since', () => {
  const state = runClock(control, [...whiteMove, undoAt(9_000)]);

  expect(getRemainingMs(state, 'black', 9_000)).toBe(60_000);
});

it('restores the move counter', () => {
  expect(runClock(control, [...whiteMove, undoAt(9_000)]).pressCount).toBe(0);
});

it('removes the time of a period that the press opened', () => {
  const additionalPeriods = [{ afterMoveNumber: 1, addedMs: 30_000, incMs: 0 }];
  const periodControl = buildTimeControl({ baseMs: 60_000, additionalPeriods });

  const state = runClock(periodControl, [...whiteMove, undoAt(9_000)]);

  expect(getRemainingMs(state, 'white', 9_000)).toBe(55_000);
});

it('restores the unused US delay', () => {
  const delayControl = buildTimeControl({ mode: 'usdelay', incMs: 8_000 });

  const state = runClock(delayControl, [...whiteMove, undoAt(9_000)]);

  expect(getRemainingDelayMs(state, 9_000)).toBe(3_000);
});

it('keeps a later adjustment as a difference', () => {
  const addOneMinute = adjustAt(9_000, 'black', 56_000 + 60_000);

  const state = runClock(control, [...whiteMove, addOneMinute, undoAt(9_000)]);

  expect(getRemainingMs(state, 'black', 9_000)).toBe(120_000);
});

it('leaves one second when a later adjustment would cause a flag', () => {
  const state = runClock(control, [...whiteMove, adjustAt(6_000, 'white', 1_000), undoAt(9_000)]);

  expect(getRemainingMs(state, 'white', 9_000)).toBe(1_000);
});

it('stops a later adjustment at 9:59:59', () => {
  const actions = [...whiteMove, adjustAt(9_000, 'black', 35_999_000), undoAt(9_000)];

  expect(getRemainingMs(runClock(control, actions), 'black', 9_000)).toBe(35_999_000);
});

it('leaves a paused clock paused', () => {
  expect(runClock(control, [...whiteMove, pauseAt(6_000), undoAt(9_000)]).status).toBe('paused');
});

it('returns to ready after the untimed first move', () => {
  expect(runClock(control, [pressAt(0, 'white'), undoAt(9_000)]).status).toBe('ready');
});

it('is ignored before the first press', () => {
  const state = runClock(control, [startAt(0)]);

  expect(applyClockAction(state, undoAt(1_000))).toBe(state);
});
