import { z } from 'zod';

import { hostHintSchema } from './inputs';
import { MAX_PHOTOS_PER_PROJECT } from './limits';
import { idSchema, indexSchema } from './primitives';

export const aiSuggestionSchema = z.enum(['keep', 'skip', 'none']);
export type AiSuggestion = z.infer<typeof aiSuggestionSchema>;

export const photoIdsSchema = z.array(idSchema).min(1).max(MAX_PHOTOS_PER_PROJECT);

const manifestPhotoSchema = z.object({
  photoId: idSchema,
  sortIndex: indexSchema,
  sceneIndex: indexSchema.default(0),
  /** Capture time relative to the first photo. The absolute time stays on the phone. */
  captureOffsetMs: z.int().nullable().default(null),
  hostHint: hostHintSchema.default(''),
  aiSuggestion: aiSuggestionSchema.nullable().default(null),
  /** A reason code such as `blurry`, which each reviewer's app translates. */
  aiReason: z
    .string()
    .regex(/^\w{1,60}$/)
    .nullable()
    .default(null),
});
export type ManifestPhoto = z.infer<typeof manifestPhotoSchema>;

export const manifestSchema = z
  .array(manifestPhotoSchema)
  .min(1)
  .max(MAX_PHOTOS_PER_PROJECT)
  .refine(
    (photos) => new Set(photos.map((photo) => photo.photoId)).size === photos.length,
    'photoId values must be unique',
  );

/**
 * Body of `PUT /shares/:shareId/photos` (host, 204): the whole manifest. The server stores the
 * difference, so one call adds, drops, reorders and edits hints. A dropped photo loses its preview
 * and keeps its votes and notes. Reviewers see an added photo once its preview has arrived.
 */
export const replaceManifestRequestSchema = z.object({ photos: manifestSchema });

/** A photo in the host's state. */
export const hostPhotoSchema = z.object({
  photoId: idSchema,
  sortIndex: indexSchema,
  hostHint: z.string(),
  aiSuggestion: aiSuggestionSchema.nullable(),
  aiReason: z.string().nullable(),
  hasPreview: z.boolean(),
});
export type HostPhoto = z.infer<typeof hostPhotoSchema>;

/** A photo in a reviewer's state. The AI fields are null unless the share's `showAi` is on. */
export const reviewerPhotoSchema = z.object({
  photoId: idSchema,
  /** Sort key of this reviewer's balanced order. It never changes, and it can have gaps. */
  orderIndex: z.int().min(0),
  /** Sort key of the host's gallery order. */
  sortIndex: indexSchema,
  sceneIndex: indexSchema,
  /** Both URLs are relative to the API's address and need the bearer token. */
  previewUrl: z.string(),
  thumbnailUrl: z.string(),
  /** The preview's size in pixels. */
  width: z.int(),
  height: z.int(),
  hostHint: z.string(),
  aiSuggestion: aiSuggestionSchema.nullable(),
  aiReason: z.string().nullable(),
});
export type ReviewerPhoto = z.infer<typeof reviewerPhotoSchema>;
