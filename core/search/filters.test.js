import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { REGIONS, UNRANKED_STAGES } from '../records/index.js';
import { toTimeline } from '../schedule/index.js';
import { at, makeComplex, makeListing } from '../testing/index.js';
import {
  DISTRICT_PLACES,
  NO_OFFER_FILTERS,
  isOpenNow,
  isSameSearch,
  lacksFigure,
  matchesFilters,
  offerFilters,
  toCalendarParams,
  withToggled,
} from './index.js';

const matches = (filters, complex) => matchesFilters(makeComplex(complex), filters);
const rental = (fields) => ({
  offer: 'publicRental',
  supplyTypes: ['general'],
  salePriceMin: null,
  ...fields,
});

test('filters match any choice of each group, and a nationwide offer is in every region', () => {
  assert.ok(matches({ regions: ['부산', '서울'], supplyTypes: ['newlywed'] }));
  assert.ok(!matches({ regions: ['서울'], housingTypes: ['officetel'] }));
  assert.ok(matches({ regions: ['제주'] }, { region: '전국' }));
});

test('a district narrows its own region, and an address that says too little is kept', () => {
  const filters = {
    regions: ['서울', '경기', '인천'],
    districts: ['경기 수원시', '경기 수원시 영통구', '경기 하남시', '인천 검단구'],
  };
  const isIn = (place) => {
    const [region, ...district] = place.split(' ');
    return matches(filters, { region, district: district.join(' ') });
  };
  const kept = [
    '서울 중구',
    '경기 수원시 영통구',
    '경기 하남시',
    '경기 수원시',
    '인천 서구',
    '인천',
  ];
  assert.deepEqual(kept.filter(isIn), kept);
  assert.deepEqual(
    ['경기 수원시 장안구', '경기 과천시', '인천 중구', '부산 중구'].filter(isIn),
    [],
  );
});

test("the ceiling is held against the lowest price, or a rental's deposit", () => {
  assert.ok(matches({ maxPrice: 700_000_000 }));
  assert.ok(!matches({ maxPrice: 699_999_999 }));
  const deposit = rental({ rent: { deposit: 60_000_000, monthly: 200_000 } });
  assert.ok(matches({ maxPrice: 100_000_000 }, deposit));
  assert.ok(!matches({ maxPrice: 50_000_000 }, deposit));
});

test('a size range has to meet the sizes on offer, as their names round them', () => {
  assert.ok(matches({ minArea: 84 }));
  assert.ok(matches({ maxArea: 59 }));
  assert.ok(!matches({ minArea: 85 }));
  assert.ok(!matches({ minArea: 39, maxArea: 40 }));
});

test('one home has to have both the size and the price', () => {
  assert.ok(!matches({ minArea: 60, maxArea: 74 }));
  assert.ok(!matches({ minArea: 84, maxPrice: 800_000_000 }));
  assert.ok(matches({ minArea: 84, maxPrice: 900_000_000 }));
  assert.ok(matches({ maxArea: 59, maxPrice: 800_000_000 }));
  const unpriced = { sizes: [{ areaM2: 84, lowestPrice: null }] };
  assert.ok(matches({ minArea: 84, maxPrice: 800_000_000 }, unpriced));
});

test('an unknown price or size rules nothing out, and is known to be lacking', () => {
  const unknown = makeComplex({ salePriceMin: null, sizes: null });
  for (const filters of [{ maxPrice: 1 }, { minArea: 200 }, { maxArea: 1 }]) {
    assert.ok(matchesFilters(unknown, filters) && lacksFigure(unknown, filters));
    assert.ok(!lacksFigure(makeComplex(), filters));
  }
  assert.ok(!lacksFigure(unknown, NO_OFFER_FILTERS));
});

test('a rental matches by the households that it names', () => {
  const forNewlyweds = rental({ households: ['newlywed', 'newborn'] });
  const forYouth = rental({ households: ['youth'] });
  assert.ok(matches({ supplyTypes: ['newborn'] }, forNewlyweds));
  assert.ok(!matches({ supplyTypes: ['newlywed'] }, forYouth));
  assert.ok(matches({ supplyTypes: ['newlywed'], households: ['youth'] }, forYouth));
  assert.ok(!matches({ households: ['youth'] }, forNewlyweds));
});

test('an unranked sale that LH serves with general windows is still unranked', () => {
  const sale = { offer: 'unranked', supplyTypes: ['general'] };
  assert.ok(matches({ supplyTypes: ['unranked'] }, sale));
  assert.ok(!matches({ supplyTypes: ['unranked'] }, { ...sale, offer: 'ranked' }));
});

test('the unranked family goes on and off as one, and a kind stored alone stays alone', () => {
  const stored = offerFilters({ regions: [], housingTypes: [], supplyTypes: ['unranked'] });
  const family = withToggled(stored, 'supplyTypes', UNRANKED_STAGES);
  assert.ok(!matches(stored, { supplyTypes: ['remaining'] }));
  assert.ok(UNRANKED_STAGES.every((kind) => matches(family, { supplyTypes: [kind] })));
  assert.deepEqual(withToggled(family, 'supplyTypes', UNRANKED_STAGES), NO_OFFER_FILTERS);
});

test('"open now" runs from the first opening to the last closing', () => {
  const timeline = toTimeline(
    makeListing({ periods: [{ stage: 'priority1', from: '2027-01-11', to: '2027-01-12' }] }),
  );
  const times = ['2027-01-11 08:59', '2027-01-11 09:00', '2027-01-11 23:00', '2027-01-12 17:30'];
  assert.deepEqual(
    times.map((time) => isOpenNow(timeline, at(time))),
    [false, true, true, false],
  );
});

test('unticking a region leaves none of its districts behind, and order makes no new search', () => {
  fc.assert(
    fc.property(fc.subarray(DISTRICT_PLACES, { minLength: 1, maxLength: 6 }), (districts) => {
      const filters = offerFilters({ regions: REGIONS, districts });
      const [region] = districts[0].split(' ');
      const left = withToggled(filters, 'regions', [region]);
      assert.ok(!matches(left, { region, district: districts[0].slice(3) }));
      assert.ok(isSameSearch(filters, { ...filters, districts: [...districts].reverse() }));
      assert.ok(!isSameSearch(filters, left));
    }),
    { seed: 15, numRuns: 100 },
  );
});

test("a calendar's link holds only what is public", () => {
  const filters = { regions: ['서울', '경기'], maxPrice: 5e8, eligibleOnly: true, openNow: true };
  assert.deepEqual(toCalendarParams(filters), { region: '서울,경기', maxPrice: '500000000' });
  assert.deepEqual(toCalendarParams({ eligibleOnly: true }), { region: REGIONS.join() });
});
