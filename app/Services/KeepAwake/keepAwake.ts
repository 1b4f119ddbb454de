export interface KeepAwake {
  /** Sets whether the screen stays on without user input. */
  setScreenAwake: (isAwake: boolean) => Promise<void>;
}
