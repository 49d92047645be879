// Public sales, unit types and unranked offers, on both sides of each rule. The notice date is 2026-12-24.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { SPECIAL_CATEGORIES } from '../records/index.js';
import { toTimeline } from '../schedule/index.js';
import { SINGLE, at, makeListing, makeProfile } from '../testing/index.js';
import {
  createJudge,
  explainVerdicts,
  isUnrankedForSpecialOnly,
  judgeUnitType,
  judgeUnitTypes,
  standingAt,
} from './index.js';

const from = '2027-01-04';
const RANKED_PERIODS = [
  ...SPECIAL_CATEGORIES.map((supplyCategory) => ({ stage: 'special', supplyCategory, from })),
  { stage: 'priority1', from },
  { stage: 'priority2', from },
];
const type = (areaM2, generalUnits, specialUnits = {}) => ({
  name: String(areaM2),
  areaM2,
  generalUnits,
  specialUnits,
});
const rulesFor = (unitTypes, rules) => ({
  ...rules,
  unitTypes,
  floorAreas: unitTypes.map(({ areaM2 }) => areaM2),
});
const sale = (unitTypes, rules, fields) =>
  toTimeline(
    makeListing({ periods: RANKED_PERIODS, rules: rulesFor(unitTypes, rules), ...fields }),
  );
const firstTimeIn = (areaM2) => type(areaM2, 9, { firstTime: 3, newlywed: 3 });
const publicSale = (underPublicHousingAct, fields) =>
  sale([firstTimeIn(59.9)], { national: true, underPublicHousingAct }, fields);

const alone = { ...SINGLE, livesWith: 'alone' };
const withParent = { ...SINGLE, livesWith: 'parent' };
const withAdultChild = { ...SINGLE, livesWith: 'adultChild', dependants: 1 };
const parentOf = (youngestBornAt) => ({
  ...SINGLE,
  childrenCount: 1,
  dependants: 1,
  youngestBornAt,
});
const longMarried = (youngestBornAt) => ({ marriedAt: '2015-01-01', youngestBornAt });
const smallWithout = [type(59.9722, 4, { newlywed: 1, firstTime: 0 }), firstTimeIn(68.839)];

// prettier-ignore
const SPECIAL = [
  ['single, under the Act', 'firstTime', publicSale(true), alone, 'no'],
  ['single, company unanswered, under the Act', 'firstTime', publicSale(true), SINGLE, 'no'],
  ['with only a parent, under the Act', 'firstTime', publicSale(true), { ...withParent, dependants: 1 }, 'no'],
  ['one dependant of unknown kind, under the Act', 'firstTime', publicSale(true), { ...SINGLE, dependants: 1 }, 'maybe'],
  ['single, outside the Act', 'firstTime', publicSale(false), alone, 'eligible'],
  ['single, the Act unknown', 'firstTime', publicSale(null), alone, 'maybe'],
  ["single, on LH's site", 'firstTime', publicSale(null, { applySite: 'lh' }), alone, 'no'],
  ['single, sold by LH on 청약홈', 'firstTime', publicSale(null, { operator: '한국토지주택공사 인천지역본부' }), alone, 'no'],
  ['married, under the Act', 'firstTime', publicSale(true), { childrenCount: 0 }, 'eligible'],
  ['a single parent, under the Act', 'firstTime', publicSale(true), parentOf('2012-01-01'), 'eligible'],
  ['with an adult child, under the Act', 'firstTime', publicSale(true), withAdultChild, 'eligible'],
  ['alone, 60 m²', 'firstTime', sale([firstTimeIn(60)]), alone, 'eligible'],
  ['alone, over 60 m²', 'firstTime', sale([firstTimeIn(60.01)]), alone, 'no'],
  ['with a parent, over 60 m²', 'firstTime', sale([firstTimeIn(84)]), withParent, 'eligible'],
  ['company unanswered, over 60 m²', 'firstTime', sale([firstTimeIn(84)]), SINGLE, 'maybe'],
  ['alone, where the small type has no such units', 'firstTime', sale(smallWithout), alone, 'no'],
  ['a long marriage, a child of 6', 'newlywed', publicSale(true), longMarried('2019-12-25'), 'eligible'],
  ['a long marriage, a child of 7', 'newlywed', publicSale(true), longMarried('2019-12-24'), 'no'],
  ['a long marriage, the Act unknown', 'newlywed', publicSale(null), longMarried('2022-01-01'), 'eligible'],
  ['a long marriage, outside the Act', 'newlywed', publicSale(false), longMarried('2022-01-01'), 'maybe'],
  ["a long marriage, the child's age skipped", 'newlywed', publicSale(true), longMarried(null), 'maybe'],
  ['a long marriage, a private sale', 'newlywed', sale([firstTimeIn(59)]), longMarried('2022-01-01'), 'no'],
  ['a single parent of a child of 6', 'newlywed', publicSale(null), parentOf('2019-12-25'), 'eligible'],
  ['a single parent of a child of 7, who may be engaged', 'newlywed', publicSale(true), parentOf('2019-12-24'), 'maybe'],
  ['a single parent, a private sale', 'newlywed', sale([firstTimeIn(59)]), parentOf('2022-01-01'), 'no'],
  ['the deposit of the smallest type that has such units', 'multiChild', sale([type(84, 9), type(101, 9, { multiChild: 1 })]), { childrenCount: 2, depositTotal: 5_999_999 }, 'no'],
];

describe('special supply', () => {
  for (const [name, category, timeline, answers, expected] of SPECIAL) {
    test(`${category}, ${name}: ${expected}`, () => {
      const { stages } = explainVerdicts(makeProfile(answers), timeline);
      assert.equal(stages.find((one) => one.category === category).verdict, expected);
    });
  }
});

describe('unit types', () => {
  const brief = ({ supplies }) =>
    supplies.map(({ stage, category, verdict }) => `${category ?? stage} ${verdict}`).join(', ');

  test('each is open by the supplies that it has units in, and whose tests its size allows', () => {
    const types = [firstTimeIn(59), firstTimeIn(59.5), firstTimeIn(84), type(101, 5)];
    const profile = makeProfile({ ...alone, depositTotal: 3_000_000 });
    assert.deepEqual(
      judgeUnitTypes(profile, sale(types), types).map((alike) => [
        alike.unitTypes.length,
        brief(alike),
        alike.lacks.map(({ key, amount }) => amount ?? key),
      ]),
      [
        [2, 'firstTime eligible, priority1 eligible', []],
        [1, 'priority1 eligible', ['notAlone']],
        [1, 'priority2 eligible', [6_000_000]],
      ],
    );
  });

  test('with only a total, special units are a "maybe" up to 85 m², and absent above', () => {
    const types = [type(85, null), type(85.01, null)];
    const open = types.map((one) => brief(judgeUnitType(makeProfile(), sale(types), one)));
    assert.deepEqual(open, [
      'newlywed maybe, firstTime maybe, priority1 eligible',
      'priority1 eligible',
    ]);
  });

  test('a supply is open at a complex exactly when it is open for one of its types', () => {
    const units = fc.constantFrom(0, 2);
    const anyType = fc
      .tuple(
        fc.constantFrom(45, 60, 60.01, 85, 101, 140),
        fc.record({ newlywed: units, firstTime: units, multiChild: units, newborn: units }),
      )
      .map(([areaM2, special]) => type(areaM2, 5, special));
    const answers = fc.tuple(
      fc.constantFrom({}, alone, withParent, SINGLE, { childrenCount: 2, isExpecting: true }),
      fc.constantFrom(null, 2e6, 3e6, 6e6, 15e6),
    );
    const property = fc.property(
      fc.array(anyType, { minLength: 1, maxLength: 4 }),
      answers,
      (types, [household, depositTotal]) => {
        const [profile, timeline] = [makeProfile({ ...household, depositTotal }), sale(types)];
        const ofTypes = types.flatMap((one) => judgeUnitType(profile, timeline, one).supplies);
        for (const { stage, category, verdict } of explainVerdicts(profile, timeline).stages) {
          if (stage === 'priority2') continue;
          if (category && !types.some(({ specialUnits }) => specialUnits[category])) continue;
          const same = ofTypes.filter((one) => one.stage === stage && one.category === category);
          const best = ['eligible', 'maybe'].find((each) =>
            same.some((one) => one.verdict === each),
          );
          assert.equal(verdict, best ?? 'no');
        }
      },
    );
    fc.assert(property, { seed: 16, numRuns: 300 });
  });
});

describe('the unranked family', () => {
  const offer = (name, { unitTypes = [type(84, 1)], ...fields } = {}) =>
    toTimeline(
      makeListing({
        offer: name,
        periods: [{ stage: name === 'officetel' ? 'unranked' : name, from }],
        rules: rulesFor(unitTypes),
        ...fields,
      }),
    );
  const inSuwon = { region: '경기', district: '수원시 영통구' };
  const livingIn = (residenceCity) => ({ residenceRegion: '경기', residenceCity });
  const specialOnly = offer('remaining', { unitTypes: [type(59.8, 0, { unspecified: 1 })] });
  const mixed = offer('remaining', { unitTypes: [type(59, 0, { unspecified: 1 }), type(84, 1)] });
  const owner = { householdOwnsHome: true };

  // prettier-ignore
  for (const [name, timeline, answers, expected] of [
    ...['unranked', 'remaining', 'random', 'officetel'].flatMap((kind) => [
      [`${kind}, 19 that day`, offer(kind), { birthDate: '2007-12-24' }, null],
      [`${kind}, a day short of 19`, offer(kind), { birthDate: '2007-12-25' }, 'adult'],
    ]),
    ['무순위, in its province', offer('unranked', inSuwon), livingIn('오산시'), null],
    ['무순위, from another province', offer('unranked', inSuwon), {}, 'province'],
    ['무순위, not the head', offer('unranked'), { isHouseholdHead: false }, null],
    ['무순위, an owner', offer('unranked'), owner, 'noHome'],
    ['무순위, a win within 10 years', offer('unranked'), { hasWon: true, lastWinAt: '2016-12-24' }, 'noRewin'],
    ['무순위, an older win', offer('unranked'), { hasWon: true, lastWinAt: '2016-12-23' }, null],
    ['재공급, in its city', offer('remaining', inSuwon), livingIn('수원시'), null],
    ['재공급, from another city', offer('remaining', inSuwon), livingIn('오산시'), 'local'],
    ['재공급, the city skipped', offer('remaining', inSuwon), livingIn(null), 'local'],
    ['재공급, from another region', offer('remaining'), { residenceRegion: '부산' }, 'local'],
    ['재공급, moved in since', offer('remaining'), { residenceSince: '2026-12-25' }, 'movedSince'],
    ['재공급, not the head', offer('remaining'), { isHouseholdHead: false }, 'head'],
    ['재공급, only special units', specialOnly, {}, 'specialOnly'],
    ['재공급, only special units, an owner', specialOnly, owner, 'specialOnly'],
    ['재공급, general units too', mixed, {}, null],
    ['임의공급, an owner from afar', offer('random'), { ...owner, residenceRegion: '부산' }, null],
  ]) {
    test(`${name}: ${expected ? `check ${expected}` : 'eligible'}`, () => {
      const judgement = createJudge(makeProfile(answers))(timeline);
      assert.deepEqual(
        [standingAt(judgement, at('2027-01-03 12:00')), judgement.toCheck?.key ?? null],
        [expected ? 'check' : 'eligible', expected],
      );
    });
  }

  test('special-only units are known with no profile, and type by type', () => {
    assert.deepEqual([specialOnly, mixed].map(isUnrankedForSpecialOnly), [true, false]);
    const special = type(59, 0, { unspecified: 1 });
    assert.equal(judgeUnitType(makeProfile(), mixed, special).verdict, 'check');
  });
});
