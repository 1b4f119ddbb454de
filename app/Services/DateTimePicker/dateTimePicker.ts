import type { ComponentType, ReactElement } from 'react';

/** A picker is either an inline view (iOS) or a dialog with its own buttons (Android). */
export interface DateTimePickerViewProps {
  mode: 'date' | 'time';
  value: Date;
  accentColor: string;
  isDark: boolean;
  /** Inline only: wraps `picker` in the UI that confirms or dismisses it. */
  renderContainer: (picker: ReactElement) => ReactElement;
  /** Inline only: called on each selection. */
  onChange: (value: Date) => void;
  /** Dialog only, as are `onDismiss` and `onError`. */
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
  onError: (error: Error) => void;
}

export type DateTimePickerView = ComponentType<DateTimePickerViewProps>;
