import { addDays, kstIso, planAlerts } from '@aptcal/core';
import { at, makeListing, rankedPeriods } from '@aptcal/core/testing';
import { requestAct } from '../../src/store/acts';
import { selectComplexPlan, selectInstants, selectPlan } from '../../src/store/alerts';
import { selectSettings } from '../../src/store/preferences';
import { selectWatchItems } from '../../src/store/watch';
import { installApp } from './installedApp';
import { createTestNotifier } from './testNotifier';

const NOW = at('2027-01-01 12:00');
const startingOn = (number, day) =>
  makeListing({ id: `applyhome-${number}`, name: `단지 ${number}`, periods: rankedPeriods(day) });

async function install(listings) {
  const notifier = createTestNotifier(NOW);
  const app = await installApp(notifier, listings, { notifier });
  await app.starAll();
  return { app, notifier };
}

test("an unstar plans and arms nothing again but that star's own instants", async () => {
  const listings = [0, 1, 2].map((index) => startingOn(index, addDays('2027-01-04', index * 7)));
  const { app, notifier } = await install(listings);
  const otherPlan = app.select(selectComplexPlan, 'applyhome-0');
  const own = app.select(selectComplexPlan, 'applyhome-2').map(({ fireAt }) => fireAt);
  const schedule = jest.spyOn(notifier, 'schedule');
  await app.dispatch(requestAct({ type: 'unstar', complexId: 'applyhome-2' }));
  expect(app.select(selectComplexPlan, 'applyhome-0')).toBe(otherPlan);
  expect(schedule).toHaveBeenCalled();
  for (const [notification] of schedule.mock.calls) expect(own).toContain(kstIso(notification.at));
  expect(JSON.stringify(await notifier.list())).not.toContain('applyhome-2');
});

test("a star's alerts are worded again when another star comes to share its winner day", async () => {
  const { app, notifier } = await install([1, 2].map((number) => startingOn(number, '2027-01-04')));
  const notesOfFirst = async () =>
    (await notifier.list())
      .flatMap(({ parts }) => parts.filter(({ complexId }) => complexId === 'applyhome-1'))
      .flatMap(({ notes }) => notes)
      .join();
  await app.dispatch(requestAct({ type: 'unstar', complexId: 'applyhome-2' }));
  expect(await notesOfFirst()).not.toContain('단지 2');
  await app.star('applyhome-2');
  expect(await notesOfFirst()).toContain('단지 2');
});

test('leaving out stars that are long over changes nothing that still matters', async () => {
  const listings = Array.from({ length: 12 }, (_, index) =>
    startingOn(index, addDays('2026-11-02', index * 7)),
  );
  const { app } = await install(listings);
  const whole = planAlerts({
    watchItems: app.select(selectWatchItems),
    schedule: listings.flatMap(({ items }) => items),
    settings: app.select(selectSettings),
    now: 0,
  });
  const mattering = (plan) => plan.filter(({ mattersUntil }) => kstIso(NOW) < mattersUntil);
  const plan = app.select(selectPlan, NOW);
  expect(plan.length).toBeLessThan(whole.length);
  expect(mattering(plan)).toEqual(mattering(whole));
  // An old notification may still be tapped.
  const first = Date.parse(whole[0].fireAt);
  expect(app.select(selectInstants, first).get(first).alerts).toContainEqual(whole[0]);
});
