import swagger from '@fastify/swagger';
import {
  errorResponseSchema,
  hostShareSchema,
  hostStateSchema,
  reviewerShareSchema,
  reviewerStateSchema,
} from '@shortroll/contract';
import type { FastifyInstance } from 'fastify';
import {
  createJsonSchemaTransform,
  createJsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import { z } from 'zod';

/** Adds `server.swagger()`, which describes every route. It serves nothing. */
export async function registerOpenApi(server: FastifyInstance): Promise<void> {
  const schemaRegistry = z
    .registry<{ id?: string }>()
    .add(errorResponseSchema, { id: 'ErrorResponse' })
    .add(hostShareSchema, { id: 'HostShare' })
    .add(hostStateSchema, { id: 'HostState' })
    .add(reviewerShareSchema, { id: 'ReviewerShare' })
    .add(reviewerStateSchema, { id: 'ReviewerState' });

  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Shortroll API', version: '1.0.0' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: createJsonSchemaTransform({ schemaRegistry }),
    transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
  });
}
