import { readAnswers } from '@aptcal/core';
import { draftDropped, profileSaved, selectProfile } from './profileSlice';
import { selectAnswers, selectHasChangedAnswers } from './selectors';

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
