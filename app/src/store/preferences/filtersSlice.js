import { NO_OFFER_FILTERS, OfferFiltersSchema, narrowsOffers } from '@aptcal/core';
import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';

export const FiltersSchema = v.object({
  ...OfferFiltersSchema.entries,
  openNow: v.optional(v.boolean(), false),
  eligibleOnly: v.boolean(),
});

const NO_FILTERS = {
  ...NO_OFFER_FILTERS,
  openNow: false,
  eligibleOnly: false,
  showMaybes: false,
  // Whether to list those whose price or size is asked about, but unknown.
  showUnknown: false,
};

/** Shared by the calendar and the search. */
export const filtersSlice = createSlice({
  name: 'filters',
  initialState: NO_FILTERS,
  reducers: {
    filtersChanged: (filters, { payload }) => ({ ...filters, ...payload }),
    filtersCleared: () => NO_FILTERS,
  },
});

export const { filtersChanged, filtersCleared } = filtersSlice.actions;

export const selectFilters = (state) => state.filters;

/** Whether anything but "Eligible only" is chosen. */
export const selectIsNarrowed = ({ filters }) => filters.openNow || narrowsOffers(filters);

export const selectHasFilters = (state) => state.filters.eligibleOnly || selectIsNarrowed(state);
