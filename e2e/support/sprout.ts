import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Browser } from 'playwright-core';

import { launchBrowser, MADE_UP_HOST } from './browser';
import { newVisit, type Person, type Visit, type VisitOptions } from './visit';
import { seedDemo } from '../../apps/server/src/demo';
import { movableClock } from '../../apps/server/src/demo/movable-clock';
import type { Demo } from '../../apps/server/src/demo/types';
import { buildHttpServer } from '../../apps/server/src/http/server';
import type { Services } from '../../apps/server/src/kernel/context';
import { pooledJobs } from '../../apps/server/src/wiring/job-pool';
import { localApi } from '../../apps/server/src/wiring/local-api';
import { openServices } from '../../apps/server/src/wiring/services';
import type { Connector } from '../../apps/server/tests/support';
import { buildWeb, WEB_ROOT } from '../../scripts/lib/build.js';

export interface OpenOptions extends VisitOptions {
  /** Reaches the server under a made-up host name, so that the page is not a secure context. */
  madeUpHost?: boolean;
}

/** The real server on a free loopback port, with the web build and a throw-away database. */
export interface Sprout extends Connector {
  url: string;
  services: Services;
  /** Served in place of the web build's files of these names, as after an upgrade. */
  replacedFiles: Map<string, string>;
  /** Refuses every connection. Unlike a page's offline mode, this holds for its service worker too. */
  stopListening(): Promise<void>;
  listenAgain(): Promise<void>;
  seedDemo(): Promise<Demo>;
  /** Moves the clock of the server and of every page. It runs on from there. */
  travelTo(instant: string | number): Promise<void>;
  /** Opens the app, signed in as `person` or signed out. */
  open(person: Person | null, options?: OpenOptions): Promise<Visit>;
  /** Closes every page, first saving pictures of them if given a name. Throws if one had a fault. */
  endVisits(screenshotName?: string): Promise<void>;
  close(): Promise<void>;
}

export async function startSprout(browser: Browser): Promise<Sprout> {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'sprout-e2e-'));
  const clock = movableClock();
  const services = await openServices({ dataDir, clock: clock.now, jobs: pooledJobs() });
  const server = await buildHttpServer(services, { webRoot: WEB_ROOT, logger: true });
  const replacedFiles = new Map<string, string>();
  server.addHook('onRequest', async (request, reply) => {
    const text = replacedFiles.get(request.url.replace('/app/', ''));
    const type = request.url.endsWith('.js') ? 'text/javascript' : 'text/html';
    if (text !== undefined) await reply.type(type).send(text);
  });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  const { port } = server.server.address() as AddressInfo;

  const visits: Visit[] = [];
  let travelled = false;
  const setClockOf = ({ page }: Visit) => page.clock.setSystemTime(clock.now());

  return {
    url,
    services,
    replacedFiles,
    async stopListening() {
      server.server.close().closeAllConnections();
      await once(server.server, 'close');
    },
    listenAgain: async () =>
      void (await once(server.server.listen(port, '127.0.0.1'), 'listening')),
    connect: credentials => localApi(services, credentials),
    seedDemo: () => seedDemo(services, clock),
    async travelTo(instant) {
      clock.set(new Date(instant).getTime());
      travelled = true;
      await Promise.all(visits.map(setClockOf));
    },
    async open(person, options = {}) {
      const origin = options.madeUpHost ? `http://${MADE_UP_HOST}:${port}` : url;
      const visit = await newVisit(browser, origin, person, options);
      visits.push(visit);
      if (travelled) await setClockOf(visit);
      await visit.goto(options.path ?? '');
      return visit;
    },
    async endVisits(screenshotName) {
      const ended = visits.splice(0);
      for (const [index, visit] of ended.entries()) {
        if (screenshotName && !visit.page.isClosed()) {
          console.error(`The screen: ${await visit.screenshot(`${screenshotName}-${index + 1}`)}`);
        }
        await visit.page.context().close();
      }
      const faults = ended.flatMap(visit => visit.faults);
      if (faults.length > 0) throw new Error(faults.join('\n'));
    },
    async close() {
      await server.close();
      await services.close();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

/** For scripts: builds the web app if it is stale, runs `work`, and stops everything. */
export async function withSprout(work: (sprout: Sprout) => Promise<void>): Promise<void> {
  await buildWeb();
  const browser = await launchBrowser();
  const sprout = await startSprout(browser);
  let screenshotName: string | undefined;
  try {
    await work(sprout);
  } catch (error) {
    screenshotName = 'failed';
    // A page's own error, thrown below, would otherwise hide this one.
    console.error(error);
    process.exitCode = 1;
  }
  try {
    await sprout.endVisits(screenshotName);
  } finally {
    await browser.close();
    await sprout.close();
  }
}
