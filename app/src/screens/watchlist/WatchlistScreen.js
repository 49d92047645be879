import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { AccountRow } from '../../components/account/AccountRow';
import { LossCallouts } from '../../components/acts/LossCallouts';
import { AlertBanners } from '../../components/alerts/AlertBanners';
import { NewsCallouts } from '../../components/alerts/NewsCallouts';
import { ContentBanner } from '../../components/calendar/ContentBanner';
import { ActionButton, EmptyState, List, PageColumn } from '../../components/common';
import { WonBanners } from '../../components/complex/WonBanners';
import { WatchRow } from '../../components/watchlist/WatchRow';
import { useNow } from '../../hooks/useNow';
import { useOpenComplex } from '../../hooks/useOpenComplex';
import { useWords } from '../../hooks/useWords';
import { selectStarTurns } from '../../store/turns';
import { selectIsSessionExpired, selectWatchItems } from '../../store/watch';

function Banners() {
  const isSessionExpired = useSelector(selectIsSessionExpired);
  return (
    <PageColumn>
      <WonBanners />
      <NewsCallouts />
      <LossCallouts />
      <ContentBanner />
      <AlertBanners />
      {isSessionExpired && <AccountRow />}
    </PageColumn>
  );
}

export function WatchlistScreen({ navigation }) {
  const { t } = useWords();
  const now = useNow();
  const openComplex = useOpenComplex();
  const watchItems = useSelector(selectWatchItems);
  const stars = useSelector((state) => selectStarTurns(state, now));

  const rows = useMemo(() => {
    const known = new Set(stars.map(({ timeline }) => timeline.complex.id));
    return [
      ...stars.map(({ timeline }) => ({ complexId: timeline.complex.id, timeline })),
      ...watchItems.filter(({ complexId }) => !known.has(complexId)),
    ];
  }, [watchItems, stars]);

  return (
    <List
      data={rows}
      keyExtractor={({ complexId }) => complexId}
      renderItem={({ item }) => (
        <WatchRow complexId={item.complexId} timeline={item.timeline} onOpen={openComplex} />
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
