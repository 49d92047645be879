// Whether the seller arranges a loan for the instalments.
import { squeezed } from '../document/text.js';
import { namesSideDeal } from '../periods/labels.js';

const LOAN = '중도금(?:집단)?(?:대출|융자)';
const OFFERS = new RegExp(
  [
    '중도금.{0,24}(?:무이자|이자후불제?)[”"’\')]*(?:조건|방식|[으]?로|[이가을를]?적용)(?![이은]?아[니님닙]|되지않|하지않|에상응)',
    '중도금.{0,60}(?:융자|대출)[를을]?알선(?:을|이)?(?:시행|진행|제공)?(?:할예정|합니다|함|예정|가능)',
    `알선(?:한|하는)${LOAN}(?:취급|협약|협의|금융)`,
    `지정(?:한|하는).{0,12}기관.{0,6}${LOAN}(?:신청)?[이을]?(?:가능|받을수있)`,
  ].join('|'),
);
const REFUSES = new RegExp(
  `${LOAN}(?:[을를은는]|에대한)?(?:별도로)?(?:알선|지원|제공|시행)[을은이]?(?:하지않(?:습|으며|으므|음|는다)|되지않(?:습|으며|으므|음)|없(?:습|으며|으므|음)|불가(?:합|하며|하므|함))|^[^가-힣]*(?:본|금회)[가-힣]{2,10}[은는]${LOAN}[이은]?(?:불가(?:합|하며|하므|함)|없(?:습|으며|으므|음))`,
);
const UNDECIDED = new RegExp(`${LOAN}(?:(?!기관|은행|금리|일정).){0,12}미정`);
/** Every announcement warns that some buyers will get no loan. */
const FOR_SOME_BUYERS = /경우|외국인|법인|부적격|미납/;

/** True or false, or null where the announcement is silent, undecided or says both. */
export function findInterimLoan(nodes) {
  const sentences = nodes
    .filter(({ text }) => text?.includes('중도금'))
    .flatMap(({ text }) => squeezed(text).split(/(?<=[다함음]\.)/));
  if (sentences.some((text) => UNDECIDED.test(text))) return null;
  const aboutHome = sentences.filter((text) => !namesSideDeal(text.replace(/대출|명의/g, '')));
  const isOffered = aboutHome.some((text) => OFFERS.test(text));
  const isRefused = aboutHome.some((text) => REFUSES.test(text) && !FOR_SOME_BUYERS.test(text));
  return isOffered === isRefused ? null : isOffered;
}
