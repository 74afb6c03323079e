import { randomBytes, randomInt } from 'node:crypto';

import { SHARE_CODE_LENGTH } from '@shortroll/contract';

import type { Queryable } from '../database/database';
import { findShareBy } from './shareRepository';

/** Digits and capitals without the look-alikes 0, O, 1, I and L. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const LINK_TOKEN_BYTES = 16;

function generateSymbol(): string {
  return CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
}

/** Returns an unused share code and an independent link token. */
export async function generateInvitation(
  database: Queryable,
): Promise<{ code: string; linkToken: string }> {
  const code = Array.from({ length: SHARE_CODE_LENGTH }, generateSymbol).join('');
  if (await findShareBy(database, 'code', code)) {
    return generateInvitation(database);
  }
  return { code, linkToken: randomBytes(LINK_TOKEN_BYTES).toString('hex') };
}
