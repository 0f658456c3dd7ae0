import { buildLocalization } from '../../test/builders/buildLocalization';
import { buildTimeControl } from '../../test/builders/buildTimeControl';
import { describeEvidence, describePaceTarget, describeReserve } from './coachingDescriptions';

const context = buildLocalization();

it.each([
  {
    evidence: { verdict: 'scrambled', moveCount: 13, thresholdMs: 18_000 },
    expected: '13 moves with under 18 s left',
  },
  {
    evidence: { verdict: 'scrambled', moveCount: 1, thresholdMs: 5_000 },
    expected: '1 move with under 5 s left',
  },
  { evidence: { verdict: 'clean', lowestRemainingMs: 62_900 }, expected: 'Never below 1:02' },
  { evidence: { verdict: 'flagged', moveNumber: 31 }, expected: 'Ran out of time on move 31' },
])('describes the evidence as "$expected"', ({ evidence, expected }) => {
  expect(describeEvidence(context, evidence)).toBe(expected);
});

it('states a budget as a clock time', () => {
  const { white } = buildTimeControl({ baseMs: 600_000, mode: 'fischer', incMs: 5_000 });

  expect(describeReserve(context.t, { byMove: 20, maxPctOfBase: 45 }, white)).toBe(
    'In 10+5, keep 5:30 or more',
  );
});

it('rounds a pace target up, so that keeping it meets the budget', () => {
  expect(describePaceTarget(context.t, { byMove: 20, remainingMs: 95_400 })).toBe(
    '1:36 by move 20',
  );
});
