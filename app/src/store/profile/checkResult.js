import { mostTellingAnswer, soonestFirst } from '@aptcal/core';
import { createLatestSelector } from '../createLatestSelector';
import { selectMatching } from '../searches/filtered';
import { selectProfile } from './profileSlice';
import { selectEligible, selectJudge, selectLastClosing } from './selectors';

/** `(state, now)`: see `mostTellingAnswer`. It needs a profile, and follows the other filters. */
export const selectMostTellingAnswer = createLatestSelector(
  [selectProfile, selectMatching, selectJudge, selectLastClosing],
  mostTellingAnswer,
);

/** `(state, now)`: see `soonestFirst`. */
export const selectOwnWindows = createLatestSelector(
  [
    selectProfile,
    (state, now) => selectEligible(state, now).passing,
    selectJudge,
    selectLastClosing,
  ],
  soonestFirst,
);
