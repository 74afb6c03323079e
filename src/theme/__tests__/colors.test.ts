import { AVATAR_COLORS, COLORS, type ColorName } from '../colors';

const MIN_TEXT_CONTRAST = 4.5;

const PAGE_BACKGROUNDS: ColorName[] = ['background', 'surface', 'sheetBackground'];

const BACKGROUNDS_BY_TEXT_COLOR: [ColorName, ColorName[]][] = [
  ['text', [...PAGE_BACKGROUNDS, 'fill', 'accentFill', 'keepFill', 'warningFill', 'dangerFill']],
  ['textSecondary', [...PAGE_BACKGROUNDS, 'fill', 'accentFill']],
  ['accentText', [...PAGE_BACKGROUNDS, 'accentFill']],
  ['keepText', [...PAGE_BACKGROUNDS, 'keepFill']],
  ['warningText', [...PAGE_BACKGROUNDS, 'warningFill']],
  ['dangerText', [...PAGE_BACKGROUNDS, 'fill', 'dangerFill']],
  ['onAccent', ['accent']],
  ['onKeep', ['keep']],
  ['background', ['text', 'dangerText']],
  ['border', ['text']],
];

const COLOR_PAIRS = BACKGROUNDS_BY_TEXT_COLOR.flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => ({ text, background })),
);

/** The WCAG relative luminance of `#RRGGBB[AA]` over a gray between 0 (black) and 1 (white). */
function computeLuminance(color: string, underlyingGray: number) {
  const [red, green, blue, alpha = 1] = color.match(/\w\w/g)!.map((hex) => parseInt(hex, 16) / 255);
  const [linearRed, linearGreen, linearBlue] = [red, green, blue]
    .map((channel) => channel * alpha + underlyingGray * (1 - alpha))
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * linearRed + 0.7152 * linearGreen + 0.0722 * linearBlue;
}

function computeContrast(text: string, background: string, underlyingGray = 0) {
  const luminances = [text, background].map((color) => computeLuminance(color, underlyingGray));
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'] as const)('%s colors', (colorScheme) => {
  const colors = COLORS[colorScheme];

  it.each(COLOR_PAIRS)('$text on $background meets WCAG AA', ({ text, background }) => {
    expect(computeContrast(colors[text], colors[background])).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });
});

describe('shared colors', () => {
  const { darkOverlay, onDarkOverlay, lightOverlay, onLightOverlay } = COLORS.light;

  it('keeps text on the dark overlay readable over a white photo', () => {
    expect(computeContrast(onDarkOverlay, darkOverlay, 1)).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });

  it('keeps text on the light overlay readable over a black photo', () => {
    expect(computeContrast(onLightOverlay, lightOverlay, 0)).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });

  it.each(AVATAR_COLORS)('keeps an initial readable on avatar color %s', (avatarColor) => {
    expect(computeContrast(onLightOverlay, avatarColor)).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });
});
