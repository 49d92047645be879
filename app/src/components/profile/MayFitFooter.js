import { useDispatch, useSelector } from 'react-redux';
import { useEligibleCounts } from '../../hooks/useEligibleCounts';
import { useWords } from '../../hooks/useWords';
import { filtersChanged, selectFilters } from '../../store/preferences';
import { selectIsEligibleOnly } from '../../store/profile';
import { ActionButton, PageColumn } from '../common';

function MaybesToggle() {
  const { t } = useWords();
  const dispatch = useDispatch();
  const { showMaybes } = useSelector(selectFilters);
  const { maybe: count } = useEligibleCounts();
  if (!count) return null;
  return (
    <PageColumn>
      <ActionButton
        kind="outlined"
        label={t(showMaybes ? 'profile.hideMaybes' : 'profile.mayFit', { count })}
        onPress={() => dispatch(filtersChanged({ showMaybes: !showMaybes }))}
      />
    </PageColumn>
  );
}

export const MayFitFooter = () => (useSelector(selectIsEligibleOnly) ? <MaybesToggle /> : null);
