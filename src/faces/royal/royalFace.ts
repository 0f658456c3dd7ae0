import { Cinzel_600SemiBold } from '@expo-google-fonts/cinzel/600SemiBold';

import { COLOR_BLIND_BLUE, COLOR_BLIND_ORANGE } from '../../graphics/palette';
import type { ClockFace } from '../clockFace';
import fontData from './font.generated.json';
import { RoyalArtwork } from './RoyalArtwork';
import { RoyalDigits } from './RoyalDigits';
import { getRoyalRegions } from './royalLayout';

export const ROYAL_FACE: ClockFace = {
  id: 'royal',
  name: 'Royal',
  isPro: true,
  backgroundColor: '#0D1030',
  statusBarStyle: 'light',
  boardColors: {
    lightSquare: '#F1E6C8',
    darkSquare: '#8676BD',
    lightLastMove: '#F0D58C',
    darkLastMove: '#BBA06A',
    selection: '#F5C84C',
  },
  control: { backgroundColor: '#1B1F4D', iconColor: '#E4C478' },
  digitOutlines: fontData.digits,
  labelStyle: {
    font: {
      family: 'Cinzel_600SemiBold',
      source: Cinzel_600SemiBold,
      isCapitalsOnly: true,
      ...fontData.metrics,
    },
    fontSize: 16,
    letterSpacing: 1.2,
    isCentered: true,
  },
  // `accent` is the border. The digits fade from `secondaryAccent` down to `digits`.
  palettes: {
    ready: {
      surface: '#171C5C',
      label: '#F5EBD0',
      digitSurface: '#2B3796',
      digits: '#E3D3A6',
      accent: '#E4C478',
      secondaryAccent: '#FFFFFF',
    },
    active: {
      surface: '#1E1460',
      label: '#F0D58C',
      digitSurface: '#452693',
      digits: '#DDB050',
      accent: '#E9CA82',
      secondaryAccent: '#FFF1C2',
    },
    inactive: {
      surface: '#0F1236',
      label: '#9C9070',
      digitSurface: '#151943',
      digits: '#9C9070',
      accent: '#9C9070',
    },
    paused: {
      surface: '#14183F',
      label: '#D3C6A0',
      digitSurface: '#20265C',
      digits: '#D3C6A0',
      accent: '#B5A883',
    },
    lowTime: {
      surface: '#520A18',
      label: '#FBE3A6',
      digitSurface: '#961428',
      digits: '#F5CF78',
      accent: '#F0D58C',
      secondaryAccent: '#FFF6D9',
    },
    flagged: {
      surface: '#24060D',
      label: '#F0A9A0',
      digitSurface: '#4D0B17',
      digits: '#F0A9A0',
      accent: '#C9695F',
    },
    colorBlindActive: {
      surface: '#0B3670',
      label: '#FFF1C2',
      digitSurface: COLOR_BLIND_BLUE,
      digits: '#FFEFBD',
      accent: '#E9CA82',
      secondaryAccent: '#FFFFFF',
    },
    colorBlindLowTime: {
      surface: '#3D2103',
      label: '#FFEFC9',
      digitSurface: '#4F2C05',
      digits: '#FFE6AD',
      accent: COLOR_BLIND_ORANGE,
      secondaryAccent: '#FFFFFF',
      stripes: '#8A4D06',
    },
  },
  getRegions: getRoyalRegions,
  Artwork: RoyalArtwork,
  Digits: RoyalDigits,
};
