import { inOrderOfTurn, searchTimelines, sortTimelines } from '@aptcal/core';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { useUnknownTimelines, useVisibleTimelines } from '../../hooks/useVisibleTimelines';
import { selectTimelines } from '../../store/content';
import { selectGains } from '../../store/searches';
import { selectFindTurn } from '../../store/turns';

const idOf = ({ complex }) => complex.id;

/** `{found, hiddenCount}`: the rows for a query, and how many more of its matches the filters hide. */
export function useSearchResults({ query, order, ignoresFilters }) {
  const now = useNow();
  const all = useSelector(selectTimelines);
  const visible = useVisibleTimelines();
  const unknown = useUnknownTimelines();
  const findTurn = useSelector(selectFindTurn);
  const gains = useSelector(selectGains).byComplex;
  const timelines = ignoresFilters ? all : visible;

  // All ordering is done ahead, so that a keystroke only has to match.
  const groups = useMemo(() => {
    const { live, rest } = inOrderOfTurn(timelines, (timeline) => findTurn(timeline, now));
    // Searched apart, so that a better match that has ended never comes before one that has not.
    return order === 'deadline'
      ? [live, rest]
      : [sortTimelines([...live, ...rest], order, { now, gains })];
  }, [timelines, findTurn, now, order, gains]);

  // Those with an unknown price or size have a count of their own.
  const hidden = useMemo(() => {
    const counted = new Set([...visible, ...unknown].map(idOf));
    return all.filter((timeline) => !counted.has(idOf(timeline)));
  }, [all, visible, unknown]);

  return useMemo(() => {
    const keepsOrder = order !== 'deadline';
    return {
      found: groups.flatMap((group) => searchTimelines(group, query, { keepsOrder })),
      hiddenCount: query.trim() ? searchTimelines(hidden, query).length : 0,
    };
  }, [groups, hidden, query, order]);
}
