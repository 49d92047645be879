import { inOrderOfTurn } from '@aptcal/core';
import { useCallback, useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { useOpenComplex } from '../../hooks/useOpenComplex';
import { useWords } from '../../hooks/useWords';
import { selectUnseenFinds } from '../../store/searches';
import { selectFindTurn } from '../../store/turns';
import { ListBesideComplex } from '../calendar/ListBesideComplex';
import { List, PageColumn } from '../common';
import { SearchRow } from '../search/SearchRow';
import { useFirstRowCount } from '../search/useFirstRowCount';

const rowKey = ({ complex }) => complex.id;

function Rows({ timelines, empty, children }) {
  const words = useWords();
  const now = useNow();
  const { bottom } = useSafeAreaInsets();
  const open = useOpenComplex();
  const firstRowCount = useFirstRowCount();
  const findTurn = useSelector(selectFindTurn);
  const unseen = useSelector((state) => selectUnseenFinds(state, now));
  const [wereNew] = useState(() => new Set(unseen.map(({ timeline }) => rowKey(timeline))));
  const rows = useMemo(() => {
    const { live, rest } = inOrderOfTurn(timelines, (timeline) => findTurn(timeline, now));
    const isOld = (timeline) => Number(!wereNew.has(rowKey(timeline)));
    return [...live, ...rest].sort((a, b) => isOld(a) - isOld(b));
  }, [timelines, findTurn, now, wereNew]);
  const renderRow = useCallback(
    ({ item }) => <SearchRow words={words} timeline={item} onOpen={open} />,
    [words, open],
  );
  return (
    <List
      data={rows}
      firstRowCount={firstRowCount}
      keyExtractor={rowKey}
      renderItem={renderRow}
      contentContainerStyle={{ paddingBottom: bottom }}
      ListHeaderComponent={
        <PageColumn $gap="sm" $below="sm">
          {children}
        </PageColumn>
      }
      ListEmptyComponent={empty}
    />
  );
}

/** Complexes by their deadlines, the new ones first. A row keeps its place once it is seen. */
export const NoticeList = (props) => (
  <ListBesideComplex fillsUntilChosen>
    <Rows {...props} />
  </ListBesideComplex>
);
