// 전매제한, the ban on selling, and 거주의무, the duty to live in the home.
import { distinct } from '#core';
import { NONE, THIS_OFFER, findStated, findStatedNumber } from '../document/statedValues.js';

const LONGEST_CELL = 140;
const LENGTH = String.raw`(?<![\d.])(?:\d\d?년(?:\d\d?개월)?|\d\d?개월)`;
const DATES = /['‘’]?\d{2,4}[.년]\d\d?[.월]\d\d?[.일]?(?:\([월화수목금토일]\))?/g;

/** An officetel's ban lasts until registration, and a year after completion is only its ceiling. */
const AFTER_COMPLETION = /사용승인일?(?:로?부터|이?후)\d년/g;

const withoutDays = (text) => text.replace(DATES, '').replace(AFTER_COMPLETION, '');

const monthsIn = (length) =>
  12 * (length.match(/(\d+)년/)?.[1] ?? 0) + Number(length.match(/(\d+)개월/)?.[1] ?? 0);

const onlyOne = (values) => (distinct(values).length === 1 ? values[0] : null);

const lengthsIn = (text) => (text.match(new RegExp(LENGTH, 'g')) ?? []).map(monthsIn);

/** The months in whichever group of `pattern` matched. */
const lengthsMatching = (text, pattern) =>
  Array.from(text.matchAll(pattern), ([, ...groups]) => monthsIn(groups.find(Boolean)));

/** Breaking a ban has a penalty with years of its own. */
const withoutPenalty = (text) => text.replace(/(?:위반|적발).*/, '');

const DOES_NOT_APPLY =
  '[이가은는을를]?(?:없|적용[되받]지않|받지않|(?:적용)?대상(?:이아[니닙]|에해당[하되]지않))';
/** `subject`, alone or as the first of two, does not apply, and not just in some case. */
const denialOf = (subject) =>
  new RegExp(
    `(?<!(?:경우|[후시때])에?는?,?(?:분양권)?)${subject}(?:기간)?(?:및[가-힣]{2,8}?)?${DOES_NOT_APPLY}`,
  );

/** A length that is only some homes' or some buyers'. */
const FOR_SOME = new RegExp(
  `(?:(?:특별|일반)공급|㎡|이하|초과|타입|블록)(?:[은는]|의?경우)(${LENGTH})`,
  'g',
);

const NO_BAN = { months: 0, untilRegistration: false };
const OPENS_AS_BAN =
  /^\(?(?:\d|적용|최초|본|당첨|입주자|(?:해당)?주택|소유권|등기|전매제한|기간|도과|사용승인|(?:분양)?계약)/;
const MAY_SELL = /^(?:계약후)?(?:즉시)?전매가능$/;
/** Said of what has happened, unlike 도과 시 or 경과되어야. */
const HAS_HAPPENED = '(?:[됨함).,]|$|[되하]었|하였|(?:되어|하여)(?!야)|[된한]상태)';
/** A re-offer's ban ran from the first offer's winner day, and may be over. */
const IS_OVER = new RegExp(
  [
    `도과(?:${HAS_HAPPENED}|로|에따라)`,
    '경과\\(전매가능\\)',
    `(?:제한|기간)(?:\\([^()]*\\))?[이은]?(?:이미)?(?:(?:경과|만료|종료|해제)${HAS_HAPPENED}|지(?:나(?![야면기지고서])|났|남))`,
    '현재[는,]?전매(?:에?제한이?없|가?가능)',
  ].join('|'),
);
const UNTIL_REGISTRATION =
  /소유권(?:이전)?등기.{0,40}(?:까지|지난것|경과한것|도래한것)|^(?:소유권(?:이전)?)?등기[일시]?(?:까지)?$/;
const BAN_LENGTH = new RegExp(
  [
    `전매(?:행위)?(?:제한|금지)(?:기간)?[은는이]?\\(?(?:[^.,]{0,30}?부터)?(${LENGTH})`,
    `(?<!입주(?:개시)?전)(${LENGTH})(?:\\([^()]*\\))?(?:간|동안|까지|이내에)?[은는]?(?:분양권)?전매(?:행위)?[가를]?(?:금지|제한|불가|할수없)`,
    `(${LENGTH})간?의전매제한(?:기간)?[이을]적용`,
    `부터(${LENGTH})이?(?:지난|경과한?|이)?후에?전매가?(?:가능|할수있)`,
  ].join('|'),
  'g',
);
const BANNED_UNTIL = /까지.{0,30}전매.{0,20}(?:금지|제한|불가|할수없)/;
const DENIES_BAN = denialOf('전매(?:행위)?에?제한');

/** What follows a condition has not happened yet. */
const isOver = (text) =>
  IS_OVER.test(text.replace(/(?:등기|완료|납부|완납)(?:시|후|하면|[한된](?:때|경우)).*/, ''));

function banOf(text, lengths) {
  if (isOver(text)) return NO_BAN;
  const untilRegistration = UNTIL_REGISTRATION.test(text);
  // A length that was not understood may be the ban's own.
  if (!lengths.length)
    return untilRegistration && !lengthsIn(text).length
      ? { months: null, untilRegistration }
      : null;
  const months = onlyOne([...lengths, ...lengthsMatching(text, FOR_SOME)]);
  return months && { months, untilRegistration };
}

const RESALE_BAN = {
  label: /^(?:분양권)?전매(?:행위)?(?:제한|금지)(?:기간|여부)?$/,
  keyOf: ({ months }) => months,
  inCell(printed) {
    const text = withoutPenalty(withoutDays(printed));
    if (MAY_SELL.test(text)) return NO_BAN;
    if (NONE.test(text))
      return lengthsIn(text).length && !/[도경]과|만료|지[나났남]/.test(text) ? null : NO_BAN;
    if (text.length > LONGEST_CELL || !OPENS_AS_BAN.test(text)) return null;
    return banOf(text, lengthsIn(text));
  },
  inSentence(printed) {
    if (!printed.includes('전매') || !THIS_OFFER.test(printed)) return null;
    const text = withoutPenalty(withoutDays(printed));
    const lengths = lengthsMatching(text, BAN_LENGTH);
    if (lengths.length || BANNED_UNTIL.test(text)) return banOf(text, lengths);
    return DENIES_BAN.test(text) || (/전매제한/.test(text) && isOver(text)) ? NO_BAN : null;
  },
};

// The 3 years within which one must move in are not the length of the stay.
const DUTY_LENGTH = new RegExp(
  [
    `거주의무(?:기간)?[은는이가]?\\(?(?:[^.,\\d]{0,14}?부터)?(${LENGTH})(?!이?내|(?:간|동안|까지)?유예)`,
    `(${LENGTH})(?:간의?|의|동안)?(?:거주의무|계속하여(?:해당주택에)?거주|해당주택에(?:계속)?거주하여야)`,
  ].join('|'),
  'g',
);
const NAMES_DUTY = /거주의무|입주가능일/;
const DENIES_DUTY = denialOf('거주의무');

const inYears = (months) => months && months / 12;

const RESIDENCE_DUTY = {
  label: /^(?:실?거주의무|의무거주)(?:기간|여부)?$/,
  inCell(text) {
    const lengths = lengthsIn(withoutPenalty(text).replace(/\d년이?내/g, ''));
    if (NONE.test(text)) return lengths.length ? null : 0;
    return text.length <= LONGEST_CELL && /^(?:\d|(?:최초)?입주(?:가능)?일|거주의무개시)/.test(text)
      ? inYears(onlyOne(lengths))
      : null;
  },
  inSentence(printed) {
    if (!NAMES_DUTY.test(printed) || !THIS_OFFER.test(printed)) return null;
    const text = withoutPenalty(printed);
    const lengths = lengthsMatching(text, DUTY_LENGTH);
    if (lengths.length) return inYears(onlyOne([...lengths, ...lengthsMatching(text, FOR_SOME)]));
    return DENIES_DUTY.test(text) ? 0 : null;
  },
};

export function findResaleBan(nodes) {
  const stated = findStated(nodes, RESALE_BAN);
  // The summary box often leaves out that registration ends the ban.
  const fullest = stated.find(({ value }) => value.untilRegistration) ?? stated[0];
  return fullest ? { ...fullest.value, page: fullest.page } : null;
}

export const findResidenceDuty = (nodes) => findStatedNumber(nodes, RESIDENCE_DUTY, 'years');
