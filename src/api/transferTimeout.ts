import type { TransferRequest } from '@/platform';

import { ApiError } from './apiError';

const INACTIVITY_TIMEOUT_MS = 30_000;

/** Aborts the transfer with `signal` or when it stops progressing. Rejects with `ApiError`. */
export async function runWithInactivityTimeout<Result>(
  signal: AbortSignal,
  runTransfer: (controls: Pick<TransferRequest, 'signal' | 'onProgress'>) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  let timer = setTimeout(abortTransfer, INACTIVITY_TIMEOUT_MS);
  signal.addEventListener('abort', abortTransfer);
  if (signal.aborted) {
    abortTransfer();
  }
  try {
    return await runTransfer({
      signal: controller.signal,
      onProgress() {
        clearTimeout(timer);
        timer = setTimeout(abortTransfer, INACTIVITY_TIMEOUT_MS);
      },
    });
  } catch (error) {
    const isTimeout = controller.signal.aborted && !signal.aborted;
    throw new ApiError(isTimeout ? 'timeout' : 'network_error', null, String(error));
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortTransfer);
  }
}
