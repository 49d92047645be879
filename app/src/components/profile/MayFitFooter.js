import { choosesOnlyRentals } from '@aptcal/core';
import { useDispatch, useSelector } from 'react-redux';
import { useEligibleCounts } from '../../hooks/useEligibleCounts';
import { useWords } from '../../hooks/useWords';
import { filtersChanged, selectFilters } from '../../store/preferences';
import { rentalMaybesFolded, selectIsEligibleOnly, selectShowsMaybes } from '../../store/profile';
import { ActionButton, PageColumn } from '../common';

function MaybesToggle() {
  const { t } = useWords();
  const dispatch = useDispatch();
  const showMaybes = useSelector(selectShowsMaybes);
  const isOnlyRentals = choosesOnlyRentals(useSelector(selectFilters));
  const { maybe: count } = useEligibleCounts();
  if (!count) return null;

  function toggle() {
    if (isOnlyRentals) dispatch(rentalMaybesFolded(showMaybes));
    dispatch(filtersChanged({ showMaybes: !showMaybes && !isOnlyRentals }));
  }

  return (
    <PageColumn>
      <ActionButton
        kind="outlined"
        label={t(showMaybes ? 'eligible.hideMaybes' : 'eligible.mayFit', { count })}
        onPress={toggle}
      />
    </PageColumn>
  );
}

export const MayFitFooter = () => (useSelector(selectIsEligibleOnly) ? <MaybesToggle /> : null);
