import { readListings, readTerms } from '@aptcal/core';
import { takeFirstReply } from './firstReplies';
import { LISTING_ROUTES, readRoute } from './readRoute';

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
    const isWhole = !Object.keys(params).length;
    const firstOrFresh = async (route) =>
      (isWhole && (await takeFirstReply(route))) || read(route, knownEtags?.[route]);
    const replies = await Promise.all(LISTING_ROUTES.map(firstOrFresh));
    const { serverTime, sources } = replies[0];
    if (replies.every(({ records }) => !records)) return { serverTime, sources, news: null };
    const [complexes, schedule] = await Promise.all(
      replies.map((reply, index) => (reply.records ? reply : read(LISTING_ROUTES[index]))),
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
