import { describe, expect, it } from 'vitest';

import { ApiError } from '@/api/apiError';

import { computeRetryDelayMs, isRetryableError } from '../retryPolicy';

describe('isRetryableError', () => {
  it.each([
    ['network_error', null, true],
    ['timeout', null, true],
    ['unexpected_response', 200, true],
    ['invalid_request', 408, true],
    ['rate_limited', 429, true],
    ['internal_error', 503, true],
    ['invalid_request', 400, false],
    ['unauthorized', 401, false],
    ['closed', 403, false],
  ] as const)('for %s with status %s returns %s', (code, status, expected) => {
    expect(isRetryableError(new ApiError(code, status, ''))).toBe(expected);
  });
});

describe('computeRetryDelayMs', () => {
  it('doubles with each failure up to one minute', () => {
    const delays = [1, 2, 3, 20].map((failureCount) => computeRetryDelayMs(failureCount, 1));

    expect(delays).toEqual([1000, 2000, 4000, 60_000]);
  });

  it('applies jitter down to half of the delay', () => {
    expect(computeRetryDelayMs(3, 0)).toBe(2000);
  });
});
