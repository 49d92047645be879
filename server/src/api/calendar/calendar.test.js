import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import ICAL from 'ical.js';
import {
  DAY,
  addDays,
  createWords,
  kstDay,
  kstTime,
  listEvents,
  toTimeline,
  writeCalendar,
} from '#core';
import { makeListing, rankedPeriods } from '../../../../core/testing/index.js';
import { openApi, publish } from '../../../test/support/api.js';
import { openTestDatabase } from '../../../test/support/database.js';

const { db, close } = await openTestDatabase();
after(close);

const ADDRESS = '/calendar.ics?complexId=applyhome-1';
const short = (instant) => `${kstDay(instant).slice(5)} ${kstTime(instant)}`;

function parse(text) {
  return new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent').map((component) => {
    const { uid, sequence, summary, description, startDate, endDate } = new ICAL.Event(component);
    const [start, end] = [startDate, endDate].map((date) => date.toUnixTime() * 1000);
    const alarms = component.getAllSubcomponents('valarm').map((alarm) => {
      const trigger = alarm.getFirstProperty('trigger');
      const base = trigger.getParameter('related') === 'END' ? end : start;
      return short(base + trigger.getFirstValue().toSeconds() * 1000);
    });
    const when = `${short(start)} to ${short(end)}`;
    const status = component.getFirstPropertyValue('status');
    return { uid, sequence, summary, description, when, alarms, status };
  });
}

async function eventsFor(fields) {
  const { get } = await openApi(db, [makeListing({ name: 'A', ...fields })]);
  return parse((await get(`${ADDRESS}&lang=en`)).body);
}

test('has one event for each daily window, with the alerts as alarms', async () => {
  const events = await eventsFor({
    periods: [
      { stage: 'priority1', from: '2027-01-11', to: '2027-01-12' },
      { stage: 'winnerAnnounce', from: '2027-01-20' },
    ],
  });
  assert.deepEqual(
    events.map(({ summary, when, alarms }) => [summary, when, alarms]),
    [
      ['A · 1st priority', '01-11 09:00 to 01-11 17:30', ['01-10 09:00', '01-11 09:00']],
      ['A · 1st priority', '01-12 09:00 to 01-12 17:30', ['01-11 09:00', '01-12 16:30']],
      ['A · Winners', '01-20 00:00 to 01-20 08:00', ['01-19 09:00', '01-20 00:00']],
    ],
  );
  assert.match(
    events[0].description,
    /^Closes Tue 12 Jan 2027 17:30 KST\n.*\nhttps:\/\/example.org\/notice$/,
  );
  assert.match(events[2].description, /A text follows at 08:00/);
});

test('a lunch break makes two slots, an overnight window one, and each warns', async () => {
  const hours = { open: '09:30', close: '17:00' };
  const lunch = { start: '12:00', end: '13:00' };
  const events = await eventsFor({
    periods: [
      {
        stage: 'contract',
        channel: 'online',
        from: '2027-02-01',
        to: '2027-02-03',
        hours: { ...hours, continuous: true },
      },
      { stage: 'contract', channel: 'inPerson', from: '2027-02-04', hours: { ...hours, lunch } },
    ],
  });
  assert.deepEqual(
    events.map(({ summary, when }) => [summary, when]),
    [
      ['A · Contract · online', '02-01 09:30 to 02-03 17:00'],
      ['A · Contract · in person', '02-04 09:30 to 02-04 12:00'],
      ['A · Contract · in person', '02-04 13:00 to 02-04 17:00'],
    ],
  );
  assert.ok(events[2].alarms.includes('02-04 16:00'));
  for (const { description } of events)
    assert.match(description, /cancels the win and restricts winning again/);
});

test('says which hours are assumed, and whom a window is for', async () => {
  const events = await eventsFor({
    applySite: 'lh',
    offer: 'publicRental',
    periods: [
      { stage: 'priority1', audience: '청년', from: '2027-01-11' },
      {
        stage: 'documents',
        from: '2027-01-20',
        hours: { open: '10:00', close: '17:00' },
        shortlist: { day: '2027-01-18' },
      },
      { stage: 'winnerAnnounce', from: '2027-02-01' },
    ],
  });
  assert.deepEqual(
    events.map(({ summary, when }) => [summary, when]),
    [
      ['A · Application · 청년 · hours not published', '01-11 10:00 to 01-11 16:00'],
      ['A · Shortlist · hours not published', '01-18 00:00 to 01-19 00:00'],
      ['A · Documents', '01-20 10:00 to 01-20 17:00'],
      ['A · Winners · hours not published', '02-01 00:00 to 02-02 00:00'],
    ],
  );
  assert.deepEqual(events[1].alarms, ['01-17 09:00', '01-18 16:00']);
  assert.deepEqual(events[2].alarms, ['01-19 09:00', '01-20 09:00', '01-20 16:00']);
  assert.match(
    events[0].description,
    /^May close as early as Mon 11 Jan 2027 16:00.*\n.*10:00–16:00 is assumed/,
  );
});

test('a correction keeps every UID and raises SEQUENCE, and a cancellation keeps the events', async () => {
  const { get, content } = await openApi(db, [makeListing()]);
  const first = await get(ADDRESS);
  const original = parse(first.body);
  const uids = original.map(({ uid }) => uid);
  assert.equal(new Set(uids).size, 8);
  assert.equal(original[1].summary, '가온숲 1단지 · 1순위 · 해당지역');
  assert.equal((await get(ADDRESS, { 'if-none-match': first.headers.etag })).statusCode, 304);

  for (const [revision, status, expected] of [
    [1, 'listed', 'CONFIRMED'],
    [2, 'cancelled', 'CANCELLED'],
  ]) {
    await publish(db, [
      { ...makeListing({ periods: rankedPeriods('2027-01-11'), status }), revision },
    ]);
    await content.refresh();
    const events = parse((await get(ADDRESS, { 'if-none-match': first.headers.etag })).body);
    assert.deepEqual(
      events.map(({ uid }) => uid),
      uids,
    );
    assert.equal(events[0].when, '01-11 09:00 to 01-11 17:30');
    for (const event of events)
      assert.deepEqual([event.sequence, event.status], [revision, expected]);
    assert.equal(
      events.some(({ alarms }) => alarms.length),
      status === 'listed',
    );
  }
});

test('a long period is folded to its next three days and its last, which has the alarms', async () => {
  const events = await eventsFor({
    periods: [{ stage: 'priority1', from: '2026-11-02', to: '2028-12-29' }],
  });
  assert.deepEqual(
    events.map(({ when }) => when.slice(0, 5)),
    ['01-06', '01-07', '01-08', '12-29'],
  );
  assert.deepEqual(events.at(-1).alarms, ['12-28 09:00', '12-29 16:30']);
  assert.match(events[0].description, /runs on 785 more days/);
});

test('a complex that was asked for before is written anew for another day, language or form', async () => {
  const periods = [
    { stage: 'priority1', from: '2026-11-02', to: '2028-12-29' },
    { stage: 'winnerAnnounce', from: '2029-01-10' },
  ];
  const { get, time } = await openApi(db, [makeListing({ name: 'A', periods })]);
  const read = async (address) => parse((await get(address)).body);
  const first = await get(ADDRESS);
  assert.equal(parse(first.body).length, 5);
  assert.equal((await read(`${ADDRESS}&lang=en`))[0].summary, 'A · 1st priority');
  assert.equal((await read('/calendar.ics?maxArea=999')).length, 4);

  time.now += DAY;
  const next = await get(ADDRESS, { 'if-none-match': first.headers.etag });
  assert.equal(parse(next.body)[0].when, '01-07 09:00 to 01-07 17:30');
});

test('a file of several complexes is the very text that the app would write', async () => {
  const listings = ['lh-1', 'lh-2', 'lh-3'].map((id) => makeListing({ id, name: `단지 ${id}` }));
  const { get, time } = await openApi(db, listings);
  const words = createWords('ko');
  for (const some of [listings.slice(0, 2), listings.slice(1), listings]) {
    const events = some.flatMap((one) => listEvents(words, toTimeline(one), { now: time.now }));
    const { body } = await get(`/calendar.ics?complexId=${some.map(({ complex }) => complex.id)}`);
    assert.equal(body, writeCalendar(words, events));
    assert.equal(body, ICAL.stringify(ICAL.parse(body)));
  }
});

test('any name and group survives an independent parser, in lines of at most 75 bytes', async () => {
  const unit = fc.constantFrom(
    '가',
    '힣',
    '😀',
    'a',
    ' ',
    ',',
    ';',
    ':',
    '\\',
    '"',
    '\n',
    '\nEND:VEVENT',
  );
  const text = fc.string({ unit, minLength: 1, maxLength: 60 });
  const { get, content } = await openApi(db, []);
  const property = fc.asyncProperty(text, text, async (name, audience) => {
    const periods = [{ stage: 'priority1', audience, from: '2027-01-11' }];
    await publish(db, [makeListing({ name, applySite: 'lh', periods })]);
    await content.refresh();
    const { body } = await get(ADDRESS);
    assert.deepEqual(
      parse(body).map(({ summary }) => summary),
      [`${name} · 신청 접수 · ${audience} · 시간은 공고문 확인`],
    );
    for (const line of body.split('\r\n'))
      assert.ok(Buffer.byteLength(line) <= 75 && !line.includes('\n'));
  });
  await fc.assert(property, { seed: 1, numRuns: 30 });
});

test('refuses a request with no id, no known id, an unknown language or too many events', async () => {
  const periods = Array.from({ length: 150 }, (_, week) => ({
    stage: 'priority1',
    from: addDays('2027-01-01', week * 7),
    to: addDays('2027-01-07', week * 7),
  }));
  const ids = ['lh-1', 'lh-2', 'lh-3'];
  const { get } = await openApi(
    db,
    ids.map((id) => makeListing({ id, periods })),
  );
  for (const [query, statusCode, error] of [
    ['', 400, 'invalid_request'],
    ['complexId=lh-1&lang=fr', 400, 'invalid_request'],
    ['complexId=lh-9', 404, 'complex_not_found'],
    [`complexId=${ids}`, 400, 'too_many_events'],
  ]) {
    const response = await get(`/calendar.ics?${query}`);
    assert.deepEqual([response.statusCode, response.json().error], [statusCode, error]);
  }
});
