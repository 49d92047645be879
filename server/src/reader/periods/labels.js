// What the words beside a date say about it: its stage, its channel, or that it is something else.
import { distinct } from '#core';

export const onlyLetters = (label) => label.replace(/[^가-힣A-Za-z\d]/g, '');

// Each match is used up, so the 서류제출 in 서류제출대상자 발표 does not count as documents too.
const STAGE_WORDS = [
  ['winnerAnnounce', /입주대상자(?:선정)?발표/g],
  ['shortlist', /(?:서류(?:제출|심사|접수)?)?대상자(?:선정|명단)?발표/g],
  ['winnerAnnounce', /(?:당첨|예비자|입주자|임차인|순번)[가-힣]{0,8}?발표|당첨자공고/g],
  ['documents', /(?:자격(?:확인|검증))?서류(?:제출|접수|심사|검수)(?!대상)/g],
  [
    'contract',
    /(?:공급|정당|임대차)?(?<!미)계약(?![금자서]|취소|(?:체결)?시(?![간작])|(?:체결)?(?:이?전(?!자)|후))/g,
  ],
  ['application', /(?:청약(?:신청|접수)|신청접수|청약(?=일|기간))(?![자금서])/g],
];
/** These name an application only where nothing names another stage: documents are 접수 too. */
const APPLICATION_WORDS = /청약|신청|접수|특별공급|일반공급|[123무]순위|임의공급|재공급/g;

/** Dates that belong to no stage. */
const OTHER_MATTERS =
  /공고일|^(?:입주자)?(?:모집)?공고$|입주(?!자|대상)|공개|개방|열람|관람|점검|소명|부적격|보완|추가서류|조회|문자|SMS|취소(?!주택|세대)|변경|납부|입금|환불|문의|상담|콜센터|발급|설치|연습|예약|최초당첨|^(?:\d[차회])?(?:중도금|잔금)|(?:추첨|배정|지정)(?:일[시정자]?)?$/;
/** A stage's label may name the money that is paid with it. */
const PAID_WITH_STAGE =
  /(?<=접수|신청|체결)및(?:계약|(?:청약)?신청|청약)금(?:납부|입금)|^계약금(?:납부|입금)및(?=계약체결)/;
/** Sections whose own 신청 and 계약 are not the home's. */
const SIDE_DEALS = /옵션|선택품목|발코니|에어컨|가전|편의시설|대출|명의|갱신|재계약|분양전환계약/;
/** A title may name the home's contract beside them. */
const MAIN_DEAL = /^(?:아파트|주택)?(?:공급|분양|정당)계약(?:체결)?및/;
const ONLY_FOR_RESERVES = /^(?!.*(?<!예비)당첨자).*예비(?:입주자|당첨자|자|순[번위])/;
/** A correction prints the old schedule beside the new. */
const SUPERSEDED = /^(?:당초|기존|종전|현행|(?:정정|변경|수정)전)(?:공고|일정|내용)*$/;

const ONLINE = /인터넷|온라인|전자|모바일|PC|청약홈|청약Home|청약플러스/i;
const VENUE = '(?:견본주택|모델하우스|홍보관|전시관|갤러리|분양(?:사무[실소]|센터))';
const IN_PERSON = new RegExp(`${VENUE}|현장|방문|서면|창구|은행|주민센터|복지센터|우편`);
const CANNOT_GO_ONLINE = /(?:인터넷|온라인)(?:사용|이용|청약|신청|접수)*[이가]?(?:불가|어려|곤란)/g;
const REFUSED_CHANNEL = /(?:현장|방문|우편|창구)[가-힣]{0,6}?(?:불가|않|없)/g;

const PLAIN_WORDS = new RegExp(
  `${ONLINE.source}|${IN_PERSON.source}|일[시정자]?|날짜|장소|기[간한]|시간|운영|가능|발표|제출|체결|구분|선착순|등기|분양|주택|사업주체|한국부동산원|당사|LH|SH|청약통장|가입|해당지역|기타지역|(?:정당)?당첨자|또는|[및은는내]`,
  'gi',
);

/** The stages that a label names, in its order, and the `rest` of its letters. */
function parsed(label) {
  let rest = onlyLetters(label);
  const found = [];
  for (const [stage, words] of STAGE_WORDS) {
    rest = rest.replace(words, (match, index) => {
      found[index] = stage;
      return ' '.repeat(match.length);
    });
  }
  return { stages: distinct(found.filter(Boolean)), rest };
}

export const stagesIn = (label) => parsed(label).stages;

export const namesApplication = (label) => onlyLetters(label).search(APPLICATION_WORDS) >= 0;

export const namesAnyStage = (label) => stagesIn(label).length > 0 || namesApplication(label);

/** A remark in brackets does not change what a label is about. */
export const namesOtherMatter = (label) =>
  OTHER_MATTERS.test(
    onlyLetters(label.replace(/(?<=[가-힣]\s?)\([^()]*\)/g, '')).replace(PAID_WITH_STAGE, ''),
  );

export const namesSideDeal = (label) =>
  SIDE_DEALS.test(onlyLetters(label)) && !MAIN_DEAL.test(onlyLetters(label));

export const namesFirstCome = (label) => onlyLetters(label).includes('선착순');

export const namesInstalment = (label) => /^(?:\d[차회])?중도금/.test(onlyLetters(label));

/** A title over several matters, such as 주택개방 및 계약 등 주요일정. */
export const listsMatters = (label) => /(?:및|[,·]).* 등(?![가-힣])|주요 ?일정/.test(label);

export const isSuperseded = (label) => SUPERSEDED.test(onlyLetters(label));

export const namesOpeningHours = (label) =>
  new RegExp(`${VENUE}(?:운영|개관|오픈)`).test(onlyLetters(label));

/** The desk at which those who cannot go online apply. */
export const namesDesk = (label) => /(?:현장|방문|창구)(?:접수|청약|신청)/.test(onlyLetters(label));

export const isOnlyForReserves = (label) => ONLY_FOR_RESERVES.test(onlyLetters(label));

/** Whether the label says only "date", "hours" or a channel, and so leaves the stage to others. */
export const isPlain = (label) => !onlyLetters(label).replace(PLAIN_WORDS, '');

/** Whether the label is plain but for naming this stage, as 계약 시간 is for the contract. */
export function saysOnly(stage, label) {
  const { stages, rest } = parsed(label);
  const others = stage === 'application' || stage === 'documents' ? APPLICATION_WORDS : '';
  return (
    stages.every((each) => each === stage) &&
    isPlain(rest.replace(PLAIN_WORDS, '').replace(others, ''))
  );
}

export const namesVenue = (label) => new RegExp(VENUE).test(onlyLetters(label));

/** A show house by its name, such as 가람 센트럴 견본주택. */
export const isVenue = (label) =>
  new RegExp(`^\\D{0,20}${VENUE}(?:방문|현장|접수)*$`).test(onlyLetters(label)) &&
  !namesOtherMatter(label) &&
  !/인터넷|특별공급|고령자|장애인|취약|경우|한하여|한함/.test(onlyLetters(label));

/** Whether running text ends as a label does, so that the date after it is what it names. */
export const endsAsLabel = (label) =>
  /(?:(?:일[시정자]?|기[간한]|시간|발표|접수)(?:[은는내]|및장소)?|(?:제출|체결)은?|신청|청약|계약|공급|순위|지역)$/.test(
    onlyLetters(label.replace(/(?<=[가-힣].*)\([^()]*\)[^가-힣]*$/, '')),
  );

/** `online`, `inPerson`, both or neither. */
export function channelsIn(label) {
  const letters = onlyLetters(label)
    .replace(REFUSED_CHANNEL, '')
    .replace(CANNOT_GO_ONLINE, '방문')
    .replace('방문인터넷', '방문');
  return [ONLINE.test(letters) && 'online', IN_PERSON.test(letters) && 'inPerson'].filter(Boolean);
}
