import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import styled from 'styled-components/native';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { selectSearches, selectUnseenFinds } from '../../store/searches';
import { describeSearch } from '../../utils/filterNames';
import { Body, Card, Column, Heading, Icon, Note, Row, Touchable } from '../common';
import { NewBadge } from './NewMark';
import { NewSearchSheet } from './NewSearchSheet';
import { NoticeSilencer } from './NoticeSilencer';
import { TextButton } from './TextButton';

/** More would push the stars off the first screen. */
const SHOWN_FOLDED = 2;

// Its rows are as tall as a thumb, which is all the room that it needs above and below.
const Frame = styled(Card)(({ theme }) => ({
  paddingTop: theme.space.none,
  paddingBottom: theme.space.hair,
  gap: theme.space.none,
}));

const Line = styled(Touchable)(({ theme }) => ({
  minHeight: theme.touchTarget,
  flexDirection: 'row',
  alignItems: 'center',
  gap: theme.space.md,
}));

const Offer = styled(Line)(({ theme }) => ({
  paddingTop: theme.space.md,
  paddingBottom: theme.space.sm,
}));

function SearchLine({ search: { id, filters }, count }) {
  const words = useWords();
  const navigation = useNavigation();
  return (
    <Line testID="saved-search" onPress={() => navigation.navigate('SavedSearch', { id })}>
      <Body $grow $color="strong">
        {describeSearch(words, filters)}
      </Body>
      {count > 0 && <NewBadge>{words.t('searches.newCount', { count })}</NewBadge>}
      <Icon name="chevron-forward" size={16} />
    </Line>
  );
}

function SearchLines({ searches }) {
  const { t } = useWords();
  const now = useNow();
  const [isUnfolded, setUnfolded] = useState(false);
  const unseen = useSelector((state) => selectUnseenFinds(state, now));
  const lines = searches
    .map((search) => ({
      search,
      count: unseen.filter(({ searchIds }) => searchIds.includes(search.id)).length,
    }))
    .sort((a, b) => Math.sign(b.count) - Math.sign(a.count));
  const isFolded = !isUnfolded && lines.length > SHOWN_FOLDED + 1;
  return (
    <>
      {(isFolded ? lines.slice(0, SHOWN_FOLDED) : lines).map((line) => (
        <SearchLine key={line.search.id} {...line} />
      ))}
      {isFolded && (
        <TextButton
          label={t('searches.more', { count: lines.length - SHOWN_FOLDED })}
          onPress={() => setUnfolded(true)}
        />
      )}
      <NoticeSilencer />
    </>
  );
}

/** The saved searches, each with its count of new notices. With none, it offers to save one. */
export function SavedSearchesCard() {
  const { t } = useWords();
  const searches = useSelector(selectSearches);
  const [isAdding, setAdding] = useState(false);
  const add = () => setAdding(true);
  return (
    <Frame $tone="info" testID="saved-searches">
      {searches.length ? (
        <>
          <Row $spread $wrap $rowGap="none">
            <Heading>{t('searches.title')}</Heading>
            <TextButton label={t('searches.add')} onPress={add} />
          </Row>
          <SearchLines searches={searches} />
        </>
      ) : (
        <Offer onPress={add}>
          <Icon name="notifications-outline" color="link" />
          <Column $grow $gap="none">
            <Body $bold $color="link">
              {t('searches.tellMe')}
            </Body>
            <Note $color="body">{t('searches.offer')}</Note>
          </Column>
          <Icon name="chevron-forward" size={16} />
        </Offer>
      )}
      {isAdding && <NewSearchSheet onClose={() => setAdding(false)} />}
    </Frame>
  );
}
