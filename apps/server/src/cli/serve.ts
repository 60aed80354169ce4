import type { AddressInfo } from 'node:net';
import { isIPv6 } from 'node:net';
import { fileURLToPath } from 'node:url';

import { tell } from './output';
import type { Settings } from './settings';
import { buildHttpServer } from '../http/server';
import type { Services } from '../kernel/context';

const FROM_SOURCE = import.meta.url.endsWith('.ts');
const WEB_ROOT = new URL(FROM_SOURCE ? '../../../../dist/web' : '../web', import.meta.url);

const GRACE_MS = 25_000;
/** Connections that may wait to be taken. Past it, a client tries again only after a second. */
const BACKLOG = 4096;

function addressOf({ address, port }: AddressInfo): string {
  const host = ['0.0.0.0', '::'].includes(address) ? '127.0.0.1' : address;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

/** Serves until `stopped`, then takes no new requests and finishes those under way. */
export async function serve(
  services: Services,
  { host, port, trustProxy }: Settings,
  stopped: Promise<void>,
  onListening: (url: string) => void
): Promise<void> {
  const http = await buildHttpServer(services, {
    webRoot: fileURLToPath(WEB_ROOT),
    trustProxy,
    logger: true,
  });
  await http.listen({ host, port, backlog: BACKLOG });
  onListening(addressOf(http.server.address() as AddressInfo));

  await stopped;
  tell('Stopping once the requests under way have finished...');
  // A stalled client would hold on for ever.
  const deadline = setTimeout(() => http.server.closeAllConnections(), GRACE_MS);
  await http.close();
  clearTimeout(deadline);
}
