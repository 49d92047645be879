import { ComplexSchema, ScheduleItemSchema } from '@aptcal/core';
import * as v from 'valibot';

const Complexes = v.array(ComplexSchema);
const Schedule = v.array(ScheduleItemSchema);

/**
 * Reads a content route. `known` is an earlier `{etag, records}` for the same query, and its
 * records come back untouched when the backend has nothing new.
 */
export async function readRoute(backend, route, schema, params, known) {
  const { status, data, headers } = await backend.get(route, {
    params,
    schema: () => schema,
    headers: known?.etag ? { 'If-None-Match': known.etag } : {},
  });
  return {
    etag: headers.etag ?? null,
    records: status === 304 ? known.records : data,
    serverTime: Date.parse(headers.date) || null,
  };
}

export const createContentApi = (backend) => ({
  /** Both routes or neither, so that no complex is ever kept without its schedule. */
  async read(params, known) {
    const [complexes, schedule] = await Promise.all([
      readRoute(backend, '/complexes', Complexes, params, known?.complexes),
      readRoute(backend, '/schedule', Schedule, params, known?.schedule),
    ]);
    return { complexes, schedule };
  },

  calendarFileUrl: (complexIds, lang) =>
    backend.getUri({ url: '/calendar.ics', params: { complexId: complexIds.join(), lang } }),
});
