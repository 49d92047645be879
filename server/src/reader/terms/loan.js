// Whether the seller arranges a loan for the instalments.
import { squeezed } from '../document/text.js';
import { namesSideDeal } from '../periods/labels.js';

const LOAN = '중도금(?:집단)?(?:대출|융자)';
const INTEREST_TERMS = '(?:무이자|이자후불제?)[”"’\')]*(?:대출|융자)?';
const NOT_SO = '(?![이은을]?(?:적용)?[이은]?(?:아[니님닙]|없|[되하]지않)|에상응)';
const WILL = '(?:[을이은])?(?:시행|진행|제공|실시)?(?:할예정|합니다|함|예정|가능(?!여부))';
const OFFERS = new RegExp(
  [
    `중도금(?:(?!선납).){0,24}${INTEREST_TERMS}(?:조건|방식|혜택|[으]?로|[이가을를]?(?:적용|시행)|이며|입니다|$)${NOT_SO}`,
    `중도금.{0,60}(?:융자|대출|기관|은행)[를을]?알선${WILL}`,
    `${LOAN}(?:알선)?[을은](?:.{0,20}%(?:범위|이)?내에서)?(?:시행|실시)(?:할예정|합니다|예정)`,
    `${LOAN}이자는.{0,30}(?:사업주체|시행[가-힣]{1,3})가(?:대납|부담)(?:합|하며|하고|함)`,
    `${LOAN}.{0,20}지정(?:한|하는).{0,12}기관과.{0,6}대출(?:약정|계약)을`,
    `${LOAN}[을은].{0,20}%(?:범위|이)?내에서알선${WILL}`,
    `알선(?:한|하는)${LOAN}(?:취급|협약|협의|금융)`,
    `(?:정|알선)(?:한|하는).{0,12}기관.{0,6}${LOAN}(?:신청)?[이을]?(?:가능|받을수있)`,
    `${LOAN}은.{0,12}지정(?:한|하는).{0,12}기관.{0,30}가능(?:합|하며|함)`,
  ].join('|'),
);
const STATED = '(?:습|으며|으므|음|는다|합|하며|하므|하오니|으니|함)';
const REFUSES = new RegExp(
  [
    `${LOAN}(?:[을를은는이]|에대한)?(?:별도로)?(?:알선|지원|제공|시행)(?:계획)?[을은이]?(?:[하되]지(?:않|아니)|없|불가)${STATED}`,
    `^[^가-힣]*(?:본|금회)[가-힣]{2,10}[은는][가-힣]{0,16}?${LOAN}[이은]?(?:불가|없)${STATED}`,
  ].join('|'),
);
const UNDECIDED = new RegExp(`${LOAN}(?:(?!기관|은행|금리|일정|조건|세부).){0,12}미정`);
/** Every announcement warns that some buyers, or some instalments, will get no loan. */
const FOR_SOME =
  /경우|외국인|법인|부적격|미납|주택자|신용|[되하으]면|[자시][는에].{0,2}중도금|\d[회차]/;

/** Loans for options have terms of their own. A clause that only leaves them out comes later. */
const isAboutOption = (text) =>
  namesSideDeal(text.slice(0, text.indexOf('중도금')).replace(/대출|명의/g, ''));

/** True or false, or null where the announcement is silent, undecided or says both. */
export function findInterimLoan(nodes) {
  const sentences = nodes
    .filter(({ text }) => text?.includes('중도금'))
    .flatMap(({ text }) => squeezed(text).split(/(?<=[다함음]\.)/));
  if (sentences.some((text) => UNDECIDED.test(text))) return null;
  const aboutHome = sentences.filter((text) => !isAboutOption(text));
  const isOffered = aboutHome.some((text) => OFFERS.test(text));
  const isRefused = aboutHome.some((text) => REFUSES.test(text) && !FOR_SOME.test(text));
  return isOffered === isRefused ? null : isOffered;
}
