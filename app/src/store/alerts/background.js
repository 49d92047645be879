import { refreshContent, selectFreshness } from '../content';
import { lookForNewNotices } from '../searches/actions';
import { tellOfNotices } from '../searches/telling';
import { refreshTerms } from '../terms';
import { syncWatchlist } from '../watch';
import { tellOfChanges } from './news';
import { reconcileAlerts } from './reconcile';
import { alertMemoryChanged } from './slices';

/** The work of a background run. Resolves to whether the backend was reached. */
export const refreshInBackground =
  () =>
  async (dispatch, getState, { now, storage }) => {
    // The system may end the run at any moment, so what needs no network comes first.
    dispatch(alertMemoryChanged({ ranInBackgroundAt: now() }));
    await dispatch(reconcileAlerts({ afresh: true }));
    await dispatch(tellOfChanges());
    await dispatch(syncWatchlist());
    // Also with no saved search, or the request itself would show that there is one.
    await Promise.all([dispatch(refreshContent()), dispatch(refreshTerms())]);
    dispatch(lookForNewNotices());
    await dispatch(tellOfNotices());
    await dispatch(reconcileAlerts());
    await dispatch(tellOfChanges());
    await storage.flush();
    return selectFreshness(getState()).problem === null;
  };
