import { MAX_STARS, WATCH_EVENTS, kstIso } from '@aptcal/core';
import { nanoid } from 'nanoid/non-secure';
import { selectStarState, selectWatchItem, selectWatchItems } from './selectors';
import { heldStarRestored, leftoverStarsRestored, starsEdited } from './watchSlice';

/** Returns false, changing nothing, when the list is full. */
export const restoreStar = (star) => (dispatch, getState) => {
  const state = getState();
  if (selectWatchItem(state, star.complexId)) return true;
  if (selectWatchItems(state).length >= MAX_STARS) return false;
  dispatch(starsEdited({ type: 'star', item: star }));
  return true;
};

/** Returns false, changing nothing, when the list is full. */
export const starComplex =
  (complexId) =>
  (dispatch, getState, { now, starSource }) =>
    dispatch(
      restoreStar({
        id: nanoid(),
        complexId,
        userId: null,
        enabledEvents: [...WATCH_EVENTS],
        createdAt: kstIso(now()),
        source: starSource,
      }),
    );

export const unstarComplex = (complexId) => (dispatch, getState) => {
  const star = selectWatchItem(getState(), complexId);
  if (star) dispatch(starsEdited({ type: 'unstar', item: { id: star.id, complexId } }));
};

/** Only the switches that moved are recorded, so that another device's switches are left alone. */
export const setEnabledEvents =
  ({ complexId, enabledEvents }) =>
  (dispatch, getState) => {
    const star = selectWatchItem(getState(), complexId);
    if (!star) return;
    const on = enabledEvents.filter((event) => !star.enabledEvents.includes(event));
    const off = star.enabledEvents.filter((event) => !enabledEvents.includes(event));
    if (on.length || off.length) {
      dispatch(starsEdited({ type: 'switch', item: { id: star.id, complexId }, on, off }));
    }
  };

/** The undo of anything done to a star since `selectStarState`. Returns false when the list is full. */
export const restoreStarState =
  (complexId, { item, held, loss }) =>
  (dispatch, getState) => {
    dispatch(heldStarRestored({ complexId }));
    const { takenOff } = getState().watch;
    if (takenOff.includes(item)) {
      dispatch(leftoverStarsRestored(takenOff.filter((star) => star.complexId === complexId)));
    } else if (item) {
      if (!dispatch(restoreStar(item))) return false;
      dispatch(setEnabledEvents(item));
    } else if (selectStarState(getState(), complexId).item) {
      dispatch(unstarComplex(complexId));
    }
    dispatch(heldStarRestored({ complexId, held, loss }));
    return true;
  };
