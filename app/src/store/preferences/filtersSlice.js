import { HOUSING_TYPES, REGIONS, SUPPLY_TYPES } from '@aptcal/core';
import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';

export const FILTER_CHOICES = {
  regions: REGIONS,
  housingTypes: HOUSING_TYPES,
  supplyTypes: SUPPLY_TYPES,
};

export const FiltersSchema = v.object({
  regions: v.array(v.picklist(REGIONS)),
  housingTypes: v.array(v.picklist(HOUSING_TYPES)),
  supplyTypes: v.array(v.picklist(SUPPLY_TYPES)),
  eligibleOnly: v.boolean(),
});

const NO_FILTERS = {
  regions: [],
  housingTypes: [],
  supplyTypes: [],
  eligibleOnly: false,
  showMaybes: false,
};

/** Shared by the calendar and the search. */
export const filtersSlice = createSlice({
  name: 'filters',
  initialState: NO_FILTERS,
  reducers: {
    filterToggled(filters, { payload: { group, choice } }) {
      const chosen = filters[group];
      filters[group] = chosen.includes(choice)
        ? chosen.filter((other) => other !== choice)
        : [...chosen, choice];
    },
    filtersChanged: (filters, { payload }) => ({ ...filters, ...payload }),
    filtersCleared: () => NO_FILTERS,
  },
});

export const { filterToggled, filtersChanged, filtersCleared } = filtersSlice.actions;

export const selectFilters = (state) => state.filters;

export const selectHasFilters = ({ filters }) =>
  filters.eligibleOnly || Object.keys(FILTER_CHOICES).some((group) => filters[group].length > 0);
