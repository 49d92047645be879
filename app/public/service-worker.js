/* global self */
// Only passes on taps on notifications. It caches nothing and sees no request.
async function openApp({ notification: { data }, action }) {
  const [page] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!page) return self.clients.openWindow(data.path);
  page.postMessage({ notification: data.notification, isDecline: action === 'decline' });
  return page.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openApp(event));
});
