import { describeChange, isFinished } from '@aptcal/core';
import { refreshStarred } from '../content';
import { selectWords } from '../preferences';
import { syncWatchlist } from '../watch';
import { reconcileAlerts } from './reconcile';
import { selectStars } from './selectors';
import { changesNotification } from './notifications';

function changedParts(words, before, after, now) {
  const findEarlier = ({ id, aliases }) =>
    [id, ...aliases].map((known) => before.get(known)).find(Boolean);
  return [...after.values()]
    .filter(({ timeline, progress }) => findEarlier(timeline.complex) && !isFinished(progress))
    .map(({ timeline }) => ({
      complexId: timeline.complex.id,
      name: timeline.complex.name,
      lines: describeChange(words.portable, findEarlier(timeline.complex).timeline, timeline, now),
      notes: [],
    }))
    .filter(({ lines }) => lines.length);
}

/** The work of a background run. Resolves to whether the backend was reached. */
export const refreshInBackground =
  () =>
  async (dispatch, getState, { notifier, now, storage }) => {
    // The system may end the run at any moment, so what needs no network comes first.
    await dispatch(reconcileAlerts({ afresh: true }));
    const before = selectStars(getState());
    await dispatch(syncWatchlist());
    const problem = await dispatch(refreshStarred());
    await dispatch(reconcileAlerts());

    const words = selectWords(getState());
    const parts = changedParts(words, before, selectStars(getState()), now());
    try {
      if (parts.length) await notifier.schedule(changesNotification(words, parts, now()));
    } finally {
      await storage.flush();
    }
    return problem === null;
  };
