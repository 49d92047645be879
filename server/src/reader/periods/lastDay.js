// Hours that differ on a period's last day: `10:00~17:00 (마지막 날은 14:00까지)`.
import { addDays, eachDay, weekdayOf } from '#core';
import { WEEKDAYS, findPrintedPeriods } from '../printed/index.js';
import { namesOtherMatter, namesSideDeal } from './labels.js';

const NAMED_DAY = new RegExp(
  String.raw`^(?<lead>(?:(?!\d:)[^]){0,45}?)(?:(?<last>마지막 ?날?|마감일|최종일|종료일)|(?<![가-힣·,/] ?)(?<weekday>[${WEEKDAYS}])요일(?= ?[은는:의\d])|(?<date>(?:\d{2,4} ?[.년] ?)?\d\d? ?[.월] ?\d\d?[.일]? ?\(.\)))`,
);
/** Between the day and its hours, words such as 상담 or 입금 would make them another matter's. */
const PLAIN_WORDS = /^(?:[\s:：,()]|인|에|[은는의]|경우|계약|체결|접수|시간)*$/;
const CLOSES = /^ ?에? ?(?:까지|마감|종료)/;

function isLastDay({ last, weekday, date }, { from, to }) {
  if (last || !from) return Boolean(last);
  if (date) return findPrintedPeriods(date, { nearDay: to })[0]?.from === to;
  return eachDay(from, to).find((day) => WEEKDAYS[weekdayOf(day)] === weekday) === to;
}

/** The last day's `{open, close}`, from the text `after` a period's daily hours, or null. */
export function lastDayHours(period, after) {
  const named = after.match(NAMED_DAY);
  if (!named || !isLastDay(named.groups, period)) return null;
  const { lead, date } = named.groups;
  const isException = !date || /단,? ?$/.test(lead) || /^[은는]/.test(after.slice(named[0].length));
  // A date with hours of its own may as well be another channel's period.
  if (!isException || namesOtherMatter(lead) || namesSideDeal(lead)) return null;
  // The day may be named twice, as in `마지막 날(3.10)은`.
  const rest = after
    .slice(named[0].length)
    .replace(/^(?:인| )*\(?[\d. ]{3,12}(?:\(.\))?\)?(?=[은는])/, '');
  const [own, another] = findPrintedPeriods(rest.split('\n')[0]);
  if (!own || own.from || another || !PLAIN_WORDS.test(rest.slice(0, own.index))) return null;
  if (own.hours) return { open: own.hours.open, close: own.hours.close };
  const { open } = period.hours;
  return CLOSES.test(rest.slice(own.end)) && open < own.time ? { open, close: own.time } : null;
}

/** The days before the last and the last day, as two readings. */
export function splitAtLastDay(reading, { open, close }) {
  const { lunch } = reading.hours;
  const hasLunch = lunch && open < lunch.start && lunch.end < close;
  const hours = { ...reading.hours, open, close, lunch: hasLunch ? lunch : null };
  return [
    { ...reading, to: addDays(reading.to, -1) },
    { ...reading, from: reading.to, hours },
  ];
}
