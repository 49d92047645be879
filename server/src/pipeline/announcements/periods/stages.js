// Decides which stage a printed period belongs to, from its label, its table's headers and the
// headings above it, in that order.
import {
  channelsIn,
  endsAsLabel,
  isOnlyForReserves,
  isPlain,
  namesApplication,
  namesOtherMatter,
  namesSideDeal,
  stagesIn,
} from './labels.js';

const ANNOUNCEMENTS = ['winnerAnnounce', 'shortlist'];
/** After a lone date, these make it a deadline or a reference day. */
const DEADLINE = /^[\s.)\]]*(?:까지|부터|이[전내]|전까지|현재|기준|의? ?우체국|소인|~)/;
const IN_A_SENTENCE = /^[ .)\]]*(?!예정|시간)[가-힣「『]/;

export const isAnnouncement = (stage) => ANNOUNCEMENTS.includes(stage);

function stagesUnder(headings, isApplication) {
  const heading = headings.find((each) => !isPlain(each)) ?? '';
  const stages = stagesIn(heading);
  if (isApplication) {
    const isDocuments = stages.join() === 'documents' && !/청약|신청/.test(heading);
    if (isDocuments) return stages;
    return namesOtherMatter(heading) && !namesApplication(heading) ? [] : ['application'];
  }
  if (stages.length) return stages.length === 1 ? stages : [];
  const isUnderApplication = namesApplication(heading) && endsAsLabel(heading);
  return isUnderApplication && !namesOtherMatter(heading) ? ['application'] : [];
}

function namedStages({ label, headers, headings, hours }) {
  if (namesOtherMatter(label) && !isAnnouncement(stagesIn(label).at(-1))) return [];
  if (!isPlain(label) && !endsAsLabel(label)) return [];
  const own = stagesIn(label).slice(-1);
  if (own.length) return own;
  if (!isPlain(label) && !namesApplication(label)) return [];
  for (const header of headers) {
    const stages = stagesIn(header);
    if (namesOtherMatter(header) && !stages.some(isAnnouncement)) return [];
    if (stages.length) return stages.some(isAnnouncement) ? stages.slice(0, 1) : stages;
  }
  const words = [label, ...headers];
  const isApplication = words.some(namesApplication);
  // Any date at all may stand under a heading, so it must be called one, or have hours.
  const isCalledDate = words.some(
    (each) => /(?:일 ?[시정자]?|기 ?[간한]|발 ?표)[^가-힣]*$/.test(each) && isPlain(each),
  );
  return isApplication || isCalledDate || hours ? stagesUnder(headings, isApplication) : [];
}

function suits(stage, { from, to, hours, time, after, label, headers }) {
  if (from === to && !hours && DEADLINE.test(after) && !time) return false;
  if (isAnnouncement(stage)) return from === to && !hours && !/문자|SMS/.test([label, ...headers]);
  if (from === to && !hours && (time || IN_A_SENTENCE.test(after))) return false;
  return stage === 'application' || ![label, ...headers].some(isOnlyForReserves);
}

/** Usually one stage or none. A header such as 서류접수 및 계약체결 gives two. */
export function stagesOf(mention) {
  const { label, headers, headings } = mention;
  if ([label, ...headers, ...headings.slice(0, 2)].some(namesSideDeal)) return [];
  return namedStages(mention).filter((stage) => suits(stage, mention));
}

/** Hours that serve both channels are an application's online hours, and a contract's only ones. */
export function channelOf({ label, after, headers, headings }, stage) {
  if (isAnnouncement(stage)) return null;
  const remark = after.match(/^ *\(([^\d()]*)\)/)?.[1] ?? '';
  const heading = isPlain(label) || stage === 'application' ? headings.slice(0, 1) : [];
  const channels = [label, remark, ...headers, ...heading]
    .map(channelsIn)
    .find((each) => each.length);
  if (channels?.length === 2) return stage === 'application' ? 'online' : null;
  return channels?.[0] ?? null;
}
