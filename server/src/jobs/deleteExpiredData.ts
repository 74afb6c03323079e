import { deleteExpiredRuns } from '../ai/runDeletion';
import { deleteSignInCodes } from '../auth/authRepository';
import type { ServerDependencies } from '../dependencies';
import { deleteStalePreviews } from '../previews/previewDeletion';
import { deleteExpiredCounters } from '../rateLimits/rateLimitRepository';
import { addMilliseconds, DAY_MS } from '../time';

/** The periodic job that applies every retention period. */
export async function deleteExpiredData({
  database,
  getCurrentTime,
}: ServerDependencies): Promise<void> {
  const currentTime = getCurrentTime();
  await deleteStalePreviews(database, currentTime);
  await deleteExpiredRuns(database, currentTime);
  await deleteExpiredCounters(database, currentTime);
  // An expired code stays for a day, so that a late user is told that it expired.
  await deleteSignInCodes(database, addMilliseconds(currentTime, -DAY_MS));
}
