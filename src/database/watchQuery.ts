import type { Database, SqlReader } from './database';

export interface QueryObserver<Data> {
  onData(data: Data): void;
  onError(error: unknown, retryQuery: () => void): void;
}

/**
 * Runs `query` now and after each commit. Commits during a run cause one further run. Returns the
 * function that stops watching.
 */
export function watchQuery<Data>(
  database: Database,
  query: (reader: SqlReader) => Promise<Data>,
  observer: QueryObserver<Data>,
): () => void {
  let isWatching = true;
  let isRunning = false;
  let isStale = false;

  async function runQuery(): Promise<void> {
    try {
      const data = await query(database);
      if (isWatching) {
        observer.onData(data);
      }
    } catch (error) {
      if (isWatching) {
        observer.onError(error, refreshResult);
      }
    }
  }

  async function refreshResult(): Promise<void> {
    isStale = true;
    if (isRunning) {
      return;
    }
    isRunning = true;
    while (isStale && isWatching) {
      isStale = false;
      await runQuery();
    }
    isRunning = false;
  }

  const removeCommitListener = database.addCommitListener(refreshResult);
  void refreshResult();
  return () => {
    isWatching = false;
    removeCommitListener();
  };
}
