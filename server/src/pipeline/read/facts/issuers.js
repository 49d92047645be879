const CORPORATIONS = [
  { site: 'lh', host: 'lh.or.kr', name: /토지주택|^LH|NHF/ },
  { site: 'sh', host: 'i-sh.co.kr', name: /서울주택도시|^SH(공사|$)/ },
  { site: 'gh', host: 'gh.or.kr', name: /경기주택도시|^GH(공사|$)/ },
  { site: 'other', name: /주택관리공단/ },
];

export const isUnderHost = (hostname, host) => `.${hostname}`.endsWith(`.${host}`);

/** The housing corporation whose own site this is, if any. */
export function siteOfLink(link) {
  const hostname = link && new URL(link).hostname;
  return CORPORATIONS.find(({ host }) => host && isUnderHost(hostname, host))?.site;
}

/** The site of an issuer that takes its own applications, if it is one. */
export const siteOfIssuer = (issuer) => CORPORATIONS.find(({ name }) => name.test(issuer))?.site;

export const isPublicIssuer = (issuer) =>
  Boolean(siteOfIssuer(issuer)) || /(도시|개발)공사|연금공단/.test(issuer);

/** The id of the LH notice that a link leads to, or null. */
export function lhNoticeIn(link) {
  const panId = siteOfLink(link) === 'lh' && new URL(link).searchParams.get('panId');
  return panId ? `lh-${panId}` : null;
}
