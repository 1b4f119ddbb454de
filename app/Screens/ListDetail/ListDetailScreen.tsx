import { ListGate } from '@Components/ListGate';
import type { ListFile, ListKey } from '@Domain/list';
import { useIsScreenFocused } from '@Hooks/useIsScreenFocused';
import type { StackScreenProps } from '@Routes/routeParams';
import { type ReactElement, useState } from 'react';
import { ListContent } from './Components/ListContent';

export function ListDetailScreen({ route }: StackScreenProps<'ListDetail'>): ReactElement {
  const { listKey } = route.params;
  return (
    <ListGate key={listKey} listKey={listKey}>
      {(list) => <ListDetail listKey={listKey} list={list} />}
    </ListGate>
  );
}

/** Skips edits while the screen is covered, so that a keystroke in a task lays out no rows. */
function ListDetail({ listKey, list }: { listKey: ListKey; list: ListFile }): ReactElement {
  const isFocused = useIsScreenFocused();
  const [displayedList, setDisplayedList] = useState(list);
  if (isFocused && displayedList !== list) setDisplayedList(list);
  return <ListContent listKey={listKey} list={displayedList} />;
}
