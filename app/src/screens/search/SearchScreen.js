import { LONGEST_QUERY, inOrderOfTurn, searchTimelines } from '@aptcal/core';
import { useCallback, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { ComplexList } from '../../components/calendar/ComplexList';
import { ContentBanner } from '../../components/calendar/ContentBanner';
import { FilterBar } from '../../components/calendar/FilterBar';
import { NothingScheduled } from '../../components/calendar/NothingScheduled';
import { Note, PageColumn, TextField } from '../../components/common';
import { SearchRow } from '../../components/search/SearchRow';
import { useNow } from '../../hooks/useNow';
import { useOpenComplex } from '../../hooks/useOpenComplex';
import { useVisibleTimelines } from '../../hooks/useVisibleTimelines';
import { useWords } from '../../hooks/useWords';
import { selectFindTurn } from '../../store/turns';

const rowKey = ({ complex }) => complex.id;

export function SearchScreen() {
  const words = useWords();
  const { t } = words;
  const list = useRef(null);
  const now = useNow();
  const timelines = useVisibleTimelines();
  const findTurn = useSelector(selectFindTurn);
  const open = useOpenComplex();
  const [typed, setTyped] = useState('');
  // The field answers at once, and the list follows.
  const query = useDeferredValue(typed);
  // Searched apart, so that a better match that has ended never comes before one that has not.
  const { live, rest } = useMemo(
    () => inOrderOfTurn(timelines, (timeline) => findTurn(timeline, now)),
    [timelines, findTurn, now],
  );
  const found = useMemo(
    () => [live, rest].flatMap((group) => searchTimelines(group, query)),
    [live, rest, query],
  );
  useEffect(() => void list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  const renderRow = useCallback(
    ({ item }) => <SearchRow words={words} timeline={item} onOpen={open} />,
    [words, open],
  );

  return (
    <>
      <PageColumn $below="sm">
        <TextField
          hideLabel
          role="searchbox"
          label={t('profile.search.label')}
          placeholder={t('profile.search.label')}
          value={typed}
          onChangeText={setTyped}
          maxLength={LONGEST_QUERY}
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          inputMode="search"
        />
      </PageColumn>
      <ComplexList
        ref={list}
        data={found}
        keyExtractor={rowKey}
        renderItem={renderRow}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        automaticallyAdjustKeyboardInsets
        header={
          <PageColumn $above="none" $below="md" $gap="sm">
            <FilterBar />
            <ContentBanner />
            {found.length > 0 && (
              <Note role="status">{t('profile.search.found', { count: found.length })}</Note>
            )}
          </PageColumn>
        }
        empty={
          <NothingScheduled
            title={t(query.trim() ? 'profile.search.nothing' : 'profile.search.empty')}
          />
        }
      />
    </>
  );
}
