import { STORED_CASH, cashSlice } from './cashSlice';
import { FiltersSchema, filtersSlice } from './filtersSlice';
import { STORED_PROGRESS, progressSlice } from './progressSlice';
import { SettingsSchema, settingsSlice } from './settingsSlice';

export * from './cashSlice';
export * from './filtersSlice';
export * from './progressSlice';
export * from './settingsSlice';

export const preferencesArea = {
  slices: [settingsSlice, filtersSlice, progressSlice, cashSlice],
  stored: {
    settings: { schema: SettingsSchema },
    filters: { schema: FiltersSchema, disposable: true },
    progress: STORED_PROGRESS,
    cash: STORED_CASH,
  },
};
