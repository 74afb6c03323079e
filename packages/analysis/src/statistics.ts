export function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function interpolateValues(start: number, end: number, endWeight: number): number {
  return start + (end - start) * endWeight;
}

/** Interpolates linearly between ranks. `fraction` is 0 to 1. Returns 0 for empty `values`. */
export function computeQuantile(values: readonly number[], fraction: number): number {
  if (values.length === 0) {
    return 0;
  }
  const sorted = Float64Array.from(values).sort();
  const rank = fraction * (sorted.length - 1);
  return interpolateValues(sorted[Math.floor(rank)]!, sorted[Math.ceil(rank)]!, rank % 1);
}
