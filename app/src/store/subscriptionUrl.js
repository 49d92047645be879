import { selectWords } from './preferences';

/** The address of a calendar that updates itself. `params` are public: ids or filters. */
export const subscriptionUrl =
  (params) =>
  (dispatch, getState, { contentApi }) =>
    contentApi.calendarUrl({ ...params, lang: selectWords(getState()).language });
