import { z } from 'zod';

import { displayNameSchema, shareCodeSchema } from './inputs';
import { idSchema, phoneSecretSchema, roundNumberSchema, timestampSchema } from './primitives';
import { reviewerShareSchema } from './shares';
import { hasInvalidCharacters } from './text';

/**
 * Body of `POST /shares/join` (anyone), with either `code` or `link`.
 * Errors: `invitation_not_found`, `closed`, `review_full`, `join_rate_limited` (by code only).
 */
export const joinRequestSchema = z
  .object({
    code: shareCodeSchema.optional(),
    link: z
      .string()
      .max(2000)
      .refine((link) => !hasInvalidCharacters(link.replace(/\r/g, '')), 'invalid_characters')
      .optional(),
    displayName: displayNameSchema,
    /**
     * A random value, such as a UUID, that the phone keeps and may use for every share. The same
     * secret gives the same reviewer and token. Without it, each call creates a reviewer.
     */
    joinSecret: phoneSecretSchema.optional(),
  })
  .refine(
    ({ code, link }) => (code === undefined) !== (link === undefined),
    'exactly one of code and link is required',
  );
export type JoinRequest = z.input<typeof joinRequestSchema>;

/** Response of `POST /shares/join`. */
export const joinResponseSchema = z.object({
  shareId: idSchema,
  reviewerId: idSchema,
  /** The reviewer's bearer token for this share. */
  deviceToken: z.string(),
  /** The highest `sequenceNumber` that the server has seen from this reviewer, or 0. */
  lastSequenceNumber: z.int().min(0),
  share: reviewerShareSchema,
});
export type JoinResponse = z.infer<typeof joinResponseSchema>;

/**
 * A reviewer in a state response. `DELETE /shares/:shareId/reviewers/:reviewerId` (host, 204)
 * removes one with their votes and notes.
 */
export const reviewerSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  joinedAt: timestampSchema,
  /** The last round that the reviewer marked as finished. */
  finishedRoundNumber: roundNumberSchema.nullable(),
});
export type Reviewer = z.infer<typeof reviewerSchema>;

/** Body of `POST /shares/:shareId/finish` (reviewer, 204). Idempotent. Errors: `closed`. */
export const finishRequestSchema = z.object({ roundNumber: roundNumberSchema });
export type FinishRequest = z.input<typeof finishRequestSchema>;
