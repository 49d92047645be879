import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getChoseong } from 'es-hangul';
import { entryPrice, isOpenNow, readListings, toTimeline } from '../core/index.js';
import { pinnedNow } from '../server/test/support/pinnedClock.js';
import { press } from './support/profile.js';
import { useSite } from './support/site.js';

const site = useSite();
const readComplexes = async () => (await fetch(`${site.server.url}/complexes`)).json();
const searchRows = (page) => page.getByTestId('search-row');

test('finds a complex by its initial consonants while offline, and opens it', async () => {
  const { name } = (await readComplexes()).find((complex) => /^[가-힣 ]+$/.test(complex.name));
  const page = await site.open('/search');
  await searchRows(page).first().waitFor();
  assert.match(
    await searchRows(page).first().innerText(),
    /D-\d|\d ?(h|min)|today|Last day|posted/,
  );
  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill('없는단지');
  await page.getByText('No complex found').waitFor();
  await page.getByRole('searchbox').fill(getChoseong(name));
  await searchRows(page).getByText(name, { exact: true }).first().click();
  await page.waitForURL(/\/complex\//);
});

test("finds a region by its full name, within the calendar's filters", async () => {
  const inSeoul = (await readComplexes()).filter(({ region }) => region === '서울');
  const page = await site.open('/search');
  await page.getByRole('searchbox').fill('서울특별시');
  await page.getByText(`${inSeoul.length} complexes`, { exact: true }).waitFor();
  await press(page, 'Filters');
  await page.getByRole('checkbox', { name: 'Busan' }).click();
  await press(page, 'Done');
  await page.getByText('No schedules match these filters').waitFor();

  await press(page, `Show ${inSeoul.length} that the filters hide`);
  await page.getByText(`${inSeoul.length} complexes`, { exact: true }).waitFor();
  await page.getByRole('button', { name: 'Filters: Busan' }).waitFor();
});

test('a price ceiling counts those with no price beside the result, one tap away', async () => {
  const prices = (await readComplexes()).map(entryPrice);
  const unknown = prices.filter((price) => price === null).length;
  const within = prices.filter((price) => price !== null && price <= 500_000_000).length;
  const page = await site.open('/search');
  await press(page, 'Filters');
  await page.getByRole('radio', { name: 'Up to 5억' }).click();
  await press(page, 'Done');
  await page.getByText(`${within} complexes`, { exact: true }).waitFor();
  await page.getByRole('checkbox', { name: `Show ${unknown} more with no price` }).click();
  await page.getByText(`${within + unknown} complexes`, { exact: true }).waitFor();
});

test('what is open now can be sorted by price, and by price benefit', async () => {
  const page = await site.open('/search', { viewport: { width: 390, height: 4000 } });
  await press(page, 'Filters');
  await page.getByText('Open now').click();
  await press(page, 'Done');
  await page.getByText('Price', { exact: true }).click();
  const complexes = await readComplexes();
  const { listings } = readListings(
    complexes,
    await (await fetch(`${site.server.url}/schedule`)).json(),
  );
  const open = listings.map(toTimeline).filter((timeline) => isOpenNow(timeline, pinnedNow()));
  const [cheapest] = open
    .map(({ complex }) => complex)
    .filter(entryPrice)
    .sort((a, b) => entryPrice(a) - entryPrice(b));
  await page.getByText(`${open.length} complexes`, { exact: true }).waitFor();
  const topmost = (rows) =>
    rows.sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)[0].innerText;
  assert.ok(
    (await searchRows(page).evaluateAll(topmost))
      .replace(/\s/g, '')
      .includes(cheapest.name.replace(/\s/g, '')),
  );

  await page.getByText('Benefit', { exact: true }).click();
  await page
    .getByText(/nearby deals · estimate/)
    .first()
    .waitFor();
});
