const IDS_PER_REQUEST = 50;

/**
 * Splits stars into requests. An ETag holds only for the very same ids, so the full batches among
 * `knownKeys` (ids joined by commas) are kept as they were, and one new star moves no other.
 */
export function inBatches(ids, knownKeys = []) {
  const left = new Set([...ids].sort());
  const batches = [];
  for (const batch of knownKeys.map((key) => key.split(','))) {
    if (batch.length < IDS_PER_REQUEST || !batch.every((id) => left.has(id))) continue;
    batches.push(batch);
    batch.forEach((id) => left.delete(id));
  }
  const rest = [...left];
  while (rest.length) batches.push(rest.splice(0, IDS_PER_REQUEST));
  return batches;
}
