// Finds each printed period in a run of paragraphs, with the words just before and after it.
import { addDays } from '#core';
import { findPrintedPeriods } from '../printed/index.js';
import { markerLevel, squeezed } from '../document/text.js';
import { columnAt, withWalls } from './columns.js';
import { lastDayHours } from './lastDay.js';

const LABEL_REACH = 30;
const LONGEST_LABEL_LINE = 24;
const STACKED_LINES = 4;
/** Hours that differ on one of the days cannot be stated as one window. */
const EXCEPTION =
  /^[^]{0,45}?(?:마지막 ?날?|마감일|최종일|종료일|첫 ?날|[월화수목금]요일(?=[은는])|[토일]요일|토 ?[·,/] ?일|주말|공휴일|단, ?[\d. ]+\(.\)|\(.\)[은는])(?:\([\d. ]{3,12}(?:\(.\))?\))?(?:(?!제외|포함|휴무)[^\d\n]){0,10}(?:\d\d? ?(?::|시(?!간))|오[전후]|단축)/;
const EXCEPTION_REACH = 80;
/** `old → new`, in a correction. */
const REPLACED = /^[ .)]*[→⇒][ (]*$/;

// A dash that opens a list item would read as "until".
const asPrinted = ({ text }) => text.replace(/^[-–](?= ?\S)/, '•');

/** The short lines stacked above a paragraph, in the same box. `lines` end just above it. */
function stackedLabel(lines, paragraphs, place) {
  const printedLine = (at) => paragraphs[at].lines?.[0];
  const stack = [];
  for (const [above, line] of lines.slice(-STACKED_LINES).reverse().entries()) {
    const [own, other] = [place, place - above - 1].map(printedLine);
    if (own?.frame !== other?.frame || other?.pieces.length > 1 || own?.pieces.length > 1) break;
    if (squeezed(line).length > LONGEST_LABEL_LINE) break;
    stack.unshift(line);
    if (markerLevel(line) >= 0 || line.startsWith('[')) break;
  }
  return stack.join(' ');
}

function labelIn(before, paragraphs, place) {
  const lines = before.split('\n');
  const own = lines.pop();
  if (!/[가-힣A-Za-z]/.test(own)) return stackedLabel(lines, paragraphs, place);
  return own
    .split(/[.。] |[※▪•]/)
    .at(-1)
    .slice(-LABEL_REACH);
}

/**
 * Each is a period with its `label`, the text `after` it, the paragraph `node` and the `column`
 * it starts in, and whether its hours are said to differ on some day, as `varies`. If that is
 * the last day, `lastDay` has its hours.
 */
export function mentionsIn(paragraphs, nearDay) {
  const text = paragraphs.map(asPrinted).join('\n');
  const periods = findPrintedPeriods(withWalls(text, paragraphs), { nearDay });
  let [place, start, label] = [0, 0, ''];
  return periods.flatMap(({ index, end, ...period }, at) => {
    while (start + paragraphs[place].text.length < index)
      start += paragraphs[place++].text.length + 1;
    const earlier = periods[at - 1];
    // What trails the period before, on its line, is about that one.
    const from =
      earlier && earlier.end < start ? text.indexOf('\n', earlier.end) + 1 : earlier?.end;
    const after = text.slice(end, Math.min(end + LABEL_REACH, periods[at + 1]?.index ?? Infinity));
    if (periods[at + 1] && REPLACED.test(after)) return [];
    const isDaily = period.hours?.continuous === false && (!period.from || period.from < period.to);
    const following = text.slice(end, end + EXCEPTION_REACH);
    const lastDay = isDaily ? lastDayHours(period, following) : null;
    const own = labelIn(text.slice(from, index), paragraphs, place);
    // `3.8~3.9 10:00~17:00, 3.10 10:00~14:00` is one period under one label.
    const goesOn =
      !/[가-힣]/.test(own) &&
      earlier?.hours &&
      period.hours &&
      earlier.to &&
      addDays(earlier.to, 1) === period.from;
    label = goesOn ? label : own;
    return {
      ...period,
      varies: isDaily && (Boolean(lastDay) || EXCEPTION.test(following)),
      lastDay,
      label,
      after,
      node: paragraphs[place],
      place,
      lastPlace: place + text.slice(index, end).trimEnd().split('\n').length - 1,
      column: columnAt(paragraphs[place], index - start),
    };
  });
}
