import { MAX_PREVIEW_BYTES } from '@shortroll/contract';
import { errorCodes, type FastifyInstance, type FastifyRequest } from 'fastify';

import { HttpError } from '../http/httpError';

/** Makes every route of `scope` read its body as bytes, whatever the declared content type. */
export function acceptPreviewBodies(scope: FastifyInstance): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser(
    '*',
    { parseAs: 'buffer', bodyLimit: MAX_PREVIEW_BYTES },
    (_request, body, done) => done(null, body),
  );
  // Throwing passes the error on to the server's error handler.
  scope.setErrorHandler((error) => {
    throw error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE
      ? new HttpError('preview_too_large', `A preview must be at most ${MAX_PREVIEW_BYTES} bytes`)
      : error;
  });
}

export function getPreviewBody(request: FastifyRequest): Buffer {
  return Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
}
