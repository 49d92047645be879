import { parse } from 'node-html-parser';

const MAX_PAGE_BYTES = 2 * 2 ** 20;

/**
 * The announcement's link on a 청약홈 notice page, or null. It must carry the notice's own number.
 * A correction is preferred, and the last of several.
 */
export function findLinkInPage(html, pageUrl, noticeNumber) {
  const links = parse(html)
    .getElementsByTagName('a')
    .map((anchor) => ({ href: anchor.getAttribute('href'), label: anchor.innerHTML }))
    .filter(
      ({ href, label }) =>
        href?.includes('getAtchmnfl.do') && label.includes('공고') && URL.canParse(href, pageUrl),
    )
    .map(({ href, label }) => ({ url: new URL(href, pageUrl), label }))
    .filter(({ url }) =>
      ['houseManageNo', 'pblancNo'].every((name) => url.searchParams.get(name) === noticeNumber),
    );
  return (links.findLast(({ label }) => label.includes('정정')) ?? links[0])?.url.href ?? null;
}

/** The link to a notice's announcement, from its facts or else from its page. */
export async function readAnnouncementLink({ id, facts: { pdf } }, download) {
  if (pdf.file) return pdf.file;
  const { body, url } = await download(pdf.page, MAX_PAGE_BYTES);
  return findLinkInPage(body.toString(), url, id.slice(id.indexOf('-') + 1));
}

/** The addresses to try in turn: 청약홈's main site also serves what its file host does. */
export function withMirror(link) {
  const url = new URL(link);
  if (url.hostname !== 'static.applyhome.co.kr') return [link];
  url.hostname = 'www.applyhome.co.kr';
  return [link, url.href];
}
