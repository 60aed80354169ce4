import contentDisposition from 'content-disposition';
import type {
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  HookHandlerDoneFunction,
} from 'fastify';

import {
  download,
  noAccess,
  operationNames,
  operations,
  type FileData,
  type Operation,
} from '@sprout/core';

import { inputReader, readFile } from './request-input';
import { authenticate, signInFirst } from '../accounts/sessions';
import { Serialised } from '../db/serialised';
import type { Services } from '../kernel/context';
import { gathered } from '../files/streamed-file';
import { dispatch, type CallRequest } from '../wiring/dispatch';

const callRequestOf = ({ headers, ip }: FastifyRequest): CallRequest => ({
  token: /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1],
  role: headers['x-role']?.toString(),
  idempotencyKey: headers['idempotency-key']?.toString(),
  address: ip,
});

/** Refuses a request with no token before its body is read. */
function needToken(
  request: FastifyRequest,
  _reply: FastifyReply,
  done: HookHandlerDoneFunction
): void {
  done(request.headers.authorization ? undefined : signInFirst());
}

const sendFile = (reply: FastifyReply, { name, contentType, bytes }: FileData): FastifyReply =>
  reply
    .header('content-type', contentType)
    .header('content-disposition', contentDisposition(name))
    .header('content-security-policy', "default-src 'none'; sandbox")
    .send(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength));

function sendSerialised(reply: FastifyReply, { json, release }: Serialised<unknown>): FastifyReply {
  // By this event the system has taken all the bytes, or the connection is closed.
  if (release) reply.raw.once('finish', release);
  return reply.type('application/json; charset=utf-8').send(json);
}

/** Binds every operation of the table to its route. */
export function addOperationRoutes(app: FastifyInstance, services: Services): void {
  async function readUpload(
    request: FastifyRequest,
    maxBytes: number
  ): Promise<{ file: FileData }> {
    // Only a member may make the server hold a file in memory.
    const caller = await authenticate(services.database, callRequestOf(request), services.clock());
    if (caller.grants.length === 0) throw noAccess();
    return { file: await readFile(request, maxBytes) };
  }

  for (const name of operationNames) {
    const operation: Operation = operations[name];
    const readInput = inputReader(operation);
    app.route({
      method: operation.method,
      url: operation.path,
      onRequest: operation.public ? [] : [needToken],
      async handler(request, reply) {
        reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
        const input = operation.uploadBytes
          ? await readUpload(request, operation.uploadBytes)
          : readInput(request);
        const output = await dispatch(services, name, input, callRequestOf(request)).then(gathered);
        if (output === undefined) return reply.status(204).send();
        if (output instanceof Serialised) return sendSerialised(reply, output);
        return operation.output === download ? sendFile(reply, output as FileData) : output;
      },
    });
  }
}
