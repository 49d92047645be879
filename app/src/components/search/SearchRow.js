import { memo } from 'react';
import styled from 'styled-components/native';
import { useNow } from '../../hooks/useNow';
import { useTurn } from '../../hooks/useTurn';
import { placeAndType } from '../../utils/placeLabel';
import { Card, Note, PageColumn, Row, Strong, Touchable } from '../common';
import { StarButton } from '../complex/StarButton';
import { VerdictBadge } from '../profile/VerdictBadge';
import { StatusFlags } from '../schedule/StatusFlags';
import { TurnSummary } from '../schedule/TurnSummary';

const Name = styled(Strong)(({ theme }) => ({ marginRight: theme.touchTarget - theme.gutter }));
const CornerStar = styled(StarButton)(({ theme }) => ({
  position: 'absolute',
  top: 3,
  right: theme.gutter + 2,
}));

export const SearchRow = memo(function SearchRow({ words, timeline, onOpen }) {
  const now = useNow();
  const turn = useTurn(timeline, now);
  const { complex } = timeline;
  return (
    <PageColumn testID="search-row" $above="none" $below="lg">
      <Touchable onPress={() => onOpen(complex.id)}>
        <Card $gap="xs">
          <Name>{complex.name}</Name>
          <Row $wrap>
            <Note>{placeAndType(words.t, complex)}</Note>
            <StatusFlags words={words} timeline={timeline} />
            <VerdictBadge timeline={timeline} />
          </Row>
          <TurnSummary words={words} timeline={timeline} turn={turn} now={now} />
        </Card>
      </Touchable>
      <CornerStar complex={complex} />
    </PageColumn>
  );
});
