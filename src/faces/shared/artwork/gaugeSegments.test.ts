import { getGaugeSegments } from './gaugeSegments';

const BOX = { x: 10, y: 5, width: 160, height: 20 };

it.each([
  [1, 16],
  [0.5, 8],
  [0.001, 1],
  [0, 0],
])('at fraction %d fills %d of 16 segments', (fraction, expectedCount) => {
  expect(getGaugeSegments(BOX, 16, fraction).filledSegments).toHaveLength(expectedCount);
});

it('puts the empty segments after the filled ones', () => {
  expect(getGaugeSegments(BOX, 2, 0.5)).toEqual({
    filledSegments: [{ x: 10, y: 5, width: 80, height: 20 }],
    emptySegments: [{ x: 90, y: 5, width: 80, height: 20 }],
  });
});
