import { useDispatch, useSelector } from 'react-redux';
import { useWords } from '../../hooks/useWords';
import {
  lookUpMonth,
  refreshContent,
  selectFreshness,
  selectLookupState,
} from '../../store/content';
import { filtersCleared, selectHasFilters } from '../../store/preferences';
import { ActionButton, EmptyState } from '../common';
import { NotLoaded } from './NotLoaded';

/** Why a day or a month of the calendar is empty, and what to do about it. */
export function NothingScheduled({ month, title }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const { updatedAt, problem, isRefreshing } = useSelector(selectFreshness);
  const lookup = useSelector((state) => selectLookupState(state, month));
  const hasFilters = useSelector(selectHasFilters);

  if (lookup === 'loading' || (!updatedAt && (isRefreshing || !problem))) {
    return <EmptyState busy title={t('common.loading')} />;
  }
  if (lookup === 'failed' || !updatedAt) {
    const retry = () => dispatch(updatedAt ? lookUpMonth(month) : refreshContent());
    return <NotLoaded onRetry={retry} />;
  }
  if (!hasFilters) return <EmptyState icon="calendar-clear-outline" title={title} />;
  return (
    <EmptyState icon="funnel-outline" title={t('calendar.noMatch')}>
      <ActionButton
        kind="outlined"
        label={t('calendar.clearFilters')}
        onPress={() => dispatch(filtersCleared())}
      />
    </EmptyState>
  );
}
