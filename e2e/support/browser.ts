import { type Browser, chromium } from 'playwright-core';

import { findChromium } from '../../scripts/lib/programs.js';

/** A browser treats this name as plain HTTP across a network, which it never does with loopback. */
export const MADE_UP_HOST = 'kindergarten.test';

/** Starts a Chromium that can reach nothing but loopback. */
export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      `--host-resolver-rules=MAP ${MADE_UP_HOST} 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1`,
      '--no-proxy-server',
      '--disable-gpu',
      '--disable-quic',
    ],
  });
}
