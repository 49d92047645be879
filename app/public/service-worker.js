/* global self, caches */
// Keeps the page, its script and its fonts, so that the app opens offline, and passes on taps on notifications.
// The app caches its own content: no API request is answered from here.
const SHELL = 'shell';
const ANY_ENCODING = { ignoreVary: true };
// Any other address may be the API's, so the server is asked first.
const MAIN_PAGES = /^\/((search|watchlist|settings|alerts|new|complex\/[^/]+)\/?)?$/;

async function filesOf(page) {
  const text = (await page?.clone().text()) ?? '';
  return text.match(/name="offline-files" content="(.+?)"/)?.[1].split(' ') ?? [];
}

/** A page and the files that it lists are saved together, and replace those of an earlier release. */
async function saveShell() {
  const page = await fetch('/');
  const files = await filesOf(page);
  // Some other page, such as a network's sign-in.
  if (!page.ok || !files.length) return;
  const cache = await caches.open(SHELL);
  // The saved page may have just opened, and still needs its own files.
  const wanted = ['/', ...files, ...(await filesOf(await cache.match('/', ANY_ENCODING)))];
  await Promise.all(files.map(async (file) => (await cache.match(file)) ?? cache.add(file)));
  await cache.put('/', page);
  for (const saved of await cache.keys()) {
    if (!wanted.includes(new URL(saved.url).pathname)) await cache.delete(saved);
  }
}

const findSaved = (request) => caches.match(request, ANY_ENCODING).catch(() => null);

const savedOrFetched = async (key, request) => (await findSaved(key)) ?? fetch(request);

async function openApp({ notification: { data }, action }) {
  const [page] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!page) return self.clients.openWindow(data.path);
  page.postMessage({ notification: data.notification, isDecline: action === 'decline' });
  return page.focus();
}

self.addEventListener('install', (event) => {
  // An earlier release's worker would not know what this release's page needs.
  self.skipWaiting();
  event.waitUntil(saveShell());
});

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (request.mode === 'navigate' && !pathname.includes('.')) {
    // A weak signal or a server that hangs must not keep the app shut. A new release opens next time.
    event.respondWith(
      MAIN_PAGES.test(pathname)
        ? savedOrFetched('/', request)
        : fetch(request).catch(() => findSaved('/')),
    );
    event.waitUntil(saveShell());
  } else if (['script', 'font'].includes(request.destination)) {
    // Their names hold a hash, so a saved one is never out of date.
    event.respondWith(savedOrFetched(request, request));
  }
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openApp(event));
});
