import { z } from 'zod';

import { photoIdsSchema } from './photos';
import { roundNumberSchema } from './primitives';

/**
 * Body of `POST /shares/:shareId/rounds` (host), which returns the `HostShare`. `roundNumber` is
 * the share's current round plus one, so a retry starts no further round. A new round unpublishes
 * the shortlist.
 * Errors: `conflict` (not active, or another `roundNumber`), `not_found` (a photo is not shared).
 */
export const startRoundRequestSchema = z.object({
  roundNumber: roundNumberSchema.min(2),
  photoIds: photoIdsSchema,
});
export type StartRoundRequest = z.input<typeof startRoundRequestSchema>;

/**
 * Body of `PUT /shares/:shareId/shortlist` (host). `DELETE` on that path unpublishes. Both return
 * the `HostShare`. Errors of `PUT`: `conflict` (not active), `not_found` (a photo is not shared).
 */
export const publishShortlistRequestSchema = z.object({ photoIds: photoIdsSchema });
