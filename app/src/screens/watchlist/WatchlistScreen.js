import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { AccountRow } from '../../components/account/AccountRow';
import { AlertBanners } from '../../components/alerts/AlertBanners';
import { ContentBanner } from '../../components/calendar/ContentBanner';
import { ActionButton, EmptyState, List, PageColumn } from '../../components/common';
import { WonBanners } from '../../components/complex/WonBanners';
import { WatchRow } from '../../components/watchlist/WatchRow';
import { useNow } from '../../hooks/useNow';
import { useOpenComplex } from '../../hooks/useOpenComplex';
import { useFindTurn } from '../../hooks/useFindTurn';
import { useWords } from '../../hooks/useWords';
import { selectStarredTimelines } from '../../store/content';
import { selectIsSessionExpired, selectWatchItems } from '../../store/watch';

const LAST = Number.MAX_SAFE_INTEGER;

function Banners() {
  const isSessionExpired = useSelector(selectIsSessionExpired);
  return (
    <PageColumn>
      <WonBanners />
      <ContentBanner />
      <AlertBanners />
      {isSessionExpired && <AccountRow />}
    </PageColumn>
  );
}

export function WatchlistScreen({ navigation }) {
  const { t } = useWords();
  const now = useNow();
  const findTurn = useFindTurn();
  const openComplex = useOpenComplex();
  const watchItems = useSelector(selectWatchItems);
  const timelines = useSelector(selectStarredTimelines);

  const rows = useMemo(() => {
    const timelineFor = new Map(timelines.map((timeline) => [timeline.complex.id, timeline]));
    return watchItems
      .map((watchItem) => {
        const timeline = timelineFor.get(watchItem.complexId);
        return { watchItem, timeline, at: (timeline && findTurn(timeline, now)?.at) ?? LAST };
      })
      .sort((a, b) => a.at - b.at);
  }, [watchItems, timelines, findTurn, now]);

  return (
    <List
      data={rows}
      keyExtractor={({ watchItem }) => watchItem.complexId}
      renderItem={({ item }) => (
        <WatchRow watchItem={item.watchItem} timeline={item.timeline} onOpen={openComplex} />
      )}
      ListHeaderComponent={Banners}
      ListEmptyComponent={
        <EmptyState
          icon="star-outline"
          title={t('watchlist.empty')}
          text={t('watchlist.emptyHelp')}
        >
          <ActionButton
            label={t('watchlist.browse')}
            onPress={() => navigation.navigate('Calendar')}
          />
        </EmptyState>
      }
    />
  );
}
