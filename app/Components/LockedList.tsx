import { useStores } from '@Contexts/StoresContext';
import { useIsScreenFocused } from '@Hooks/useIsScreenFocused';
import { useReturnToLists } from '@Hooks/useReturnToLists';
import { getText } from '@Locales/getText';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';
import { EmptyState } from './EmptyState';
import { ListPlaceholder } from './ListPlaceholders';

interface LockedListProps {
  listId: string;
  name?: string;
}

/** Prompts for authentication as soon as the user can see it, and returns to Lists on failure. */
export function LockedList({ listId, name }: LockedListProps): ReactElement {
  const { lock } = useStores();
  const navigation = useNavigation();
  const returnToLists = useReturnToLists();
  const isInBackground = useStore(lock, (state) => state.isInBackground);
  const isFocused = useIsScreenFocused();

  useEffect(() => {
    if (!isFocused || isInBackground) return;
    void lock.authorizeContent([{ id: listId, locked: true }]).then((isAuthorized) => {
      // A link can open another screen while the prompt is showing.
      if (!isAuthorized && navigation.isFocused()) returnToLists();
    });
  }, [isFocused, isInBackground, listId, lock, navigation, returnToLists]);

  return (
    <ListPlaceholder name={name}>
      <EmptyState
        badgeIcon={Lock}
        title={getText('lock.gate.lockedTitle')}
        description={getText('lock.gate.lockedDescription')}
      />
    </ListPlaceholder>
  );
}
