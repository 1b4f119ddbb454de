import { ListGate } from '@Components/ListGate';
import type { StackScreenProps } from '@Routes/routeParams';
import type { ReactElement } from 'react';
import { ListContent } from './Components/ListContent';

export function ListDetailScreen({ route }: StackScreenProps<'ListDetail'>): ReactElement {
  const { listKey } = route.params;
  return (
    <ListGate key={listKey} listKey={listKey}>
      {(list) => <ListContent listKey={listKey} list={list} />}
    </ListGate>
  );
}
