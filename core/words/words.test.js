import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  NO_PROGRESS,
  createWords,
  dayNote,
  dayStatus,
  describeDuty,
  describeTurn,
  hoursLabel,
  findTurn,
  stageLabel,
  toTimeline,
} from '../index.js';
import { at, makeListing } from '../testing/index.js';

const wordsIn = (language) => createWords(language, { isInKorea: () => true });
const english = wordsIn('en');
const ranked = toTimeline(makeListing());
const timelineFor = (periods, fields) => toTimeline(makeListing({ periods, ...fields }));

function dutyIn(timeline, now, appointments = []) {
  const progress = { ...NO_PROGRESS, status: 'won', appointments };
  return describeDuty(english, findTurn(timeline, { progress }, now), timeline, now);
}

function turnAt(time, timeline = ranked, words = english) {
  const now = at(`2027-01-${time}`);
  const { label, when, countdown } = describeTurn(
    words,
    findTurn(timeline, {}, now),
    { timeline },
    now,
  );
  return [label, when, countdown].join(' | ');
}

for (const [time, expected] of [
  ['01 12:00', 'Special | opens Mon 4 Jan 09:00 | D-3'],
  ['06 13:12', '1st priority · other areas | closes today 17:30 | 4 h 18 m'],
  ['11 13:00', 'Winners | posted Wed 13 Jan 00:00 | D-2'],
  ['12 21:18', 'Winners | tonight at midnight (Wed 13 Jan 00:00) | 2 h 42 m'],
  ['13 00:00', 'Winners | posted now (today 00:00) | posted now'],
  ['25 08:00', 'Contract | opens today (hours not published) | today'],
  ['26 12:00', 'Contract | may close as early as tomorrow (Wed 27 Jan) 16:00 | D-1'],
  ['27 16:00', 'Contract | may still be open | Last day'],
  ['28 00:00', 'Ended |  | '],
]) {
  test(`the next turn on ${time} reads "${expected}"`, () => assert.equal(turnAt(time), expected));
}

test('in Korean, and with no dates', () => {
  assert.equal(
    turnAt('06 13:12', ranked, wordsIn('ko')),
    '1순위 · 기타지역 | 오늘 17:30 마감 | 4시간 18분',
  );
  assert.equal(turnAt('06 13:12', timelineFor([])), 'Dates not announced yet |  | ');
});

test('abroad, times say KST', () => {
  assert.match(turnAt('06 13:12', ranked, createWords('en')), /closes today 17:30 KST/);
});

test('what is applied for elsewhere is an application, with its group', () => {
  const { complex, segments } = timelineFor(
    [{ stage: 'special', audience: '신혼부부특별', from: '2027-01-05' }],
    { applySite: 'lh' },
  );
  assert.equal(stageLabel(english, segments[0], complex), 'Application · 신혼부부특별');
  assert.equal(hoursLabel(english, segments[0]), 'usually 10:00–16:00');
  assert.equal(dayNote(english, segments[0], '2027-01-05'), 'Hours not published');
});

test('a day off on 청약홈 carries a caution', () => {
  const [segment] = timelineFor([
    { stage: 'priority1', from: '2027-01-08', to: '2027-01-09' },
  ]).segments;
  assert.deepEqual(
    ['2027-01-08', '2027-01-09'].map((day) => dayNote(english, segment, day)),
    [null, '청약홈 is usually closed on days off'],
  );
});

test('a day with a lunch break says when it opens again', () => {
  const hours = { open: '10:00', close: '17:00', lunch: { start: '12:00', end: '13:00' } };
  const [segment] = timelineFor([{ stage: 'contract', from: '2027-01-25', hours }]).segments;
  const statuses = ['09:00', '11:00', '12:30', '13:00', '17:00'].map((time) =>
    dayStatus(english, segment, '2027-01-25', at(`2027-01-25 ${time}`)),
  );
  assert.deepEqual(statuses, ['to come', 'open now', 'break until 13:00', 'open now', 'ended']);
});

test('winners are "posted now" only until the text goes out', () => {
  const winners = ranked.segments.find(({ stage }) => stage === 'winnerAnnounce');
  const statuses = ['12 23:59', '13 00:00', '13 08:00', '20 12:00'].map((time) =>
    dayStatus(english, winners, '2027-01-13', at(`2027-01-${time}`)),
  );
  assert.deepEqual(statuses, ['to come', 'posted now', 'posted', 'posted']);
});

test('a period that ends in another year says which', () => {
  const timeline = timelineFor([{ stage: 'contract', from: '2027-01-25', to: '2028-01-28' }]);
  const titleAt = (time) => dutyIn(timeline, at(time)).title;
  assert.equal(titleAt('2027-01-26 10:00'), 'Sign by Fri 28 Jan 2028');
  assert.equal(titleAt('2027-12-26 10:00'), 'Sign by Fri 28 Jan');
  assert.match(turnAt('26 10:00', timeline), /Fri 28 Jan 2028 16:00/);
  assert.deepEqual(
    ['en', 'ko'].map((id) => wordsIn(id).format.dayRange('2026-11-12', '2027-11-04')),
    ['12 Nov 2026 – 4 Nov 2027', '2026.11.12(목) – 2027.11.4(목)'],
  );
});

test('a nearer duty still names the contract deadline', () => {
  const appointments = [{ id: 'a', kind: 'draw', at: '2027-01-20T11:00:00+09:00' }];
  assert.deepEqual(dutyIn(ranked, at('2027-01-20 04:00'), appointments), {
    hitch: null,
    title: 'Unit draw: today 11:00',
    left: '7 h left',
    text: 'The contract deadline is Wed 27 Jan.',
  });
});

test('a win in a cancelled announcement is not told to wait for dates', () => {
  const timeline = timelineFor([], { status: 'cancelled' });
  const { title } = dutyIn(timeline, at('2027-01-20 04:00'));
  assert.equal(title, 'The announcement you won was cancelled');
});

test('a winner is given no hour that is only assumed, and is never told that they missed it', () => {
  const dutyAt = (time) => dutyIn(ranked, at(`2027-01-${time}`));
  assert.deepEqual(dutyAt('26 10:00'), {
    hitch: null,
    title: 'Sign by tomorrow (Wed 27 Jan)',
    left: 'D-1',
    text: 'Hours not published: it may close as early as 16:00.',
  });
  assert.match(dutyAt('27 18:00').text, /may still be open/);
  assert.equal(dutyAt('28 00:00').title, 'The contract period has ended');
  assert.doesNotMatch(dutyAt('28 00:00').text, /miss/i);
});

test('a template is filled as i18next itself would fill it', () => {
  const areas = {
    own: { en: { homes: '{{count}} homes in {{place}}', homes_one: 'A home in {{place}}' } },
  };
  const { t, i18n } = createWords('en', { areas });
  const calls = [
    ['own.homes', { count: 2, place: '서울' }],
    ['own.homes', { count: 1, place: '{{count}} $t(own.homes) $&' }],
    ['own.homes', { count: 0, place: null }],
    ['own.homes', { count: 3 }],
    ['own.homes', { count: 2, place: '부산', defaultValue: 'unused' }],
    ['own.missing', { defaultValue: '' }],
    ['own.missing', { defaultValue: 'another' }],
    ['own.missing', { count: 1 }],
  ];
  const asGiven = { interpolation: { escapeValue: false } };
  for (const [key, values] of calls) {
    assert.equal(t(key, values), i18n.t(key, { ...values, ...asGiven }));
  }
});
