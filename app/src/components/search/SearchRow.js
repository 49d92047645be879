import { memo } from 'react';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { themedStyles } from '../../theme/themedStyles';
import { placeAndType } from '../../utils/placeLabel';
import { Card, Note, Row, Strong, Touchable, usePageStyles } from '../common';
import { StarButton } from '../complex/StarButton';
import { VerdictBadge } from '../profile/VerdictBadge';
import { TurnSummary } from '../schedule/TurnSummary';

const useStyles = themedStyles(({ gutter, touchTarget }) => ({
  row: { paddingTop: 0, paddingBottom: 10 },
  name: { marginRight: touchTarget - gutter },
  star: { position: 'absolute', top: 3, right: gutter + 2 },
}));

export const SearchRow = memo(function SearchRow({ words, timeline, findTurn, onOpen }) {
  const styles = useStyles();
  const { column } = usePageStyles();
  const now = useNow();
  const { complex } = timeline;
  return (
    <View testID="search-row" style={[column, styles.row]}>
      <Touchable onPress={() => onOpen(complex.id)}>
        <Card $gap={4}>
          <Strong style={styles.name}>{complex.name}</Strong>
          <Row $wrap>
            <Note>{placeAndType(words.t, complex)}</Note>
            <VerdictBadge timeline={timeline} />
          </Row>
          <TurnSummary words={words} timeline={timeline} turn={findTurn(timeline, now)} now={now} />
        </Card>
      </Touchable>
      <StarButton complex={complex} style={styles.star} />
    </View>
  );
});
