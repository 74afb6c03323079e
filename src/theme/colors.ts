export type ColorScheme = 'light' | 'dark';

/** Equal in both schemes. `onX` is the label color on `x`. */
const SHARED_COLORS = {
  transparent: '#00000000',
  accent: '#FF6B57',
  onAccent: '#24130F',
  textHighlight: '#FF6B5766',
  keep: '#3DD598',
  onKeep: '#10231A',
  /** Dims the screen behind a dialog or a sheet, and dims a skipped photo. */
  scrim: '#00000099',
  subtleScrim: '#0000006B',
  /** The overlays are opaque enough for text on any photo. */
  darkOverlay: '#121211B8',
  onDarkOverlay: '#FFFFFF',
  lightOverlay: '#FFFFFFF2',
  onLightOverlay: '#272625',
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F9F8F6',
  surface: '#FFFFFF',
  fill: '#ECEAE6',
  border: '#E6E4DF',
  text: '#272625',
  textSecondary: '#686662',
  accentText: '#C03E2B',
  accentFill: '#FFF1EE',
  keepText: '#0F7A4D',
  keepFill: '#E3F6EC',
  skip: '#A8A6A1',
  warningText: '#8A5A00',
  warningFill: '#FCE8C4',
  dangerText: '#C22D2D',
  dangerFill: '#FDECEA',
  progressTrack: '#27262514',
  sheetBackground: '#F9F8F6',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

const DARK_COLORS: ThemeColors = {
  ...SHARED_COLORS,
  background: '#121211',
  surface: '#232221',
  fill: '#2E2D2B',
  border: '#3A3937',
  text: '#F9F8F6',
  textSecondary: '#B0AEA9',
  accentText: '#FF8F7F',
  accentFill: '#35201C',
  keepText: '#3DD598',
  keepFill: '#153126',
  skip: '#7A7874',
  warningText: '#FFC966',
  warningFill: '#3D3013',
  dangerText: '#FF8A8A',
  dangerFill: '#3B1D1D',
  progressTrack: '#F9F8F620',
  sheetBackground: '#1A1A19',
};

export const COLORS: Record<ColorScheme, ThemeColors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Avatar backgrounds in both schemes. The initial uses `onLightOverlay`. */
export const AVATAR_COLORS = ['#FFD8D1', '#D3EBFA', '#FCE8C4', '#D5F0DE', '#E6DDFA'] as const;

/** Colors of the illustrations and the app icon. */
export const ART_COLORS = {
  frame: '#FFFFFF',
  shadow: '#000000',
  checkmark: { fill: SHARED_COLORS.keep, stroke: SHARED_COLORS.onKeep },
  leftCard: { fill: '#FCE8C4', motif: '#E5B04F' },
  rightCard: { fill: '#D3EBFA', motif: '#74B3DA' },
  gradients: {
    accent: ['#FFB199', '#FF6B57'],
    success: ['#8BE8C1', '#1FB67A'],
    warning: ['#FFD58A', '#EE9A1C'],
    neutral: ['#C4C1BB', '#85827D'],
  },
} as const;
