import { STATUS_BY_ERROR_CODE, type ErrorCode } from '@shortroll/contract';

/** An error whose `code` and `message` are sent to the caller. */
export class HttpError extends Error {
  override readonly name = 'HttpError';
  readonly code: ErrorCode;
  readonly statusCode: number;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
    this.statusCode = STATUS_BY_ERROR_CODE[code];
  }
}
