import { z } from 'zod';

import { emailSchema, signInCodeSchema } from './inputs';
import { LANGUAGES } from './language';
import { idSchema } from './primitives';

/**
 * Body of `POST /auth/request` (anyone, 204). Emails a code that replaces the previous one.
 * Errors: `rate_limited`, `mail_unavailable`.
 */
export const signInCodeRequestSchema = z.object({
  email: emailSchema,
  language: z.enum(LANGUAGES).default('en'),
});
export type SignInCodeRequest = z.input<typeof signInCodeRequestSchema>;

/**
 * Body of `POST /auth/verify` (anyone).
 * Errors: `invalid_sign_in_code`, `sign_in_code_expired`, `too_many_attempts`.
 */
export const verifyCodeRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });
export type VerifyCodeRequest = z.input<typeof verifyCodeRequestSchema>;

/**
 * Response of `POST /auth/verify`. `token` is the host's bearer token, also for these routes, which
 * take no body and answer 204: `POST /auth/sign-out`, `DELETE /account/cloud-data` (every share
 * with its previews, votes and notes) and `DELETE /account`.
 */
export const sessionSchema = z.object({ token: z.string(), userId: idSchema });
export type Session = z.infer<typeof sessionSchema>;
