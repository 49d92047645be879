// Each threshold, on both sides of its boundary. The notice date is 2026-12-24.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { toTimeline } from '../schedule/index.js';
import { makeListing } from '../testing/index.js';
import { NO_ACCOUNT, SINGLE, makeProfile } from '../testing/profile.js';
import { SPECIAL_CATEGORIES } from '../records/index.js';
import { explainVerdicts } from './index.js';

const from = '2027-01-04';
const periods = [
  ...SPECIAL_CATEGORIES.map((supplyCategory) => ({ stage: 'special', supplyCategory, from })),
  { stage: 'priority1', from },
  { stage: 'priority2', from },
];

const FREE = { speculationZone: false, adjustmentZone: false };
const regulated = {};
const capital = { region: '경기', district: '오산시', rules: FREE };
const provincial = { region: '부산', district: '남구', rules: FREE };
const national = (site) => ({ ...site, rules: { ...site.rules, national: true } });
const sized = (area) => ({ ...capital, rules: { ...FREE, floorAreas: [area, 200] } });
const unflagged = { ...capital, rules: { speculationZone: null, adjustmentZone: null } };
const inBusan = { residenceRegion: '부산' };
const won = { hasWon: true };
const owner = { householdOwnsHome: true, everOwnedHome: null, ownsSeveralHomes: false };
const baby = { youngestBornAt: '2026-01-01' };
const twoChildren = { childrenCount: 2 };

function verdictFor(target, site, answers) {
  const { stages } = explainVerdicts(
    makeProfile(answers),
    toTimeline(makeListing({ ...site, periods })),
  );
  return stages.find(({ stage, category }) => (category ?? stage) === target).verdict;
}

// Name, stage or category, site, field, the value that passes, the one that doesn't, other answers.
// prettier-ignore
const BOUNDARIES = [
  ['aged 19', 'priority2', capital, 'birthDate', '2007-12-24', '2007-12-25', { isHouseholdHead: false }],
  ['an account by the notice date', 'priority2', capital, 'accountOpenedAt', '2026-12-24', '2026-12-25'],
  ['24 months, regulated', 'priority1', regulated, 'accountOpenedAt', '2024-12-24', '2024-12-25'],
  ['12 months, capital area', 'priority1', capital, 'accountOpenedAt', '2025-12-24', '2025-12-25'],
  ['6 months, elsewhere', 'priority1', provincial, 'accountOpenedAt', '2026-06-24', '2026-06-25', inBusan],
  ['24 payments', 'priority1', national(regulated), 'depositCount', 24, 23],
  ['12 payments', 'priority1', national(capital), 'depositCount', 12, 11],
  ['6 payments', 'priority1', national(provincial), 'depositCount', 6, 5, inBusan],
  ['head, regulated', 'priority1', regulated, 'isHouseholdHead', true, false],
  ['fewer than two homes, regulated', 'priority1', regulated, 'ownsSeveralHomes', false, true, owner],
  ['no home, national', 'priority2', national(capital), 'householdOwnsHome', false, true],
  ['sold by the notice date', 'priority2', national(capital), 'homelessSince', '2026-12-24', '2026-12-25', { everOwnedHome: true }],
  ['the capital bloc', 'priority2', capital, 'residenceRegion', '인천', '충남'],
  ['the south-east bloc', 'priority2', provincial, 'residenceRegion', '경남', '경북'],
  ['제주 is in no bloc', 'priority2', { ...provincial, region: '제주' }, 'residenceRegion', '제주', '전남'],
  ['married 7 years', 'newlywed', regulated, 'marriedAt', '2019-12-24', '2019-12-23'],
  ['married by the notice date', 'newlywed', regulated, 'marriedAt', '2026-12-24', '2026-12-25'],
  ['newlywed: 6 months', 'newlywed', regulated, 'accountOpenedAt', '2026-06-24', '2026-06-25'],
  ['newlywed: deposit', 'newlywed', regulated, 'depositTotal', 3_000_000, 2_999_999],
  ['newlywed: 6 payments', 'newlywed', national(regulated), 'depositCount', 6, 5],
  ['newlywed: no home', 'newlywed', regulated, 'householdOwnsHome', false, true],
  ['never owned', 'firstTime', regulated, 'everOwnedHome', false, true],
  ['first time: 1st priority', 'firstTime', regulated, 'accountOpenedAt', '2024-12-24', '2024-12-25'],
  ['first time: head', 'firstTime', regulated, 'isHouseholdHead', true, false],
  ['first time: 600만 saved', 'firstTime', national(capital), 'depositTotal', 6_000_000, 5_999_999],
  ['first time: not alone over 60 m²', 'firstTime', sized(60.1), 'livesWith', 'parent', 'alone', SINGLE],
  ['two children', 'multiChild', regulated, 'childrenCount', 2, 1],
  ['an unborn second child', 'multiChild', regulated, 'isExpecting', true, false],
  ['multi-child: 6 months', 'multiChild', regulated, 'accountOpenedAt', '2026-06-24', '2026-06-25', twoChildren],
  ['the second birthday', 'newborn', regulated, 'youngestBornAt', '2024-12-24', '2024-12-23'],
  ['pregnant, and unmarried', 'newborn', regulated, 'isExpecting', true, false, { married: false, marriedAt: null }],
  ['newborn, private: 1st priority', 'newborn', regulated, 'accountOpenedAt', '2024-12-24', '2024-12-25', baby],
  ['newborn, national: 6 months', 'newborn', national(regulated), 'accountOpenedAt', '2026-06-24', '2026-06-25', baby],
];

describe('boundaries', () => {
  for (const [name, target, site, field, passing, failing, answers] of BOUNDARIES) {
    test(name, () => {
      const verdicts = [passing, failing, null].map((value) =>
        verdictFor(target, site, { ...answers, [field]: value }),
      );
      assert.deepEqual(verdicts.slice(0, 2), ['eligible', 'no']);
      assert.notEqual(verdicts[2], 'no', 'a skipped answer never says no');
    });
  }
});

test('every cell of the deposit table, by where the applicant lives', () => {
  const table = [
    [[85], 300, 250, 200],
    [[85.01, 102], 600, 400, 300],
    [[102.01, 135], 1000, 700, 400],
    [[135.01], 1500, 1000, 500],
  ];
  for (const [areas, ...amounts] of table) {
    for (const area of areas) {
      ['서울', '인천', '경기'].forEach((residenceRegion, column) => {
        const verdicts = [0, 1].map((short) =>
          verdictFor('priority1', sized(area), {
            residenceRegion,
            depositTotal: amounts[column] * 10_000 - short,
          }),
        );
        assert.deepEqual(verdicts, ['eligible', 'no'], `${area} m², ${residenceRegion}`);
      });
    }
  }
});

const gwangju = { region: '광주', district: '북구', rules: FREE };

// prettier-ignore
const CASES = [
  ['failing 1st priority leaves 2nd', 'priority2', regulated, { isHouseholdHead: false, depositTotal: 0 }, 'eligible'],
  ['no account', 'priority2', capital, NO_ACCOUNT, 'no'],
  ['the account question skipped', 'priority2', capital, { ...NO_ACCOUNT, hasAccount: null }, 'maybe'],
  ['an owner, outside regulated areas', 'priority1', capital, { ...owner, ownsSeveralHomes: true, isHouseholdHead: false }, 'eligible'],
  ['a minor who is a head', 'priority2', capital, { birthDate: '2009-01-01' }, 'maybe'],
  ['a win 5 years ago to the day', 'priority1', regulated, { ...won, lastWinAt: '2021-12-24' }, 'no'],
  ['a win a day before that', 'priority1', regulated, { ...won, lastWinAt: '2021-12-23' }, 'maybe'],
  ['a win 10 years ago to the day', 'priority2', regulated, { ...won, lastWinAt: '2016-12-24' }, 'maybe'],
  ['a win over 10 years ago', 'priority1', regulated, { ...won, lastWinAt: '2016-12-23' }, 'eligible'],
  ['a recent win, for a private home outside regulated areas', 'priority1', capital, { ...won, lastWinAt: '2026-01-01' }, 'eligible'],
  ['any win, for special supply', 'newlywed', capital, { ...won, lastWinAt: '2010-01-01' }, 'maybe'],
  ['unmarried, for a public sale', 'newlywed', national(capital), SINGLE, 'maybe'],
  ['alone, where a type of 60 m² may have such units', 'firstTime', sized(60), { ...SINGLE, livesWith: 'alone' }, 'maybe'],
  ['a move after the notice date', 'priority2', capital, { ...inBusan, residenceSince: '2026-12-25' }, 'maybe'],
  ['평택 takes the whole country', 'priority2', { ...capital, district: '평택시' }, inBusan, 'eligible'],
  ['an innovation city may', 'priority2', { ...provincial, name: '가온 혁신도시' }, {}, 'maybe'],
  ['no area flag, 24 months', 'priority1', unflagged, { accountOpenedAt: '2024-12-24' }, 'eligible'],
  ['no area flag, 12 months', 'priority1', unflagged, { accountOpenedAt: '2025-12-24' }, 'maybe'],
  ['no area flag, 11 months', 'priority1', unflagged, { accountOpenedAt: '2025-12-25' }, 'no'],
  ['no area flag, not the head', 'priority1', unflagged, { isHouseholdHead: false }, 'maybe'],
  ['no floor areas', 'priority1', { rules: { floorAreas: [] } }, { depositTotal: 3_000_000 }, 'maybe'],
  ['광주 after the merger', 'priority1', gwangju, { residenceRegion: '광주', depositTotal: 2_500_000 }, 'maybe'],
  ['광주 before it', 'priority1', { ...gwangju, noticeDate: '2026-06-30' }, { residenceRegion: '광주', depositTotal: 2_500_000 }, 'eligible'],
];

describe('cases', () => {
  for (const [name, target, site, answers, expected] of CASES) {
    test(`${name}: ${expected}`, () => assert.equal(verdictFor(target, site, answers), expected));
  }
});
