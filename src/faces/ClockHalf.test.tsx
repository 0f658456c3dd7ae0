import { QueryClientProvider } from '@tanstack/react-query';
import { act, configure, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '../i18n/createI18n';
import { ENGLISH, LANGUAGES } from '../i18n/languages';
import { createQueryClient } from '../state/queryClient';
import { ClockHalf } from './ClockHalf';
import { CLOCK_FACES, getFace } from './faceRegistry';

// A half is hidden from screen readers: the play screen labels it.
configure({ defaultIncludeHiddenElements: true });
jest.useFakeTimers();

function buildHalf(overrides) {
  return (
    <ClockHalf
      face={getFace('digital')}
      width={390}
      height={390}
      insets={{ bottom: 34 }}
      layout="portrait"
      state="active"
      isColorBlind={false}
      side="white"
      name="Ana"
      moveText="Move 18"
      timingMode="fischer"
      remainingMs={222_000}
      gaugeFraction={0.74}
      opponent={{ name: 'Ben', remainingMs: 178_000 }}
      {...overrides}
    />
  );
}

/** Renders a half and waits for its font. */
async function renderHalf(overrides = {}, language = ENGLISH) {
  const i18n = createI18n(language);
  const queryClient = createQueryClient(console.error);
  await render(buildHalf(overrides), {
    wrapper: ({ children }) => (
      <QueryClientProvider client={queryClient}>
        <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
      </QueryClientProvider>
    ),
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
}

function renderTick(face) {
  return screen.rerender(buildHalf({ face, remainingMs: 221_000, gaugeFraction: 0.73 }));
}

function getGaugePaths() {
  return screen
    .getByTestId('face-gauge')
    .queryAll(({ type }) => type === 'RNSVGPath')
    .map(({ props }) => ({ path: props.d, matrix: props.matrix }));
}

describe.each(CLOCK_FACES)('$name', (face) => {
  it.each([
    { layout: 'portrait', width: 390, height: 390 },
    { layout: 'landscape', width: 396, height: 390 },
    { layout: 'compact', width: 390, height: 190 },
    { layout: 'compact', width: 220, height: 390 },
  ])(
    'shows the name, the move and the delay in $layout at $width × $height',
    async (dimensions) => {
      await renderHalf({ face, delayText: 'Delay 3', ...dimensions });

      expect(screen.root).toHaveTextContent(
        face.labelStyle.isUppercase ? /ANA.*MOVE 18.*DELAY 3/ : /Ana.*Move 18.*Delay 3/,
      );
    },
  );

  it("shows the opponent's time in portrait", async () => {
    await renderHalf({ face });

    expect(screen.getByTestId('opponent-time-2:58')).toBeOnTheScreen();
  });

  it('draws stripes on low time in color-blind mode', async () => {
    await renderHalf({ face, state: 'lowTime', isColorBlind: true });

    expect(screen.getByTestId('face-stripes')).toBeOnTheScreen();
  });

  it('does not render its artwork on a tick', async () => {
    const spiedFace = { ...face, Artwork: jest.fn(face.Artwork) };
    await renderHalf({ face: spiedFace });
    spiedFace.Artwork.mockClear();

    await renderTick(spiedFace);

    expect(screen.getByTestId('clock-digits-3:41')).toBeOnTheScreen();
    expect(spiedFace.Artwork).not.toHaveBeenCalled();
  });
});

it('does not render the labels on a tick', async () => {
  const face = { ...getFace('digital'), LabelContainer: jest.fn(({ children }) => children) };
  await renderHalf({ face });
  face.LabelContainer.mockClear();

  await renderTick(face);

  expect(face.LabelContainer).not.toHaveBeenCalled();
});

it('rounds the last millisecond up to a tenth', async () => {
  await renderHalf({ remainingMs: 1 });

  expect(screen.getByTestId('clock-digits-0:00.1')).toBeOnTheScreen();
});

it.each(['landscape', 'compact'])("omits the opponent's time in the %s layout", async (layout) => {
  await renderHalf({ layout });

  expect(screen.queryByTestId('opponent-time-2:58')).toBeNull();
});

it('draws no stripes on low time without color-blind mode', async () => {
  await renderHalf({ state: 'lowTime' });

  expect(screen.queryByTestId('face-stripes')).toBeNull();
});

it('marks a fallen flag with an icon', async () => {
  await renderHalf({ state: 'flagged', remainingMs: 0 });

  expect(screen.getByTestId('fallen-flag')).toBeOnTheScreen();
});

it('indicates the timing mode on Arbiter', async () => {
  await renderHalf({ face: getFace('arbiter'), timingMode: 'bronstein' });

  expect(screen.getByTestId('selected-timing-mode')).toHaveTextContent('BRONSTEIN');
});

it.each([
  { tag: 'tr', name: 'Elif', expectedText: 'ELİF' },
  { tag: 'el', name: 'Μαρία', expectedText: 'ΜΑΡΙΑ' },
])('follows the uppercase rules of $tag', async ({ tag, name, expectedText }) => {
  const language = LANGUAGES.find((candidate) => candidate.tag === tag);

  await renderHalf({ face: getFace('ember'), name }, language);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('gauges', () => {
  it.each(['walnut', 'pixel', 'terminal', 'cosmos'])('follow the time on %s', async (faceId) => {
    const face = getFace(faceId);
    await renderHalf({ face });
    const initialPaths = getGaugePaths();

    await screen.rerender(buildHalf({ face, remainingMs: 75_000, gaugeFraction: 0.25 }));

    expect(getGaugePaths()).not.toEqual(initialPaths);
  });

  it.each([
    { gaugeFraction: 0.25, expectedCount: 4 },
    { gaugeFraction: 1.2, expectedCount: 16 },
  ])(
    'fill $expectedCount Pixel segments at $gaugeFraction',
    async ({ gaugeFraction, expectedCount }) => {
      await renderHalf({ face: getFace('pixel'), gaugeFraction });

      const [filledSegments] = getGaugePaths();
      expect(filledSegments.path.match(/M/g)).toHaveLength(expectedCount);
    },
  );
});

describe('fonts', () => {
  it.each([
    { faceId: 'royal', name: 'Zoë', expectedFamily: 'Cinzel_600SemiBold' },
    { faceId: 'ember', name: 'АННА', expectedFamily: 'Oswald_600SemiBold' },
  ])('draw $name in the font of $faceId', async ({ faceId, name, expectedFamily }) => {
    await renderHalf({ face: getFace(faceId), name });

    expect(screen.getByText(name)).toHaveStyle({ fontFamily: expectedFamily });
  });

  it.each(['Анна', 'سارة', '羽生', 'Ana Иванова'])(
    'fall back to the UI font for %s on Royal',
    async (name) => {
      await renderHalf({ face: getFace('royal'), name });

      expect(screen.getByText(name)).toHaveStyle({ fontFamily: 'Inter_600SemiBold' });
    },
  );

  it('fall back for one label only', async () => {
    await renderHalf({ face: getFace('royal'), name: 'Анна' });

    expect(screen.getByText(/Move 18/)).toHaveStyle({ fontFamily: 'Cinzel_600SemiBold' });
  });
});

describe('move notation', () => {
  it('keeps its case on a face with uppercase labels', async () => {
    await renderHalf({ face: getFace('ember'), moveText: '7. bxc3' });

    expect(screen.getByText('7. bxc3')).toBeOnTheScreen();
  });

  it.each(['royal', 'hero'])(
    'uses the UI font on %s, whose font has only capitals',
    async (faceId) => {
      await renderHalf({ face: getFace(faceId), moveText: '7. bxc3' });

      expect(screen.getByText(/bxc3/)).toHaveStyle({ fontFamily: 'Inter_500Medium' });
    },
  );
});
