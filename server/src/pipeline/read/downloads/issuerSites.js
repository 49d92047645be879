// Requests to the issuers' own sites: only there, only where robots.txt allows, and slowly.
import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import robotsParser from 'robots-parser';
import { PortalError } from '../portal/index.js';
import { USER_AGENT } from '../portal/transport.js';
import { isUnderHost } from '../facts/issuers.js';

const ISSUER_HOSTS = ['applyhome.co.kr', 'lh.or.kr', 'i-sh.co.kr', 'gh.or.kr', 'myhome.go.kr'];
const MOST_REDIRECTS = 5;
const MAX_ROBOTS_BYTES = 512 * 1024;
// A site that answers slowly is busy, so it gets a longer rest.
const REST_PER_REPLY_TIME = 5;
const LONGEST_REST_MS = 30_000;

/** Not a fault: the operator supplies such a file by hand. */
export class RobotsRefusal extends PortalError {}

const isIssuer = ({ protocol, hostname, port, username }) =>
  /^https?:$/.test(protocol) &&
  !port &&
  !username &&
  ISSUER_HOSTS.some((host) => isUnderHost(hostname, host));

const refusal = ({ host }, status) =>
  new PortalError(`${host} answered HTTP ${status}`, {
    transient: status === 429 || status >= 500,
  });

const conditionsOf = ({ etag, lastModified }) => ({
  ...(etag && { 'if-none-match': etag }),
  ...(lastModified && { 'if-modified-since': lastModified }),
});

/**
 * `download(link, maxBytes, known)` for one import. It resolves to `{body, url, validators}`, or to
 * `{isUnchanged, validators}` if the `known` validators still hold. Each site is asked one thing at
 * a time, and a transient error closes it until the next import.
 */
export function createDownloader({ get, limits }) {
  const sites = new Map();
  const siteState = ({ origin }) => {
    if (!sites.has(origin))
      sites.set(origin, { inTurn: pLimit(1), lastReplyAt: -Infinity, restMs: 0, crawlDelayMs: 0 });
    return sites.get(origin);
  };

  async function politeGet(url, maxBytes, headers) {
    const site = siteState(url);
    if (site.outage) throw site.outage;
    const restsUntil = site.lastReplyAt + Math.max(site.restMs, site.crawlDelayMs);
    await sleep(Math.max(0, restsUntil - performance.now()));
    const start = performance.now();
    try {
      const reply = await get(url, maxBytes, headers);
      if (refusal(url, reply.status).transient) throw refusal(url, reply.status);
      return reply;
    } catch (error) {
      if (error.transient) site.outage = error;
      throw error;
    } finally {
      site.lastReplyAt = performance.now();
      const restMs = (site.lastReplyAt - start) * REST_PER_REPLY_TIME;
      site.restMs = Math.max(limits.minSitePauseMs, Math.min(restMs, LONGEST_REST_MS));
    }
  }

  /** Each hop is checked as the first was. */
  async function follow(link, maxBytes, { check, headers } = {}) {
    let url = new URL(link);
    for (let hops = 0; hops <= MOST_REDIRECTS; hops++) {
      if (!isIssuer(url))
        throw new PortalError(`${url.host || url.protocol} is not an issuer's site`);
      await check?.(url);
      const reply = await siteState(url).inTurn(politeGet, url, maxBytes, headers);
      const location = reply.status >= 300 && reply.status < 400 && reply.headers.get('location');
      if (!location) return { ...reply, url };
      url = new URL(location, url);
    }
    throw new PortalError(`${url.host} redirects more than ${MOST_REDIRECTS} times`);
  }

  async function readRobots(url) {
    const address = `${url.origin}/robots.txt`;
    const { status, body } = await follow(address, MAX_ROBOTS_BYTES);
    // A site with no such file has no rules. One that hides it from us is taken to mean no.
    const rules =
      status === 200
        ? body.toString()
        : [404, 410].includes(status)
          ? ''
          : 'User-agent: *\nDisallow: /';
    return robotsParser(address, rules);
  }

  async function checkRobots(url) {
    const site = siteState(url);
    const robots = await (site.robots ??= readRobots(url));
    site.crawlDelayMs = (robots.getCrawlDelay(USER_AGENT) ?? 0) * 1000;
    if (!robots.isAllowed(url.href, USER_AGENT) || site.crawlDelayMs > LONGEST_REST_MS) {
      throw new RobotsRefusal(`the robots.txt of ${url.host} does not allow ${url.pathname}`);
    }
  }

  return async function download(link, maxBytes, known) {
    const options = { check: checkRobots, headers: known ? conditionsOf(known) : {} };
    const { status, headers, body, url } = await follow(link, maxBytes, options);
    if (status === 304 && known) return { isUnchanged: true, validators: known };
    if (status !== 200) throw refusal(url, status);
    const validators = { etag: headers.get('etag'), lastModified: headers.get('last-modified') };
    return { body, url, validators };
  };
}
