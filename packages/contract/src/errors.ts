import { z } from 'zod';

export const errorCodeSchema = z.enum([
  'invalid_request',
  'unauthorized',
  'closed',
  'internal_error',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorResponseSchema = z.object({ code: errorCodeSchema, message: z.string() });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
