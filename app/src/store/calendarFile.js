import { listEvents, writeCalendar } from '@aptcal/core';
import { selectProgress, selectSettings, selectWords } from './preferences';
import { selectStarTerms } from './terms';

/** Saves the user's steps that are still to come. It is built here, as it holds their progress. */
export const saveToCalendar =
  (timeline) =>
  async (dispatch, getState, { saveCalendarFile, now }) => {
    const state = getState();
    const { id } = timeline.complex;
    const words = selectWords(state).portable;
    const events = listEvents(words, timeline, {
      progress: selectProgress(state, id),
      terms: selectStarTerms(state, id),
      winnerAlert: selectSettings(state).winnerAlert,
      isWanted: (step) => step.state !== 'ended',
      now: now(),
    });
    if (events.length) await saveCalendarFile(id, writeCalendar(words, events));
    return events.length;
  };
