import { readListings, readTerms } from '@aptcal/core';
import * as v from 'valibot';
import { APP_VERSION } from './appVersion';

const Records = v.array(v.unknown());
const ROUTES = ['complexes', 'schedule'];

// An earlier release dropped the fields that it did not know, so its copy must be read again.
const OWN_TAG = `${APP_VERSION} `;

const Sources = v.pipe(
  v.string(),
  v.parseJson(),
  v.record(
    v.string(),
    v.object({
      readAt: v.nullable(v.pipe(v.string(), v.transform(Date.parse), v.number())),
      isStale: v.boolean(),
    }),
  ),
);

/** An earlier server does not say, and a header that cannot be read must not cost the records. */
const sourcesIn = (headers) => v.parse(v.fallback(Sources, {}), headers['x-sources']);

/** Reads a content route as `{etag, records}`. It has no records if `knownEtag` still holds. */
export async function readRoute(backend, route, params, knownEtag) {
  const { status, data, headers } = await backend.get(route, {
    params,
    schema: () => Records,
    headers: knownEtag?.startsWith(OWN_TAG)
      ? { 'If-None-Match': knownEtag.slice(OWN_TAG.length) }
      : {},
  });
  return {
    etag: headers.etag ? OWN_TAG + headers.etag : null,
    records: status === 304 ? null : data,
    serverTime: Date.parse(headers.date) || null,
    sources: sourcesIn(headers),
  };
}

/** The one reader of `/terms`: `{etag, records}`, with no records if `knownEtag` still holds. */
export async function readTermsRoute(backend, complexId, knownEtag) {
  const { etag, records } = await readRoute(backend, '/terms', { complexId }, knownEtag);
  return { etag, records: records && readTerms(records) };
}

export const createContentApi = (backend) => ({
  /**
   * Resolves to `{serverTime, sources, news}`. `news` is null if `knownEtags` still hold, and otherwise
   * `{etags, listings, unreadableIds}`. No complex is ever kept without its schedule.
   */
  async read(params, knownEtags) {
    const read = (route, etag) => readRoute(backend, `/${route}`, params, etag);
    const replies = await Promise.all(ROUTES.map((route) => read(route, knownEtags?.[route])));
    const { serverTime, sources } = replies[0];
    if (replies.every(({ records }) => !records)) return { serverTime, sources, news: null };
    const [complexes, schedule] = await Promise.all(
      replies.map((reply, index) => (reply.records ? reply : read(ROUTES[index]))),
    );
    const etags = { complexes: complexes.etag, schedule: schedule.etag };
    return {
      serverTime,
      sources,
      news: { etags, ...readListings(complexes.records, schedule.records) },
    };
  },

  readTerms: (complexId, knownEtag) => readTermsRoute(backend, complexId, knownEtag),

  calendarUrl: (params) => backend.getUri({ url: '/calendar.ics', params }),
});
