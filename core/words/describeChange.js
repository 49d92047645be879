import { distinct } from '../collections.js';
import { isPosting } from '../records/index.js';
import { openDays, spansOn } from '../schedule/index.js';
import { closingTime, kstTime } from '../time/index.js';
import { stageLabel } from './stageLabel.js';

/** "11 Jan – 13 Jan 10:00–17:00". Hours that nobody published are left out. */
function daysAndHours({ format }, segment, namesYear) {
  const { firstDay, lastDay, start, end, daily } = segment;
  const days = format.dayRange(firstDay, lastDay, namesYear);
  if (segment.hours === 'assumed' || segment.isWholeDay) return days;
  if (isPosting(segment) || segment.appointment) return format.zoned(`${days} ${kstTime(start)}`);
  const isSameEachDay =
    firstDay === lastDay || `${daily?.open}–${daily?.close}` === format.hours(segment);
  if (isSameEachDay) return format.zoned(`${days} ${format.hours(segment)}`);
  const [from, to] = [firstDay, lastDay].map((day) => format.dayRange(day, day, namesYear));
  return format.zoned(`${from} ${kstTime(start)} – ${to} ${closingTime(end)}`);
}

/** For a change within the period, such as a new lunch break: the first day that it touches. */
function firstDifferingDay({ t, format }, sides) {
  const hoursOn = (day) =>
    sides.map((side) => spansOn(side, day).map(format.hours).join(', ') || t('schedule.shut'));
  const days = distinct(sides.flatMap(openDays)).sort();
  const day = days.find((one) => distinct(hoursOn(one)).length > 1) ?? days[0];
  return hoursOn(day).map((hours) => `${format.day(day)} ${hours}`);
}

/** One of `changesBetween` as `{label, before, after}`, whose two sides never read the same. */
export function describeMove(words, complex, move) {
  const sides = [move.before, move.after];
  const years = sides.flatMap((side) => (side ? [side.firstDay, side.lastDay] : []));
  const namesYear = distinct(years.map((day) => day.slice(0, 4))).length > 1;
  const outlines = sides.map((side) => side && daysAndHours(words, side, namesYear));
  const [before, after] = outlines[0] === outlines[1] ? firstDifferingDay(words, sides) : outlines;
  // Two windows that became one are told apart by the audiences that they had.
  const named = move.before?.isSplit && !move.after?.isSplit ? move.before : move.after;
  return { label: stageLabel(words, named ?? move.before, complex), before, after };
}

/** `newsSince` as the lines of a notification. */
export function describeNews(words, complex, { status, moves }) {
  const lines = moves.map((move) => {
    const kind = !move.before ? 'added' : move.after ? 'moved' : 'withdrawn';
    return words.t(`message.change.${kind}`, describeMove(words, complex, move));
  });
  return status ? [words.t(`message.change.${status}`), ...lines] : lines;
}
