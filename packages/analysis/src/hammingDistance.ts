/** A 64-bit hash as two signed 32-bit words. */
export interface ParsedHash {
  high: number;
  low: number;
}

const CHUNK_BIT_COUNT = 11;
const CHUNK_MASK = 2 ** CHUNK_BIT_COUNT - 1;
/** A lookup table, because Hermes has no JIT and grouping may compare 500,000 pairs. */
const SET_BIT_COUNTS = Array.from(
  { length: CHUNK_MASK + 1 },
  (_, chunk) => chunk.toString(2).split('1').length - 1,
);

export function parseHash(hash: string): ParsedHash {
  return { high: parseInt(hash.slice(0, 8), 16) | 0, low: parseInt(hash.slice(8), 16) | 0 };
}

function countSetBits(word: number): number {
  return (
    SET_BIT_COUNTS[word & CHUNK_MASK]! +
    SET_BIT_COUNTS[(word >>> CHUNK_BIT_COUNT) & CHUNK_MASK]! +
    SET_BIT_COUNTS[word >>> (2 * CHUNK_BIT_COUNT)]!
  );
}

export function computeHammingDistance(a: ParsedHash, b: ParsedHash): number {
  return countSetBits(a.high ^ b.high) + countSetBits(a.low ^ b.low);
}
