// Splits text into the dates and clock times that it prints. Nothing is checked here.
import { MONTH_MARK, YEAR_MARK } from '#core';
import { CLOSED_REMARK } from './closedDays.js';

/** Same length as the text, so that an index means the same place in both. */
const plain = (text) =>
  text
    .replace(/[！-～]/g, (wide) => wide.normalize('NFKC'))
    .replace(/[∼〜˜⁓]/g, '~')
    .replace(/[‐-―−]/g, '-')
    .replace(/[‘’`´′ʼ]/g, "'")
    .replace(/[․·ㆍ](?= ?\d)/g, '.')
    .replace(/[∶ː]/g, ':')
    .replace(/[\s\u200b]/g, ' ');

export const WEEKDAYS = '일월화수목금토';

const S = ' {0,3}';
const NOT_A_TIME = String.raw`(?!\d|${S}:${S}\d|${S}시(?![가-힣]))`;
const WEEKDAY = String.raw`(?:(?![ (]*${CLOSED_REMARK})${S}\(${S}(?:(?<weekday>[${WEEKDAYS}])(?:요일)?(?:${S}[,/·][ 가-힣]{1,12})?)?${S}\)|${S}(?!${CLOSED_REMARK})(?<spelled>[${WEEKDAYS}])요일)?`;
// Some files draw the weekday before its date, and leave the brackets after it empty.
const EARLY_WEEKDAY = String.raw`(?:(?<![가-힣\d])(?<early>[${WEEKDAYS}])(?=[\d.' ]{5,14}\( *\)))?`;
const DAY_END = String.raw`${NOT_A_TIME}(?:${S}(?:일(?!간)|\.(?!\d(?!\d?:))))?`;

const date = (body) => new RegExp(`${EARLY_WEEKDAY}${body}${DAY_END}${WEEKDAY}`, 'y');

const FORMS = [
  ['date', date(String.raw`(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)`)],
  [
    'date',
    date(
      String.raw`(?:'${S})?(?<year>\d{4}|\d\d)${S}${YEAR_MARK}${S}(?<month>\d\d?)${S}${MONTH_MARK}${S}(?<day>\d\d?)`,
    ),
  ],
  [
    'time',
    new RegExp(
      String.raw`(?:(?<half>오전|오후|낮|밤|[AaPp][Mm])${S})?(?<hour>\d\d?)(?:${S}:${S}(?<minute>\d\d)(?::00(?:\+09:00)?)?(?!\d)(?:시(?!간))?|${S}시(?!간)(?:${S}(?:(?<spokenMinute>\d\d?)${S}분|(?<halfPast>반)(?!드)))?|(?=${S}[~-]${S}\d\d?${S}시(?!간)))(?:${S}(?<latinHalf>[AaPp])[Mm]\b)?`,
      'y',
    ),
  ],
  ['time', /(?<word>정오|자정)/y],
  ['date', date(String.raw`(?<month>\d\d?)${S}[./월]${S}(?<day>\d\d?)`)],
  ['date', date(String.raw`(?<day>\d\d?)(?=${S}(?:일(?!간)|\.?${S}\(${S}[${WEEKDAYS}]${S}\)))`)],
];

const TOKEN_START =
  /(?<!\d)\d|'|오전|오후|정오|자정|(?:[낮밤]|[AaPp][Mm])(?= ?\d)|[일월화수목금토](?=['\d])/g;

function tokenAt(text, index) {
  for (const [kind, form] of FORMS) {
    form.lastIndex = index;
    const match = form.exec(text);
    if (match) return { kind, index, end: form.lastIndex, printed: match[0], ...match.groups };
  }
  return null;
}

/** Each token has the text `before` and `after` it, up to its neighbours. */
export function tokenise(printed) {
  const text = plain(printed);
  const tokens = [];
  TOKEN_START.lastIndex = 0;
  for (let start; (start = TOKEN_START.exec(text));) {
    const token = tokenAt(text, start.index);
    if (!token) continue;
    tokens.push(token);
    TOKEN_START.lastIndex = token.end;
  }
  tokens.forEach((token, at) => {
    token.before = text.slice(tokens[at - 1]?.end ?? 0, token.index);
    token.after = text.slice(token.end, tokens[at + 1]?.index);
  });
  return tokens;
}
