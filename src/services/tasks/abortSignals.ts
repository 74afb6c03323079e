function createAbortError(): Error {
  return new Error('signal was aborted');
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw createAbortError();
  }
}

/** Stops waiting for `work` when `signal` is aborted. `work` itself continues. */
export function rejectOnAbort<Result>(work: Promise<Result>, signal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(createAbortError());
    signal.addEventListener('abort', handleAbort);
    if (signal.aborted) {
      handleAbort();
    }
    work.finally(() => signal.removeEventListener('abort', handleAbort)).then(resolve, reject);
  });
}

export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return rejectOnAbort(new Promise((resolve) => setTimeout(resolve, delayMs)), signal);
}
