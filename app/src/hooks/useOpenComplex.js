import { useNavigation } from '@react-navigation/native';
import { createContext, use, useCallback } from 'react';

/** Set where a complex opens beside its list: a function from its id to whether it was shown. */
export const ShowBeside = createContext(null);

/** The id of the complex that stands beside the list, or null. */
export const ChosenComplex = createContext(null);

export function useOpenComplex() {
  const navigation = useNavigation();
  const showBeside = use(ShowBeside);
  return useCallback(
    (id) => void (showBeside?.(id) || navigation.navigate('Complex', { id })),
    [navigation, showBeside],
  );
}

export const useIsChosen = (complexId) => use(ChosenComplex) === complexId;
