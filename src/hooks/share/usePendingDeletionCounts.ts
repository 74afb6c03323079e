import { useCallback } from 'react';

import type { SqlReader } from '@/database/database';
import { countShareDeletions, type ShareDeletionCounts } from '@/database/shareDeletionRepository';

import { useAccount } from '../account/useAccount';
import { useLiveQuery } from '../useLiveQuery';
import { useServices } from '../useServices';

/** Counts the shares that await deletion on the server. */
export function usePendingDeletionCounts(): ShareDeletionCounts {
  const { getTime } = useServices();
  const userId = useAccount()?.userId ?? null;
  const state = useLiveQuery(
    useCallback(
      (reader: SqlReader) => countShareDeletions(reader, userId, getTime()),
      [userId, getTime],
    ),
  );
  return state.status === 'loaded' ? state.data : { ownCount: 0, otherAccountCount: 0 };
}
