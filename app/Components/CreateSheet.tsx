import { CARD_GAP } from '@Constants/layout';
import { useStores } from '@Contexts/StoresContext';
import type { ListEntry } from '@Domain/listEntry';
import { ROOT_PATH } from '@Domain/path';
import { useOpenList } from '@Hooks/useOpenList';
import { useTrackerLimit } from '@Hooks/useTrackerLimit';
import { getText } from '@Locales/getText';
import { useNavigation } from '@react-navigation/native';
import type { TabParams } from '@Routes/routeParams';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileInput from 'lucide-react-native/icons/file-input';
import Flame from 'lucide-react-native/icons/flame';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { CountdownFormSheet } from './CountdownFormSheet';
import { CreateCard } from './CreateCard';
import { HabitFormSheet } from './HabitFormSheet';
import { ListPickerSheet } from './ListPickerSheet';
import { NewDirectorySheet } from './NewDirectorySheet';
import { NewListSheet } from './NewListSheet';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

type CreateStep = 'choices' | 'pickList' | 'list' | 'directory' | 'countdown' | 'habit';

/** The sheet of the center button, and the form that follows a choice in it. */
export function CreateSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { openList } = useOpenList();
  const [step, setStep] = useState<CreateStep>('choices');

  function openQuickAdd(entry: ListEntry): void {
    openList(entry.key, { focusQuickAdd: true });
  }

  switch (step) {
    case 'choices':
      return <CreateChoices onSelectStep={setStep} onAddTask={openQuickAdd} onClose={onClose} />;
    case 'pickList':
      return (
        <ListPickerSheet
          title={getText('lists.create.pickList')}
          onPick={openQuickAdd}
          onClose={onClose}
        />
      );
    case 'list':
      return <NewListSheet directoryPath={ROOT_PATH} onClose={onClose} />;
    case 'directory':
      return <NewDirectorySheet parentPath={ROOT_PATH} onClose={onClose} />;
    case 'countdown':
      return <CountdownFormSheet onClose={onClose} />;
    case 'habit':
      return <HabitFormSheet onClose={onClose} />;
  }
}

interface CreateChoicesProps {
  onSelectStep: (step: CreateStep) => void;
  onAddTask: (entry: ListEntry) => void;
  onClose: () => void;
}

/** Goes to the last list, or to the only one. Otherwise it asks for a list, or for a new one. */
function TaskChoice({ onSelectStep, onAddTask, onClose }: CreateChoicesProps): ReactElement {
  const { library, settings } = useStores();
  const lastListPath = useStore(settings, (state) => state.lastListPath);
  const readableEntries = useStore(library, (state) => state.entries).filter(
    ({ status }) => status === 'ready',
  );
  const targetEntry =
    readableEntries.length === 1
      ? readableEntries[0]
      : readableEntries.find(({ path }) => path === lastListPath);

  function addTask(): void {
    if (!targetEntry) return onSelectStep(readableEntries.length === 0 ? 'list' : 'pickList');
    onClose();
    onAddTask(targetEntry);
  }

  return (
    <CreateCard
      icon={CircleCheck}
      hueId="blue"
      title={getText('lists.create.task')}
      description={
        targetEntry
          ? getText('lists.create.taskInList', { name: targetEntry.name })
          : getText('lists.create.taskWithoutList')
      }
      onPress={addTask}
    />
  );
}

function CreateChoices(props: CreateChoicesProps): ReactElement {
  const { onSelectStep, onClose } = props;
  const navigation = useNavigation();
  const checkTrackerLimit = useTrackerLimit();
  const { receivedFiles } = useStores();

  function selectStepOnTab(step: CreateStep, tabName: keyof TabParams): void {
    navigation.navigate('Tabs', { screen: tabName });
    onSelectStep(step);
  }

  function pickImportFile(): void {
    onClose();
    receivedFiles.pickFile();
  }

  return (
    <Sheet title={getText('common.create')} onClose={onClose}>
      <View style={styles.cards}>
        <TaskChoice {...props} />
        <CreateCard
          icon={ListChecks}
          hueId="teal"
          title={getText('lists.create.list')}
          description={getText('lists.create.listDescription')}
          onPress={() => selectStepOnTab('list', 'Lists')}
        />
        <CreateCard
          icon={Hourglass}
          hueId="rose"
          title={getText('lists.create.countdown')}
          description={getText('lists.create.countdownDescription')}
          onPress={() =>
            checkTrackerLimit('countdown', () => selectStepOnTab('countdown', 'Countdowns'))
          }
        />
        <CreateCard
          icon={Flame}
          hueId="green"
          title={getText('lists.create.habit')}
          description={getText('lists.create.habitDescription')}
          onPress={() => checkTrackerLimit('habit', () => selectStepOnTab('habit', 'Habits'))}
        />
      </View>
      <RowGroup>
        <Row
          icon={FolderPlus}
          label={getText('lists.newDirectory')}
          hasChevron
          onPress={() => selectStepOnTab('directory', 'Lists')}
        />
        <Row
          icon={FileInput}
          label={getText('lists.create.importFile')}
          hasChevron
          onPress={pickImportFile}
        />
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
});
