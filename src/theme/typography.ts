export const FONT_WEIGHTS = {
  regular: '400',
  medium: '500',
  semibold: '600',
  bold: '700',
} as const;

export const TYPOGRAPHY = {
  title: { fontSize: 32, lineHeight: 38, fontWeight: FONT_WEIGHTS.bold, letterSpacing: -0.8 },
  heading: { fontSize: 24, lineHeight: 30, fontWeight: FONT_WEIGHTS.bold, letterSpacing: -0.5 },
  label: { fontSize: 17, lineHeight: 22, fontWeight: FONT_WEIGHTS.semibold, letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 22, fontWeight: FONT_WEIGHTS.regular },
  small: { fontSize: 14, lineHeight: 19, fontWeight: FONT_WEIGHTS.regular },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: FONT_WEIGHTS.regular },
} as const;

export type FontWeightName = keyof typeof FONT_WEIGHTS;
export type TextVariant = keyof typeof TYPOGRAPHY;

export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  title: 1.3,
  heading: 1.3,
  label: 1.5,
  body: 1.5,
  small: 1.5,
  caption: 1.5,
};
