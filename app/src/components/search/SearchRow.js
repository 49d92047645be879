import { memo } from 'react';
import styled from 'styled-components/native';
import { useNow } from '../../hooks/useNow';
import { placeAndType } from '../../utils/placeLabel';
import { Card, Note, PageColumn, Row, Strong, Touchable } from '../common';
import { StarButton } from '../complex/StarButton';
import { VerdictBadge } from '../profile/VerdictBadge';
import { TurnSummary } from '../schedule/TurnSummary';

const Name = styled(Strong)(({ theme }) => ({ marginRight: theme.touchTarget - theme.gutter }));
const CornerStar = styled(StarButton)(({ theme }) => ({
  position: 'absolute',
  top: 3,
  right: theme.gutter + 2,
}));

export const SearchRow = memo(function SearchRow({ words, timeline, findTurn, onOpen }) {
  const now = useNow();
  const { complex } = timeline;
  return (
    <PageColumn testID="search-row" $above="none" $below="lg">
      <Touchable onPress={() => onOpen(complex.id)}>
        <Card $gap="xs">
          <Name>{complex.name}</Name>
          <Row $wrap>
            <Note>{placeAndType(words.t, complex)}</Note>
            <VerdictBadge timeline={timeline} />
          </Row>
          <TurnSummary words={words} timeline={timeline} turn={findTurn(timeline, now)} now={now} />
        </Card>
      </Touchable>
      <CornerStar complex={complex} />
    </PageColumn>
  );
});
