import {
  MINUTE,
  NO_PROGRESS,
  catchUpList,
  findSilencers,
  findWinConflicts,
  findWinnerClashes,
  isFinished,
} from '@aptcal/core';
import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { selectFreshness, selectStarredTimelines } from '../content';
import { createLatestSelector } from '../createLatestSelector';
import { selectAllProgress, selectSettings } from '../preferences';
import { reusing } from '../reusing';
import { selectAllTerms } from '../terms';
import { selectWatchItem, selectWatchItems } from '../watch';
import { selectComingAlerts, selectPlan } from './plan';
import { selectAlertMemory, selectDelivery } from './slices';

/** A slow reply alone can put the two clocks some seconds apart. */
const TOLERATED_SKEW = 2 * MINUTE;
const NONE = [];

/** A star stays the same object until something in it changes, so that its words can be reused. */
const sameWhileUnchanged = reusing(
  (star) => star,
  ({ timeline, progress, terms, clash, conflict }) => [
    timeline,
    progress,
    terms,
    conflict?.won,
    conflict?.reasons.join(),
    clash?.day,
    ...(clash?.others ?? NONE),
  ],
);

/** By complex id, for each star whose schedule is known: `{timeline, progress, terms, clash, conflict}`. */
export const selectStars = createSelector(
  [selectStarredTimelines, selectAllProgress, selectAllTerms],
  (timelines, progress, terms) => {
    const stars = timelines.map((timeline) => {
      const { id } = timeline.complex;
      return { timeline, progress: progress[id] ?? NO_PROGRESS, terms: terms[id] };
    });
    const clashes = findWinnerClashes(
      stars.filter((star) => !isFinished(star.progress)).map(({ timeline }) => timeline),
    );
    const conflicts = findWinConflicts(stars);
    return new Map(
      stars.map(({ timeline, progress, terms }) => {
        const { id } = timeline.complex;
        const [clash, conflict] = [clashes.get(id), conflicts.get(id)];
        return [id, sameWhileUnchanged({ timeline, progress, terms, clash, conflict })];
      }),
    );
  },
);

/** `selectCatchUp(state, now)`. Only the latest `now` is remembered. */
export const selectCatchUp = createLatestSelector(
  [
    selectPlan,
    selectWatchItems,
    selectAllProgress,
    (state) => selectAlertMemory(state).seenAt,
    (state) => selectAlertMemory(state).switchedPast,
    (state, now) => now,
  ],
  (plan, watchItems, progress, seenAt, switchedPast, now) =>
    catchUpList({
      plan,
      watchItems,
      progress,
      seenAt,
      now,
      wasSet: ({ id }) => switchedPast[id]?.wasSet ?? true,
    }),
);

/** How far the device's clock is ahead, if that is enough to matter. Otherwise 0. */
export function selectClockError(state) {
  const { clockSkew } = selectFreshness(state);
  return Math.abs(clockSkew) > TOLERATED_SKEW ? clockSkew : 0;
}

/** Null until the phone has been asked. */
export const selectPermission = (state) => selectDelivery(state).permission;

export const isAllowed = (permission) =>
  permission?.status === 'granted' && !permission.blockedChannels.length;

export function selectIsPermissionMissing(state) {
  const permission = selectPermission(state);
  return permission !== null && !isAllowed(permission);
}

/** What holds back a star's alerts: `permission`, and then whatever `findSilencers` names. */
export function selectSilencers(state, complexId, now) {
  const star = selectStars(state).get(complexId);
  if (!star) return NONE;
  const watchItem = selectWatchItem(state, complexId);
  const silencers = findSilencers({ ...star, watchItem, settings: selectSettings(state), now });
  const hasAlerts = selectComingAlerts(state, complexId, now).length > 0;
  return hasAlerts && selectIsPermissionMissing(state) ? ['permission', ...silencers] : silencers;
}

/**
 * `(state, now)`, for the check-up: whether a global switch is off, and the stars that their own
 * switches silence altogether, as `{complexId, causes}`.
 */
export const selectSilence = createLatestSelector(
  [(state) => state, (state, now) => now],
  (state, now) => {
    const { dayBeforeOn, atEndOn } = selectSettings(state);
    const stars = [...selectStars(state).keys()]
      .filter((id) => !selectComingAlerts(state, id, now).length)
      .map((complexId) => ({ complexId, causes: selectSilencers(state, complexId, now) }))
      .filter(({ causes }) => causes.includes('starSwitch') && !causes.includes('answer'))
      .map(({ complexId }) => ({ complexId, causes: ['starSwitch'] }));
    return { isSwitchedOff: !dayBeforeOn || !atEndOn, stars };
  },
  { devModeChecks: { identityFunctionCheck: 'never' } },
);

/** The instants whose alerts the phone has accepted, soonest first. */
export const selectArmedInstants = createSelector(
  [(state) => selectDelivery(state).confirmed],
  (confirmed) =>
    new Set(Object.values(confirmed).flatMap(({ kind, at }) => (kind === 'alerts' ? [at] : []))),
  { memoizeOptions: { resultEqualityCheck: (a, b) => shallowEqual([...a], [...b]) } },
);
