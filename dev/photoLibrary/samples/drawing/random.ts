import { createHash } from 'node:crypto';

export interface Random {
  getNumber(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** A linear congruential generator, so that equal seeds draw equal pictures. */
export function createRandom(seed: string): Random {
  let state = createHash('sha256').update(seed).digest().readUInt32LE();

  function getNumber(min: number, max: number): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return min + (max - min) * (state / 2 ** 32);
  }

  return { getNumber, pickItem: (items) => items[Math.floor(getNumber(0, items.length))]! };
}
