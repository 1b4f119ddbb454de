import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that closes every stacked screen and selects the Lists tab. */
export function useReturnToLists(): () => void {
  const navigation = useNavigation();
  return useCallback(
    () => navigation.navigate('Tabs', { screen: 'Lists' }, { pop: true }),
    [navigation],
  );
}
