// Keeps the web app's own files, so that it opens with no network as the phone app does.
// The web build writes `self.build`: its id and the list of its files.
importScripts('/worker-files.js');

const SERVER_PATH = /^\/(auth|functions|sandbox|\.well-known)(\/|$)/;
const WEAK_SIGNAL_MS = 2000;

async function keepFiles() {
  const cache = await caches.open(self.build.id);
  await cache.addAll(self.build.files);
  await self.skipWaiting();
}

async function dropOlderBuilds() {
  const older = (await caches.keys()).filter((id) => id !== self.build.id);
  await Promise.all(older.map((id) => caches.delete(id)));
  await self.clients.claim();
}

/** The latest page if it comes soon, and otherwise the one that was kept. */
async function page(request) {
  const kept = await caches.match('/', { ignoreVary: true });
  if (!kept) return fetch(request);
  const latest = fetch(request).then(
    (reply) => (reply.status < 500 ? reply : kept),
    () => kept,
  );
  return Promise.race([latest, new Promise((resolve) => setTimeout(resolve, WEAK_SIGNAL_MS, kept))]);
}

self.addEventListener('install', (event) => event.waitUntil(keepFiles()));
self.addEventListener('activate', (event) => event.waitUntil(dropOlderBuilds()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== location.origin || SERVER_PATH.test(pathname)) return;

  if (request.mode === 'navigate') event.respondWith(page(request));
  else if (self.build.files.includes(pathname)) {
    event.respondWith(caches.match(pathname, { ignoreVary: true }).then((kept) => kept ?? fetch(request)));
  }
});
