import { Oswald_600SemiBold } from '@expo-google-fonts/oswald/600SemiBold';

import { COLOR_BLIND_BLUE, COLOR_BLIND_ORANGE } from '../../graphics/palette';
import type { ClockFace } from '../clockFace';
import { EmberArtwork } from './EmberArtwork';
import { getEmberRegions } from './emberLayout';
import fontData from './font.generated.json';

const BACKGROUND_COLOR = '#0F0706';

export const EMBER_FACE: ClockFace = {
  id: 'ember',
  name: 'Ember',
  isPro: true,
  backgroundColor: BACKGROUND_COLOR,
  statusBarStyle: 'light',
  boardColors: {
    lightSquare: '#F0D2B0',
    darkSquare: '#B0603A',
    lightLastMove: '#FAD37F',
    darkLastMove: '#DB8F33',
    selection: '#FFC247',
  },
  control: { backgroundColor: '#2A130D', iconColor: '#F2B68A' },
  digitOutlines: fontData.digits,
  labelStyle: {
    font: { family: 'Oswald_600SemiBold', source: Oswald_600SemiBold, ...fontData.metrics },
    fontSize: 16,
    letterSpacing: 2,
    isUppercase: true,
    isCentered: true,
  },
  // From its center outward, the glow is `accent`, `secondaryAccent` and `digitSurface`.
  palettes: {
    ready: {
      surface: BACKGROUND_COLOR,
      label: '#FFD2A6',
      digitSurface: '#7A2A0B',
      digits: '#FFF4E0',
      accent: '#F5902E',
      secondaryAccent: '#AD420E',
    },
    active: {
      surface: BACKGROUND_COLOR,
      label: '#FFD2A6',
      digitSurface: '#B3340B',
      digits: '#FFF4E0',
      accent: '#FFC247',
      secondaryAccent: '#E8560F',
    },
    inactive: {
      surface: BACKGROUND_COLOR,
      label: '#B08672',
      digitSurface: '#2E120B',
      digits: '#B08672',
      accent: '#6B2812',
      secondaryAccent: '#40180D',
    },
    paused: {
      surface: BACKGROUND_COLOR,
      label: '#DDBBA6',
      digitSurface: '#3B2A25',
      digits: '#EBD5C5',
      accent: '#7A5A4C',
      secondaryAccent: '#4D3730',
    },
    lowTime: {
      surface: '#5E0710',
      label: '#FFE0D6',
      digitSurface: '#D6141F',
      digits: '#FFFFFF',
      accent: '#FFE9A8',
      secondaryAccent: '#FF4A26',
    },
    flagged: {
      surface: '#260609',
      label: '#FF9C8F',
      digitSurface: '#4A0B10',
      digits: '#FF8A7A',
      accent: '#A31621',
      secondaryAccent: '#690F16',
    },
    colorBlindActive: {
      surface: '#050A14',
      label: '#CFE6FF',
      digitSurface: COLOR_BLIND_BLUE,
      digits: '#FFFFFF',
      accent: '#BFF0FF',
      secondaryAccent: '#2F93F0',
    },
    colorBlindLowTime: {
      surface: '#3D2103',
      label: '#FFE3B8',
      digitSurface: '#9E5A08',
      digits: '#FFFFFF',
      accent: '#FFE2A0',
      secondaryAccent: COLOR_BLIND_ORANGE,
      stripes: '#8A4D06',
    },
  },
  getRegions: getEmberRegions,
  Artwork: EmberArtwork,
};
