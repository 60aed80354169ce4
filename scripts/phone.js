import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { SERVER_ENTRY } from './lib/build.js';
import { prepareCheckout, serverArguments } from './lib/checkout.js';
import { expo, main, ROOT, ScriptError, stopWithParent } from './lib/process.js';

/**
 * Starts the server for the whole local network, and waits until it names its port.
 * @param {string[]} args
 */
async function startServer(args) {
  const server = spawn(process.execPath, [SERVER_ENTRY, ...args], {
    cwd: ROOT,
    env: { HOST: '0.0.0.0', ...process.env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  /** @type {string} */
  const port = await new Promise((resolve, reject) => {
    server.once('exit', () => reject(new ScriptError('The server did not start.')));
    createInterface(server.stdout).on('line', line => {
      console.log(line);
      const address = /running at (\S+)/.exec(line)?.[1];
      if (address) resolve(new URL(address).port || '80');
    });
  });
  return { server, port };
}

await main(async () => {
  stopWithParent();
  await prepareCheckout();
  const { server, port } = await startServer(serverArguments(process.argv.slice(2)));
  const serverEnded = once(server, 'exit');
  const stop = new AbortController();
  void serverEnded.then(() => stop.abort());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stop.abort());

  console.log('\nScan the code below with a phone that has Expo Go and is on this network.\n');
  try {
    // The app looks for the server on this port of the computer that its bundle came from.
    await expo(['start', '--go'], { env: { EXPO_PUBLIC_API_PORT: port }, signal: stop.signal });
  } catch (error) {
    if (!stop.signal.aborted) throw error;
  } finally {
    server.kill();
    await serverEnded;
  }
});
