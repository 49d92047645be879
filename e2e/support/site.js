import assert from 'node:assert/strict';
import { after, afterEach, before } from 'node:test';
import { pinnedNow } from '../../server/test/support/pinnedClock.js';
import { startServer } from '../../server/test/support/server.js';
import { launchBrowser, openDevice } from './browser.js';
import { leaveOnlyWhenIdle } from './resting.js';

/**
 * Gives a test file the real server and a browser. `settings()` may resolve to the server's
 * settings; with none, it serves the sample data. `site.open(path, options)` opens a new device
 * (see `openDevice`), which is closed after the test and must have thrown no error. The server is
 * on the pinned clock, and so is each device that is not opened `at` another time.
 */
export function useSite(settings = () => ({})) {
  const pages = [];
  const site = {
    async open(path = '/', options) {
      const page = await openDevice(site.browser, site.server.url + path, {
        now: pinnedNow(),
        ...options,
      });
      leaveOnlyWhenIdle(page);
      pages.push(page);
      return page;
    },
  };
  before(async () => {
    const { WEB_ROOT } = process.env;
    const env = { WEB_ROOT, ...(await settings()) };
    [site.server, site.browser] = await Promise.all([startServer({ env }), launchBrowser()]);
  });
  afterEach(async () => {
    const closing = pages.splice(0);
    await Promise.all(closing.map((page) => page.context().close()));
    assert.deepEqual(
      closing.flatMap((page) => page.errors),
      [],
    );
  });
  after(() => Promise.all([site.browser?.close(), site.server?.stop()]));
  return site;
}
