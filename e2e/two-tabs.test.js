import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../server/test/support/server.js';
import { accountSteps, button, newNumber, sortedIds, tapStar } from './support/accounts.js';
import { useSite } from './support/site.js';

const site = useSite();
const { complexes, go, openAccount, signIn, assertWatchlist } = accountSteps(site);

test('two tabs share one session and one outbox', async () => {
  const [a, b] = await complexes();
  const phone = newNumber();
  const account = await openAccount(phone);
  const first = await site.open(`/complex/${a.id}`);
  const second = await first.context().newPage();
  await button(first, 'Open in the app').waitFor();
  await signIn(second, phone);
  await button(first, 'Open in the app').waitFor({ state: 'detached' });
  await go(second, `/complex/${b.id}`);
  await button(second, `Star ${b.name}`).waitFor();

  await first.context().setOffline(true);
  await tapStar(first, a);
  await second.waitForFunction((id) => localStorage['aptcal.watch'].includes(id), a.id);
  await tapStar(second, b);
  await first.context().setOffline(false);
  await eventually(async () => (await account.ids()).length === 2);
  await assertWatchlist(first, [a, b]);
});

test('two tabs that save in the same instant both keep their stars', async () => {
  const some = (await complexes()).slice(0, 8);
  const first = await site.open();
  const tabs = [first, await first.context().newPage()];
  /** Runs in the page: presses the button when the word comes, in every tab at once. */
  const pressOnCue = (star) => {
    window.cue = new BroadcastChannel('cue');
    window.cue.onmessage = () => star.click();
  };
  for (let done = 0; done < some.length; done += 2) {
    for (const [index, tab] of tabs.entries()) {
      const { id, name } = some[done + index];
      await go(tab, `/complex/${id}`);
      await button(tab, `Star ${name}`).evaluate(pressOnCue);
    }
    await first.evaluate(() => new BroadcastChannel('cue').postMessage('now'));
    for (const [index, tab] of tabs.entries()) {
      await button(tab, `Unstar ${some[done + index].name}`).waitFor();
    }
  }
  await go(first, '/account');
  const stored = () => first.evaluate(() => JSON.parse(localStorage['aptcal.watch']).state.items);
  await eventually(async () => (await stored()).length >= some.length);
  assert.deepEqual((await stored()).map(({ complexId }) => complexId).sort(), sortedIds(...some));
});
