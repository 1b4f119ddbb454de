import { useStores } from '@Contexts/StoresContext';
import { buildTreeRows, type DirectoryTreeRow } from '@Domain/listTree';
import {
  getBaseName,
  getParentPath,
  getPathDepth,
  isWithinDirectory,
  ROOT_PATH,
} from '@Domain/path';
import { useLocationName } from '@Hooks/useLocationName';
import { getText } from '@Locales/getText';
import Folder from 'lucide-react-native/icons/folder';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import FolderRoot from 'lucide-react-native/icons/folder-root';
import { type ReactElement, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { IconTile } from './IconTile';
import { NewDirectorySheet } from './NewDirectorySheet';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { TileCard } from './TileCard';
import { VirtualizedSheet } from './VirtualizedSheet';

type MoveTarget = Pick<DirectoryTreeRow, 'path' | 'listCount'>;

/** Returns the root and every directory that is outside `sourcePath`, in tree order. */
function useMoveTargets(sourcePath: string): MoveTarget[] {
  const { directoryPaths, entries } = useStore(useStores().library);
  return useMemo(() => {
    const directoryRows = buildTreeRows(directoryPaths, entries, [])
      .filter((row) => row.kind === 'directory')
      .filter((row) => !isWithinDirectory(row.path, sourcePath));
    return [{ path: ROOT_PATH, listCount: entries.length }, ...directoryRows];
  }, [directoryPaths, entries, sourcePath]);
}

interface MoveSheetProps {
  /** The name and path of the list or directory to move. */
  name: string;
  sourcePath: string;
  /** Called after `onClose`. The sheet reports its outcome. */
  onMove: (directoryPath: string) => Promise<void>;
  onClose: () => void;
}

export function MoveSheet({ name, sourcePath, onMove, onClose }: MoveSheetProps): ReactElement {
  const { listTree, messages } = useStores();
  const locationName = useLocationName();
  const targets = useMoveTargets(sourcePath);
  const [isCreatingDirectory, setIsCreatingDirectory] = useState(false);
  const parentPath = getParentPath(sourcePath);

  function getTargetName(path: string): string {
    return path === ROOT_PATH ? locationName : getBaseName(path);
  }

  async function moveTo(directoryPath: string): Promise<void> {
    await onMove(directoryPath);
    listTree.revealDirectory(directoryPath);
    messages.showMessage(getText('lists.move.done', { name: getTargetName(directoryPath) }));
  }

  function selectTarget(directoryPath: string): void {
    onClose();
    messages.reportFailure(getText('lists.move.failed', { name }), moveTo(directoryPath));
  }

  function describeTarget({ path, listCount }: MoveTarget): string {
    if (path === parentPath) return getText('lists.move.currentDirectory');
    if (path === ROOT_PATH) return getText('lists.move.topLevel');
    return getText('common.listCount', { count: listCount });
  }

  function renderTarget(target: MoveTarget): ReactElement {
    const { path } = target;
    return (
      <TileCard
        tile={
          path === ROOT_PATH ? (
            <IconTile icon={FolderRoot} />
          ) : (
            <IconTile icon={Folder} hueId="amber" />
          )
        }
        title={getTargetName(path)}
        subtitle={describeTarget(target)}
        depth={getPathDepth(path)}
        disabled={path === parentPath}
        onPress={() => selectTarget(path)}
      />
    );
  }

  if (isCreatingDirectory) {
    return (
      <NewDirectorySheet
        parentPath={parentPath}
        onCreated={selectTarget}
        onClose={() => setIsCreatingDirectory(false)}
      />
    );
  }
  return (
    <VirtualizedSheet
      title={getText('lists.move.title', { name })}
      items={targets}
      getItemKey={({ path }) => `/${path}`}
      renderItem={renderTarget}
      onClose={onClose}
    >
      <RowGroup>
        <Row
          icon={FolderPlus}
          label={getText('lists.newDirectory')}
          hasChevron
          onPress={() => setIsCreatingDirectory(true)}
        />
      </RowGroup>
    </VirtualizedSheet>
  );
}
