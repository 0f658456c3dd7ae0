import { Quicksand_500Medium } from '@expo-google-fonts/quicksand/500Medium';

import { COLOR_BLIND_BLUE, COLOR_BLIND_ORANGE } from '../../graphics/palette';
import type { ClockFace } from '../clockFace';
import { getPaddedBox, splitContent } from '../shared/layout/halfRegions';
import fontData from './font.generated.json';
import { getTubeBox, NeonArtwork, WALL_COLOR } from './NeonArtwork';
import { NeonDigits } from './NeonDigits';

export const NEON_FACE: ClockFace = {
  id: 'neon',
  name: 'Neon',
  isPro: true,
  backgroundColor: WALL_COLOR,
  statusBarStyle: 'light',
  boardColors: {
    lightSquare: '#D9CCF7',
    darkSquare: '#8467C9',
    lightLastMove: '#A8EEF7',
    darkLastMove: '#4DB0CF',
    selection: '#FF8FD4',
  },
  control: { backgroundColor: '#1C1236', iconColor: '#C9B8FF' },
  digitOutlines: fontData.digits,
  labelStyle: {
    font: { family: 'Quicksand_500Medium', source: Quicksand_500Medium, ...fontData.metrics },
    fontSize: 18,
    letterSpacing: 1,
    isCentered: true,
  },
  // `accent` is the tube and `secondaryAccent` the glow of the digits.
  palettes: {
    ready: {
      surface: WALL_COLOR,
      label: '#E8DEFF',
      digitSurface: '#2B1A63',
      digits: '#F6F1FF',
      accent: '#9B6BFF',
      secondaryAccent: '#9B6BFF',
    },
    active: {
      surface: WALL_COLOR,
      label: '#C9F8FF',
      digitSurface: '#4A1250',
      digits: '#FFF0FA',
      accent: '#27E1FF',
      secondaryAccent: '#FF3FB4',
    },
    inactive: {
      surface: WALL_COLOR,
      label: '#2CA6BD',
      digitSurface: '#171334',
      digits: '#2CA6BD',
      accent: '#26324E',
    },
    paused: {
      surface: WALL_COLOR,
      label: '#B9A9F0',
      digitSurface: '#1E1745',
      digits: '#C9B8FF',
      accent: '#4A3D85',
    },
    lowTime: {
      surface: WALL_COLOR,
      label: '#FFD9D4',
      digitSurface: '#730D14',
      digits: '#FFF1EE',
      accent: '#FF2A2A',
      secondaryAccent: '#FF2A2A',
    },
    flagged: {
      surface: WALL_COLOR,
      label: '#FF9C94',
      digitSurface: '#3D070D',
      digits: '#FFB3AB',
      accent: '#A3141C',
      secondaryAccent: '#A3141C',
    },
    colorBlindActive: {
      surface: WALL_COLOR,
      label: '#D3E9FF',
      digitSurface: '#0C3569',
      digits: '#F0F8FF',
      accent: COLOR_BLIND_BLUE,
      secondaryAccent: '#3D9BFF',
    },
    colorBlindLowTime: {
      surface: WALL_COLOR,
      label: '#FFE6BF',
      digitSurface: '#3D2305',
      digits: '#FFF8EB',
      accent: COLOR_BLIND_ORANGE,
      secondaryAccent: COLOR_BLIND_ORANGE,
      stripes: '#663A06',
    },
  },
  getRegions: (geometry) =>
    splitContent(getPaddedBox(getTubeBox(geometry), geometry.shape), geometry.shape),
  Artwork: NeonArtwork,
  Digits: NeonDigits,
};
