// Changes to a star are shown until they are seen, and notified once, whichever run finds them.
import { describeNews, isGivenUp, newsSince, termMoves } from '@aptcal/core';
import { changesTold, selectLastSeen, selectLastTold } from '../content';
import { createLatestSelector } from '../createLatestSelector';
import { selectWords } from '../preferences';
import { takingTurns } from '../takingTurns';
import { selectTermsLastSeen, selectTermsLastTold, termChangesTold } from '../terms';
import { changesNotification } from './notifications';
import { selectStars } from './selectors';

function starNews(star, version, oldTerms, now) {
  const { timeline, progress, terms } = star;
  const news = version && !isGivenUp(progress) ? newsSince(version, timeline, now) : null;
  const status = news?.status ?? null;
  // After signing, only the terms hold anything that is still to do.
  const moves = [
    ...(news && progress.status !== 'signed' ? news.moves : []),
    ...(oldTerms ? termMoves(timeline, progress, oldTerms, terms, now) : []),
  ];
  return status || moves.length ? [{ complex: timeline.complex, news: { status, moves } }] : [];
}

const listNews = (stars, versions, oldTerms, now) =>
  Object.keys({ ...versions, ...oldTerms })
    .filter((id) => stars.has(id))
    .flatMap((id) => starNews(stars.get(id), versions[id], oldTerms[id], now));

/** `(state, now)` gives `{complex, news}` for each star with a change that the user has not seen. */
export const selectUnseenNews = createLatestSelector(
  [selectStars, selectLastSeen, selectTermsLastSeen, (state, now) => now],
  listNews,
);

const tellInTurn = takingTurns(async (dispatch, getState, { notifier, now, storage }) => {
  const state = getState();
  const untold = listNews(
    selectStars(state),
    selectLastTold(state),
    selectTermsLastTold(state),
    now(),
  );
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
  dispatch(termChangesTold(untold.map(({ complex }) => complex.id)));
  await storage.flush();
});

export const tellOfChanges = () => tellInTurn;
