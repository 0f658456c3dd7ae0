import { getCenter } from '../../../faces/shared/layout/box';
import { computePlayLayout } from './computePlayLayout';
import { findPlayTarget, getBoardPoint } from './hitTest';
import { getScreenOrientation } from './screenOrientation';

const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };
const WINDOWS = {
  phone: { width: 390, height: 844, insets: { ...NO_INSETS, top: 47, bottom: 34 } },
  phoneLandscape: { width: 844, height: 390, insets: { top: 0, bottom: 21, left: 47, right: 47 } },
  androidLandscape: { width: 640, height: 360, insets: { ...NO_INSETS, top: 24, right: 48 } },
  small: { width: 320, height: 568, insets: { ...NO_INSETS, top: 20 } },
  smallLandscape: { width: 568, height: 320, insets: NO_INSETS },
  tablet: { width: 820, height: 1180, insets: { ...NO_INSETS, top: 24, bottom: 20 } },
  tabletLandscape: { width: 1180, height: 820, insets: { ...NO_INSETS, top: 24, bottom: 20 } },
};
const ROUNDING_TOLERANCE = 0.001;

function buildLayout(windowName: string, options = {}) {
  return computePlayLayout({
    ...WINDOWS[windowName],
    isBoardOpen: false,
    noticeCount: 0,
    ...options,
  });
}

function getOverlapArea(first, second) {
  const width =
    Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height =
    Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return Math.max(0, width) * Math.max(0, height);
}

describe.each(Object.keys(WINDOWS))('%s', (windowName) => {
  describe.each([false, true])('with isBoardOpen %s', (isBoardOpen) => {
    const layout = buildLayout(windowName, { isBoardOpen, noticeCount: 2 });
    const { near, far } = layout.seats;
    const controlBoxes = layout.controls.map(({ touchBox }) => touchBox);
    const innerBoxes = [
      layout.board,
      ...controlBoxes,
      ...near.noticeBoxes,
      ...far.noticeBoxes,
    ].filter(Boolean);

    it('keeps the board, the controls and the notices inside the safe area', () => {
      const { width, height, insets } = WINDOWS[windowName];
      const safeBox = {
        x: insets.left,
        y: insets.top,
        width: width - insets.left - insets.right,
        height: height - insets.top - insets.bottom,
      };

      const unsafeBoxes = innerBoxes.filter(
        (box) => box.width * box.height - getOverlapArea(box, safeBox) > ROUNDING_TOLERANCE,
      );

      expect(unsafeBoxes).toEqual([]);
    });

    it('overlaps nothing', () => {
      const boxes = [...innerBoxes, near.faceBox, far.faceBox];

      const overlappingBoxes = boxes.filter((box) =>
        boxes.some((other) => other !== box && getOverlapArea(box, other) > ROUNDING_TOLERANCE),
      );

      expect(overlappingBoxes).toEqual([]);
    });

    it('gives each control a target of at least 44 pt', () => {
      const lengths = controlBoxes.flatMap(({ width, height }) => [width, height]);

      expect(Math.min(...lengths)).toBeGreaterThanOrEqual(44);
    });

    it('moves neither the board nor the controls for a notice', () => {
      const { board, controls } = buildLayout(windowName, { isBoardOpen });

      expect(layout).toMatchObject({ board, controls });
    });
  });
});

it('gives the board the full width of a phone', () => {
  expect(buildLayout('phone', { isBoardOpen: true }).board).toMatchObject({ x: 0, width: 390 });
});

describe('findPlayTarget', () => {
  it.each([
    ['phone', { x: 0, y: 0 }, 'far'],
    ['phone', { x: 390, y: 844 }, 'near'],
    ['phoneLandscape', { x: 0, y: 0 }, 'near'],
    ['phoneLandscape', { x: 844, y: 390 }, 'far'],
  ])('extends the halves of %s to the corner %j', (windowName, point, seat) => {
    expect(findPlayTarget(buildLayout(windowName), point)).toEqual({ type: 'half', seat });
  });

  it('finds each control at its center', () => {
    const layout = buildLayout('phone');

    const targets = layout.controls.map(({ touchBox }) =>
      findPlayTarget(layout, getCenter(touchBox)),
    );

    expect(targets.map(({ index }) => index)).toEqual([0, 1, 2, 3, 4]);
  });

  it('finds nothing beside the board of a tablet', () => {
    const layout = buildLayout('tablet', { isBoardOpen: true });

    expect(findPlayTarget(layout, { x: 5, y: 590 })).toBeNull();
  });
});

it('maps the top-left square of a landscape board to the bottom-left square', () => {
  const board = { x: 100, y: 10, width: 320, height: 320 };

  expect(getBoardPoint(board, true, { x: 120, y: 30 })).toEqual({ x: 0.5, y: 7.5 });
});

it.each([
  ['auto', false, true, 'default'],
  ['auto', true, true, 'landscape'],
  ['auto', true, false, 'portrait_up'],
  ['portrait', false, true, 'portrait_up'],
  ['landscape', false, false, 'landscape'],
])(
  'layout %s with hasClockRun %s and isLandscape %s has the orientation %s',
  (layout, hasClockRun, isLandscape, expected) => {
    expect(getScreenOrientation(layout, { hasClockRun, isLandscape })).toBe(expected);
  },
);
