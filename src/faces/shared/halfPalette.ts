import { COLOR_BLIND_BLUE, COLOR_BLIND_ORANGE } from '../../graphics/palette';

/**
 * Before the game, the side that starts the clock is `ready` and the other is `waiting`.
 * `active`, `lowTime` and `paused` describe the side to move; its opponent is `inactive`.
 */
export type HalfState =
  'ready' | 'waiting' | 'active' | 'lowTime' | 'inactive' | 'paused' | 'flagged';

export interface HalfPalette {
  /** The color behind the labels. */
  surface: string;
  label: string;
  /** The color behind the digits. Of a gradient, it is the stop with the least contrast. */
  digitSurface: string;
  digits: string;
  /** Each face's artwork decides what the accents color. */
  accent: string;
  secondaryAccent?: string;
  /** The color of the diagonal stripes of color-blind mode. */
  stripes?: string;
}

export interface HalfPalettes {
  ready: HalfPalette;
  active: HalfPalette;
  inactive: HalfPalette;
  paused: HalfPalette;
  lowTime: HalfPalette;
  flagged: HalfPalette;
  colorBlindActive: HalfPalette;
  colorBlindLowTime: HalfPalette;
}

export function createSolidPalette(surface: string, foreground: string): HalfPalette {
  return {
    surface,
    label: foreground,
    digitSurface: surface,
    digits: foreground,
    accent: foreground,
  };
}

export const SOLID_BLUE_PALETTE = createSolidPalette(COLOR_BLIND_BLUE, '#FFFFFF');

export const STRIPED_ORANGE_PALETTE: HalfPalette = {
  ...createSolidPalette(COLOR_BLIND_ORANGE, '#1B1405'),
  stripes: '#FFBC5E',
};

export function getHalfPalette(
  palettes: HalfPalettes,
  state: HalfState,
  isColorBlind: boolean,
): HalfPalette {
  switch (state) {
    case 'ready':
    case 'inactive':
    case 'paused':
      return palettes[state];
    case 'waiting':
      return palettes.paused;
    case 'active':
      return isColorBlind ? palettes.colorBlindActive : palettes.active;
    case 'lowTime':
    case 'flagged':
      return isColorBlind ? palettes.colorBlindLowTime : palettes[state];
  }
}

export function isHighlightedState(state: HalfState): boolean {
  return state !== 'inactive' && state !== 'waiting' && state !== 'paused';
}
