// Which of LH's notices to read now. Each costs a call to two services, and only what the list
// shows of it can be seen to change without them.
import { HOUR, addDays, kstDay, kstInstant } from '#core';
import { cleanText } from '../facts/cells.js';
import { describeListEntry, parseLhState } from './facts.js';

// Of each service's 10,000 calls, 4,400 are let out through the day: most while LH's offices work.
const CALLS = { atMidnight: 300, perOfficeHour: 290, perOtherHour: 50 };
const OFFICE_HOURS = { from: 7, to: 19 };
// A timer reads 84 times a day, and what one run leaves over is not for the next to burn.
const MOST_ON_TIMER = 45;
// However much was spent, as on the first day, the nearest deadlines are still watched.
const FEWEST = 5;
const CLOSES_SOON_DAYS = 3;
const SHARE_FOR_CLOSING = 2 / 3;

export const keyOf = (row) => cleanText(row?.PAN_ID);

/** How many notices may be read again at `now`, when the day has taken `callsToday`. */
export function countRereads({ now, callsToday, isScheduled }) {
  const hours = (now - kstInstant(kstDay(now))) / HOUR;
  const officeHours = Math.max(0, Math.min(hours, OFFICE_HOURS.to) - OFFICE_HOURS.from);
  const allowed =
    CALLS.atMidnight +
    officeHours * CALLS.perOfficeHour +
    (hours - officeHours) * CALLS.perOtherHour;
  const left = Math.max(FEWEST, Math.floor(allowed - callsToday));
  return isScheduled ? Math.min(left, MOST_ON_TIMER) : left;
}

function isNews(row, notice) {
  if (!notice?.listed || notice.state !== parseLhState(row)) return true;
  // An earlier release kept no list entry, and its facts lack the terms.
  return notice.listEntry ? notice.listEntry !== describeListEntry(row) : notice.isLive;
}

/**
 * The new and changed rows, newest first. Then up to `rereads` of the live ones, or of all with
 * `includesEnded`: those that close soon before the rest, and the longest unread first.
 */
export function chooseDueRows(rows, { stored, now, rereads, includesEnded }) {
  const noticeOf = (row) => stored.get(keyOf(row));
  const news = rows
    .filter((row) => isNews(row, noticeOf(row)))
    .sort((a, b) => cleanText(b.PAN_NT_ST_DT).localeCompare(cleanText(a.PAN_NT_ST_DT)));
  const known = rows
    .filter((row) => !isNews(row, noticeOf(row)) && (includesEnded || noticeOf(row).isLive))
    .sort((a, b) => noticeOf(a).lastReadAt - noticeOf(b).lastReadAt);

  const today = kstDay(now);
  const soon = addDays(today, CLOSES_SOON_DAYS);
  const closing = known
    .filter((row) => noticeOf(row).closingDays.some((day) => today <= day && day <= soon))
    .slice(0, Math.ceil(rereads * SHARE_FOR_CLOSING));
  return [...news, ...[...new Set([...closing, ...known])].slice(0, rereads)];
}
