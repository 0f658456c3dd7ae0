import { VT323_400Regular } from '@expo-google-fonts/vt323/400Regular';

import { COLOR_BLIND_BLUE, COLOR_BLIND_ORANGE } from '../../graphics/palette';
import type { ClockFace } from '../clockFace';
import { createSolidPalette } from '../shared/halfPalette';
import { getPanelRegions } from '../shared/layout/halfRegions';
import fontData from './font.generated.json';
import { TerminalArtwork } from './TerminalArtwork';
import { TerminalGauge } from './TerminalGauge';
import { TerminalPrompt } from './TerminalPrompt';

const GAUGE_HEIGHT = 24;

export const TERMINAL_FACE: ClockFace = {
  id: 'terminal',
  name: 'Terminal',
  isPro: true,
  backgroundColor: '#030805',
  statusBarStyle: 'light',
  boardColors: {
    lightSquare: '#B4E6C3',
    darkSquare: '#3F9160',
    lightLastMove: '#DDF59A',
    darkLastMove: '#86B94A',
    selection: '#F0FF7A',
  },
  control: { backgroundColor: '#0A1F11', iconColor: '#4DF58B', isSquare: true },
  digitOutlines: fontData.digits,
  labelStyle: {
    font: { family: 'VT323_400Regular', source: VT323_400Regular, ...fontData.metrics },
    fontSize: 22,
  },
  // `accent` is the outline.
  palettes: {
    ready: {
      surface: '#070C09',
      label: '#E1F5E8',
      digitSurface: '#22352A',
      digits: '#E1F5E8',
      accent: '#E1F5E8',
    },
    active: {
      surface: '#041007',
      label: '#5CFF9A',
      digitSurface: '#0F4423',
      digits: '#5CFF9A',
      accent: '#5CFF9A',
    },
    inactive: {
      surface: '#041007',
      label: '#36B064',
      digitSurface: '#06130A',
      digits: '#36B064',
      accent: '#123A21',
    },
    paused: {
      surface: '#060D08',
      label: '#9CC4AA',
      digitSurface: '#0E1C13',
      digits: '#9CC4AA',
      accent: '#3C5A47',
    },
    lowTime: {
      surface: '#1F0504',
      label: '#FF8573',
      digitSurface: '#5C0F0A',
      digits: '#FF8573',
      accent: '#FF5442',
    },
    flagged: { ...createSolidPalette('#F0503F', '#140201'), accent: '#FF8573' },
    colorBlindActive: {
      surface: '#04101F',
      label: '#9CCEFF',
      digitSurface: '#0D3A70',
      digits: '#9CCEFF',
      accent: COLOR_BLIND_BLUE,
    },
    colorBlindLowTime: {
      surface: '#1C1002',
      label: '#FFC46B',
      digitSurface: '#3D2305',
      digits: '#FFC46B',
      accent: COLOR_BLIND_ORANGE,
      stripes: '#663A06',
    },
  },
  getRegions: (geometry) => getPanelRegions(geometry, GAUGE_HEIGHT),
  Artwork: TerminalArtwork,
  Gauge: TerminalGauge,
  Header: TerminalPrompt,
};
