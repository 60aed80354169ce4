import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError, LIMITS } from '@sprout/core';

import { tooLarge } from '../uploads/file-input';

function asApiError(error: FastifyError): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') return tooLarge('A JSON body', LIMITS.jsonBytes);
  if (error.statusCode === 413) return new ApiError('too_large', error.message);
  if (error.statusCode !== undefined && error.statusCode < 500)
    return new ApiError('bad_input', error.message);
  return undefined;
}

export function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply
): FastifyReply {
  let known = asApiError(error);
  if (!known) {
    // A database error's other properties quote the row, and an address may hold what was searched for.
    request.log.error(
      {
        route: `${request.method} ${request.routeOptions.url}`,
        code: error.code,
        stack: error.stack,
      },
      'request failed'
    );
    known = new ApiError('server_error', 'The server could not do that. Try again.');
  }
  const { status, code, message, details } = known;
  if (details?.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  return reply.status(status).send({ code, message, details });
}
