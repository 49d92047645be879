import { parseAllDocuments } from 'yaml';
import { readEntry } from './entry.js';

const QUOTING_ADVICE =
  'Indent with spaces, and put "double quotes" around a value that starts with \' or [ or holds ": "';

function writtenEntries(text) {
  const documents = parseAllDocuments(text, { schema: 'failsafe' });
  const [error] = documents.flatMap(({ errors }) => errors);
  if (error)
    throw new Error(`${error.message.split('\n')[0].replace(/:$/, '')}. ${QUOTING_ADVICE}`);
  return documents.flatMap((document) => document.toJS() || []);
}

/**
 * One result for each entry in a YAML text: `{id, entry}` or `{reason}`. A file holds one entry,
 * a list of them, or several parted by `---`. Throws if the text is not YAML.
 */
export function parseOperatorFile(text) {
  const entries = writtenEntries(text);
  return entries.map((written, index) => {
    const { mistakes, ...read } = readEntry(written);
    if (!mistakes) return read;
    const place = entries.length > 1 ? `entry ${index + 1}, ` : '';
    return {
      reason: place + mistakes.map(({ field, message }) => `${field}: ${message}`).join('; '),
    };
  });
}
