import { groupStars, reserveListEnd } from '@aptcal/core';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { selectAllProgress } from '../../store/preferences';
import { selectStarTurns } from '../../store/turns';
import { selectWatchItems } from '../../store/watch';

/** Every star in its group (see `groupStars`), those that have not been fetched included. */
export function useStarGroups() {
  const now = useNow();
  const watchItems = useSelector(selectWatchItems);
  const progress = useSelector(selectAllProgress);
  const turns = useSelector((state) => selectStarTurns(state, now));
  return useMemo(() => {
    const known = turns.map(({ timeline, turn }) => {
      const { id } = timeline.complex;
      const status = progress[id]?.status;
      const listEnd = status === 'reserve' ? reserveListEnd(timeline) : null;
      return { complexId: id, timeline, turn, status, reserveListEnd: listEnd };
    });
    const knownIds = new Set(known.map(({ complexId }) => complexId));
    const unfetched = watchItems.filter(({ complexId }) => !knownIds.has(complexId));
    return groupStars([...known, ...unfetched], now);
  }, [watchItems, progress, turns, now]);
}
