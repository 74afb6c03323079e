import { z } from 'zod';

/** Every error code of the API, with its HTTP status. */
export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  unauthorized: 401,
  /** The caller belongs to the share but has the wrong role for the route. */
  forbidden: 403,
  /** The resource does not exist, or belongs to another share or account. */
  not_found: 404,
  /** The request contradicts the resource's current state. */
  conflict: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
  storage_unavailable: 503,
  mail_unavailable: 503,

  invalid_sign_in_code: 404,
  /** The code is past its lifetime or already used. */
  sign_in_code_expired: 409,
  too_many_attempts: 429,

  /** For reviewers: the share is expired, revoked or deleted, or the host removed them. */
  closed: 403,
  invitation_not_found: 404,
  review_full: 409,
  /** Too many failed joins by code. Joining by link still works. */
  join_rate_limited: 429,

  preview_not_jpeg: 415,
  preview_too_large: 413,
  preview_corrupt: 422,
  previews_missing: 409,
  storage_quota_exceeded: 409,
  note_limit_reached: 409,

  pro_required: 403,
  invalid_access_code: 404,
  code_limit_reached: 409,
  invalid_receipt: 400,
  receipt_refunded: 409,
  receipt_pending: 409,
  receipt_already_used: 409,
  purchases_unavailable: 503,
  ai_quota_exceeded: 429,
} as const;
export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorCodeSchema = z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]);

/** The body of every error response. `message` is for developers; the app translates `code`. */
export const errorResponseSchema = z.object({ code: errorCodeSchema, message: z.string() });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
