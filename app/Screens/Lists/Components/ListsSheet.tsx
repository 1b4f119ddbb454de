import { ConfirmSheet } from '@Components/ConfirmSheet';
import { ListMenu } from '@Components/ListMenu';
import { LocationSheet } from '@Components/LocationSheet';
import { NewListSheet } from '@Components/NewListSheet';
import { useStores } from '@Contexts/StoresContext';
import type { ListKey } from '@Domain/list';
import { getText } from '@Locales/getText';
import type { ReactElement } from 'react';
import { DirectoryMenu } from './DirectoryMenu';

export type ListsSheetRequest =
  | { kind: 'listMenu'; listKey: ListKey }
  | { kind: 'directoryMenu'; path: string }
  | { kind: 'newList'; directoryPath: string }
  | { kind: 'notDownloaded'; name: string }
  | { kind: 'location' };

export interface OpenSheetProps {
  onOpenSheet: (request: ListsSheetRequest) => void;
}

interface ListsSheetProps {
  request: ListsSheetRequest;
  onClose: () => void;
}

/** The screen owns its sheets, because the row that opens one can be recycled or removed. */
export function ListsSheet({ request, onClose }: ListsSheetProps): ReactElement {
  const { library } = useStores();

  switch (request.kind) {
    case 'listMenu':
      return <ListMenu key={request.listKey} listKey={request.listKey} onClose={onClose} />;
    case 'directoryMenu':
      return <DirectoryMenu path={request.path} onClose={onClose} />;
    case 'newList':
      return <NewListSheet directoryPath={request.directoryPath} onClose={onClose} />;
    case 'location':
      return <LocationSheet onClose={onClose} />;
    case 'notDownloaded':
      return (
        <ConfirmSheet
          title={getText('lists.notDownloaded.title', { name: request.name })}
          description={getText('lists.notDownloaded.description')}
          confirmLabel={getText('lists.notDownloaded.action')}
          cancelLabel={getText('common.close')}
          onConfirm={() => void library.refreshLibrary()}
          onClose={onClose}
        />
      );
  }
}
