import { Literata_300Light } from '@expo-google-fonts/literata/300Light';

import { COLOR_BLIND_BLUE } from '../../graphics/palette';
import type { ClockFace } from '../clockFace';
import { createSolidPalette, STRIPED_ORANGE_PALETTE } from '../shared/halfPalette';
import { getRingRegions } from '../shared/layout/ringRegions';
import fontData from './font.generated.json';
import { ZenArtwork } from './ZenArtwork';

const BACKGROUND_COLOR = '#E4DFD2';

export const ZEN_FACE: ClockFace = {
  id: 'zen',
  name: 'Zen',
  isPro: true,
  backgroundColor: BACKGROUND_COLOR,
  statusBarStyle: 'dark',
  boardColors: {
    lightSquare: '#FBF8F0',
    darkSquare: '#ABA38E',
    lightLastMove: '#EFE2AE',
    darkLastMove: '#BFAE72',
    selection: '#E8A48F',
  },
  control: { backgroundColor: '#D6D0C0', iconColor: '#3B3A35' },
  digitOutlines: fontData.digits,
  labelStyle: {
    font: { family: 'Literata_300Light', source: Literata_300Light, ...fontData.metrics },
    fontSize: 16,
    isCentered: true,
  },
  // `accent` is the brush stroke.
  palettes: {
    ready: { ...createSolidPalette('#FBF8F0', '#1C1B18'), accent: '#8F897A' },
    active: createSolidPalette('#FBF8F0', '#1C1B18'),
    inactive: { ...createSolidPalette(BACKGROUND_COLOR, '#5C584F'), accent: '#BDB6A4' },
    paused: { ...createSolidPalette('#ECE8DC', '#3B3A35'), accent: '#B0A996' },
    lowTime: { ...createSolidPalette('#B5341F', '#FFF8EE'), accent: '#F7D9C4' },
    flagged: { ...createSolidPalette('#22211E', '#FBF8F0'), accent: '#D9462E' },
    colorBlindActive: { ...createSolidPalette('#EEF5FC', '#0C2C52'), accent: COLOR_BLIND_BLUE },
    colorBlindLowTime: STRIPED_ORANGE_PALETTE,
  },
  getRegions: getRingRegions,
  Artwork: ZenArtwork,
};
