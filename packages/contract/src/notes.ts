import { z } from 'zod';

import { noteTextSchema } from './inputs';
import { idSchema, timestampSchema } from './primitives';

/**
 * Body of `POST /shares/:shareId/notes` (host or reviewer). Idempotent on the phone's `id`: a retry
 * neither duplicates a note nor restores a deleted one. Errors: `closed`, `not_found` (the photo is
 * not in the share), `conflict` (`id` belongs to another author), `note_limit_reached`.
 */
export const createNoteRequestSchema = z.object({
  id: idSchema.optional(),
  photoId: idSchema,
  text: noteTextSchema,
});
export type CreateNoteRequest = z.input<typeof createNoteRequestSchema>;

/** Response of `POST /shares/:shareId/notes`. */
export const createNoteResponseSchema = z.object({ id: idSchema });
export type CreateNoteResponse = z.infer<typeof createNoteResponseSchema>;

/**
 * A note in a state response. `DELETE /notes/:noteId` (the host, or the reviewer who wrote it, 204)
 * is idempotent. Errors: `closed`, `forbidden`, `not_found` (the note never arrived).
 */
export const noteSchema = z.object({
  id: idSchema,
  photoId: idSchema,
  /** The reviewer's id and display name. Both are null when the host wrote the note. */
  authorId: idSchema.nullable(),
  authorName: z.string().nullable(),
  text: z.string(),
  createdAt: timestampSchema,
});
export type Note = z.infer<typeof noteSchema>;
