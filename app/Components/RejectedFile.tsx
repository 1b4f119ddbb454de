import { useStores } from '@Contexts/StoresContext';
import { describeError } from '@Locales/describeError';
import { getText } from '@Locales/getText';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ListPlaceholder } from './ListPlaceholders';

/** A whole screen that says why a picked or received file cannot be used. */
export function RejectedFile({ title, error }: { title: string; error: unknown }): ReactElement {
  const { receivedFiles } = useStores();
  return (
    <ListPlaceholder>
      <EmptyState
        icon={TriangleAlert}
        hueId="rose"
        title={title}
        description={describeError(error)}
      >
        <Button label={getText('files.received.chooseAnother')} onPress={receivedFiles.pickFile} />
      </EmptyState>
    </ListPlaceholder>
  );
}
