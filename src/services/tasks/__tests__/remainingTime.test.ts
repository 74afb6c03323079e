import { expect, test } from 'vitest';

import { createRemainingTimeEstimator } from '../remainingTime';

/** Returns the estimate after the last sample. */
function estimateFromSamples(samples: { time: number; remainingCount: number }[]) {
  let currentTime = 0;
  const estimateRemainingTime = createRemainingTimeEstimator(() => currentTime);
  return samples
    .map(({ time, remainingCount }) => {
      currentTime = time;
      return estimateRemainingTime(remainingCount);
    })
    .at(-1);
}

test('returns null until three photos are processed', () => {
  const estimate = estimateFromSamples([
    { time: 0, remainingCount: 100 },
    { time: 1000, remainingCount: 98 },
  ]);

  expect(estimate).toBeNull();
});

test('extrapolates the mean time per photo', () => {
  const estimate = estimateFromSamples([
    { time: 0, remainingCount: 100 },
    { time: 2000, remainingCount: 90 },
  ]);

  expect(estimate).toBe(18_000);
});

test('ignores an interval in which the app was suspended', () => {
  const estimate = estimateFromSamples([
    { time: 0, remainingCount: 100 },
    { time: 2000, remainingCount: 90 },
    { time: 600_000, remainingCount: 89 },
  ]);

  expect(estimate).toBe(17_800);
});
