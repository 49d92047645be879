// Invented complexes for the calendar tests, given to the server as an operator's file.
// 2049 has the weekdays of 2027, and is far from the sample data, which is dated around the pinned clock.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after } from 'node:test';
import { stringify } from 'yaml';
import { makeTempDir, removeDir } from '../../server/test/support/server.js';
import { keepServerInTime } from './serverTime.js';
import { useSite } from './site.js';

const ON_APPLYHOME = {
  region: '서울',
  district: '서초구',
  housingType: 'privateApt',
  applySite: 'applyhome',
  noticeDate: '2048.12.24',
  announcementUrl: 'https://example.org/notice',
  resultUrl: 'https://example.org/result',
  rules: { national: false, speculationZone: true, adjustmentZone: true, priceCapped: false },
};

export const GAON = {
  ...ON_APPLYHOME,
  id: 'manual-gaon',
  name: '가온숲 1단지',
  schedule: {
    special: { when: '2049.1.4', supplyCategory: 'newlywed' },
    priority1: [
      { when: '2049.1.5', audience: 'local' },
      { when: '2049.1.6', audience: 'other' },
    ],
    priority2: '2049.1.7',
    winnerAnnounce: '2049.1.13',
    documents: '2049.1.18 ~ 1.19 10:00~17:00',
    contract: '2049.1.25 ~ 1.27 10:00~17:00 (점심시간 12:00~13:00)',
  },
};

export const DASOM = {
  ...ON_APPLYHOME,
  id: 'manual-dasom',
  name: '다솜 센트럴',
  region: '부산',
  district: '수영구',
  schedule: {
    priority1: '2049.1.10 ~ 1.11',
    winnerAnnounce: '2049.1.13',
    contract: '2049.2.1 ~ 2050.9.30',
  },
};

export const SOLBIT = {
  id: 'manual-solbit',
  name: '솔빛 행복주택',
  region: '경기',
  housingType: 'happyHousing',
  applySite: 'lh',
  schedule: { priority1: '2049.1.5 10:00 ~ 1.7 16:00', winnerAnnounce: '2049.1.20' },
};

/**
 * `useSite` over these complexes. `site.publish(entries)` replaces the file and imports it. A device
 * agrees with the server about the time, unless it is opened with `hasWrongClock`.
 */
export function useTimetableSite(entries = [GAON, DASOM, SOLBIT]) {
  let dataDir;
  const write = (some) => writeFile(path.join(dataDir, 'manual/complexes.yaml'), stringify(some));
  const site = useSite(async () => {
    dataDir = await makeTempDir();
    await mkdir(path.join(dataDir, 'manual'));
    await write(entries);
    return { DATA_DIR: dataDir };
  });
  after(() => removeDir(dataDir));
  const { open } = site;
  site.open = (address, { hasWrongClock, prepare, ...options } = {}) =>
    open(address, {
      ...options,
      async prepare(page) {
        if (!hasWrongClock) await keepServerInTime(page);
        await prepare?.(page);
      },
    });
  site.publish = async (some) => {
    await write(some);
    await site.server.run(['import']);
  };
  return site;
}
