import { screen } from '@testing-library/react-native';

import { getSquare, getSquarePoint } from '../../../test/boardInteractions';
import { openCustomClock, pressPlayControl } from '../../../test/playInteractions';
import { advanceTime } from '../../../test/renderApp';
import { moveTouch, startTouch } from '../../../test/touchInteractions';
import { CLOCK_FACES } from '../../faces/faceRegistry';

/** React batches the updates of one `advanceTime` call, so a step must be shorter than a tick. */
const STEP_MS = 20;

async function openProfiledClock(controlOptions, settings) {
  const onCommit = jest.fn();
  await openCustomClock(controlOptions, { isPro: true, settings, onCommit });
  await advanceTime(1_000);
  await pressPlayControl('Start');
  onCommit.mockClear();
  return onCommit;
}

async function countCommitsBySecond(onCommit, secondCount: number) {
  const commitCounts = [];
  for (let second = 0; second < secondCount; second += 1) {
    onCommit.mockClear();
    for (let elapsedMs = 0; elapsedMs < 1_000; elapsedMs += STEP_MS) {
      await advanceTime(STEP_MS);
    }
    commitCounts.push(onCommit.mock.calls.length);
  }
  return commitCounts;
}

/** Each render of these components creates new handlers, so an equal list means no render. */
function listHandlers() {
  return [
    screen.getByTestId('touch-surface').props.onResponderStart,
    screen.getByRole('button', { name: 'Pause' }).props.onAccessibilityAction,
    getSquare('e2').props.onAccessibilityAction,
  ];
}

it.each(CLOCK_FACES.map(({ id }) => id))(
  '%s commits once per second, and 10 times per second under 20 s',
  async (faceId) => {
    const onCommit = await openProfiledClock({ baseMs: 23_000 }, { faceId });

    const commitCounts = await countCommitsBySecond(onCommit, 5);

    expect(commitCounts).toEqual([1, 1, 1, 10, 10]);
  },
);

it('commits once per second during and after a US delay, with the board open', async () => {
  const onCommit = await openProfiledClock(
    { mode: 'usdelay', incMs: 2_000 },
    { isBoardOpen: true },
  );

  const commitCounts = await countCommitsBySecond(onCommit, 4);

  expect(commitCounts).toEqual([1, 1, 1, 1]);
});

it('does not commit while paused', async () => {
  const onCommit = await openProfiledClock({}, {});
  await pressPlayControl('Pause');

  const commitCounts = await countCommitsBySecond(onCommit, 2);

  expect(commitCounts).toEqual([0, 0]);
});

it('renders neither the surface, the controls nor the board on a tick', async () => {
  await openProfiledClock({}, { isBoardOpen: true });
  const initialHandlers = listHandlers();

  await advanceTime(3_000);

  expect(listHandlers()).toEqual(initialHandlers);
});

it('does not commit for the move events of a drag', async () => {
  const onCommit = await openProfiledClock({}, { isBoardOpen: true });
  await startTouch(getSquarePoint('e2'));
  onCommit.mockClear();

  await moveTouch(getSquarePoint('e3'));
  await moveTouch(getSquarePoint('e4'));
  await advanceTime(100);

  expect(onCommit).not.toHaveBeenCalled();
});
