import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import { ART_COLORS, COLORS } from '../src/theme/colors';

const IMAGE_SIZE = 1024;

/** Android shows at least the central 66 of an adaptive icon's 108 units. */
const ADAPTIVE_ICON_SCALE = 0.66;

const [GRADIENT_START, GRADIENT_END] = ART_COLORS.gradients.accent;

const HEART_PATH = `M-10 108C-70 68-120 24-120-36C-120-76-90-104-56-104C-31-104-11-90 0-70
  C11-90 31-104 56-104C90-104 120-76 120-36C120 24 70 68 10 108Q0 114-10 108Z`;
const MOUNTAINS_PATH = `M-166 112-84 12Q-66-9-48 12L36 118 74 78Q90 62 106 78L166 142V190
  Q166 228 128 228H-128Q-166 228-166 190Z`;

interface LogoColors {
  leftCard: string;
  rightCard: string;
  frontCard: string;
  frontOutline: string;
  motif: string;
}

function drawCard(attributes: string): string {
  return `<rect x="-200" y="-262" width="400" height="524" rx="68" ${attributes}/>`;
}

/** Three fanned photo cards centered in the image. The front one shows a heart above mountains. */
function drawLogo(scale: number, colors: LogoColors): string {
  return `<g transform="translate(512 500) scale(${scale})">
    ${drawCard(`transform="translate(-168 44) rotate(-14) scale(0.86)" fill="${colors.leftCard}"`)}
    ${drawCard(`transform="translate(168 44) rotate(14) scale(0.86)" fill="${colors.rightCard}"`)}
    ${drawCard(`stroke="${colors.frontOutline}" stroke-width="44" fill="none"`)}
    ${drawCard(`fill="${colors.frontCard}"`)}
    <path fill="${colors.motif}" transform="translate(44 -116) scale(0.78)" d="${HEART_PATH}"/>
    <path fill="${colors.motif}" d="${MOUNTAINS_PATH}"/>
  </g>`;
}

const COLORS_ON_ACCENT: LogoColors = {
  leftCard: ART_COLORS.leftCard.fill,
  rightCard: ART_COLORS.rightCard.fill,
  frontCard: ART_COLORS.frame,
  frontOutline: COLORS.light.accent,
  motif: COLORS.light.accent,
};

const SVG_CONTENT_BY_NAME = {
  icon: `<rect width="100%" height="100%" fill="${COLORS.light.accent}"/>${drawLogo(1, COLORS_ON_ACCENT)}`,
  'adaptive-icon': drawLogo(ADAPTIVE_ICON_SCALE, COLORS_ON_ACCENT),
  'adaptive-icon-monochrome': `
    <mask id="logo">${drawLogo(ADAPTIVE_ICON_SCALE, { leftCard: 'white', rightCard: 'white', frontCard: 'white', frontOutline: 'black', motif: 'black' })}</mask>
    <rect width="100%" height="100%" fill="white" mask="url(#logo)"/>`,
  'splash-icon': `
    <linearGradient id="gradient" x2="0.6" y2="1">
      <stop stop-color="${GRADIENT_START}"/><stop offset="1" stop-color="${GRADIENT_END}"/>
    </linearGradient>
    ${drawLogo(1.1, { ...COLORS_ON_ACCENT, frontCard: 'url(#gradient)', frontOutline: ART_COLORS.frame, motif: ART_COLORS.frame })}`,
};

for (const [name, content] of Object.entries(SVG_CONTENT_BY_NAME)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}">${content}</svg>`;
  const outputPath = fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url));
  // The App Store rejects an icon that has an alpha channel.
  await sharp(Buffer.from(svg))
    .flatten(name === 'icon')
    .png()
    .toFile(outputPath);
  console.log(`Wrote ${outputPath}`);
}
