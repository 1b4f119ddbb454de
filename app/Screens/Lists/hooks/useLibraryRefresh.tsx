import { useStores } from '@Contexts/StoresContext';
import { useTheme } from '@Contexts/ThemeContext';
import { useAsyncAction } from '@Hooks/useAsyncAction';
import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

interface LibraryRefresh {
  refreshLibrary: () => void;
  /** Handles pull to refresh, and spins during `refreshLibrary` too. */
  refreshControl: ReactElement<RefreshControlProps>;
}

export function useLibraryRefresh(): LibraryRefresh {
  const { library } = useStores();
  const { colors } = useTheme();
  const { runAction, isPending } = useAsyncAction();

  function refreshLibrary(): void {
    runAction(library.refreshLibrary);
  }

  const refreshControl = (
    <RefreshControl
      refreshing={isPending}
      onRefresh={refreshLibrary}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
  return { refreshLibrary, refreshControl };
}
