// With no portal key, the same importers read these invented notices.
import { min } from 'drizzle-orm';
import { kstDay } from '#core';
import { notices as storedNotices } from '../db/schema/pipeline.js';
import { applyhomeTables } from './applyhomeRows.js';
import { sampleNotices } from './catalogue.js';
import { sampleDealRows } from './deals.js';
import { sampleEntries } from './entries.js';
import { lhNotices, myhomeRentalRows } from './publicRows.js';
import { sampleResultTables } from './results.js';
import { createSamplePortal } from './wire.js';

/** `{send, entries}`: a stand-in for `fetch` that plays the portal, and the operator's YAML texts. */
export async function openSample({ db, now }) {
  // Whatever was offered since the first import stays listed, as it would on the portal.
  const [{ first }] = await db
    .select({ first: min(storedNotices.firstReadAt) })
    .from(storedNotices);
  const today = kstDay(now);
  const notices = sampleNotices({ since: kstDay(Math.min(first ?? now, now)), today });
  const myhome = { rsdtRcritNtcList: myhomeRentalRows(notices) };
  const send = createSamplePortal({
    tables: { ...applyhomeTables(notices), ...sampleResultTables(notices, today) },
    lh: lhNotices(notices),
    itemsOf: (operation, query) =>
      query.LAWD_CD ? sampleDealRows(operation, query, today) : (myhome[operation] ?? []),
  });
  return { send, entries: sampleEntries(notices) };
}
