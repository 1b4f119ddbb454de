export interface ScreenPrivacy {
  /** Sets whether the system's app switcher hides the app's content. */
  setContentHidden: (isHidden: boolean) => Promise<void>;
}
