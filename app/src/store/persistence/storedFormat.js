import * as v from 'valibot';

export class NewerFormatError extends Error {}

/** `migrations[n]` turns version n + 1 into n + 2, so a slice with none is at version 1. */
const currentVersion = ({ migrations = [] }) => migrations.length + 1;

export const storedPart = ({ schema }, state) =>
  Object.fromEntries(Object.keys(schema.entries).map((key) => [key, state[key]]));

export const encode = (format, state) => JSON.stringify({ version: currentVersion(format), state });

const Envelope = v.object({ version: v.pipe(v.number(), v.minValue(1)), state: v.unknown() });

/** Throws unless the text holds a whole, valid state. */
export function decode(format, text) {
  const { version, state } = v.parse(Envelope, JSON.parse(text));
  if (version > currentVersion(format)) throw new NewerFormatError();
  const pending = format.migrations?.slice(version - 1) ?? [];
  return v.parse(
    format.schema,
    pending.reduce((older, migrate) => migrate(older), state),
  );
}
