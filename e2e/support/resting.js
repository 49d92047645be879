import { setTimeout as sleep } from 'node:timers/promises';

const QUIET_MS = 700;

async function untilIdle(page) {
  await sleep(100);
  // A test's clock stands in for requestIdleCallback, and may be stopped.
  await page.evaluate(() => scheduler.postTask(() => {}, { priority: 'background' }));
}

/** No person leaves a page in the very millisecond of a tap, before its change has been saved. */
export function leaveOnlyWhenIdle(page) {
  for (const name of ['goto', 'reload']) {
    const leave = page[name].bind(page);
    page[name] = (...args) => untilIdle(page).then(() => leave(...args));
  }
}

/** Gives the page `rest()`, which resolves once it is idle and has made no request for a while. */
export function watchRequests(page) {
  const open = new Set();
  let lastAt = 0;
  page.on('request', (request) => {
    // What a page that has been left was waiting for is never reported as ended.
    if (request.isNavigationRequest()) page.once('framenavigated', () => open.clear());
    if (['xhr', 'script'].includes(request.resourceType())) open.add(request);
  });
  for (const event of ['requestfinished', 'requestfailed']) {
    page.on(event, (request) => open.delete(request) && (lastAt = Date.now()));
  }
  page.rest = async () => {
    lastAt = Date.now();
    do {
      await untilIdle(page);
    } while (open.size || Date.now() - lastAt < QUIET_MS);
  };
}
