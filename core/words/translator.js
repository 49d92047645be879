import { remembering } from '../collections.js';

/** Text and the names of values, in turns. */
const toParts = (template) => template.split(/{{(\w+)}}/);

function fill(parts, values) {
  let text = parts[0];
  for (let at = 1; at < parts.length; at += 2) {
    const value = values[parts[at]];
    text += `${value === undefined ? `{{${parts[at]}}}` : (value ?? '')}${parts[at + 1]}`;
  }
  return text;
}

/**
 * `t(key, values)`, where `values` may hold a `count` and a `defaultValue`. i18next takes many times
 * longer to find a template than it takes to fill one, so it is asked for each only once.
 */
export function createTranslator(i18n) {
  const exists = remembering((key) => i18n.exists(key));
  const plain = remembering((key) => i18n.t(key, { skipInterpolation: true }));
  const partsOf = remembering((key) =>
    remembering((count) => toParts(i18n.t(key, { count, skipInterpolation: true }))),
  );
  return (key, values) => {
    if (!values) return plain(key);
    const { count, defaultValue } = values;
    if (defaultValue !== undefined && !exists(key)) return defaultValue;
    return fill(partsOf(key)(count), values);
  };
}
