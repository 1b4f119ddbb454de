import { Button } from '@Components/Button';
import { SaveStatusBanner } from '@Components/SaveStatusBanner';
import { ScreenLayout } from '@Components/ScreenLayout';
import { TaskGate, type TaskProps } from '@Components/TaskGate';
import { CARD_GAP, SCREEN_MARGIN } from '@Constants/layout';
import { useBottomPadding } from '@Hooks/useBottomPadding';
import { getText } from '@Locales/getText';
import { useNavigation } from '@react-navigation/native';
import type { StackScreenProps } from '@Routes/routeParams';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardController,
} from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';
import { FlagChips } from './Components/FlagChips';
import { NotesSection } from './Components/NotesSection';
import { ScheduleCard } from './Components/ScheduleCard';
import { SubtasksSection } from './Components/SubtasksSection';
import { TaskHeader } from './Components/TaskHeader';
import { TitleField } from './Components/TitleField';

/** Space between the cursor and the keyboard, enough for a field's error message. */
const KEYBOARD_CLEARANCE = 56;

export function TaskDetailScreen({ route }: StackScreenProps<'TaskDetail'>): ReactElement {
  const { listKey, taskId } = route.params;
  return (
    <TaskGate listKey={listKey} taskId={taskId}>
      {(task) => <TaskDetail listKey={listKey} task={task} />}
    </TaskGate>
  );
}

function TaskDetail({ listKey, task }: TaskProps): ReactElement {
  const navigation = useNavigation();
  const paddingBottom = useBottomPadding();
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();

  // Each new subtask pushes the focused field down, toward the keyboard.
  function revealFocusedField(): void {
    if (KeyboardController.isVisible()) scrollRef.current?.assureFocusedInputVisible();
  }

  return (
    <ScreenLayout>
      <TaskHeader listKey={listKey} task={task} />
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={revealFocusedField}
        contentContainerStyle={styles.content}
      >
        <SaveStatusBanner listKey={listKey} />
        <View>
          <TitleField listKey={listKey} task={task} />
          <FlagChips listKey={listKey} task={task} />
          <ScheduleCard listKey={listKey} task={task} />
        </View>
        <SubtasksSection
          listKey={listKey}
          taskId={task.id}
          subtasks={task.subtasks}
          scrollableRef={scrollRef}
        />
        <NotesSection listKey={listKey} taskId={task.id} notesHtml={task.notesHtml} />
      </KeyboardAwareScrollView>
      <View style={[styles.footer, { paddingBottom }]}>
        <Button
          icon={Play}
          label={getText('taskDetail.focus')}
          onPress={() =>
            navigation.navigate('Timer', { listKey, taskId: task.id, subtaskId: null })
          }
        />
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN, paddingBottom: CARD_GAP },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: CARD_GAP },
});
