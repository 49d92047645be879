// A listing is `{complex, items}`: a complex with its schedule. `isStale` marks one whose newest
// records could not be read.
import * as v from 'valibot';
import { groupedBy } from '../collections.js';
import { ComplexSchema } from './complex.js';
import { ScheduleItemSchema } from './scheduleItem.js';
import { TermsSchema } from './terms.js';
import { tolerant } from './tolerant.js';

const Complex = tolerant(ComplexSchema);
export const ReadItemsSchema = v.array(tolerant(ScheduleItemSchema));

export const ListingSchema = v.object({
  complex: Complex,
  items: ReadItemsSchema,
  isStale: v.optional(v.boolean()),
});

const read = (schema, record) => v.safeParse(schema, record, { abortEarly: true });

// An item's id begins with its complex's.
const ownerId = (item) =>
  typeof item?.complexId === 'string' ? item.complexId : String(item?.id).split(':')[0];

/**
 * Joins what `/complexes` and `/schedule` sent into `{listings, unreadableIds}`. A record that
 * cannot be read costs only its own complex: half a schedule would hide a deadline.
 */
export function readListings(complexRecords, itemRecords) {
  const itemsByComplex = groupedBy(itemRecords, ownerId);
  const listings = [];
  const unreadableIds = [];
  for (const record of complexRecords) {
    const complex = read(Complex, record);
    const items = read(ReadItemsSchema, itemsByComplex.get(record?.id) ?? []);
    if (complex.success) listings.push({ complex: complex.output, items: [] });
    if (complex.success && items.success) listings.at(-1).items = items.output;
    else unreadableIds.push(record?.id);
    itemsByComplex.delete(record?.id);
  }
  // A complex whose very id is unreadable is known only by the items that are left over.
  if (unreadableIds.some((id) => typeof id !== 'string')) {
    unreadableIds.push(...itemsByComplex.keys());
  }
  return { listings, unreadableIds };
}

const Terms = tolerant(TermsSchema);

/** What `/terms` sent. A record that cannot be read is left out, so its last good copy stays. */
export const readTerms = (records) =>
  records
    .map((record) => read(Terms, record))
    .filter(({ success }) => success)
    .map(({ output }) => output);

/** The reply's listings, with `findKept(id)`, the last good copy, for each that was unreadable. */
export function withLastGoodCopies({ listings, unreadableIds }, findKept) {
  if (!unreadableIds.length) return listings;
  const byId = new Map(listings.map((listing) => [listing.complex.id, listing]));
  for (const id of unreadableIds) {
    const kept = findKept(id) ?? byId.get(id);
    if (kept) byId.set(id, { ...kept, isStale: true });
  }
  return [...byId.values()];
}
