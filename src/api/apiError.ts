import { errorResponseSchema, type ErrorCode } from '@shortroll/contract';

export type ApiErrorCode = ErrorCode | 'network_error' | 'timeout' | 'unexpected_response';

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  /** The HTTP status, or null when no response arrived. */
  readonly status: number | null;

  constructor(code: ApiErrorCode, status: number | null, message: string) {
    super(message);
    this.code = code;
    this.status = status;
  }
}

/** A body that is not an `ErrorResponse`, such as a proxy's page, gives `unexpected_response`. */
export function createResponseError(status: number, body: unknown): ApiError {
  const result = errorResponseSchema.safeParse(body);
  return result.success
    ? new ApiError(result.data.code, status, result.data.message)
    : new ApiError('unexpected_response', status, `Unexpected response body with status ${status}`);
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
