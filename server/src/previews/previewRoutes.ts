import { missingPreviewsSchema } from '@shortroll/contract';
import type { FastifyInstance } from 'fastify';

import { HttpError } from '../http/httpError';
import { photoParamsSchema, shareParamsSchema } from '../http/params';
import { addRoute, type RouteContext } from '../http/route';
import { acceptPreviewBodies, getPreviewBody } from './previewBody';
import { PREVIEW_VARIANTS } from './previewKeys';
import { createPreviewService } from './previewService';

export function addPreviewRoutes(
  server: FastifyInstance,
  { dependencies, access }: RouteContext,
): void {
  const service = createPreviewService(dependencies);
  acceptPreviewBodies(server);

  addRoute(server, {
    method: 'PUT',
    url: '/shares/:shareId/previews/:photoId',
    summary: 'Upload a preview, with the JPEG as the request body',
    access: access.shareHost,
    schema: { params: photoParamsSchema },
    handleRequest: ({ caller, params, request }) =>
      service.uploadPreview(caller, params.photoId, getPreviewBody(request)),
  });

  addRoute(server, {
    method: 'GET',
    url: '/shares/:shareId/missing-previews',
    summary: 'List the photos whose preview has not arrived',
    access: access.shareHost,
    schema: { params: shareParamsSchema },
    response: missingPreviewsSchema,
    handleRequest: ({ caller }) => service.listMissingPreviews(caller.share.id),
  });

  for (const variant of PREVIEW_VARIANTS) {
    addRoute(server, {
      method: 'GET',
      url: `/shares/:shareId/${variant}s/:photoId`,
      summary: `Download a ${variant}`,
      access: access.shareMember,
      schema: { params: photoParamsSchema },
      contentType: 'image/jpeg',
      async handleRequest({ caller: { previewId }, params, request, reply }) {
        if (previewId === null) {
          throw new HttpError('not_found', `photoId ${params.photoId} has no preview in the share`);
        }
        const etag = `"${previewId}"`;
        const isCached = request.headers['if-none-match'] === etag;
        const contents = isCached ? undefined : await service.readPreview(previewId, variant);
        // `no-cache` makes an HTTP cache revalidate, so that every use is authorised.
        reply.code(isCached ? 304 : 200).headers({ etag, 'cache-control': 'private, no-cache' });
        return contents;
      },
    });
  }
}
