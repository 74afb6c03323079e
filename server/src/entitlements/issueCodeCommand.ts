import { parseArgs } from 'node:util';

import { DEFAULT_REDEEM_LIMIT, formatAccessCode } from '@shortroll/contract';
import { z } from 'zod';

import { connectDatabase } from '../database/database';
import { createLogger } from '../logger';
import { parseSettings } from '../settings';
import { issueAccessCode } from './entitlementRepository';

const redeemLimitSchema = z.coerce.number().pipe(z.int32().min(1)).default(DEFAULT_REDEEM_LIMIT);
const logger = createLogger('error', process.stderr);

function parseRedeemLimit(): number {
  const { limit } = parseArgs({ options: { limit: { type: 'string' } } }).values;
  const result = redeemLimitSchema.safeParse(limit);
  if (!result.success) {
    throw new Error(`--limit must be a positive integer, received ${limit}`);
  }
  return result.data;
}

async function runCommand(): Promise<void> {
  const redeemLimit = parseRedeemLimit();
  const database = connectDatabase(parseSettings(process.env), logger);
  try {
    const accessCode = await issueAccessCode(database, redeemLimit);
    process.stdout.write(`${formatAccessCode(accessCode)}\n`);
  } finally {
    await database.$client.end();
  }
}

try {
  await runCommand();
} catch (error) {
  logger.error({ err: error }, 'No access code was issued');
  process.exitCode = 1;
}
