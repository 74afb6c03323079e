import {
  aiQuotaSchema,
  aiRunSchema,
  createAiRunRequestSchema,
  idSchema,
} from '@shortroll/contract';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { createProHolderPolicy } from '../entitlements/proHolderPolicy';
import { addRoute, type RouteContext } from '../http/route';
import { acceptPreviewBodies, getPreviewBody } from '../previews/previewBody';
import { createAiService } from './aiService';
import { uploadRunPreview } from './runPreviewUpload';

const runParamsSchema = z.object({ runId: idSchema });

export function addAiRoutes(server: FastifyInstance, context: RouteContext): void {
  const service = createAiService(context.dependencies);
  const access = createProHolderPolicy(context);

  addRoute(server, {
    method: 'POST',
    url: '/ai/review',
    summary: 'Start a cloud AI run',
    access,
    schema: { body: createAiRunRequestSchema },
    response: aiRunSchema,
    statusCode: 202,
    handleRequest: ({ caller, body }) => service.startRun(caller, body),
  });

  addRoute(server, {
    method: 'GET',
    url: '/ai/review/:runId',
    summary: "Get a run's progress and, once it has ended, its hints",
    access,
    schema: { params: runParamsSchema },
    response: aiRunSchema,
    handleRequest: ({ caller: { holderId }, params: { runId } }) =>
      service.getRun({ runId, holderId }),
  });

  addRoute(server, {
    method: 'POST',
    url: '/ai/review/:runId/finish-uploads',
    summary: 'Fail and refund the photos of a run whose preview has not arrived',
    access,
    schema: { params: runParamsSchema },
    response: aiRunSchema,
    handleRequest: ({ caller: { holderId }, params: { runId } }) =>
      service.finishUploads({ runId, holderId }),
  });

  addRoute(server, {
    method: 'POST',
    url: '/ai/review/:runId/cancel',
    summary: 'Cancel a run, delete its previews and refund the photos that are not measured',
    access,
    schema: { params: runParamsSchema },
    response: aiRunSchema,
    handleRequest: ({ caller: { holderId }, params: { runId } }) =>
      service.cancelRun({ runId, holderId }),
  });

  addRoute(server, {
    method: 'GET',
    url: '/ai/quota',
    summary: "Get the day's remaining cloud AI quota",
    access,
    response: aiQuotaSchema,
    handleRequest: ({ caller }) => service.getQuota(caller.holderId),
  });

  addRoute(server, {
    method: 'DELETE',
    url: '/ai/cloud-data',
    summary: 'Delete every run of the Pro holder, with its previews and hints',
    access,
    handleRequest: ({ caller }) => service.deleteCloudData(caller.holderId),
  });
}

/** A separate route group, because it replaces the JSON body parser. */
export function addAiPreviewRoutes(server: FastifyInstance, context: RouteContext): void {
  acceptPreviewBodies(server);

  addRoute(server, {
    method: 'PUT',
    url: '/ai/review/:runId/previews/:photoId',
    summary: 'Upload a preview for a run, with the JPEG as the request body',
    access: createProHolderPolicy(context),
    schema: { params: runParamsSchema.extend({ photoId: idSchema }) },
    handleRequest: ({ caller: { holderId }, params: { runId, photoId }, request }) =>
      uploadRunPreview(context.dependencies, { runId, holderId }, photoId, getPreviewBody(request)),
  });
}
