import { MAX_SEARCHES, isAlike, lookForNotices } from '@aptcal/core';
import { selectTimelines } from '../content';
import { selectJudge } from '../profile';
import { selectStarredIds } from '../watch';
import { noticesLookedFor, noticesSeen, searchRestored, searchSaved } from './searchesSlice';
import {
  selectIsUnopened,
  selectSearchLike,
  selectSearchMemory,
  selectSearches,
} from './selectors';

/** Without it, a new search would take all that exists for news as soon as it loads. */
const hasContent = ({ content }) => content.etags !== null || content.listings.length > 0;

export const markNoticesSeen = (complexIds) => (dispatch, getState) => {
  const unopened = complexIds.filter((id) => selectIsUnopened(getState(), id));
  if (unopened.length) dispatch(noticesSeen(unopened));
};

/** Matches the cached content against the searches. It makes no request. */
export const lookForNewNotices =
  () =>
  (dispatch, getState, { now }) => {
    const state = getState();
    const memory = selectSearchMemory(state);
    if (!memory.saved.length || !hasContent(state)) return;
    const after = lookForNotices(memory, selectTimelines(state), selectJudge(state), now());
    const hasChanged = (key) => !isAlike(after[key], memory[key]);
    if (Object.keys(after).some(hasChanged)) dispatch(noticesLookedFor(after));
    // A star has alerts of its own.
    dispatch(markNoticesSeen(selectStarredIds(state)));
  };

/** Returns `saved`, or why not: `known` or `full`. */
const addSearch = (filters, action) => (dispatch, getState) => {
  if (selectSearchLike(getState(), filters)) return 'known';
  if (selectSearches(getState()).length >= MAX_SEARCHES) return 'full';
  dispatch(action);
  return 'saved';
};

export const saveSearch = (filters) => addSearch(filters, searchSaved(filters));

export const restoreSearch = (search) => addSearch(search.filters, searchRestored(search));
