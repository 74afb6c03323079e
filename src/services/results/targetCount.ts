import { MAX_PHOTOS_PER_PROJECT } from '@shortroll/contract';

/** Returns null unless `text` is an integer between 1 and `MAX_PHOTOS_PER_PROJECT`. */
export function parseTargetCount(text: string): number | null {
  const count = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  return count >= 1 && count <= MAX_PHOTOS_PER_PROJECT ? count : null;
}
