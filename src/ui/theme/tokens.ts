export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { badge: 8, field: 12, button: 16, card: 20, sheet: 28, round: 999 } as const;

export const SCREEN_MARGIN = SPACING.lg;
export const MAX_CONTENT_WIDTH = 640;
export const MIN_TOUCH_SIZE = 44;
export const MOTION_DURATION_MS = 200;

/** The colors of the app icon and of the main card on Home, the same in both schemes. */
export const BRAND_COLORS = {
  green: '#16452F',
  raisedGreen: '#325B48',
  paper: '#F6F3EC',
  mint: '#C4E3D1',
  ink: '#12301F',
} as const;
