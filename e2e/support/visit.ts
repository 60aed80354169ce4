import { readFile } from 'node:fs/promises';
import path from 'node:path';

import axe from 'axe-core';
import type { Browser, FileChooser, Locator, Page } from 'playwright-core';

import type { Api, Role } from '@sprout/core';

import { ROOT } from '../../scripts/lib/process.js';

export interface Person {
  api: Api;
  token: string;
}

export interface VisitOptions {
  /** The address after `/app/`. */
  path?: string;
  dark?: boolean;
  width?: number;
  height?: number;
  /** Pixels per point in screenshots. */
  scale?: number;
  /** A touch screen, as a phone's browser has. */
  touch?: boolean;
  timeZone?: string;
  /** Chooses among several memberships; otherwise the first is used. */
  role?: Role;
  /** Lets the app install its service worker, which costs time and hides requests from `route`. */
  serviceWorker?: boolean;
}

/** One person's browser, with storage of its own. */
export interface Visit {
  page: Page;
  /** Uncaught errors and requests to other hosts. Any left here fail the run. */
  faults: string[];
  /** Loads the address after `/app/`, and waits until the screen has its data. */
  goto(path: string): Promise<void>;
  /** The visible element with that role and name. Screens under the top one stay in the page. */
  find(role: Parameters<Page['getByRole']>[0], name: string | RegExp): Locator;
  /** Waits until the text is visible. */
  see(text: string | RegExp): Promise<void>;
  setOffline(offline: boolean): Promise<void>;
  /** Cuts off the API but not the app's own files, so that a page can still be reloaded. Answers how to reconnect. */
  cutOffApi(): Promise<() => Promise<void>>;
  /** Presses the button of that name, and gives its file chooser this file. */
  chooseFile(button: string, file: Parameters<FileChooser['setFiles']>[0]): Promise<void>;
  setDark(dark: boolean): Promise<void>;
  download(trigger: () => Promise<unknown>): Promise<{ name: string; bytes: Buffer }>;
  /** Writes e2e/output/NAME.png, or an absolute NAME.png, and returns that path. */
  screenshot(name: string): Promise<string>;
  /** What axe rates serious or critical on the present screen. */
  accessibilityFaults(): Promise<string[]>;
}

export const isApi = (url: URL): boolean => !url.pathname.startsWith('/app/');

const QUIET_MS = 300;

async function storedSession({ api, token }: Person, role: Role | undefined) {
  const me = await api.getMe({});
  const activeId = me.memberships.find(member => !role || member.role === role)?.id ?? null;
  return { name: 'sprout.session', value: JSON.stringify({ token, ...me, activeId }) };
}

/** Returns a wait that ends once no request has been open for a moment, or after 15 s. */
function watchRequests(page: Page): () => Promise<void> {
  const open = new Set<unknown>();
  let started = 0;
  page.on('request', request => {
    open.add(request);
    started++;
  });
  page.on('requestfinished', request => open.delete(request));
  page.on('requestfailed', request => open.delete(request));
  page.on('domcontentloaded', () => open.clear());
  return async () => {
    for (let waited = 0; waited < 15_000; waited += QUIET_MS) {
      const [before, idle] = [started, open.size === 0];
      // The page's own timer, so that a busy page also gets its moment.
      await page.evaluate(`new Promise(done => setTimeout(done, ${QUIET_MS}))`);
      if (idle && started === before) return;
    }
  };
}

async function seriousViolations(page: Page): Promise<string[]> {
  if (await page.evaluate('!window.axe')) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    "axe.run({ resultTypes: ['violations'] })"
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

/** Opens a blank page that is signed in to the server at `origin` as `person`, if one is given. */
export async function newVisit(
  browser: Browser,
  origin: string,
  person: Person | null,
  options: VisitOptions = {}
): Promise<Visit> {
  const { dark, width = 390, height = 844, scale, touch, timeZone, role } = options;
  const localStorage = person ? [await storedSession(person, role)] : [];
  const context = await browser.newContext({
    viewport: { width, height },
    deviceScaleFactor: scale,
    hasTouch: touch,
    isMobile: touch,
    colorScheme: dark ? 'dark' : 'light',
    locale: 'en-GB',
    serviceWorkers: options.serviceWorker ? 'allow' : 'block',
    timezoneId: timeZone,
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
  });
  context.setDefaultTimeout(30_000);

  const faults: string[] = [];
  context.on('weberror', event => faults.push(`Page error: ${event.error().stack}`));
  context.on('request', request => {
    const url = new URL(request.url());
    if (url.protocol.startsWith('http') && url.origin !== origin) faults.push(`Request to ${url}`);
  });
  const page = await context.newPage();
  const settle = watchRequests(page);
  const find: Visit['find'] = (kind, name) =>
    page.getByRole(kind, { name, exact: true }).filter({ visible: true });

  return {
    page,
    faults,
    async goto(address) {
      await page.goto(`${origin}/app/${address}`);
      await page.getByRole('heading').filter({ visible: true }).first().waitFor();
      await settle();
    },
    find,
    see: text => page.getByText(text).filter({ visible: true }).first().waitFor(),
    setOffline: offline => context.setOffline(offline),
    async cutOffApi() {
      await context.route(isApi, route => route.abort());
      return () => context.unrouteAll();
    },
    async chooseFile(button, file) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        find('button', button).click(),
      ]);
      await chooser.setFiles(file);
    },
    setDark: isDark => page.emulateMedia({ colorScheme: isDark ? 'dark' : 'light' }),
    async download(trigger) {
      const [file] = await Promise.all([page.waitForEvent('download'), trigger()]);
      return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
    },
    async screenshot(name) {
      const file = path.resolve(ROOT, 'e2e/output', `${name}.png`);
      await settle();
      await page.screenshot({ path: file, animations: 'disabled' });
      return file;
    },
    accessibilityFaults: () => settle().then(() => seriousViolations(page)),
  };
}
