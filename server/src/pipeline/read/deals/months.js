// Which district-months a sale needs, and which of them are due to be read.
import { daysBetween, dealPeriod, monthOf, retiredCodesCovering, shiftMonth } from '#core';
import { nameOfMonth, servicesFor } from './services.js';

// A sale is reported within 30 days, so recent months grow daily. Older ones only lose the odd deal.
const RECENT_MONTHS = 2;
const OLDER_MONTHS_EVERY_DAYS = 7;

export function monthsUpTo(today) {
  const months = [monthOf(dealPeriod(today).periodStart)];
  while (months.at(-1) < monthOf(today)) months.push(shiftMonth(months.at(-1), 1));
  return months;
}

/** Whether past months move to a district's new code is not known, so both are asked. */
export function monthsNeeded(complex, { codes }, months) {
  const everyCode = [...codes.map((code) => ({ code })), ...retiredCodesCovering(codes)];
  return servicesFor(complex).flatMap((service) =>
    everyCode.flatMap(({ code, retiredIn }) =>
      months
        .filter((month) => !retiredIn || month <= retiredIn)
        .map((month) => ({ service, code, month, isRetired: Boolean(retiredIn) })),
    ),
  );
}

/** By name: the months never read, in the order needed, then those that have waited longest. */
export function dueMonths(needs, stored, today, { isForced }) {
  const firstRecent = shiftMonth(monthOf(today), -RECENT_MONTHS);
  const lastRead = (need) => stored.get(nameOfMonth(need))?.readOn ?? '';
  const isDue = (need) =>
    !lastRead(need) ||
    daysBetween(lastRead(need), today) >= (need.month >= firstRecent ? 1 : OLDER_MONTHS_EVERY_DAYS);
  const due = needs.filter((need) => isForced || isDue(need));
  due.sort((a, b) => lastRead(a).localeCompare(lastRead(b)));
  return new Map(due.map((need) => [nameOfMonth(need), need]));
}
