import { getDayTotals, groupByDay } from './groupByDay';

it('starts a new group at local midnight', () => {
  const items = ['2027-01-08T01:30+01:00', '2027-01-08T00:00+01:00', '2027-01-07T23:59+01:00'].map(
    (startedAt) => ({ startEpochMs: Date.parse(startedAt) }),
  );

  expect(groupByDay(items).map((group) => group.items.length)).toEqual([2, 1]);
});

it('puts all games without a date in one group', () => {
  const items = [{ startEpochMs: null }, { startEpochMs: null }];

  expect(groupByDay(items)).toEqual([{ dayStartMs: null, items }]);
});

it('adds the points of a player with either color, and none for an unfinished game', () => {
  const items = [
    { names: { white: 'Ana', black: 'Ben' }, result: '1/2-1/2' },
    { names: { white: 'Ben', black: 'ANA' }, result: '0-1' },
    { names: { white: 'Ana', black: 'Ben' }, result: '*' },
  ];

  expect(getDayTotals(items, 'ana')).toEqual({ gameCount: 3, points: 1.5 });
});
