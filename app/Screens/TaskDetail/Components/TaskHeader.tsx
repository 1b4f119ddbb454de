import { AppText } from '@Components/AppText';
import { BackButton } from '@Components/BackButton';
import { ScreenHeader } from '@Components/ScreenHeader';
import type { TaskProps } from '@Components/TaskGate';
import { useListEntry } from '@Hooks/useListEntry';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TaskMenu } from './TaskMenu';

export function TaskHeader({ listKey, task }: TaskProps): ReactElement {
  const listName = useListEntry(listKey)?.name;
  return (
    <ScreenHeader
      leading={
        <>
          <BackButton />
          <AppText weight="medium" isSecondary numberOfLines={1} style={styles.listName}>
            {listName}
          </AppText>
        </>
      }
      trailing={<TaskMenu listKey={listKey} task={task} />}
    />
  );
}

const styles = StyleSheet.create({ listName: { flex: 1 } });
