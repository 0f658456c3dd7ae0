import { fitDigits, layoutDigits } from './layoutDigits';

const OUTLINES = {
  baseline: 100,
  overhang: 0,
  glyphs: {
    '0': { width: 60, path: 'zero' },
    ':': { width: 20, path: 'colon' },
    '.': { width: 20, path: 'period' },
  },
};

it('advances by the width of each cell', () => {
  const { glyphs } = layoutDigits(OUTLINES, '0:00');

  expect(glyphs.map(({ x }) => x)).toEqual([0, 60, 80, 140]);
});

it('adds the overhang on both sides', () => {
  expect(layoutDigits({ ...OUTLINES, overhang: 5 }, '0:00').width).toBe(210);
});

it('draws the tenths smaller, on the same baseline', () => {
  const { glyphs } = layoutDigits(OUTLINES, '0:00.0');

  expect(glyphs.at(-1)).toMatchObject({ scale: 0.56, y: expect.closeTo(44) });
});

it('rejects a character without an outline', () => {
  expect(() => layoutDigits(OUTLINES, '-0')).toThrow('received "-0"');
});

it('fits the width of a tall box', () => {
  const box = fitDigits(OUTLINES, '0:00', { x: 0, y: 0, width: 100, height: 150 });

  expect(box).toEqual({ x: 0, y: 50, width: 100, height: 50 });
});

it('fits the height of a wide box', () => {
  const box = fitDigits(OUTLINES, '0:00', { x: 0, y: 0, width: 300, height: 50 });

  expect(box).toEqual({ x: 100, y: 0, width: 100, height: 50 });
});
