import type { FastifyReply, FastifyRequest } from 'fastify';

/** HTTP clients add a default content type to a POST without a body, which Fastify would refuse. */
export async function ignoreContentTypeWithoutBody({ raw }: FastifyRequest): Promise<void> {
  const { headers } = raw;
  const hasBody = 'transfer-encoding' in headers || Number(headers['content-length']) > 0;
  if (!hasBody) {
    headers['content-type'] = undefined;
  }
}

/** Logs the route pattern and not the URL, which can contain a link token. */
export async function logResponse(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  request.log.info(
    {
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    },
    'Request completed',
  );
}
