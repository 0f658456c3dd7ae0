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
  accent: string;
  /** The color of diagonal stripes over `digitSurface`. */
  stripes?: string;
}

export interface HalfPalettes {
  /** Defaults to `active`. */
  ready?: HalfPalette;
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
  const activePalette = isColorBlind ? palettes.colorBlindActive : palettes.active;
  switch (state) {
    case 'ready':
      return palettes.ready ?? activePalette;
    case 'active':
      return activePalette;
    case 'inactive':
      return palettes.inactive;
    case 'waiting':
    case 'paused':
      return palettes.paused;
    case 'lowTime':
    case 'flagged':
      return isColorBlind ? palettes.colorBlindLowTime : palettes[state];
  }
}

export function isHighlightedState(state: HalfState): boolean {
  return state !== 'inactive' && state !== 'waiting' && state !== 'paused';
}
