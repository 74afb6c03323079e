import { randomInt } from 'node:crypto';

/** Digits and capitals without the look-alikes 0, O, 1, I and L. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

function generateSymbol(): string {
  return CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
}

export function generateCode(length: number): string {
  return Array.from({ length }, generateSymbol).join('');
}
