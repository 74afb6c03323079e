import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { addRoute, type RouteContext } from '../http/route';
import { selectLanguage } from '../i18n/selectLanguage';
import { renderLinkPage } from './linkPage';
import { getLinkState } from './linkService';

const STATUS_CODE_BY_LINK_STATUS = { open: 200, closed: 403, unknown: 404 };

export async function addLinkRoutes(
  server: FastifyInstance,
  { dependencies, access }: RouteContext,
): Promise<void> {
  await server.register(helmet);

  addRoute(server, {
    method: 'GET',
    url: '/r/:linkToken',
    summary: 'Get the page that a review link shows in a browser',
    access: access.anyone,
    schema: { params: z.object({ linkToken: z.string() }) },
    contentType: 'text/html; charset=utf-8',
    async handleRequest({ params, request, reply }) {
      const link = await getLinkState(dependencies, params.linkToken);
      const language = selectLanguage(request.headers['accept-language']);
      reply.code(STATUS_CODE_BY_LINK_STATUS[link.status]);
      return renderLinkPage(link, language, dependencies.settings);
    },
  });
}
