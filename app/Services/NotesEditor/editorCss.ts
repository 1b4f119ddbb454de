import type { NotesEditorAppearance } from './notesEditor';

export const EDITOR_FONT_FAMILY = 'NotesFont';

/** tentap injects the result inside a template literal, so it must contain no backtick. */
export function buildEditorCss(appearance: NotesEditorAppearance): string {
  const { textColor, secondaryTextColor, accentColor, checkboxColor, fontSize } = appearance;
  return `
    html { -webkit-text-size-adjust: 100%; -webkit-tap-highlight-color: transparent; }
    .ProseMirror {
      box-sizing: border-box;
      padding: 12px 16px 24px;
      font: ${fontSize}px/1.5 ${EDITOR_FONT_FAMILY}, system-ui;
      color: ${textColor};
      caret-color: ${accentColor};
      overflow-wrap: anywhere;
    }
    p { margin: 0; padding: 0.125em 0; }
    a { color: ${accentColor}; text-underline-offset: 0.15em; }
    ul, ol { margin: 0; padding-inline-start: 2em; }
    li::marker { color: ${secondaryTextColor}; }
    .is-editor-empty:first-child::before {
      content: attr(data-placeholder);
      float: left;
      height: 0;
      color: ${secondaryTextColor};
      pointer-events: none;
    }

    ul[data-type='taskList'] { padding: 0; list-style: none; }
    li[data-checked] { display: flex; }
    li[data-checked] > label {
      display: flex;
      flex: none;
      align-items: center;
      justify-content: center;
      width: 2.75em;
      height: 2.75em;
      margin-inline-start: -0.75em;
      -webkit-user-select: none;
      user-select: none;
    }
    li[data-checked] > div { flex: 1; min-width: 0; padding-top: 0.5em; }
    li[data-checked='true'] > div > p { color: ${secondaryTextColor}; text-decoration: line-through; }
    input {
      appearance: none;
      display: grid;
      place-items: center;
      width: 1.375em;
      height: 1.375em;
      margin: 0;
      border: 2px solid ${secondaryTextColor};
      border-radius: 0.45em;
      background: none;
      font: inherit;
    }
    input:checked { border-color: ${checkboxColor}; background: ${checkboxColor}; }
    input:checked::after {
      content: '';
      width: 0.25em;
      height: 0.55em;
      border: solid white;
      border-width: 0 2px 2px 0;
      transform: translateY(-1px) rotate(45deg);
    }
  `;
}
