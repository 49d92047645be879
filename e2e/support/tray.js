import { eventually } from '../../server/test/support/server.js';

/** Runs in the page: counts the notifications that the browser has finished showing. */
function countShown() {
  const { prototype } = ServiceWorkerRegistration;
  const show = prototype.showNotification;
  window.shownCount = 0;
  prototype.showNotification = function (...args) {
    return show.apply(this, args).then(() => void window.shownCount++);
  };
}

/** `inTray` works from the page's next load on. */
export const watchTray = (page) => page.addInitScript(countShown);

/** The browser's notification centre, once `count` were shown. Reading it sooner can lose one. */
export async function inTray(page, count) {
  await eventually(() => page.evaluate((least) => window.shownCount >= least, count));
  await page.rest();
  return page.evaluate(async () => {
    const all = await (await navigator.serviceWorker.ready).getNotifications();
    return all.map(({ title, body }) => `${title} | ${body}`);
  });
}
