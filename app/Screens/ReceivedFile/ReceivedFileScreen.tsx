import { RejectedFile } from '@Components/RejectedFile';
import { useStores } from '@Contexts/StoresContext';
import { ListFileError } from '@Domain/listFileError';
import { getText } from '@Locales/getText';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';
import { ReceivedListPreview } from './Components/ReceivedListPreview';

export function ReceivedFileScreen(): ReactNode {
  const { receivedFiles } = useStores();
  const received = useStore(receivedFiles, (state) => state.receivedList);

  useEffect(() => () => receivedFiles.clearField('receivedList'), [receivedFiles]);

  if (received === null) return null;
  if ('list' in received) return <ReceivedListPreview key={received.list.id} received={received} />;
  const isUnreadable = received.error instanceof ListFileError;
  const title = getText(isUnreadable ? 'files.received.unreadable' : 'files.received.openFailed');
  return <RejectedFile title={title} error={received.error} />;
}
