import * as v from 'valibot';

/** The value as the schema reads it. Throws its first fault, naming the field. */
export function checked(schema, value) {
  const { output, issues } = v.safeParse(schema, value, { abortEarly: true });
  if (issues) throw new Error(`${v.getDotPath(issues[0])}: ${issues[0].message}`);
  return output;
}
