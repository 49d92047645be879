import { matchesFilters } from '@aptcal/core';
import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { selectEntries } from '../store/content';
import { selectFilters } from '../store/preferences';

const selectFiltered = createSelector([selectEntries, selectFilters], (entries, filters) =>
  entries.filter(({ complex }) => matchesFilters(complex, filters)),
);

/** The complexes that pass the filters. */
export const useVisibleEntries = () => useSelector(selectFiltered);
