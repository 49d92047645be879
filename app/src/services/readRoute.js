import * as v from 'valibot';
import { APP_VERSION } from './appVersion';

export const LISTING_ROUTES = ['complexes', 'schedule'];
const Records = v.array(v.unknown());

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
