// Decides which stage a printed period belongs to, from its label, its table's headers and the
// headings above it, in that order.
import { isPosting } from '#core';
import {
  channelsIn,
  endsAsLabel,
  isPlain,
  isSuperseded,
  listsMatters,
  namesApplication,
  namesFirstCome,
  namesInstalment,
  namesOtherMatter,
  namesSideDeal,
  stagesIn,
} from './labels.js';

/** After a lone date, these make it a deadline or a reference day. */
const DEADLINE = /^[\s.)\]]*(?:까지|부터|이[전내]|전까지|현재|기준|의? ?우체국|소인|시행|개정|~)/;
const IN_A_SENTENCE = /^[ .)\]]*(?!예정|시간)[가-힣「『]|^\s*이후/;
const CALLED_A_DATE = /(?:일 ?[시정자]?|기 ?[간한]|발 ?표)(?: ?및 ?(?:장소|시간))?[^가-힣]*$/;
/** Those found ineligible hand in documents on days of their own. */
const APPEAL = /소명|보완/;
const TEXT_MESSAGE = /문자|SMS|메시지|알림/;

export const isPostingStage = (stage) => isPosting({ stage });

/** The 08:00 text message is not the posting. */
export const isAboutTextMessage = ({ label, after, headers }) =>
  [label, ...headers, after.split(/[\n※]/)[0].slice(0, 14)].some((each) => TEXT_MESSAGE.test(each));

function stagesUnder(headings, words) {
  const heading = headings.find((each) => !isPlain(each) || stagesIn(each).length) ?? '';
  const stages = stagesIn(heading);
  if (words.some(namesApplication)) {
    // 특별공급 heads rows in every stage's table, and 접수 in the documents' too.
    const verbs =
      stages.join() === 'documents' ? /청약|신청(?!대상|자)/ : /청약|신청(?!대상|자)|접수/;
    if (stages.length && ![heading, ...words].some((each) => verbs.test(each))) {
      return stages.length === 1 ? stages : [];
    }
    return namesOtherMatter(heading) && !namesApplication(heading) ? [] : ['application'];
  }
  if (namesOtherMatter(heading) && !stages.some(isPostingStage)) return [];
  if (listsMatters(heading) && !words.every(isPlain)) return [];
  if (stages.length) return stages.length === 1 ? stages : [];
  return namesApplication(heading) && endsAsLabel(heading) ? ['application'] : [];
}

/** Null where the header leaves it to the next, as a title over the whole schedule does. */
function stagesHeadedBy(header) {
  const stages = stagesIn(header);
  if (stages.some(isPostingStage) && !stages.includes('application')) return stages.slice(0, 1);
  if (namesOtherMatter(header)) return [];
  const isTitle =
    stages.length > 1 ? stages.includes('application') : /청약.*(?:및|[,·]).*계약/s.test(header);
  return stages.length && !isTitle ? stages : null;
}

/** Whether a header, alone, says that what stands under it belongs to no stage. */
export const headsOtherMatter = (header) =>
  namesSideDeal(header) ||
  namesFirstCome(header) ||
  isSuperseded(header) ||
  stagesHeadedBy(header)?.length === 0;

function namedStages({ label, headers, headings, hours, isAmongStages }) {
  const own = stagesIn(label).slice(-1);
  if (namesOtherMatter(label) && !own.some(isPostingStage)) return [];
  if (!isPlain(label) && !endsAsLabel(label)) return [];
  if (own.length) return own;
  if (!isPlain(label) && !namesApplication(label)) return [];
  const headed = headers.map(stagesHeadedBy).find(Boolean);
  if (headed) return headed;
  const words = [label, ...headers];
  const isApplication = words.some(namesApplication);
  if (isApplication && isAmongStages) return ['application'];
  // Any date at all may stand under a heading, so it must be called one, or have hours.
  const isCalledDate = words.some((each) => CALLED_A_DATE.test(each) && isPlain(each));
  return isApplication || isCalledDate || hours ? stagesUnder(headings, words) : [];
}

function suits(stage, mention) {
  const {
    from,
    to,
    hours,
    time,
    after,
    headings: [heading = ''],
  } = mention;
  if (stage === 'documents' && APPEAL.test(heading) && !stagesIn(heading).length) return false;
  const isLoneDate = from === to && !hours;
  if (isLoneDate && !time && DEADLINE.test(after)) return false;
  if (isPostingStage(stage)) return isLoneDate && !(time && isAboutTextMessage(mention));
  return !isLoneDate || (!time && !IN_A_SENTENCE.test(after));
}

/** Usually one stage or none. A header such as 서류접수 및 계약체결 gives two. */
export function decideStages(mention) {
  const { label, headers, headings } = mention;
  if ([label, ...headers, ...headings].some(namesSideDeal)) return [];
  if (headers.some(namesInstalment)) return [];
  if ([...headers, ...headings.slice(0, 1)].some(isSuperseded)) return [];
  return namedStages(mention).filter((stage) => suits(stage, mention));
}

/** Hours that serve both channels are an application's online hours, and a contract's only ones. */
export function decideChannel({ label, after, headers, headings, isAmongStages }, stage) {
  if (isPostingStage(stage)) return null;
  const remark = after.match(/^ *\(([^\d()]*)\)/)?.[1] ?? '';
  // A heading over a table of several stages says nothing of any one's channel.
  const isHeaded = !isAmongStages && (isPlain(label) || stage === 'application');
  const heading = isHeaded ? headings.slice(0, 1) : [];
  const channels = [label, remark, ...headers, ...heading]
    .map(channelsIn)
    .find((each) => each.length);
  if (channels?.length === 2) return stage === 'application' ? 'online' : null;
  return channels?.[0] ?? null;
}
