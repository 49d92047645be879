import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { kstDay } from '#core';
import { weakEtag } from '../cachedReplies.js';
import { tooManyWaiting } from '../errors.js';
import { ContentQuery, isArchivedRange, select } from './selection.js';

const LISTING_KINDS = ['complexes', 'schedule'];
const DETAIL_KINDS = [
  'benchmarks',
  'past-results',
  'summaries',
  'score-tables',
  'terms',
  'price-comparisons',
];
const REMEMBERED_QUERIES = 200;
// An answer keeps the records of its ended complexes in memory.
const REMEMBERED_BYTES = 32 * 2 ** 20;
const ARCHIVED_RANGES = { atOnce: 2, mostWaiting: 100 };
const [OPEN, COMMA, CLOSE] = ['[', ',', ']'].map((text) => Buffer.from(text));

function joinReply(snapshot, bundles, kind) {
  const partsOf = (some) => some.map((bundle) => bundle.parts[kind]).filter(Boolean);
  const parts = partsOf(bundles);
  const archived = partsOf(bundles.filter(({ id }) => !snapshot.byId.has(id)));
  return {
    archivedBytes: archived.reduce((sum, { json }) => sum + json.length, 0),
    type: 'application/json; charset=utf-8',
    etag: weakEtag(parts.map(({ digest }) => digest).join()),
    render: renderer(parts),
  };
}

/** Apart from `joinReply`, so that an answer holds on to nothing but its parts. */
const renderer = (parts) => () =>
  Buffer.concat([OPEN, ...parts.flatMap(({ json }) => [COMMA, json]).slice(1), CLOSE]);

export async function contentRoutes(app, { content, clock, send }) {
  const inTurn = pLimit(ARCHIVED_RANGES.atOnce);
  let remembered = {};

  /** By address. They hold for one snapshot and one day. */
  function currentAnswers() {
    const { snapshot } = content;
    const today = kstDay(clock());
    if (remembered.snapshot !== snapshot || remembered.today !== today) {
      const answers = new LRUCache({
        max: REMEMBERED_QUERIES,
        maxSize: REMEMBERED_BYTES,
        sizeCalculation: ({ archivedBytes }) => archivedBytes + 1,
      });
      remembered = { snapshot, today, answers };
    }
    return remembered;
  }

  async function findAnswer({ url, query }, kind) {
    const { snapshot, today, answers } = currentAnswers();
    const withDetails = DETAIL_KINDS.includes(kind);
    const answer =
      answers.get(url) ??
      joinReply(snapshot, await select(content, query, { today, withDetails }), kind);
    answers.set(url, answer);
    return answer;
  }

  function findAnswerInTurn(request, kind) {
    if (!isArchivedRange(content.snapshot, request.query)) return findAnswer(request, kind);
    if (inTurn.pendingCount >= ARCHIVED_RANGES.mostWaiting) throw tooManyWaiting();
    return inTurn(findAnswer, request, kind);
  }

  /** An address that has an answer has been validated before. */
  function sendIfKnown(request, reply, done) {
    const known = currentAnswers().answers.get(request.url);
    if (known) send(request, reply, known)?.catch(done);
    else done();
  }

  const options = { schema: { querystring: ContentQuery }, preValidation: sendIfKnown };
  for (const kind of [...LISTING_KINDS, ...DETAIL_KINDS]) {
    app.get(`/${kind}`, options, async (request, reply) => {
      await send(request, reply, await findAnswerInTurn(request, kind));
      return reply;
    });
  }
}
