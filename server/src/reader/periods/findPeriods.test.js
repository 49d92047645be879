import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyFindings } from '../../pipeline/compose/applyFindings.js';
import { heading, table } from '../testing/inventedPdf.js';
import { described, findingsIn, knownDates } from '../testing/reading.js';

const OPENING =
  '■ 이 주택의 입주자모집공고일은 2027.03.05.(금)이며, 이는 청약자격의 판단기준일입니다.';
const [APPLY, WINNERS, CONTRACT] = ['2027-03-15', '2027-03-23', '2027-04-05~2027-04-07'];
const SALE = { unranked: APPLY, winnerAnnounce: WINNERS, contract: CONTRACT };

async function scheduleOf(blocks, dates = SALE, options = {}) {
  const findings = await findingsIn([[OPENING, ...blocks]], options);
  return applyFindings(knownDates(dates), findings).map(described);
}

const contractOf = async (...blocks) =>
  (await scheduleOf(blocks)).filter((line) => line.startsWith('contract'));

const STAGES_AS_COLUMNS = [
  ['구분', '무순위 접수일', '당첨자 발표', '서류접수', '계약체결'],
  [
    '일정',
    '‘27.03.15.(월)',
    '’27.03.23.(화)',
    '27.03.25.(목)~\n27.03.28.(일)',
    '‘27.04.05.(월)~\n27.04.07.(수)',
  ],
  ['방법', '▪ (PC·모바일)\n청약홈(09:00~17:30)', '▪ 청약홈', '▪ 견본주택: 10:00~17:00', '<'],
];
const WHOLE_SALE = [
  'unranked 2027-03-15 09:00-17:30',
  'winnerAnnounce 2027-03-23',
  'contract 2027-04-05~2027-04-07 10:00-17:00',
  'documents 2027-03-25~2027-03-28 10:00-17:00',
];

for (const [name, options, lines] of [
  ['ruled', {}],
  ['with no outer border', {}, 'inner'],
  ['whose digits are drawn last', { digitsLast: true }],
  ['on a sheet of two pages', { sheet: 'twoUp' }],
  ['printed sideways', { sheet: 'sideways' }],
]) {
  test(`reads a table with stages as columns, ${name}`, async () => {
    const schedule = table(STAGES_AS_COLUMNS, { lines, widths: [1, 3, 3, 3, 3] });
    assert.deepEqual(await scheduleOf([schedule], SALE, options), WHOLE_SALE);
  });
}

for (const lines of ['all', 'none']) {
  test(`reads an officetel's stages as rows, with ruling lines: ${lines}`, async () => {
    const rows = [
      ['청약 및 계약 일정', '<'],
      ['청약접수', '2027.03.15.(월) 09:00~17:30'],
      ['당첨자 발표', '2027.03.23.(화) 16:00 이후'],
      ['청약신청금 환불', '2027.03.23.(화) 10:00'],
      ['계약체결', '2027.04.05.(월)~2027.04.07.(수) (10:00~18:00)'],
    ];
    assert.deepEqual(await scheduleOf([table(rows, { lines })]), [
      'unranked 2027-03-15 09:00-17:30',
      'winnerAnnounce 2027-03-23 16:00',
      'contract 2027-04-05~2027-04-07 10:00-18:00',
    ]);
  });
}

test('reads a flow chart without ruling lines', async () => {
  const chart = [
    ['청약신청', '서류심사\n대상자 발표', '서류제출', '당첨자\n발표'],
    [
      '3.15(월) 10:00\n~\n3.17(수) 16:00',
      '3.19(금)\n(17:00 이후)',
      '3.22(월)\n~\n3.24(수)',
      '8.13(금)\n17시 이후',
    ],
  ];
  const dates = { priority1: '2027-03-15~2027-03-17', winnerAnnounce: '2027-08-13' };
  assert.deepEqual(await scheduleOf([table(chart, { lines: 'none' })], dates), [
    'priority1 2027-03-15~2027-03-17 10:00→16:00',
    'winnerAnnounce 2027-08-13 17:00',
    'documents 2027-03-22~2027-03-24 shortlist 2027-03-19 17:00',
  ]);
});

test('takes the online hours of an application, wherever the desk hours stand', async () => {
  const rows = [
    ['구분', '신청일시'],
    [
      '특별공급',
      '2027.03.15.(월)\n(사업주체 견본주택 : 10:00~14:00)\n(청약Home 인터넷 : 09:00~17:30)',
    ],
    ['1순위', '2027.03.16.(화) 09:00~16:00 (은행 창구)'],
  ];
  assert.deepEqual(await scheduleOf([table(rows)], { special: APPLY, priority1: '2027-03-16' }), [
    'special 2027-03-15 09:00-17:30',
    'priority1 2027-03-16',
  ]);
});

test('the text message is not the winner announcement', async () => {
  const service = table(
    [
      ['당첨자 발표', '청약홈', '조회기간 : 2027.03.23.(화) ~ 04.01.(목)'],
      ['^', '휴대폰 문자', '일시 : 2027.03.23.(화) 08:00'],
    ],
    { widths: [1, 1, 3] },
  );
  const inProse = '■ 당첨자 발표 : 2027.03.23.(화) 08:00 문자 발송';
  assert.deepEqual(await scheduleOf([service, inProse], { winnerAnnounce: WINNERS }), [
    'winnerAnnounce 2027-03-23',
  ]);
});

test('keeps an online and an in-person contract apart', async () => {
  const rows = [
    ['당첨자 발표', '계약체결', '<'],
    ['^', '전자', '현장'],
    ['3.23(화)', '4.5(월)\n~4.6(화)\n(10:00~16:00)', '4.7(수)\n10시~15시\n(12시∼13시 제외)'],
  ];
  assert.deepEqual(await contractOf(table(rows)), [
    'contract online 2027-04-05~2027-04-06 10:00-16:00',
    'contract inPerson 2027-04-07 10:00-15:00 lunch 12:00-13:00',
  ]);
});

const DATES = '2027.04.05.(월) ~ 2027.04.07.(수)';
const STATED = 'contract 2027-04-05~2027-04-07 10:00-16:00';
const CONTRACT_HEADING = '■ 계약 체결 일정 및 장소';

for (const [name, blocks, expected = STATED] of [
  [
    'under a label in its cell',
    [
      table([
        ['당첨자 발표', '계약 체결'],
        ['• 일시 : 2027.03.23.(화)', `• 일시\n- ${DATES}\n(3일간, 10:00~16:00)`],
      ]),
    ],
  ],
  [
    'in the next cell',
    [
      CONTRACT_HEADING,
      table([
        ['구분', '일자', '시간'],
        ['정당 당첨자', DATES, '10:00~16:00'],
      ]),
    ],
  ],
  [
    'in a row that names a supply',
    [
      CONTRACT_HEADING,
      table([
        ['구분', '일시 및 장소'],
        ['특별공급 및 일반공급 당첨자', `${DATES}\n10:00~16:00`],
      ]),
    ],
  ],
  [
    'after a show house’s name',
    [
      table([
        ['구분', '당첨자 발표', '계약체결'],
        ['일정', '2027.03.23.(화)', DATES.replace('~', '\n~')],
        ['방법', '개별 조회', '가람 센트럴 견본주택\n(10:00~16:00)'],
      ]),
    ],
  ],
  [
    'on a later line',
    [CONTRACT_HEADING, `- 일자 : ${DATES}`, '- 장소 : 견본주택', '- 시간 : 오전 10시 ~ 오후 4시'],
  ],
  [
    'in a note',
    [
      table([
        ['구분', '계약기간'],
        ['당첨자', DATES],
      ]),
      '※ 계약시간 : 10:00~16:00',
    ],
  ],
  [
    'in a sentence',
    ['※ 지정 계약기간(’27.04.05.~04.07.) 및 시간(10:00~16:00) 내 방문하여야 합니다.'],
  ],
  [
    'day by day',
    [
      table([
        ['구분', '계약일시'],
        ...['5(월)', '6(화)', '7(수)'].map((day, at) => [
          `10${at + 1}동`,
          `2027.4.${day} 10:00~16:00`,
        ]),
      ]),
    ],
  ],
  [
    'with lunch in a note',
    [`○ 계약기간 : ${DATES} 10:00~16:00`, '○ 장소 : 본사 1층', '※ 점심시간(12:00~13:00) 제외'],
    `${STATED} lunch 12:00-13:00`,
  ],
  [
    'beside the reserves’',
    [
      table([
        ['구분', '계약기간'],
        ['당첨자', `${DATES} 10:00~16:00`],
        ['예비입주자', `${DATES} 16:00~18:00`],
      ]),
    ],
  ],
  [
    'beside an options contract',
    [
      `■ 계약일시 : ${DATES} 10:00~16:00`,
      heading('9. 추가 선택품목'),
      `■ 계약일시 : ${DATES} 11:00~15:00`,
    ],
  ],
]) {
  test(`reads contract hours ${name}`, async () => {
    assert.deepEqual(await contractOf(...blocks), [expected]);
  });
}

for (const [name, ...blocks] of [
  ['to be announced', `■ 계약체결 : ${DATES} 시간 및 장소 추후 별도 공지 예정`],
  [
    'that disagree',
    `■ 계약기간 : ${DATES} 10:00~16:00`,
    `※ 계약기간(${DATES} 10:00~17:00)을 지켜야 합니다.`,
  ],
  ['that differ on the first day', `■ 계약기간 : ${DATES} 10:00~17:00 (첫날은 14:00까지)`],
  ['of a help desk', `■ 계약기간 : ${DATES}`, '- 문의 : 콜센터 (평일 09:00~18:00)'],
  [
    'for checking a payment',
    `■ 계약기간 : ${DATES}`,
    '※ 계약기간 중 입금 확인은 은행 업무시간(09:00~16:00)에 합니다.',
  ],
  ['beside a wrong weekday', '■ 계약기간 : 2027.04.05.(화) ~ 2027.04.07.(수) 10:00~16:00'],
  ['that close before they open', `■ 계약기간 : ${DATES} 10:00~4:00`],
  ['of an open house', `■ 견본주택 관람기간 : ${DATES} 10:00~16:00`],
  [
    'split by morning and afternoon',
    table([
      ['구분', '계약일시'],
      ['101동', `${DATES} 10:00~12:00`],
      ['102동', `${DATES} 13:00~16:00`],
    ]),
  ],
]) {
  test(`states no contract hours ${name}`, async () => {
    assert.deepEqual(await contractOf(...blocks), ['contract 2027-04-05~2027-04-07']);
  });
}

test('documents checked before the contract are the document period', async () => {
  const schedule = await scheduleOf([
    '■ 당첨자 발표 : 2027.03.23.(화)',
    `■ 계약기간 : ${DATES}`,
    '■ 계약체결 전 자격확인 서류제출',
    '- 일시 : 2027.03.25.(목)~2027.03.28.(일,공휴일) (4일간, 10:00~17:00)',
    '■ 예비입주자 서류제출',
    '- 일시 : 2027.03.29.(월)~2027.03.30.(화) 10:00~16:00',
  ]);
  assert.equal(schedule.at(-1), 'documents 2027-03-25~2027-03-28 10:00-17:00');
});

test('a table keeps its headers across a page break, and the page is the hours’ own', async () => {
  const findings = await findingsIn([
    [
      OPENING,
      table([
        ['단지', '신청접수', '당첨자 발표'],
        ['가람', '2027.03.15(월) 10:00~16:00', '2027.07.01(목)'],
      ]),
    ],
    [table([['나루', '2027.03.16(화) 10:00∼24:00', '2027.07.02(금) 17:00 이후']])],
  ]);
  const periods = applyFindings(
    knownDates({ priority1: '2027-03-16', winnerAnnounce: '2027-07-02' }),
    findings,
  );
  assert.deepEqual(periods.map(described), [
    'priority1 2027-03-16 10:00-24:00',
    'winnerAnnounce 2027-07-02 17:00',
  ]);
  assert.deepEqual(
    periods.map(({ page }) => page),
    [2, 2],
  );
});
