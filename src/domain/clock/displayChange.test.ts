import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import { applyClockAction } from './applyClockAction';
import { createClockState } from './clockState';
import { getNextDisplayChangeAtMs } from './displayChange';

function startClock(controlOptions) {
  const clock = createClockState(buildTimeControl(controlOptions));
  return applyClockAction(clock, { type: 'start', timestampMs: 0 });
}

it.each([
  ['the next whole second', 300, 1_000],
  ['the first tenth at exactly 20 s', 40_000, 40_100],
  ['the next tenth below 20 s', 45_030, 45_100],
  ['null once the time is up', 60_000, null],
])('returns %s', (_, nowMs, expectedMs) => {
  const clock = startClock({ baseMs: 60_000 });

  expect(getNextDisplayChangeAtMs(clock, nowMs)).toBe(expectedMs);
});

it('follows the seconds of a US delay, also below 20 s', () => {
  const clock = startClock({ baseMs: 10_000, mode: 'usdelay', incMs: 5_000 });

  expect(getNextDisplayChangeAtMs(clock, 1_250)).toBe(2_000);
});

it('returns null for a paused clock', () => {
  const clock = applyClockAction(startClock({}), { type: 'pause', timestampMs: 500 });

  expect(getNextDisplayChangeAtMs(clock, 600)).toBeNull();
});
