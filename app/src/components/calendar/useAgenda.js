import { splitAgenda } from '@aptcal/core';
import { useMemo } from 'react';
import { useStarredIdsOnce } from '../../hooks/useStarredIdsOnce';
import { useOwnLines } from './useOwnLines';

export function useAgenda(timelines, day) {
  const readStarredIds = useStarredIdsOnce();
  const lines = useOwnLines(timelines);
  return useMemo(() => splitAgenda(lines, day, readStarredIds()), [lines, day, readStarredIds]);
}
