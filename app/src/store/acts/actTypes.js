import {
  DUTY_EVENT,
  distinct,
  isAnswerEarly,
  isFinished,
  isGivenUp,
  isSigningEarly,
  withAnswer,
  withAppointment,
  withSegment,
  withoutAnswer,
} from '@aptcal/core';
import { nanoid } from 'nanoid/non-secure';
import { selectTimeline } from '../content';
import { answersForgotten, progressChanged, selectProgress, settingsChanged } from '../preferences';
import { selectIsAtStake } from '../stakes';
import {
  leftoverStarsRemoved,
  lossSettled,
  restoreStar,
  selectLeftoverStars,
  selectLoss,
  selectWatchItem,
  setEnabledEvents,
  starComplex,
  unstarComplex,
} from '../watch';

function setSwitches(dispatch, getState, complexId, events, isOn) {
  const current = selectWatchItem(getState(), complexId)?.enabledEvents ?? [];
  const enabledEvents = isOn
    ? distinct([...current, ...events])
    : current.filter((event) => !events.includes(event));
  dispatch(setEnabledEvents({ complexId, enabledEvents }));
}

/** An act that changes a complex's progress by `change(progress, act)`. */
const changing = (change) => (act) => (dispatch, getState) => {
  const { complexId } = act;
  dispatch(progressChanged({ complexId, ...change(selectProgress(getState(), complexId), act) }));
};

const unstar =
  ({ complexId }) =>
  (dispatch) => {
    dispatch(unstarComplex(complexId));
    dispatch(answersForgotten(complexId));
  };

const answer = changing(
  (progress, { status, appliedItemIds = progress.appliedItemIds, isAllotted }) => ({
    ...withAnswer(progress, status),
    appliedItemIds,
    ...(isAllotted && { isAllotted }),
  }),
);

const ifAtStake = (state, complexIds, now) =>
  complexIds.some((id) => selectIsAtStake(state, id, now)) && 'atStake';

/**
 * An act is `{type, complexId, …}`. For each type:
 * - `run(act)` is its thunk. `needsStar(act)` stars the complex first, since only a star has alerts.
 * - `question(act, state, now)` is why to ask first, if there is a reason.
 * - `isRemoval(act)` gives it an undo even when no alert was left to end.
 * - `complexIds(state)` names what it changes, where that is not the one complex.
 */
export const ACT_TYPES = {
  star: { needsStar: () => true, run: () => () => {} },
  unstar: {
    run: unstar,
    question: ({ complexId }, state, now) => ifAtStake(state, [complexId], now),
    isRemoval: () => true,
  },
  // {events, isOn}
  switch: {
    run:
      ({ complexId, events, isOn }) =>
      (dispatch, getState) =>
        setSwitches(dispatch, getState, complexId, events, isOn),
    question: ({ complexId, events, isOn }, state, now) =>
      !isOn && events.includes(DUTY_EVENT) && ifAtStake(state, [complexId], now),
  },
  // {status, appliedItemIds?, isAllotted?}
  answer: {
    needsStar: (act) => !isGivenUp(act),
    run: (act) => (dispatch, getState) => {
      dispatch(answer(act));
      if (['won', 'signed'].includes(act.status))
        setSwitches(dispatch, getState, act.complexId, [DUTY_EVENT], true);
    },
    question({ complexId, status }, state, now) {
      const timeline = selectTimeline(state, complexId);
      const progress = selectProgress(state, complexId);
      if (isAnswerEarly(timeline, progress, status, now)) return 'early';
      return status === 'signed' && isSigningEarly(timeline, progress, now) && 'beforeContract';
    },
    isRemoval: isFinished,
  },
  takeBack: { run: changing(withoutAnswer) },
  // {segment, isOn}
  tick: {
    run: changing(({ mutedItemIds }, { segment, isOn }) => ({
      mutedItemIds: withSegment(mutedItemIds, segment, !isOn),
    })),
  },
  claim: {
    run: changing(({ claimedItemIds }, { segment, isOn }) => ({
      claimedItemIds: withSegment(claimedItemIds, segment, isOn),
    })),
  },
  // {kind, at}
  addAppointment: {
    needsStar: () => true,
    run: changing(({ appointments }, { kind, at }) => ({
      appointments: withAppointment(appointments, { id: nanoid(), kind, at }),
    })),
  },
  // {id}
  removeAppointment: {
    run: changing(({ appointments }, { id }) => ({
      appointments: appointments.filter((other) => other.id !== id),
    })),
    isRemoval: () => true,
  },
  // {fields}: of a winner's or a reserve's own particulars.
  note: { run: changing((progress, { fields }) => fields) },
  // {id, edit}. With no id it adds one, and with no edit it takes the user's word back.
  editPayment: {
    run: changing(({ paymentEdits, addedPaymentIds }, { id, edit }) => {
      const paymentId = id ?? nanoid();
      const { [paymentId]: earlier, ...others } = paymentEdits;
      if (!edit) {
        return {
          paymentEdits: others,
          addedPaymentIds: addedPaymentIds.filter((one) => one !== id),
        };
      }
      return {
        paymentEdits: { ...others, [paymentId]: { ...earlier, ...edit } },
        addedPaymentIds: id ? addedPaymentIds : [...addedPaymentIds, paymentId],
      };
    }),
    isRemoval: ({ edit }) => !edit,
  },
  // {change}: of the two global switches.
  settings: { complexIds: () => [], run: ({ change }) => settingsChanged(change) },
  removeLeftovers: {
    complexIds: (state) => selectLeftoverStars(state).map(({ complexId }) => complexId),
    run: () => leftoverStarsRemoved(),
    question: (act, state, now) =>
      ifAtStake(state, ACT_TYPES.removeLeftovers.complexIds(state), now) || 'leftovers',
    isRemoval: () => true,
  },

  // The answers to what another device took away.
  keepLoss: { run: ({ complexId }) => lossSettled(complexId) },
  acceptLoss: {
    run: (act) => (dispatch, getState) => {
      const { isRemoved, events } = selectLoss(getState(), act.complexId);
      dispatch(lossSettled(act.complexId));
      if (isRemoved) dispatch(unstar(act));
      else setSwitches(dispatch, getState, act.complexId, events, false);
    },
  },
  undoLoss: {
    run:
      ({ complexId }) =>
      (dispatch, getState) => {
        const { star, events } = selectLoss(getState(), complexId);
        if (!dispatch(restoreStar(star))) return;
        setSwitches(dispatch, getState, complexId, events, true);
        dispatch(lossSettled(complexId));
      },
  },
};

/** Stars the complex, starting clean. Returns `new`, `full`, or null if it had a star. */
export const ensureStar = (complexId) => (dispatch, getState) => {
  if (selectWatchItem(getState(), complexId)) return null;
  if (!dispatch(starComplex(complexId))) return 'full';
  dispatch(answersForgotten(complexId));
  return 'new';
};
