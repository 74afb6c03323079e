export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  huge: 48,
} as const;

export const SCREEN_MARGIN = SPACING.xl;

export const RADII = { tile: 12, card: 16, cover: 24, full: 999 } as const;

export const SIZES = {
  touchTarget: 44,
  topBar: 52,
  row: 52,
  button: 56,
  input: 56,
  tabBar: 64,
} as const;

/** The `boxShadow` of an element that floats above the content. */
export const FLOATING_SHADOW = '0 6px 24px #00000024';
