import { z } from 'zod';

import { noteSchema } from './notes';
import { hostPhotoSchema, reviewerPhotoSchema } from './photos';
import { idSchema } from './primitives';
import { reviewerSchema } from './reviewers';
import { hostShareSchema, reviewerShareSchema, shareStatusSchema } from './shares';
import { voteSchema } from './votes';

/**
 * Query of `GET /shares/:shareId/state` (host or reviewer), which returns one page of the rows that
 * changed after `sinceVersion`. Rows arrive in the order of their last change, so a vote or note
 * can arrive on an earlier page than its photo or reviewer. Errors: `closed` (reviewers only).
 */
export const stateQuerySchema = z.object({
  sinceVersion: z.coerce.number().int().min(0).default(0),
});

const statePageSchema = z.object({
  /** The `sinceVersion` of the next request. */
  version: z.int().min(0),
  /** True when another page is ready. */
  hasMore: z.boolean(),
  /** A removed photo keeps its votes and notes, which are not sent again if the photo returns. */
  removedPhotoIds: z.array(idSchema),
  votes: z.array(voteSchema),
  notes: z.array(noteSchema),
  deletedNoteIds: z.array(idSchema),
});

/** The state for the host, in every status. */
export const hostStateSchema = statePageSchema.extend({
  /** Always present, because expiry changes the status without a new version. */
  status: shareStatusSchema,
  /** Null when unchanged. */
  share: hostShareSchema.nullable(),
  photos: z.array(hostPhotoSchema),
  reviewers: z.array(reviewerSchema),
  /** These reviewers' votes are deleted too, without tombstones of their own. */
  removedReviewerIds: z.array(idSchema),
});
export type HostState = z.infer<typeof hostStateSchema>;

/** The state for a reviewer: their own votes and everyone's notes. */
export const reviewerStateSchema = statePageSchema.extend({
  /** Null when unchanged. */
  share: reviewerShareSchema.nullable(),
  /** The caller. Null when unchanged. */
  reviewer: reviewerSchema.nullable(),
  photos: z.array(reviewerPhotoSchema),
});
export type ReviewerState = z.infer<typeof reviewerStateSchema>;
