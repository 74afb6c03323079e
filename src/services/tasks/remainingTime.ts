/** Call it with the number of unprocessed photos. Returns milliseconds, or null at first. */
export type EstimateRemainingTime = (remainingCount: number) => number | null;

const MIN_SAMPLE_COUNT = 3;
/** A longer interval means that the app was suspended or that a photo stalled. */
const MAX_SAMPLE_INTERVAL_MS = 15_000;

export function createRemainingTimeEstimator(getTime: () => number): EstimateRemainingTime {
  let previous: { time: number; remainingCount: number } | null = null;
  let sampledPhotoCount = 0;
  let sampledDurationMs = 0;

  return (remainingCount) => {
    const time = getTime();
    if (previous && time - previous.time <= MAX_SAMPLE_INTERVAL_MS) {
      sampledPhotoCount += previous.remainingCount - remainingCount;
      sampledDurationMs += time - previous.time;
    }
    previous = { time, remainingCount };
    return sampledPhotoCount < MIN_SAMPLE_COUNT
      ? null
      : (remainingCount * sampledDurationMs) / sampledPhotoCount;
  };
}
