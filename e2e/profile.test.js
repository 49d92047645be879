// The eligibility check, the filter and the points, on the sample data.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { UNRANKED_STAGES, groupedBy } from '../core/index.js';
import { makeProfile } from '../core/testing/index.js';
import { pinnedNow } from '../server/test/support/pinnedClock.js';
import {
  answer,
  completeCheck,
  field,
  press,
  storedText,
  tap,
  withProfile,
} from './support/profile.js';
import { useSite } from './support/site.js';

const site = useSite();
const read = async (route) => (await fetch(site.server.url + route)).json();
const shown = (scope, text) => scope.getByText(text).first().waitFor();
const NO_ACCOUNT = { account: { 'Has an account': false } };

test('acceptance 4: 5 years, 2 dependants and 7 years of account show 12 + 15 + 9 = 36', async () => {
  const page = await site.open('/eligibility', { at: '2027-01-06 09:00' });
  await completeCheck(page);
  await page.goto(`${site.server.url}/settings`);
  await press(page, 'Points Calculator');
  await shown(page, '12 + 15 + 9 = 36');
  await shown(page, '36 / 84');

  await field(page, 'Dependants').fill('3');
  await shown(page, '12 + 20 + 9 = 41');
  await field(page, 'Account months').fill('-1');
  await shown(page.getByRole('alert'), 'Enter a whole number');
  await press(page, 'Back to my answers');
  await shown(page, '12 + 15 + 9 = 36');
});

test('acceptance 5: with no account, "Eligible only" shows only unranked items', async () => {
  const page = await site.open('/');
  const chip = page.getByRole('checkbox', { name: 'Eligible only' });
  await chip.click();
  await completeCheck(page, NO_ACCOUNT);
  const headline = await page.getByRole('heading', { name: /^Eligible for/ }).innerText();
  const toCheck = await page.getByText(/^\d+ more to check/).innerText();
  await press(page, 'See them on the calendar');
  assert.ok(await chip.isChecked());

  await page.setViewportSize({ width: 390, height: 6000 });
  await page.goto(`${site.server.url}/search`);
  const count = Number(headline.match(/\d+/)) + Number(toCheck.match(/\d+/));
  const rows = page.getByTestId('search-row');
  await rows.nth(count - 1).waitFor();
  const texts = await rows.allInnerTexts();
  assert.equal(texts.length, count);
  for (const text of texts) assert.match(text, /(Eligible|Check: .*)\s+Unranked/);

  const itemsByComplex = groupedBy(await read('/schedule'), ({ complexId }) => complexId);
  const isOpen = ({ stage, endAt }) =>
    UNRANKED_STAGES.includes(stage) && Date.parse(endAt) > pinnedNow();
  for (const { id, name, status } of await read('/complexes')) {
    if (status === 'cancelled' || !itemsByComplex.get(id)?.some(isOpen)) continue;
    assert.ok(
      texts.some((text) => text.startsWith(name)),
      name,
    );
  }

  await page.getByRole('button', { name: /^\d+ more may fit$/ }).click();
  await shown(rows, 'Maybe');
});

test('a resident of another area gets their own 1st-priority day as the next turn', async () => {
  const [complexes, schedule] = await Promise.all([read('/complexes'), read('/schedule')]);
  const firstPriorityStart = ({ id }, audience) =>
    schedule.find((item) => item.id === `${id}:priority1:${audience}`)?.startAt;
  const complex = complexes.find(
    (one) =>
      one.region === '서울' && firstPriorityStart(one, 'local') < firstPriorityStart(one, 'other'),
  );
  const page = await site.open('/search', {
    at: `${firstPriorityStart(complex, 'local').slice(0, 10)} 08:00`,
  });
  await page.getByRole('searchbox').fill(complex.name);
  const rows = page.getByTestId('search-row');
  await shown(rows, '1st priority · local');

  await page.goto(`${site.server.url}/eligibility`);
  const residence = { 'Province or metropolitan city': { option: '인천' } };
  await completeCheck(page, { residence });
  await page.goto(`${site.server.url}/search`);
  await page.getByRole('searchbox').fill(complex.name);
  await shown(rows, /1st priority · .*other areas/);
  assert.equal(await rows.getByText('1st priority · local').count(), 0);
});

test('a wrong date is refused at its field, and typed answers survive going away', async () => {
  const page = await site.open('/settings');
  await press(page, 'Eligibility Check');
  for (const [typed, message] of [
    ['1990.2.30', 'Enter a real date'],
    ['2999.1.5', 'in the future'],
  ]) {
    await answer(page, { 'Date of birth': typed });
    await press(page, 'Next');
    await shown(page.getByRole('alert'), message);
  }
  await answer(page, { 'Date of birth': '19900105' });
  await press(page, 'Next');
  await press(page, 'Skip');
  await page.getByRole('progressbar', { name: '3 of 8' }).waitFor();
  await press(page, 'Back');
  await press(page, 'Fill from documents');
  await shown(page, 'Choose a PDF');
  await page.goBack();
  await page.getByRole('progressbar', { name: '2 of 8' }).waitFor();
  await page.goBack();
  await press(page, 'Eligibility Check');
  assert.equal(await field(page, 'Date of birth').inputValue(), '19900105');
});

test('the detail gives reasons, and "Delete my profile" leaves nothing in storage', async () => {
  const complexes = await read('/complexes');
  const detail = (fits) => `${site.server.url}/complex/${complexes.find(fits).id}?tab=eligibility`;
  const page = await site.open('/eligibility');
  await completeCheck(page, NO_ACCOUNT);
  await page.goto(
    detail(({ offer, applySite }) => offer === 'ranked' && applySite === 'applyhome'),
  );
  const card = page.getByTestId('eligibility-card');
  await shown(card, 'Not eligible');
  await shown(card, 'An account opened by the notice date');
  assert.match(await storedText(page), /1991-10-17/);

  await page.goto(`${site.server.url}/settings`);
  await press(page, 'Delete my profile');
  await press(page, 'Delete');
  await shown(page, 'Profile deleted');
  assert.doesNotMatch(await storedText(page), /1991-10-17|birthDate/);
  await page.goto(detail(({ offer }) => offer === 'unranked'));
  await shown(card, 'households with no home only; check the residence rule');
  await shown(card, 'Start check');
});

const savedProfile = async (page) =>
  JSON.parse(await page.evaluate(() => localStorage.getItem('aptcal.profile'))).state.saved;
const openAnswer = (page, topic) =>
  tap(page.getByTestId('my-answers').getByRole('button', { name: new RegExp(`^${topic}`) }));
const headerBack = (page) => tap(page.getByLabel(/back$/i).last());

test("one answer is changed on one screen, and the header's Back saves it or asks", async () => {
  const page = await site.open('/eligibility', { prepare: withProfile(makeProfile()) });
  await openAnswer(page, 'Family');
  await answer(page, { Dependants: '0' });
  await shown(page.getByRole('alert'), 'fewer dependants than your spouse and children');
  await answer(page, { Dependants: '3' });
  await headerBack(page);
  await shown(page.getByTestId('my-answers'), 'Dependants: 3');

  await openAnswer(page, 'Subscription account');
  await answer(page, { 'Total paid in': '1500' });
  await press(page, 'Save');
  await shown(page.getByRole('alert'), 'add 만');
  await headerBack(page);
  await press(page, 'Leave without saving');
  await shown(page.getByTestId('my-answers'), '1,537만 원');
  const { dependants, depositTotal } = await savedProfile(page);
  assert.deepEqual([dependants, depositTotal], [3, 15_370_000]);
});

test('the result lists the complexes, and leads to the answer that opens the most others', async () => {
  const prepare = withProfile(makeProfile({ birthDate: null }));
  const page = await site.open('/eligibility', { prepare });
  const telling = page.getByTestId('telling-answer');
  const promised = await telling.getByText(/^Answering “Birth date” could open/).innerText();
  await shown(page, 'Eligible for 0 complexes');
  await tap(telling);
  await answer(page, { 'Date of birth': '1991.10.17' });
  await press(page, 'Save');
  await shown(page, `Eligible for ${promised.match(/\d+/)} complexes`);

  const first = page.getByTestId('open-complex').first();
  const [name] = (await first.innerText()).split('\n');
  await tap(first);
  await page.waitForURL(/\/complex\//);
  await page.getByRole('heading', { name }).first().waitFor();
});
