import { LONGEST_QUERY, searchTimelines } from '@aptcal/core';
import { memo, useCallback, useDeferredValue, useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { ComplexList } from '../../components/calendar/ComplexList';
import { ContentBanner } from '../../components/calendar/ContentBanner';
import { FilterBar } from '../../components/calendar/FilterBar';
import { ListBesideComplex } from '../../components/calendar/ListBesideComplex';
import { NothingScheduled } from '../../components/calendar/NothingScheduled';
import {
  ActionButton,
  EmptyState,
  Note,
  PageColumn,
  Row,
  TextField,
} from '../../components/common';
import { SearchRow } from '../../components/search/SearchRow';
import { useFirstRowCount } from '../../components/search/useFirstRowCount';
import { GainCaption, GainsStatus } from '../../components/searches/Gains';
import { SortPicker } from '../../components/searches/SortPicker';
import { TellMeButton } from '../../components/searches/TellMeButton';
import { TextButton } from '../../components/searches/TextButton';
import { useOpenComplex } from '../../hooks/useOpenComplex';
import { useWords } from '../../hooks/useWords';
import { selectTimelines } from '../../store/content';
import { useSearchResults } from './useSearchResults';

const rowKey = ({ complex }) => complex.id;

const Results = memo(function Results({ query }) {
  const words = useWords();
  const { t } = words;
  const list = useRef(null);
  const open = useOpenComplex();
  const firstRowCount = useFirstRowCount();
  const [order, setOrder] = useState('deadline');
  const [ignoresFilters, setIgnoresFilters] = useState(false);
  const narrow = useCallback((timelines) => searchTimelines(timelines, query), [query]);
  const hasQuery = Boolean(query.trim());
  // Looking past the filters lasts for one search.
  if (ignoresFilters && !hasQuery) setIgnoresFilters(false);
  const { found, hiddenCount } = useSearchResults({ query, order, ignoresFilters });
  const hasContent = useSelector(selectTimelines).length > 0;
  const isByBenefit = order === 'benefit';
  useEffect(() => void list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  const renderRow = useCallback(
    ({ item }) => (
      <>
        {isByBenefit && <GainCaption complexId={item.complex.id} />}
        <SearchRow words={words} timeline={item} onOpen={open} />
      </>
    ),
    [words, open, isByBenefit],
  );

  const pastFilters = {
    label: t(ignoresFilters ? 'searches.refilter' : 'searches.hidden', { count: hiddenCount }),
    onPress: () => setIgnoresFilters(!ignoresFilters),
  };
  const header = (
    <PageColumn $above="none" $below="xs" $gap="xs">
      <FilterBar narrow={narrow} />
      <ContentBanner />
      <SortPicker value={order} onChange={setOrder} />
      {isByBenefit && <GainsStatus />}
      <Row $spread $wrap $rowGap="none">
        <Note role="status">{t('searches.found', { count: found.length })}</Note>
        {found.length > 0 && hiddenCount > 0 && <TextButton {...pastFilters} />}
        {/* A search is its filters, so it is not offered beside words that it would leave out. */}
        {!hasQuery && <TellMeButton as={TextButton} />}
      </Row>
    </PageColumn>
  );
  const nothing =
    hasQuery && hasContent ? (
      <EmptyState icon="search-outline" title={t('searches.nothing')} />
    ) : (
      <NothingScheduled title={t('searches.empty')} />
    );

  return (
    <ComplexList
      ref={list}
      data={found}
      firstRowCount={firstRowCount}
      keyExtractor={rowKey}
      renderItem={renderRow}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
      header={header}
      empty={
        hiddenCount > 0 ? (
          <EmptyState icon="funnel-outline" title={t('calendar.noMatch')}>
            <ActionButton kind="outlined" {...pastFilters} />
          </EmptyState>
        ) : (
          nothing
        )
      }
    />
  );
});

export function SearchScreen() {
  const { t } = useWords();
  const [typed, setTyped] = useState('');
  // The field answers at once, and the list follows.
  const query = useDeferredValue(typed);
  return (
    <ListBesideComplex>
      <PageColumn $below="xs">
        <TextField
          hideLabel
          role="searchbox"
          label={t('searches.field')}
          placeholder={t('searches.field')}
          value={typed}
          onChangeText={setTyped}
          maxLength={LONGEST_QUERY}
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          inputMode="search"
        />
      </PageColumn>
      <Results query={query} />
    </ListBesideComplex>
  );
}
