import {
  MINUTE,
  NO_PROGRESS,
  catchUpList,
  findSilencers,
  findWinConflicts,
  findWinnerClashes,
  groupByInstant,
  groupedBy,
  isFinished,
  kstIso,
  planAlerts,
} from '@aptcal/core';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { selectFreshness, selectStarredTimelines } from '../content';
import { selectAllProgress, selectSettings } from '../preferences';
import { selectAllTerms } from '../terms';
import { selectWatchItem, selectWatchItems } from '../watch';
import { selectAlertMemory, selectDelivery } from './slices';

/** A slow reply alone can put the two clocks some seconds apart. */
const TOLERATED_SKEW = 2 * MINUTE;
const NONE = [];

/** Even an appointment cannot be worded until its complex is known. */
const selectKnownWatchItems = createSelector(
  [selectWatchItems, selectStarredTimelines],
  (watchItems, timelines) => {
    const known = new Set(timelines.map(({ complex }) => complex.id));
    return watchItems.filter(({ complexId }) => known.has(complexId));
  },
);

/** Past alerts too: it then changes only with its inputs, and each reader cuts it at its own now. */
export const selectPlan = createSelector(
  [
    selectKnownWatchItems,
    selectStarredTimelines,
    selectAllProgress,
    selectAllTerms,
    (state) => selectSettings(state).dayBeforeOn,
    (state) => selectSettings(state).atEndOn,
    (state) => selectSettings(state).winnerAlert,
  ],
  (watchItems, timelines, progress, terms, dayBeforeOn, atEndOn, winnerAlert) =>
    planAlerts({
      watchItems,
      schedule: timelines.flatMap(({ items }) => items),
      settings: { dayBeforeOn, atEndOn, winnerAlert },
      progress,
      terms: Object.values(terms),
      now: 0,
    }),
);

export const selectInstants = createSelector([selectPlan, selectAllProgress], groupByInstant);

const selectPlanByComplex = createSelector([selectPlan], (plan) =>
  groupedBy(plan, ({ complexId }) => complexId),
);

export const selectComplexPlan = (state, complexId) =>
  selectPlanByComplex(state).get(complexId) ?? NONE;

export function selectComingAlerts(state, complexId, now) {
  const present = kstIso(now);
  return selectComplexPlan(state, complexId).filter(({ fireAt }) => fireAt > present);
}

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
      stars.map((star) => {
        const { id } = star.timeline.complex;
        return [id, { ...star, clash: clashes.get(id), conflict: conflicts.get(id) }];
      }),
    );
  },
);

/** `selectCatchUp(state, now)`. Only the latest `now` is remembered. */
export const selectCatchUp = createSelector(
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
  { memoize: lruMemoize, argsMemoize: lruMemoize },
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
export const selectSilence = createSelector(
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
  {
    memoize: lruMemoize,
    argsMemoize: lruMemoize,
    devModeChecks: { identityFunctionCheck: 'never' },
  },
);

/** The instants whose alerts the phone has accepted, soonest first. */
export const selectArmedInstants = createSelector(
  [(state) => selectDelivery(state).confirmed],
  (confirmed) =>
    new Set(Object.values(confirmed).flatMap(({ kind, at }) => (kind === 'alerts' ? [at] : []))),
  { memoizeOptions: { resultEqualityCheck: (a, b) => shallowEqual([...a], [...b]) } },
);
