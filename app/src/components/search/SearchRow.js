import { memo } from 'react';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { themedStyles } from '../../theme/themedStyles';
import { describeTurn } from '../../utils/describeTurn';
import { placeLabel } from '../../utils/stageLabel';
import { Body, Card, Note, Pill, Row, Strong, Touchable, usePageStyles } from '../common';
import { StarButton } from '../complex/StarButton';
import { VerdictBadge } from '../profile/VerdictBadge';

const useStyles = themedStyles(({ gutter, touchTarget }) => ({
  row: { paddingTop: 0, paddingBottom: 10 },
  name: { marginRight: touchTarget - gutter },
  star: { position: 'absolute', top: 3, right: gutter + 2 },
}));

export const SearchRow = memo(function SearchRow({ words, entry, turnOf, onOpen }) {
  const styles = useStyles();
  const { column } = usePageStyles();
  const now = useNow();
  const { complex } = entry;
  const turn = turnOf(entry, now);
  const { label, when, countdown, isUrgent } = describeTurn(words, turn, entry, now);
  return (
    <View testID="search-row" style={[column, styles.row]}>
      <Touchable onPress={() => onOpen(complex.id)}>
        <Card $gap={4}>
          <Strong style={styles.name}>{complex.name}</Strong>
          <Row $wrap>
            <Note>{`${placeLabel(complex)} · ${words.t(`schedule.housingType.${complex.housingType}`)}`}</Note>
            <VerdictBadge entry={entry} />
          </Row>
          {turn ? (
            <>
              <Row $spread>
                <Pill stage={turn.segment.stage} label={label} />
                <Strong $color={isUrgent ? 'danger' : 'strong'}>{countdown}</Strong>
              </Row>
              <Note>{when}</Note>
            </>
          ) : (
            <Body>{label}</Body>
          )}
        </Card>
      </Touchable>
      <StarButton complex={complex} style={styles.star} />
    </View>
  );
});
