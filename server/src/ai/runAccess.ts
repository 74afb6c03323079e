import type { Queryable, Transaction } from '../database/database';
import { HttpError } from '../http/httpError';
import type { RunRow } from './aiTables';
import { findRun, lockRun } from './runRepository';

/** A run id from a request, with the Pro holder who sent it. */
export interface RunReference {
  runId: string;
  holderId: string;
}

function requireOwnRun(run: RunRow | undefined, holderId: string): RunRow {
  if (run?.holderId !== holderId) {
    throw new HttpError('not_found', 'runId does not identify a run of the caller');
  }
  return run;
}

export async function getOwnRun(
  database: Queryable,
  { runId, holderId }: RunReference,
): Promise<RunRow> {
  return requireOwnRun(await findRun(database, runId), holderId);
}

export async function lockOwnRun(
  transaction: Transaction,
  { runId, holderId }: RunReference,
): Promise<RunRow> {
  return requireOwnRun(await lockRun(transaction, runId), holderId);
}
