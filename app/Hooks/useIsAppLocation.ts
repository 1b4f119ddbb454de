import { useStores } from '@Contexts/StoresContext';
import { APP_STORAGE_ROOT } from '@Services/Storage/storage';
import { useStore } from 'zustand';

/** Returns true while the lists are in the app's own directory, not in a picked one. */
export function useIsAppLocation(): boolean {
  return useStore(useStores().settings, (state) => state.storageRoot === APP_STORAGE_ROOT);
}
