import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getChoseong } from 'es-hangul';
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
  await page.getByRole('checkbox', { name: '부산' }).click();
  await press(page, 'Done');
  await page.getByText('No schedules match these filters').waitFor();
});
