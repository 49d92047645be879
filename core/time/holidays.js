import * as tables from '@hyunbinseo/holidays-kr/all';
import { weekdayOf } from './days.js';

/** The public holiday's Korean name. Null on other days, and in years the almanac lacks. */
export const holidayName = (day) =>
  tables[`y${day.slice(0, 4)}`]?.[day]?.join(', ').replace('1월 1일', '신정') ?? null;

export const isDayOff = (day) => weekdayOf(day) % 6 === 0 || holidayName(day) !== null;
