export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F6F3EC',
  surface: '#FFFFFF',
  surfaceMuted: '#ECE8DD',
  text: '#1B1D1A',
  textMuted: '#5F635B',
  border: '#E4E0D4',
  accent: '#1B6B47',
  onAccent: '#FFFFFF',
  accentContainer: '#DFEEE4',
  /** A good outcome. Unlike `accent`, it changes in color-blind mode. */
  positive: '#1B6B47',
  onPositive: '#FFFFFF',
  positiveContainer: '#DFEEE4',
  warning: '#8A5300',
  warningContainer: '#FBEBCD',
  warningFill: '#E9A23B',
  /** A bad outcome or low time. Unlike `error`, it changes in color-blind mode. */
  negative: '#B3352A',
  negativeContainer: '#FAE1DD',
  negativeFill: '#B3352A',
  error: '#B3352A',
  errorContainer: '#FAE1DD',
  chartWhite: '#AD8A45',
  chartBlack: '#33352F',
  scrim: '#00000088',
};

export type Palette = typeof LIGHT_COLORS;

const DARK_COLORS: Palette = {
  background: '#111312',
  surface: '#1C1F1D',
  surfaceMuted: '#272B28',
  text: '#F1EFE8',
  textMuted: '#A3A89F',
  border: '#2D312E',
  accent: '#6FD3A0',
  onAccent: '#0B2116',
  accentContainer: '#17352A',
  positive: '#6FD3A0',
  onPositive: '#0B2116',
  positiveContainer: '#17352A',
  warning: '#F0B860',
  warningContainer: '#3A2C12',
  warningFill: '#E9A23B',
  negative: '#FF8F82',
  negativeContainer: '#41201C',
  negativeFill: '#FF8F82',
  error: '#FF8F82',
  errorContainer: '#41201C',
  chartWhite: '#F1E6C8',
  chartBlack: '#7C877F',
  scrim: '#000000A6',
};

/** In color-blind mode, blue replaces green and striped orange replaces red. */
export const COLOR_BLIND_BLUE = '#1565C0';
export const COLOR_BLIND_ORANGE = '#F59A23';

/** Text colors are the shades of that blue and orange that keep a contrast of 4.5. */
const COLOR_BLIND_OVERRIDES: Record<ColorScheme, Partial<Palette>> = {
  light: {
    positive: COLOR_BLIND_BLUE,
    positiveContainer: '#E1EDFB',
    negative: '#7A3E00',
    negativeContainer: '#FDE2BF',
    negativeFill: COLOR_BLIND_ORANGE,
  },
  dark: {
    positive: '#8ABDF7',
    onPositive: '#081C33',
    positiveContainer: '#142C49',
    negative: '#FFC277',
    negativeContainer: '#46290A',
    negativeFill: COLOR_BLIND_ORANGE,
  },
};

export function getPalette(scheme: ColorScheme, isColorBlind: boolean): Palette {
  const colors = scheme === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  return isColorBlind ? { ...colors, ...COLOR_BLIND_OVERRIDES[scheme] } : colors;
}
