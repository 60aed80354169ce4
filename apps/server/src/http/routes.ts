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
  type OperationName,
} from '@sprout/core';

import { sendFile, sendJson } from './answers';
import { inputReader, withSentFile } from './request-input';
import { authenticate, signInFirst } from '../accounts/sessions';
import type { StreamedFile } from '../files/streamed-file';
import type { Services } from '../kernel/context';
import { dispatch, type CallRequest } from '../wiring/dispatch';

const callRequestOf = ({ headers, ip, protocol, host }: FastifyRequest): CallRequest => ({
  token: /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1],
  role: headers['x-role']?.toString(),
  idempotencyKey: headers['idempotency-key']?.toString(),
  address: ip,
  origin: `${protocol}://${host}`,
});

/** Refuses a request with no token before its body is read. */
function needToken(
  request: FastifyRequest,
  _reply: FastifyReply,
  done: HookHandlerDoneFunction
): void {
  done(request.headers.authorization ? undefined : signInFirst());
}

/** The services for one request, whose jobs are dropped once its client has gone. */
const servicesFor = (services: Services, reply: FastifyReply): Services => ({
  ...services,
  jobs: {
    ...services.jobs,
    run: (job, input) => services.jobs.run(job, input, () => reply.raw.destroyed),
  },
});

async function dispatchWithFile(
  services: Services,
  name: OperationName,
  input: object,
  request: FastifyRequest
): Promise<unknown> {
  const call = callRequestOf(request);
  // Only a member may make the server take in a file.
  const caller = await authenticate(services.database, call, services.clock());
  if (caller.grants.length === 0) throw noAccess();
  return withSentFile(request, operations[name].uploadBytes!, async sent => {
    // An upload goes to the disk as it arrives. An import is small, and is read whole.
    const file = name === 'createUpload' ? sent : await sent.whole();
    return dispatch(services, name, { ...input, file }, call);
  });
}

/** Binds every operation of the table to its route. */
export function addOperationRoutes(app: FastifyInstance, shared: Services): void {
  for (const name of operationNames) {
    const operation: Operation = operations[name];
    const readInput = inputReader(operation);
    app.route({
      method: operation.method,
      url: operation.path,
      onRequest: operation.public ? [] : [needToken],
      async handler(request, reply) {
        reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
        const services = servicesFor(shared, reply);
        const input = readInput(request);
        const output = await (operation.uploadBytes
          ? dispatchWithFile(services, name, input, request)
          : dispatch(services, name, input, callRequestOf(request)));
        if (output === undefined) return reply.status(204).send();
        return operation.output === download
          ? sendFile(reply, output as FileData | StreamedFile)
          : sendJson(reply, output as object);
      },
    });
  }
}
