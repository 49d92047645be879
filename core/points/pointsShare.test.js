import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makeComplex } from '../testing/index.js';
import { pointsShare } from './index.js';

const AREAS = [60, 60.01, 85, 85.01];
const FREE = { speculationZone: false, adjustmentZone: false };
const unknown = [null, null, null];

// prettier-ignore
for (const [name, fields, expected] of [
  ['투기과열지구', {}, [40, 70, 70, 80]],
  ['청약과열지역', { rules: { speculationZone: false } }, [40, 70, 70, 50]],
  ['청약과열지역, the other flag unknown', { rules: { speculationZone: null } }, [40, 70, 70, null]],
  ['neither, outside the capital area', { region: '부산', rules: FREE }, [...unknown, 0]],
  ['neither, in the capital area', { rules: { ...FREE, inPublicHousingDistrict: false } }, [...unknown, 0]],
  ['a capital-area 공공주택지구', { rules: { ...FREE, inPublicHousingDistrict: true } }, [...unknown, null]],
  ['what may be one', { rules: FREE }, [...unknown, null]],
  ['국민주택', { rules: { national: true } }, [...unknown, null]],
  ['무순위', { offer: 'unranked' }, [...unknown, null]],
]) {
  test(`the share by points in ${name}`, () => {
    const shares = AREAS.map((area) => pointsShare(makeComplex(fields), area));
    assert.deepEqual(shares, expected.map((points) => (points === null ? null : { points, lottery: 100 - points })));
  });
}
