/** Sets no timer for a `delayMs` of 0, so that benchmarks do not measure timer latency. */
export async function simulateDelay(delayMs: number): Promise<void> {
  if (delayMs > 0) {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
  }
}
