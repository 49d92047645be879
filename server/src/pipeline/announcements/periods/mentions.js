// Finds each printed period in a run of paragraphs, with the words just before and after it.
import { findPrintedPeriods } from '../../printed/index.js';
import { markerLevel, squeezed } from '../document/text.js';

const LABEL_REACH = 30;
const LONGEST_LABEL_LINE = 24;
const STACKED_LINES = 4;
/** Hours that differ on one of the days cannot be stated as one window. */
const EXCEPTION =
  /(?:마지막 ?날?|마감일|최종일|첫 ?날|[토일]요일|주말|공휴일)[은는]?(?:의 경우)?[ :(]*$/;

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

/** Each is a period with its `label`, the text `after` it, and the paragraph `node` it starts in. */
export function mentionsIn(paragraphs, nearDay) {
  const text = paragraphs.map(asPrinted).join('\n');
  const periods = findPrintedPeriods(text, { nearDay });
  let [place, start] = [0, 0];
  return periods.map(({ index, end, ...period }, at) => {
    while (start + paragraphs[place].text.length < index)
      start += paragraphs[place++].text.length + 1;
    const earlier = periods[at - 1];
    // What trails the period before, on its line, is about that one.
    const from =
      earlier && earlier.end < start ? text.indexOf('\n', earlier.end) + 1 : earlier?.end;
    const after = text.slice(end, Math.min(end + LABEL_REACH, periods[at + 1]?.index ?? Infinity));
    return {
      ...period,
      hours: periods[at + 1] && EXCEPTION.test(after) ? null : period.hours,
      label: labelIn(text.slice(from, index), paragraphs, place),
      after,
      node: paragraphs[place],
      place,
    };
  });
}
