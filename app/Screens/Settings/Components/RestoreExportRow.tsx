import { useStores } from '@Contexts/StoresContext';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { ArchiveRow } from './ArchiveRow';

export function RestoreExportRow(): ReactElement {
  const { archive } = useStores();
  return (
    <ArchiveRow
      operation="restore"
      icon={ArchiveRestore}
      onStart={() => void archive.restoreData()}
    />
  );
}
