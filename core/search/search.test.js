import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assemble, disassemble } from 'es-hangul';
import fc from 'fast-check';
import { toTimeline } from '../schedule/index.js';
import { findTurn } from '../steps/index.js';
import { at, makeListing, rankedPeriods } from '../testing/index.js';
import { inOrderOfTurn, searchTimelines, sortTimelines } from './index.js';

const ENTRIES = [
  ['래미안 가온숲', '서울', '서초구'],
  ['e편한세상 달빛마을(A-2BL)', '전북', '전주시 덕진구'],
  ['과수원 SK VIEW Ⅱ', '강원', '춘천시'],
  ['서울숲 가온', '경기', '광주시'],
  ['첨단 누리', '광주', '북구'],
  ['바다 누리', '전남', '여수시'],
].map(([name, region, district]) =>
  toTimeline(makeListing({ name, region, district, address: '' })),
);

function finds(indexes, ...queries) {
  for (const query of queries) {
    assert.deepEqual(
      searchTimelines(ENTRIES, query).map((timeline) => ENTRIES.indexOf(timeline)),
      indexes,
      query,
    );
  }
}

test('spacing, marks, letter case and width do not matter', () => {
  finds([0], '래미안가온숲', ' 래 미안 ', '가온숲 래미안', '래미안'.normalize('NFD'));
  finds([1], 'E편한', 'a2bl', '달빛마을 (a-2');
  finds([2], 'skview', 'ＳＫ view', 'view ii');
});

test('initial consonants, alone or mixed, also when the keyboard joins them', () => {
  finds([0], 'ㄹㅁㅇ', 'ㄻㅇ', '래ㅁㅇ', 'ㄹ미안');
});

test('a half-typed syllable', () => {
  finds([0], '램', '래밍', '래미아', '래미안ㄱ');
  finds([1], '닯', '달비');
  finds([2], '과수우');
});

test('a region by any of its names, with or without a district', () => {
  finds([0], '서울특별시', '서울시 서초구', '서울서초', '서초 래미안');
  finds([1], '전북', '전라북도', '전북특별자치도', '전주');
  finds([2], '강원도', '강원특별자치도 춘천');
  finds([4], '광주광역시');
  finds([4, 5], '전남광주통합특별시');
  finds([3, 4], '광주');
  finds([5], '전남', '전라남도');
});

test("in people's own words: a dong, a city and its 구, a former district, a kind, English", () => {
  const unranked = (kind) => ({ offer: kind, supplyTypes: [kind] });
  const rental = { offer: 'publicRental', supplyTypes: ['general'] };
  const complexes = {
    banpo: { dong: '반포동', address: '서울특별시 서초구 반포동 1, 잠원동 2 일원' },
    suwon: { region: '경기', district: '수원시 영통구', ...unranked('unranked') },
    yongin: { region: '경기', district: '용인시 수지구', ...unranked('remaining') },
    geomdan: { region: '인천', district: '검단구', ...unranked('random') },
    seohae: { region: '인천', district: '서해구', housingType: 'officetel', supplyTypes: [] },
    busan: {
      region: '부산',
      district: '서구',
      housingType: 'happyHousing',
      ...rental,
      households: ['newlywed'],
    },
  };
  const timelines = Object.entries(complexes).map(([id, fields]) =>
    toTimeline(makeListing({ id, address: '', ...fields })),
  );
  for (const [queries, expected] of [
    ['반포동|반포|잠원동|서초구반포동|서초 반포|Seoul', 'banpo'],
    ['수원영통|수원시영통구|경기수원영통|수원 영통구', 'suwon'],
    ['용인수지|재공급', 'yongin'],
    ['인천 서구|인천서구|인천광역시 서구', 'geomdan seohae'],
    ['무순위|줍줍|잔여|unranked', 'suwon yongin geomdan'],
    ['Gyeonggi|gyeong|경기 줍줍', 'suwon yongin'],
    ['오피스텔', 'seohae'],
    ['행복주택|임대', 'busan'],
    ['신혼|신혼부부', 'banpo busan'],
  ]) {
    for (const query of queries.split('|')) {
      const found = searchTimelines(timelines, query).map(({ complex }) => complex.id);
      assert.equal(found.join(' '), expected, query);
    }
  }
});

test('each order puts the unknown last, and what has closed after that', () => {
  const timelines = [
    { id: 'a', salePriceMin: null, noticeDate: '2027-01-02' },
    { id: 'b', salePriceMin: 9e8, noticeDate: null },
    { id: 'c', offer: 'publicRental', rent: { deposit: 5e7 }, noticeDate: '2027-01-03' },
    { id: 'z', salePriceMin: 1, noticeDate: '2027-01-04', periods: rankedPeriods('2026-12-01') },
  ].map((fields) => toTimeline(makeListing(fields)));
  const options = { now: at('2027-01-04 12:00'), gains: { a: 1e7, b: -2e8, z: -9e8 } };
  const sorted = (order) =>
    sortTimelines(timelines, order, options)
      .map(({ complex }) => complex.id)
      .join('');
  assert.deepEqual(['deadline', 'newest', 'price', 'benefit'].map(sorted), [
    'abcz',
    'cabz',
    'cbaz',
    'bacz',
  ]);
});

test('a name comes before a place, unless the list is sorted', () => {
  finds([3, 0], '서울');
  assert.deepEqual(searchTimelines(ENTRIES, '서울', { keepsOrder: true }), [
    ENTRIES[0],
    ENTRIES[3],
  ]);
});

test('an empty query keeps the list, and pattern syntax is only text', () => {
  assert.equal(searchTimelines(ENTRIES, '  '), ENTRIES);
  finds([], '.*', '[', '\\', '없는단지', '가'.repeat(100_000));
});

test('every keystroke on the way to a name finds it', () => {
  const syllable = fc
    .integer({ min: 0xac00, max: 0xd7a3 })
    .map((code) => String.fromCharCode(code));
  fc.assert(
    fc.property(fc.string({ unit: syllable, minLength: 1, maxLength: 4 }), (name) => {
      const timelines = [toTimeline(makeListing({ name }))];
      const keys = [...disassemble(name)];
      keys.forEach((key, index) => {
        const typed = assemble(keys.slice(0, index + 1));
        assert.equal(searchTimelines(timelines, typed).length, 1, typed);
      });
    }),
    { seed: 5, numRuns: 200 },
  );
});

test('the nearest application comes first, and what has ended last', () => {
  const starts = ['2026-03-02', '2027-02-01', null, '2026-06-01', '2027-01-11', '2026-12-28'];
  const timelines = starts.map((day) =>
    toTimeline(makeListing({ periods: day ? rankedPeriods(day) : [] })),
  );
  const { live, rest } = inOrderOfTurn(timelines, (timeline) =>
    findTurn(timeline, {}, at('2027-01-06 09:00')),
  );
  assert.deepEqual(
    [...live, ...rest].map((timeline) => timelines.indexOf(timeline)),
    [4, 1, 5, 2, 3, 0],
  );
});
