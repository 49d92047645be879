import { unescape } from 'node:querystring';
import { isDeepStrictEqual } from 'node:util';
import { kstDay } from '#core';
import { PortalError, QuotaError } from './errors.js';
import { createQuota } from './quota.js';
import { itemsPage, lhBlocks, lhListPage, odcloudPage, parseReply } from './replies.js';
import { DEFAULT_LIMITS, createTransport, withRetries } from './transport.js';

export { PortalError, QuotaError };

const ODCLOUD = 'https://api.odcloud.kr/api';
const DATA_GO_KR = 'https://apis.data.go.kr';
const PAGE_SIZE = 1000;
const LH_PAGE_SIZE = 100;
const MAX_PAGES = 500;

async function readAllPages(readPage) {
  const first = await readPage(1);
  const { total } = first;
  const pages = [first.rows];
  for (let count = first.rows.length; count < total; count += pages.at(-1).length) {
    if (pages.length === MAX_PAGES)
      throw new PortalError(`the list has more than ${MAX_PAGES} pages`);
    const next = await readPage(pages.length + 1);
    // Rows that move between pages get skipped, and would then look withdrawn.
    if (next.total !== total || next.rows.length === 0) {
      throw new PortalError(`the list changed or ended after ${count} of ${total} rows`);
    }
    if (pages.some((rows) => isDeepStrictEqual(rows, next.rows))) {
      throw new PortalError(`page ${pages.length + 1} of the list repeats an earlier one`);
    }
    pages.push(next.rows);
  }
  return pages.flat();
}

/**
 * The public data portal, for one source. Each list method resolves to every row of every page,
 * or rejects with a PortalError; a QuotaError means "stop, and resume tomorrow".
 * Calls are counted in `db`, so make none inside a transaction.
 */
export function createPortal({ db, settings, now, source, send = fetch, limits: givenLimits }) {
  const limits = { ...DEFAULT_LIMITS, ...givenLimits };
  const get = createTransport({ baseUrl: settings.portalBaseUrl, send, limits });
  const quota = createQuota({ db, day: kstDay(now), source });
  // The portal hands out keys both plain and percent-encoded. On the wire they are encoded once.
  const key = unescape(settings.portalServiceKey.trim());
  const withoutKey = (text) =>
    text.replaceAll(encodeURIComponent(key), '[key]').replaceAll(key, '[key]');

  async function call(address, parameters, read) {
    const url = new URL(address);
    url.search = new URLSearchParams({ serviceKey: key, ...parameters });
    const [, , service, ...rest] = url.pathname.split('/');
    try {
      return await withRetries(limits.retryDelaysMs, async () => {
        await quota.spendCall(service);
        const { status, body } = await get(url);
        return read(parseReply(status, new TextDecoder().decode(body).trim(), withoutKey));
      });
    } catch (error) {
      if (error instanceof QuotaError) await quota.closeForToday(service);
      if (error instanceof PortalError)
        error.message = `${rest.at(-1)}: ${withoutKey(error.message)}`;
      throw error;
    }
  }

  return {
    /**
     * A 청약홈 table: `odcloudRows('ApplyhomeInfoCmpetRtSvc/v1/getAPTLttotPblancCmpet',
     * { 'HOUSE_MANAGE_NO::EQ': '2025000527' })`.
     */
    odcloudRows(path, conditions = {}) {
      const filters = Object.fromEntries(
        Object.entries(conditions).map(([test, value]) => [`cond[${test}]`, value]),
      );
      return readAllPages((page) =>
        call(`${ODCLOUD}/${path}`, { ...filters, page, perPage: PAGE_SIZE }, odcloudPage),
      );
    },

    /**
     * A deals or 마이홈 list: `itemRows('1613000/RTMSDataSvcAptTrade/getRTMSDataSvcAptTrade',
     * { LAWD_CD, DEAL_YMD })`. From XML every value is trimmed text, and an empty one is `''`.
     */
    itemRows: (path, parameters) =>
      readAllPages((pageNo) =>
        call(`${DATA_GO_KR}/${path}`, { ...parameters, pageNo, numOfRows: PAGE_SIZE }, itemsPage),
      ),

    lhRows: (path, parameters) =>
      readAllPages((PAGE) =>
        call(`${DATA_GO_KR}/${path}`, { ...parameters, PAGE, PG_SZ: LH_PAGE_SIZE }, lhListPage),
      ),

    /** One LH reply, as an object of its named blocks. */
    lhBlocks: (path, parameters) => call(`${DATA_GO_KR}/${path}`, parameters, lhBlocks),

    /** How many calls the service at `path` has taken today, from every source and replica. */
    countCalls: async (path) => (await quota.readUse(path.split('/')[1])).calls,

    /** A keyless request to an issuer's site, which resolves to `{status, headers, body}`. */
    get,
    limits,
  };
}
