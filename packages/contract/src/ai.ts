import { z } from 'zod';

import { aiSuggestionSchema, photoIdsSchema } from './photos';
import { idSchema, timestampSchema } from './primitives';

const countSchema = z.int().min(0);
const scoreSchema = z.number().min(0).max(1);

/**
 * Body of `POST /ai/review` (Pro holder, 202 with the run), which reserves quota for every photo.
 * Errors: `ai_quota_exceeded` (over the limit of a run or of the day), `rate_limited`, `not_found`
 * (`shareId` is not the caller's), `conflict` (`runId` is another holder's).
 */
export const createAiRunRequestSchema = z
  .object({
    /** A retry with the same id returns the existing run and reserves nothing. */
    runId: idSchema.optional(),
    /** Defaults to every photo of the share. */
    photoIds: photoIdsSchema
      .refine((ids) => new Set(ids).size === ids.length, 'photoIds must be unique')
      .optional(),
    /** If this share is active, the run reads its previews in place of uploads. */
    shareId: idSchema.optional(),
    /** Proves the ownership of `shareId` when the bearer token is an entitlement token. */
    sessionToken: z.string().max(200).optional(),
    /**
     * Capture times by `photoId`, from any common origin. Defaults to those of the share. A photo
     * without one joins no group.
     */
    captureOffsetsMs: z.record(idSchema, z.int()).optional(),
  })
  .refine((request) => request.photoIds ?? request.shareId, 'photoIds or shareId is required');
export type CreateAiRunRequest = z.infer<typeof createAiRunRequestSchema>;

/** `CloudMeasurements` of `@shortroll/analysis`. */
const cloudMeasurementsSchema = z.object({
  source: z.literal('cloud'),
  blurScore: scoreSchema,
  perceptualHash: z.string(),
  faceCount: countSchema,
  closedEyeFaceCount: countSchema,
  smilingFaceCount: countSchema,
  faceBlurScore: scoreSchema.nullable(),
  exposure: z.enum(['normal', 'underexposed', 'overexposed']),
});

const aiHintSchema = z.object({
  photoId: idSchema,
  blurScore: scoreSchema,
  faceCount: countSchema,
  /** The `photoId` of the group's earliest photo in this run. */
  similarGroup: z.string().nullable(),
  suggestion: aiSuggestionSchema,
  /** A reason code such as `blurry`, which the app translates. */
  reason: z.string().nullable(),
  /** Lets the app derive groups across several runs. */
  measurements: cloudMeasurementsSchema,
});
export type AiHint = z.infer<typeof aiHintSchema>;

/**
 * Response of `POST /ai/review` and of these routes (the run's Pro holder; error `not_found`):
 *
 * - `GET /ai/review/:runId`.
 * - `POST /ai/review/:runId/finish-uploads` fails the photos whose preview is still missing.
 * - `POST /ai/review/:runId/cancel` fails every photo that is not measured yet.
 *
 * Both `POST` routes leave a run that has ended unchanged. A failed photo is refunded.
 */
export const aiRunSchema = z.object({
  runId: idSchema,
  /** `completed` once every photo is measured or failed. 24 hours of inactivity cancel a run. */
  status: z.enum(['running', 'completed', 'cancelled']),
  photoCount: countSchema,
  measuredCount: countSchema,
  /** The photos that need an upload, in the order of the request. */
  missingPhotoIds: z.array(idSchema),
  failedPhotoIds: z.array(idSchema),
  /** Empty while the run is `running`, then one for each measured photo. */
  hints: z.array(aiHintSchema),
});
export type AiRun = z.infer<typeof aiRunSchema>;

/**
 * `PUT` (the run's Pro holder, 204) takes the JPEG as the raw body and queues the photo. A repeated
 * upload changes nothing. Errors: `preview_not_jpeg`, `preview_too_large`, `preview_corrupt`,
 * `storage_unavailable`, `not_found`, `conflict` (the photo has failed or was cancelled).
 */
export function getAiPreviewPath(runId: string, photoId: string): string {
  return `/ai/review/${runId}/previews/${photoId}`;
}

/** Response of `GET /ai/quota` (Pro holder). */
export const aiQuotaSchema = z.object({
  remainingCount: countSchema,
  /** The next midnight in UTC. */
  resetsAt: timestampSchema,
});
export type AiQuota = z.infer<typeof aiQuotaSchema>;
