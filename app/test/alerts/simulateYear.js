// A user lives with the app on a simulated phone, and the oracle judges what the phone shows.
import { startPhone } from './simulatedPhone';
import { DAY, HOUR, MINUTE, WATCH_EVENTS, kstDay, kstInstant, kstIso } from '@aptcal/core';
import { ZONES } from '@aptcal/core/testing';
import { confirmAct, requestAct } from '../../src/store/acts';
import { selectCatchUp } from '../../src/store/alerts';
import { settingsChanged } from '../../src/store/preferences';
import { syncWatchlist, unstarComplex } from '../../src/store/watch';
import { installApp, setDeviceZone, withSecondDevice } from './installedApp';
import { owedAlerts } from './oracle';

function seededDice(seed) {
  let state = seed;
  const below = (limit) => (state = (state * 48_271) % 2_147_483_647) % limit;
  return { below, pick: (values) => values[below(values.length)] };
}

/** A correction: every stage from some point on moves by whole days. */
function corrected({ complex, items }, fromIndex, days) {
  const move = (iso) => kstIso(Date.parse(iso) + days * DAY);
  const moved = JSON.stringify(items.slice(fromIndex)).replace(/[\d-]{10}T[\d:]{8}\+09:00/g, move);
  return { complex, items: [...items.slice(0, fromIndex), ...JSON.parse(moved)] };
}

/** Compares what was `shown` in a stretch of time with what was `owed` in it. */
function judge(tally, owed, shown) {
  const parts = shown.flatMap(({ at, body, data }) => {
    const record = JSON.parse(data.record);
    if (at !== record.at) tally.late++;
    return record.parts.map(({ complexId, name }) => ({ complexId, name, at: record.at, body }));
  });
  const isSame = (a) => (b) => a.complexId === b.complexId && a.at === b.at;
  tally.owed += owed.length;
  tally.notifications += shown.length;
  tally.doubled += shown.length - new Set(shown.map(({ at }) => at)).size;
  tally.stale += parts.filter((part) => !owed.some(isSame(part))).length;
  for (const alert of owed) {
    const part = parts.find(isSame(alert));
    if (!part) tally.missed++;
    else if (alert.says && !part.body.includes(alert.says)) tally.stale++;
  }
}

/**
 * Stars `starCount` of `notices` on `from`, then lives through `days`. Resolves to a tally.
 * One absence in `longAbsenceIn` lasts 45 days, unless the app asks to be opened sooner.
 * The app is owed only what it could know: a correction counts once the app has run since.
 */
export async function simulateYear({ os, notices, starCount, from, days, seed, ...options }) {
  const { longAbsenceIn = 12, phoneFaults } = options;
  const { below, pick } = seededDice(seed);
  const waiting = [...notices];
  const draw = () => waiting.splice(below(waiting.length), 1)[0];
  const served = Array.from({ length: starCount }, draw);
  // Some seconds past the minute, as a person's taps are.
  const phone = startPhone(os, kstInstant(from) + 17_000);
  Object.assign(phone, phoneFaults);
  const end = phone.now + days * DAY;
  const app = await installApp(phone, served);
  await app.starAll();
  const otherDevice = await withSecondDevice(app);

  const settings = { dayBeforeOn: true, atEndOn: true, winnerAlert: 'midnight' };
  const choices = new Map();
  const owedNow = () =>
    served.flatMap(({ complex: { id }, items }) =>
      owedAlerts(items, { events: WATCH_EVENTS, ...choices.get(id), ...settings }).map((alert) => ({
        ...alert,
        complexId: id,
      })),
    );
  const choose = (id, change) => choices.set(id, { ...choices.get(id), ...change });
  const tally = Object.fromEntries(
    'owed notifications missed late doubled stale lost caughtUp notCaughtUp opens renewals corrections outages appointments reserves removedElsewhere held'
      .split(' ')
      .map((name) => [name, 0]),
  );
  /** A star with something in the coming weeks, where a change matters most. */
  function pickLive(owed) {
    const soon = owed.filter(({ at }) => at > phone.now && at < phone.now + 30 * DAY);
    const { complexId } = pick(soon) ?? {};
    return Math.max(
      0,
      served.findIndex(({ complex }) => complex.id === complexId),
    );
  }

  async function act(complexId, type, more) {
    await app.dispatch(requestAct({ complexId, type, ...more }));
    await app.dispatch(confirmAct());
  }

  async function starAnother(index) {
    served[index] = draw();
    await app.star(served[index].complex.id);
    await app.foreground();
  }

  const CHANGES = {
    async answer(complexId, { events }) {
      const status = pick(['reserve', 'won', 'won', 'reserve', 'applied', 'notSelected']);
      if (status === 'reserve') tally.reserves++;
      choose(complexId, {
        status,
        events: status === 'won' ? [...events, 'contractStart'] : events,
      });
      await act(complexId, 'answer', { status });
    },
    async switches(complexId) {
      const events = WATCH_EVENTS.filter(() => below(3));
      choose(complexId, { events });
      await act(complexId, 'switch', { events: WATCH_EVENTS, isOn: false });
      await act(complexId, 'switch', { events, isOn: true });
    },
    async appointment(complexId, { appointments = [] }) {
      tally.appointments++;
      const at = kstInstant(kstDay(phone.now + (1 + below(20)) * DAY), pick(['10:30', '14:00']));
      choose(complexId, { appointments: [...appointments, at] });
      await act(complexId, 'addAppointment', { kind: pick(['contract', 'draw']), at });
    },
    async settings() {
      const winnerAlert = pick(['midnight', 'morning', 'both']);
      Object.assign(settings, { winnerAlert, dayBeforeOn: below(5) > 0, atEndOn: below(5) > 0 });
      await app.dispatch(settingsChanged(settings));
    },
    async swap(complexId, chosen, index) {
      await act(complexId, 'unstar');
      await starAnother(index);
    },
    async removeElsewhere(complexId, { status, appointments = [], isHeld }, index) {
      tally.removedElsewhere++;
      await otherDevice.sync();
      otherDevice.dispatch(unstarComplex(complexId));
      await otherDevice.sync();
      await app.dispatch(syncWatchlist());
      const isBooked = status !== 'notSelected' && appointments.some((at) => at > phone.now);
      if (!isHeld && !isBooked && !['won', 'reserve'].includes(status)) return starAnother(index);
      tally.held++;
      choose(complexId, { isHeld: true });
    },
  };

  /** One change to a live star, which the other device then removes every third time. */
  async function changeSomething(index) {
    const { id } = served[index].complex;
    const kind = pick(['answer', 'answer', 'appointment', 'switches', 'settings', 'swap']);
    const isRemoved = kind !== 'swap' && !below(3);
    for (const change of isRemoved ? [kind, 'removeElsewhere'] : [kind]) {
      if (waiting.length)
        await CHANGES[change](id, { events: WATCH_EVENTS, ...choices.get(id) }, index);
    }
  }

  while (phone.now < end) {
    // The app stays closed, for some days or until it asks to be opened.
    const owed = owedNow();
    const between = (start) => owed.filter(({ at }) => start < at && at <= phone.now);
    const left = phone.now;
    const whim = left + (below(longAbsenceIn) ? 1 + below(6 * 24 * 60) : 45 * 24 * 60) * MINUTE;
    const asked = phone.alarmOf('renewal') ?? Infinity;
    phone.advanceTo(Math.min(whim, asked + 17_000));
    const shown = phone.shown.splice(0);
    if (shown.some(({ id }) => id === 'renewal')) tally.renewals++;
    judge(
      tally,
      between(left),
      shown.filter(({ id }) => id.startsWith('alerts')),
    );

    const outage = pick([null, null, null, 'off', os === 'android' && 'forceStop']);
    const outageBegan = phone.now;
    if (outage) {
      tally.outages++;
      const back = phone.now + (1 + below(40)) * HOUR;
      if (outage === 'off') phone.stayOffUntil(back);
      else phone.forceStop();
      phone.advanceTo(back);
    }
    const lost = between(outageBegan);

    if (!below(2)) {
      tally.corrections++;
      const index = pickLive(owed);
      const { length } = served[index].items;
      served[index] = corrected(served[index], below(length || 1), pick([-3, -1, 1, 2, 7]));
    }
    if (!below(4)) setDeviceZone(pick(ZONES));
    const isBackgroundRun = !outage && phone.now < asked && !below(4);
    if (isBackgroundRun) {
      await app.runInBackground();
      continue;
    }
    tally.opens++;
    await (outage || !below(3) ? app.coldStart() : app.foreground());

    const listed = app.select(selectCatchUp, phone.now);
    const stillOpen = owedNow().filter(({ until }) => until > phone.now);
    tally.lost += lost.length;
    for (const { complexId, at } of lost) {
      if (!stillOpen.some((alert) => alert.complexId === complexId && alert.at === at)) continue;
      const isListed = listed.some(
        (due) => due.complexId === complexId && Date.parse(due.fireAt) >= at,
      );
      tally[isListed ? 'caughtUp' : 'notCaughtUp']++;
    }
    await changeSomething(pickLive(stillOpen));
  }
  return tally;
}
