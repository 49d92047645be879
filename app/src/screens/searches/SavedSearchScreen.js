import { toCalendarParams } from '@aptcal/core';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ContentBanner } from '../../components/calendar/ContentBanner';
import { SubscribeSheet } from '../../components/calendar/SubscribeSheet';
import {
  ActionButton,
  Card,
  Divider,
  EmptyState,
  Heading,
  LinkRow,
  Note,
} from '../../components/common';
import { NoticeList } from '../../components/searches/NoticeList';
import { NoticeSilencer } from '../../components/searches/NoticeSilencer';
import { useSaveSearch } from '../../components/searches/useSaveSearch';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { searchRemoved, selectMatches, selectSearches } from '../../store/searches';
import { describeSearch } from '../../utils/filterNames';
import { showToast } from '../../utils/showToast';

function Matches({ search, onRemoved }) {
  const words = useWords();
  const { t } = words;
  const dispatch = useDispatch();
  const now = useNow();
  const { restore } = useSaveSearch();
  const [isSubscribing, setSubscribing] = useState(false);
  const matches = useSelector((state) => selectMatches(state, now, search));
  const name = describeSearch(words, search.filters);
  const hints = [
    t('searches.subscribeHint'),
    search.filters.eligibleOnly && t('searches.subscribeLeavesOut'),
  ];

  function remove() {
    onRemoved();
    dispatch(searchRemoved(search.id));
    showToast(t('searches.removed', { search: name }), {
      action: { label: t('common.undo'), onPress: () => restore(search) },
    });
  }

  return (
    <NoticeList
      timelines={matches}
      empty={<EmptyState icon="notifications-outline" title={t('searches.noMatching')} />}
    >
      <Card $gap="md">
        <Heading>{name}</Heading>
        <NoticeSilencer />
        <Divider />
        <LinkRow
          icon="calendar-outline"
          label={t('searches.subscribe')}
          hint={hints.filter(Boolean).join(' ')}
          onPress={() => setSubscribing(true)}
        />
        <Divider />
        <LinkRow danger icon="trash-outline" label={t('searches.remove')} onPress={remove} />
      </Card>
      <ContentBanner />
      {matches.length > 0 && <Note>{t('searches.matching', { count: matches.length })}</Note>}
      {isSubscribing && (
        <SubscribeSheet
          params={toCalendarParams(search.filters)}
          onClose={() => setSubscribing(false)}
        />
      )}
    </NoticeList>
  );
}

/** One saved search, with all that it matches today, whether or not that is new. */
export function SavedSearchScreen({ navigation, route: { params } }) {
  const { t } = useWords();
  const search = useSelector(selectSearches).find(({ id }) => id === Number(params.id));
  if (search) return <Matches search={search} onRemoved={() => navigation.goBack()} />;
  return (
    <EmptyState icon="help-circle-outline" title={t('searches.gone')}>
      <ActionButton
        kind="outlined"
        label={t('searches.toWatchlist')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Watchlist' })}
      />
    </EmptyState>
  );
}
