import { overHttp } from './command';
import { buildHttpServer, type HttpSettings } from '../../src/http/server';
import type { Services } from '../../src/kernel/context';

/** Serves over real HTTP on a free loopback port, in this process. */
export async function listen(services: Services, settings?: HttpSettings) {
  const app = await buildHttpServer(services, settings);
  const url = await app.listen({ port: 0, host: '127.0.0.1' });
  return { url, close: () => app.close(), ...overHttp(url) };
}
