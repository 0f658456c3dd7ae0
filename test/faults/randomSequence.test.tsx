import { runRandomSequence } from './runRandomSequence';
import { FAILURES } from './serviceFailures';

const SEED = Number(process.env.SEQUENCE_SEED ?? 1);
const ACTION_COUNT = 2_000;
const SEQUENCE_TIMEOUT_MS = 20 * 60_000;

let sequence;

// A lost game, an unexpected error or a React warning during this hook fails the first test.
beforeAll(async () => {
  sequence = await runRandomSequence(SEED, ACTION_COUNT);
}, SEQUENCE_TIMEOUT_MS);

// A new control changes the whole sequence, so these minimums are well below the usual counts.
it('finishes at least 20 games without losing one', () => {
  expect(sequence.finishedGameCount).toBeGreaterThanOrEqual(20);
});

it('finishes a game while writes fail', () => {
  expect(sequence.steps).toContainEqual(
    expect.objectContaining({
      actionName: expect.stringMatching(/^(Resignation|Checkmate)$/),
      failureName: expect.stringMatching(/Writes$/),
      pathname: '/play',
    }),
  );
});

it('acts on at least 15 screens', () => {
  const routes = sequence.steps.map(({ pathname }) =>
    pathname.replace(/^\/games\/[^/]+/, '/games'),
  );

  expect(new Set(routes).size).toBeGreaterThanOrEqual(15);
});

it.each(['background', 'sleep', 'call', 'relaunch'])(
  'interrupts the clock with %s',
  (actionName) => {
    expect(sequence.steps).toContainEqual(
      expect.objectContaining({ pathname: '/play', actionName }),
    );
  },
);

it.each(Object.keys(FAILURES))('acts during the failure %s', (failureName) => {
  expect(sequence.steps).toContainEqual(expect.objectContaining({ failureName }));
});
