import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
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

/** @param {string} port */
async function showWebApp(port) {
  const { renderUnicodeCompact } = await import('uqr');
  const addresses = Object.values(networkInterfaces())
    .flatMap(each => each ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `http://${address}:${port}/app/`);
  if (addresses.length === 0) throw new ScriptError('This computer is on no network.');
  for (const address of addresses)
    console.log(`\n${renderUnicodeCompact(address, { border: 2 })}\n${address}`);
  console.log('\nScan this with a phone on the same network, then choose "Add to Home Screen".');
}

await main(async () => {
  stopWithParent();
  await prepareCheckout();
  const args = process.argv.slice(2);
  const { server, port } = await startServer(
    serverArguments(args.filter(arg => arg !== '--expo-go'))
  );
  const serverEnded = once(server, 'exit');
  const stop = new AbortController();
  void serverEnded.then(() => stop.abort());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stop.abort());

  try {
    if (args.includes('--expo-go')) {
      // The app looks for the server on this port of the computer that its bundle came from.
      // Expo Go on an iPhone needs Expo's sign-in, so this alone may reach Expo's servers.
      const env = { EXPO_PUBLIC_API_PORT: port, EXPO_OFFLINE: process.env.EXPO_OFFLINE };
      await expo(['start', '--go'], { env, signal: stop.signal });
    } else {
      await showWebApp(port);
      await once(stop.signal, 'abort');
    }
  } catch (error) {
    if (!stop.signal.aborted) throw error;
  } finally {
    server.kill();
    await serverEnded;
  }
});
