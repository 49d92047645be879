import { distinct, groupedBy } from '#core';
import { requireId, cleanText } from '../facts/cells.js';
import { parseNotice } from '../facts/notice.js';
import { applyhomeFacts } from './facts.js';
import { APPLYHOME_KINDS } from './kinds.js';

const PREFIX = 'applyhome-';
// The whole table of unit types takes 14 calls.
const MOST_NOTICES_READ_SINGLY = 14;

const numberOfNotice = (row) => cleanText(row?.HOUSE_MANAGE_NO);

function applyhomeFeed(kind) {
  const table = (portal, part, conditions) =>
    portal.odcloudRows(
      `ApplyhomeInfoDetailSvc/v1/get${kind.operation}LttotPblanc${part}`,
      conditions,
    );

  async function readByNumber(portal, part, numbers) {
    const rows = [];
    for (const number of numbers) {
      rows.push(...(await table(portal, part, { 'HOUSE_MANAGE_NO::EQ': number })));
    }
    return rows;
  }

  return {
    name: `applyhome-${kind.name}`,
    prefix: PREFIX,
    async *read({ portal, since, wantedKeys }) {
      const rows = wantedKeys
        ? await readByNumber(portal, 'Detail', wantedKeys)
        : await table(portal, 'Detail', { 'RCRIT_PBLANC_DE::GTE': kind.spellDay(since) });
      const numbers = rows.map(numberOfNotice);
      const typeRows =
        numbers.length > MOST_NOTICES_READ_SINGLY
          ? await table(portal, 'Mdl')
          : await readByNumber(portal, 'Mdl', distinct(numbers));
      const types = groupedBy(typeRows, numberOfNotice);
      const notices = Array.from(groupedBy(rows, numberOfNotice), ([number, [row]]) =>
        parseNotice(PREFIX + number, () =>
          applyhomeFacts(kind, row, types.get(requireId(row, 'HOUSE_MANAGE_NO')) ?? []),
        ),
      );
      yield { notices, listedKeys: numbers };
    },
  };
}

export const applyhomeFeeds = APPLYHOME_KINDS.map(applyhomeFeed);
