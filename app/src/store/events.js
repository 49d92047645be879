// Actions that one area announces and others react to.
import { createAction } from '@reduxjs/toolkit';

/** Time to look for news: `start` (stored state has loaded), `foreground`, `reconnect` or `timer`. */
export const appWoke = createAction('app/woke');

/** `{from, to}`: two complexes turned out to be one notice, and only the id `to` lives on. */
export const complexMerged = createAction('content/complexMerged');
