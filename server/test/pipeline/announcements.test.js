import assert from 'node:assert/strict';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { DAY, HOUR } from '#core';
import { MAX_PDF_BYTES } from '../../src/reader/index.js';
import { useImporter } from '../support/importHarness.js';
import {
  ASSUMED,
  FILE,
  PAGE,
  announcement,
  link,
  offerWithAnnouncement,
  statedUntil,
} from '../support/inventedAnnouncement.js';
import { NOW, apartmentRow, lhNotice } from '../support/inventedRows.js';

const importer = await useImporter();
const { portal, run, lines, save } = importer;

const offer = (fields) => offerWithAnnouncement(portal, fields);
const asked = (pathname) => portal.requests.filter((url) => url.pathname === pathname);
const contract = async () => (await lines('applyhome-1')).at(-1);
const problems = ({ of }, name = 'announcement-downloads') =>
  of[name].rejected.map(({ reason }) => reason).join();
const missing = async () => (await importer.status()).missingAnnouncements.map(({ id }) => id);

test("a live complex's PDF is fetched by its page's link, and asked about once a day", async () => {
  offer();
  await run();
  assert.deepEqual([await contract(), await missing()], [statedUntil('17:00'), []]);
  assert.ok(!asked(FILE)[0].searchParams.has('serviceKey'));
  const content = await importer.content();
  await run({ now: NOW + HOUR });
  await run({ now: NOW + DAY });
  assert.deepEqual([asked(PAGE).length, asked(FILE).length], [2, 2]);
  assert.deepEqual(await importer.content(), content);

  portal.pages = {
    [PAGE]: { body: link('1', 1) + link('1', 2, '정정공고문 보기') },
    [FILE]: { body: announcement('15:00') },
  };
  await run({ now: NOW + 2 * DAY });
  assert.deepEqual(
    [asked(FILE).at(-1).searchParams.get('atchmnflSn'), await contract()],
    ['2', statedUntil('15:00')],
  );
});

test("an ended complex's PDF is fetched only when it is asked for", async () => {
  offer();
  await run({ now: NOW + 60 * DAY });
  assert.deepEqual([asked(PAGE).length, await contract()], [0, ASSUMED]);
  await run({ now: NOW + 60 * DAY, complexId: 'applyhome-1' });
  assert.equal(await contract(), statedUntil('17:00'));
});

test("a link with another notice's number, or none, is not followed", async () => {
  offer();
  portal.pages[PAGE] = { body: link('2', 1) + link('', 1) };
  await run();
  assert.deepEqual([asked(FILE).length, await missing()], [0, ['applyhome-1']]);
});

// Every request goes to the test's own server, which therefore sees any that should not be made.
test("only an issuer's site is asked, on redirects too", async () => {
  for (const host of ['example.com', 'applyhome.co.kr.example.com', 'www.applyhome.co.kr:8443']) {
    await importer.empty();
    offer({ PBLANC_URL: `https://${host}/elsewhere` });
    assert.match(problems(await run()), /is not an issuer's site/);
    offer();
    portal.pages[FILE] = { status: 302, headers: { location: `https://${host}/elsewhere` } };
    assert.match(problems(await run({ now: NOW + DAY })), /is not an issuer's site/);
  }
  assert.equal(asked('/elsewhere').length, 0);
});

test('a redirect among issuers is followed, but not for ever', async () => {
  offer();
  portal.pages['/moved'] = portal.pages[FILE];
  portal.pages[FILE] = { status: 302, headers: { location: FILE } };
  assert.match(problems(await run()), /redirects more than 5 times/);
  portal.pages[FILE] = {
    status: 302,
    headers: { location: 'https://static.applyhome.co.kr/moved' },
  };
  await run({ now: NOW + DAY });
  assert.equal(await contract(), statedUntil('17:00'));
});

test('robots.txt is obeyed, and one that cannot be read means no', async () => {
  const attachment = {
    SL_PAN_AHFL_DS_CD_NM: '공고문(PDF)',
    AHFL_URL: 'https://apply.lh.or.kr/lhapply/lhFile.do?fileid=1',
  };
  portal.lh = [lhNotice('1', { detail: { dsAhflInfo: [attachment] } })];
  const robots = [
    { body: 'User-agent: *\nDisallow: /lhapply/lhFile.do' },
    { status: 403 },
    { status: 503 },
  ];
  for (const [day, reply] of robots.entries()) {
    portal.pages['/robots.txt'] = reply;
    assert.equal((await run({ now: NOW + day * DAY })).ok, true);
  }
  assert.deepEqual([asked('/lhapply/lhFile.do').length, await missing()], [0, ['lh-1']]);
  portal.pages['/robots.txt'] = { status: 404 };
  await run({ now: NOW + 3 * DAY });
  assert.equal(asked('/lhapply/lhFile.do').length, 1);
});

test('a site that is down is asked once, and again at the next import', async () => {
  offer();
  portal.tables.getAPTLttotPblancDetail.push(apartmentRow('2'));
  portal.fault = ({ pathname }) => pathname === PAGE && { status: 503 };
  assert.match(problems(await run()), /HTTP 503/);
  assert.equal(asked(PAGE).length, 1);
  portal.fault = null;
  await run();
  assert.equal(await contract(), statedUntil('17:00'));
});

test('a download that is too large, or no PDF, is reported and changes nothing', async () => {
  offer();
  portal.pages[FILE] = { body: Buffer.alloc(MAX_PDF_BYTES + 1) };
  assert.match(problems(await run()), /larger than/);
  portal.pages[FILE] = { body: 'HWP Document File' };
  assert.match(problems(await run({ now: NOW + DAY })), /not a PDF/);
  assert.deepEqual([await contract(), await missing()], [ASSUMED, ['applyhome-1']]);
});

test("the operator's PDF wins over a download, and outlives a corrupt or missing file", async () => {
  offer();
  await save('notices/applyhome-1.pdf', announcement('16:30'));
  await save('notices/applyhome-7.pdf', announcement('16:30'));
  assert.equal(problems(await run(), 'announcement-files'), 'No complex has the id applyhome-7');
  assert.equal(await contract(), statedUntil('16:30'));
  const content = await importer.content();

  await save('notices/applyhome-1.pdf', announcement('12:00').subarray(0, 200));
  assert.equal((await run()).of['announcement-files'].rejected[0].id, 'notices/applyhome-1.pdf');
  await rm(path.join(importer.settings.dataDir, 'notices'), { recursive: true });
  await run();
  assert.deepEqual(await importer.content(), content);
});

test("the operator's entry wins over the PDF, and can switch it off", async () => {
  offer();
  await run();
  assert.equal(await contract(), statedUntil('17:00'));
  await save('manual/a.yaml', 'id: applyhome-1\nschedule: { contract: 09:30~14:00 }');
  await run();
  assert.equal(await contract(), statedUntil('14:00'));
  await save('manual/a.yaml', 'id: applyhome-1\nusePdf: false');
  await run();
  assert.equal(await contract(), ASSUMED);
});

test("a PDF's hours are dropped when the feed's dates no longer agree with it", async () => {
  offer();
  await run();
  assert.equal(await contract(), statedUntil('17:00'));
  offer({ CNTRCT_CNCLS_BGNDE: '2030-04-08', CNTRCT_CNCLS_ENDDE: '2030-04-10' });
  await run();
  assert.deepEqual(
    [await contract(), asked(FILE).length],
    ['contract 04-08 10:00 → 04-10 16:00 assumed', 2],
  );
});

const REWIN = '■ 재당첨 제한 : 10년';
const rewinYears = async () => (await importer.complex('applyhome-1')).record.rules.rewinYears;
const MOVED = { CNTRCT_CNCLS_BGNDE: '2030-04-08', CNTRCT_CNCLS_ENDDE: '2030-04-10' };

test("a saved PDF with another notice's dates gives nothing, and is reported", async () => {
  offer();
  portal.pages = {};
  await save('notices/applyhome-1.pdf', announcement('16:30', REWIN));
  await run();
  assert.equal(await rewinYears(), 10);

  portal.tables.getAPTLttotPblancDetail = [apartmentRow('1', MOVED)];
  assert.match(problems(await run(), 'announcement-files'), /dates are not this complex's/);
  assert.equal(await rewinYears(), null);
});

test('a saved PDF that shares only some dates gives hours there, but no rule', async () => {
  offer();
  portal.pages = {};
  const winners = '■ 당첨자 발표 : 2030.03.21.(목)';
  await save('notices/applyhome-1.pdf', announcement('16:30', winners, REWIN));
  await run();
  assert.deepEqual([await contract(), await rewinYears()], [statedUntil('16:30'), null]);
});

test('a download keeps its rules when dates move, and outranks a saved PDF left behind', async () => {
  offer(MOVED);
  portal.pages[FILE] = { body: announcement('17:00', REWIN) };
  await save('notices/applyhome-1.pdf', announcement('16:30'));
  await run();
  assert.equal(await rewinYears(), 10);
});
