import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import ICAL from 'ical.js';
import { SUPPLY_TYPES, distinct, matchesFilters, offerFilters, toCalendarParams } from '#core';
import { makeListing, rankedPeriods } from '../../../../core/testing/index.js';
import { openApi } from '../../../test/support/api.js';
import { openTestDatabase } from '../../../test/support/database.js';

const { db, close } = await openTestDatabase();
after(close);

const offer = (kind, fields) => ({
  region: '경기',
  offer: kind,
  supplyTypes: [kind],
  periods: [
    { stage: kind, from: '2027-01-12' },
    { stage: 'winnerAnnounce', from: '2027-01-15' },
  ],
  ...fields,
});
const CURRENT = Object.entries({
  A: {},
  B: offer('remaining', { district: '수원시 영통구', salePriceMin: 4e8 }),
  C: offer('unranked', {
    district: '하남시',
    salePriceMin: null,
    sizes: [101, 120].map((areaM2) => ({ areaM2, lowestPrice: null })),
  }),
  D: offer('random', { region: '인천', district: '검단구' }),
  E: {
    region: '부산',
    district: '서구',
    offer: 'publicRental',
    supplyTypes: ['general'],
    households: ['youth'],
  },
}).map(([name, fields]) => makeListing({ id: `manual-${name.toLowerCase()}`, name, ...fields }));
const ENDED = makeListing({ id: 'manual-z', name: 'Z', periods: rankedPeriods('2026-12-01') });

const { get } = await openApi(db, [...CURRENT, ENDED]);
const ask = (query) => get(`/calendar.ics?${new URLSearchParams(query)}`);

async function eventsOf(query) {
  const response = await ask(query);
  assert.equal(response.statusCode, 200, response.body);
  return new ICAL.Component(ICAL.parse(response.body)).getAllSubcomponents('vevent');
}
const summaryOf = (event) => event.getFirstPropertyValue('summary');
const namesOf = async (query) =>
  distinct((await eventsOf(query)).map((event) => summaryOf(event)[0])).join('');

test('gives only the application windows of what has not ended, with one alarm a complex', async () => {
  const events = await eventsOf('region=서울&lang=en');
  assert.deepEqual(
    events.map((event) => [
      summaryOf(event).slice(0, 7),
      event.getAllSubcomponents('valarm').length,
    ]),
    [
      ['A · Spe', 1],
      ['A · 1st', 0],
      ['A · 1st', 0],
      ['A · 2nd', 0],
    ],
  );
});

test('takes each filter as a list, with the values of /complexes', async () => {
  for (const [query, names] of [
    ['region=경기&supplyType=remaining', 'B'],
    ['supplyType=unranked,remaining&supplyType=random', 'BCD'],
    ['district=수원시 영통구,서초구', 'AB'],
    ['region=서울,경기&district=경기 수원시', 'AB'],
    ['district=서구', 'DE'],
    ['region=인천&district=서구', 'D'],
    ['region=경기&maxPrice=300000000', 'C'],
    ['minArea=100', 'C'],
    ['household=youth', 'E'],
    ['region=제주&housingType=officetel', ''],
  ]) {
    assert.equal(await namesOf(query), names, query);
  }
});

test('a calendar with no match still holds a component, as the format requires', async () => {
  const { body } = await ask('region=제주');
  assert.match(body, /BEGIN:VTIMEZONE\r\nTZID:Asia\/Seoul\r\n.*TZOFFSETTO:\+0900/s);
});

test("the app's link gives what the app's filters show", async () => {
  const filters = fc.record({
    regions: fc.subarray(['서울', '경기', '인천']),
    districts: fc.subarray(['경기 수원시', '경기 하남시', '인천 서해구']),
    supplyTypes: fc.subarray(SUPPLY_TYPES, { maxLength: 3 }),
    maxPrice: fc.constantFrom(null, 5e8),
    maxArea: fc.constantFrom(null, 85),
  });
  await fc.assert(
    fc.asyncProperty(filters.map(offerFilters), async (chosen) => {
      const shown = CURRENT.filter(({ complex }) => matchesFilters(complex, chosen));
      assert.equal(
        await namesOf(toCalendarParams(chosen)),
        shown.map(({ complex }) => complex.name).join(''),
      );
    }),
    { seed: 15, numRuns: 40 },
  );
});

test('an unknown value is refused by name', async () => {
  for (const [query, message] of [
    ['region=경기,평양', /^region: Unknown value "평양"/],
    ['supplyType=lottery', /^supplyType: Unknown value "lottery"/],
    ['district=없는구', /^district: Unknown value "없는구"/],
    ['maxPrice=10억', /^maxPrice: .*"10억"/],
    ['minArea=85&maxArea=59', /^maxArea/],
    ['region=', /at least one filter/],
    ['region=서울&complexId=manual-a', /either complexId or/],
  ]) {
    const response = await ask(query);
    assert.equal(response.statusCode, 400, query);
    assert.match(response.json().message, message);
  }
});
