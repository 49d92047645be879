import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  ABSTRACT,
  END,
  FAMILY,
  RANK,
  inventedAbstract,
  abstractRows,
  abstractTop,
  inventedHousehold,
  inventedPage,
} from '../testing/certificates.js';
import { combineCertificates, readCertificate } from './index.js';

const read = (pages) => readCertificate(pages, '2027-01-06');
const memberAnswers = (...files) => combineCertificates(files.map(read)).values;
const SEOUL = '서울특별시 마포구 가상로 2';
const SUWON = '경기도 수원시 팔달구 가상로 1';

describe('초본', () => {
  const expected = {
    birthDate: '1991-10-17',
    residenceRegion: '서울',
    residenceSince: '2018-04-23',
    isHouseholdHead: true,
  };

  test('a move within the city does not restart the stay', () => {
    assert.deepEqual(memberAnswers(ABSTRACT), expected);
    assert.deepEqual(read(ABSTRACT).caveats, []);
  });

  test('cells centred in their rows, with stacked dates, a note and a second page', () => {
    const pages = [
      inventedPage([
        ...abstractTop(),
        ...abstractRows([[SUWON, '1991-10-20', '출생등록', '홍판서의 자녀']]),
      ]),
      inventedPage([
        ...abstractTop(),
        { 11: '서울특별시 마포구 가상로 2,', 60: '2018.04.20' },
        { 6: '2', 11: '경남아파트 3동', 60: '2018.04.23', 80: '홍길동의' },
        { 60: '전 입', 80: '본인' },
        { 11: '[법률 제9774호 도로명주소법,', 54: '----------', 66: '2020.01.02' },
        { 6: '3', 11: '공법관계의 주소변경]', 60: '도로명주소' },
        END,
        { 11: '대구광역시 병무청', 60: '2021-01-01' },
      ]),
    ];
    assert.deepEqual(memberAnswers(pages), expected);
  });

  const stays = {
    'a renamed province': [
      ['2010-03-02', '전북', '전주시'],
      ['전라북도 전주시 완산구 가상로 1', '2010-03-02'],
      ['전북특별자치도 전주시 덕진구 가상로 2', '2024-05-01'],
    ],
    'the merger of 광주 and 전남': [
      ['2010-03-02', '광주'],
      ['광주광역시 북구 가상로 1', '2010-03-02'],
      ['전남광주통합특별시 광산구 가상로 2', '2026-08-01'],
    ],
    "인천's new districts": [
      ['2010-03-02', '인천'],
      ['인천광역시 서구 가상로 1', '2010-03-02'],
      ['인천광역시 검단구 가상로 1', '2026-07-01', '행정구역변경'],
    ],
    'another city of the province': [
      ['2020-02-03', '경기', '성남시'],
      [SUWON, '2010-03-02'],
      ['성남시 분당구 가상로 1', '2020-02-03'],
    ],
    'a return': [
      ['2021-01-04', '서울'],
      [SEOUL, '2010-03-02'],
      [SUWON, '2015-01-01'],
      [SEOUL, '2021-01-04'],
    ],
    'registering again': [
      ['2021-01-04', '서울'],
      [SEOUL, '2010-03-02'],
      [SEOUL, '2015-01-01', '직권말소'],
      [SEOUL, '2021-01-04', '재등록'],
    ],
  };
  for (const [name, [[since, region, city], ...rows]] of Object.entries(stays)) {
    test(`the stay after ${name}`, () => {
      const values = memberAnswers(inventedAbstract(rows));
      assert.deepEqual(
        [values.residenceSince, values.residenceRegion, values.residenceCity],
        [since, region, city],
      );
    });
  }

  test('says when the history may be cut short, and leaves out a head that is not printed', () => {
    const { values, caveats } = read(inventedAbstract([[SEOUL, '2022-06-10', '전입', '']]));
    assert.deepEqual([values.isHouseholdHead, caveats], [undefined, ['stayMayBeLonger']]);
    assert.equal(
      memberAnswers(inventedAbstract([[SEOUL, '2022-06-10', '전입', '홍판서의 자녀']]))
        .isHouseholdHead,
      false,
    );
  });

  test('a masked century is filled only when one alone is possible', () => {
    const born = (number) =>
      memberAnswers(inventedAbstract([[SEOUL, '2022-06-10']], number)).birthDate;
    const numbers = [
      '900105-*******',
      '050105-*******',
      '200105-*******',
      '200105-3******',
      '901305-1234567',
    ];
    assert.deepEqual(numbers.map(born), [
      '1990-01-05',
      '2005-01-05',
      undefined,
      '2020-01-05',
      undefined,
    ]);
  });
});

describe('등본', () => {
  const home = { residenceRegion: '서울' };
  const family = { ...home, married: true, childrenCount: 1, youngestBornAt: '2023-08-09' };

  test('the head, and the spouse', () => {
    assert.deepEqual(memberAnswers(inventedHousehold(FAMILY)), {
      ...family,
      birthDate: '1991-10-17',
      isHouseholdHead: true,
    });
    assert.deepEqual(memberAnswers(inventedHousehold(FAMILY, { applicant: '심청' })), {
      ...family,
      birthDate: '1993-03-02',
      isHouseholdHead: false,
    });
  });

  test("a child of the head gets neither the parents' marriage nor their children", () => {
    const members = [
      ['본인', '홍판서', '600101-1******'],
      ['처', '춘섬', '620505-2******'],
      ['자녀', '홍길동', '911017-1******'],
      ['자녀', '홍막내', '100101-3******'],
    ];
    assert.deepEqual(memberAnswers(inventedHousehold(members)), {
      ...home,
      birthDate: '1991-10-17',
      isHouseholdHead: false,
    });
    assert.equal(
      memberAnswers(inventedHousehold(members, { applicant: '홍판서' })).childrenCount,
      1,
    );
  });

  test('children are not counted from 세대원, and living alone is not "unmarried"', () => {
    for (const relation of ['세대원', '배우자의 자녀']) {
      const values = memberAnswers(
        inventedHousehold([...FAMILY, [relation, '홍나래', '250101-4******']]),
      );
      assert.deepEqual([values.married, values.childrenCount], [true, undefined]);
    }
    assert.deepEqual(memberAnswers(inventedHousehold(FAMILY.slice(0, 1), { address: SUWON })), {
      residenceRegion: '경기',
      residenceCity: '수원시',
      birthDate: '1991-10-17',
      isHouseholdHead: true,
    });
  });

  test('asks who the user is when the applicant is not a member', () => {
    const certificate = read(inventedHousehold(FAMILY, { applicant: '변학도' }));
    assert.deepEqual(
      certificate.people.map(({ name }) => name),
      ['홍길동', '심청', '홍가온'],
    );
    assert.deepEqual(combineCertificates([certificate]).values, home);
    assert.equal(
      combineCertificates([{ ...certificate, applicant: 1 }]).values.birthDate,
      '1993-03-02',
    );
  });

  test('a layout with one line for each member, and past addresses', () => {
    const pages = [
      inventedPage([
        { 35: '주민등록표(등본)' },
        { 5: '신청인', 15: '손오공(1991.10.17)' },
        { 5: '번호', 25: '주소' },
        { 6: '1', 12: SEOUL },
        { 6: '2', 12: SUWON },
        { 5: '번호', 12: '관계', 25: '성 명', 45: '주민등록번호' },
        { 6: '1', 12: '본 인', 25: '손오공(孫悟空)', 45: '911017 - 1******' },
        { 6: '2', 12: '자', 25: '손오반', 45: '230809 - *******' },
      ]),
    ];
    assert.deepEqual(memberAnswers(pages), {
      residenceRegion: '경기',
      residenceCity: '수원시',
      birthDate: '1991-10-17',
      isHouseholdHead: true,
      childrenCount: 1,
      youngestBornAt: '2023-08-09',
    });
  });
});

describe('순위확인서', () => {
  const account = {
    birthDate: '1991-10-17',
    hasAccount: true,
    accountOpenedAt: '2019-11-27',
    depositCount: 83,
    depositTotal: 15_370_000,
  };
  const title = { 30: '주택청약종합저축 가입(순위)증명서' };

  test('values beside their labels, with 순위기산일 before 가입일', () =>
    assert.deepEqual(memberAnswers(RANK), account));

  test('values under their labels, one of them empty', () => {
    const page = inventedPage([
      title,
      { 8: '주민등록번호 : 911017-1234567' },
      { 8: '가입일자', 25: '순위기산일', 42: '순위', 55: '납입인정회차', 75: '납입인정금액(원)' },
      { 7: '2019.11.27', 42: '1순위', 59: '83', 77: '15,370,000' },
    ]);
    assert.deepEqual(memberAnswers([page]), account);
  });

  test('an amount in a larger unit is left out, and so is an empty cell', () => {
    const page = inventedPage([
      title,
      { 8: '가입일', 25: '2019-11-27' },
      { 8: '납입인정회차' },
      { 8: '예치금액(만원)', 25: '1,537' },
    ]);
    assert.deepEqual(memberAnswers([page]), { hasAccount: true, accountOpenedAt: '2019-11-27' });
  });
});

test('several files add up, and those of different people are noticed', () => {
  const { values, mixesPeople } = combineCertificates(
    [ABSTRACT, inventedHousehold(FAMILY), RANK].map(read),
  );
  assert.deepEqual(
    [values.residenceSince, values.childrenCount, values.depositCount, mixesPeople],
    ['2018-04-23', 1, 83, false],
  );
  assert.ok(
    combineCertificates([ABSTRACT, inventedHousehold(FAMILY, { applicant: '심청' })].map(read))
      .mixesPeople,
  );
  assert.equal(
    memberAnswers(ABSTRACT, inventedHousehold(FAMILY, { address: SUWON })).residenceSince,
    undefined,
  );
});

test('of a resident number only the birth date is kept', () => {
  assert.doesNotMatch(
    JSON.stringify([ABSTRACT, inventedHousehold(FAMILY)].map(read)),
    /911017|234567/,
  );
});

test('names the cause when a file is not a certificate', () => {
  const failureOf = (...lines) => read([inventedPage(lines)]).failure;
  assert.equal(failureOf(), 'picture');
  assert.equal(
    failureOf({ 5: '27. 1. 5. 오후 2:10', 50: '정부24' }, { 5: 'about:blank', 90: '1/3' }),
    'picture',
  );
  const notice = { 5: '주민등록표 초본과 등본, 청약통장 순위확인서를 제출해야 합니다' };
  assert.equal(
    failureOf({ 30: '입주자 모집공고' }, notice, { 5: '가입일 2019-11-27' }),
    'otherDocument',
  );
  assert.equal(failureOf({ 35: '청약통장 순위확인서' }), 'noFields');
});
