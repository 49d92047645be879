const WATCHLIST = { route: ['Tabs', { screen: 'Watchlist' }, { pop: true }], path: '/watchlist' };

/** Where a tap on a notification leads: as a `route` in the open app, and as a `path` on the web. */
export function whereTapLeads({ kind, at, parts }) {
  if (kind === 'test') return { route: ['AlertCheckup'], path: '/alerts/check' };
  if (parts.length === 1) {
    const [{ complexId: id }] = parts;
    return { route: ['Complex', { id }], path: `/complex/${id}` };
  }
  if (kind === 'notices') return { route: ['NewNotices'], path: '/new' };
  return kind === 'alerts' ? { route: ['DueAlerts', { at }], path: `/alerts?at=${at}` } : WATCHLIST;
}
