import { groupedBy } from '#core';
import { cleanText } from '../facts/cells.js';
import { parseNoticeResult } from './noticeResult.js';
import { RESULT_TABLES } from './tables.js';

// The largest table takes some 55 calls when read whole.
const MOST_NOTICES_READ_SINGLY = 40;

const numberOfNotice = ({ id }) => id.slice('applyhome-'.length);

async function readTable(portal, operation, numbers) {
  const read = (conditions) =>
    portal.odcloudRows(`ApplyhomeInfoCmpetRtSvc/v1/${operation}`, conditions);
  const pages = [];
  if (numbers.length > MOST_NOTICES_READ_SINGLY) pages.push(await read());
  else for (const number of numbers) pages.push(await read({ 'HOUSE_MANAGE_NO::EQ': number }));
  return groupedBy(pages.flat(), (row) => cleanText(row?.HOUSE_MANAGE_NO));
}

/** Each of one feed's notices, with its `result` or the `reason` that it cannot be read. */
export async function readResults(portal, source, notices) {
  const tables = [];
  for (const [operation, readRow] of Object.entries(RESULT_TABLES[source])) {
    tables.push([readRow, await readTable(portal, operation, notices.map(numberOfNotice))]);
  }
  return notices.map((notice) => {
    const own = tables.map(([readRow, rows]) => [readRow, rows.get(numberOfNotice(notice)) ?? []]);
    try {
      return { ...notice, result: parseNoticeResult(own) };
    } catch (error) {
      return { ...notice, reason: error.message };
    }
  });
}
