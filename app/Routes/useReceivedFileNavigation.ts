import { useStores } from '@Contexts/StoresContext';
import { useOpenList } from '@Hooks/useOpenList';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

/** Opens the screen for each file that the user picks or opens from another app. */
export function useReceivedFileNavigation(): void {
  const { receivedFiles } = useStores();
  const navigation = useNavigation();
  const { openList } = useOpenList();
  const destination = useStore(receivedFiles, (state) => state.destination);

  useEffect(() => {
    if (destination === null) return;
    receivedFiles.clearField('destination');
    if ('listKey' in destination) openList(destination.listKey);
    else navigation.navigate(destination.route, undefined, { pop: true });
  }, [destination, navigation, openList, receivedFiles]);
}
