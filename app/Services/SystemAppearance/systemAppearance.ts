export interface SystemAppearance {
  /** Sets the mode of native UI, such as the keyboard and the date picker. */
  setColorMode: (mode: 'system' | 'light' | 'dark') => void;
  /** Sets the color behind the app's views, which shows during screen transitions. */
  setWindowColor: (color: string) => void;
}
