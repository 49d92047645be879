/* global self, caches */
// Keeps the page, its script and its fonts, so that the app opens offline, and passes on taps on notifications.
// The app caches its own content: no API request is answered from here.
const SHELL = 'shell';

/** A page and the files that it lists are saved together, and replace those of an earlier release. */
async function saveShell() {
  const page = await fetch('/');
  if (!page.ok) return;
  const [, list] = (await page.clone().text()).match(/name="offline-files" content="(.+?)"/) ?? [];
  // Some other page, such as a network's sign-in.
  if (!list) return;
  const files = list.split(' ');
  const cache = await caches.open(SHELL);
  await Promise.all(files.map(async (file) => (await cache.match(file)) ?? cache.add(file)));
  await cache.put('/', page);
  for (const saved of await cache.keys()) {
    if (!['/', ...files].includes(new URL(saved.url).pathname)) await cache.delete(saved);
  }
}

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
  const isPage = request.mode === 'navigate' && !new URL(request.url).pathname.includes('.');
  if (isPage) {
    const reply = fetch(request);
    event.respondWith(reply.catch(() => caches.match('/', { ignoreVary: true })));
    event.waitUntil(reply.then(saveShell));
  } else if (['script', 'font'].includes(request.destination)) {
    // Their names hold a hash, so a saved one is never out of date.
    const saved = caches.match(request, { ignoreVary: true }).catch(() => null);
    event.respondWith(saved.then((file) => file ?? fetch(request)));
  }
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openApp(event));
});
