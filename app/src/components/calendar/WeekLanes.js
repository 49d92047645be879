import { pickLanes } from '@aptcal/core';
import { memo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { selectStarredTimelines } from '../../store/content';
import { evenAxis } from '../../utils/barGeometry';
import { Note } from '../common';
import { StageLine } from '../schedule/StageLine';

const MOST_LANES = 3;

const Lane = memo(function Lane({ words, timeline, week }) {
  return (
    <StageLine
      named
      words={words}
      timeline={timeline}
      axis={evenAxis(week, week.sunday, 7)}
      now={useNow()}
    />
  );
});

const areSame = (a, b) => a.hidden === b.hidden && shallowEqual(a.lanes, b.lanes);

/** The starred complexes' lines under a week's dates. Filters never hide a star here. */
export const WeekLanes = memo(function WeekLanes({ words, week }) {
  const { lanes, hidden } = useSelector(
    (state) => pickLanes(selectStarredTimelines(state), week, MOST_LANES),
    areSame,
  );
  return (
    <>
      {lanes.map((timeline) => (
        <Lane key={timeline.complex.id} words={words} timeline={timeline} week={week} />
      ))}
      {hidden > 0 && <Note>{words.t('calendar.moreStars', { count: hidden })}</Note>}
    </>
  );
});
