import { kstIso } from '@aptcal/core';
import { selectWatchItem } from '../watch';
import { selectPlan } from './selectors';
import { alertMemoryChanged, selectAlertMemory } from './slices';

/**
 * The plan holds past alerts too, so a switch that is turned on adds some that were never set.
 * Notes which they are, and which had really been set when it was turned off.
 */
export const noteSwitchedPast =
  (before) =>
  (dispatch, getState, { now }) => {
    const after = getState();
    const present = kstIso(now());
    const due = (state, other) =>
      selectPlan(state).filter(
        ({ complexId, fireAt, mattersUntil }) =>
          fireAt <= present && present < mattersUntil && selectWatchItem(other, complexId),
      );
    const onlyIn = (alerts, others, wasSet) => {
      const otherIds = new Set(others.map(({ id }) => id));
      return alerts
        .filter(({ id }) => !otherIds.has(id))
        .map(({ id, mattersUntil }) => [id, { wasSet, until: mattersUntil }]);
    };
    const [was, is] = [due(before, after), due(after, before)];
    const noted = [...onlyIn(was, is, true), ...onlyIn(is, was, false)];
    if (!noted.length) return;
    // The first note on an alert is the true one.
    const known = Object.entries(selectAlertMemory(after).switchedPast);
    const switchedPast = [...noted, ...known.filter(([, { until }]) => present < until)];
    dispatch(alertMemoryChanged({ switchedPast: Object.fromEntries(switchedPast) }));
  };
