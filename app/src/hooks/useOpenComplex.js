import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export function useOpenComplex() {
  const navigation = useNavigation();
  return useCallback((id) => navigation.navigate('Complex', { id }), [navigation]);
}
