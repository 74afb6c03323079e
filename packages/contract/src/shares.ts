import { z } from 'zod';

import { expiryDaysSchema, titleSchema } from './inputs';
import { DEFAULT_EXPIRY_DAYS } from './limits';
import { manifestSchema } from './photos';
import { idSchema, roundNumberSchema, timestampSchema } from './primitives';

export const shareStatusSchema = z.enum(['uploading', 'active', 'revoked', 'expired']);
export type ShareStatus = z.infer<typeof shareStatusSchema>;

/**
 * Body of `POST /shares` (host), which returns the `HostShare` as `uploading`. The phone generates
 * `id`. A repeated `id` or `projectId` returns the account's existing share unchanged.
 * Errors: `conflict` (`id` belongs to another account), `storage_quota_exceeded`.
 */
export const createShareRequestSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  title: titleSchema,
  /** Counted from activation. */
  expiryDays: expiryDaysSchema.default(DEFAULT_EXPIRY_DAYS),
  showAi: z.boolean().default(false),
  photos: manifestSchema,
});
export type CreateShareRequest = z.input<typeof createShareRequestSchema>;

/**
 * Body of `PATCH /shares/:shareId` (host), which returns the `HostShare`. `expiryDays` counts from
 * now. It makes an expired share `active` again under the same code and link, or `uploading` when
 * its previews have been deleted.
 */
export const updateShareRequestSchema = z
  .object({ title: titleSchema, showAi: z.boolean(), expiryDays: expiryDaysSchema })
  .partial();
export type UpdateShareRequest = z.input<typeof updateShareRequestSchema>;

/** The share as reviewers see it. */
export const reviewerShareSchema = z.object({
  id: idSchema,
  title: z.string(),
  showAi: z.boolean(),
  expiresAt: timestampSchema,
  roundNumber: roundNumberSchema,
  /** The photos that the current round asks about again. Empty in round 1. */
  roundPhotoIds: z.array(idSchema),
  /** The published shortlist in the host's order, or null when none is published. */
  shortlistPhotoIds: z.array(idSchema).nullable(),
});
export type ReviewerShare = z.infer<typeof reviewerShareSchema>;

/**
 * The share as its host sees it. Also the response of these host routes, which take no body:
 *
 * - `POST /shares/:shareId/activate`: `uploading` to `active`. Idempotent.
 *   Errors: `previews_missing`, `conflict` (revoked).
 * - `POST /shares/:shareId/revoke`: to `revoked`; deletes the previews. Idempotent.
 * - `POST /shares/:shareId/reopen`: `revoked` to `uploading` with a new code and link, which
 *   returning reviewers must join with. Any other status is left unchanged.
 * - `POST /shares/:shareId/rotate`: a new code and link. Reviewers who have joined keep access.
 *
 * These host routes answer 204:
 *
 * - `DELETE /shares/:shareId/previews` cancels the upload: it deletes every preview and leaves the
 *   share `revoked`. To cancel only added photos, replace the manifest without them.
 * - `DELETE /shares/:shareId` deletes the share. `not_found` means that it is already gone.
 */
export const hostShareSchema = reviewerShareSchema.extend({
  projectId: idSchema,
  status: shareStatusSchema,
  code: z.string(),
  link: z.string(),
});
export type HostShare = z.infer<typeof hostShareSchema>;
