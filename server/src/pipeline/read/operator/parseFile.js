import * as v from 'valibot';
import { Lexer, LineCounter, Parser, isSeq, parseAllDocuments, visit } from 'yaml';
import { ComplexIdField } from '#core';
import { readEntry } from './entry.js';

const QUOTING_ADVICE =
  'Indent with spaces, and put "double quotes" around a value that starts with \' or [ or holds ": "';
// A score table's option, the deepest value of an entry, is nine levels down.
const DEEPEST_NESTING = 20;
const MOST_ITEMS = 1000;
/** The fields that take any text, and so would take the front part of one without complaint. */
const FREE_TEXT = new Set(
  `name address district dong operator audience label value title estate builder contractPlace text
  papers group condition`.split(/\s+/),
);

/**
 * The library builds values by recursion and compares each key with every other, so a file that
 * is deep or wide enough would overflow the stack or take minutes.
 */
function refuseOversized(text) {
  const parser = new Parser();
  let parts = 0;
  for (const lexeme of new Lexer().lex(text)) {
    const done = Array.from(parser.next(lexeme));
    parts += done.filter(({ type }) => type === 'document' || type === 'error').length;
    const isDeep = parser.stack.length > DEEPEST_NESTING;
    const isWide =
      parts > MOST_ITEMS || parser.stack.some(({ items }) => items?.length > MOST_ITEMS);
    if (isDeep || isWide) {
      const fault = isDeep ? `nested over ${DEEPEST_NESTING} deep` : `over ${MOST_ITEMS} in a row`;
      const line = text.slice(0, parser.offset).split('\n').length;
      throw new Error(`Values are ${fault} at line ${line}`);
    }
  }
}

/** YAML ends an unquoted value at ` #`. A remark is told from `#2단지` by its space and its words. */
function findCutValues(node, text) {
  const mistakes = [];
  visit(node, {
    Scalar(role, { type, value, range }, ancestors) {
      const field = ancestors.findLast(({ key }) => key)?.key.value;
      const [rest] = text.slice(range[1]).match(/^[ \t]*#(?:\S| \d).*/) ?? [];
      if (rest && role !== 'key' && type === 'PLAIN' && FREE_TEXT.has(field)) {
        const whole = (value + rest).trim();
        const message = `# starts a remark. Write "${whole}" in double quotes, or the remark on its own line`;
        mistakes.push({ field, message });
      }
    },
  });
  return mistakes;
}

/** `{written, cutValues}` for each entry. */
function writtenEntries(text) {
  // Text pasted from a web page or a word processor brings spaces that YAML does not know.
  const plain = text.replace(/\r\n?/g, '\n').replace(/[\u00a0\u3000]/g, ' ');
  if (/^```/m.test(plain)) throw new Error('Remove the lines that start with ```');
  refuseOversized(plain);
  const lineCounter = new LineCounter();
  const documents = parseAllDocuments(plain, {
    schema: 'failsafe',
    prettyErrors: false,
    lineCounter,
  });
  const [error] = documents.flatMap(({ errors }) => errors);
  if (error) {
    const { line, col } = lineCounter.linePos(error.pos[0]);
    throw new Error(`${error.message} at line ${line}, column ${col}. ${QUOTING_ADVICE}`);
  }
  return documents.flatMap((document) => {
    const nodes = isSeq(document.contents) ? document.contents.items : [document.contents];
    return [document.toJS() || []]
      .flat()
      .map((written, index) => ({ written, cutValues: findCutValues(nodes[index], plain) }));
  });
}

/**
 * One result for each entry in a YAML text: `{id, entry}`, or `{id, reason}` with the id as written.
 * A file holds one entry, a list of them, or several parted by `---`. Throws if it is not YAML.
 */
export function parseOperatorFile(text) {
  const entries = writtenEntries(text);
  if (entries.length === 0) throw new Error('The file holds no entry');
  return entries.map(({ written, cutValues }, index) => {
    const { mistakes, ...read } =
      cutValues.length > 0 ? { mistakes: cutValues } : readEntry(written);
    if (!mistakes) return read;
    const place = entries.length > 1 ? `entry ${index + 1}, ` : '';
    return {
      id: v.is(ComplexIdField, written?.id) ? written.id : undefined,
      reason: place + mistakes.map(({ field, message }) => `${field}: ${message}`).join('; '),
    };
  });
}
