/* global self, caches */
// Keeps the page and its script, so that the app opens offline, and passes on taps on notifications.
// The app caches its own content: no API request is answered from here.
const SHELL = 'shell';

/** A page and its script are saved together, and replace those of an earlier release. */
async function saveShell() {
  const page = await fetch('/');
  if (!page.ok) return;
  const scripts = Array.from(
    (await page.clone().text()).matchAll(/<script src="([^"]+)"/g),
    ([, source]) => source,
  );
  const cache = await caches.open(SHELL);
  for (const script of scripts) if (!(await cache.match(script))) await cache.add(script);
  await cache.put('/', page);
  for (const saved of await cache.keys()) {
    if (!['/', ...scripts].includes(new URL(saved.url).pathname)) await cache.delete(saved);
  }
}

async function openApp({ notification: { data }, action }) {
  const [page] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!page) return self.clients.openWindow(data.path);
  page.postMessage({ notification: data.notification, isDecline: action === 'decline' });
  return page.focus();
}

self.addEventListener('install', (event) => event.waitUntil(saveShell()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const isPage = request.mode === 'navigate' && !new URL(request.url).pathname.includes('.');
  if (!isPage && request.destination !== 'script') return;
  const reply = fetch(request);
  event.respondWith(reply.catch(() => caches.match(isPage ? '/' : request)));
  if (isPage) event.waitUntil(reply.then(saveShell));
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openApp(event));
});
