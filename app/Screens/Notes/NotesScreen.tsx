import { Banner } from '@Components/Banner';
import { DiscardGuard } from '@Components/DiscardGuard';
import { SaveStatusBanner } from '@Components/SaveStatusBanner';
import { ScreenLayout } from '@Components/ScreenLayout';
import { TaskGate, type TaskProps } from '@Components/TaskGate';
import { CARD_GAP, SCREEN_MARGIN } from '@Constants/layout';
import { useBottomPadding } from '@Hooks/useBottomPadding';
import { getText } from '@Locales/getText';
import type { StackScreenProps } from '@Routes/routeParams';
import type { NotesEditorHandle, NotesEditorState } from '@Services/NotesEditor/notesEditor';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import { LinkSheet } from './Components/LinkSheet';
import { NotesEditor } from './Components/NotesEditor';
import { NotesHeader } from './Components/NotesHeader';
import { NotesToolbar } from './Components/NotesToolbar';
import { OpenLinkButton } from './Components/OpenLinkButton';
import { useNotesDraft } from './hooks/useNotesDraft';

const INITIAL_EDITOR_STATE: NotesEditorState = {
  activeFormats: [],
  linkUrl: null,
  canUndo: false,
  canRedo: false,
};

export function NotesScreen({ route }: StackScreenProps<'Notes'>): ReactElement {
  const { listKey, taskId } = route.params;
  return (
    <TaskGate listKey={listKey} taskId={taskId}>
      {(task) => <TaskNotes listKey={listKey} task={task} />}
    </TaskGate>
  );
}

function TaskNotes({ listKey, task }: TaskProps): ReactElement {
  const paddingBottom = useBottomPadding();
  const editorRef = useRef<NotesEditorHandle>(null);
  const [editorState, setEditorState] = useState(INITIAL_EDITOR_STATE);
  const [isEditingLink, setIsEditingLink] = useState(false);
  const { session, isTooLong, changeHtml, restartSession } = useNotesDraft(listKey, task);

  // A sheet rises only for a keyboard that opens after it, and Keyboard.dismiss ignores a WebView.
  async function openLinkSheet(): Promise<void> {
    await KeyboardController.dismiss();
    setIsEditingLink(true);
  }

  return (
    <ScreenLayout>
      <NotesHeader
        taskTitle={task.title}
        editorState={editorState}
        onUndo={() => editorRef.current?.undoEdit()}
        onRedo={() => editorRef.current?.redoEdit()}
      />
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        // The keyboard covers the home indicator, so the toolbar needs no padding for it.
        keyboardVerticalOffset={CARD_GAP - paddingBottom}
        style={styles.body}
      >
        <NotesEditor
          key={session.id}
          ref={editorRef}
          notesHtml={session.initialHtml}
          onChangeHtml={changeHtml}
          onChangeState={setEditorState}
          onTerminate={restartSession}
        />
        <View style={[styles.footer, { paddingBottom }]}>
          <SaveStatusBanner listKey={listKey} />
          {isTooLong && (
            <Banner
              icon={TriangleAlert}
              hueId="rose"
              title={getText('notes.tooLong.title')}
              description={getText('notes.tooLong.description')}
            />
          )}
          {editorState.linkUrl !== null && <OpenLinkButton url={editorState.linkUrl} />}
          <NotesToolbar
            editorState={editorState}
            onToggleFormat={(format) => editorRef.current?.toggleFormat(format)}
            onEditLink={() => void openLinkSheet()}
          />
        </View>
      </KeyboardAvoidingView>
      {isTooLong && <DiscardGuard description={getText('notes.tooLong.discard')} />}
      {isEditingLink && (
        <LinkSheet
          currentUrl={editorState.linkUrl}
          onSave={(url, typedAddress) => editorRef.current?.setLink(url, typedAddress)}
          onRemove={() => editorRef.current?.removeLink()}
          onClose={() => setIsEditingLink(false)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  footer: { gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
});
