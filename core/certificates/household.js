// 주민등록표 등본: the household's address and members. Relations are to the head.
import { addMonths } from '../time/index.js';
import { ADULT_MONTHS } from '../points/index.js';
import { tableLines } from './lines.js';
import {
  birthDateIn,
  hasResidentNumber,
  readPlace,
  residenceValues,
  startsWithProvince,
  withoutRowNumber,
} from './printedValues.js';

const MOST_MEMBERS = 30;
const ROLES = {
  head: '본인 세대주',
  // Either may be the applicant's own child, or not.
  unclear: '배우자의 세대원',
  spouse: '배우자 처 남편',
  other:
    '동거인 자부 며느리 사위 손자 손녀 외손 조부 조모 장인 장모 시부 시모 형제 자매 누나 언니 오빠 동생 부 모 손 형 제 매',
  child: '자녀 자',
};
const RELATIONS = Object.entries(ROLES).flatMap(([role, words]) =>
  words
    .split(' ')
    .map((word) => ({ role, pattern: new RegExp(`^${[...word].join(' ?')}(?: |$)`) })),
);
const HEAD_WORD = /^(번호|세대주|관계|성명|주민등록번호|등록상태|변동사유|발생일|신고일)/;
const NOT_A_NAME = /^(거주자|재외국민|전입|자녀|.*(등록|변경|합가|분가|정정|구성))$/;

/** The head of the household has a 성명 label too, but no number under it. */
const isMembersHead = (line, index, lines) =>
  line.squeezed.includes('성명') &&
  lines.slice(index, index + 3).some(({ squeezed }) => squeezed.includes('주민등록번호'));
const isEnd = ({ squeezed }) => squeezed.includes('이하여백');

function toMember(lines) {
  // A name can look like a relation (손, 모), so the line with the row's number is tried first.
  const numbered = lines.filter(({ text }) => withoutRowNumber(text) !== text);
  const relationIn = ({ text }) =>
    RELATIONS.find(({ pattern }) => pattern.test(withoutRowNumber(text)));
  const relation = [...numbered, ...lines].map(relationIn).find(Boolean);
  const isStepchild = lines.some(({ squeezed }) => squeezed.includes('배우자의'));
  const words = lines.flatMap(({ text }) =>
    withoutRowNumber(text).replace(relation?.pattern, '').split(/[ (]/),
  );
  return {
    role: relation && !isStepchild ? relation.role : 'unclear',
    hasRelation: Boolean(relation),
    name: words.find((word) => /^[가-힣]{2,6}$/.test(word) && !NOT_A_NAME.test(word)) ?? '',
    numberLine: lines.at(-1).text,
  };
}

/** The number stands under the name, or beside it, so it ends a member. */
function readMembers(pages) {
  const members = [];
  let pending = [];
  for (const line of tableLines(pages, isMembersHead, isEnd)) {
    if (HEAD_WORD.test(line.squeezed) && !hasResidentNumber(line.text)) continue;
    pending.push(line);
    if (!hasResidentNumber(line.text)) continue;
    members.push(toMember(pending));
    pending = [];
  }
  return members.slice(0, MOST_MEMBERS);
}

/** Only minors who are plainly the couple's. None on the register does not mean none at all. */
function childValues(members, parentBirthDate, today) {
  if (members.some(({ role }) => role === 'unclear')) return null;
  const births = members
    .filter(({ role }) => role === 'child')
    .map(({ numberLine }) => birthDateIn(numberLine, today, parentBirthDate));
  if (births.includes(null)) return null;
  const minors = births.filter((day) => addMonths(day, ADULT_MONTHS) > today).sort();
  return minors.length ? { childrenCount: minors.length, youngestBornAt: minors.at(-1) } : null;
}

function memberAnswers(member, members, today) {
  const birthDate = birthDateIn(member.numberLine, today);
  const isOfCouple = member.role === 'head' || member.role === 'spouse';
  return {
    birthDate,
    isHouseholdHead: member.hasRelation ? member.role === 'head' : null,
    // A spouse may be registered elsewhere, so the register never says "no".
    married: (isOfCouple && members.some(({ role }) => role === 'spouse')) || null,
    ...(isOfCouple && childValues(members, birthDate, today)),
  };
}

/** The row marked 현주소, or else the last address. The issuer's name stands above them all. */
function currentAddress(lines) {
  const start = lines.findIndex(({ squeezed }) => /^(번호)?(현)?주소/.test(squeezed));
  if (start < 0) return undefined;
  const addressIn = ({ text }) => withoutRowNumber(text).replace(/^(현 ?)?주 ?소 ?:? ?/, '');
  const marked = lines.findIndex(({ squeezed }) => squeezed.includes('현주소'));
  const end = lines.findIndex((line, index) => index > start && isMembersHead(line, index, lines));
  const candidates =
    marked < 0
      ? lines.slice(start, end < 0 ? undefined : end).reverse()
      : [marked, marked + 1, marked - 1]
          .filter((index) => index >= start)
          .flatMap((index) => lines[index] ?? []);
  return candidates.map(addressIn).find(startsWithProvince);
}

function applicantAmong(members, lines) {
  if (members.length === 1) return 0;
  const line = lines.find(({ squeezed }) => squeezed.includes('신청인'));
  const after = (line?.squeezed ?? '').split(/신청인:?/)[1] ?? '';
  const matches = members.filter(({ name }) => name && after.startsWith(name));
  return matches.length === 1 ? members.indexOf(matches[0]) : null;
}

export function readHousehold(pages, today) {
  const members = readMembers(pages);
  const address = currentAddress(pages.flat());
  return {
    values: { ...(address && residenceValues(readPlace(address))) },
    people: members.map((member) => ({
      name: member.name,
      values: memberAnswers(member, members, today),
    })),
    applicant: applicantAmong(members, pages[0]),
    caveats: ['registerIsPartial'],
  };
}
