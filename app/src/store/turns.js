import { compareTurns, findTurn } from '@aptcal/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectStarredTimelines } from './content';
import { createLatestSelector } from './createLatestSelector';
import { selectAllProgress } from './preferences';
import { selectJudge } from './profile';
import { reusing } from './reusing';
import { selectAllTerms } from './terms';

/** A function from a timeline to the `user` that core's steps take: their progress, terms and windows. */
export const selectUserIn = createSelector(
  [selectJudge, selectAllProgress, selectAllTerms],
  (judge, progress, terms) => (timeline) => ({
    progress: progress[timeline.complex.id],
    terms: terms[timeline.complex.id],
    ownSegments: judge?.(timeline).ownTimeline.segments,
  }),
);

/** `(timeline, now)` gives the user's turn in that complex, or null. */
export const selectFindTurn = createSelector(
  [selectUserIn],
  (userIn) => (timeline, now) => findTurn(timeline, userIn(timeline), now),
);

const withTurn = reusing(
  (timeline, user, now) => ({ timeline, turn: findTurn(timeline, user, now) }),
  (timeline, { progress, terms, ownSegments }, now) => [
    timeline,
    progress,
    terms,
    ownSegments,
    now,
  ],
);

/** The user's turn in one complex, or null. It stays the same object when another complex changes. */
export const selectTurn = (state, timeline, now) =>
  withTurn(timeline, selectUserIn(state)(timeline), now).turn;

/** `(state, now)` gives the stars as `{timeline, turn}`, the most pressing first. */
export const selectStarTurns = createLatestSelector(
  [selectStarredTimelines, selectUserIn, (state, now) => now],
  (timelines, userIn, now) =>
    timelines
      .map((timeline) => withTurn(timeline, userIn(timeline), now))
      .sort((a, b) => compareTurns(a.turn, b.turn)),
);
