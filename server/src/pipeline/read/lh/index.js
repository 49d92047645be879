import { groupedBy } from '#core';
import { inBatches } from '../../../batches.js';
import { compactDay, cleanText } from '../facts/cells.js';
import { parseNotice } from '../facts/notice.js';
import { splitTitle } from '../facts/titles.js';
import { PortalError, QuotaError } from '../portal/index.js';
import { lhFacts, parseLhState } from './facts.js';

const PREFIX = 'lh-';
const LIST = 'B552555/lhLeaseNoticeInfo1/lhLeaseNoticeInfo1';
const DETAIL = 'B552555/lhLeaseNoticeDtlInfo1/getLeaseNoticeDtlInfo1';
const SUPPLY = 'B552555/lhLeaseNoticeSplInfo1/getLeaseNoticeSplInfo1';
const NOTICE_CODES = [
  'PAN_ID',
  'SPL_INF_TP_CD',
  'CCR_CNNT_SYS_DS_CD',
  'UPP_AIS_TP_CD',
  'AIS_TP_CD',
];

// Sales, rentals, housing welfare and 신혼희망타운. The others are land and shops.
const HOUSING_CATEGORIES = ['05', '06', '13', '39'];
// The list wants both ends of a range.
const FAR_FUTURE = '20991231';
// At one import an hour, this leaves a quarter of the day's 10,000 calls for new notices.
const MOST_REREADS = 300;
const NOTICES_AT_ONCE = 4;
const NOTICES_PER_YIELD = 100;
const MOST_FAILURES_IN_A_ROW = 8;

const keyOf = (row) => cleanText(row?.PAN_ID);
const parseTitle = (row) => splitTitle(cleanText(row?.PAN_NM));

async function readList(portal, since) {
  const rows = [];
  for (const UPP_AIS_TP_CD of HOUSING_CATEGORIES) {
    const range = { PAN_ST_DT: compactDay(since), PAN_ED_DT: FAR_FUTURE };
    rows.push(...(await portal.lhRows(LIST, { UPP_AIS_TP_CD, ...range })));
  }
  return rows;
}

function wantedWithCorrections(rows, wantedKeys) {
  const isWanted = (row) => wantedKeys.includes(keyOf(row));
  const names = rows.filter(isWanted).map((row) => parseTitle(row).name);
  return rows.filter(
    (row) => isWanted(row) || (parseTitle(row).isAmendment && names.includes(parseTitle(row).name)),
  );
}

/** Each notice costs two calls, so: new and changed ones, newest first, then the longest unread. */
function dueRows(rows, { stored, from }) {
  const storedNotice = (row) => stored.get(keyOf(row));
  const isNews = (row) =>
    !storedNotice(row)?.listed || storedNotice(row).state !== parseLhState(row);
  const rereads = rows
    .filter((row) => !isNews(row) && (from || storedNotice(row).isLive))
    .sort((a, b) => storedNotice(a).lastReadAt - storedNotice(b).lastReadAt);
  return [
    ...rows
      .filter(isNews)
      .sort((a, b) => cleanText(b.PAN_NT_ST_DT).localeCompare(cleanText(a.PAN_NT_ST_DT))),
    ...(from ? rereads : rereads.slice(0, MOST_REREADS)),
  ];
}

/** `{notice}`, or the portal's `{error}`: the other notices are still worth reading. */
async function readNotice(portal, row) {
  const codes = Object.fromEntries(
    NOTICE_CODES.map((name) => [name, cleanText(row[name])]).filter(([, code]) => code),
  );
  try {
    const [detail, supply] = [
      await portal.lhBlocks(DETAIL, codes),
      await portal.lhBlocks(SUPPLY, codes),
    ];
    return { notice: parseNotice(PREFIX + keyOf(row), () => lhFacts(row, detail, supply)) };
  } catch (error) {
    if (!(error instanceof PortalError)) throw error;
    return { error };
  }
}

/** Yields each full hundred, and returns the remaining `notices` with the last `failure`. */
async function* readNotices(portal, rows) {
  const notices = [];
  let failure = null;
  let failuresInARow = 0;
  for (const [index, batch] of inBatches(rows, NOTICES_AT_ONCE).entries()) {
    const replies = await Promise.all(batch.map((row) => readNotice(portal, row)));
    notices.push(...replies.flatMap(({ notice }) => notice ?? []));
    for (const { error } of replies) {
      failure = error ?? failure;
      failuresInARow = error ? failuresInARow + 1 : 0;
      if (error instanceof QuotaError || failuresInARow === MOST_FAILURES_IN_A_ROW) {
        return { notices, failure };
      }
    }
    if (((index + 1) * NOTICES_AT_ONCE) % NOTICES_PER_YIELD === 0) {
      yield { notices: notices.splice(0), isPartial: true };
    }
  }
  return { notices, failure };
}

export const lhFeed = {
  name: 'lh',
  prefix: PREFIX,
  async *read({ portal, since, from, stored, wantedKeys }) {
    const list = await readList(portal, since);
    const rows = [...groupedBy(list, keyOf).values()].map(([row]) => row);
    const due = wantedKeys
      ? wantedWithCorrections(rows, wantedKeys)
      : dueRows(rows, { stored, from });
    const { notices, failure } = yield* readNotices(portal, due);
    yield { notices, listedKeys: list.map(keyOf) };
    if (failure) throw failure;
  },
};
