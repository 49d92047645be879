// Turns the portal's replies into data, and each of its many styles of error into a PortalError.
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { PortalError, QuotaError } from './errors.js';

const SUCCESS = 0;
const NO_DATA = 3;
const DAILY_QUOTA = 22;
const TRANSIENT_CODES = [1, 2, 4, 5, 23];
const KEY_CODES = [-4, -401, 20, 21, 30, 31, 32];
const KEY_ADVICE = '; check PORTAL_SERVICE_KEY and that this dataset is approved for it';

// Values stay text: the parser would turn `000` into 0 and drop an id's leading zeros.
const xml = new XMLParser({ parseTagValue: false, isArray: (name) => name === 'item' });

function parse(text) {
  if (text.startsWith('<')) return XMLValidator.validate(text) === true ? xml.parse(text) : null;
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function codedError(code, message, status) {
  const number = Number(code);
  if (number === DAILY_QUOTA) return new QuotaError();
  const advice = KEY_CODES.includes(number) ? KEY_ADVICE : '';
  return new PortalError(`the portal answered code ${code}: ${message}${advice}`, {
    transient: TRANSIENT_CODES.includes(number) || status >= 500,
  });
}

function uncodedError(text, status) {
  if (/quota exceeded/i.test(text)) return new QuotaError();
  if (status === 429 && !/rate limit/i.test(text)) return new QuotaError();
  const isKeyError = status === 401 || /^(Unauthorized|Forbidden)/.test(text);
  const what = /<html|<!doctype html/i.test(text)
    ? 'a web page instead of data'
    : /^[<[{]|^$/.test(text)
      ? 'a cut-off or malformed reply'
      : `"${text.slice(0, 80)}"`;
  return new PortalError(
    `the portal sent ${what} (HTTP ${status})${isKeyError ? KEY_ADVICE : ''}`,
    { transient: !isKeyError && (status < 300 || status === 429 || status >= 500) },
  );
}

/** The reply's data, whether JSON or XML, unless it is one of the gateway's errors. */
export function parseReply(status, text, withoutKey) {
  const data = parse(text);
  const gateway = data?.OpenAPI_ServiceResponse?.cmmMsgHeader;
  if (gateway) {
    const message = [gateway.errMsg, gateway.returnAuthMsg].filter(Boolean).join(', ');
    throw codedError(gateway.returnReasonCode, message, status);
  }
  const header = data?.response?.header;
  if (header && ![SUCCESS, NO_DATA].includes(Number(header.resultCode))) {
    throw codedError(header.resultCode, header.resultMsg, status);
  }
  if (data?.code < 0 && status !== 429) throw codedError(data.code, data.msg, status);
  if (status !== 200 || !data || data.html)
    throw uncodedError(withoutKey(String(data?.msg ?? text)), status);
  return data;
}

const unexpectedShape = () =>
  new PortalError('the portal sent a reply of an unknown shape', { transient: true });

function checkedPage(rows, total) {
  if (!Array.isArray(rows) || !/^\d+$/.test(total)) throw unexpectedShape();
  return { rows, total: Number(total) };
}

/** `totalCount` ignores the filters here, so it is `matchCount` that ends the paging. */
export const odcloudPage = (data) => checkedPage(data.data, data.matchCount);

/** Deals keep their rows in `items.item`, and 마이홈 in `item`. */
export function itemsPage({ response }) {
  if (!response?.header) throw unexpectedShape();
  if (Number(response.header.resultCode) === NO_DATA) return checkedPage([], 0);
  const { items, item, totalCount } = response.body ?? {};
  return checkedPage([items?.item ?? item ?? []].flat(), totalCount);
}

/** LH answers with an array, and any of its elements may hold any block. */
export function lhBlocks(data) {
  if (data.response?.header) return {};
  if (!Array.isArray(data)) throw unexpectedShape();
  const blocks = Object.assign({}, ...data);
  const code = blocks.resHeader?.[0]?.SS_CODE;
  if (code !== 'Y') throw new PortalError(`LH answered SS_CODE ${code}`, { transient: true });
  return blocks;
}

export function lhListPage(data) {
  const { dsList = [] } = lhBlocks(data);
  return checkedPage(dsList, dsList[0]?.ALL_CNT ?? 0);
}
