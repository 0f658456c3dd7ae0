import { Outfit_300Light } from '@expo-google-fonts/outfit/300Light';

import { COLOR_BLIND_BLUE, COLOR_BLIND_ORANGE } from '../../graphics/palette';
import type { ClockFace } from '../clockFace';
import { getRingRegions } from '../shared/layout/ringRegions';
import { CosmosArtwork } from './CosmosArtwork';
import { CosmosOrbit } from './CosmosOrbit';
import fontData from './font.generated.json';

const BACKGROUND_COLOR = '#050716';

export const COSMOS_FACE: ClockFace = {
  id: 'cosmos',
  name: 'Cosmos',
  isPro: true,
  backgroundColor: BACKGROUND_COLOR,
  statusBarStyle: 'light',
  boardColors: {
    lightSquare: '#D3DAF7',
    darkSquare: '#6F79BD',
    lightLastMove: '#B5E6F7',
    darkLastMove: '#55A3CF',
    selection: '#FFD9A0',
  },
  control: { backgroundColor: '#141A3A', iconColor: '#B9C6FF' },
  digitOutlines: fontData.digits,
  labelStyle: {
    font: { family: 'Outfit_300Light', source: Outfit_300Light, ...fontData.metrics },
    fontSize: 14.5,
    letterSpacing: 1.6,
    isUppercase: true,
    isCentered: true,
  },
  // `accent` is the planet. `digitSurface` and `secondaryAccent` are the two nebulae.
  palettes: {
    ready: {
      surface: BACKGROUND_COLOR,
      label: '#E2EAFF',
      digitSurface: '#2A3182',
      digits: '#FFFFFF',
      accent: '#E2EAFF',
      secondaryAccent: '#3A2A75',
    },
    active: {
      surface: BACKGROUND_COLOR,
      label: '#DCEBFF',
      digitSurface: '#4D33B9',
      digits: '#FFFFFF',
      accent: '#FFD9A0',
      secondaryAccent: '#0E6893',
    },
    inactive: {
      surface: BACKGROUND_COLOR,
      label: '#8E98CB',
      digitSurface: '#130F35',
      digits: '#8E98CB',
      accent: '#6E78AC',
      secondaryAccent: '#061528',
    },
    paused: {
      surface: BACKGROUND_COLOR,
      label: '#BCC5EE',
      digitSurface: '#1D1F4D',
      digits: '#CDD5F7',
      accent: '#A3ACD9',
      secondaryAccent: '#11233F',
    },
    lowTime: {
      surface: BACKGROUND_COLOR,
      label: '#FFE9E5',
      digitSurface: '#BD1730',
      digits: '#FFFFFF',
      accent: '#FFD9A0',
      secondaryAccent: '#A8380F',
    },
    flagged: {
      surface: BACKGROUND_COLOR,
      label: '#FFB0A6',
      digitSurface: '#570B1B',
      digits: '#FFB0A6',
      accent: '#E0503F',
      secondaryAccent: '#3D0D12',
    },
    colorBlindActive: {
      surface: BACKGROUND_COLOR,
      label: '#EBF4FF',
      digitSurface: COLOR_BLIND_BLUE,
      digits: '#FFFFFF',
      accent: '#FFFFFF',
      secondaryAccent: '#0E5693',
    },
    colorBlindLowTime: {
      surface: BACKGROUND_COLOR,
      label: '#FFF1DB',
      digitSurface: '#9E5A08',
      digits: '#FFFFFF',
      accent: COLOR_BLIND_ORANGE,
      secondaryAccent: '#8A4D06',
      stripes: '#5C3406',
    },
  },
  getRegions: getRingRegions,
  Artwork: CosmosArtwork,
  Gauge: CosmosOrbit,
};
