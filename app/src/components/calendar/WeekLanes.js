import { lanesOf } from '@aptcal/core';
import { memo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { selectStarredEntries } from '../../store/content';
import { evenAxis } from '../../utils/barGeometry';
import { Note } from '../common';
import { StageLine } from '../schedule/StageLine';

const MOST_LANES = 3;

const Lane = memo(function Lane({ words, entry, week }) {
  return (
    <StageLine
      named
      words={words}
      entry={entry}
      axis={evenAxis(week, week.sunday, 7)}
      now={useNow()}
    />
  );
});

const areSame = (a, b) => a.hidden === b.hidden && shallowEqual(a.lanes, b.lanes);

/** The starred complexes' lines under a week's dates. Filters never hide a star here. */
export const WeekLanes = memo(function WeekLanes({ words, week }) {
  const { lanes, hidden } = useSelector(
    (state) => lanesOf(selectStarredEntries(state), week, MOST_LANES),
    areSame,
  );
  return (
    <>
      {lanes.map((entry) => (
        <Lane key={entry.complex.id} words={words} entry={entry} week={week} />
      ))}
      {hidden > 0 && <Note>{words.t('calendar.moreStars', { count: hidden })}</Note>}
    </>
  );
});
