import { isAlike } from '@aptcal/core';
import { selectWords } from '../preferences';
import { takingTurns } from '../takingTurns';
import { deliveryChanged, selectDelivery } from './slices';
import { ARMING_MARGIN, compareWithPhone } from './wanted';
import { notifierLabels } from './notifications';

const reconcile = takingTurns(async (dispatch, getState, { notifier, now }) => {
  let failure = null;
  /** One refusal must not cost the other alerts. The first is shown to the user. */
  async function attempt(call) {
    try {
      return (await call()) ?? true;
    } catch (error) {
      failure ??= error.message;
      return null;
    }
  }

  const before = selectDelivery(getState());
  const mustRearm = before.isInDoubt || before.failure !== null;
  if (before.isInDoubt) dispatch(deliveryChanged({ isInDoubt: false }));
  if (mustRearm) await attempt(() => notifier.prepare(notifierLabels(selectWords(getState()))));
  const permission = (await attempt(notifier.permission)) ?? before.permission;
  // Shown at once: arming can take a moment.
  if (!isAlike(permission, before.permission)) dispatch(deliveryChanged({ permission }));

  const listed = (await attempt(notifier.list)) ?? [];
  const { wanted, strays, uncoveredFrom } = compareWithPhone(getState(), listed, now());
  // Cancelling comes first, because a full iPhone makes room by dropping its oldest.
  for (const id of strays) await attempt(() => notifier.cancel(id));

  const listedIds = new Set(listed.map(({ id }) => id));
  const confirmed = {};
  for (const notification of wanted) {
    const { id, at } = notification;
    const isInPlace =
      !mustRearm && listedIds.has(id) && isAlike(before.confirmed[id], notification);
    if (isInPlace) confirmed[id] = before.confirmed[id];
    else if (at > now() + ARMING_MARGIN && (await attempt(() => notifier.schedule(notification)))) {
      confirmed[id] = notification;
    }
  }
  dispatch(deliveryChanged({ confirmed, uncoveredFrom, failure }));
});

/**
 * Brings the phone in line with the plan, and resolves when it is. `afresh` arms everything again,
 * even what the phone lists.
 */
export const reconcileAlerts =
  ({ afresh = false } = {}) =>
  (dispatch) => {
    if (afresh) dispatch(deliveryChanged({ isInDoubt: true }));
    return dispatch(reconcile);
  };
