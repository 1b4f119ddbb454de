import { useStores } from '@Contexts/StoresContext';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { ArchiveRow } from './ArchiveRow';

export function ExportRow(): ReactElement {
  const { archive } = useStores();
  return <ArchiveRow operation="export" icon={Share} onStart={() => void archive.exportData()} />;
}
