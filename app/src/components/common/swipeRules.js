// In points. A drag is a swipe once it has gone `startsAt` sideways, unless it has first gone
// `scrollsAt` up or down. It does its work if it ends beyond `actsAt`.
export const PAGE_SWIPE = { startsAt: 20, scrollsAt: 15, actsAt: 60 };
export const REMOVAL_SWIPE = { startsAt: 10, scrollsAt: Infinity, actsAt: 90 };

/** How many pages on a swipe of this distance leads: 1, -1 or 0. */
export const stepOfSwipe = (distance) =>
  Math.abs(distance) >= PAGE_SWIPE.actsAt ? -Math.sign(distance) : 0;
