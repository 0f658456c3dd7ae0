import { COLOR_BLIND_BLUE, COLOR_BLIND_ORANGE } from '../graphics/palette';
import { CLOCK_FACES, getUnlockedFace } from './faceRegistry';
import { fitDigits } from './shared/digits/layoutDigits';
import { getHalfPalette } from './shared/halfPalette';
import { getHalfGeometry } from './shared/layout/halfGeometry';

const MIN_CONTRAST_RATIO = 4.5;
const MIN_DIGIT_HEIGHT = 12;
const STATES = ['ready', 'active', 'inactive', 'paused', 'lowTime', 'flagged'];
const LOOKS = STATES.flatMap((state) =>
  [false, true].map((isColorBlind) => ({ state, isColorBlind })),
);

/** Walnut stripes only the plate of its digits. Hero's text has a box or an outline of its own. */
const TEXT_CLEAR_OF_STRIPES = { walnut: ['label'], hero: ['label', 'digits'] };

/** Halves of a 320 pt phone, a phone with a notch and a tablet, in each layout. */
const HALVES = [
  { layout: 'portrait', width: 320, height: 250, insets: {} },
  { layout: 'landscape', width: 260, height: 320, insets: {} },
  { layout: 'compact', width: 320, height: 100, insets: {} },
  { layout: 'compact', width: 156, height: 320, insets: {} },
  { layout: 'portrait', width: 390, height: 403, insets: { bottom: 47 } },
  { layout: 'landscape', width: 396, height: 390, insets: { left: 47, bottom: 21 } },
  { layout: 'compact', width: 390, height: 204, insets: { bottom: 47 } },
  { layout: 'compact', width: 271, height: 390, insets: { right: 47, bottom: 21 } },
  { layout: 'portrait', width: 820, height: 556, insets: { bottom: 24 } },
  { layout: 'landscape', width: 554, height: 820, insets: { top: 24, bottom: 20 } },
  { layout: 'compact', width: 820, height: 201, insets: { bottom: 24 } },
  { layout: 'compact', width: 283, height: 820, insets: { top: 24, bottom: 20 } },
];
const TIME_TEXTS = ['0:00.1', '0:19.9', '3:42', '59:59', '9:59:59', '10:04:59'];
const DIGIT_CASES = HALVES.flatMap((half) => TIME_TEXTS.map((text) => ({ half, text })));

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findLowContrastLooks(face, foregroundKey, backgroundKey) {
  const isOnStripes = !TEXT_CLEAR_OF_STRIPES[face.id]?.includes(foregroundKey);
  return LOOKS.filter(({ state, isColorBlind }) => {
    const palette = getHalfPalette(face.palettes, state, isColorBlind);
    const backgrounds = [palette[backgroundKey], isOnStripes && palette.stripes].filter(Boolean);
    return !backgrounds.every(
      (color) => getContrastRatio(palette[foregroundKey], color) >= MIN_CONTRAST_RATIO,
    );
  });
}

/** Returns the edges of the digits, in points from the half's top left corner. */
function getDigitEdges(face, { half, text }) {
  const geometry = getHalfGeometry(half);
  const { x, y, width, height } = fitDigits(
    face.digitOutlines,
    text,
    face.getRegions(geometry).digits,
  );
  const { scale } = geometry;
  return {
    left: x * scale,
    top: y * scale,
    right: (x + width) * scale,
    bottom: (y + height) * scale,
  };
}

function isInsideSafeArea(edges, { width, height, insets }) {
  const { top = 0, bottom = 0, left = 0, right = 0 } = insets;
  return (
    edges.left >= left &&
    edges.top >= top &&
    edges.right <= width - right &&
    edges.bottom <= height - bottom
  );
}

it('has twelve faces with distinct ids', () => {
  expect(new Set(CLOCK_FACES.map(({ id }) => id)).size).toBe(12);
});

it('offers Digital, Daylight and Arbiter for free', () => {
  const freeFaces = CLOCK_FACES.filter(({ isPro }) => !isPro);

  expect(freeFaces.map(({ name }) => name)).toEqual(['Digital', 'Daylight', 'Arbiter']);
});

it.each([
  { faceId: 'arbiter', isPro: false, expectedId: 'arbiter' },
  { faceId: 'ember', isPro: true, expectedId: 'ember' },
  { faceId: 'ember', isPro: false, expectedId: 'digital' },
  { faceId: 'unknown', isPro: true, expectedId: 'digital' },
])('resolves $faceId to $expectedId when isPro is $isPro', ({ faceId, isPro, expectedId }) => {
  expect(getUnlockedFace(faceId, isPro).id).toBe(expectedId);
});

describe.each(CLOCK_FACES)('$name', (face) => {
  it('keeps a digit contrast of 4.5 in every state', () => {
    expect(findLowContrastLooks(face, 'digits', 'digitSurface')).toEqual([]);
  });

  it('keeps a label contrast of 4.5 in every state', () => {
    expect(findLowContrastLooks(face, 'label', 'surface')).toEqual([]);
  });

  it('keeps a contrast of 4.5 on its controls', () => {
    const { iconColor, backgroundColor } = face.control;

    expect(getContrastRatio(iconColor, backgroundColor)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  it('has a different palette for each state', () => {
    const palettes = STATES.map((state) =>
      JSON.stringify(getHalfPalette(face.palettes, state, false)),
    );

    expect(new Set(palettes).size).toBe(STATES.length);
  });

  it('is blue while running in color-blind mode', () => {
    expect(Object.values(getHalfPalette(face.palettes, 'active', true))).toContain(
      COLOR_BLIND_BLUE,
    );
  });

  it('is orange on low time in color-blind mode', () => {
    expect(Object.values(getHalfPalette(face.palettes, 'lowTime', true))).toContain(
      COLOR_BLIND_ORANGE,
    );
  });

  it('gives all ten digits the same width', () => {
    const widths = [...'0123456789'].map((digit) => face.digitOutlines.glyphs[digit].width);

    expect(new Set(widths).size).toBe(1);
  });

  it('fits every time inside the safe area of every half', () => {
    const overflowingCases = DIGIT_CASES.filter(
      (digitCase) => !isInsideSafeArea(getDigitEdges(face, digitCase), digitCase.half),
    );

    expect(overflowingCases).toEqual([]);
  });

  it('keeps the digits at least 12 pt high', () => {
    const heights = DIGIT_CASES.map((digitCase) => getDigitEdges(face, digitCase)).map(
      ({ top, bottom }) => bottom - top,
    );

    expect(Math.min(...heights)).toBeGreaterThanOrEqual(MIN_DIGIT_HEIGHT);
  });
});
