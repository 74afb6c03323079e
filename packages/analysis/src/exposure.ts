import type { Exposure } from './measurements';
import { BYTES_PER_PIXEL, type PixelImage } from './pixelImage';
import { computeQuantile } from './statistics';

export function classifyExposure({ data }: PixelImage): Exposure {
  const values: number[] = [];
  for (let offset = 0; offset < data.length; offset += BYTES_PER_PIXEL) {
    values.push(Math.max(data[offset]!, data[offset + 1]!, data[offset + 2]!));
  }
  if (computeQuantile(values, 0.999) < 60) {
    return 'underexposed';
  }
  return computeQuantile(values, 0.01) > 200 ? 'overexposed' : 'normal';
}
