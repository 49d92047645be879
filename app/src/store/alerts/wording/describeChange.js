import { changesBetween, closingTime, kstTime, windowOf } from '@aptcal/core';

/** "11 Jan – 13 Jan 10:00–17:00 KST". Hours that nobody published are left out. */
function timesOf({ format }, segment) {
  const days = format.dayRange(segment.firstDay, segment.lastDay);
  if (segment.hours === 'assumed') return days;
  const { opens, closes } = windowOf(segment);
  const closing = segment.stage === 'winnerAnnounce' ? '' : `–${closingTime(closes)}`;
  return `${days} ${kstTime(opens)}${closing} KST`;
}

function changeLine(words, complex, change) {
  const label = words.stageLabel(change.after ?? change.before, complex);
  const [before, after] = [change.before, change.after].map((side) => side && timesOf(words, side));
  const key = !before ? 'added' : !after ? 'withdrawn' : before === after ? 'slots' : 'moved';
  return words.t(`alerts.change.${key}`, { label, before, after });
}

/** What differs between two versions of a starred timeline, as lines. Changes to the past are left out. */
export function describeChange(words, before, after, now) {
  const { status } = after.complex;
  const turned = (value) => status === value && before.complex.status !== value;
  if (turned('cancelled')) return [words.t('alerts.change.cancelled')];
  const lines = changesBetween(before.items, after.items)
    .filter((change) => change.before?.over > now || change.after?.over > now)
    .map((change) => changeLine(words, after.complex, change));
  return turned('corrected') ? [words.t('alerts.change.corrected'), ...lines] : lines;
}
