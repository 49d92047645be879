import {
  DAY,
  NO_PROGRESS,
  STAGES,
  addDays,
  describeAlert,
  planAlerts,
  toTimeline,
} from '@aptcal/core';
import { ZONES, at, makeWatchItem, makeListing, rankedPeriods } from '@aptcal/core/testing';
import fc from 'fast-check';
import { wordsIn } from '../../src/i18n';
import { progressChanged, settingsChanged } from '../../src/store/preferences';
import { installApp, setDeviceZone } from './installedApp';
import { createTestNotifier } from './testNotifier';

const ID = 'applyhome-1';
const LH = { applySite: 'lh', offer: 'publicRental' };
const PENALTY = 'Missing the contract period cancels the win';

/** Resolves to a function from a KST time to the notification shown then. */
async function notificationsFor(listings, { progress, settings } = {}) {
  const notifier = createTestNotifier(at('2027-01-01 12:00'));
  const app = await installApp(notifier, listings, { notifier });
  await app.starAll();
  await app.dispatch(settingsChanged({ ...settings }));
  if (progress) await app.dispatch(progressChanged({ complexId: ID, ...progress }));
  notifier.advanceTo(at('2028-01-01'));
  return (when) => notifier.shown.find((shown) => shown.at === at(`2027-${when}`));
}

const { TZ } = process.env;
afterEach(() => setDeviceZone(TZ));

test('a ranked sale, from the eve of applying to the last hour of the contract', async () => {
  const shown = await notificationsFor([makeListing()], { settings: { winnerAlert: 'both' } });
  const optedIn = 'only to winners and reserves who opted in.';
  const warning = `${PENALTY} and restricts winning again for 10 years.`;
  expect(shown('01-03 09:00').title).toBe('가온숲 1단지');
  for (const [when, ...lines] of [
    ['01-03 09:00', 'Special: opens tomorrow (Mon 4 Jan) 09:00 KST, closes 17:30 KST'],
    ['01-06 16:30', '1st priority · other areas: closes today 17:30 KST'],
    [
      '01-12 09:00',
      'Winners: tonight at midnight (Wed 13 Jan 00:00 KST)',
      `A text follows at 08:00, ${optedIn}`,
    ],
    ['01-13 00:00', 'Winners: posted now (today 00:00 KST)', `A text follows at 08:00, ${optedIn}`],
    [
      '01-13 08:00',
      'Winners: posted today 00:00 KST',
      `The 08:00 text goes ${optedIn} No text? Check anyway.`,
    ],
    [
      '01-14 09:00',
      'If you won, documents are usually due before the contract. Check the announcement',
    ],
    [
      '01-24 09:00',
      'If you won, contract: opens tomorrow (Mon 25 Jan) (hours not published), may close as early as Wed 27 Jan 16:00 KST',
      "The down payment is transferred before signing: check your bank's transfer limit.",
      warning,
    ],
    [
      '01-27 15:00',
      'If you won, contract: last day, may close as early as today 16:00 KST',
      warning,
    ],
  ]) {
    expect(shown(when).body.split('\n')).toEqual(lines);
  }
});

test('in Korean', async () => {
  const shown = await notificationsFor([makeListing()], { settings: { language: 'ko' } });
  expect(shown('01-05 16:30').body).toBe('1순위 · 해당지역: 오늘 17:30 KST 마감');
  expect(shown('01-12 09:00').body).toMatch(/^당첨자 발표: 오늘 밤 자정.*\n08:00에 문자가 와요/);
  expect(shown('01-27 09:00').body).toBe(
    '당첨됐다면 계약: 마지막 날, 이르면 오늘 16:00 KST 마감\n계약 기간을 놓치면 당첨이 취소되고 재당첨이 10년간 제한돼요.',
  );
});

test("a winner is told each day's hours, with no “if”, and of appointments", async () => {
  const hours = { open: '08:30', close: '17:00', lunch: { start: '12:00', end: '13:00' } };
  const periods = [{ stage: 'contract', from: '2027-01-25', to: '2027-01-27', hours }];
  const appointments = [{ id: 'a', kind: 'contract', at: '2027-01-26T14:30:00+09:00' }];
  const progress = { status: 'won', appointments };
  const shown = await notificationsFor([makeListing({ periods })], { progress });
  expect(shown('01-26 09:00').body).toMatch(
    /^Contract: closes tomorrow \(Wed 27 Jan\) 17:00 KST\nToday's hours: 08:30–12:00, 13:00–17:00 KST\nMissing/,
  );
  expect(shown('01-26 13:30').body).toMatch(/^Contract appointment: today 14:30 KST\nMissing/);
  expect(shown('01-27 16:00').canDecline).toBe(false);
});

test.each([
  [{ offer: 'officetel' }, '. This offer does not restrict winning again.'],
  [
    { offer: 'unranked', rules: { speculationZone: null, adjustmentZone: null } },
    ' and may restrict winning again: check the announcement.',
  ],
  [{ rules: { speculationZone: false, adjustmentZone: false } }, ' and restricts winning again.'],
])('the warning fits the offer %j', async (fields, ending) => {
  const shown = await notificationsFor([makeListing(fields)]);
  expect(shown('01-27 09:00').body.split('\n').at(-1)).toBe(PENALTY + ending);
});

test('hours that nobody published are never stated', async () => {
  const periods = [
    { stage: 'priority1', from: '2027-01-05', to: '2027-01-07' },
    { stage: 'documents', from: '2027-01-20', shortlist: { day: '2027-01-15' } },
    { stage: 'winnerAnnounce', from: '2027-03-02' },
  ];
  const shown = await notificationsFor([makeListing({ ...LH, periods })]);
  expect(shown('01-05 09:00').body).toBe(
    'Application: opens today (hours not published), may close as early as Thu 7 Jan 16:00 KST',
  );
  expect(shown('01-15 16:00').body).toBe('Shortlist: posted today, usually after 16:00 or 17:00');
  expect(shown('01-20 15:00').body).toMatch(/^If you are shortlisted, documents: last day/);
  expect(shown('03-01 09:00').body).toMatch(/^Winners: posted tomorrow \(Tue 2 Mar\), usually/);
});

test('an end at midnight is 24:00 of the day that it ends', async () => {
  const hours = { open: '10:00', close: '24:00', continuous: true };
  const periods = [{ stage: 'priority1', from: '2027-01-05', to: '2027-01-07', hours }];
  const shown = await notificationsFor([makeListing({ ...LH, periods })]);
  expect(shown('01-07 23:00').body).toBe('Application: closes today 24:00 KST');
});

test('application alerts warn of a shared winner date, until one complex is given up', async () => {
  const periods = [{ stage: 'priority1', from: '2027-01-08' }, rankedPeriods('2027-01-04')[4]];
  const listings = [makeListing(), makeListing({ id: 'applyhome-2', name: '한들', periods })];
  const clash = 'Same winner date as 가온숲 1단지: applying to both can void both.';
  expect((await notificationsFor(listings))('01-08 16:30').body).toContain(clash);
  const progress = { status: 'notApplied' };
  expect((await notificationsFor(listings, { progress }))('01-08 16:30').body).not.toContain(clash);
});

test("“Didn't apply” is offered for one unanswered complex, once applying is over", async () => {
  const shown = await notificationsFor([makeListing()]);
  const offered = ['01-07 16:30', '01-13 00:00', '01-24 09:00'].map((t) => shown(t).canDecline);
  expect(offered).toEqual([false, true, true]);
});

test('the same words in five zones, with winners in the gap of a clock change', async () => {
  const offsets = new Set();
  const texts = new Set();
  for (const zone of ZONES) {
    setDeviceZone(zone);
    offsets.add(new Date(0).getTimezoneOffset());
    const shown = await notificationsFor([makeListing({ periods: rankedPeriods('2027-08-27') })]);
    texts.add(shown('09-04 09:00').body + shown('09-05 00:00').body);
  }
  expect(offsets.size).toBe(5);
  expect([...texts]).toEqual([expect.stringContaining('Sun 5 Sep 00:00 KST')]);
});

test('any alert of any timetable reads as a whole sentence, then or days later', () => {
  const period = fc
    .record({
      stage: fc.constantFrom(...STAGES),
      from: fc.nat(9).map((days) => addDays('2027-01-05', days)),
      length: fc.nat(3),
      hours: fc.constantFrom(
        undefined,
        { open: '00:00', close: '24:00' },
        { open: '08:00', close: '08:30', continuous: true },
      ),
      shortlist: fc.constantFrom(
        undefined,
        { day: '2027-01-04' },
        { day: '2027-01-04', time: '00:00' },
      ),
    })
    .map((drawn) => ({ ...drawn, to: addDays(drawn.from, drawn.length) }));
  const given = fc.record({
    periods: fc.array(period, { maxLength: 4 }),
    applySite: fc.constantFrom('applyhome', 'lh'),
    status: fc.constantFrom(null, 'won', 'reserve'),
    language: fc.constantFrom('ko', 'en'),
    style: fc.constantFrom('relative', 'brief', 'dated'),
    daysLater: fc.nat(2),
  });
  const isWorded = fc.property(
    given,
    ({ periods, applySite, status, language, style, daysLater }) => {
      const timeline = toTimeline(makeListing({ periods, applySite }));
      const progress = { ...NO_PROGRESS, status };
      const plan = planAlerts({
        watchItems: [makeWatchItem(ID)],
        schedule: timeline.items,
        settings: { dayBeforeOn: true, atEndOn: true, winnerAlert: 'both' },
        progress: { [ID]: progress },
        now: 0,
      });
      for (const alert of plan) {
        const asOf = Date.parse(alert.fireAt) + daysLater * DAY;
        const { line, notes } = describeAlert(
          wordsIn(language),
          alert,
          { timeline, progress },
          { asOf, style },
        );
        expect([line, ...notes].join()).not.toMatch(
          /undefined|null|NaN|false|\{\{|[a-z]\.[a-z]|: $/,
        );
      }
    },
  );
  fc.assert(isWorded, { seed: 20270106, numRuns: 150 });
});
