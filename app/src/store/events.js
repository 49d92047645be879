// Actions that one area announces and others react to.
import { createAction } from '@reduxjs/toolkit';

/** Time to look for news: `start`, `foreground`, `reconnect`, `timer` or `retry`. */
export const appWoke = createAction('app/woke');

/** `{from, to}`: two complexes turned out to be one notice, and only the id `to` lives on. */
export const complexMerged = createAction('content/complexMerged');

/** `{complexId, before, after}`: a star's schedule items were replaced, perhaps under new ids. */
export const scheduleCorrected = createAction('content/scheduleCorrected');
