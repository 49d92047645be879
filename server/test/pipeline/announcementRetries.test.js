// Announcements that are late, broken or replaced.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '#core';
import { findings } from '../../src/db/schema/pipeline.js';
import { withMirror } from '../../src/pipeline/read/downloads/announcementLink.js';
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
import { NOW } from '../support/inventedRows.js';

const importer = await useImporter();
const { db, portal, run, lines, save } = importer;

const NO_FILE = { body: '<html><body>첨부파일이 없습니다.</body></html>' };
const NO_TIME = { reader: { seconds: 0.001 } };

const offer = (fields) => offerWithAnnouncement(portal, fields);
const downloads = () => portal.requests.filter(({ pathname }) => pathname === FILE).length;
const contract = async () => (await lines('applyhome-1')).at(-1);
const problems = ({ of }, name = 'announcement-downloads') =>
  of[name].rejected.map(({ reason }) => reason).join();

for (const [name, reply, limits] of [
  ['a "no file" page', NO_FILE],
  ['a PDF that is cut short', { body: announcement('17:00').subarray(0, 900) }],
  ['a 404', { status: 404 }],
  ['a reading that timed out', { body: announcement('17:00') }, NO_TIME],
]) {
  test(`after ${name}, the next import asks again`, async () => {
    offer();
    portal.pages[FILE] = reply;
    assert.notEqual(problems(await run({ limits })), '');
    assert.equal(await contract(), ASSUMED);
    offer();
    assert.equal(problems(await run({ now: NOW + MINUTE })), '');
    assert.equal(await contract(), statedUntil('17:00'));
  });
}

test('a saved file whose reading timed out is read again', async () => {
  offer();
  portal.pages = {};
  await save('notices/applyhome-1.pdf', announcement('16:30'));
  assert.match(problems(await run({ limits: NO_TIME }), 'announcement-files'), /took over/);
  await run({ now: NOW + MINUTE });
  assert.equal(await contract(), statedUntil('16:30'));
});

test("a new notice's page that has no link yet is asked again", async () => {
  const justPosted = { RCRIT_PBLANC_DE: '2030-03-04' };
  offer(justPosted);
  portal.pages[PAGE] = { body: link('', '') };
  await run();
  offer(justPosted);
  await run({ now: NOW + MINUTE });
  assert.equal(await contract(), statedUntil('17:00'));
});

test('only after five failures do the attempts thin out, and the problem stays listed', async () => {
  offer();
  portal.pages[FILE] = NO_FILE;
  const counts = [];
  for (const minutes of [0, 1, 2, 3, 4, 5, 64, 125, 184]) {
    assert.match(problems(await run({ now: NOW + minutes * MINUTE })), /not a PDF/);
    counts.push(downloads());
  }
  assert.deepEqual(counts, [1, 2, 3, 4, 5, 5, 6, 6, 7]);
});

// PORTAL_BASE_URL sends both hosts' requests to one server, so only their order tells them apart.
test("when 청약홈's file host fails, its main site is asked for the same path", async () => {
  const onFileHost = `https://static.applyhome.co.kr${FILE}?houseManageNo=1`;
  assert.deepEqual(withMirror(onFileHost), [onFileHost, onFileHost.replace('static', 'www')]);
  for (const reply of [NO_FILE, { status: 503 }]) {
    await importer.empty();
    offer();
    portal.requests = [];
    portal.pages[PAGE].body = link('1', 1).replace(FILE, `https://static.applyhome.co.kr${FILE}`);
    portal.fault = ({ pathname }) => pathname === FILE && downloads() === 1 && reply;
    assert.equal(problems(await run()), '');
    assert.deepEqual([downloads(), await contract()], [2, statedUntil('17:00')]);
  }
});

for (const [validator, condition, versions] of [
  ['etag', 'if-none-match', ['"a"', '"b"']],
  ['last-modified', 'if-modified-since', [1, 5].map((day) => `${day} Mar 2030 00:00:00 GMT`)],
]) {
  test(`a PDF replaced behind its link is found by a daily request with ${condition}`, async () => {
    const statuses = [];
    function serve(version, close) {
      portal.fault = ({ pathname }, { req }) => {
        if (pathname !== FILE) return null;
        statuses.push(req.headers[condition] === version ? 304 : 200);
        const headers = { [validator]: version };
        return { status: statuses.at(-1), headers, body: announcement(close) };
      };
    }
    offer();
    serve(versions[0], '17:00');
    for (const now of [NOW, NOW + HOUR, NOW + DAY]) await run({ now });
    assert.equal(await contract(), statedUntil('17:00'));
    serve(versions[1], '15:00');
    await run({ now: NOW + 2 * DAY });
    assert.deepEqual([statuses, await contract()], [[200, 304, 200], statedUntil('15:00')]);

    // As an earlier reader would have left it.
    await db.update(findings).set({ version: '1 file', lastCheck: '1 check' });
    await run({ now: NOW + 2 * DAY });
    assert.deepEqual(statuses.slice(3), [200]);
  });
}

test('from a site that gives no validator, only a file that differs is read again', async () => {
  offer();
  await run();
  assert.equal(problems(await run({ now: NOW + DAY, limits: NO_TIME })), '');
  portal.pages[FILE] = NO_FILE;
  await run({ now: NOW + 2 * DAY });
  assert.equal(await contract(), statedUntil('17:00'));
  portal.pages[FILE] = { body: announcement('15:00') };
  await run({ now: NOW + 2 * DAY + MINUTE });
  assert.equal(await contract(), statedUntil('15:00'));
});
