import { createNoteRequestSchema, createNoteResponseSchema, idSchema } from '@shortroll/contract';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { shareParamsSchema } from '../http/params';
import { addRoute, type RouteContext } from '../http/route';
import { createNoteService } from './noteService';

export function addNoteRoutes(
  server: FastifyInstance,
  { dependencies, access }: RouteContext,
): void {
  const service = createNoteService(dependencies);

  addRoute(server, {
    method: 'POST',
    url: '/shares/:shareId/notes',
    summary: 'Add a note to a photo',
    access: access.shareMember,
    schema: { params: shareParamsSchema, body: createNoteRequestSchema },
    response: createNoteResponseSchema,
    handleRequest: ({ caller, body }) => service.createNote(caller, body),
  });

  addRoute(server, {
    method: 'DELETE',
    url: '/notes/:noteId',
    summary: 'Delete a note, as its author or as the host of its share',
    access: access.hostOrReviewer,
    schema: { params: z.object({ noteId: idSchema }) },
    handleRequest: ({ caller, params }) => service.deleteNote(caller, params.noteId),
  });
}
