/** A 64-bit hash as two 32-bit words. */
export interface ParsedHash {
  high: number;
  low: number;
}

export function parseHash(hash: string): ParsedHash {
  return { high: parseInt(hash.slice(0, 8), 16), low: parseInt(hash.slice(8), 16) };
}

function countSetBits(word: number): number {
  let bitCount = 0;
  for (let remainder = word; remainder !== 0; remainder &= remainder - 1) {
    bitCount++;
  }
  return bitCount;
}

export function computeHammingDistance(a: ParsedHash, b: ParsedHash): number {
  return countSetBits(a.high ^ b.high) + countSetBits(a.low ^ b.low);
}
