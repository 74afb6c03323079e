import sharp from 'sharp';

export function createSolidImage(width: number, height: number, background = 'gray') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function createJpeg(width = 64, height = 48): Promise<Buffer> {
  return createSolidImage(width, height).jpeg().toBuffer();
}

/** Noise compresses badly, which makes the file large. */
export function createNoiseJpeg(width: number, height: number): Promise<Buffer> {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
  return sharp({ create: { width, height, channels: 3, background: 'gray', noise } })
    .jpeg()
    .toBuffer();
}
