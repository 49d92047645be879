import { appWoke } from '../events';
import { selectWatchItems } from '../watch';
import { StoredDetailsSchema, detailsSlice } from './detailsSlice';
import { prefetchDetails } from './loadDetails';
import { StoredScoreChoicesSchema, scoreChoicesSlice } from './scoreChoicesSlice';

export { selectDetails, selectDetailsRequest, selectTerms } from './detailsSlice';
export { loadDetails } from './loadDetails';
export { scoreChoicesDropped, scoreOptionChosen, selectScoreChoices } from './scoreChoicesSlice';

export const detailsArea = {
  slices: [detailsSlice, scoreChoicesSlice],
  stored: {
    details: { schema: StoredDetailsSchema, place: 'files', patched: true, disposable: true },
    scoreChoices: { schema: StoredScoreChoicesSchema },
  },
  listen: (startListening) =>
    startListening({
      predicate: (action, state, before) =>
        appWoke.match(action) || selectWatchItems(state) !== selectWatchItems(before),
      async effect(action, { dispatch, extra }) {
        await extra.whenDrawn();
        await dispatch(prefetchDetails());
      },
    }),
};
