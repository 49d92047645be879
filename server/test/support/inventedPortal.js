import { once } from 'node:events';
import { createServer } from 'node:http';
import { createSamplePortal } from '../../src/sample/wire.js';

/**
 * Serves invented rows on loopback. A test fills `tables`, `lh` and `items` (by operation), and
 * `pages` (by path). `fault(url, response)` may return `{status, body, headers}` to send instead,
 * or true if it has taken the response over. `requests` lists each URL asked for.
 */
export async function startInventedPortal() {
  const portal = {
    reset: () =>
      Object.assign(portal, {
        tables: {},
        lh: [],
        items: {},
        pages: {},
        requests: [],
        fault: null,
      }),
  };

  async function replyTo(url) {
    if (!/^\/(api|B552555|1613000)\//.test(url.pathname))
      return portal.pages[url.pathname] ?? { status: 404 };
    const send = createSamplePortal({
      ...portal,
      itemsOf: (operation) => portal.items[operation] ?? [],
    });
    return { body: await (await send(url)).text() };
  }

  const server = createServer(async (request, response) => {
    const url = new URL(request.url, portal.url);
    portal.requests.push(url);
    const reply = portal.fault?.(url, response) || (await replyTo(url));
    if (reply !== true) response.writeHead(reply.status ?? 200, reply.headers).end(reply.body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  portal.url = `http://127.0.0.1:${server.address().port}`;
  portal.close = () => server.close().closeAllConnections();
  return portal.reset();
}
