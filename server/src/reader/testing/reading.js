import * as v from 'valibot';
import { extractFindings } from '../extractFindings.js';
import { LIMITS } from '../limits.js';
import { readDrawings } from '../page/readDrawings.js';
import { FindingsSchema } from '../schema.js';
import { wrapped, writePdf } from './inventedPdf.js';

/** An invented PDF's findings, read on this thread to spare each test a worker's start. */
export const findingsIn = async (pages, options) =>
  v.parse(
    FindingsSchema,
    extractFindings(await readDrawings(new Uint8Array(writePdf(pages, options)), LIMITS.pages)),
  );

const PROSE = '이 공고문은 시험에 쓰려고 지어낸 것이며 실제로 공급하는 주택과는 관계가 없습니다.';

/** The same, with enough prose around the pages to set the body's type size. */
export const findingsAmidProse = (...pages) =>
  findingsIn(pages.map((page, at) => (at ? [...page, PROSE] : [PROSE, ...page])));

const SALE_OPENING = '■ 나래 센트럴의 공급금액과 공급계약을 다음과 같이 안내합니다.';

/** The findings of a sale's page, whose long sentences wrap. */
export const findingsInSale = (...blocks) =>
  findingsIn([
    [
      SALE_OPENING,
      ...blocks.flatMap((block) => (typeof block === 'string' ? wrapped(block) : block)),
    ],
  ]);

/** Names a test by its blocks. */
export const nameOf = (...blocks) =>
  blocks
    .map((block) => block.rows?.flat().join(' | ') ?? block.text ?? block)
    .join(' ')
    .replaceAll('\n', ' ');

/** One summary tab's items, each on a line. */
export const tabIn = async (category, ...pages) =>
  (await findingsAmidProse(...pages)).summaries
    .find((summary) => summary.category === category)
    ?.items.map(({ label, value }) => `${label} => ${value}`);

/** A period on one line, such as `contract online 2026-12-15~2026-12-16 10:00-16:00`. */
export function described({ stage, channel, from, to, hours, time, shortlist }) {
  const window = hours && `${hours.open}${hours.continuous ? '→' : '-'}${hours.close}`;
  return [
    stage,
    channel,
    to && to !== from ? `${from}~${to}` : from,
    window ?? time,
    hours?.lunch && `lunch ${hours.lunch.start}-${hours.lunch.end}`,
    shortlist && ['shortlist', shortlist.day, shortlist.time].filter(Boolean).join(' '),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Periods with dates only, from `{stage: 'from~to'}`. */
export const knownDates = (dates) =>
  Object.entries(dates).flatMap(([stage, ranges]) =>
    [ranges].flat().map((range) => {
      const [from, to = from] = range.split('~');
      return { stage, from, to };
    }),
  );
