import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createWords, formatWon, placeName, priceRange, sizeRange } from '../index.js';

const [korean, english] = ['ko', 'en'].map((language) => createWords(language));

test('money reads as it does on an announcement', () => {
  assert.deepEqual([850_000_000, 16_000_000_000, 253_400, 0].map(formatWon), [
    '8억 5,000만 원',
    '160억 원',
    '25만 3,400 원',
    '0 원',
  ]);
});

test('a range names its unit once, and one value is no range', () => {
  const prices = (salePriceMin, salePriceMax) =>
    [false, true].map((isShort) => priceRange(korean, { salePriceMin, salePriceMax }, { isShort }));
  assert.deepEqual(prices(980e6, 1340e6), ['9억 8,000만–13억 4,000만 원', '9.8–13.4억']);
  assert.deepEqual(prices(95e6, 120e6), ['9,500만–1억 2,000만 원', '9,500만–1.2억']);
  assert.deepEqual(prices(720e6, 721e6), ['7억 2,000만–7억 2,100만 원', '7.2억']);
  assert.deepEqual(prices(null, null), [null, null]);
  const rent = { deposit: 35e6, monthly: 250_000 };
  assert.equal(priceRange(korean, { rent }, { isShort: true }), '보증금 3,500만부터 · 월 25만부터');
  assert.equal(sizeRange({ areaMinM2: 59.98, areaMaxM2: 84.7 }), '59–84㎡');
});

test('in English, regions are in English', () => {
  assert.equal(placeName(english, { region: '경기', district: '하남시' }), 'Gyeonggi 하남시');
  assert.equal(placeName(english, { region: '새도시', district: '' }), '새도시');
});
