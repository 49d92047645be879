import { describeTurn } from '@aptcal/core';
import { memo } from 'react';
import { Text } from 'react-native';
import { useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { useTurn } from '../../hooks/useTurn';
import { selectWatchItem } from '../../store/watch';
import { themedStyles } from '../../theme/themedStyles';
import { LightText, LightView, Touchable } from '../common';
import { StageLine } from '../schedule/StageLine';
import { StatusFlags } from '../schedule/StatusFlags';

export const useLineStyles = themedStyles(({ colors, type, space, gutter, pageWidth }) => {
  const turn = { flexShrink: 1, ...type.note, color: colors.muted };
  return {
    row: {
      width: '100%',
      maxWidth: pageWidth,
      alignSelf: 'center',
      gap: space.sm,
      paddingHorizontal: gutter,
      paddingVertical: space.md,
      borderBottomWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    // The turn goes under a long name, or any at a large text size, so that neither is cut short.
    heading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
      columnGap: space.md,
    },
    name: {
      flexGrow: 1,
      flexShrink: 1,
      ...type.body,
      fontWeight: '700',
      color: colors.strong,
    },
    star: { color: colors.star },
    turn,
    urgent: { ...turn, color: colors.danger, fontWeight: '700' },
  };
});

/** A complex's name and next turn, over its line through the month. */
export const LineRow = memo(function LineRow({ words, timeline, axis, onOpen }) {
  const styles = useLineStyles();
  const now = useNow();
  const { complex } = timeline;
  const isStarred = useSelector((state) => Boolean(selectWatchItem(state, complex.id)));
  const { label, countdownTo, isUrgent } = describeTurn(
    words,
    useTurn(timeline, now),
    { timeline },
    now,
  );
  const turn = countdownTo ? `${label} · ${countdownTo}` : label;
  return (
    <Touchable testID="line-row" style={styles.row} onPress={() => onOpen(complex.id)}>
      <LightView style={styles.heading}>
        <Text numberOfLines={1} style={styles.name}>
          {isStarred && <Text style={styles.star}>★ </Text>}
          {complex.name}
        </Text>
        <StatusFlags words={words} timeline={timeline} />
        <LightText numberOfLines={1} style={isUrgent ? styles.urgent : styles.turn}>
          {turn}
        </LightText>
      </LightView>
      <StageLine words={words} timeline={timeline} axis={axis} now={now} />
    </Touchable>
  );
});
