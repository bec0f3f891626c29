// Keeps the web app's own files, so that it opens at once and with no network, as the phone app does.
// The web build writes `self.build`: its id, its files, and the folders where a name is never reused.
importScripts('/worker-files.js');

const SERVER_PATH = /^\/(auth|functions|sandbox|\.well-known)(\/|$)/;
const WEAK_SIGNAL_MS = 2000;
const ANY_HEADERS = { ignoreVary: true };

async function keepFiles() {
  const cache = await caches.open(self.build.id);
  await cache.addAll(self.build.files);
  await self.skipWaiting();
}

/** The build before this one stays, since an open page may still load a screen of it. */
async function dropOlderBuilds() {
  const older = (await caches.keys()).filter((id) => id !== self.build.id).slice(0, -1);
  await Promise.all(older.map((id) => caches.delete(id)));
  await self.clients.claim();
}

/** The page's headers follow the shop's settings. A new build's page waits until its own worker has its files. */
async function renewHeaders(cache, kept, latest) {
  if ((await kept.text()) === (await latest.clone().text())) await cache.put('/', latest);
}

/** The kept page at once. A reload asks for the latest, if that comes soon. */
async function page(event) {
  const cache = await caches.open(self.build.id);
  const kept = await cache.match('/', ANY_HEADERS);
  if (!kept) return fetch(event.request);

  const copy = kept.clone();
  const latest = fetch(event.request).then(
    (reply) => {
      if (reply.ok) event.waitUntil(renewHeaders(cache, copy, reply.clone()));
      return reply.status < 500 ? reply : kept;
    },
    () => kept,
  );
  event.waitUntil(latest);
  const isReload = ['reload', 'no-cache'].includes(event.request.cache);
  const mayBeFile = new URL(event.request.url).pathname.includes('.');
  if (!isReload && !mayBeFile) return kept;
  return Promise.race([latest, new Promise((resolve) => setTimeout(resolve, WEAK_SIGNAL_MS, kept))]);
}

self.addEventListener('install', (event) => event.waitUntil(keepFiles()));
self.addEventListener('activate', (event) => event.waitUntil(dropOlderBuilds()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== location.origin || SERVER_PATH.test(pathname)) return;

  if (request.mode === 'navigate') event.respondWith(page(event));
  else if (self.build.folders.some((folder) => pathname.startsWith(folder))) {
    event.respondWith(caches.match(pathname, ANY_HEADERS).then((kept) => kept ?? fetch(request)));
  }
});
