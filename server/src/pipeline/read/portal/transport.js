import { setTimeout as sleep } from 'node:timers/promises';
import { PortalError } from './errors.js';

// The portal is reported to block clients that send a tool's default name.
export const USER_AGENT = 'aptcal/1.0';

export const DEFAULT_LIMITS = {
  timeoutMs: 20_000,
  retryDelaysMs: [500, 2000],
  maxReplyBytes: 16 * 2 ** 20,
  minSitePauseMs: 250,
  // How long the sources that build on the notices wait for a slow feed.
  feedWaitMs: 15_000,
};

async function readAtMost(response, maxBytes) {
  const chunks = [];
  let size = 0;
  for await (const chunk of response.body ?? []) {
    size += chunk.length;
    if (size > maxBytes) throw new PortalError(`the reply is larger than ${maxBytes} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Every outside request of the pipeline goes through the function that this returns. */
export function createTransport({ baseUrl, send, limits }) {
  return async function get(url, maxBytes = limits.maxReplyBytes, conditions = {}) {
    const target = baseUrl ? `${new URL(baseUrl).origin}${url.pathname}${url.search}` : url.href;
    try {
      const response = await send(target, {
        headers: { 'user-agent': USER_AGENT, ...conditions },
        // A redirect could carry the key, or the request, to a host that we did not choose.
        redirect: 'manual',
        signal: AbortSignal.timeout(limits.timeoutMs),
      });
      const { status, headers } = response;
      return { status, headers, body: await readAtMost(response, maxBytes) };
    } catch (error) {
      if (error instanceof PortalError) throw error;
      // The client's own error is dropped, since it can quote the URL.
      const reason =
        error.name === 'TimeoutError'
          ? `no whole reply within ${limits.timeoutMs / 1000} s`
          : `the connection failed (${error.cause?.code ?? error.name})`;
      throw new PortalError(reason, { transient: true });
    }
  };
}

export async function withRetries(delaysMs, attempt) {
  for (const delay of delaysMs) {
    try {
      return await attempt();
    } catch (error) {
      if (!error.transient) throw error;
      await sleep(delay);
    }
  }
  return attempt();
}
