import { planAlerts } from '@aptcal/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectTimeline } from '../content';
import { answersForgotten, selectAllProgress, selectSettings } from '../preferences';
import { selectAllTerms } from '../terms';
import { lossSettled, selectHeldStars, selectStoredLosses } from '../watch';

/** What other devices took away, as `{complexId, isRemoved, events, isHeld}`. */
export const selectLosses = createSelector([selectStoredLosses, selectHeldStars], (losses, held) =>
  Object.entries(losses).map(([complexId, loss]) => ({
    ...loss,
    complexId,
    isHeld: held.some((star) => star.complexId === complexId),
  })),
);

const endsAlerts = (state, { complexId, star, events, isRemoved, isHeld }, now) =>
  isHeld ||
  planAlerts({
    watchItems: [{ ...star, enabledEvents: events }],
    schedule: selectTimeline(state, complexId)?.items ?? [],
    settings: selectSettings(state),
    progress: selectAllProgress(state),
    terms: Object.values(selectAllTerms(state)),
    now,
  }).some(({ appointmentId }) => isRemoved || !appointmentId);

/** A loss that ends no alert is not worth a word. */
export function listenForLosses(startListening) {
  startListening({
    predicate: (action, state, before) => selectStoredLosses(state) !== selectStoredLosses(before),
    effect(action, { dispatch, getState, getOriginalState, extra: { now } }) {
      const known = selectStoredLosses(getOriginalState());
      for (const loss of selectLosses(getState())) {
        if (known[loss.complexId] || endsAlerts(getState(), loss, now())) continue;
        dispatch(lossSettled(loss.complexId));
        if (loss.isRemoved) dispatch(answersForgotten(loss.complexId));
      }
    },
  });
}
