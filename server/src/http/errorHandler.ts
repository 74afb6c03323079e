import type { ErrorResponse } from '@shortroll/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isDatabaseUnavailableError } from '../database/database';
import { HttpError } from './httpError';

const MAX_MESSAGE_LENGTH = 500;

function convertToHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  if (isDatabaseUnavailableError(error)) {
    return new HttpError('database_unavailable', 'The database is unavailable');
  }
  if (error.statusCode === 413) {
    return new HttpError('payload_too_large', error.message);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new HttpError('invalid_request', error.message.slice(0, MAX_MESSAGE_LENGTH));
  }
  return new HttpError('internal_error', 'Internal server error');
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message } = convertToHttpError(error);
  if (statusCode >= 500) {
    request.log.error({ code, err: error }, 'Request failed');
  }
  reply.code(statusCode).send({ code, message } satisfies ErrorResponse);
}

export function handleUnknownRoute(): never {
  throw new HttpError('not_found', 'No route matches the method and path');
}
