import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspect } from 'node:util';
import { DAY } from '#core';
import { PORTAL_KEY, QUICK_LIMITS, useImporter } from '../../../../test/support/importHarness.js';
import { NOW } from '../../../../test/support/inventedRows.js';
import { portalCalls } from '../../../db/schema/pipeline.js';
import { PortalError, QuotaError, createPortal } from './index.js';

const { db, portal, settings } = await useImporter();

const client = ({ key = PORTAL_KEY, limits, ...options } = {}) =>
  createPortal({
    db,
    now: NOW,
    source: 'test',
    settings: { ...settings, portalServiceKey: key },
    limits: { ...QUICK_LIMITS, ...limits },
    ...options,
  });
const readTable = (options) => client(options).odcloudRows('ApplyhomeInfoDetailSvc/v1/getRows');
const readItems = (options) => client(options).itemRows('1613000/HWSPR02/getRows');
const answer = (reply) => (portal.fault = () => reply);
const numbered = (length) => Array.from({ length }, (_, number) => ({ number }));

const gateway = (code, errMsg) => ({ errMsg, returnAuthMsg: '오류', returnReasonCode: code });
const gatewayJson = (code, name) =>
  JSON.stringify({ OpenAPI_ServiceResponse: { cmmMsgHeader: gateway(code, name) } });
const gatewayXml = (code, name) =>
  `<OpenAPI_ServiceResponse><cmmMsgHeader><errMsg>SERVICE ERROR</errMsg><returnAuthMsg>${name}</returnAuthMsg><returnReasonCode>${code}</returnReasonCode></cmmMsgHeader></OpenAPI_ServiceResponse>`;
const responseXml = (code, body = '') =>
  `<?xml version="1.0"?><response><header><resultCode>${code}</resultCode><resultMsg>TEXT</resultMsg></header>${body}</response>`;

test('the key reaches the portal encoded once, however it was pasted', async () => {
  for (const key of [PORTAL_KEY, encodeURIComponent(PORTAL_KEY), ` ${PORTAL_KEY}\n`]) {
    await readTable({ key });
    assert.match(portal.requests.at(-1).search, /serviceKey=made%2Bup%2Fkey%3D%3D&/);
  }
});

test('every page of each family is read', async () => {
  portal.tables.getRows = portal.items.getRows = numbered(2001);
  portal.lh = numbered(205).map((row) => ({ listRow: { ...row, PAN_NT_ST_DT: '2030.01.01' } }));
  assert.deepEqual(await readTable(), numbered(2001));
  assert.deepEqual(await readItems(), numbered(2001));
  assert.equal((await client().lhRows('B552555/list/list', { PAN_ST_DT: '20300101' })).length, 205);
  assert.equal(portal.requests.length, 9);
});

test('청약홈 is paged on matchCount, since totalCount ignores the filter', async () => {
  answer({ body: JSON.stringify({ data: numbered(2), matchCount: 2, totalCount: 5000 }) });
  assert.equal((await readTable()).length, 2);
  assert.equal(portal.requests.length, 1);
});

test('a list that shrinks between pages is a failure, not a shorter list', async () => {
  portal.tables.getRows = numbered(1500);
  portal.fault = (url) =>
    void (url.searchParams.get('page') === '2' && portal.tables.getRows.shift());
  await assert.rejects(readTable(), /changed or ended after 1000 of 1500 rows/);
});

test('a page sent twice is a failure, since it stands in for rows that were never read', async () => {
  answer({ body: JSON.stringify({ data: numbered(1000), matchCount: 2000 }) });
  await assert.rejects(readTable(), /page 2 of the list repeats an earlier one/);
});

test('XML: 000 is success, values stay text, and one item is still a list', async () => {
  const item = '<item><code>0123</code><empty> </empty><name>A &amp; B</name></item>';
  answer({
    body: responseXml('000', `<body><items>${item}</items><totalCount>1</totalCount></body>`),
  });
  assert.deepEqual(await readItems(), [{ code: '0123', empty: '', name: 'A & B' }]);
});

test('no data is not a failure', async () => {
  for (const body of [
    responseXml('000', '<body><items/><totalCount>0</totalCount></body>'),
    responseXml('03'),
    JSON.stringify({ response: { header: { resultCode: '03', resultMsg: 'NODATA_ERROR' } } }),
  ]) {
    answer({ body });
    assert.deepEqual(await readItems(), []);
  }
});

test("LH's blocks are found in any element of its array, and only SS_CODE Y is success", async () => {
  const read = () => client().lhBlocks('B552555/detail/detail');
  answer({
    body: JSON.stringify([{ dsSbd: [1] }, { dsSch: [] }, { resHeader: [{ SS_CODE: 'Y' }] }]),
  });
  assert.deepEqual((await read()).dsSbd, [1]);
  answer({ body: JSON.stringify([{ dsSch: [] }, { resHeader: [{ SS_CODE: 'N' }] }]) });
  await assert.rejects(read(), /SS_CODE N/);
});

const KEY = /check PORTAL_SERVICE_KEY/;
const QUOTA = /quota is used up/;
const FAILURES = [
  ['odcloud: no key', 401, '{"code":-401,"msg":"필수"}', KEY, 1],
  ['odcloud: bad key', 401, '{"code":-4,"msg":"미등록"}', KEY, 1],
  [
    'odcloud: unknown operation',
    404,
    '{"code":-3,"msg":"없는 서비스"}',
    /code -3: 없는 서비스$/,
    1,
  ],
  ['odcloud: server fault', 500, '{"code":-5,"msg":"오류"}', /code -5/, 3],
  ['gateway JSON: bad key', 403, gatewayJson('30', 'SERVICE_KEY_IS_NOT_REGISTERED_ERROR'), KEY, 1],
  ['gateway JSON: no key', 401, gatewayJson('20', 'SERVICE_KEY_IS_NULL'), KEY, 1],
  ['gateway XML: bad parameter', 400, gatewayXml('10', 'INVALID_REQUEST'), /code 10.*INVALID/, 1],
  ['older XML under HTTP 200: expired key', 200, gatewayXml('31', 'EXPIRED'), KEY, 1],
  ['older XML: daily quota', 200, gatewayXml('22', 'LIMITED_NUMBER'), QUOTA, 1],
  ...['01', '02', '04', '05', '23'].map((code) => [
    `code ${code}`,
    200,
    responseXml(code),
    new RegExp(`code ${code}`),
    3,
  ]),
  ['code 99 with no body', 200, responseXml('99'), /code 99/, 1],
  ['text: Unauthorized', 401, 'Unauthorized', KEY, 1],
  ['text: Forbidden', 403, 'Forbidden\n', KEY, 1],
  ['text: not found', 404, 'API not found', /"API not found" \(HTTP 404\)/, 1],
  ['text: quota', 429, 'API token quota exceeded', QUOTA, 1],
  ['text: rate', 429, 'API rate limit exceeded', /rate limit/, 3],
  ['text: unexpected', 500, 'Unexpected errors', /Unexpected errors/, 3],
  ['text: forwarding', 502, 'Error forwarding request to backend', /forwarding/, 3],
  ['a web page', 200, '<html><body>점검 중</body></html>', /a web page instead of data/, 3],
  ['a loose web page', 503, '<!DOCTYPE html><p>점검<br>', /a web page instead of data/, 3],
  ['cut-off JSON', 200, '{"response":{"header":{"resultCode":"00"},"bo', /cut-off/, 3],
  [
    'cut-off XML',
    200,
    responseXml('000', '<body><totalCount>0</totalCount>').slice(0, -11),
    /cut-off/,
    3,
  ],
  ['nothing', 200, '', /cut-off/, 3],
  ['another shape', 200, '{"hello":1}', /unknown shape/, 3],
];
for (const [name, status, body, message, attempts] of FAILURES) {
  test(`${name} fails after ${attempts} attempt(s)`, async () => {
    answer({ status, body });
    await assert.rejects(
      readItems(),
      (error) => error instanceof PortalError && message.test(error.message),
    );
    assert.equal(portal.requests.length, attempts);
  });
}

test('a passing fault is retried', async () => {
  portal.tables.getRows = numbered(1);
  portal.fault = () => portal.requests.length < 3 && { status: 503 };
  assert.deepEqual(await readTable(), numbered(1));
});

test('a hang, a stalled body, a dropped connection and a huge reply each end with their cause', async () => {
  const limits = { timeoutMs: 50, retryDelaysMs: [] };
  answer(true);
  await assert.rejects(readTable({ limits }), /no whole reply within 0.05 s/);
  portal.fault = (url, response) => response.write('{"data":') || true;
  await assert.rejects(readTable({ limits }), /no whole reply within 0.05 s/);
  portal.fault = (url, response) => Boolean(response.destroy());
  await assert.rejects(readTable(), /the connection failed/);
  answer({ body: ' '.repeat(2000) });
  await assert.rejects(readTable({ limits: { maxReplyBytes: 1000 } }), /larger than 1000 bytes/);
});

test('a redirect is not followed, so the key goes nowhere else', async () => {
  answer({ status: 302, headers: { location: '/elsewhere' } });
  await assert.rejects(readTable(), /HTTP 302/);
  assert.equal(portal.requests.length, 1);
});

test('no error holds the key, even when the portal or the client quotes the request', async () => {
  const failures = [];
  for (const bodyOf of [
    (url) => `${'Bad request '.repeat(5)}${url.search}`,
    () => gatewayJson('30', PORTAL_KEY),
  ]) {
    portal.fault = (url) => ({ status: 400, body: bodyOf(url) });
    failures.push(await readTable().catch((error) => error));
  }
  const send = (url) => Promise.reject(new TypeError(`Failed to fetch ${url}`));
  failures.push(await readTable({ send }).catch((error) => error));
  for (const error of failures) {
    assert.ok(error instanceof PortalError);
    assert.doesNotMatch(inspect(error), /made/);
  }
});

test("a service's allowance is shared by its sources, and starts again at KST midnight", async () => {
  await db
    .insert(portalCalls)
    .values({ day: '2030-03-04', service: 'HWSPR02', source: 'other', calls: 999 });
  await readItems();
  await assert.rejects(readItems({ now: Date.parse('2030-03-04T23:59:00+09:00') }), QuotaError);
  assert.equal(portal.requests.length, 1);
  await readTable();
  await readItems({ now: Date.parse('2030-03-05T00:00:00+09:00') });
  assert.equal(portal.requests.length, 3);
});

test("once the portal says that the day's quota is used up, it is left alone until tomorrow", async () => {
  answer({ status: 429, body: 'API token quota exceeded' });
  await assert.rejects(readItems(), QuotaError);
  portal.fault = null;
  await assert.rejects(readItems(), QuotaError);
  assert.equal(portal.requests.length, 1);
  assert.deepEqual(await readItems({ now: NOW + DAY }), []);
});
