import * as tables from '@hyunbinseo/holidays-kr/all';
import { weekdayOf } from './days.js';

/** The public holiday's Korean name. Null on other days, and in years the almanac lacks. */
export const holidayName = (day) =>
  tables[`y${day.slice(0, 4)}`]?.[day]?.join(', ').replace('1월 1일', '신정') ?? null;

export const isDayOff = (day) => weekdayOf(day) % 6 === 0 || holidayName(day) !== null;

/** The almanac gains a year only once the government has published that year's holidays. */
export const LAST_HOLIDAY_YEAR = Math.max(
  ...Object.keys(tables).flatMap((name) => name.match(/^y(\d{4})$/)?.[1] ?? []),
);
