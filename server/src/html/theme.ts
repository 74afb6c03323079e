/** The app's colours and font, for the sign-in email and the link page. */
export const LIGHT_COLORS = {
  background: '#F9F8F6',
  surface: '#FFFFFF',
  fill: '#ECEAE6',
  border: '#E6E4DF',
  text: '#272625',
  secondaryText: '#686662',
  accent: '#FF6B57',
  onAccent: '#24130F',
  accentText: '#C03E2B',
  accentFill: '#FFF0ED',
  keep: '#3DD598',
  onKeep: '#10231A',
};

export const DARK_COLORS: typeof LIGHT_COLORS = {
  ...LIGHT_COLORS,
  background: '#121211',
  surface: '#232221',
  fill: '#2E2D2B',
  border: '#3A3937',
  text: '#F9F8F6',
  secondaryText: '#B0AEA9',
  accentText: '#FF8F7F',
  accentFill: '#3D221D',
};

export const FONT_FAMILY = '-apple-system, BlinkMacSystemFont, Roboto, Segoe UI, Arial, sans-serif';
