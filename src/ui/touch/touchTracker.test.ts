import { buildTouch } from '../../../test/builders/buildTouch';
import { createTouchTracker } from './touchTracker';

const FIRST_TOUCH = buildTouch({ x: 1, y: 1 }, { identifier: 0, timestamp: 100 });
const SECOND_TOUCH = buildTouch({ x: 9, y: 9 }, { identifier: 1, timestamp: 100 });

function startFirstTouch() {
  const tracker = createTouchTracker();
  const gesture = { onMove: jest.fn(), onEnd: jest.fn(), onCancel: jest.fn() };
  tracker.startTouches([FIRST_TOUCH], () => gesture);
  return { tracker, gesture };
}

it('handles simultaneous touches once when iOS repeats them', () => {
  const tracker = createTouchTracker();
  const onTouchStart = jest.fn(() => null);

  tracker.startTouches([FIRST_TOUCH, SECOND_TOUCH], onTouchStart);
  tracker.startTouches([FIRST_TOUCH, SECOND_TOUCH], onTouchStart);

  expect(onTouchStart.mock.calls).toEqual([[FIRST_TOUCH], [SECOND_TOUCH]]);
});

it('sends a gesture the moves of its own finger only', () => {
  const { tracker, gesture } = startFirstTouch();

  tracker.moveTouches([SECOND_TOUCH, FIRST_TOUCH]);

  expect(gesture.onMove.mock.calls).toEqual([[FIRST_TOUCH]]);
});

it('ends a gesture once when its end is repeated', async () => {
  const { tracker, gesture } = startFirstTouch();

  tracker.endTouches([FIRST_TOUCH]);
  tracker.endTouches([FIRST_TOUCH]);
  await Promise.resolve();

  expect(gesture.onEnd).toHaveBeenCalledTimes(1);
});

it('discards the end that precedes a termination', async () => {
  const { tracker, gesture } = startFirstTouch();

  tracker.endTouches([FIRST_TOUCH]);
  tracker.cancelTouches();
  await Promise.resolve();

  expect(gesture.onEnd).not.toHaveBeenCalled();
});

it('ends a gesture before a touch of the same batch reuses its identifier', () => {
  const { tracker, gesture } = startFirstTouch();

  tracker.endTouches([FIRST_TOUCH]);
  tracker.startTouches([{ ...FIRST_TOUCH, timestamp: 200 }], () => null);

  expect(gesture.onEnd).toHaveBeenCalledTimes(1);
});

it('cancels a gesture whose end was lost when its identifier is reused', () => {
  const { tracker, gesture } = startFirstTouch();

  tracker.startTouches([{ ...FIRST_TOUCH, timestamp: 200 }], () => null);

  expect(gesture.onCancel).toHaveBeenCalledTimes(1);
});
