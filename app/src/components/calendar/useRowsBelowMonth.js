import { monthWeeks, pickLanes } from '@aptcal/core';
import { useMemo } from 'react';
import { Dimensions } from 'react-native';
import { useStore } from 'react-redux';
import { useTheme } from 'styled-components/native';
import { selectStarLines } from '../../store/starLines';
import { DRAW_AHEAD } from '../common';
import { LANE_HEIGHT } from './Lane';
import { MOST_LANES } from './WeekLanes';

/** The header, the next turn, the filters, the weekdays, the day's heading and the tabs. */
const AROUND_WEEKS = 330;
const USUAL_ROW_HEIGHT = 140;

/**
 * About how many of the agenda's rows are in view below the month, or nearly so. It does not follow
 * the stars, or a row would be drawn anew as it is starred.
 */
export function useRowsBelowMonth(month) {
  const store = useStore();
  const { touchTarget } = useTheme();
  return useMemo(() => {
    const stars = selectStarLines(store.getState());
    const room = monthWeeks(month).reduce(
      (left, week) =>
        left - touchTarget - pickLanes(stars, week, MOST_LANES).lanes.length * LANE_HEIGHT,
      Dimensions.get('window').height + DRAW_AHEAD - AROUND_WEEKS,
    );
    return Math.max(1, Math.round(room / USUAL_ROW_HEIGHT));
  }, [store, touchTarget, month]);
}
