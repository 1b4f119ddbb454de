import { useStores } from '@Contexts/StoresContext';
import type { ListKey } from '@Domain/list';
import type { DocumentsState } from '@Stores/documentsStore';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { ConflictChoiceSheet } from './ConflictChoiceSheet';

function selectConflictKeys({ documents }: DocumentsState): ListKey[] {
  return Object.entries(documents)
    .filter(([, document]) => document.status === 'ready' && document.conflict !== null)
    .map(([listKey]) => listKey);
}

/** Shows each conflict once, on any screen. SaveStatusBanner reopens one that was dismissed. */
export function ConflictSheet(): ReactNode {
  const conflictKeys = useStore(useStores().documents, useShallow(selectConflictKeys));
  const [dismissedKeys, setDismissedKeys] = useState<ListKey[]>([]);

  // A dismissal ends with its conflict, so that the list's next conflict shows again.
  const unresolvedKeys = dismissedKeys.filter((key) => conflictKeys.includes(key));
  if (unresolvedKeys.length < dismissedKeys.length) setDismissedKeys(unresolvedKeys);

  const listKey = conflictKeys.find((key) => !dismissedKeys.includes(key));
  if (listKey === undefined) return null;
  return (
    <ConflictChoiceSheet
      key={listKey}
      listKey={listKey}
      onClose={() => setDismissedKeys((keys) => [...keys, listKey])}
    />
  );
}
