import { addMilliseconds, DAY_MS } from '../time';

/** Returns the UTC date of `time` as YYYY-MM-DD. */
export function getQuotaDay(time: Date): string {
  return time.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function getQuotaResetTime(quotaDay: string): Date {
  return addMilliseconds(new Date(quotaDay), DAY_MS);
}
