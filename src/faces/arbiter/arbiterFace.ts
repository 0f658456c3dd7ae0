import { COLOR_BLIND_BLUE, COLOR_BLIND_ORANGE } from '../../graphics/palette';
import type { ClockFace } from '../clockFace';
import { createSolidPalette, STRIPED_ORANGE_PALETTE } from '../shared/halfPalette';
import { ArbiterArtwork, CASE_COLOR } from './ArbiterArtwork';
import { ArbiterDigits } from './ArbiterDigits';
import { getArbiterRegions } from './arbiterLayout';
import fontData from './font.generated.json';

const SEGMENT_COLOR = '#151A12';

export const ARBITER_FACE: ClockFace = {
  id: 'arbiter',
  name: 'Arbiter',
  isPro: false,
  backgroundColor: CASE_COLOR,
  statusBarStyle: 'light',
  boardColors: {
    lightSquare: '#F0DDBC',
    darkSquare: '#B58763',
    lightLastMove: '#E6DC86',
    darkLastMove: '#B9A751',
    selection: '#F2CF5B',
  },
  control: { backgroundColor: '#3F0E17', iconColor: '#F3E6DC' },
  digitOutlines: fontData.digits,
  labelStyle: { isUppercase: true },
  // `accent` is the status light.
  palettes: {
    ready: { ...createSolidPalette('#DDE2D0', SEGMENT_COLOR), accent: '#FFC94D' },
    active: { ...createSolidPalette('#D6E3BE', SEGMENT_COLOR), accent: '#7CFF9B' },
    inactive: { ...createSolidPalette('#A2AC96', SEGMENT_COLOR), accent: '#3A302E' },
    paused: { ...createSolidPalette('#B9C2AC', SEGMENT_COLOR), accent: '#8A6A2A' },
    lowTime: { ...createSolidPalette('#FF9C8A', '#2A0805'), accent: '#FF5A47' },
    flagged: { ...createSolidPalette('#2B0C0A', '#FF8F7D'), accent: '#FF5A47' },
    colorBlindActive: { ...createSolidPalette('#A9D0FA', '#08182B'), accent: COLOR_BLIND_BLUE },
    colorBlindLowTime: { ...STRIPED_ORANGE_PALETTE, accent: COLOR_BLIND_ORANGE },
  },
  getRegions: getArbiterRegions,
  Artwork: ArbiterArtwork,
  Digits: ArbiterDigits,
};
