// The plan is worked out star by star, so that a change to one star costs as little with 300 as with none.
import {
  groupedBy,
  inFiringOrder,
  kstDay,
  kstInstant,
  kstIso,
  mayAlertAfter,
  planStar,
  toInstant,
} from '@aptcal/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectStarredTimelines, selectTimeline } from '../content';
import { selectAllProgress, selectSettings } from '../preferences';
import { reusing } from '../reusing';
import { selectAllTerms } from '../terms';
import { selectWatchItem, selectWatchItems } from '../watch';

const NONE = [];

const selectPlanSettings = createSelector(
  ['dayBeforeOn', 'atEndOn', 'winnerAlert'].map((name) => (state) => selectSettings(state)[name]),
  (dayBeforeOn, atEndOn, winnerAlert) => ({ dayBeforeOn, atEndOn, winnerAlert }),
);

const planOf = reusing(
  (timeline, watchItem, progress, terms, settings) =>
    inFiringOrder(planStar(watchItem, timeline.segments, { progress, terms }, settings)),
  (...inputs) => inputs,
);

/** One star's alerts, past ones too. Even an appointment cannot be worded until its complex is known. */
export function selectComplexPlan(state, complexId) {
  const watchItem = selectWatchItem(state, complexId);
  const timeline = watchItem && selectTimeline(state, complexId);
  if (timeline?.complex.id !== complexId) return NONE;
  const [progress, terms] = [selectAllProgress(state), selectAllTerms(state)];
  return planOf(
    timeline,
    watchItem,
    progress[complexId],
    terms[complexId],
    selectPlanSettings(state),
  );
}

export function selectComingAlerts(state, complexId, now) {
  const present = kstIso(now);
  return selectComplexPlan(state, complexId).filter(({ fireAt }) => fireAt > present);
}

const selectPlanFrom = createSelector(
  [
    selectWatchItems,
    selectStarredTimelines,
    selectAllProgress,
    selectAllTerms,
    selectPlanSettings,
    (state, from) => from,
  ],
  (watchItems, timelines, progress, terms, settings, from) => {
    const items = new Map(watchItems.map((item) => [item.complexId, item]));
    return inFiringOrder(
      timelines.flatMap((timeline) => {
        const { id } = timeline.complex;
        return mayAlertAfter(timeline, progress[id], from)
          ? planOf(timeline, items.get(id), progress[id], terms[id], settings)
          : NONE;
      }),
    );
  },
);

/**
 * The alerts of every star that is not long over at `now`. Past alerts too: it then changes only
 * with its inputs and the day, and each reader cuts it at its own now.
 */
export const selectPlan = (state, now = 0) => selectPlanFrom(state, kstInstant(kstDay(now)));

const instantOf = reusing(toInstant, (alerts, progress) => [...alerts, progress]);

/** `(state, now)`: that plan as a Map from each instant to its `toInstant`, soonest first. */
export const selectInstants = createSelector(
  [selectPlan, selectAllProgress],
  (plan, progress) =>
    new Map(
      Array.from(groupedBy(plan, ({ fireAt }) => fireAt).values(), (alerts) => {
        const instant = instantOf(alerts, progress);
        return [instant.at, instant];
      }),
    ),
);

/** The alerts of one plan that another lacks. An untouched star's are the very same objects. */
export function alertsOnlyIn(plan, other) {
  const shared = new Set(other);
  const changed = plan.filter((alert) => !shared.has(alert));
  const complexIds = new Set(changed.map(({ complexId }) => complexId));
  const otherIds = new Set(
    other.filter((one) => complexIds.has(one.complexId)).map(({ id }) => id),
  );
  return changed.filter(({ id }) => !otherIds.has(id));
}
