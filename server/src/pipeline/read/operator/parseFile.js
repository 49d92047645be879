import { parseAllDocuments } from 'yaml';
import { readEntry } from './entry.js';

const QUOTING_ADVICE =
  'Indent with spaces, and put "double quotes" around a value that starts with \' or [ or holds ": "';

function writtenEntries(text) {
  // Text pasted from a web page or a word processor brings spaces that YAML does not know.
  const plain = text.replace(/\r\n?/g, '\n').replace(/[\u00a0\u3000]/g, ' ');
  const documents = parseAllDocuments(plain, { schema: 'failsafe' });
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
  if (entries.length === 0) throw new Error('The file holds no entry');
  return entries.map((written, index) => {
    const { mistakes, ...read } = readEntry(written);
    if (!mistakes) return read;
    const place = entries.length > 1 ? `entry ${index + 1}, ` : '';
    return {
      reason: place + mistakes.map(({ field, message }) => `${field}: ${message}`).join('; '),
    };
  });
}
