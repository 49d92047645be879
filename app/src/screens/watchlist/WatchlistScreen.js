import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import { AccountRow } from '../../components/account/AccountRow';
import { LossCallouts } from '../../components/acts/LossCallouts';
import { AlertBanners } from '../../components/alerts/AlertBanners';
import { NewsCallouts } from '../../components/alerts/NewsCallouts';
import { ContentBanner } from '../../components/calendar/ContentBanner';
import { ListBesideComplex } from '../../components/calendar/ListBesideComplex';
import { ActionButton, EmptyState, List, PageColumn } from '../../components/common';
import { WonBanners } from '../../components/complex/WonBanners';
import { SavedSearchesCard } from '../../components/searches/SavedSearchesCard';
import { GroupHeading } from '../../components/watchlist/GroupHeading';
import { useStarGroups } from '../../components/watchlist/useStarGroups';
import { WatchRow } from '../../components/watchlist/WatchRow';
import { useOpenComplex } from '../../hooks/useOpenComplex';
import { useWords } from '../../hooks/useWords';
import { selectIsSessionExpired } from '../../store/watch';

function Banners() {
  const isSessionExpired = useSelector(selectIsSessionExpired);
  return (
    <PageColumn $gap="md" $above="lg" $below="none">
      <WonBanners />
      <NewsCallouts />
      <LossCallouts />
      <ContentBanner />
      <AlertBanners />
      {isSessionExpired && <AccountRow />}
      <SavedSearchesCard />
    </PageColumn>
  );
}

const Foot = () => <PageColumn $above="none" />;

function NoStars() {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <EmptyState icon="star-outline" title={t('watchlist.empty')} text={t('watchlist.emptyHelp')}>
      <ActionButton label={t('watchlist.browse')} onPress={() => navigation.navigate('Calendar')} />
    </EmptyState>
  );
}

const toRows = (groups, showsEnded) =>
  groups.flatMap(({ group, stars }) => [
    { group, count: stars.length },
    ...(group === 'ended' && !showsEnded ? [] : stars).map(({ complexId, timeline }, index) => ({
      complexId,
      timeline,
      isFirst: index === 0,
      isLast: index === stars.length - 1,
    })),
  ]);
const rowKey = ({ group, complexId }) => group ?? complexId;
const rowType = ({ group }) => (group ? 'heading' : 'star');

function Stars() {
  const openComplex = useOpenComplex();
  const groups = useStarGroups();
  // Until the user says, nothing is folded that would leave the screen bare.
  const [wantsEnded, setWantsEnded] = useState(null);
  const [opened, setOpened] = useState({});
  const showsEnded = wantsEnded ?? groups.length === 1;
  const isOnlyStar = groups.length === 1 && groups[0].stars.length === 1;
  const toggle = useCallback((id, isOpen) => setOpened((all) => ({ ...all, [id]: isOpen })), []);

  const renderRow = ({ item }) =>
    item.group ? (
      <GroupHeading
        {...item}
        isOpen={showsEnded}
        onToggle={item.group === 'ended' ? () => setWantsEnded(!showsEnded) : undefined}
      />
    ) : (
      <WatchRow
        {...item}
        isOpen={opened[item.complexId] ?? isOnlyStar}
        onOpen={openComplex}
        onToggle={toggle}
      />
    );
  return (
    <List
      data={toRows(groups, showsEnded)}
      keyExtractor={rowKey}
      getItemType={rowType}
      renderItem={renderRow}
      ListHeaderComponent={Banners}
      ListEmptyComponent={NoStars}
      ListFooterComponent={Foot}
    />
  );
}

export const WatchlistScreen = () => (
  <ListBesideComplex>
    <Stars />
  </ListBesideComplex>
);
