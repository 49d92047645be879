// Changes to a star are shown until they are seen, and notified once, whichever run finds them.
import { describeNews, isFinished, newsSince } from '@aptcal/core';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { changesTold, selectLastSeen, selectLastTold } from '../content';
import { selectWords } from '../preferences';
import { takingTurns } from '../takingTurns';
import { changesNotification } from './notifications';
import { selectStars } from './selectors';

const listNews = (stars, versions, now) =>
  Object.entries(versions).flatMap(([complexId, version]) => {
    const star = stars.get(complexId);
    const news = star && !isFinished(star.progress) && newsSince(version, star.timeline, now);
    return news ? [{ complex: star.timeline.complex, news }] : [];
  });

/** `(state, now)` gives `{complex, news}` for each star with a change that the user has not seen. */
export const selectUnseenNews = createSelector(
  [selectStars, selectLastSeen, (state, now) => now],
  listNews,
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);

const tellInTurn = takingTurns(async (dispatch, getState, { notifier, now, storage }) => {
  const state = getState();
  const untold = listNews(selectStars(state), selectLastTold(state), now());
  if (!untold.length) return;
  const words = selectWords(state).portable;
  const parts = untold.map(({ complex, news }) => ({
    complexId: complex.id,
    name: complex.name,
    lines: describeNews(words, complex, news),
    notes: [],
  }));
  // If the run dies before it is noted as told, the next one replaces it under the same id.
  const version = untold.map(({ complex }) => `${complex.id}@${complex.updatedAt}`).join();
  try {
    await notifier.schedule(changesNotification(words, parts, version));
  } catch {
    // A phone without permission refuses. The change stays on screen, and is told once it can be.
    return;
  }
  dispatch(changesTold(untold.map(({ complex }) => state.starred.listings[complex.id])));
  await storage.flush();
});

export const tellOfChanges = () => tellInTurn;
