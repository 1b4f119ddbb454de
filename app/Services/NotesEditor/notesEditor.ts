import type { ComponentType, Ref } from 'react';

export const NOTES_FORMATS = ['bold', 'italic', 'bulletList', 'orderedList', 'checklist'] as const;
export type NotesFormat = (typeof NOTES_FORMATS)[number];

/** The state of the editor at its selection. */
export interface NotesEditorState {
  activeFormats: NotesFormat[];
  linkUrl: string | null;
  canUndo: boolean;
  canRedo: boolean;
}

export interface NotesEditorHandle {
  toggleFormat: (format: NotesFormat) => void;
  /** Links the selection to `url`. With nothing selected, inserts `text` as the link. */
  setLink: (url: string, text: string) => void;
  removeLink: () => void;
  undoEdit: () => void;
  redoEdit: () => void;
}

export interface NotesEditorAppearance {
  textColor: string;
  secondaryTextColor: string;
  accentColor: string;
  checkboxColor: string;
  fontSize: number;
}

export interface NotesEditorViewProps {
  ref: Ref<NotesEditorHandle>;
  /** Sanitized HTML. Read once, as are `label`, `placeholder` and `autoFocus`. */
  initialHtml: string;
  label: string;
  placeholder: string;
  autoFocus: boolean;
  appearance: NotesEditorAppearance;
  /** Called after every edit by the user, and at no other time. Empty notes are `''`. */
  onChangeHtml: (html: string) => void;
  onChangeState: (state: NotesEditorState) => void;
  /** Called in place of any navigation. `url` is not validated. */
  onOpenLink: (url: string) => void;
  /** Called when the system ends the editor's process. The view is blank until it is remounted. */
  onTerminate: () => void;
}

export type NotesEditorView = ComponentType<NotesEditorViewProps>;
