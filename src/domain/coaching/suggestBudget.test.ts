import { suggestBudget } from './suggestBudget';

const OPENING = { segmentIndex: 0, gameCount: 9, thinkMs: 40_000, spentPct: 13 };
const MIDDLEGAME = { segmentIndex: 1, gameCount: 5, thinkMs: 120_000, spentPct: 53 };

function buildCoach(segments, timeTroubleShare = 0.5) {
  return { segments, overall: { timeTroubleShare: { value: timeTroubleShare, gameCount: 9 } } };
}

it('asks for a tenth less time, rounded down to 5%, by the end of the longest segment', () => {
  expect(suggestBudget(buildCoach([OPENING, MIDDLEGAME]), [])).toEqual({
    segmentIndex: 1,
    limit: { byMove: 20, maxPctOfBase: 45 },
    isSaved: false,
  });
});

it('keeps the current pace for a player without time trouble', () => {
  expect(suggestBudget(buildCoach([OPENING, MIDDLEGAME], 0), []).limit.maxPctOfBase).toBe(55);
});

it('never suggests less than 5%', () => {
  const coach = buildCoach([OPENING, { ...MIDDLEGAME, spentPct: 0 }]);

  expect(suggestBudget(coach, []).limit.maxPctOfBase).toBe(5);
});

it('needs two segments of five games', () => {
  expect(suggestBudget(buildCoach([OPENING, { ...MIDDLEGAME, gameCount: 4 }]), [])).toBeNull();
});

it('skips a segment by which more than the base time is spent', () => {
  const secondPeriod = { segmentIndex: 4, gameCount: 5, thinkMs: 200_000, spentPct: 120 };

  expect(suggestBudget(buildCoach([OPENING, MIDDLEGAME, secondPeriod]), []).segmentIndex).toBe(1);
});

it('returns the saved budget of the same move', () => {
  const budget = { id: 'budget-1', byMove: 20, maxPctOfBase: 30 };

  expect(suggestBudget(buildCoach([OPENING, MIDDLEGAME]), [budget])).toMatchObject({
    limit: budget,
    isSaved: true,
  });
});
