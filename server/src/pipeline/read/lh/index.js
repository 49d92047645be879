import { groupedBy } from '#core';
import { inBatches } from '../../../batches.js';
import { compactDay, cleanText } from '../facts/cells.js';
import { parseNotice } from '../facts/notice.js';
import { isRetitled } from '../facts/retitled.js';
import { isNoHome, splitTitle } from '../facts/titles.js';
import { PortalError, QuotaError } from '../portal/index.js';
import { chooseDueRows, countRereads, keyOf } from './due.js';
import { lhFacts } from './facts.js';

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
// It is filed under rentals.
const DAYCARE_TYPE = '40';
// The list wants both ends of a range.
const FAR_FUTURE = '20991231';
// The list comes in pages of 100, and is read 72 times a day between the imports.
const MOST_ROWS_BETWEEN_IMPORTS = 2000;
const NOTICES_AT_ONCE = 4;
const NOTICES_PER_YIELD = 100;
const MOST_FAILURES_IN_A_ROW = 8;

const parseTitle = (row) => splitTitle(cleanText(row?.PAN_NM));
const isHome = (row) =>
  cleanText(row?.AIS_TP_CD) !== DAYCARE_TYPE &&
  !isNoHome({ title: cleanText(row?.PAN_NM), kind: cleanText(row?.AIS_TP_CD_NM) });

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
  const corrects = ({ name, isAmendment }) =>
    isAmendment && names.some((each) => each === name || isRetitled(each, name));
  return rows.filter((row) => isWanted(row) || corrects(parseTitle(row)));
}

async function dueRows(rows, { portal, now, from, isScheduled, stored }) {
  const callsToday = await portal.countCalls(DETAIL);
  const rereads = from ? Infinity : countRereads({ now, callsToday, isScheduled });
  return chooseDueRows(rows, { stored, now, rereads, includesEnded: Boolean(from) });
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
  readsSingly: true,
  mostRowsBetweenImports: MOST_ROWS_BETWEEN_IMPORTS,
  async *read(request) {
    const { portal, since, wantedKeys, setAside } = request;
    const list = (await readList(portal, since)).filter(isHome);
    const rows = [...groupedBy(list, keyOf).values()].map(([row]) => row);
    const asideAs = (row) => setAside.find(({ id }) => id === PREFIX + keyOf(row));
    const due = wantedKeys
      ? wantedWithCorrections(rows, wantedKeys)
      : await dueRows(
          rows.filter((row) => !asideAs(row)),
          request,
        );
    const { notices, failure } = yield* readNotices(portal, due);
    yield {
      notices: [...notices, ...rows.flatMap((row) => asideAs(row) ?? [])],
      listedKeys: list.map(keyOf),
    };
    if (failure) throw failure;
  },
};
