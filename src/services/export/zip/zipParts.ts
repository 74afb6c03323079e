/** jszip has no ZIP64, and many readers and receivers fail above 2 GB. */
export const MAX_PART_BYTE_COUNT = 2_000_000_000;

/** An upper bound for an entry's two headers, which hold its name up to four times. */
const ENTRY_OVERHEAD_BYTE_COUNT = 1200;

interface SizedEntry {
  byteCount: number;
}

/** Returns an upper bound for the size of an archive of `entries`. */
export function estimateZipByteCount(entries: readonly SizedEntry[]): number {
  return entries.reduce((sum, { byteCount }) => sum + byteCount + ENTRY_OVERHEAD_BYTE_COUNT, 0);
}

/** Keeps the order of `entries`, each of which must fit in a part. */
export function splitIntoParts<Entry extends SizedEntry>(entries: readonly Entry[]): Entry[][] {
  const parts: Entry[][] = [];
  let currentPart: Entry[] = [];
  let remainingByteCount = 0;
  for (const entry of entries) {
    const byteCount = estimateZipByteCount([entry]);
    if (byteCount > remainingByteCount) {
      currentPart = [];
      parts.push(currentPart);
      remainingByteCount = MAX_PART_BYTE_COUNT;
    }
    currentPart.push(entry);
    remainingByteCount -= byteCount;
  }
  return parts;
}
