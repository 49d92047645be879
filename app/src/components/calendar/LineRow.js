import { describeTurn, withoutPayments } from '@aptcal/core';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { useIsChosen } from '../../hooks/useOpenComplex';
import { useTurn } from '../../hooks/useTurn';
import { selectWatchItem } from '../../store/watch';
import { pageColumn } from '../../theme/pageColumn';
import { themedStyles } from '../../theme/themedStyles';
import { LightButton, LightSpan, LightText, LightView } from '../common';
import { OfferFacts } from '../schedule/OfferFacts';
import { StageLine } from '../schedule/StageLine';
import { StatusFlags } from '../schedule/StatusFlags';
import { NewMark } from '../searches/NewMark';

export const useLineStyles = themedStyles(({ colors, type, space, gutter, pageWidth }) => {
  const turn = { flexShrink: 1, ...type.note, color: colors.muted };
  return {
    row: {
      ...pageColumn({ pageWidth, gutter }),
      paddingVertical: space.md,
      borderBottomWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    chosen: { backgroundColor: colors.chosen },
    // The turn goes under a long name, or any at a large text size, so that neither is cut short.
    heading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: space.sm,
    },
    named: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: space.sm,
      flexGrow: 1,
      flexShrink: 1,
    },
    name: {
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

/** A complex's name, next turn and price, over its line through the month. */
export const LineRow = memo(function LineRow({ words, timeline, axis, onOpen }) {
  const styles = useLineStyles();
  const now = useNow();
  const { complex } = timeline;
  const isChosen = useIsChosen(complex.id);
  const isStarred = useSelector((state) => Boolean(selectWatchItem(state, complex.id)));
  const { label, countdownTo, isUrgent } = describeTurn(
    words,
    useTurn(withoutPayments(timeline), now),
    { timeline },
    now,
  );
  const turn = countdownTo ? `${label} · ${countdownTo}` : label;
  return (
    <LightButton
      testID="line-row"
      aria-current={isChosen || undefined}
      style={[styles.row, isChosen && styles.chosen]}
      onPress={() => onOpen(complex.id)}
    >
      <LightView style={styles.heading}>
        <LightView style={styles.named}>
          <LightText style={styles.name}>
            {isStarred && <LightSpan style={styles.star}>★ </LightSpan>}
            {complex.name}
          </LightText>
          <NewMark complexId={complex.id} />
          <StatusFlags words={words} timeline={timeline} />
        </LightView>
        <LightText style={isUrgent ? styles.urgent : styles.turn}>{turn}</LightText>
      </LightView>
      <OfferFacts words={words} timeline={timeline} />
      <StageLine words={words} timeline={timeline} axis={axis} now={now} />
    </LightButton>
  );
});
