import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { REGIONS } from '../index.js';
import { DISTRICTS } from './districts.js';
import {
  citiesIn,
  localCity,
  locateAddress,
  findRegion,
  retiredCodesCovering,
  regionSpellings,
} from './index.js';

function located(address, hint) {
  const place = locateAddress(address, hint);
  return place && [place.region, place.district, place.codes.join(), place.dong].join('|');
}

test('every district is found under each name of its region, with or without spaces', () => {
  assert.equal(new Set(DISTRICTS.map(({ code }) => code)).size, 256);
  for (const { region, name, code } of DISTRICTS.filter((district) => district.name)) {
    for (const province of regionSpellings(region)) {
      const address = `${province} ${name} 가상동 12`;
      for (const text of [address, address.replaceAll(' ', ''), address.normalize('NFD')]) {
        assert.equal(located(text), `${region}|${name}|${code}|가상동`, text);
      }
    }
  }
});

test('addresses as feeds write them', () => {
  for (const [address, hint, expected] of [
    ['경기도　김포시　가상８로　１５（마산동，　가상마을）', null, '경기|김포시|41570|마산동'],
    ['경산북도 구미시 가상동 1', '경북', '경북|구미시|47190|가상동'],
    ['경기도 남양쥬시 가상동 1', null, '경기|남양주시|41360|가상동'],
    ['광주시 가상동 1', '경기', '경기|광주시|41610|가상동'],
    ['광주가상특구 A2블록(전라남도 장성군 가상면)', '전남', '전남|장성군|12840|가상면'],
    ['경기도 용인처인구 가상동 5', null, '경기|용인시 처인구|41461|가상동'],
    ['분당구 가상동 5', null, '경기|성남시 분당구|41135|가상동'],
    ['오산가상2지구 A2블록', '경기', '경기|오산시|41370|'],
    ['충남 아산시 가상읍 예시리 16', null, '충남|아산시|44200|가상읍 예시리'],
    ['대구 중구 가상동1가77', null, '대구|중구|27110|가상동1가'],
    ['서울 양천구 목동동로 1 101동', null, '서울|양천구|11470|'],
    ['세종특별자치시 가상동 1', null, '세종||36110|가상동'],
    ['경상북도 군위군 가상읍', '경북', '대구|군위군|27720|가상읍'],
    ['부산광역시 강서구 가상동', '서울', '부산|강서구|26440|가상동'],
  ]) {
    assert.equal(located(address, hint), expected, address);
  }
});

test("a city with no 구 maps to all of that city's", () => {
  assert.equal(located('경기도 화성시 가상동'), '경기|화성시|41591,41593,41595,41597|가상동');
  assert.equal(located('대전광역시 가상지구'), '대전||30110,30140,30170,30200,30230|');
});

test("인천's old 구 go to their successors, by dong", () => {
  assert.equal(located('인천광역시 서구 원당동 1'), '인천|검단구|28290|원당동');
  assert.equal(located('인천광역시 서구 청라동 1'), '인천|서해구|28275|청라동');
  assert.equal(located('인천광역시 서구 가상로 1'), '인천|서구|28275,28290|');
  assert.equal(located('인천광역시 중구 영종가상도시 A1'), '인천|영종구|28155|');
  assert.equal(located('인천광역시 동구 송림동 1'), '인천|제물포구|28125|송림동');
});

test('what could be in several places is not guessed', () => {
  for (const [address, hint] of [
    ['중구 가상동 1'],
    ['고성군 가상읍'],
    ['오산동 12번지', '경기'],
    ['세종대로 110', '서울'],
    ['비수도권 소재 주택', '부산'],
    ['전남광주통합특별시'],
    ['', '세종'],
    [null],
  ]) {
    assert.equal(locateAddress(address, hint), null, address);
  }
});

test('any text gives null or a real district', () => {
  const piece = fc.constantFrom(
    ...REGIONS,
    ...DISTRICTS.map(({ name }) => name),
    ' ',
    '동',
    '(',
    '1',
  );
  const text = fc.oneof(fc.string({ unit: piece }), fc.string({ unit: 'binary' }));
  const property = fc.property(text, text, (address, hint) => {
    const place = locateAddress(address, hint);
    const regions = place?.codes.map((code) => DISTRICTS.find((one) => one.code === code).region);
    assert.ok(
      place === null || (regions.length > 0 && regions.every((one) => one === place.region)),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('regions by any spelling, the merged one by its district', () => {
  assert.deepEqual(
    [
      '강원도',
      '전북특별자치도',
      ' 서울 ',
      '전남광주통합특별시 북구',
      '전남광주통합특별시 여수시',
      '전남광주통합특별시',
      '전국',
    ].map(findRegion),
    ['강원', '전북', '서울', '광주', '전남', null, null],
  );
  for (const region of REGIONS) assert.equal(findRegion(region), region);
});

test('the unit whose residents are local', () => {
  assert.equal(localCity('부산', '기장군'), '부산');
  assert.equal(localCity('경기', '수원시 장안구'), '수원시');
  assert.equal(localCity('경기', ''), null);
  assert.deepEqual(citiesIn('제주'), ['제주시', '서귀포시']);
  assert.deepEqual(citiesIn('서울'), []);
});

test('retired codes are not a swap of prefixes', () => {
  const retired = (code) =>
    retiredCodesCovering([code]).map((old) => `${old.code} ${old.retiredIn}`);
  assert.deepEqual(retired('12270'), ['29155 2026-07']);
  assert.deepEqual(retired('28125'), ['28110 2026-07', '28140 2026-07']);
  assert.deepEqual(retired('11650'), []);
});
