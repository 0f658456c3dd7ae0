import { createTimeSource } from './timeSource';

// The device has been awake for 10 s and asleep for 60 s.
const timeSource = createTimeSource({
  continuousClock: { getElapsedMs: () => 70_000 },
  performance: { now: () => 10_000 },
});

it('includes device sleep in monotonic time', () => {
  expect(timeSource.getMonotonicMs()).toBe(70_000);
});

it('subtracts the age of a touch from monotonic time', () => {
  expect(timeSource.convertTouchTimestamp(9_600)).toBe(69_600);
});

it('clamps a future touch timestamp to the current time', () => {
  expect(timeSource.convertTouchTimestamp(10_005)).toBe(70_000);
});
