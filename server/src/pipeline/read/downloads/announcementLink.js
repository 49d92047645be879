const ANCHOR =
  /<a\s[^<>]{0,500}?href\s*=\s*["']([^"'<>]{1,500})["'][^<>]{0,500}>(.{0,300}?)<\/a>/gis;

/**
 * The announcement's link on a 청약홈 notice page, or null. It must carry the notice's own number.
 * A correction is preferred, and the last of several.
 */
export function pdfLinkIn(html, pageUrl, noticeNumber) {
  const links = [...html.matchAll(ANCHOR)]
    .map(([, href, label]) => ({ href: href.replaceAll('&amp;', '&'), label }))
    .filter(
      ({ href, label }) =>
        href.includes('getAtchmnfl.do') && label.includes('공고') && URL.canParse(href, pageUrl),
    )
    .map(({ href, label }) => ({ url: new URL(href, pageUrl), label }))
    .filter(({ url }) =>
      ['houseManageNo', 'pblancNo'].every((name) => url.searchParams.get(name) === noticeNumber),
    );
  return (links.findLast(({ label }) => label.includes('정정')) ?? links[0])?.url.href ?? null;
}
