import { refreshContent, selectFreshness } from './content';

/** A device with nothing to show asks at once, so that the reply travels while the screen is built. */
export const refreshIfEmpty = () => async (dispatch, getState) => {
  if (selectFreshness(getState()).updatedAt === null) await dispatch(refreshContent());
};

/** Calls `work` once a refresh has ended or has proved slow. Returns how to call it off. */
export function afterFirstRefresh(store, work) {
  let hasBegun = selectFreshness(store.getState()).isRefreshing;
  const stop = store.subscribe(() => {
    const { isRefreshing, problem } = selectFreshness(store.getState());
    hasBegun ||= isRefreshing;
    if (!hasBegun || (isRefreshing && problem !== 'slow')) return;
    stop();
    work();
  });
  return stop;
}
