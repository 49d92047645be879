import { FiltersSchema, filtersSlice } from './filtersSlice';
import { STORED_PROGRESS, progressSlice } from './progressSlice';
import { SettingsSchema, settingsSlice } from './settingsSlice';

export * from './filtersSlice';
export * from './progressSlice';
export * from './settingsSlice';

export const preferencesArea = {
  slices: [settingsSlice, filtersSlice, progressSlice],
  stored: {
    settings: { schema: SettingsSchema },
    filters: { schema: FiltersSchema, disposable: true },
    progress: STORED_PROGRESS,
  },
};
