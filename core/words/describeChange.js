import { isPosting } from '../records/index.js';
import { changesBetween } from '../schedule/index.js';
import { kstTime } from '../time/index.js';
import { stageLabel } from './stageLabel.js';

/** "11 Jan – 13 Jan 10:00–17:00 KST". Hours that nobody published are left out. */
function daysAndHours({ format }, segment) {
  const days = format.dayRange(segment.firstDay, segment.lastDay);
  if (segment.hours === 'assumed') return days;
  return `${days} ${format.zoned(isPosting(segment) ? kstTime(segment.start) : format.hours(segment))}`;
}

function changeLine(words, complex, change) {
  const label = stageLabel(words, change.after ?? change.before, complex);
  const [before, after] = [change.before, change.after].map(
    (side) => side && daysAndHours(words, side),
  );
  const key = !before ? 'added' : !after ? 'withdrawn' : before === after ? 'slots' : 'moved';
  return words.t(`message.change.${key}`, { label, before, after });
}

/** What differs between two versions of a starred timeline, as lines. Changes to the past are left out. */
export function describeChange(words, before, after, now) {
  const { status } = after.complex;
  const turned = (value) => status === value && before.complex.status !== value;
  if (turned('cancelled')) return [words.t('message.change.cancelled')];
  const lines = changesBetween(before.items, after.items)
    .filter((change) => change.before?.over > now || change.after?.over > now)
    .map((change) => changeLine(words, after.complex, change));
  return turned('corrected') ? [words.t('message.change.corrected'), ...lines] : lines;
}
