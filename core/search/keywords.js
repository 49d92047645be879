// What a complex is found by besides its name, in the words that applicants type.
import { distinct, remembering } from '../collections.js';
import { regionSpellings } from '../regions/index.js';
import { FORMER_DISTRICTS } from '../regions/reforms.js';
import placeNames from '../words/strings/place.js';
import { fold } from './hangulPattern.js';

/** 전남광주통합특별시 counts only once it is being typed, or 광주 would find all of 전남. */
const MERGED_START = '전남광';

const FAMILY = '무순위청약 줍줍 잔여세대 unranked';

// By housing type, offer, supply type or household. A word is found by any part of it.
const KIND_WORDS = {
  privateApt: '민간분양 민영아파트 private apartment',
  publicApt: '공공분양 공공아파트 public apartment',
  officetel: '오피스텔 officetel',
  urbanHousing: '도시형생활주택 urban housing',
  privateRental: '민간임대주택 private rental',
  publicRental: '공공임대주택 public rental',
  happyHousing: '행복주택 공공임대주택 happy housing rental',
  newlywed: '신혼부부 신혼특공 특별공급 newlyweds',
  firstTime: '생애최초특공 생초 특별공급 firsttime',
  multiChild: '다자녀특공 특별공급 multichild',
  newborn: '신생아특공 특별공급 newborn',
  youth: '청년 youth',
  unranked: FAMILY,
  remaining: `${FAMILY} 불법행위재공급 취소후재공급 remaining`,
  random: `${FAMILY} 임의공급 random`,
};

const DONG = /[가-힣]+\d*[동읍면리가](?![가-힣])/g;

const withoutSpaces = remembering((place) => place.replaceAll(' ', ''));

/** "수원시 영통구" is also 수원영통구, and 검단구 is also the 서구 that it was part of. */
function districtSpellings(region, district) {
  const former = FORMER_DISTRICTS.filter(
    (one) => one.region === region && one.successors.includes(district),
  );
  return distinct([district, district.replace(/시 /, ''), ...former.map(({ name }) => name)]);
}

/** The district under every name that it and its region have had, folded, with spaces between. */
function placeWords(region, district, withMerged) {
  const regions = distinct([...regionSpellings(region), region]).filter(
    (spelling) => withMerged || !spelling.startsWith(MERGED_START),
  );
  const districts = districtSpellings(region, district);
  const names = regions.flatMap((name) => districts.map((own) => name + own));
  return [...names, placeNames.en[region] ?? ''].map(fold).join(' ');
}

const placesOf = remembering((region) =>
  remembering((district) => ({
    usual: placeWords(region, district, false),
    merged: placeWords(region, district, true),
  })),
);

const ownDong = ({ district, dong }) => (dong ? withoutSpaces(district) + withoutSpaces(dong) : '');

/** What a complex is found by, as `createKeywordTest` takes it. */
export const listKeywords = (complex) => ({
  complex,
  places: placesOf(complex.region)(complex.district),
  // A large site lies in several. Picking them out is slow, so it waits until the address matches.
  dongs: `${ownDong(complex)} ${complex.address}`,
  areDongsPicked: false,
});

function holdsDong(pattern, keywords) {
  if (!pattern.test(keywords.dongs)) return false;
  if (keywords.areDongsPicked) return true;
  const { complex } = keywords;
  keywords.dongs = `${ownDong(complex)} ${complex.address.match(DONG) ?? ''}`;
  keywords.areDongsPicked = true;
  return pattern.test(keywords.dongs);
}

const isOfKind = ({ housingType, offer, supplyTypes, households }, kind) =>
  kind === housingType ||
  kind === offer ||
  supplyTypes?.includes(kind) ||
  households?.includes(kind);

/**
 * Whether a complex's keywords hold the `pattern` of one word of the `query`. Each place and kind
 * is tried once, however many complexes share it.
 */
export function createKeywordTest(pattern, query) {
  const spelling = fold(query).includes(MERGED_START) ? 'merged' : 'usual';
  const holdsWord = remembering((words) => pattern.test(words));
  const kinds = Object.keys(KIND_WORDS).filter((kind) => pattern.test(KIND_WORDS[kind]));
  return (keywords) =>
    holdsWord(keywords.places[spelling]) ||
    (kinds.length > 0 && kinds.some((kind) => isOfKind(keywords.complex, kind))) ||
    holdsDong(pattern, keywords);
}
