import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { at, makeListing } from '../../../core/testing/index.js';
import { openApi } from '../../test/support/api.js';
import { openTestDatabase } from '../../test/support/database.js';
import { makeTempDir, removeDir } from '../../test/support/server.js';

const PAGE = '<!doctype html><head><title>app</title></head><script src="/app.js"></script>';
const [{ db, close }, WEB_ROOT] = await Promise.all([openTestDatabase(), makeTempDir()]);
await writeFile(path.join(WEB_ROOT, 'index.html'), PAGE);
after(() => Promise.all([removeDir(WEB_ROOT), close()]));

const open = (fields) => openApi(db, [makeListing(fields)], { env: { WEB_ROOT } });
const tag = ({ body }, name) => body.match(`<meta property="og:${name}" content="([^"]*)"`)?.[1];

test("a shared link gives the complex's name and its next deadline, with the date", async () => {
  const { get, time } = await open({ aliases: ['lh-9'] });
  const page = await get('/complex/applyhome-1?tab=cost');
  assert.equal(tag(page, 'title'), '가온숲 1단지');
  assert.equal(
    tag(page, 'description'),
    '1순위 · 기타지역: 2027년 1월 6일(수) 17:30 KST 마감 · 서울 서초구 · 59–84㎡ · 7–9억',
  );
  assert.match(page.body, /<title>가온숲 1단지<\/title>.*<script src="\/app.js">/s);
  assert.equal(page.headers['content-type'], 'text/html; charset=utf-8');
  assert.equal(page.headers['cache-control'], 'no-cache');

  time.now = at('2027-01-12 22:00');
  const english = await get('/complex/lh-9?lang=en');
  assert.match(tag(english, 'description'), /^Winners: posted Wed 13 Jan 2027 00:00 KST/);
  assert.equal(tag(await get('/complex/lh-9?lang=constructor'), 'locale'), 'ko_KR');
});

test('a cancelled complex gives no deadline, and an unknown id gives the plain page', async () => {
  const { get } = await open({ status: 'cancelled' });
  assert.doesNotMatch(tag(await get('/complex/applyhome-1'), 'description'), /마감/);
  assert.equal((await get('/complex/applyhome-2')).body, PAGE);
});

test("a feed's text stays text", async () => {
  const { get } = await open({ name: `"></title><b>$&'` });
  const page = await get('/complex/applyhome-1');
  assert.equal(tag(page, 'title'), '&#34;&#62;&#60;/title&#62;&#60;b&#62;$&#38;&#39;');
  assert.doesNotMatch(page.body, /<b>/);
});
