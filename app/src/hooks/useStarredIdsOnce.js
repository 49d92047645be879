import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';
import { shallowEqual, useStore } from 'react-redux';
import { selectStarredIds } from '../store/watch';

const readerOf = (store) => () => new Set(selectStarredIds(store.getState()));

/**
 * Reads the stars without following them, so that a row does not jump away as it is starred. The
 * function changes when the user comes back to the screen with other stars than they left it with.
 */
export function useStarredIdsOnce() {
  const store = useStore();
  const navigation = use(NavigationContext);
  const [read, setRead] = useState(() => readerOf(store));
  useEffect(() => {
    let left = null;
    const current = () => [...readerOf(store)()];
    const stops = [
      navigation?.addListener('blur', () => (left = current())),
      navigation?.addListener('focus', () => {
        if (left && !shallowEqual(left, current())) setRead(() => readerOf(store));
      }),
    ];
    return () => stops.forEach((stop) => stop?.());
  }, [navigation, store]);
  return read;
}
