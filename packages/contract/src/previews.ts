import { z } from 'zod';

import { idSchema } from './primitives';

/**
 * `PUT` (host, 204) takes the JPEG as the raw body. Errors: `preview_not_jpeg`,
 * `preview_too_large`, `preview_corrupt`, `storage_quota_exceeded`, `storage_unavailable`,
 * `not_found` (not in the manifest), `conflict` (the share is revoked).
 *
 * `GET` (host or reviewer) returns it. Errors: `closed`, `not_found`, `storage_unavailable`.
 */
export function getPreviewPath(shareId: string, photoId: string): string {
  return `/shares/${shareId}/previews/${photoId}`;
}

/** `GET` (host or reviewer) returns the preview's thumbnail, with the same errors. */
export function getThumbnailPath(shareId: string, photoId: string): string {
  return `/shares/${shareId}/thumbnails/${photoId}`;
}

/** Response of `GET /shares/:shareId/missing-previews` (host), in manifest order. */
export const missingPreviewsSchema = z.object({ photoIds: z.array(idSchema) });
export type MissingPreviews = z.infer<typeof missingPreviewsSchema>;
