import * as v from 'valibot';

/** Lets a route give valibot schemas as its `querystring`, `body`, `params` and `headers`. */
export const valibotValidator =
  ({ schema, httpPart }) =>
  (input) => {
    const { output, issues } = v.safeParse(schema, input, { abortEarly: true });
    if (!issues) return { value: output };
    return { error: new Error(`${v.getDotPath(issues[0]) ?? httpPart}: ${issues[0].message}`) };
  };
