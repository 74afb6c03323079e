import { errorResponseSchema } from '@shortroll/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { AccessPolicies, AccessPolicy } from '../access/accessPolicies';
import type { ServerDependencies } from '../dependencies';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: AccessPolicy<unknown>;
  }
}

export interface RouteContext {
  dependencies: ServerDependencies;
  access: AccessPolicies;
}

interface RouteDefinition<Caller, Params, Query, Body, Result> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  summary: string;
  access: AccessPolicy<Caller>;
  schema?: { params?: z.ZodType<Params>; querystring?: z.ZodType<Query>; body?: z.ZodType<Body> };
  /** The JSON response. Fields that the schema does not list are never sent. */
  response?: z.ZodType<Result>;
  /** The media type of a response that is not JSON. */
  contentType?: string;
  /** Defaults to 200, or to 204 for a route with neither `response` nor `contentType`. */
  statusCode?: number;
  /** Exempts the route from the request rate limit, which needs the database. */
  rateLimit?: false;
  handleRequest(input: {
    caller: Caller;
    params: Params;
    query: Query;
    body: Body;
    request: FastifyRequest;
    reply: FastifyReply;
  }): Promise<NoInfer<Result>>;
}

function describeNonJsonResponse(contentType: string | undefined): unknown {
  return contentType ? { content: { [contentType]: { schema: z.unknown() } } } : z.undefined();
}

/** Adds a route. Its access policy runs before the body is read. */
export function addRoute<Caller, Params, Query, Body, Result>(
  server: FastifyInstance,
  route: RouteDefinition<Caller, Params, Query, Body, Result>,
): void {
  const { access, response, contentType } = route;
  const statusCode = route.statusCode ?? (response || contentType ? 200 : 204);
  const callers = new WeakMap<FastifyRequest, Caller>();

  server.route({
    method: route.method,
    url: route.url,
    config: { access, rateLimit: route.rateLimit },
    schema: {
      ...route.schema,
      summary: route.summary,
      description: `Caller: ${access.description}.`,
      security: access.requiresToken ? [{ bearerToken: [] }] : [],
      response: {
        [statusCode]: response ?? describeNonJsonResponse(contentType),
        default: errorResponseSchema,
      },
    },
    async onRequest(request) {
      callers.set(request, await access.authorizeRequest(request));
    },
    async handler(request, reply) {
      const result = await route.handleRequest({
        caller: callers.get(request) as Caller,
        // Fastify has replaced these three with the output of `route.schema`.
        params: request.params as Params,
        query: request.query as Query,
        body: request.body as Body,
        request,
        reply: reply.code(statusCode).header('cache-control', 'no-store'),
      });
      return contentType ? reply.type(contentType).send(result) : reply.send(result);
    },
  });
}
