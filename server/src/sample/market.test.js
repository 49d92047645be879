import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dealPeriod, eachDay, monthOf, shiftMonth } from '#core';
import { sampleNotices } from './catalogue.js';
import { sampleDealRows } from './deals.js';
import { sampleResultTables } from './results.js';

test('on any day, the quiet district has exactly two deals in the last twelve months', () => {
  for (const today of eachDay('2027-06-01', '2028-06-01')) {
    const first = Number(dealPeriod(today).periodStart.replaceAll('-', ''));
    const rows = Array.from({ length: 13 }, (_, back) => shiftMonth(monthOf(today), -back))
      .map((month) => ({ LAWD_CD: '44133', DEAL_YMD: month.replace('-', '') }))
      .flatMap((query) => sampleDealRows('getRTMSDataSvcAptTrade', query, today))
      .filter((row) => row.dealYear * 1e4 + row.dealMonth * 100 + row.dealDay >= first);
    assert.equal(rows.length, 2, today);
  }
});

test('on any day, a new installation has a cut-off and a shortfall', () => {
  for (const today of eachDay('2027-01-01', '2027-01-28')) {
    const tables = sampleResultTables(sampleNotices({ since: today, today }), today);
    assert.ok(
      tables.getAptLttotPblancScore.some((row) => row.LWET_SCORE > 0),
      today,
    );
    assert.ok(
      tables.getAPTLttotPblancCmpet.some((row) => row.CMPET_RATE.includes('△')),
      today,
    );
  }
});
