import * as v from 'valibot';

export class NewerFormatError extends Error {}

/** `migrations[n]` turns version n + 1 into n + 2, so a slice with none is at version 1. */
const currentVersion = ({ migrations = [] }) => migrations.length + 1;

export const storedPart = ({ schema }, state) =>
  Object.fromEntries(Object.keys(schema.entries).map((key) => [key, state[key]]));

export const encode = (format, state, notes) =>
  JSON.stringify({ version: currentVersion(format), ...notes, state });

const Envelope = v.looseObject({ version: v.pipe(v.number(), v.minValue(1)), state: v.unknown() });

/** `{state}` and the notes that were encoded with it. Throws unless the text holds a whole, valid state. */
export function decodeEnvelope(format, text) {
  const { version, state, ...notes } = v.parse(Envelope, JSON.parse(text));
  if (version > currentVersion(format)) throw new NewerFormatError();
  const pending = format.migrations?.slice(version - 1) ?? [];
  const migrated = pending.reduce((older, migrate) => migrate(older), state);
  return { ...notes, state: v.parse(format.schema, migrated) };
}

export const decode = (format, text) => decodeEnvelope(format, text).state;
