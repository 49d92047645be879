import { tellingTime } from '@aptcal/core';
import { takingTurns } from '../takingTurns';
import { noticesNotification } from './notifications';
import { noticesTold } from './searchesSlice';
import { selectNotifiesOfNotices, selectUnseenFinds } from './selectors';

const tellInTurn = takingTurns(async (dispatch, getState, { notifier, now, storage }) => {
  const state = getState();
  const foundAt = now();
  const untold = selectUnseenFinds(state, foundAt)
    .filter(({ tellAt }) => tellAt === null)
    .map(({ timeline }) => timeline);
  if (!untold.length) return;
  const complexIds = untold.map(({ complex }) => complex.id);
  // With the switch off they count as told, or turning it on would bring the whole backlog.
  const notifies = selectNotifiesOfNotices(state);
  const tellAt = notifies ? tellingTime(foundAt) : foundAt;
  if (notifies && tellAt === foundAt) {
    const notification = noticesNotification(state, 'found', untold, foundAt);
    try {
      // If the run dies before it is noted as told, the next one replaces it under the same id.
      await notifier.schedule({ ...notification, id: `notices-${complexIds[0]}` });
    } catch {
      // A phone without permission refuses. They stay marked on screen, and are told once they can be.
      return;
    }
  }
  dispatch(noticesTold({ complexIds, tellAt }));
  await storage.flush();
});

/** Tells of all untold finds in one notification, or leaves them for the reconciler to set for 08:00. */
export const tellOfNotices = () => tellInTurn;
