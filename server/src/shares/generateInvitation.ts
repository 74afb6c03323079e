import { randomBytes } from 'node:crypto';

import { SHARE_CODE_LENGTH } from '@shortroll/contract';

import { generateCode } from '../access/generateCode';
import type { Queryable } from '../database/database';
import { findShareBy } from './shareRepository';

const LINK_TOKEN_BYTES = 16;

/** Returns an unused share code and an independent link token. */
export async function generateInvitation(
  database: Queryable,
): Promise<{ code: string; linkToken: string }> {
  const code = generateCode(SHARE_CODE_LENGTH);
  if (await findShareBy(database, 'code', code)) {
    return generateInvitation(database);
  }
  return { code, linkToken: randomBytes(LINK_TOKEN_BYTES).toString('hex') };
}
