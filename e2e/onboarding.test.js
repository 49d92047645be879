import assert from 'node:assert/strict';
import { test } from 'node:test';
import { field, press } from './support/profile.js';
import { useSite } from './support/site.js';

const site = useSite();
const eligibleOnlyChip = (page) => page.getByRole('checkbox', { name: 'Eligible only' });

test('the three panels can be skipped, and are shown once', async () => {
  const page = await site.open('/', { isOnboarded: false });
  await page.getByText('not run by a public body').waitFor();
  for (const name of ['Next', 'Skip', 'Skip']) await press(page, name);
  await eligibleOnlyChip(page).waitFor();
  await page.reload();
  await eligibleOnlyChip(page).waitFor();
});

test('"Allow notifications" asks, and "Start check" opens the check over the calendar', async () => {
  const page = await site.open('/', { isOnboarded: false });
  // A question that the user never answers.
  await page.evaluate(
    () => (Notification.requestPermission = () => new Promise(() => (window.wasAsked = true))),
  );
  for (const name of ['Next', 'Allow notifications', 'Start check']) await press(page, name);
  await field(page, 'Date of birth').waitFor();
  assert.ok(await page.evaluate(() => window.wasAsked));
  await page.getByLabel(/back/i).first().click();
  await eligibleOnlyChip(page).waitFor();
});

test('a link reaches its complex before the onboarding', async () => {
  const [{ id, name }] = await (await fetch(`${site.server.url}/complexes`)).json();
  const page = await site.open(`/complex/${id}`, { isOnboarded: false });
  await page.getByRole('heading', { name }).first().waitFor();
  assert.equal(new URL(page.url()).pathname, `/complex/${id}`);
});
