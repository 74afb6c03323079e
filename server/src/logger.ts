import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

import type { Settings } from './settings';

const EMAIL_PATTERN = /[^\s<>"]+@[^\s<>"]+/g;

/** Drizzle appends the query's parameters to its message, and SMTP servers quote the recipient. */
function getRedactedMessage(error: Error): string {
  const message = error instanceof DrizzleQueryError ? error.query : error.message;
  return message.replace(EMAIL_PATTERN, '[email]');
}

function serializeError(error: unknown): Record<string, unknown> | undefined {
  if (!(error instanceof Error)) {
    return undefined;
  }
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: getRedactedMessage(error),
    stack: error.stack?.replace(error.message, '').match(/(?<=^ +at ).+/gm),
    cause: serializeError(error.cause),
  };
}

/** Writes JSON lines. Log an error as `{ err }` with a fixed message, so that it is redacted. */
export function createLogger(
  level: Settings['LOG_LEVEL'],
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
