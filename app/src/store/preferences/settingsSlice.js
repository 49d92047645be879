import { InstantField, LANGUAGES } from '@aptcal/core';
import { createSelector, createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { languageFor, wordsIn } from '../../i18n';

export const WINNER_ALERTS = ['midnight', 'morning', 'both'];
export const CALENDAR_VIEWS = ['month', 'lines'];

export const SettingsSchema = v.object({
  dayBeforeOn: v.boolean(),
  atEndOn: v.boolean(),
  winnerAlert: v.picklist(WINNER_ALERTS),
  // Null follows the device.
  language: v.nullable(v.picklist(LANGUAGES)),
  isOnboarded: v.boolean(),
  lastSyncAt: v.nullable(InstantField),
  calendarView: v.optional(v.picklist(CALENDAR_VIEWS)),
});

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    dayBeforeOn: true,
    atEndOn: true,
    winnerAlert: 'midnight',
    language: null,
    isOnboarded: false,
    lastSyncAt: null,
  },
  reducers: {
    settingsChanged: (settings, { payload }) => ({ ...settings, ...payload }),
  },
});

export const { settingsChanged } = settingsSlice.actions;

export const selectSettings = (state) => state.settings;

export const selectCalendarView = (state) => state.settings.calendarView ?? 'month';

// Asking the device its language is slow, and it can only have changed while the app was away.
export const selectWords = createSelector(
  [(state) => state.settings.language, (state) => state.alertMemory.openedAt],
  (language) => wordsIn(languageFor(language)),
);
