// An invented announcement for `apartmentRow`'s dates, and the page that links to it.
import { inventedPage, toPdf } from '../../../core/testing/certificates.js';
import { apartmentRow } from './inventedRows.js';

export const PAGE = '/ai/aia/detail.do';
export const FILE = '/ai/aia/getAtchmnfl.do';
export const ASSUMED = 'contract 04-01 10:00 → 04-03 16:00 assumed';
export const statedUntil = (close) => `contract 04-01 09:30 → 04-03 ${close} stated`;

export const announcement = (close, ...more) =>
  Buffer.from(
    toPdf([
      inventedPage([
        { 5: '입주자 모집공고' },
        ...Array(8).fill({
          5: '※ 이 공고문은 시험을 위해 지어낸 것이며 실제 주택과 관계가 없습니다.',
        }),
        null,
        { 5: `■ 계약 체결 : 2030.04.01.(월) ~ 2030.04.03.(수) 09:30~${close}` },
        ...more.flatMap((line) => [null, { 5: line }]),
      ]),
    ]),
  );
export const link = (number, file, label = '모집공고문 보기') =>
  `<a class="b" href="${FILE}?houseManageNo=${number}&amp;pblancNo=${number}&amp;atchmnflSn=${file}">${label}</a>`;

/** Lists `applyhome-1`, whose announcement closes its contracts at 17:00. */
export function offerWithAnnouncement(portal, fields) {
  portal.tables.getAPTLttotPblancDetail = [apartmentRow('1', fields)];
  portal.pages = { [PAGE]: { body: link('1', 1) }, [FILE]: { body: announcement('17:00') } };
}
