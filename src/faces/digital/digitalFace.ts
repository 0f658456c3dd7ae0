import { DEFAULT_BOARD_COLORS } from '../../graphics/boardColors';
import type { ClockFace } from '../clockFace';
import {
  createSolidPalette,
  SOLID_BLUE_PALETTE,
  STRIPED_ORANGE_PALETTE,
} from '../shared/halfPalette';
import { getPanelRegions } from '../shared/layout/halfRegions';
import { DigitalArtwork } from './DigitalArtwork';
import fontData from './font.generated.json';

export const DIGITAL_FACE: ClockFace = {
  id: 'digital',
  name: 'Digital',
  isPro: false,
  backgroundColor: '#0E100F',
  statusBarStyle: 'light',
  boardColors: DEFAULT_BOARD_COLORS,
  control: { backgroundColor: '#1D201E', iconColor: '#C9CCC5' },
  digitOutlines: fontData.digits,
  labelStyle: {},
  palettes: {
    ready: createSolidPalette('#ECE7D5', '#1B1D1A'),
    active: createSolidPalette('#1C7A50', '#FFFFFF'),
    inactive: createSolidPalette('#1D201E', '#A3A89F'),
    paused: createSolidPalette('#2A2E2B', '#F1EFE8'),
    lowTime: createSolidPalette('#C2362B', '#FFFFFF'),
    flagged: createSolidPalette('#6E1812', '#FFD9D4'),
    colorBlindActive: SOLID_BLUE_PALETTE,
    colorBlindLowTime: STRIPED_ORANGE_PALETTE,
  },
  getRegions: getPanelRegions,
  Artwork: DigitalArtwork,
};
