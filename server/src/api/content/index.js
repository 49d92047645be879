import { LRUCache } from 'lru-cache';
import { kstDay } from '#core';
import { weakEtag } from '../cachedReplies.js';
import { ContentQuery, select } from './selection.js';

const KINDS = [
  'complexes',
  'schedule',
  'benchmarks',
  'past-results',
  'summaries',
  'score-tables',
  'terms',
  'price-comparisons',
];
const REMEMBERED_QUERIES = 200;
const [OPEN, COMMA, CLOSE] = ['[', ',', ']'].map((text) => Buffer.from(text));

function joinReply(bundles, kind) {
  const parts = bundles.map((bundle) => bundle.parts[kind]).filter(Boolean);
  return {
    type: 'application/json; charset=utf-8',
    etag: weakEtag(parts.map(({ digest }) => digest).join()),
    render: () =>
      Buffer.concat([OPEN, ...parts.flatMap(({ json }) => [COMMA, json]).slice(1), CLOSE]),
  };
}

export async function contentRoutes(app, { content, clock, send }) {
  const answers = new LRUCache({ max: REMEMBERED_QUERIES });
  let answeredFor = {};

  function answerTo({ url, query }, kind) {
    const { snapshot } = content;
    const today = kstDay(clock());
    if (answeredFor.snapshot !== snapshot || answeredFor.today !== today) {
      answers.clear();
      answeredFor = { snapshot, today };
    }
    let answer = answers.get(url);
    if (!answer) answers.set(url, (answer = joinReply(select(snapshot, query, today), kind)));
    return answer;
  }

  for (const kind of KINDS) {
    app.get(`/${kind}`, { schema: { querystring: ContentQuery } }, (request, reply) =>
      send(request, reply, answerTo(request, kind)),
    );
  }
}
