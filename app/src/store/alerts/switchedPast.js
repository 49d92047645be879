import { kstIso } from '@aptcal/core';
import { selectSettings } from '../preferences';
import { selectWatchItem, selectWatchItems } from '../watch';
import { alertsOnlyIn, selectPlan } from './plan';
import { alertMemoryChanged, selectAlertMemory } from './slices';

/** Whether a switch may have moved. One that came or went with its star has not. */
export const maySwitchHaveMoved = (state, before) =>
  selectSettings(state) !== selectSettings(before) ||
  (selectWatchItems(state) !== selectWatchItems(before) &&
    selectWatchItems(state).some(
      (item) => item !== (selectWatchItem(before, item.complexId) ?? item),
    ));

/**
 * The plan holds past alerts too, so a switch that is turned on adds some that were never set.
 * Notes which they are, and which had really been set when it was turned off.
 */
export const noteSwitchedPast =
  (before) =>
  (dispatch, getState, { now }) => {
    const after = getState();
    const at = now();
    const present = kstIso(at);
    const dueOnlyIn = (state, other, wasSet) =>
      alertsOnlyIn(selectPlan(state, at), selectPlan(other, at))
        .filter(
          ({ complexId, fireAt, mattersUntil }) =>
            fireAt <= present && present < mattersUntil && selectWatchItem(other, complexId),
        )
        .map(({ id, mattersUntil }) => [id, { wasSet, until: mattersUntil }]);
    const noted = [...dueOnlyIn(before, after, true), ...dueOnlyIn(after, before, false)];
    if (!noted.length) return;
    // The first note on an alert is the true one.
    const known = Object.entries(selectAlertMemory(after).switchedPast);
    const switchedPast = [...noted, ...known.filter(([, { until }]) => present < until)];
    dispatch(alertMemoryChanged({ switchedPast: Object.fromEntries(switchedPast) }));
  };
