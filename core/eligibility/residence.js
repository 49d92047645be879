// Who lives near enough to apply, and on which day (주택공급에 관한 규칙, Art. 4 and 19).
import { remembering } from '../collections.js';
import { NATIONWIDE, REGIONS, RESIDENCE_AUDIENCES } from '../records/index.js';
import { localCity } from '../regions/index.js';
import { MET, SKIPPED, UNMET, UNSURE, reason, toOutcome } from './reasons.js';

const BLOCS = ['서울 인천 경기', '대전 세종 충남', '광주 전남', '대구 경북', '부산 울산 경남'];
const BLOC_OF = Object.fromEntries(
  REGIONS.map((region) => [region, BLOCS.find((bloc) => bloc.includes(region)) ?? region]),
);

/** No feed marks the sites that take the whole country, so their names have to. */
const MAY_BE_NATIONWIDE = /세종|혁신|기업도시|산업단지|산단|도청|내포|도심융합/;

/** A stay this long is taken to meet a residence period that the app could not read. */
const AMPLE_STAY_MONTHS = 36;

export function areaReason({ applicant, complex, day }) {
  const { residenceRegion, residenceSince } = applicant;
  if (complex.region === NATIONWIDE || complex.district === '평택시') return reason('area', MET);
  if (!residenceRegion) return reason('area', SKIPPED);
  if (residenceSince > day) return reason('movedSince', UNSURE);
  if (BLOC_OF[residenceRegion] === BLOC_OF[complex.region]) return reason('area', MET);
  const mayBeOpen = MAY_BE_NATIONWIDE.test(complex.name) || MAY_BE_NATIONWIDE.test(complex.address);
  return reason('area', mayBeOpen || complex.region === '세종' ? UNSURE : UNMET);
}

/** True, false, or null when it cannot be told. */
function hasStayed({ applicant, complex, day }) {
  const months = complex.rules.residenceMonths;
  if (months === 0) return true;
  const stayed = applicant.hasReached('residenceSince', months ?? AMPLE_STAY_MONTHS, day);
  return months === null ? stayed || null : stayed;
}

const cityAt = remembering((region) => remembering((district) => localCity(region, district)));

const complexCity = ({ region, district }) => cityAt(region)(district);

/** True, false, or null when either city is not known. */
function livesInCity({ applicant, complex }) {
  if (applicant.residenceRegion !== complex.region) return false;
  const site = complexCity(complex);
  const home = site === complex.region ? site : applicant.residenceCity;
  return site && home ? site === home : null;
}

function isLocal(context) {
  const isThere = livesInCity(context);
  if (isThere === false) return false;
  const stayed = hasStayed(context);
  return isThere ? stayed : stayed && null;
}

/** No feed gives a 무순위's residence rule, but living in its province meets every one seen. */
export function provinceReason({ applicant: { residenceRegion, residenceSince }, complex, day }) {
  if (complex.region === NATIONWIDE) return reason('province', MET);
  if (!residenceRegion) return reason('province', SKIPPED);
  if (residenceSince > day) return reason('movedSince', UNSURE);
  return reason('province', residenceRegion === complex.region ? MET : UNSURE);
}

/** A 재공급 takes only those who live in the site's own city or county. */
export function localReason(context) {
  const { applicant, complex, day } = context;
  if (!applicant.residenceRegion) return reason('local', SKIPPED);
  if (applicant.residenceSince > day) return reason('movedSince', UNSURE);
  const isThere = livesInCity(context);
  return reason('local', isThere === null && !complexCity(complex) ? UNSURE : toOutcome(isThere));
}

/** The audiences that the user may belong to, given which ones have a window in the stage. */
export function possibleAudiences(context, hasWindowFor) {
  const { applicant, day } = context;
  if (!applicant.residenceRegion || applicant.residenceSince > day) return RESIDENCE_AUDIENCES;
  const local = isLocal(context);
  if (local) return ['local'];
  const inGyeonggi = applicant.residenceRegion === '경기' && hasWindowFor('gyeonggi');
  return [
    local === null && 'local',
    inGyeonggi && 'gyeonggi',
    // The profile has the stay in the city. The stay in the province may be longer.
    !(inGyeonggi && hasStayed(context)) && 'other',
  ].filter(Boolean);
}
