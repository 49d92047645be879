import { readAnswers, toAnswers } from '@aptcal/core';
import { createSelector } from '@reduxjs/toolkit';
import { draftDropped, profileSaved, selectDraft, selectProfile } from './profileSlice';

/** What the check's fields hold. */
export const selectAnswers = createSelector([selectProfile, selectDraft], (profile, draft) => ({
  ...toAnswers(profile),
  ...draft,
}));

export function selectHasChangedAnswers(state) {
  const saved = toAnswers(selectProfile(state));
  return Object.entries(selectDraft(state)).some(
    ([name, typed]) => (typed ?? '') !== (saved[name] ?? ''),
  );
}

/** Saves what has been typed, unless any of it is wrong. Returns the errors, by field. */
export const saveAnswers =
  () =>
  (dispatch, getState, { now }) => {
    const { profile, errors } = readAnswers(selectAnswers(getState()), now());
    if (Object.keys(errors).length === 0) dispatch(profileSaved({ profile }));
    return errors;
  };

/**
 * No field may go on showing an answer that the verdicts do not use. Returns `saved`, `dropped`, or
 * null if nothing had changed. Before the first save there are no verdicts, and the draft stays.
 */
export const answersLeft = () => (dispatch, getState) => {
  if (!selectProfile(getState()) || !selectHasChangedAnswers(getState())) return null;
  if (Object.keys(dispatch(saveAnswers())).length === 0) return 'saved';
  dispatch(draftDropped());
  return 'dropped';
};
