import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { useUnknownTimelines } from '../../hooks/useVisibleTimelines';
import { useWords } from '../../hooks/useWords';
import { filtersChanged, selectFilters } from '../../store/preferences';
import { selectIsEligibleOnly, selectProfile } from '../../store/profile';
import { selectUnseenFinds } from '../../store/searches';
import { themedStyles } from '../../theme/themedStyles';
import { nameFilters } from '../../utils/filterNames';
import { ChipRow, LightView } from '../common';
import { BarChip } from '../searches/BarChip';
import { FilterSheet } from '../searches/FilterSheet';
import { TextButton } from '../searches/TextButton';

const useStyles = themedStyles(({ space }) => ({ chips: { columnGap: space.xs } }));

function FiltersChip() {
  const words = useWords();
  const { t } = words;
  const filters = useSelector(selectFilters);
  const [isOpen, setOpen] = useState(false);
  const names = nameFilters(words, filters, { isShort: true }).flat();
  const [first, ...more] = filters.openNow ? [...names, t('searches.openNow')] : names;
  const summary = more.length ? `${first} +${more.length}` : first;
  return (
    <>
      <BarChip
        icon={summary ? null : 'options-outline'}
        label={summary ?? t('searches.filters')}
        aria-label={summary && `${t('searches.filters')}: ${summary}`}
        selected={Boolean(summary)}
        onPress={() => setOpen(true)}
      />
      {isOpen && <FilterSheet onClose={() => setOpen(false)} />}
    </>
  );
}

function EligibleChip() {
  const { t } = useWords();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const profile = useSelector(selectProfile);
  const isOn = useSelector(selectIsEligibleOnly);
  const toggle = () =>
    profile
      ? dispatch(filtersChanged({ eligibleOnly: !isOn, showMaybes: false }))
      : navigation.navigate('Eligibility');
  return <BarChip role="checkbox" label={t('eligible.only')} selected={isOn} onPress={toggle} />;
}

function NewChip() {
  const { t } = useWords();
  const navigation = useNavigation();
  const now = useNow();
  const count = useSelector((state) => selectUnseenFinds(state, now).length);
  if (!count) return null;
  return (
    <BarChip
      label={t('searches.newChip')}
      count={count}
      aria-label={`${t('searches.newChip')} ${count}`}
      onPress={() => navigation.navigate('NewNotices')}
    />
  );
}

/** Counts those that match but for a price or a size that is unknown, and lists them on a tap. */
function UnknownFigures({ narrow }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const { showUnknown } = useSelector(selectFilters);
  const unknown = useUnknownTimelines();
  const count = useMemo(() => (narrow?.(unknown) ?? unknown).length, [unknown, narrow]);
  if (!count) return null;
  return (
    <TextButton
      role="checkbox"
      aria-checked={showUnknown}
      icon={showUnknown ? 'checkbox' : 'square-outline'}
      label={t('searches.unknown', { count })}
      onPress={() => dispatch(filtersChanged({ showUnknown: !showUnknown }))}
    />
  );
}

/**
 * The filters that the calendar and the search share. Children go before them, in the same row.
 * `narrow(timelines)` is what narrows the list further.
 */
export function FilterBar({ narrow, children }) {
  const styles = useStyles();
  return (
    <LightView>
      <ChipRow style={styles.chips}>
        {children}
        <FiltersChip />
        <EligibleChip />
        <NewChip />
      </ChipRow>
      <UnknownFigures narrow={narrow} />
    </LightView>
  );
}
