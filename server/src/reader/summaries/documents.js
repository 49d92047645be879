// The Documents tab: when documents are due, and the lists of what to hand in.
import { distinct, groupedBy } from '#core';
import { SEE_ANNOUNCEMENT, findListedDocuments } from './documentLists.js';
import { quotesToItems, joinedLabel } from './items.js';

const LONGEST_SHARED = 20;
const PERIOD_LABEL = '서류 제출 기간';
const CHANNEL_NAMES = { online: '온라인', inPerson: '현장' };

function periodItem(readings, label) {
  if (new Set(readings.map(({ from, to }) => from + to)).size !== 1) return null;
  const timed = readings.filter(({ hours }) => hours);
  const isAgreed = new Set(timed.map(({ hours }) => hours.open + hours.close)).size === 1;
  const { from, to, hours, page } = isAgreed ? timed[0] : { ...readings[0], hours: null };
  const days = distinct([from, to]).join(' ~ ');
  const daily = hours ? `${days}, ${hours.open}~${hours.close}` : days;
  const value = hours?.continuous ? `${from} ${hours.open} ~ ${to} ${hours.close}` : daily;
  return { label, value, page };
}

/** One period, or one for each channel where their days differ. */
function periodItems(periods) {
  const readings = periods.filter(({ stage }) => stage === 'documents');
  const whole = periodItem(readings, PERIOD_LABEL);
  const byChannel = Object.entries(CHANNEL_NAMES).map(([channel, name]) =>
    periodItem(
      readings.filter((each) => each.channel === channel),
      `${PERIOD_LABEL} (${name})`,
    ),
  );
  if (whole) return [whole];
  return byChannel.includes(null) ? [] : byChannel;
}

/** A list that does not say who hands a document in may say so in the remark beside it. */
function provisoSuffix([{ remark }]) {
  if (!remark) return '';
  return remark === '해당자' ? ' (해당자만)' : ` (조건은 ${SEE_ANNOUNCEMENT})`;
}

function quoteOf({ title, groups, names, who, need, holder, cases, page }) {
  const [first, ...rest] = [...who, need].filter(Boolean);
  const isShared = rest.length > 0 && first.length <= LONGEST_SHARED;
  const saysWho = first || /해당|추가|필수|전원|공통/.test(title);
  return {
    label: joinedLabel([...groups, title, isShared && first]),
    condition: joinedLabel([!isShared && first, ...rest]),
    names: names.join(' / ') + holder + (saysWho ? '' : provisoSuffix(cases)),
    page,
  };
}

/** Documents under one condition share a line. */
function asLines(quotes) {
  const keyOf = (quote) =>
    quote.condition ? `${quote.page} ${quote.label} ${quote.condition}` : quote;
  return Array.from(groupedBy(quotes, keyOf).values(), (same) => {
    const [{ label, condition, page }] = same;
    const names = distinct(same.map((quote) => quote.names)).join(' / ');
    return { label, page, line: condition ? `[${condition}] ${names}` : names };
  });
}

export const documentItems = (nodes, periods) => [
  ...periodItems(periods),
  ...quotesToItems(
    asLines(
      findListedDocuments(nodes)
        .filter(({ isForContractDay }) => !isForContractDay)
        .map(quoteOf),
    ),
  ),
];
