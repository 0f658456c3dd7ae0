import { DMSerifDisplay_400Regular } from '@expo-google-fonts/dm-serif-display/400Regular';

import { COLOR_BLIND_BLUE, COLOR_BLIND_ORANGE } from '../../graphics/palette';
import type { ClockFace } from '../clockFace';
import fontData from './font.generated.json';
import { WalnutArtwork } from './WalnutArtwork';
import { WalnutHands } from './WalnutHands';
import { WalnutHeader } from './WalnutHeader';
import { getWalnutRegions } from './walnutLayout';

export const WALNUT_FACE: ClockFace = {
  id: 'walnut',
  name: 'Walnut',
  isPro: true,
  backgroundColor: '#2E1B10',
  statusBarStyle: 'light',
  boardColors: {
    lightSquare: '#EBD3A5',
    darkSquare: '#A87445',
    lightLastMove: '#EDD879',
    darkLastMove: '#BC9A3E',
    selection: '#F5C84C',
  },
  control: { backgroundColor: '#43291A', iconColor: '#E5C585' },
  digitOutlines: fontData.digits,
  labelStyle: {
    font: {
      family: 'DMSerifDisplay_400Regular',
      source: DMSerifDisplay_400Regular,
      ...fontData.metrics,
    },
    fontSize: 17,
  },
  // `surface` is the wood, `digitSurface` the plate and `accent` its sheen.
  palettes: {
    ready: {
      surface: '#57341D',
      label: '#F3DFB4',
      digitSurface: '#E3D5B2',
      digits: '#2B1A0C',
      accent: '#FAF3E0',
    },
    active: {
      surface: '#57341D',
      label: '#F3DFB4',
      digitSurface: '#C29748',
      digits: '#2B1A0C',
      accent: '#F7E2A6',
    },
    inactive: {
      surface: '#3A2212',
      label: '#BFA985',
      digitSurface: '#9A7C45',
      digits: '#170D05',
      accent: '#AE9A6C',
    },
    paused: {
      surface: '#462917',
      label: '#E5D0A4',
      digitSurface: '#A99E86',
      digits: '#1F1208',
      accent: '#C4BAA3',
    },
    lowTime: {
      surface: '#6B2115',
      label: '#FFE3C7',
      digitSurface: '#BD2B20',
      digits: '#FFF6E3',
      accent: '#8F1A12',
    },
    flagged: {
      surface: '#3D110B',
      label: '#FFC9B8',
      digitSurface: '#7A150E',
      digits: '#FFE0D6',
      accent: '#4F0C08',
    },
    colorBlindActive: {
      surface: '#57341D',
      label: '#F3DFB4',
      digitSurface: COLOR_BLIND_BLUE,
      digits: '#FFFFFF',
      accent: '#0D478C',
    },
    colorBlindLowTime: {
      surface: '#7A4512',
      label: '#FFEFD2',
      digitSurface: COLOR_BLIND_ORANGE,
      digits: '#1B1405',
      accent: COLOR_BLIND_ORANGE,
      stripes: '#FFCB80',
    },
  },
  getRegions: getWalnutRegions,
  Artwork: WalnutArtwork,
  Gauge: WalnutHands,
  Header: WalnutHeader,
};
