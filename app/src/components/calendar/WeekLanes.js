import { pickLanes } from '@aptcal/core';
import { memo, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { selectStarLines } from '../../store/starLines';
import { themedStyles } from '../../theme/themedStyles';
import { LightText } from '../common';
import { Lane } from './Lane';

export const MOST_LANES = 3;

const useStyles = themedStyles(({ colors, type, space }) => ({
  more: { ...type.tiny, marginRight: space.xs, color: colors.muted, textAlign: 'right' },
}));

/** The starred complexes' lines under a week's dates. Filters never hide a star here. */
export const WeekLanes = memo(function WeekLanes({ words, week, onOpen }) {
  const styles = useStyles();
  const now = useNow();
  const stars = useSelector(selectStarLines);
  const { lanes, hidden } = useMemo(() => pickLanes(stars, week, MOST_LANES), [stars, week]);
  return (
    <>
      {lanes.map((timeline, index) => (
        <Lane key={index} words={words} timeline={timeline} week={week} now={now} onOpen={onOpen} />
      ))}
      {hidden > 0 && (
        <LightText style={styles.more}>
          {words.t('calendar.moreStars', { count: hidden })}
        </LightText>
      )}
    </>
  );
});
