// A browser that has saved the web app, while its server hangs or is upgraded.
import assert from 'node:assert/strict';
import { mkdir, readFile, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { ROOT } from '../scripts/tools.js';
import { eventually, makeTempDir, removeDir } from '../server/test/support/server.js';
import { openTab, sees } from './support/looking.js';
import { useSite } from './support/site.js';

const BUILD = process.env.WEB_ROOT ?? path.join(ROOT, 'app/dist');
const webRoot = await makeTempDir();
after(() => removeDir(webRoot));

/** Serves the build with `digit` at the end of each script's hash, and no file of any other release. */
async function release(digit) {
  const renamed = (text) => text.replace(/(?<=-[0-9a-f]{16})(?=\.js)/g, digit);
  await rm(path.join(webRoot, 'assets'), { recursive: true, force: true });
  await mkdir(path.join(webRoot, 'assets'));
  for (const file of await readdir(BUILD, { recursive: true })) {
    if (!/\.(js|html|woff2)$/.test(file)) continue;
    const bytes = await readFile(path.join(BUILD, file), 'latin1');
    await writeFile(path.join(webRoot, renamed(file)), renamed(bytes), 'latin1');
  }
}

const site = useSite(() => ({ WEB_ROOT: webRoot }));

async function openSaved() {
  await release('1');
  const page = await site.open();
  await page.evaluate(async () => void (await navigator.serviceWorker.ready));
  await page.rest();
  return page;
}

/** The releases whose scripts the page runs, or that the browser has saved. */
const digitsIn = (text) => [...new Set(text.match(/(?<=-[0-9a-f]{16})\d(?=\.js)/g))].sort().join();
const running = async (page) => digitsIn(await page.content());
const saved = async (page) =>
  digitsIn(
    await page.evaluate(async () =>
      (await (await caches.open('shell')).keys()).map(({ url }) => url).join(),
    ),
  );
const savedPage = async (page) =>
  digitsIn(await page.evaluate(async () => (await caches.match('/')).text()));

test('the app opens while its server hangs', async () => {
  const page = await openSaved();
  process.kill(site.server.pid, 'SIGSTOP');
  try {
    await page.reload();
    await page.getByTestId('agenda-row').first().waitFor();
  } finally {
    process.kill(site.server.pid, 'SIGCONT');
  }
});

test('after an upgrade the saved release opens whole once more, and then the new one', async () => {
  const page = await openSaved();
  await release('2');
  await page.reload();
  await eventually(async () => (await savedPage(page)) === '2');
  assert.deepEqual([await running(page), await saved(page)], ['1', '1,2']);
  await openTab(page, 'Settings');
  await sees(page, 'Points Calculator');

  await page.reload();
  await sees(page, 'Points Calculator');
  assert.equal(await running(page), '2');
  await eventually(async () => (await saved(page)) === '2');
});

test("the API's own addresses still show the API", async () => {
  const page = await openSaved();
  const reply = await page.goto(`${site.server.url}/complexes`);
  assert.match(reply.headers()['content-type'], /json/);
});
