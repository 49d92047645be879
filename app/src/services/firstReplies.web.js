// On a first visit the schedules are asked for while the last of the script is still on its way.
import { createBackend } from './backend';
import { LISTING_ROUTES, readRoute } from './readRoute';

async function askIfNew(route) {
  if (localStorage.getItem('aptcal.freshness') !== null) return null;
  // It may be taken much later, when its time would pass for a wrong clock.
  return { ...(await readRoute(createBackend(), `/${route}`)), serverTime: null };
}

// After a failure the store asks for itself, and so learns what is wrong.
const replies = new Map(LISTING_ROUTES.map((route) => [route, askIfNew(route).catch(() => null)]));

/** Resolves to `readRoute`'s answer for the whole of `route`, or to nothing. It is given out once. */
export function takeFirstReply(route) {
  const reply = replies.get(route);
  replies.delete(route);
  return reply;
}
