import { pickLanes } from '@aptcal/core';
import { memo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import styled from 'styled-components/native';
import { selectStarredTimelines } from '../../store/content';
import { styledType } from '../../theme/scales';
import { Note } from '../common';
import { Lane } from './Lane';

const MOST_LANES = 3;

const More = styled(Note).attrs({ $right: true })({ ...styledType('tiny'), marginRight: 4 });

const areSame = (a, b) => a.hidden === b.hidden && shallowEqual(a.lanes, b.lanes);

/** The starred complexes' lines under a week's dates. Filters never hide a star here. */
export const WeekLanes = memo(function WeekLanes({ words, week, onOpen }) {
  const { lanes, hidden } = useSelector(
    (state) => pickLanes(selectStarredTimelines(state), week, MOST_LANES),
    areSame,
  );
  return (
    <>
      {lanes.map((timeline) => (
        <Lane
          key={timeline.complex.id}
          words={words}
          timeline={timeline}
          week={week}
          onOpen={onOpen}
        />
      ))}
      {hidden > 0 && <More>{words.t('calendar.moreStars', { count: hidden })}</More>}
    </>
  );
});
