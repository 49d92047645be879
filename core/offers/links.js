// Where to apply, and where the result is. 청약홈 has a page for each kind of offer, and the
// complex is chosen there after logging in.
import { UNRANKED_STAGES } from '../records/index.js';

const FRONT_PAGES = {
  applyhome: 'https://www.applyhome.co.kr/',
  lh: 'https://apply.lh.or.kr/',
  sh: 'https://www.i-sh.co.kr/app',
  gh: 'https://apply.gh.or.kr/',
};

const APARTMENTS = 'ap/aph/reqst/selectSubscrtReqstAptMainView.do';
const OFFICETELS = 'ap/apb/reqst/selectSubscrtReqstUOMainView.do';
const SUPPORTED_RENTALS = 'ap/apc/reqst/selectSubscrtReqstPRMainView.do';
const APARTMENT_RESULTS = 'wa/waa/selectAptPrzwinDescList.do';
const OFFICETEL_RESULTS = 'wa/wab/selectOfctlUrbtyPrzwinHouseList.do';

const RANKED = { apply: `${APARTMENTS}?se=01&ty=10`, special: APARTMENTS };

const PATHS = {
  ranked: { ...RANKED, result: APARTMENT_RESULTS },
  convertibleRental: { ...RANKED, result: APARTMENT_RESULTS },
  unranked: { apply: `${APARTMENTS}?se=04&ty=10`, result: APARTMENT_RESULTS },
  random: { apply: `${APARTMENTS}?se=11&ty=10`, result: APARTMENT_RESULTS },
  remaining: { apply: `${APARTMENTS}?se=06&ty=20`, result: APARTMENT_RESULTS },
  officetel: { apply: OFFICETELS, result: OFFICETEL_RESULTS },
  privateRental: { apply: OFFICETELS },
};

/** 공공지원 민간임대 often leaves that out of its name, but its notice's address has the kind. */
const isSupportedRental = ({ offer, name, announcementUrl }) =>
  offer === 'privateRental' &&
  (name.includes('공공지원') || /[?&]houseSecd=03\b/.test(announcementUrl ?? ''));

function applyhomePath(complex, { stage }) {
  if (isSupportedRental(complex)) return SUPPORTED_RENTALS;
  const { apply = '', special = apply } = PATHS[complex.offer] ?? {};
  return stage === 'special' ? special : apply;
}

/** The page on which a window is applied for, or null. `website` is that of the complex's terms. */
export function applyLink(complex, segment, website = null) {
  const { applySite, announcementUrl } = complex;
  const frontPage = FRONT_PAGES[applySite];
  if (applySite === 'applyhome') return frontPage + applyhomePath(complex, segment);
  if (!frontPage) return website ?? announcementUrl;
  // LH takes applications from the notice's own page.
  const ownPage =
    applySite === 'lh' && [announcementUrl, website].find((url) => url?.startsWith(frontPage));
  return ownPage || frontPage;
}

/** The page on which winners are posted, or null. An operator's own link is kept. */
export function resultLink({ offer, resultUrl, announcementUrl }) {
  if (resultUrl !== FRONT_PAGES.applyhome) return resultUrl ?? announcementUrl;
  return resultUrl + (PATHS[offer]?.result ?? '');
}

/** 청약홈 takes only a 공동 or 금융 certificate for these, and none of the simpler kinds. */
export const needsBankCertificate = ({ applySite, offer }) =>
  applySite === 'applyhome' && UNRANKED_STAGES.includes(offer);
