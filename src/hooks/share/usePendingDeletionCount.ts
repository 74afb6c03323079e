import { useCallback } from 'react';

import type { SqlReader } from '@/database/database';
import { listShareDeletions } from '@/database/shareDeletionRepository';

import { useAccount } from '../account/useAccount';
import { useLiveQuery } from '../useLiveQuery';

/** Counts the account's shares that await deletion on the server; signed out, every account's. */
export function usePendingDeletionCount(): number {
  const userId = useAccount()?.userId ?? null;
  const state = useLiveQuery(
    useCallback((reader: SqlReader) => listShareDeletions(reader, userId), [userId]),
  );
  return state.status === 'loaded' ? state.data.length : 0;
}
