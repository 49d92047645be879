import { isAtStake } from '@aptcal/core';
import { selectProgress } from './preferences';

// Sync needs this, and the areas that hold schedules and terms need sync, so it reads them directly.
export const selectIsAtStake = (state, complexId, now) =>
  isAtStake(selectProgress(state, complexId), now, {
    items: state.starred.listings[complexId]?.items,
    terms: state.terms.byId[complexId],
  });
