import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sees } from './support/looking.js';
import { useTimetableSite } from './support/timetables.js';

const site = useTimetableSite();
const DEVICE = { at: '2049-01-06 13:12', serviceWorkers: 'block' };

/** Holds the app's own script until the complexes have been asked for, which `answerFirst` answers. */
async function openFirst(answerFirst) {
  const knownTags = [];
  let release;
  const asked = new Promise((resolve) => (release = resolve));
  const page = await site.open('/', {
    ...DEVICE,
    async prepare(fresh) {
      await fresh.route('**/assets/index-*.js', (route) => asked.then(() => route.continue()));
      await fresh.route('**/complexes', (route) => {
        knownTags.push(route.request().headers()['if-none-match']);
        release();
        return knownTags.length === 1 ? answerFirst(route) : route.continue();
      });
    },
  });
  await sees(page.getByTestId('agenda-row'), '가온숲 1단지');
  await page.rest();
  return { page, countWholeReads: () => knownTags.filter((tag) => !tag).length };
}

test('a first visit asks for the schedules before its script is whole, and only once', async () => {
  const { page, countWholeReads } = await openFirst((route) => route.continue());
  await page.reload();
  await sees(page.getByTestId('agenda-row'), '가온숲 1단지');
  await page.rest();
  assert.equal(countWholeReads(), 1);
});

test('where that early request fails, the app asks again', async () => {
  const { countWholeReads } = await openFirst((route) => route.abort());
  assert.equal(countWholeReads(), 2);
});
