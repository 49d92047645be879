// The layouts in which announcements name the contract's place, and the reserves' draw.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { table } from '../testing/inventedPdf.js';
import { findingsInSale, nameOf } from '../testing/reading.js';

const ADDRESS = '나래시 가람로 12';
const OTHER = '나래시 누리로 3';
const DAY = '2027.04.26.(월)';
const wide = (...rows) =>
  table(rows, { widths: rows[0].map((_, at, { length }) => (at === length - 1 ? 2 : 1)) });

for (const [named, ...blocks] of [
  [ADDRESS, `■ 계약체결 장소 - 견본주택 (${ADDRESS})`],
  [ADDRESS, '■ 계약 장소', `- 나래 센트럴 견본주택 (${ADDRESS})`],
  [ADDRESS, '■ 계약 장소 : 나래 센트럴 분양사무실', `(${ADDRESS}, 상가 2층)`],
  [ADDRESS, `■ 계약 일시 및 장소 : ${DAY} 10:00~16:00, 견본주택(${ADDRESS})`],
  [ADDRESS, '■ 계약 체결', `- 일시 : ${DAY} / 장소 : 견본주택(${ADDRESS})`],
  [ADDRESS, `■ 계약은 당사 견본주택(${ADDRESS})에서 체결합니다.`],
  [ADDRESS, `■ 계약장소 : 견본주택(${ADDRESS}) ※ 방문 예약제로 운영합니다.`],
  [ADDRESS, `■ 계약장소 : 견본주택(${ADDRESS}), 시간은 추후 안내`],
  [ADDRESS, `■ 서류제출 장소 : 홍보관(${OTHER})`, `■ 계약 장소 : 견본주택(${ADDRESS})`],
  [ADDRESS, '■ 계약 장소 : 당사 견본주택', `■ 견본주택 : ${ADDRESS}`],
  [
    ADDRESS,
    '■ 계약 장소 : 당사 견본주택',
    wide(['견본주택 위치', ADDRESS], ['분양문의', '1500-0000']),
  ],
  ['입주지원센터', '■ 계약 장소 : 단지 내 입주지원센터'],
  ['현장 사무실', '■ 계약 장소 : 나래 센트럴 현장 사무실'],
  ['B-3블록', '■ 계약 장소 : 나래신도시 B-3블록 견본주택'],
  ['가람대로123번길 4', '■ 계약 장소 : 나래시 가람대로123번길 4, 2층'],
  ['가람읍 누리리 산12', '■ 계약 장소 : 나래군 가람읍 누리리 산12'],
  [
    ADDRESS,
    wide(
      ['구분', '신청일시', '신청방법', '신청장소'],
      ['청약', '2027.04.12', '인터넷', '청약홈'],
      ['계약체결', DAY, '방문', `견본주택(${ADDRESS})`],
    ),
  ],
  [ADDRESS, wide(['구분', '일정', '비고'], ['계약체결', DAY, `견본주택(${ADDRESS})`])],
  [ADDRESS, wide(['구분', '내용'], ['계약체결', `일시 : ${DAY}\n장소 : 견본주택(${ADDRESS})`])],
  [
    ADDRESS,
    wide(['구분', '당첨자 발표', '계약 체결(3일간)'], ['방법', '청약홈', `견본주택(${ADDRESS})`]),
  ],
  [
    ADDRESS,
    wide(
      ['구분', '당첨자 발표', '서류접수 및 계약체결'],
      ['방법', '청약홈', `견본주택(${ADDRESS})`],
    ),
  ],
  [
    ADDRESS,
    wide(['구분', '당첨자 발표', '당첨자 계약일'], ['방법', '청약홈', `견본주택(${ADDRESS})`]),
  ],
  [ADDRESS, wide(['구분', '당첨자 발표', '임대차 계약'], ['방법', '청약홈', `홍보관(${ADDRESS})`])],
  [ADDRESS, wide(['계약기간', '계약장소 및 방법'], [DAY, `견본주택(${ADDRESS})`])],
  [ADDRESS, wide(['구분', '방법 및 장소'], ['당첨자 계약', `입주지원센터(${ADDRESS})`])],
  [ADDRESS, wide(['구분', '장소'], ['서류접수', `홍보관(${ADDRESS})`], ['계약체결', '상동'])],
  [
    ADDRESS,
    wide(['구분', '당첨자 계약체결', '예비입주자 추첨'], ['장소', `견본주택(${ADDRESS})`, '<']),
  ],
  [ADDRESS, wide(['계약기간', '계약처'], [DAY, `견본주택(${ADDRESS})`])],
  [
    ADDRESS,
    wide(
      ['구분', '계약기간', '계약장소'],
      ['당첨자', DAY, `견본주택(${ADDRESS})`],
      ['예비입주자', '추후 통보', `분양사무실(${OTHER})`],
    ),
  ],
  [
    ADDRESS,
    wide(['구분', '계약기간', '계약장소'], ['당첨자 및 예비입주자', DAY, `견본주택(${ADDRESS})`]),
  ],
  [
    ADDRESS,
    wide(['구분', '계약장소'], ['당첨자', `견본주택(${ADDRESS})\n방문 예약은 www.example.com`]),
  ],
  [
    ADDRESS,
    wide(
      ['구분', '계약체결 일정', '계약장소'],
      ['정당 당첨자', `${DAY}\n10:00~16:00`, `나래 센트럴 견본주택\n[${ADDRESS}]\n☎ 1500-0000`],
    ),
  ],
  [
    ADDRESS,
    '■ 계약 일정 및 장소',
    wide(['구분', '기간', '장소'], ['당첨자', DAY, `▪ 당사 분양홍보관\n- 주소 : ${ADDRESS}`]),
  ],
  [ADDRESS, '■ 당첨자 계약 체결', wide(['일시', DAY], ['장소', `${ADDRESS} 나래빌딩 3층`])],
  [ADDRESS, wide(['계약 장소', `사업주체 사무실(${ADDRESS})`])],
  [ADDRESS, `■ 계약장소(견본주택) : ${ADDRESS}`],
  [ADDRESS, `■ 계약체결 : ${DAY} 10:00~16:00 / 견본주택(${ADDRESS})`],
  [ADDRESS, wide(['구분', '계약체결'], ['일정', `${DAY}\n10:00~16:00\n견본주택(${ADDRESS})`])],
  [
    ADDRESS,
    wide(
      ['구분', '당첨자발표', '계약체결'],
      ['장소', '청약홈', `분양사무실\n(${ADDRESS})\n※ 방문 전 예약`],
    ),
  ],
  [null, '■ 계약 장소', `■ 공급위치는 ${OTHER}`],
  [null, '■ 계약 일정 및 장소', '- 2027.04.26.(월) 견본주택에서 계약하며 1,000만원을 준비'],
  [null, '■ 계약은 지정된 기간에 견본주택 또는 전자계약으로 1회에 한해 은행 창구에서 진행합니다.'],
  [
    null,
    '■ 계약금 납부',
    wide(['구분', '금융기관', '예금주'], ['계약금', '나래은행', '나래도시공사']),
  ],
  [
    null,
    table(
      [
        ['구분', '계약기간', '계약장소'],
        ['당첨자', '3일간', '견본주택'],
      ],
      { lines: 'none' },
    ),
  ],
  [ADDRESS, `■ 계약장소 : 「나래 센트럴」 분양홍보관 (${ADDRESS}) / 문의 1500-0000`],
  [ADDRESS, '■ 계약 체결', `• 계약 장소 : ${ADDRESS}, 단지 내 상가 101호`],
  [
    ADDRESS,
    wide(['구분', '일정', '계약 장소'], ['무순위 당첨자', DAY, `단지 내 분양사무소\n(${ADDRESS})`]),
  ],
  [
    ADDRESS,
    wide(['구분', '서류접수', '계약체결'], ['방법', `사업주체 견본주택 (주소 : ${ADDRESS})`, '<']),
  ],
  [
    ADDRESS,
    wide(['구분', '서류접수', '계약체결'], ['방법', `홍보관(${OTHER})`, `견본주택(${ADDRESS})`]),
  ],
  [
    ADDRESS,
    wide(['구분', '일시', '서류제출 및 계약 장소'], ['당첨자', DAY, `견본주택(${ADDRESS})`]),
  ],
  [
    ADDRESS,
    wide(['구분', '당첨자 발표', '계약 체결'], ['방법', '청약홈', `임대사무소(${ADDRESS})`]),
  ],
  [null, wide(['구분', '계약 위치'], ['발코니 확장', `견본주택(${OTHER})`])],
  [null, wide(['계약 문의', `견본주택(${OTHER})`])],
  [null, `■ 공급위치 : ${OTHER}`, '■ 계약 장소 : 추후 개별 통보'],
  [null, '■ 계약 체결', `- 대지 위치 : ${OTHER}`],
  [null, '■ 계약 장소 : 부동산거래 전자계약시스템'],
  [null, `■ 계약금 납부 장소 : 나래은행 가람지점(${OTHER})`],
  [null, `■ 중도금 대출 계약은 나래은행(${OTHER})에서 체결합니다.`],
  [null, wide(['구분', '일정', '비고'], ['계약 취소 주택', DAY, OTHER])],
]) {
  test(`the place is ${named}: ${nameOf(...blocks)}`, async () => {
    const text = (await findingsInSale(...blocks)).terms.contractPlace?.text ?? null;
    assert.equal(named && text?.includes(named) ? named : text, named);
    assert.doesNotMatch(text ?? '', /2027|:00|니다|누리로/);
  });
}

for (const [expected, ...blocks] of [
  ['04-26 14:00', `■ 예비입주자 동·호 배정 일시 : ${DAY} 14시까지 입장완료 후 순번대로 배정`],
  ['04-26 14:00', `■ 예비당첨자 동·호수 추첨 및 계약 : ${DAY} 14:00까지 견본주택 입장`],
  ['04-26 13:30', `■ 예비입주자 동·호 배정 : ${DAY} 13:00~13:30 입장, 14:00 배정`],
  ['04-26 14:00', `■ 예비입주자 동·호 배정 일시 : ${DAY} 14:00 (이후 입장 불가)`],
  ['04-26 14:00', `■ 예비입주자 동·호 배정 일시 : ${DAY}`, '- 14:00까지 입장완료 후 순번대로 배정'],
  ['04-26 14:00', `■ 예비입주자 동호배정 및 계약체결 : ${DAY} 14:00까지 입장완료`],
  ['04-26 14:00', `■ 예비입주자는 ${DAY} 14:00까지 입장하여 동·호수 배정에 참여하여야 합니다.`],
  ['04-26 null', `■ 예비입주자 동·호 배정 : ${DAY} 14:00부터 입장`],
  [
    '04-26 14:00',
    wide(
      ['구분', '당첨자 계약', '예비입주자 동·호 배정 및 계약'],
      ['일시', '2027.04.25.(일)', `${DAY} 14:00까지 입장`],
    ),
  ],
  ['04-26 13:00', wide(['구분', '일자', '시간'], ['예비입주자 동·호 추첨', DAY, '13:00까지 입장'])],
  ['04-26 13:50', wide(['구분', '일자', '입장 마감'], ['예비입주자 동·호 추첨', DAY, '13:50'])],
  [
    '04-26 17:30',
    wide(
      ['구분', '계약체결'],
      [
        '일정',
        `당첨자 : ${DAY} 10:00~16:00\n예비입주자 동·호 배정 일시 : ${DAY} 17:30까지 입장완료`,
      ],
    ),
  ],
  [null, `■ 예비입주자 서류제출 : ${DAY} 14:00까지 도착분에 한함`],
  [null, `■ 예비입주자 지위는 ${DAY}까지 유지되며 동·호 배정은 추후 안내합니다.`],
]) {
  test(`the reserves' draw is ${expected}: ${nameOf(...blocks)}`, async () => {
    const draw = (await findingsInSale(...blocks)).terms.reserveDraw;
    assert.equal(draw && `${draw.day.slice(5)} ${draw.entryBy}`, expected);
  });
}
