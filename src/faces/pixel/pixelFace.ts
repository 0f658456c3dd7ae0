import { PressStart2P_400Regular } from '@expo-google-fonts/press-start-2p/400Regular';

import type { ClockFace } from '../clockFace';
import {
  createSolidPalette,
  SOLID_BLUE_PALETTE,
  STRIPED_ORANGE_PALETTE,
} from '../shared/halfPalette';
import { getPaddedBox, splitContent } from '../shared/layout/halfRegions';
import fontData from './font.generated.json';
import { PixelArtwork, PIXEL_BACKGROUND_COLOR } from './PixelArtwork';
import { PixelGauge } from './PixelGauge';
import { PixelPawn } from './PixelPawn';

const GAUGE_HEIGHT = 26;

export const PIXEL_FACE: ClockFace = {
  id: 'pixel',
  name: 'Pixel',
  isPro: true,
  backgroundColor: PIXEL_BACKGROUND_COLOR,
  statusBarStyle: 'light',
  boardColors: {
    lightSquare: '#D3E88B',
    darkSquare: '#77A03A',
    lightLastMove: '#F1F2A0',
    darkLastMove: '#ADBB3C',
    selection: '#FFF36B',
  },
  control: { backgroundColor: '#24461F', iconColor: '#B7D94C', isSquare: true },
  digitOutlines: fontData.digits,
  labelStyle: {
    font: {
      family: 'PressStart2P_400Regular',
      source: PressStart2P_400Regular,
      ...fontData.metrics,
    },
    fontSize: 12,
    isUppercase: true,
  },
  palettes: {
    ready: createSolidPalette('#E2EDC0', PIXEL_BACKGROUND_COLOR),
    active: createSolidPalette('#B7D94C', PIXEL_BACKGROUND_COLOR),
    inactive: createSolidPalette('#24461F', '#9DBF4C'),
    paused: createSolidPalette('#33592A', '#DCEDA6'),
    lowTime: createSolidPalette('#F2664B', '#260704'),
    flagged: createSolidPalette('#4A120B', '#FF9A82'),
    colorBlindActive: SOLID_BLUE_PALETTE,
    colorBlindLowTime: STRIPED_ORANGE_PALETTE,
  },
  getRegions: ({ frame, shape }) => splitContent(getPaddedBox(frame, shape), shape, GAUGE_HEIGHT),
  Artwork: PixelArtwork,
  Gauge: PixelGauge,
  SideMarker: PixelPawn,
};
