// Invented certificates of invented people. No real one was available.

const WIDTH = 595;
const HEIGHT = 842;
const SIZE = 8;

const widthOf = (text) =>
  [...text].reduce((sum, letter) => sum + (letter < '\x7f' ? 0.5 : 1), 0) * SIZE;

/** A page from lines of `{x: text}`, with x in percent of its width. Null leaves a line empty. */
export const inventedPage = (lines) => ({
  height: HEIGHT,
  pieces: lines.flatMap((line, row) =>
    Object.entries(line ?? {}).map(([x, text]) => ({
      text,
      x: (x * WIDTH) / 100,
      y: 30 + row * 14,
      width: widthOf(text),
      height: SIZE,
    })),
  ),
});

export const END = { 40: '== 이하 여백 ==' };

export const abstractTop = (number = '911017-1234567') => [
  { 5: '문서확인번호 : 1234-5678-9012-3456', 79: '1/1' },
  { 38: '주 민 등 록 표', 62: '이 초본은 개인별 주민등록표의 원본내용과' },
  { 41: '( 초 본 )', 62: '틀림없음을 증명합니다.' },
  { 62: '2027년 01월 05일' },
  { 40: '부산광역시 해운대구청장' },
  { 5: '성명(한자)', 20: '홍길동 ( 洪吉童 )', 55: '주민등록번호', 72: number },
  { 5: '번호', 25: '주 소', 54: '발생일 / 신고일', 80: '세대주및관계' },
  { 56: '변 동 사 유', 80: '등록상태' },
];

/** Rows are `[address, day, reason, head]`. */
export const abstractRows = (rows) =>
  rows.flatMap(([address, day, reason = '전입', head = '홍길동의 본인'], index) => [
    { 6: String(index + 1), 11: address, 54: day, 66: day, 80: head },
    { 11: '101동 101호', 62: reason, 80: '거주자' },
  ]);

export const inventedAbstract = (rows, number) => [
  inventedPage([...abstractTop(number), ...abstractRows(rows), END]),
];

export const ABSTRACT = inventedAbstract([
  ['경기도 수원시 팔달구 가상로 1', '1991-10-20', '출생등록', '홍판서의 자녀'],
  ['서울특별시 마포구 가상로 2', '2018-04-23'],
  ['서울특별시 은평구 가상로 3', '2022-06-10'],
]);

/** Members are `[relation, name, resident number]`. */
export const inventedHousehold = (
  members,
  { applicant = '홍길동', address = '서울특별시 은평구 가상로 3' } = {},
) => [
  inventedPage([
    { 38: '주 민 등 록 표', 62: '이 등본은 세대별 주민등록표의 원본 내용과' },
    { 41: '( 등 본 )', 62: '틀림없음을 증명합니다.' },
    { 62: '담당자 : 성춘향' },
    { 62: `신청인 : ${applicant}` },
    { 40: '부산광역시 해운대구청장' },
    {
      5: '세대주 성명(한자)',
      25: members[0][1],
      55: '세대구성 사유 및 일자',
      78: '전입세대구성 2022-06-10',
    },
    { 25: '주 소', 65: '발생일 / 신고일', 85: '변동사유' },
    { 5: '현주소 :', 14: address, 65: '2022-06-10', 85: '전입' },
    { 40: '== 공 란 ==' },
    { 5: '번호', 12: '세대주 관계', 30: '성명(한자)', 55: '발생일 / 신고일', 85: '변동사유' },
    { 30: '주민등록번호', 55: '등록상태' },
    ...members.flatMap(([relation, name, number], index) => [
      { 6: String(index + 1), 12: relation, 30: name, 55: '2022-06-10 / 2022-06-10', 85: '전입' },
      { 30: number, 55: '거주자' },
    ]),
    END,
  ]),
];

export const FAMILY = [
  ['본인', '홍길동', '911017-1234567'],
  ['배우자', '심청', '930302-2345678'],
  ['자녀', '홍가온', '230809-4******'],
];

export const RANK = [
  inventedPage([
    { 35: '청약통장 순위(가입)확인서' },
    null,
    { 8: '성 명', 25: '홍길동', 52: '생년월일', 70: '1991.10.17' },
    { 8: '주택관리번호', 25: '2027000001', 52: '입주자모집공고일', 70: '2026-12-24' },
    { 8: '가 입 일', 25: '2015-02-03', 52: '순위기산일', 70: '2019년 11월 27일' },
    { 8: '납입인정회차', 25: '83회', 52: '납입인정금액', 70: '15,370,000원' },
  ]),
];

const hex = (text) =>
  [...text].map((letter) => letter.charCodeAt(0).toString(16).padStart(4, '0')).join('');

const FONT = `<</Type/Font/Subtype/Type0/BaseFont/HYSMyeongJo-Medium/Encoding/UniKS-UCS2-H
  /DescendantFonts[<</Type/Font/Subtype/CIDFontType0/BaseFont/HYSMyeongJo-Medium/DW 1000/W[1 95 500]
  /CIDSystemInfo<</Registry(Adobe)/Ordering(Korea1)/Supplement 1>>
  /FontDescriptor<</Type/FontDescriptor/FontName/HYSMyeongJo-Medium/Flags 6>>>>]>>`;
// No password opens this, so a reader has to ask for one.
const LOCK = `/ID[<00><00>]/Encrypt<</Filter/Standard/V 1/R 2/P -4/O<${'ab'.repeat(32)}>/U<${'cd'.repeat(32)}>>>`;

/** The pages as a PDF whose Korean font is not embedded, so that reading it needs the CMaps. */
export function toPdf(pages, { isEncrypted = false } = {}) {
  const kids = pages.map((page, index) => `${4 + 2 * index} 0 R`).join(' ');
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    `<</Type/Pages/Count ${pages.length}/Kids[${kids}]/MediaBox[0 0 ${WIDTH} ${HEIGHT}]>>`,
    FONT,
    ...pages.flatMap(({ pieces }, index) => {
      const shown = pieces.map(
        ({ text, x, y }) => `BT/F ${SIZE} Tf ${x} ${HEIGHT - y} Td<${hex(text)}>Tj ET`,
      );
      const stream = shown.join('\n');
      return [
        `<</Type/Page/Parent 2 0 R/Resources<</Font<</F 3 0 R>>>>/Contents ${5 + 2 * index} 0 R>>`,
        `<</Length ${stream.length}>>stream\n${stream}\nendstream`,
      ];
    }),
  ];
  let file = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(file.length).padStart(10, '0')} 00000 n \n`;
    file += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer<</Size ${objects.length + 1}/Root 1 0 R${isEncrypted ? LOCK : ''}>>`;
  return Uint8Array.from(`${file}${table}${trailer}\nstartxref\n${file.length}\n%%EOF`, (byte) =>
    byte.charCodeAt(0),
  );
}
