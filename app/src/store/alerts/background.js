import { refreshStarred } from '../content';
import { syncWatchlist } from '../watch';
import { tellOfChanges } from './news';
import { reconcileAlerts } from './reconcile';

/** The work of a background run. Resolves to whether the backend was reached. */
export const refreshInBackground =
  () =>
  async (dispatch, getState, { storage }) => {
    // The system may end the run at any moment, so what needs no network comes first.
    await dispatch(reconcileAlerts({ afresh: true }));
    await dispatch(tellOfChanges());
    await dispatch(syncWatchlist());
    const problem = await dispatch(refreshStarred());
    await dispatch(reconcileAlerts());
    await dispatch(tellOfChanges());
    await storage.flush();
    return problem === null;
  };
