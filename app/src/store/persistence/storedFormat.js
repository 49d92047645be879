import { rememberingByIdentity } from '@aptcal/core';
import * as v from 'valibot';

export class NewerFormatError extends Error {}

/** `migrations[n]` turns version n + 1 into n + 2, so a slice with none is at version 1. */
const currentVersion = ({ migrations = [] }) => migrations.length + 1;

export const storedPart = ({ schema }, state) =>
  Object.fromEntries(Object.keys(schema.entries).map((key) => [key, state[key]]));

const OUTLINE_OMITS = ['~standard', 'kind', 'async', 'expects'];

/**
 * A schema's fields and types, as text. A file is megabytes of records that were checked when they
 * arrived, so it notes this, and is checked again only by a release whose schema differs.
 */
const outlineOf = rememberingByIdentity(({ schema }) =>
  JSON.stringify(schema, (key, value) => (OUTLINE_OMITS.includes(key) ? undefined : value)),
);

export const encode = (format, state, notes) =>
  JSON.stringify({ version: currentVersion(format), ...notes, state });

export const encodeWhole = (format, state, notes) =>
  encode(format, state, {
    ...notes,
    ...(format.place === 'files' && { outline: outlineOf(format) }),
  });

const Envelope = v.looseObject({ version: v.pipe(v.number(), v.minValue(1)), state: v.unknown() });

/** `{state}` and the notes that were encoded with it. Throws unless the text holds a whole, valid state. */
export function decodeEnvelope(format, text) {
  const { version, outline, state, ...notes } = v.parse(Envelope, JSON.parse(text));
  if (version > currentVersion(format)) throw new NewerFormatError();
  const pending = format.migrations?.slice(version - 1) ?? [];
  if (!pending.length && outline && outline === outlineOf(format)) return { ...notes, state };
  const migrated = pending.reduce((older, migrate) => migrate(older), state);
  return { ...notes, state: v.parse(format.schema, migrated) };
}

export const decode = (format, text) => decodeEnvelope(format, text).state;
