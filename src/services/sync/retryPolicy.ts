import { ApiError } from '@/api/apiError';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * True for network errors, timeouts, 408, 429 and 5xx, and for a response that did not come from
 * the API, such as a captive portal's page. False when the API has rejected the request.
 */
export function isRetryableError(error: unknown): boolean {
  if (!(error instanceof ApiError)) {
    return false;
  }
  const { code, status } = error;
  if (status === null || code === 'unexpected_response') {
    return true;
  }
  return status === 408 || status === 429 || status >= 500;
}

/**
 * Doubles with each failure. `randomFraction` (0 to 1) selects 50% to 100% of that delay, so that
 * phones which failed together do not retry together.
 */
export function computeRetryDelayMs(failureCount: number, randomFraction: number): number {
  const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return (delayMs * (1 + randomFraction)) / 2;
}
