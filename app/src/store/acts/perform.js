import { describeAlert, distinct, kstIso } from '@aptcal/core';
import { nanoid } from 'nanoid/non-secure';
import { alertsOnlyIn, selectComplexPlan, selectPlan, selectStars } from '../alerts';
import { selectTimeline } from '../content';
import {
  progressChanged,
  selectProgress,
  selectSettings,
  selectWords,
  settingsChanged,
} from '../preferences';
import { restoreStarState, selectStarState } from '../watch';
import { ACT_TYPES, ensureStar } from './actTypes';
import {
  endingAdded,
  endingsExpired,
  questionAsked,
  questionClosed,
  selectEndings,
  selectQuestion,
} from './actsSlice';

const touchedIds = (act, state) => ACT_TYPES[act.type].complexIds?.(state) ?? [act.complexId];

const namesFor = (state, complexIds) =>
  complexIds.map((id) => ({ name: selectTimeline(state, id)?.complex.name ?? id }));

function takeSnapshot(state, act) {
  const settings = selectSettings(state);
  return {
    complexes: touchedIds(act, state).map((complexId) => ({
      complexId,
      star: selectStarState(state, complexId),
      progress: selectProgress(state, complexId),
    })),
    settings: Object.fromEntries(Object.keys(act.change ?? {}).map((key) => [key, settings[key]])),
  };
}

/** The future alerts that were in the plan and are not now. An act on one complex ends only its own. */
function endedAlerts({ type, complexId }, before, after, now) {
  const present = kstIso(now);
  const planIn = (state) =>
    ACT_TYPES[type].complexIds ? selectPlan(state, now) : selectComplexPlan(state, complexId);
  return alertsOnlyIn(planIn(before), planIn(after)).filter(({ fireAt }) => fireAt > present);
}

/** Whether two acts changed the same thing, so that the later must be undone first. */
const overlap = (one, other) =>
  one.complexIds.some((id) => other.complexIds.includes(id)) ||
  (one.act.type === 'settings' && other.act.type === 'settings');

const perform =
  (act) =>
  (dispatch, getState, { now }) => {
    const type = ACT_TYPES[act.type];
    const before = getState();
    const star = type.needsStar?.(act) ? dispatch(ensureStar(act.complexId)) : null;
    if (star === 'full') return { complexId: act.complexId, star };
    dispatch(type.run(act));

    const ended = endedAlerts(act, before, getState(), now());
    const complexIds = touchedIds(act, before);
    const hasEnding = ended.length > 0 || Boolean(type.isRemoval?.(act));
    if (hasEnding) {
      const stage = (alert) =>
        describeAlert(selectWords(before), alert, selectStars(before).get(alert.complexId), {
          asOf: now(),
        }).stage;
      dispatch(
        endingAdded({
          id: nanoid(),
          act,
          complexIds,
          names: namesFor(before, distinct([...complexIds, ...ended.map((one) => one.complexId)])),
          stages: distinct(ended.map(stage)),
          count: distinct(ended.map(({ complexId, fireAt }) => complexId + fireAt)).length,
          snapshot: takeSnapshot(before, act),
        }),
      );
    } else {
      // An undo from before this act would take it back too, without a word.
      const outdated = selectEndings(getState()).filter((old) => overlap(old, { act, complexIds }));
      if (outdated.length) dispatch(endingsExpired(outdated.map(({ id }) => id)));
    }
    return { complexId: act.complexId, star, hasEnding };
  };

/**
 * Does an act (see ACT_TYPES), or asks first. Returns `{complexId, star, hasEnding}`, where `star`
 * is `new` if the act starred the complex, and `full` if there was no room to.
 */
export const requestAct =
  (act) =>
  (dispatch, getState, { now }) => {
    const state = getState();
    const reason = ACT_TYPES[act.type].question?.(act, state, now());
    if (!reason) return dispatch(perform(act));
    dispatch(questionAsked({ act, reason, names: namesFor(state, touchedIds(act, state)) }));
    return {};
  };

export const confirmAct = () => (dispatch, getState) => {
  const question = selectQuestion(getState());
  dispatch(questionClosed());
  return question ? dispatch(perform(question.act)) : {};
};

/** Puts back what was there before an act, and so also before any later act on the same thing. */
export const undoEnding = (id) => (dispatch, getState) => {
  const endings = selectEndings(getState());
  const index = endings.findIndex((ending) => ending.id === id);
  if (index < 0) return {};
  const undone = endings.slice(index).filter((later) => overlap(later, endings[index]));
  dispatch(endingsExpired(undone.map((ending) => ending.id)));
  let isFull = false;
  for (const { snapshot } of undone.reverse()) {
    for (const { complexId, star, progress } of snapshot.complexes) {
      dispatch(progressChanged({ complexId, ...progress }));
      if (!dispatch(restoreStarState(complexId, star))) isFull = true;
    }
    if (Object.keys(snapshot.settings).length) dispatch(settingsChanged(snapshot.settings));
  }
  return isFull ? { star: 'full' } : {};
};
