import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';

import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { NoResultError } from 'kysely';

import { ApiError, LIMITS, notFound } from '@sprout/core';

import { tooLarge } from '../uploads/file-input';

function asApiError(error: FastifyError): ApiError | undefined {
  if (error instanceof ApiError) return error;
  // Deleted between the access check and the read that followed it.
  if (error instanceof NoResultError) return notFound('record');
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') return tooLarge('A JSON body', LIMITS.jsonBytes);
  if (error.statusCode === 413) return new ApiError('too_large', error.message);
  if (error.statusCode !== undefined && error.statusCode < 500)
    return new ApiError('bad_input', error.message);
  return undefined;
}

/** What may be logged of a failure. Parsers and databases quote the data that they fail on. */
export const loggable = ({ code, stack }: Error & { code?: string }): object => ({
  code,
  stack: stack?.replace(/".*"/s, '"…"'),
});

/** Answers, in the same form as any other error, a request that never got as far as a route. */
export function sendUnreadable(error: ConnectionError, socket: Socket): void {
  const { status, code, message } =
    error.code === 'ERR_HTTP_REQUEST_TIMEOUT'
      ? new ApiError('timeout', 'The request took too long to arrive')
      : new ApiError('bad_input', 'The request is not valid HTTP, or its headers are over 16 KB');
  const body = JSON.stringify({ code, message });
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${body.length}`,
  ];
  if (socket.writable) socket.write([...head, '', body].join('\r\n'));
  socket.destroy();
}

export function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply
): FastifyReply {
  let known = asApiError(error);
  if (!known) {
    // The route and not the address, which may hold what was searched for.
    const route = `${request.method} ${request.routeOptions.url}`;
    request.log.error({ route, ...loggable(error) }, 'request failed');
    known = new ApiError('server_error', 'The server could not do that. Try again.');
  }
  const { status, code, message, details } = known;
  if (status === 413) {
    // Fastify would close the connection, and a client still sending would see only a broken pipe.
    reply.header('connection', 'keep-alive');
    request.raw.resume();
  }
  if (details?.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  return reply.status(status).send({ code, message, details });
}
