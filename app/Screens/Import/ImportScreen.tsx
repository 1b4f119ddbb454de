import { RejectedFile } from '@Components/RejectedFile';
import { useStores } from '@Contexts/StoresContext';
import { getText } from '@Locales/getText';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';
import { ImportPreview } from './Components/ImportPreview';

export function ImportScreen(): ReactNode {
  const { receivedFiles } = useStores();
  const received = useStore(receivedFiles, (state) => state.receivedImport);

  useEffect(() => () => receivedFiles.clearField('receivedImport'), [receivedFiles]);

  if (received === null) return null;
  if ('plan' in received) return <ImportPreview key={received.file.name} received={received} />;
  return <RejectedFile title={getText('importing.rejected')} error={received.error} />;
}
