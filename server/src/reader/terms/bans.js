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

const afterLabel = (text, label) =>
  text.match(new RegExp(`^[^가-힣]*${label}(?:기간)?[:：](.*)`))?.[1];

const NO_BAN = { months: 0, untilRegistration: false };
const OPENS_AS_BAN =
  /^\(?(?:\d|적용|최초|본|당첨|입주자로|해당주택|소유권|전매제한|기간|도과|사용승인|(?:분양)?계약)/;
/** A re-offer's ban ran from the first offer's winner day, and may be over. */
const IS_OVER =
  /도과(?!시|[후전]|[한된](?:후|때|경우)|하[지여기])|(?:제한|기간)[이은]?(?:이미)?(?:경과|만료|종료|해제)(?:[됨)]|되어|되었|하였|$)|현재[는,]?전매(?:에?제한이없|가?가능)/;
const UNTIL_REGISTRATION = /소유권(?:이전)?등기.{0,40}(?:까지|지난것|경과한것|도래한것)/;
const BAN_LENGTH = new RegExp(
  `전매(?:행위)?(?:제한|금지)(?:기간)?[은는이]?\\(?(?:[^.,]{0,30}?부터)?(${LENGTH})|(${LENGTH})(?:간|동안)?(?:분양권)?전매(?:행위)?[가를]?(?:금지|제한|불가|할수없)`,
  'g',
);
const BANNED_UNTIL = /까지.{0,30}전매.{0,20}(?:금지|제한|불가|할수없)/;
const DENIES_BAN =
  /전매(?:행위)?에?제한(?:기간)?(?:및[가-힣]{2,8}?)?[이은을]?(?:없|적용[되받]지않|받지않|대상이아[니닙])/;
/** Breaking the ban has a penalty with years of its own. */
const PENALTY = /위반|적발/;

function banOf(text, lengths) {
  if (IS_OVER.test(text)) return NO_BAN;
  const untilRegistration = UNTIL_REGISTRATION.test(text);
  if (!lengths.length) return untilRegistration ? { months: null, untilRegistration } : null;
  const months = onlyOne(lengths);
  return months && { months, untilRegistration };
}

const RESALE_BAN = {
  label: /^(?:분양권)?전매(?:행위)?제한(?:기간|여부)?$/,
  keyOf: ({ months }) => months,
  inCell(printed) {
    const text = withoutDays(printed);
    if (NONE.test(text)) return lengthsIn(text).length && !IS_OVER.test(text) ? null : NO_BAN;
    if (text.length > LONGEST_CELL || !OPENS_AS_BAN.test(text)) return null;
    return banOf(text, lengthsIn(text));
  },
  inSentence(printed) {
    const labelled = afterLabel(printed, '전매제한');
    if (labelled) return RESALE_BAN.inCell(labelled);
    if (!THIS_OFFER.test(printed) || !printed.includes('전매') || PENALTY.test(printed))
      return null;
    const text = withoutDays(printed);
    const lengths = lengthsMatching(text, BAN_LENGTH);
    if (lengths.length || BANNED_UNTIL.test(text)) return banOf(text, lengths);
    return DENIES_BAN.test(text) || (/전매제한/.test(text) && IS_OVER.test(text)) ? NO_BAN : null;
  },
};

// The 3 years within which one must move in are not the length of the stay.
const DUTY_LENGTH = new RegExp(
  `거주의무(?:기간)?[은는이가]?\\(?(${LENGTH})(?!이내)|(${LENGTH})(?:간의?|의|동안)?(?:거주의무|계속하여(?:해당주택에)?거주)`,
  'g',
);
const DENIES_DUTY = /거주의무(?:기간)?[이가은는를]?(?:없|적용[되받]지않|대상이아[니닙])/;

const inYears = (months) => months && months / 12;

const RESIDENCE_DUTY = {
  label: /^실?거주의무(?:기간|여부)?$/,
  inCell(text) {
    const lengths = lengthsIn(text.replace(/\d년이내/g, ''));
    if (NONE.test(text)) return lengths.length ? null : 0;
    return text.length <= LONGEST_CELL && /^(?:적용\(?)?\d/.test(text)
      ? inYears(onlyOne(lengths))
      : null;
  },
  inSentence(text) {
    const labelled = afterLabel(text, '거주의무');
    if (labelled) return RESIDENCE_DUTY.inCell(labelled);
    if (!THIS_OFFER.test(text) || !text.includes('거주의무')) return null;
    const lengths = lengthsMatching(text, DUTY_LENGTH);
    if (lengths.length) return inYears(onlyOne(lengths));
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
