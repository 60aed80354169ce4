// Lets the web app open with no signal. It keeps the files of a release and nothing else: answers of
// the API never pass through it. The build puts `RELEASE`, an id and a list of files, above this.
/* global RELEASE */

const PREFIX = 'sprout-app-';
const CACHE = PREFIX + RELEASE.id;
/** On a weak signal, the kept page is better than a longer wait. */
const PATIENCE_MS = 3000;

const kept = async (request, cacheName) => caches.match(request, { cacheName, ignoreVary: true });

async function keepRelease() {
  const cache = await caches.open(CACHE);
  await cache.addAll(RELEASE.files);
  await self.skipWaiting();
}

/** The release before this one stays, for a tab that is still running it. */
async function dropOldReleases() {
  const older = (await caches.keys()).filter(name => name.startsWith(PREFIX) && name !== CACHE);
  await Promise.all(older.slice(0, -1).map(name => caches.delete(name)));
  await self.clients.claim();
}

/** The server's page comes first, so that a new release shows on the next load. */
async function page(request) {
  const fresh = fetch(request);
  const late = new Promise(resolve => setTimeout(resolve, PATIENCE_MS));
  const answer = await Promise.race([fresh, late]).catch(() => undefined);
  if (answer && answer.status < 500) return answer;
  return (await kept('index.html', CACHE)) ?? fresh;
}

/** These are named by their content, so a kept one is never out of date. */
const file = async request => (await kept(request)) ?? fetch(request);

self.addEventListener('install', event => event.waitUntil(keepRelease()));
self.addEventListener('activate', event => event.waitUntil(dropOldReleases()));
self.addEventListener('fetch', event => {
  const { request } = event;
  const isOwnFile = ['_expo/', 'assets/'].some(folder =>
    request.url.startsWith(self.registration.scope + folder)
  );
  if (isOwnFile) event.respondWith(file(request));
  else if (request.mode === 'navigate') event.respondWith(page(request));
});
