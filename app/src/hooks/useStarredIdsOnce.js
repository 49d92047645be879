import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { selectStarredIds } from '../store/watch';

/** Reads the stars without following them, so that a row does not jump away as it is starred. */
export function useStarredIdsOnce() {
  const store = useStore();
  return useCallback(() => new Set(selectStarredIds(store.getState())), [store]);
}
