// The groups of applicants that an announcement's passages are for, and which may be the user's.
import { ADULT_MONTHS } from '../points/index.js';
import { toApplicant } from './applicant.js';

/** `청년안심주택` and the like name a programme, and `신생아우선공급` a tier within another group. */
const GROUP_WORDS = {
  newlywed: /신혼|한부모가족계층/,
  firstTime: /생애최초/,
  multiChild: /다자녀/,
  newborn: /신생아특별/,
  parents: /노부모/,
  agency: /기관추천/,
  student: /대학생/,
  youth: /청년(?!안심|주택|매입|전세)/,
  elderly: /고령자/,
  benefit: /주거급여/,
};

export const APPLICANT_GROUPS = Object.keys(GROUP_WORDS);

export function groupsNamedIn(text) {
  const squeezed = text.replace(/\s/g, '');
  return APPLICANT_GROUPS.filter((group) => GROUP_WORDS[group].test(squeezed));
}

/** The groups that the answers point to, the likeliest first. It picks what to read, and judges nothing. */
export function likelyGroups(profile, day) {
  const { hasReached, married, childrenCount, isExpecting, everOwnedHome } = toApplicant(profile);
  const isUnder = (field, years) => hasReached(field, years * 12, day) === false;
  const fits = {
    newlywed: isUnder('marriedAt', 7) || isUnder('youngestBornAt', 7),
    newborn: isUnder('youngestBornAt', 2) || isExpecting,
    multiChild: childrenCount > 1,
    youth:
      married === false && hasReached('birthDate', ADULT_MONTHS, day) && isUnder('birthDate', 40),
    elderly: hasReached('birthDate', 65 * 12, day),
    firstTime: everOwnedHome === false,
  };
  return Object.keys(fits).filter((group) => fits[group]);
}
