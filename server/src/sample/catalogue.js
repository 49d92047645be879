// The invented notices on offer. Each is tied to a fixed day, so no import moves its dates.
import { addDays, daysBetween, eachDay, findRegion, monthOf, shiftMonth } from '#core';
import { DAILY_NOTICES, WEEKLY_NOTICES } from './templates.js';

const A_MONDAY = '2001-01-01';
const CYCLE_DAYS = 28;
const MONTHS_TO_MOVE_IN = 32;
const WEEKLY = { daysBack: 21, daysAhead: 34, noticeLead: 35 };
const DAILY = { daysBack: 2, daysAhead: 2, noticeLead: 10 };
const NAMES =
  '솔빛채 가람뜰 하늘결 윤슬마루 별하담 늘솔길 다솜누리 여울채 미리내뜰 해오름결 새론담'.split(' ');

const ID_PREFIXES = { lh: 'lh-', myhome: 'myhome-rental-', manual: 'manual-sample-' };

function noticeOn(anchor, template, { serial, turn, noticeLead }) {
  const key = `9${anchor.replaceAll('-', '').slice(2)}${String(serial).padStart(3, '0')}`;
  const prefix = Object.entries(ID_PREFIXES).find(([feed]) => template.feed.startsWith(feed))?.[1];
  const datedRange = (offsets) => [0, -1].map((end) => addDays(anchor, [offsets].flat().at(end)));
  return {
    ...template,
    key,
    id: (prefix ?? 'applyhome-') + key,
    name: template.title.replace('{name}', NAMES[(turn + serial * 3) % NAMES.length]),
    region: findRegion(template.place),
    address: `${template.place} 9999번지 일원`,
    link: `https://example.com/sample/${key}`,
    // No line has this number.
    phone: '02-0000-0000',
    moveInMonth: shiftMonth(monthOf(anchor), template.monthsToMoveIn ?? MONTHS_TO_MOVE_IN),
    noticeDate: addDays(anchor, -noticeLead),
    days: Object.fromEntries(
      Object.entries(template.days).map(([name, offsets]) => [name, datedRange(offsets)]),
    ),
  };
}

function weeklyNoticesOn(day) {
  const number = daysBetween(A_MONDAY, day);
  const turn = Math.floor(number / CYCLE_DAYS);
  return WEEKLY_NOTICES.flatMap((template, index) =>
    number % CYCLE_DAYS === template.week * 7
      ? noticeOn(day, template, { ...WEEKLY, serial: index + 1, turn })
      : [],
  );
}

function dailyNoticeOn(day) {
  const turn = daysBetween(A_MONDAY, day);
  return noticeOn(day, DAILY_NOTICES[turn % DAILY_NOTICES.length], { ...DAILY, serial: 0, turn });
}

/** Every notice from shortly before `since` to some weeks after `today`. `days` holds `[from, to]`. */
export function sampleNotices({ since, today }) {
  const anchorDays = ({ daysBack, daysAhead }) =>
    eachDay(addDays(since, -daysBack), addDays(today, daysAhead));
  return [...anchorDays(WEEKLY).flatMap(weeklyNoticesOn), ...anchorDays(DAILY).map(dailyNoticeOn)];
}
