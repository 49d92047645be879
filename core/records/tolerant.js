// The server writes records with strict schemas. Phones update late, so the app reads them with
// tolerant ones, which are derived here and never written out a second time.
import * as v from 'valibot';

/** What a value that a later server added reads as, unless its field says otherwise. */
export const UNKNOWN = 'unknown';

/** One of `values`. To the app, any other text reads as `otherwise(text)`. */
export const choice = (values, otherwise = () => UNKNOWN) =>
  v.pipe(v.picklist(values), v.metadata({ otherwise }));

function tolerantChoice(schema) {
  const { otherwise } = v.getMetadata(schema);
  if (!otherwise) return schema;
  const read = (text) => (schema.options.includes(text) ? text : otherwise(text));
  return v.pipe(v.string(), v.transform(read));
}

const TOLERANT = {
  object: ({ entries }) =>
    v.object(
      Object.fromEntries(Object.entries(entries).map(([name, field]) => [name, tolerant(field)])),
    ),
  array: ({ item }) => v.array(tolerant(item)),
  // Null means that no source says, which is also all that an earlier server's silence means.
  nullable: ({ wrapped }) => v.nullish(tolerant(wrapped), null),
  optional: (schema) => v.optional(tolerant(schema.wrapped), schema.default),
  picklist: tolerantChoice,
};

/** `schema` as the app reads it: unknown fields are dropped, and unknown choices are let in. */
export const tolerant = (schema) => TOLERANT[schema.type]?.(schema) ?? schema;

export const asItIs = (text) => text;
