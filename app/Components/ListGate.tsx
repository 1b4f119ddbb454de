import { useStores } from '@Contexts/StoresContext';
import { ThemeOverride, useTheme } from '@Contexts/ThemeContext';
import type { DocumentState } from '@Domain/documentState';
import type { ListFile, ListKey } from '@Domain/list';
import { toLockableContent } from '@Domain/listLock';
import { resolveThemeId } from '@Domain/themeId';
import { useIsContentHidden } from '@Hooks/useIsContentHidden';
import { selectDocument } from '@Stores/documentsStore';
import { selectEntry } from '@Stores/libraryStore';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { LoadingList, MissingList, UnreadableList } from './ListPlaceholders';
import { LockedList } from './LockedList';

interface ListGateProps {
  listKey: ListKey;
  /** Draws the whole screen. It unmounts, with its sheets, when the list relocks. */
  children: (list: ListFile) => ReactNode;
}

/** Loads a list, enforces its lock and applies its theme, for every screen that shows its content. */
export function ListGate({ listKey, children }: ListGateProps): ReactElement {
  const { documents, library, lock } = useStores();
  const appThemeId = useTheme().id;
  const document = useStore(documents, (state) => selectDocument(state, listKey));
  const { name, ...indexedFields } = useStore(
    library,
    useShallow((state) => {
      const entry = selectEntry(state, listKey);
      const content = entry ? toLockableContent(entry) : { id: listKey, locked: false };
      return { ...content, name: entry?.name, theme: entry?.summary?.theme };
    }),
  );
  const { id, locked, theme } = document.status === 'ready' ? document.list : indexedFields;
  const isHidden = useIsContentHidden({ id, locked });

  useEffect(() => documents.openList(listKey), [documents, listKey]);
  useEffect(() => lock.retainAuthorization(id), [id, lock]);

  function renderDocument(state: DocumentState): ReactNode {
    switch (state.status) {
      case 'loading':
        return <LoadingList name={name} />;
      case 'missing':
        return <MissingList />;
      case 'unreadable':
        return <UnreadableList listKey={listKey} name={name} error={state.error} />;
      case 'ready':
        return children(state.list);
    }
  }

  return (
    <ThemeOverride themeId={resolveThemeId(theme, appThemeId)}>
      {isHidden ? <LockedList listId={id} name={name} /> : renderDocument(document)}
    </ThemeOverride>
  );
}
