import { isUtf8 } from 'node:buffer';

import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import Fastify, { type FastifyInstance } from 'fastify';

import { badField, HOUR_MS, LIMITS, notFound } from '@sprout/core';

import { loggable, sendError, sendUnreadable } from './errors';
import { addHealthRoute } from './health';
import { openApiDocument } from './openapi';
import { addOperationRoutes } from './routes';
import { serveWebApp } from './web-app';
import manifest from '../../../../package.json';
import type { Services } from '../kernel/context';
import { tidy } from '../wiring/tidy';

export interface HttpSettings {
  /** The folder of the web build. Without it, only the API is served. */
  webRoot?: string | undefined;
  /** The proxy whose forwarded address is believed. */
  trustProxy?: string | false | undefined;
  /** Logs failures, and never a request's address, headers or body. */
  logger?: boolean | { stream: { write(line: string): void } };
}

const REQUEST_TIMEOUT_MS = 10 * 60_000;

/** Several writes have no input, and clients send those with a JSON content type all the same. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, body, done) => {
      if (body.length === 0) done(null, {});
      // Decoding would put a replacement mark in place of each letter of another encoding.
      else if (!isUtf8(body)) done(badField('body', 'Must be UTF-8'));
      else parse(request, body.toString(), done);
    }
  );
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (_request, body, done) =>
    body === '' ? done(null, {}) : done(badField('body', 'Send it as application/json'))
  );
}

function tidyHourly(app: FastifyInstance, services: Services): void {
  let running = Promise.resolve();
  const run = (): void => {
    running = tidy(services).catch((error: Error) =>
      app.log.error(loggable(error), 'tidying failed')
    );
  };
  const timer = setInterval(run, HOUR_MS).unref();
  app.addHook('onReady', async () => run());
  app.addHook('onClose', () => {
    clearInterval(timer);
    return running;
  });
}

function warnOfProxy(app: FastifyInstance): void {
  let warned = false;
  app.addHook('onRequest', ({ headers }, _reply, done) => {
    if (!warned && (headers['x-forwarded-for'] ?? headers.forwarded) !== undefined) {
      warned = true;
      app.log.warn(
        "Requests arrive through a proxy, but TRUST_PROXY is not set. Until it is, one person's wrong guesses count against everybody."
      );
    }
    done();
  });
}

/** Closing waits for the requests in flight, but not for their connections' keep-alive to run out. */
function closePromptly(app: FastifyInstance): void {
  app.addHook('preClose', async () => {
    const timer = setInterval(() => app.server.closeIdleConnections(), 50).unref();
    app.server.once('close', () => clearInterval(timer));
  });
}

export async function buildHttpServer(
  services: Services,
  { webRoot, trustProxy = false, logger = false }: HttpSettings = {}
): Promise<FastifyInstance> {
  const app = Fastify({
    logger: logger && { level: 'warn', ...(logger !== true && logger) },
    trustProxy,
    bodyLimit: LIMITS.jsonBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
    clientErrorHandler: sendUnreadable,
    // A request that arrives on an open connection while the server stops is served too.
    return503OnClosing: false,
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw notFound('address');
  });
  app.removeAllContentTypeParsers();
  acceptEmptyJson(app);
  await app.register(multipart);
  // Access rests on a bearer token, never on a cookie, so any origin may call.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PATCH', 'DELETE'],
    exposedHeaders: ['Content-Disposition', 'Date', 'ETag', 'Retry-After'],
    maxAge: 7200,
  });

  if (!trustProxy) warnOfProxy(app);
  addHealthRoute(app, services);
  let document: object | undefined;
  app.get('/openapi.json', () => (document ??= openApiDocument(manifest.version)));
  addOperationRoutes(app, services);
  if (webRoot) {
    app.get('/', (_request, reply) => reply.redirect('/app/'));
    await app.register(serveWebApp, { root: webRoot, prefix: '/app' });
  }
  tidyHourly(app, services);
  closePromptly(app);
  return app;
}
