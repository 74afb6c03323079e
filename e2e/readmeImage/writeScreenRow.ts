import sharp from 'sharp';

const SCREEN_WIDTH = 390;
const SCREEN_HEIGHT = 844;
const CORNER_RADIUS = 44;
const GAP = 28;
const BACKGROUND_COLOR = '#DEDCD6';

const CORNER_MASK = Buffer.from(
  `<svg width="${SCREEN_WIDTH}" height="${SCREEN_HEIGHT}">
    <rect width="100%" height="100%" rx="${CORNER_RADIUS}"/>
  </svg>`,
);

function roundCorners(screenshot: Buffer): Promise<Buffer> {
  return sharp(screenshot)
    .resize(SCREEN_WIDTH, SCREEN_HEIGHT)
    .composite([{ input: CORNER_MASK, blend: 'dest-in' }])
    .toBuffer();
}

/** Writes `screenshots` side by side as one palette PNG. */
export async function writeScreenRow(
  screenshots: readonly Buffer[],
  outputPath: string,
): Promise<void> {
  const screens = await Promise.all(screenshots.map(roundCorners));
  const width = GAP + screens.length * (SCREEN_WIDTH + GAP);
  const height = SCREEN_HEIGHT + 2 * GAP;
  const layers = screens.map((input, index) => ({
    input,
    left: GAP + index * (SCREEN_WIDTH + GAP),
    top: GAP,
  }));
  await sharp({ create: { width, height, channels: 3, background: BACKGROUND_COLOR } })
    .composite(layers)
    .png({ palette: true, effort: 10, compressionLevel: 9 })
    .toFile(outputPath);
}
