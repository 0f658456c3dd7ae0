import { AtkinsonHyperlegibleNext_800ExtraBold } from '@expo-google-fonts/atkinson-hyperlegible-next/800ExtraBold';

import type { ClockFace } from '../clockFace';
import {
  createSolidPalette,
  SOLID_BLUE_PALETTE,
  STRIPED_ORANGE_PALETTE,
} from '../shared/halfPalette';
import { getPanelRegions } from '../shared/layout/halfRegions';
import { DaylightArtwork } from './DaylightArtwork';
import fontData from './font.generated.json';

export const DAYLIGHT_FACE: ClockFace = {
  id: 'daylight',
  name: 'Daylight',
  isPro: false,
  backgroundColor: '#FFFFFF',
  statusBarStyle: 'dark',
  boardColors: {
    lightSquare: '#F7F7F2',
    darkSquare: '#A5A59B',
    lightLastMove: '#FFEE9C',
    darkLastMove: '#D9BE4A',
    selection: '#FFD530',
  },
  control: { backgroundColor: '#EFEFEA', iconColor: '#111111' },
  digitOutlines: fontData.digits,
  labelStyle: {
    font: {
      family: 'AtkinsonHyperlegibleNext_800ExtraBold',
      source: AtkinsonHyperlegibleNext_800ExtraBold,
      ...fontData.metrics,
    },
    fontSize: 18,
  },
  // `accent` is the outline.
  palettes: {
    ready: createSolidPalette('#FFFFFF', '#000000'),
    active: createSolidPalette('#FFD530', '#000000'),
    inactive: { ...createSolidPalette('#F1F1EC', '#55554F'), accent: '#F1F1EC' },
    paused: { ...createSolidPalette('#F1F1EC', '#111111'), accent: '#C9C9C0' },
    lowTime: { ...createSolidPalette('#D01F14', '#FFFFFF'), accent: '#000000' },
    flagged: { ...createSolidPalette('#111111', '#FFFFFF'), accent: '#D01F14' },
    colorBlindActive: { ...SOLID_BLUE_PALETTE, accent: '#000000' },
    colorBlindLowTime: STRIPED_ORANGE_PALETTE,
  },
  getRegions: getPanelRegions,
  Artwork: DaylightArtwork,
};
