import { Logger as WorkerLogger } from 'graphile-worker';
import type { Logger } from 'pino';

const LOG_METHOD_BY_LEVEL = {
  error: 'error',
  warning: 'warn',
  info: 'info',
  debug: 'debug',
} as const;

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger((scope) => (level, message, metadata) => {
    const error = metadata?.error;
    // graphile-worker quotes an error's text in `message`, where it would not be redacted.
    logger[LOG_METHOD_BY_LEVEL[level]]({ ...scope, err: error }, error ? 'Worker error' : message);
  });
}
