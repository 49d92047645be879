import { groupStars } from '@aptcal/core';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { selectStarTurns, selectUserIn } from '../../store/turns';
import { selectWatchItems } from '../../store/watch';

/** Every star in its group (see `groupStars`), those that have not been fetched included. */
export function useStarGroups() {
  const now = useNow();
  const watchItems = useSelector(selectWatchItems);
  const userIn = useSelector(selectUserIn);
  const turns = useSelector((state) => selectStarTurns(state, now));
  return useMemo(() => {
    const known = turns.map((star) => ({
      ...star,
      complexId: star.timeline.complex.id,
      user: userIn(star.timeline),
    }));
    const knownIds = new Set(known.map(({ complexId }) => complexId));
    const unfetched = watchItems.filter(({ complexId }) => !knownIds.has(complexId));
    return groupStars([...known, ...unfetched], now);
  }, [watchItems, userIn, turns, now]);
}
