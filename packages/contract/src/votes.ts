import { z } from 'zod';

import { MAX_VOTES_PER_BATCH } from './limits';
import { idSchema, roundNumberSchema, timestampSchema } from './primitives';

export const voteValueSchema = z.enum(['keep', 'skip']);
export type VoteValue = z.infer<typeof voteValueSchema>;

/** The maximum leaves room for the numbers that the server assigns after it. */
const sequenceNumberSchema = z
  .int()
  .min(1)
  .max(2 ** 52);

/**
 * Body of `PUT /shares/:shareId/votes/:photoId` (reviewer, 204). Only a higher `sequenceNumber`
 * replaces the stored vote; a lower or equal one is acknowledged and ignored.
 * Errors: `closed`, `not_found` (the photo is not in the share).
 */
export const voteRequestSchema = z.object({
  /** Null retracts the vote. */
  value: voteValueSchema.nullable(),
  /** Counts the reviewer's actions in the share. Defaults to the highest so far plus one. */
  sequenceNumber: sequenceNumberSchema.optional(),
  /** The share's round when the reviewer acted. Defaults to the current round. */
  roundNumber: roundNumberSchema.optional(),
});
export type VoteRequest = z.input<typeof voteRequestSchema>;

/** Body of `POST /shares/:shareId/votes` (reviewer): several votes at once. Errors: `closed`. */
export const voteBatchRequestSchema = z.object({
  votes: z
    .array(voteRequestSchema.extend({ photoId: idSchema, sequenceNumber: sequenceNumberSchema }))
    .min(1)
    .max(MAX_VOTES_PER_BATCH),
});
export type VoteBatchRequest = z.input<typeof voteBatchRequestSchema>;

/** Response of `POST /shares/:shareId/votes`. Lists the photos that are not in the share. */
export const voteBatchResponseSchema = z.object({ rejectedPhotoIds: z.array(idSchema) });
export type VoteBatchResponse = z.infer<typeof voteBatchResponseSchema>;

/** A vote in a state response. A null `value` is the tombstone of a retracted vote. */
export const voteSchema = z.object({
  photoId: idSchema,
  reviewerId: idSchema,
  value: voteValueSchema.nullable(),
  sequenceNumber: z.int(),
  roundNumber: roundNumberSchema,
  updatedAt: timestampSchema,
});
export type Vote = z.infer<typeof voteSchema>;
