import { Bangers_400Regular } from '@expo-google-fonts/bangers/400Regular';

import { COLOR_BLIND_BLUE, COLOR_BLIND_ORANGE } from '../../graphics/palette';
import type { ClockFace } from '../clockFace';
import { InlineHeader } from '../shared/labels/HalfHeader';
import fontData from './font.generated.json';
import { HeroArtwork } from './HeroArtwork';
import { HeroCaptionBox } from './HeroCaptionBox';
import { BURST_COLOR, INK_COLOR } from './heroColors';
import { HeroDigits } from './HeroDigits';
import { getHeroRegions } from './heroLayout';

/** The labels lie on caption boxes and the digits on their own outline, never on the panel. */
const BASE_PALETTE = {
  surface: '#FFFFFF',
  label: INK_COLOR,
  digitSurface: INK_COLOR,
  digits: '#FFFFFF',
};

export const HERO_FACE: ClockFace = {
  id: 'hero',
  name: 'Hero',
  isPro: true,
  backgroundColor: INK_COLOR,
  statusBarStyle: 'light',
  boardColors: {
    lightSquare: '#FFF3C9',
    darkSquare: '#5B8FE3',
    lightLastMove: '#FFE872',
    darkLastMove: '#D6BC3C',
    selection: '#FF8A5C',
  },
  control: { backgroundColor: '#2A2A3A', iconColor: BURST_COLOR },
  digitOutlines: fontData.digits,
  labelStyle: {
    font: {
      family: 'Bangers_400Regular',
      source: Bangers_400Regular,
      isCapitalsOnly: true,
      ...fontData.metrics,
    },
    fontSize: 19,
    letterSpacing: 1,
  },
  // `accent` is the panel and `secondaryAccent` its rays.
  palettes: {
    ready: { ...BASE_PALETTE, accent: '#6A2BC4', secondaryAccent: '#8A4DE8' },
    active: { ...BASE_PALETTE, accent: '#E5262C', secondaryAccent: '#FF6A2B' },
    inactive: { ...BASE_PALETTE, digits: '#B9CBF2', accent: '#1F3F86', secondaryAccent: '#274C9E' },
    paused: { ...BASE_PALETTE, accent: '#414763', secondaryAccent: '#515979' },
    lowTime: { ...BASE_PALETTE, digits: '#FF5A4D', accent: '#26060A', secondaryAccent: '#D9161D' },
    flagged: { ...BASE_PALETTE, digits: '#FF5A4D', accent: '#1E1E29', secondaryAccent: '#343445' },
    colorBlindActive: { ...BASE_PALETTE, accent: COLOR_BLIND_BLUE, secondaryAccent: '#3D9BFF' },
    colorBlindLowTime: { ...BASE_PALETTE, accent: COLOR_BLIND_ORANGE, stripes: '#B86505' },
  },
  getRegions: getHeroRegions,
  Artwork: HeroArtwork,
  Digits: HeroDigits,
  Header: InlineHeader,
  LabelContainer: HeroCaptionBox,
};
