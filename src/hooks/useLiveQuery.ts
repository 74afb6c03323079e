import { useFocusEffect } from 'expo-router';
import isDeepEqual from 'fast-deep-equal';
import { useCallback, useEffect, useState } from 'react';

import type { SqlReader } from '@/database/database';
import { watchQuery } from '@/database/watchQuery';

import type { LoadState } from './loadState';
import { useServices } from './useServices';

/**
 * Keeps the result of `query` current while the screen has focus. `query` needs a stable identity;
 * when it changes, the previous result stays until the next one has loaded.
 */
export function useLiveQuery<Data>(query: (reader: SqlReader) => Promise<Data>): LoadState<Data> {
  const { database } = useServices();
  const [state, setState] = useState<LoadState<Data>>({ status: 'loading' });

  const startWatching = useCallback(
    () =>
      watchQuery(database, query, {
        onData(data) {
          const nextState: LoadState<Data> = { status: 'loaded', data };
          setState((current) => (isDeepEqual(current, nextState) ? current : nextState));
        },
        onError: (error, retryLoad) => setState({ status: 'failed', error, retryLoad }),
      }),
    [database, query],
  );
  useFocusEffect(startWatching);

  // An empty list is watched without focus too, so that Back never reveals a stale empty state.
  const isEmptyList = isDeepEqual(state, { status: 'loaded', data: [] });
  useEffect(() => (isEmptyList ? startWatching() : undefined), [isEmptyList, startWatching]);

  return state;
}
