import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { startReplay, withoutRealData } from '../server/test/support/realData.js';
import { makeTempDir, removeDir, runCommand } from '../server/test/support/server.js';
import { button, sees } from './support/looking.js';
import { useSite } from './support/site.js';

describe('on the real announcements', { skip: withoutRealData }, () => {
  let replay, dataDir;
  const site = useSite(async () => {
    [replay, dataDir] = await Promise.all([startReplay(), makeTempDir()]);
    const env = { ...replay.env, DATA_DIR: dataDir };
    await runCommand(['import', '--from', '2020-01-01'], env);
    return env;
  });
  after(() => Promise.all([replay.close(), removeDir(dataDir)]));

  test('notice 2025000527 reads as announced, and its PDF adds the real hours', async () => {
    const page = await site.open('/complex/applyhome-2025000527', { at: '2025-11-01 12:00' });
    async function stages() {
      await page.getByTestId('contract-slots').waitFor();
      return (await page.getByTestId('stage-row').allInnerTexts()).map((row) =>
        row.split('\n').slice(0, 3).join(' | '),
      );
    }
    const fromTheFeed = [
      'Special | Mon 10 Nov | 09:00–17:30',
      '1st priority · local | Tue 11 Nov | 09:00–17:30',
      '1st priority · other areas | Wed 12 Nov | 09:00–17:30',
      '2nd priority | Thu 13 Nov | 09:00–17:30',
      'Winners | Wed 19 Nov | 00:00 · text 08:00',
    ];
    assert.deepEqual(await stages(), [...fromTheFeed, 'Contract | 1–4 Dec | usually 10:00–16:00']);

    await site.server.run(['import', '--complex', 'applyhome-2025000527']);
    await page.reload();
    await page.getByTestId('document-slots').waitFor();
    await page.getByTestId('contract-warning').getByRole('button').click();
    await sees(page, 'restricted for 10 years, to 2035');
    await sees(page.getByTestId('offer-header'), '20억 600만–27억 4,900만 원', '59–84㎡', '20%');
    assert.deepEqual(
      (await page.getByTestId('key-terms').innerText()).split('\n'),
      'Down payment|20%|Must live in|3 years|Resale ban|3 years|Re-win ban|10 years'.split('|'),
    );
    assert.deepEqual(await stages(), [
      ...fromTheFeed,
      'Documents | 22–27 Nov | 09:30–17:30',
      'Contract | 1–4 Dec | 09:30–17:30',
    ]);
  });

  test('June 2020 is fetched when paged to, and draws only the lines near the screen', async () => {
    const page = await site.open('/', { at: '2020-07-15 12:00' });
    await button(page, 'Previous month').click();
    await page.getByText('Lines', { exact: true }).click();
    const lines = page.getByTestId('line-row');
    await lines.first().waitFor();
    const seen = new Set();
    await page.mouse.move(200, 600);
    for (let step = 0; step < 45; step++) {
      const names = await lines.evaluateAll((rows) =>
        rows.map((row) => row.innerText + row.querySelector('[role=img]').ariaLabel),
      );
      assert.ok(names.length < 45, `${names.length} lines are drawn at once`);
      names.forEach((name) => seen.add(name));
      await page.mouse.wheel(0, 500);
      await page.waitForTimeout(100);
    }
    // 242 notices span the month, and these have a stage in it.
    assert.equal(seen.size, 188);
  });
});
