import { selectDetails } from '../details';
import { appWoke } from '../events';
import { selectIsStorageUnreadable } from '../persistence/storageSlice';
import { selectProgress } from '../preferences';
import { takingTurns } from '../takingTurns';
import { selectStarredIds, selectStoredLosses } from '../watch';
import { selectAllTerms, termsArrived, termsDropped } from './termsSlice';

export * from './termsSlice';

const IDS_PER_REQUEST = 50;

/**
 * Asks for every star alike, so that no request shows which were won. Only a failure of the backend
 * is passed over, since the banner reports it.
 */
const readTerms =
  (complexIds, { keepsEtags }) =>
  async (dispatch, getState, { contentApi }) => {
    const etags = {};
    for (let first = 0; first < complexIds.length; first += IDS_PER_REQUEST) {
      const batch = complexIds.slice(first, first + IDS_PER_REQUEST).join();
      let reply;
      try {
        reply = await contentApi.readTerms(batch, getState().terms.etags[batch]);
      } catch (error) {
        if (error.kind) return;
        throw error;
      }
      etags[batch] = reply.etag;
      const waitingIds = complexIds.filter((id) =>
        ['signed', 'reserve'].includes(selectProgress(getState(), id).status),
      );
      if (reply.records) dispatch(termsArrived({ records: reply.records, waitingIds }));
    }
    if (keepsEtags) dispatch(termsArrived({ records: [], etags }));
  };

const refreshInTurn = takingTurns((dispatch, getState) =>
  dispatch(readTerms([...selectStarredIds(getState())].sort(), { keepsEtags: true })),
);

export const refreshTerms = () => refreshInTurn;

function dropUnstarred({ dispatch, getState }) {
  const state = getState();
  const wanted = new Set([...selectStarredIds(state), ...Object.keys(selectStoredLosses(state))]);
  const unwanted = Object.keys(selectAllTerms(state)).filter((id) => !wanted.has(id));
  if (unwanted.length && !selectIsStorageUnreadable(state)) dispatch(termsDropped(unwanted));
}

export function listenForTerms(startListening) {
  startListening({
    actionCreator: appWoke,
    effect(action, api) {
      dropUnstarred(api);
      return api.dispatch(refreshTerms());
    },
  });
  startListening({
    predicate: (action, state, before) => selectStarredIds(state) !== selectStarredIds(before),
    async effect(action, { dispatch, getState, getOriginalState, extra }) {
      const known = new Set(selectStarredIds(getOriginalState()));
      const added = selectStarredIds(getState()).filter((id) => !known.has(id));
      // What was read for its page serves a star that is made offline.
      const records = added.flatMap(
        (id) => selectDetails(getState(), id)?.routes.terms.records ?? [],
      );
      if (records.length) dispatch(termsArrived({ records }));
      await extra.whenDrawn();
      await dispatch(readTerms(added, { keepsEtags: false }));
    },
  });
}
